import { isEqual } from "es-toolkit/predicate"

import type { ScoreMeasure } from "../notation/notation"
import { isMovementStart } from "./movements"
import { findJumpMark } from "./navigation-marks"

/** Adjacent endings that are alternatives to one another. */
export interface EndingGroup {
  lastMeasureIndex: number
  /** The pass that leaves the group; it is also the one played after a D.C. or D.S. */
  finalPassNumber: number
  /** Where the group's repeat signs return to. Absent when it has none. */
  repeatStartIndex?: number
  /** False when nothing in the group leads back, so that all of its endings are played in turn. */
  isConditional: boolean
}

export interface Repeat {
  startIndex: number
  playCount: number
  /** Present when the repeat sign closes an ending; the endings then decide the play count. */
  endingGroup?: EndingGroup
}

/** Both maps are keyed by measure index. */
export interface RepeatStructure {
  repeats: Map<number, Repeat>
  endingGroups: Map<number, EndingGroup>
}

/**
 * Pairs each closing repeat sign with its opening sign. Without one, it returns to the end of the
 * previous repeated section or to the start of the movement.
 */
export function analyzeRepeats(measures: readonly ScoreMeasure[]): RepeatStructure {
  const endingGroups = groupEndings(measures)
  const repeats = new Map<number, Repeat>()
  let openStartIndexes: number[] = []
  let impliedStartIndex = 0
  let endingStartIndex = 0
  measures.forEach((measure, measureIndex) => {
    if (isMovementStart(measures, measureIndex)) {
      openStartIndexes = []
      impliedStartIndex = measureIndex
    }
    if (measure.hasRepeatStart) openStartIndexes.push(measureIndex)
    if (measure.ending?.isFirstMeasure) endingStartIndex = measureIndex

    const group = endingGroups.get(measureIndex)
    if (measure.repeatPlayCount !== undefined) {
      const isNestedInEnding = (openStartIndexes.at(-1) ?? -1) >= endingStartIndex
      const endingGroup = isNestedInEnding ? undefined : group
      const startIndex =
        endingGroup?.repeatStartIndex ?? openStartIndexes.pop() ?? impliedStartIndex
      repeats.set(measureIndex, { startIndex, playCount: measure.repeatPlayCount, endingGroup })
      if (endingGroup !== undefined) addRepeatToGroup(endingGroup, measure, startIndex)
      if (group === undefined) impliedStartIndex = measureIndex + 1
    }
    if (group?.lastMeasureIndex === measureIndex && group.repeatStartIndex !== undefined) {
      impliedStartIndex = measureIndex + 1
    }
  })
  return { repeats, endingGroups }
}

function addRepeatToGroup(group: EndingGroup, measure: ScoreMeasure, startIndex: number): void {
  group.repeatStartIndex = startIndex
  group.isConditional = true
  group.finalPassNumber = Math.max(group.finalPassNumber, getLastPassNumber(measure) + 1)
}

function groupEndings(measures: readonly ScoreMeasure[]): Map<number, EndingGroup> {
  const groups = new Map<number, EndingGroup>()
  measures.forEach((measure, measureIndex) => {
    if (measure.ending === undefined) return
    const { passNumbers } = measure.ending
    const isNewFirstEnding =
      passNumbers.includes(1) &&
      !isEqual(passNumbers, measures[measureIndex - 1]?.ending?.passNumbers)
    const adjacentGroup = isNewFirstEnding ? undefined : groups.get(measureIndex - 1)
    // A later ending with no first ending before it is ordinary music.
    if (adjacentGroup === undefined && !passNumbers.includes(1)) return
    const group = adjacentGroup ?? {
      lastMeasureIndex: measureIndex,
      finalPassNumber: 1,
      isConditional: false,
    }
    group.lastMeasureIndex = measureIndex
    group.finalPassNumber = Math.max(group.finalPassNumber, getLastPassNumber(measure))
    if (passNumbers.includes(1) && findJumpMark(measure)) group.isConditional = true
    groups.set(measureIndex, group)
  })
  return groups
}

function getLastPassNumber({ ending }: ScoreMeasure): number {
  return Math.max(1, ...(ending?.passNumbers ?? []))
}
