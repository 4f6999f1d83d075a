import { readFileSync } from "node:fs"
import path from "node:path"

import { sortBy } from "es-toolkit/array"
import { z } from "zod"

import { convertMidiToFrequency, DEFAULT_A4_HZ } from "@/music/notation/pitch"
import { RECORDED_INSTRUMENTS } from "@/playback/sample-selection"

import { writeBank } from "./bank-writer"
import { decodeAudioFile } from "./ffmpeg"
import type { SourceNote } from "./sample-builder"
import { convertSecToFrames } from "./signal"
import { SOUNDFONT_PRESETS } from "./soundfont-presets"
import { skipUnsettledPitch } from "./tuning"

const USAGE = "Usage: npm run generate:recorded-samples -- DIRECTORY"
/** Covers leading silence, the attack and the loop. */
const MAX_FRAME_COUNT = convertSecToFrames(3.5)

const recordingIndexSchema = z.record(
  z.enum(RECORDED_INSTRUMENTS),
  z.array(z.object({ file: z.string(), key: z.int().min(0).max(127) })).nonempty()
)

function readRecording(filePath: string, key: number): SourceNote {
  const samples = decodeAudioFile(filePath).subarray(0, MAX_FRAME_COUNT)
  return { key, samples: skipUnsettledPitch(samples, convertMidiToFrequency(key, DEFAULT_A4_HZ)) }
}

function generateRecordedSamples(inputDirectory: string | undefined): void {
  if (inputDirectory === undefined) throw new Error(USAGE)
  const indexText = readFileSync(path.join(inputDirectory, "recordings.json"), "utf8")
  const recordingIndex = recordingIndexSchema.parse(JSON.parse(indexText))

  const sources = RECORDED_INSTRUMENTS.map((name) => {
    const { type, releaseSec } = SOUNDFONT_PRESETS[name]
    const notes = sortBy(recordingIndex[name], ["key"]).map(({ file, key }) =>
      readRecording(path.resolve(inputDirectory, name, file), key)
    )
    return { name, type, releaseSec, notes }
  })
  writeBank("recorded", sources)
}

generateRecordedSamples(process.argv.at(2))
