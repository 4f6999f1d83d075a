import { mkdirSync } from "node:fs"
import path from "node:path"

import { median, round } from "es-toolkit/math"

import { convertMidiToFrequency, DEFAULT_A4_HZ } from "@/music/notation/pitch"
import type { Sample } from "@/services/sample-manifest"

import { measureAttackMs, shapeDecayingNote, shapeSustainedNote } from "./envelope-shaping"
import { decodeAudioFile, encodeVorbisFile } from "./ffmpeg"
import { createLoop, type LoopPoints, measureLoopStepDb, refineLoop } from "./looping"
import { measureLoudnessLufs } from "./loudness"
import { convertSecToFrames, measurePeak, SAMPLE_RATE_HZ } from "./signal"
import { measurePeriodTuningCents, measurePhaseTuningCents } from "./tuning"

/** An "inharmonic" sound, a bar or a drumhead, decays and takes its pitch from one partial. */
export type SoundType = "sustained" | "decaying" | "inharmonic" | "unpitched"

export interface SourceNote {
  key: number
  /** Mono, at SAMPLE_RATE_HZ. */
  samples: Float32Array
}

export interface InstrumentSource {
  name: string
  type: SoundType
  releaseSec?: number
  notes: SourceNote[]
}

/** A manifest entry, with measurements of its encoded file. */
export interface BuiltSample {
  sample: Sample
  loudnessLufs: number
  attackMs: number
  /** What remains after `sample.tuningCents` is cancelled. Absent for an unpitched sound. */
  tuningErrorCents?: number
  loopStepDb?: number
}

interface ShapedNote extends SourceNote {
  loop?: LoopPoints
}

export const SAMPLES_DIRECTORY = path.join(__dirname, "../../src/assets/samples")

const TARGET_LOUDNESS_LUFS = -23
const MAX_PEAK = 0.7
/** Higher partials of a stiff string are sharp of the perceived pitch. */
const HARMONIC_PARTIAL_COUNT = 4

function shapeNote({ key, samples }: SourceNote, source: InstrumentSource): ShapedNote {
  if (measurePeak(samples) === 0) throw new Error(`Key ${key} of "${source.name}" is silent`)
  if (source.type === "sustained") return { key, ...createLoop(shapeSustainedNote(samples)) }
  return { key, samples: shapeDecayingNote(samples) }
}

function normalizeLoudness(notes: ShapedNote[], type: SoundType): ShapedNote[] {
  const loudnessesLufs = notes.map((note) => measureLoudnessLufs(note.samples))
  return notes.map((note, noteIndex) => {
    // A drum kit keeps the balance between its pieces.
    const loudnessLufs = type === "unpitched" ? median(loudnessesLufs) : loudnessesLufs[noteIndex]
    const loudnessGain = 10 ** ((TARGET_LOUDNESS_LUFS - loudnessLufs) / 20)
    const gain = Math.min(loudnessGain, MAX_PEAK / measurePeak(note.samples))
    return { ...note, samples: note.samples.map((value) => value * gain) }
  })
}

/** Returns the part that sets the perceived pitch: the loop, or what follows the strike. */
function getSteadyPart(samples: Float32Array, loop: LoopPoints | undefined): Float32Array {
  if (loop !== undefined) return samples.subarray(convertSecToFrames(0.1), loop.endIndex)
  return samples.subarray(convertSecToFrames(0.03), convertSecToFrames(0.8))
}

function writeSample(note: ShapedNote, samplePath: string, type: SoundType): BuiltSample {
  const filePath = path.join(SAMPLES_DIRECTORY, samplePath)
  mkdirSync(path.dirname(filePath), { recursive: true })
  encodeVorbisFile(filePath, note.samples)

  const decoded = decodeAudioFile(filePath)
  const loop = note.loop && refineLoop(decoded, note.loop)
  const steadyPart = getSteadyPart(decoded, loop)
  const pitch = {
    frequencyHz: convertMidiToFrequency(note.key, DEFAULT_A4_HZ),
    partialCount: type === "inharmonic" ? 1 : HARMONIC_PARTIAL_COUNT,
  }
  const isPitched = type !== "unpitched"
  const tuningCents = isPitched ? measurePhaseTuningCents(steadyPart, pitch) : 0
  return {
    sample: {
      path: samplePath,
      key: note.key,
      tuningCents: round(tuningCents, 1),
      durationSec: round(note.samples.length / SAMPLE_RATE_HZ, 3),
      peak: round(measurePeak(decoded), 3),
      loop: loop && {
        startSec: round(loop.startIndex / SAMPLE_RATE_HZ, 6),
        endSec: round(loop.endIndex / SAMPLE_RATE_HZ, 6),
      },
    },
    loudnessLufs: measureLoudnessLufs(decoded),
    attackMs: measureAttackMs(decoded),
    tuningErrorCents: isPitched
      ? measurePeriodTuningCents(steadyPart, pitch) - tuningCents
      : undefined,
    loopStepDb: loop && measureLoopStepDb(decoded, loop),
  }
}

/** Shapes, normalises, encodes and measures each note of `source`, under the directory `bankName`. */
export function buildSamples(bankName: string, source: InstrumentSource): BuiltSample[] {
  const shapedNotes = source.notes.map((note) => shapeNote(note, source))
  return normalizeLoudness(shapedNotes, source.type).map((note) =>
    writeSample(note, `${bankName}/${source.name}/${note.key}.ogg`, source.type)
  )
}
