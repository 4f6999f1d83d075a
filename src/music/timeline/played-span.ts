import { addFractions } from "../notation/fraction"
import type { PlayedMeasure, PlayedSpan, Timeline } from "./types"

/**
 * Returns what to play for a selection of written measures. Without `endMeasureIndex` that is
 * everything from the first performance of `startMeasureIndex`. With it (inclusive), it is the run
 * that covers most of the range without leaving it, so a loop never plays an unselected measure.
 */
export function findPlayedSpan(
  timeline: Timeline,
  startMeasureIndex: number,
  endMeasureIndex?: number
): PlayedSpan {
  const { measures } = timeline
  const run =
    endMeasureIndex === undefined
      ? undefined
      : findLongestRun(measures, startMeasureIndex, endMeasureIndex)
  if (run !== undefined) {
    return {
      startBeats: run.first.startBeats,
      endBeats: addFractions(run.last.startBeats, run.last.durationBeats),
    }
  }
  const first =
    measures.find((measure) => measure.measureIndex === startMeasureIndex) ??
    measures.find((measure) => measure.measureIndex > startMeasureIndex) ??
    measures[0]
  return { startBeats: first.startBeats, endBeats: timeline.durationBeats }
}

interface Run {
  first: PlayedMeasure
  last: PlayedMeasure
}

function findLongestRun(
  measures: readonly PlayedMeasure[],
  startMeasureIndex: number,
  endMeasureIndex: number
): Run | undefined {
  let longestRun: Run | undefined
  let first: PlayedMeasure | undefined
  for (const last of measures) {
    if (last.measureIndex < startMeasureIndex || last.measureIndex > endMeasureIndex) {
      first = undefined
      continue
    }
    first ??= last
    if (
      longestRun === undefined ||
      getMeasureDistance({ first, last }) > getMeasureDistance(longestRun)
    )
      longestRun = { first, last }
  }
  return longestRun
}

function getMeasureDistance({ first, last }: Run): number {
  return last.measureIndex - first.measureIndex
}
