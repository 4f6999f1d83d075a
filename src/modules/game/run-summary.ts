import { groupBy, maxBy } from "es-toolkit/array"
import { mean, range, sum } from "es-toolkit/math"

import type { GameResult } from "@/modules/results/game-result"
import type { NoteJudgment } from "@/music/judging/judge"
import {
  calculateAccuracy,
  calculateStars,
  countJudgments,
  type Judgment,
  type JudgmentCounts,
} from "@/music/judging/scoring"

import type { RunPlan } from "./run-plan"

const MAX_PASSAGE_MEASURE_COUNT = 4

type MeasureAccuracies = GameResult["measureAccuracies"]

type RunSummary = Pick<
  GameResult,
  Judgment | "accuracy" | "stars" | "meanTimingErrorMs" | "measureAccuracies" | "weakestPassage"
>

export function countNoteJudgments(judgments: readonly NoteJudgment[]): JudgmentCounts {
  return countJudgments(judgments.map(({ judgment }) => judgment))
}

/** Every performance of a repeated measure counts towards its one accuracy. */
function listMeasureAccuracies(
  { notes, setup }: RunPlan,
  judgments: readonly NoteJudgment[]
): MeasureAccuracies {
  const judgmentsByMeasure: Partial<Record<number, NoteJudgment[]>> = groupBy(
    judgments,
    ({ noteIndex }) => setup.events[notes[noteIndex].eventIndex].measureIndex
  )
  return setup.measureNumbers.map((_, measureIndex) => {
    const measureJudgments = judgmentsByMeasure[measureIndex]
    if (measureJudgments === undefined) return null
    return Math.floor(calculateAccuracy(countNoteJudgments(measureJudgments)))
  })
}

/** Finds the consecutive measures that lose most accuracy, without flawless ones at either end. */
function findWeakestPassage(
  accuracies: MeasureAccuracies,
  measureNumbers: readonly string[]
): GameResult["weakestPassage"] {
  const losses = accuracies.map((accuracy) => 100 - (accuracy ?? 100))
  const listWindowLosses = (startIndex: number): number[] =>
    losses.slice(startIndex, startIndex + MAX_PASSAGE_MEASURE_COUNT)
  const startMeasureIndex = maxBy(
    range(losses.length).filter((measureIndex) => losses[measureIndex] > 0),
    (measureIndex) => sum(listWindowLosses(measureIndex))
  )
  if (startMeasureIndex === undefined) return undefined
  const endMeasureIndex =
    startMeasureIndex + listWindowLosses(startMeasureIndex).findLastIndex((loss) => loss > 0)
  return {
    startMeasureIndex,
    endMeasureIndex,
    startMeasureNumber: measureNumbers[startMeasureIndex],
    endMeasureNumber: measureNumbers[endMeasureIndex],
  }
}

export function summarizeRun(plan: RunPlan, judgments: readonly NoteJudgment[]): RunSummary {
  const counts = countNoteJudgments(judgments)
  const accuracy = calculateAccuracy(counts)
  const errorsMs = judgments.flatMap(({ timingErrorMs }) => timingErrorMs ?? [])
  const measureAccuracies = listMeasureAccuracies(plan, judgments)
  return {
    ...counts,
    accuracy,
    stars: calculateStars(accuracy),
    meanTimingErrorMs: errorsMs.length > 0 ? Math.round(mean(errorsMs)) : undefined,
    measureAccuracies,
    weakestPassage: findWeakestPassage(measureAccuracies, plan.setup.measureNumbers),
  }
}
