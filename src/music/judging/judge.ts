import { getBufferDurationMs, type InputBuffer } from "../detection/audio-input"
import { convertHzToPitch } from "../detection/frequency"
import { createOnsetDetector } from "../detection/onset-detector"
import { createPitchTracker } from "../detection/pitch-tracker"
import type { ExpectedNote } from "./expected-note"
import { GOOD_WINDOW_MS, judgeTiming, type Judgment } from "./scoring"

const DECISION_DELAY_MS = 300

export interface JudgeOptions {
  /** Judges onsets only: Rhythm practice is on, or the part is chordal or unpitched. */
  isRhythmOnly: boolean
  a4Hz: number
  /** Subtracted from input times. */
  audioLatencyMs: number
}

export interface NoteJudgment {
  /** Index in the `notes` of createJudge. */
  noteIndex: number
  judgment: Judgment
  /** Played onset minus expected onset, so positive is late. Null for a miss. */
  timingErrorMs: number | null
}

export interface Judge {
  /** The run time that input must reach for the last note to be judged, latency included. */
  endTimeMs: number
  /**
   * Returns the judgments that `buffer` decides: each note once, in order, about 300 ms after its
   * onset. `startTimeMs` is the run time of the buffer's first sample, not corrected for latency.
   * It can drift by a few ms between buffers; a larger jump is a gap in the input. Start during
   * the count-in (negative times are valid), since an onset is found against the audio before it.
   */
  processBuffer: (buffer: InputBuffer, startTimeMs: number) => NoteJudgment[]
  /**
   * Judges, from the input so far, the undecided notes whose `onsetMs` is below `untilMs` (all by
   * default). Call it on a pause, or when input stops before `endTimeMs`.
   */
  flushJudgments: (untilMs?: number) => NoteJudgment[]
  /** Returns the fractional MIDI pitch of the latest input at `a4Hz`, or null when there is none. */
  getLivePitch: () => number | null
}

/**
 * Creates a judge for one uninterrupted pass over `notes`, which are sorted by `onsetMs`.
 *
 * Notes cannot be appended. After a pause, create a judge for the remaining notes. A looped run
 * creates one per pass and gives buffers to both from 500 ms before the next pass until the
 * previous judge's `endTimeMs`.
 */
export function createJudge(notes: readonly ExpectedNote[], options: JudgeOptions): Judge {
  const onsetDetector = createOnsetDetector()
  const pitchTracker = createPitchTracker()
  let onsetTimesMs: number[] = []
  let readings: { timeMs: number; pitch: number | null }[] = []
  let inputDurationMs = 0
  let noteIndex = 0

  function hasExpectedPitch({ pitches }: ExpectedNote, onsetMs: number): boolean {
    if (options.isRhythmOnly || pitches.length !== 1) return true
    return readings.some(
      ({ timeMs, pitch }) =>
        timeMs > onsetMs + 80 && pitch !== null && Math.abs(pitch - pitches[0]) <= 0.5
    )
  }

  function flushJudgments(untilMs = Infinity): NoteJudgment[] {
    const judgments: NoteJudgment[] = []
    for (; noteIndex < notes.length && notes[noteIndex].onsetMs < untilMs; noteIndex++) {
      const note = notes[noteIndex]
      const onsetMs = onsetTimesMs.find(
        (timeMs) =>
          Math.abs(timeMs - note.onsetMs) <= GOOD_WINDOW_MS && hasExpectedPitch(note, timeMs)
      )
      if (onsetMs === undefined) {
        judgments.push({ noteIndex, judgment: "miss", timingErrorMs: null })
        continue
      }
      onsetTimesMs = onsetTimesMs.filter((timeMs) => timeMs > onsetMs)
      const timingErrorMs = onsetMs - note.onsetMs
      judgments.push({ noteIndex, judgment: judgeTiming(timingErrorMs), timingErrorMs })
    }
    return judgments
  }

  return {
    endTimeMs: (notes.at(-1)?.onsetMs ?? 0) + DECISION_DELAY_MS + 1 + options.audioLatencyMs,
    processBuffer(buffer, startTimeMs) {
      const correctedStartMs = startTimeMs - options.audioLatencyMs
      onsetTimesMs = [
        ...onsetTimesMs.slice(-20),
        ...onsetDetector.processBuffer(buffer, correctedStartMs),
      ]
      const newReadings = pitchTracker.processBuffer(buffer).map(({ timeMs, frequencyHz }) => ({
        timeMs: correctedStartMs + timeMs - inputDurationMs,
        pitch: frequencyHz === null ? null : convertHzToPitch(frequencyHz, options.a4Hz),
      }))
      readings = [...readings.slice(-20), ...newReadings]
      inputDurationMs += getBufferDurationMs(buffer)
      return flushJudgments(correctedStartMs + getBufferDurationMs(buffer) - DECISION_DELAY_MS)
    },
    flushJudgments,
    getLivePitch: () => readings.at(-1)?.pitch ?? null,
  }
}
