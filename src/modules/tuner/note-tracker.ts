import { mean, meanBy, median } from "es-toolkit/math"

import type { PitchReading } from "@/music/detection/pitch-tracker"
import { convertFrequencyToMidi } from "@/music/notation/pitch"

/** Above half a semitone, so that the name does not flicker between two notes. */
const MAX_DEVIATION_SEMITONES = 0.6
/** A note outlasts a gap this long, such as a bow change. */
const RELEASE_MS = 500
const CONSISTENCY_WINDOW_MS = 1000
const MIN_CONSISTENCY_SAMPLE_COUNT = 4
const MEDIAN_SAMPLE_COUNT = 5

export interface DetectedNote {
  /** The nearest semitone. */
  midiPitch: number
  /** The median of the latest readings, as a fractional MIDI pitch. */
  smoothedPitch: number
  durationMs: number
  /** From 0 to 100. Undefined until the note has MIN_CONSISTENCY_SAMPLE_COUNT readings. */
  consistency: number | undefined
}

interface PitchSample {
  timeMs: number
  /** Fractional MIDI pitch. */
  pitch: number
}

interface NoteHistory {
  midiPitch: number
  startTimeMs: number
  endTimeMs: number
  /** Unsmoothed, over the last CONSISTENCY_WINDOW_MS. */
  samples: PitchSample[]
}

/** 100 minus twice the standard deviation in cents, and at least 0. */
function calculateConsistency(pitches: readonly number[]): number {
  const meanPitch = mean(pitches)
  const deviationCents = 100 * Math.sqrt(meanBy(pitches, (pitch) => (pitch - meanPitch) ** 2))
  return Math.round(Math.max(0, 100 - 2 * deviationCents))
}

function startHistory(sample: PitchSample): NoteHistory {
  const { pitch, timeMs } = sample
  return { midiPitch: Math.round(pitch), startTimeMs: timeMs, endTimeMs: timeMs, samples: [sample] }
}

/** Returns undefined when `sample` belongs to another note. */
function extendHistory(
  history: NoteHistory | undefined,
  sample: PitchSample
): NoteHistory | undefined {
  if (history === undefined) return undefined
  if (Math.abs(sample.pitch - history.midiPitch) > MAX_DEVIATION_SEMITONES) return undefined
  const windowStartMs = sample.timeMs - CONSISTENCY_WINDOW_MS
  const samples = [...history.samples.filter(({ timeMs }) => timeMs > windowStartMs), sample]
  return { ...history, endTimeMs: sample.timeMs, samples }
}

function summarizeHistory(history: NoteHistory): DetectedNote {
  const pitches = history.samples.map(({ pitch }) => pitch)
  const hasConsistency = pitches.length >= MIN_CONSISTENCY_SAMPLE_COUNT
  return {
    midiPitch: history.midiPitch,
    smoothedPitch: median(pitches.slice(-MEDIAN_SAMPLE_COUNT)),
    durationMs: history.endTimeMs - history.startTimeMs,
    consistency: hasConsistency ? calculateConsistency(pitches) : undefined,
  }
}

/**
 * Returns a function that takes consecutive readings and gives the sounding note, if any. Two
 * readings in a row are needed to start a note, so a single octave error is never shown.
 */
export function createNoteTracker(
  a4Hz: number
): (reading: PitchReading) => DetectedNote | undefined {
  let current: NoteHistory | undefined
  let candidate: NoteHistory | undefined

  function addSample(sample: PitchSample): void {
    const extended = extendHistory(current, sample) ?? extendHistory(candidate, sample)
    candidate = extended === undefined ? startHistory(sample) : undefined
    current = extended ?? current
  }

  return ({ timeMs, frequencyHz }) => {
    if (current !== undefined && timeMs - current.endTimeMs > RELEASE_MS) current = undefined
    if (frequencyHz === null) candidate = undefined
    else addSample({ timeMs, pitch: convertFrequencyToMidi(frequencyHz, a4Hz) })
    return current && summarizeHistory(current)
  }
}
