import { readFileSync } from "node:fs"

import { range } from "es-toolkit/math"
import { MIDIControllers, SoundBankLoader, SpessaSynthProcessor } from "spessasynth_core"

import { writeBank, writeJsonFile } from "./bank-writer"
import { applyAudioFilter } from "./ffmpeg"
import type { SourceNote } from "./sample-builder"
import { convertSecToFrames, SAMPLE_RATE_HZ } from "./signal"
import { SOUNDFONT_PRESETS, type SoundfontPreset } from "./soundfont-presets"

const USAGE = "Usage: npm run generate:soundfont-samples -- SOUNDFONT"
/** Playback then shifts a sample by two semitones at most. */
const KEY_INTERVAL = 4
const VELOCITY = 90
const DRUM_CHANNEL = 9
const BLOCK_FRAME_COUNT = 128

function renderNote(
  synthesizer: SpessaSynthProcessor,
  preset: SoundfontPreset,
  key: number
): SourceNote {
  const channel = preset.type === "unpitched" ? DRUM_CHANNEL : 0
  synthesizer.stopAll(true)
  synthesizer.controllerChange(channel, MIDIControllers.bankSelect, preset.bank ?? 0)
  synthesizer.programChange(channel, preset.program)
  synthesizer.noteOn(channel, key, VELOCITY)

  const frameCount = convertSecToFrames(preset.durationSec)
  const left = new Float32Array(frameCount)
  const right = new Float32Array(frameCount)
  for (const startIndex of range(0, frameCount, BLOCK_FRAME_COUNT)) {
    synthesizer.process(
      left,
      right,
      startIndex,
      Math.min(BLOCK_FRAME_COUNT, frameCount - startIndex)
    )
  }
  const samples = left.map((value, frameIndex) => value + right[frameIndex])
  return { key, samples: preset.filter ? applyAudioFilter(samples, preset.filter) : samples }
}

async function generateSoundfontSamples(soundfontPath: string | undefined): Promise<void> {
  if (soundfontPath === undefined) throw new Error(USAGE)
  const soundBank = SoundBankLoader.fromArrayBuffer(
    new Uint8Array(readFileSync(soundfontPath)).buffer
  )
  const synthesizer = new SpessaSynthProcessor(SAMPLE_RATE_HZ, { effectsEnabled: false })
  await synthesizer.ready
  synthesizer.soundBankManager.addSoundBank(soundBank, "main")

  const sources = Object.entries(SOUNDFONT_PRESETS).map(([name, preset]) => {
    const keys = range(
      preset.lowKey,
      preset.highKey + 1,
      preset.type === "unpitched" ? 1 : KEY_INTERVAL
    )
    return { ...preset, name, notes: keys.map((key) => renderNote(synthesizer, preset, key)) }
  })
  writeBank("soundfont", sources)

  // The SoundFont's comment holds its copyright notices and its licence, which must ship with the app.
  const { name, comment } = soundBank.soundBankInfo
  writeJsonFile("soundfont/notice.json", { name, text: comment })
}

void generateSoundfontSamples(process.argv.at(2))
