import { range } from "es-toolkit/math"

import type { NavigationMark, ScoreMeasure } from "../notation/notation"
import { isMovementStart } from "./movements"
import { findJumpMark, findMark } from "./navigation-marks"

/** A D.C. or D.S. with its targets resolved to measure indexes. */
export interface Jump {
  measureIndex: number
  targetIndex: number
  /** Where the replay leaves, at Fine or To Coda, and the measure that follows. */
  exit?: { afterIndex: number; nextIndex: number }
}

/** Returns undefined when the measure has no jump, or has a D.S. with no segno before it. */
export function resolveJump(
  measures: readonly ScoreMeasure[],
  measureIndex: number
): Jump | undefined {
  const mark = findJumpMark(measures[measureIndex])
  if (mark === undefined) return undefined
  const earlierSegnoIndexes = listMarkIndexes(measures, "segno", 0, measureIndex + 1).reverse()
  const targetIndex =
    mark.kind === "da-capo"
      ? findCapoIndex(measures, measureIndex)
      : selectByLabel(measures, earlierSegnoIndexes, "segno", mark.label)
  if (targetIndex === undefined) return undefined

  const fineExit = findFineExit(measures, targetIndex, measureIndex)
  const codaExit = findCodaExit(measures, targetIndex, measureIndex)
  const exit = /fine/i.test(mark.text ?? "") ? (fineExit ?? codaExit) : (codaExit ?? fineExit)
  return { measureIndex, targetIndex, exit }
}

/** A trio that is numbered from 1 returns to its minuet, which has a Fine but no jump of its own. */
function findCapoIndex(measures: readonly ScoreMeasure[], jumpIndex: number): number {
  const fineIndex = listMarkIndexes(measures, "fine", 0, jumpIndex).at(-1)
  const isFineUnused =
    fineIndex !== undefined && !measures.slice(fineIndex, jumpIndex).some(findJumpMark)
  let capoIndex = isFineUnused ? fineIndex : jumpIndex
  while (!isMovementStart(measures, capoIndex)) capoIndex--
  return capoIndex
}

function findFineExit(
  measures: readonly ScoreMeasure[],
  targetIndex: number,
  jumpIndex: number
): Jump["exit"] {
  const afterIndex = listMarkIndexes(measures, "fine", targetIndex, jumpIndex + 1).at(-1)
  return afterIndex === undefined
    ? undefined
    : { afterIndex, nextIndex: findMovementEnd(measures, jumpIndex) }
}

function findCodaExit(
  measures: readonly ScoreMeasure[],
  targetIndex: number,
  jumpIndex: number
): Jump["exit"] {
  const toCodaIndex = listMarkIndexes(measures, "to-coda", targetIndex, jumpIndex + 1).at(-1)
  // Older editions print the coda sign at both ends of the cut, without words.
  const signIndex = listMarkIndexes(measures, "coda", targetIndex + 1, jumpIndex + 1).at(0)
  const afterIndex = toCodaIndex ?? (signIndex === undefined ? undefined : signIndex - 1)
  const movementEndIndex = findMovementEnd(measures, jumpIndex)
  if (afterIndex === undefined || jumpIndex + 1 === movementEndIndex) return undefined

  const codaIndexes = listMarkIndexes(measures, "coda", jumpIndex + 1, movementEndIndex)
  const label = findMark(measures[afterIndex], "to-coda")?.label
  return {
    afterIndex,
    nextIndex: selectByLabel(measures, codaIndexes, "coda", label) ?? jumpIndex + 1,
  }
}

/** Returns the exclusive end of the movement that holds `measureIndex`. */
function findMovementEnd(measures: readonly ScoreMeasure[], measureIndex: number): number {
  let endIndex = measureIndex + 1
  while (endIndex < measures.length && !isMovementStart(measures, endIndex)) endIndex++
  return endIndex
}

function selectByLabel(
  measures: readonly ScoreMeasure[],
  indexes: readonly number[],
  kind: NavigationMark["kind"],
  label: string | undefined
): number | undefined {
  return indexes.find((index) => findMark(measures[index], kind)?.label === label) ?? indexes.at(0)
}

function listMarkIndexes(
  measures: readonly ScoreMeasure[],
  kind: NavigationMark["kind"],
  startIndex: number,
  endIndex: number
): number[] {
  return range(startIndex, endIndex).filter((index) => findMark(measures[index], kind))
}
