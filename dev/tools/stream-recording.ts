import type { InputBuffer } from "@/music/detection/audio-input"
import { createPitchTracker, type PitchReading } from "@/music/detection/pitch-tracker"
import type { ExpectedNote } from "@/music/judging/expected-note"
import { createJudge, type JudgeOptions, type NoteJudgment } from "@/music/judging/judge"
import { splitBuffer } from "@dev/fixtures/synthesis"

export const DEFAULT_JUDGE_OPTIONS: JudgeOptions = {
  isRhythmOnly: false,
  a4Hz: 440,
  audioLatencyMs: 0,
}

/** Streams `recording` through the game's judge in microphone-sized buffers. */
export function judgeRecording(
  recording: InputBuffer,
  notes: readonly ExpectedNote[],
  options: Partial<JudgeOptions> = {}
): NoteJudgment[] {
  const judge = createJudge(notes, { ...DEFAULT_JUDGE_OPTIONS, ...options })
  const judgments = splitBuffer(recording).flatMap(({ buffer, startTimeMs }) =>
    judge.processBuffer(buffer, startTimeMs)
  )
  return [...judgments, ...judge.flushJudgments()]
}

/** Streams `recording` through the tuner's pitch tracker in microphone-sized buffers. */
export function trackRecording(recording: InputBuffer): PitchReading[] {
  const tracker = createPitchTracker()
  return splitBuffer(recording).flatMap(({ buffer }) => tracker.processBuffer(buffer))
}
