import type { InputBuffer } from "../detection/audio-input"
import { createInputAnalyzer } from "../detection/input-analyzer"
import type { ExpectedNote } from "./expected-note"
import { createLivePitchReader } from "./live-pitch"
import { findAttackTimeMs } from "./note-attack"
import { createNoteTarget, type PitchOptions } from "./note-target"
import { judgeTiming, type Judgment } from "./scoring"

/** By then the analyzer has listed an onset at the end of the note's window. */
const DECISION_DELAY_MS = 280
/** Decisions are made once per frame, so one can be up to a frame later than DECISION_DELAY_MS. */
const MAX_DECISION_DELAY_MS = 300

export interface JudgeOptions extends PitchOptions {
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
   * Ends the input, and judges the undecided notes whose `onsetMs` is below `untilMs` (all by
   * default). Call it on a pause, or when input stops before `endTimeMs`.
   */
  flushJudgments: (untilMs?: number) => NoteJudgment[]
  /** Returns the fractional MIDI pitch of the latest input at `a4Hz`, or null when there is none. */
  getLivePitch: () => number | null
}

/**
 * Creates a judge for one uninterrupted run over `notes`, which are sorted by `onsetMs`. Notes cannot
 * be appended: write out the passes of a loop, and create a new judge after a pause.
 */
export function createJudge(notes: readonly ExpectedNote[], options: JudgeOptions): Judge {
  const analyzer = createInputAnalyzer()
  let nextNoteIndex = 0
  let usedOnsetMs = -Infinity

  function judgeNote(noteIndex: number): NoteJudgment {
    const target = createNoteTarget(notes, noteIndex, options)
    const attackTimeMs = findAttackTimeMs(analyzer, target, usedOnsetMs)
    if (attackTimeMs === undefined) return { noteIndex, judgment: "miss", timingErrorMs: null }
    usedOnsetMs = attackTimeMs
    const timingErrorMs = attackTimeMs - target.onsetMs
    return { noteIndex, judgment: judgeTiming(timingErrorMs), timingErrorMs }
  }

  function judgeNotesBefore(untilMs: number): NoteJudgment[] {
    const judgments: NoteJudgment[] = []
    while (nextNoteIndex < notes.length && notes[nextNoteIndex].onsetMs < untilMs) {
      judgments.push(judgeNote(nextNoteIndex))
      nextNoteIndex++
    }
    return judgments
  }

  return {
    endTimeMs: (notes.at(-1)?.onsetMs ?? 0) + MAX_DECISION_DELAY_MS + options.audioLatencyMs,
    processBuffer(buffer, startTimeMs) {
      const judgments: NoteJudgment[] = []
      analyzer.appendBuffer(buffer, startTimeMs - options.audioLatencyMs, () => {
        judgments.push(...judgeNotesBefore(analyzer.getEndTimeMs() - DECISION_DELAY_MS))
      })
      return judgments
    },
    flushJudgments(untilMs = Infinity) {
      analyzer.endInput()
      return judgeNotesBefore(untilMs)
    },
    getLivePitch: createLivePitchReader(analyzer, notes, options.a4Hz),
  }
}
