import { z } from "zod"

import type { MeasureRange } from "@/music/engraving/types"
import type { ScoreMeasure } from "@/music/notation/notation"

/** A start alone plays from that measure to the end. With an inclusive end, the range loops. */
export interface MeasureSelection {
  startMeasureIndex?: number
  endMeasureIndex?: number
  /** The end of a loop that the next tap sets. */
  pendingBound?: "start" | "end"
}

/** Reads a selection from route parameters. Values that do not fit the score are ignored. */
export function parseSelection(parameters: unknown, measureCount: number): MeasureSelection {
  const indexSchema = z.coerce.number().int().min(0).lt(measureCount).optional().catch(undefined)
  const { startMeasureIndex, endMeasureIndex, pendingBound } = z
    .object({
      startMeasureIndex: indexSchema,
      endMeasureIndex: indexSchema,
      pendingBound: z.enum(["start", "end"]).optional().catch(undefined),
    })
    .parse(parameters)
  if (startMeasureIndex === undefined) return pendingBound ? { pendingBound: "start" } : {}
  if (endMeasureIndex === undefined || endMeasureIndex < startMeasureIndex) {
    return { startMeasureIndex }
  }
  return { startMeasureIndex, endMeasureIndex, pendingBound }
}

/** Begins a loop at the start measure, or asks for one. */
export function beginLoop({ startMeasureIndex }: MeasureSelection): MeasureSelection {
  if (startMeasureIndex === undefined) return { pendingBound: "start" }
  return { startMeasureIndex, endMeasureIndex: startMeasureIndex, pendingBound: "end" }
}

/** Applies a tap on a measure. It toggles the start, or moves the nearer end of a complete loop. */
export function selectMeasures(
  { startMeasureIndex, endMeasureIndex, pendingBound }: MeasureSelection,
  { firstMeasureIndex, lastMeasureIndex }: MeasureRange
): MeasureSelection {
  if (pendingBound === "start") {
    return {
      startMeasureIndex: firstMeasureIndex,
      endMeasureIndex: lastMeasureIndex,
      pendingBound: "end",
    }
  }
  if (startMeasureIndex === undefined || endMeasureIndex === undefined) {
    return startMeasureIndex === firstMeasureIndex ? {} : { startMeasureIndex: firstMeasureIndex }
  }
  const isStartNearer = firstMeasureIndex - startMeasureIndex < endMeasureIndex - lastMeasureIndex
  return isStartNearer
    ? { startMeasureIndex: firstMeasureIndex, endMeasureIndex }
    : { startMeasureIndex, endMeasureIndex: lastMeasureIndex }
}

/** Returns the measures to tint. */
export function getSelectedRange({
  startMeasureIndex,
  endMeasureIndex,
}: MeasureSelection): MeasureRange | undefined {
  if (startMeasureIndex === undefined) return undefined
  return {
    firstMeasureIndex: startMeasureIndex,
    lastMeasureIndex: endMeasureIndex ?? startMeasureIndex,
  }
}

/** Returns the printed numbers of the first and last measure that `selection` plays. */
export function getPlayedMeasureNumbers(
  { startMeasureIndex, endMeasureIndex }: MeasureSelection,
  measures: readonly Pick<ScoreMeasure, "number">[]
): { first: string; last: string } | undefined {
  if (startMeasureIndex === undefined) return undefined
  return {
    first: measures[startMeasureIndex].number,
    last: measures[endMeasureIndex ?? measures.length - 1].number,
  }
}

export function isSelectionActive({ startMeasureIndex, pendingBound }: MeasureSelection): boolean {
  return startMeasureIndex !== undefined || pendingBound !== undefined
}
