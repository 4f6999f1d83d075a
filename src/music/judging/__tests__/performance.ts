import { type PlayedNote, synthesizeBuffer, type SynthesisOptions } from "@dev/fixtures/synthesis"
import { judgeRecording } from "@dev/tools/stream-recording"

import type { ExpectedNote } from "../expected-note"
import type { JudgeOptions } from "../judge"

/** Creates adjacent notes from 300 ms on. An array is a chord. */
export function createNotes(pitches: (number | number[])[], durationMs = 300): ExpectedNote[] {
  return pitches.map((pitch, index) => ({
    onsetMs: 300 + index * durationMs,
    durationMs,
    pitches: [pitch].flat(),
  }))
}

export function shiftNotes(notes: ExpectedNote[], delayMs: number) {
  return notes.map((note) => ({ ...note, onsetMs: note.onsetMs + delayMs }))
}

export function synthesizePerformance(playedNotes: PlayedNote[], options: SynthesisOptions = {}) {
  return synthesizeBuffer(
    playedNotes,
    { startTimeMs: 0, durationMs: 1800 },
    { sampleRateHz: 16000, ...options }
  )
}

export function judgePerformance(
  notes: ExpectedNote[],
  playedNotes: PlayedNote[],
  sound: SynthesisOptions = {},
  options: Partial<JudgeOptions> = {}
) {
  const results = judgeRecording(synthesizePerformance(playedNotes, sound), notes, options)
  return results.map((result) => result.judgment)
}
