import type { PlayedNote } from "@dev/fixtures/synthesis"

/** Inside the "good" window and outside the "perfect" one. */
const TIMING_ERROR_MS = 85
const WRONG_PITCH_SEMITONES = 1

/** Returns `note` as a fair amateur plays it: some notes are late, and a few are wrong. */
export function applyMistakes(note: PlayedNote, noteIndex: number): PlayedNote {
  if (noteIndex % 19 === 11) {
    return { ...note, pitches: note.pitches.map((pitch) => pitch + WRONG_PITCH_SEMITONES) }
  }
  // A displaced short note would collide with its neighbour.
  if (noteIndex % 9 === 4 && note.durationMs > 2 * TIMING_ERROR_MS) {
    const { onsetMs, durationMs } = note
    return { ...note, onsetMs: onsetMs + TIMING_ERROR_MS, durationMs: durationMs - TIMING_ERROR_MS }
  }
  return note
}
