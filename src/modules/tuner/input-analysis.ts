import { inRange } from "es-toolkit/math"

import type { TunerSettings } from "@/modules/settings/tuner-settings"
import type { InputBuffer } from "@/music/detection/audio-input"
import { createPitchTracker, type PitchReading } from "@/music/detection/pitch-tracker"
import { convertMidiToFrequency } from "@/music/notation/pitch"

import { createNoteTracker, type DetectedNote } from "./note-tracker"
import { findTarget, type Target } from "./target"

/** The tracker also finds the pitch of a faint hum, which this level rejects. */
const NOISE_FLOOR_DB = -75
const QUIET_LEVEL_DB = -60
/** Longer than the pause between two strings. */
const QUIET_TIMEOUT_MS = 4000
/** A shorter sound can be a spoken syllable, and a longer one a machine. */
const PLAYED_DURATION_MS = { min: 500, max: 30_000 }

export interface Measurement extends Pick<DetectedNote, "consistency"> {
  target: Target
  /** Rounded; negative when flat. */
  cents: number
  frequencyHz: number
}

export interface InputAnalysis {
  /** Undefined while no note sounds. */
  measurement: Measurement | undefined
  /** Whether the level and the duration of the note are those of an instrument. */
  isNotePlayed: boolean
  isTooQuiet: boolean
}

/** Returns undefined when `buffer` completes no reading. */
type BufferAnalyzer = (buffer: InputBuffer, lockedStringIndex?: number) => InputAnalysis | undefined

function measureNote(
  note: DetectedNote,
  settings: TunerSettings,
  lockedStringIndex?: number
): Measurement {
  const target = findTarget(settings, note.midiPitch, lockedStringIndex)
  return {
    target,
    cents: Math.round(100 * note.smoothedPitch) - 100 * target.midiPitch,
    frequencyHz: convertMidiToFrequency(note.smoothedPitch, settings.a4Hz),
    consistency: note.consistency,
  }
}

export function createBufferAnalyzer(settings: TunerSettings): BufferAnalyzer {
  const pitchTracker = createPitchTracker()
  const trackNote = createNoteTracker(settings.a4Hz)
  let lastSoundTimeMs = 0

  function analyzeReading(reading: PitchReading, lockedStringIndex?: number): InputAnalysis {
    const note = trackNote(
      reading.levelDb > NOISE_FLOOR_DB ? reading : { ...reading, frequencyHz: null }
    )
    const isAudible = reading.levelDb > QUIET_LEVEL_DB
    const durationMs = note?.durationMs ?? 0
    if (note !== undefined || isAudible) lastSoundTimeMs = reading.timeMs
    return {
      measurement: note && measureNote(note, settings, lockedStringIndex),
      isNotePlayed:
        isAudible && inRange(durationMs, PLAYED_DURATION_MS.min, PLAYED_DURATION_MS.max),
      isTooQuiet: reading.timeMs - lastSoundTimeMs > QUIET_TIMEOUT_MS,
    }
  }

  return (buffer, lockedStringIndex) =>
    pitchTracker
      .processBuffer(buffer)
      .map((reading) => analyzeReading(reading, lockedStringIndex))
      .at(-1)
}
