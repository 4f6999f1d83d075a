import { createInputClock } from "@/components/microphone/input-clock"
import { getSettingsStore } from "@/modules/settings/store"
import { getTunerSettingsStore } from "@/modules/settings/tuner-settings"
import { createJudge, type NoteJudgment } from "@/music/judging/judge"
import type { OutputType } from "@/services/audio-route"
import type { MicrophoneBuffer } from "@/services/microphone"
import type { Services } from "@/services/services"

import type { RunPlan } from "./run-plan"

/** Lets the last note ring, and its colour be seen, before the result opens. */
const RELEASE_MS = 400

interface RunJudgeOptions {
  plan: RunPlan
  firstNoteIndex: number
  outputType: OutputType
  /** Receives each note from `firstNoteIndex` on once, in order, by its index in `plan.notes`. */
  onJudgments: (judgments: NoteJudgment[]) => void
}

/** Judges microphone input for as long as the audio clock runs and the output stays the same. */
interface RunJudge {
  /** The run time that input must reach for the run to be over, latency included. */
  endTimeMs: number
  /** Takes the run time at which `buffer` arrived, and returns that of its first sample. */
  processBuffer: (buffer: MicrophoneBuffer, arrivalTimeMs: number) => number
  /** Decides the notes before `untilMs` from the input so far. Returns the next note's index. */
  flushJudgments: (untilMs: number) => number
  getLivePitch: () => number | null
}

export function createRunJudge(services: Services, options: RunJudgeOptions): RunJudge {
  const { plan, firstNoteIndex, outputType, onJudgments } = options
  const audioLatencyMs = getSettingsStore(services).getState().audioLatencyMs[outputType] ?? 0
  const inputClock = createInputClock()
  const judge = createJudge(plan.notes.slice(firstNoteIndex), {
    isRhythmOnly: plan.setup.isRhythmOnly,
    a4Hz: getTunerSettingsStore(services).getState().a4Hz,
    audioLatencyMs,
  })
  let nextNoteIndex = firstNoteIndex

  function reportJudgments(judgments: NoteJudgment[]): void {
    if (judgments.length === 0) return
    nextNoteIndex += judgments.length
    onJudgments(
      judgments.map((judgment) => ({ ...judgment, noteIndex: firstNoteIndex + judgment.noteIndex }))
    )
  }

  return {
    endTimeMs: Math.max(judge.endTimeMs, plan.durationMs + audioLatencyMs) + RELEASE_MS,
    processBuffer: (buffer, arrivalTimeMs) => {
      const startTimeMs = inputClock.timestampBuffer(buffer, arrivalTimeMs)
      reportJudgments(judge.processBuffer(buffer, startTimeMs))
      return startTimeMs
    },
    flushJudgments: (untilMs) => {
      reportJudgments(judge.flushJudgments(untilMs))
      return nextNoteIndex
    },
    getLivePitch: judge.getLivePitch,
  }
}
