import { uniq } from "es-toolkit/array"
import { range } from "es-toolkit/math"

import type { ScoreMeasure } from "../../notation/notation"

export interface EndingMarks {
  endingStart?: { numberText: string; text: string }
  endingStop?: { hasEndHook: boolean }
}

/** Sets `ending` on every measure under a bracket, from the start and stop marks of each measure. */
export function applyEndings(
  measures: readonly ScoreMeasure[],
  marks: readonly EndingMarks[]
): void {
  marks.forEach(({ endingStart }, firstIndex) => {
    if (endingStart === undefined) return
    const statedNumbers = parsePassNumbers(endingStart.numberText)
    const passNumbers =
      statedNumbers.length > 0 ? statedNumbers : [getNextPassNumber(measures[firstIndex - 1])]
    const lastIndex = findEndingLastIndex(measures, marks, firstIndex, passNumbers.includes(1))
    const hasEndHook =
      marks[lastIndex].endingStop?.hasEndHook ?? measures[lastIndex].repeatPlayCount !== undefined
    for (const measureIndex of range(firstIndex, lastIndex + 1)) {
      measures[measureIndex].ending = {
        passNumbers,
        text: endingStart.text || `${passNumbers.join(", ")}.`,
        isFirstMeasure: measureIndex === firstIndex,
        isLastMeasure: measureIndex === lastIndex,
        hasEndHook,
      }
    }
  })
}

/** Reads lists and ranges, such as "1, 2" and "1.-3.". */
function parsePassNumbers(text: string): number[] {
  const matches = [...text.matchAll(/([1-9]\d?)(?:\.? ?[-–] ?([1-9]\d?))?/g)]
  return uniq(matches.flatMap(([, first, last = first]) => range(Number(first), Number(last) + 1)))
}

function getNextPassNumber(previous: ScoreMeasure | undefined): number {
  if (previous?.ending === undefined || previous.repeatPlayCount === undefined) return 1
  return Math.max(...previous.ending.passNumbers) + 1
}

/** A bracket can be left open, or closed before the repeat sign that its ending runs to. */
function findEndingLastIndex(
  measures: readonly ScoreMeasure[],
  marks: readonly EndingMarks[],
  firstIndex: number,
  isFirstEnding: boolean
): number {
  let stopIndex: number | undefined
  let repeatIndex: number | undefined
  let hasInnerRepeatStart = false
  let nextIndex = firstIndex
  do {
    if (marks[nextIndex].endingStop) stopIndex ??= nextIndex
    if (measures[nextIndex].hasRepeatStart) hasInnerRepeatStart = true
    if (measures[nextIndex].repeatPlayCount !== undefined && !hasInnerRepeatStart)
      repeatIndex ??= nextIndex
    nextIndex++
  } while (nextIndex < marks.length && marks[nextIndex].endingStart === undefined)

  const nextStart = marks.at(nextIndex)?.endingStart
  const hasLaterEnding =
    nextStart !== undefined && !parsePassNumbers(nextStart.numberText).includes(1)
  if (hasLaterEnding && repeatIndex === nextIndex - 1) return repeatIndex
  return stopIndex ?? (isFirstEnding ? repeatIndex : undefined) ?? firstIndex
}
