import type { NoteJudgment } from "@/music/judging/judge"
import type { PlaybackFailure } from "@/playback/transport-types"
import type { OutputType } from "@/services/audio-route"

import { countNotesBefore, findIndexAtBeats, listRunCountIn, type RunPlan } from "./run-plan"

/**
 * ready → starting → playing → finished. Starting and playing can become paused, starting can
 * become calibrating, and both of those go back to starting. Playing includes the count-in.
 */
type RunPhase = "ready" | "calibrating" | "starting" | "playing" | "paused" | "finished"

export type UnscoredReason = "partial" | "no_headphones" | "disconnected" | "uncalibrated"

export interface Run {
  plan: RunPlan
  phase: RunPhase
  /** `judgments[index]` belongs to `plan.notes[index]`. */
  judgments: readonly NoteJudgment[]
  /** The index in `plan.measures` that the current or next count-in leads to. */
  entryMeasureIndex: number
  /** The position that is shown while the clock is stopped. */
  stoppedBeats: number
  /** Undefined until the first start. */
  outputType?: OutputType
  /** Once set, it stays for the rest of the run. */
  unscoredReason?: UnscoredReason
  hasOfferedCalibration: boolean
  /** Why the run is paused, when sound could not be played. */
  failure?: PlaybackFailure
  /** Set once the run has finished. */
  resultId?: string
}

/** Keeps a run that is about to start short of its first count-in beat. */
const COUNT_IN_MARGIN_BEATS = 0.001

function getCountInStartBeats(plan: RunPlan, entryMeasureIndex: number): number {
  const [firstPulse] = listRunCountIn(plan, plan.measures[entryMeasureIndex])
  return firstPulse.startBeats - COUNT_IN_MARGIN_BEATS
}

export function createRun(plan: RunPlan): Run {
  const isPartial = plan.isLooping || plan.measures[0].startBeats > 0
  return {
    plan,
    phase: "ready",
    judgments: [],
    entryMeasureIndex: 0,
    stoppedBeats: getCountInStartBeats(plan, 0),
    unscoredReason: isPartial ? "partial" : undefined,
    hasOfferedCalibration: false,
  }
}

export function isRunActive({ phase }: Run): boolean {
  return phase === "starting" || phase === "playing"
}

/** Notes from the entry measure on are played, and therefore judged, again. */
export function prepareEntry(run: Run, entryMeasureIndex = run.entryMeasureIndex): Run {
  const { plan } = run
  return {
    ...run,
    phase: "starting",
    judgments: run.judgments.slice(0, countNotesBefore(plan, plan.measures[entryMeasureIndex])),
    entryMeasureIndex,
    stoppedBeats: getCountInStartBeats(plan, entryMeasureIndex),
    failure: undefined,
  }
}

/** Applies the headphone rules to an active run whose sound goes to `outputType`. */
export function applyOutput(run: Run, outputType: OutputType, isCalibrated: boolean): Run {
  const nextRun = { ...run, outputType }
  if (run.unscoredReason !== undefined) return nextRun
  if (outputType === "speaker") {
    const hadHeadphones = run.outputType !== undefined
    return { ...nextRun, unscoredReason: hadHeadphones ? "disconnected" : "no_headphones" }
  }
  if (outputType === "wired" || isCalibrated) return nextRun
  // The delay of uncalibrated Bluetooth would turn every note into a miss.
  if (run.hasOfferedCalibration) return { ...nextRun, unscoredReason: "uncalibrated" }
  return { ...nextRun, phase: "calibrating", hasOfferedCalibration: true }
}

/** The run resumes at the measure of `positionBeats`, or earlier if a note there is still unjudged. */
export function pauseRun(run: Run, positionBeats: number, failure?: PlaybackFailure): Run {
  const { notes, measures } = run.plan
  const unjudgedBeats = notes.at(run.judgments.length)?.startBeats ?? Infinity
  const measureIndex = findIndexAtBeats(measures, Math.min(positionBeats, unjudgedBeats))
  return {
    ...run,
    phase: "paused",
    entryMeasureIndex: Math.max(measureIndex, run.entryMeasureIndex),
    stoppedBeats: positionBeats,
    failure,
  }
}

/** A run that ends before its last note is partial. */
export function finishRun(run: Run, positionBeats: number): Run {
  const isComplete = run.judgments.length === run.plan.notes.length
  const unscoredReason = run.unscoredReason ?? (isComplete ? undefined : "partial")
  return { ...run, phase: "finished", stoppedBeats: positionBeats, unscoredReason }
}

/** Counts the notes since the last miss. */
export function countStreak(judgments: readonly NoteJudgment[]): number {
  return judgments.length - 1 - judgments.findLastIndex(({ judgment }) => judgment === "miss")
}
