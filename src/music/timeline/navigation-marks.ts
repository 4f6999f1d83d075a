import type { NavigationMark, ScoreMeasure } from "../notation/notation"

export function findMark(
  measure: ScoreMeasure,
  kind: NavigationMark["kind"]
): NavigationMark | undefined {
  return measure.navigationMarks?.find((mark) => mark.kind === kind)
}

export function findJumpMark(measure: ScoreMeasure): NavigationMark | undefined {
  return findMark(measure, "dal-segno") ?? findMark(measure, "da-capo")
}
