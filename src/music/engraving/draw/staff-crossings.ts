import { ABOVE, type Side } from "../units"
import type { DrawnChord } from "./types"

/** Where a beam, stem or slur runs through the space between the staves of one part. */
export interface StaffCrossing {
  upperStaffIndex: number
  lowerStaffIndex: number
  left: number
  right: number
}

/** Each of `groups` holds the chords that one beam, stem or slur joins. */
export function listStaffCrossings(groups: readonly DrawnChord[][]): StaffCrossing[] {
  return groups.map((chords) => {
    const staffIndexes = chords.map(({ plan }) => plan.staff.indexInSystem)
    return {
      upperStaffIndex: Math.min(...staffIndexes),
      lowerStaffIndex: Math.max(...staffIndexes),
      left: Math.min(...chords.map((chord) => chord.stemX)),
      right: Math.max(...chords.map((chord) => chord.stemX)),
    }
  })
}

/** Whether one of `crossings` runs through a mark that spans `range` on `side` of the staff. */
export function isCrossed(
  crossings: readonly StaffCrossing[],
  staffIndex: number,
  side: Side,
  range: { left: number; right: number }
): boolean {
  const staffIndexAboveMark = side === ABOVE ? staffIndex - 1 : staffIndex
  return crossings.some(
    ({ upperStaffIndex, lowerStaffIndex, left, right }) =>
      upperStaffIndex <= staffIndexAboveMark &&
      staffIndexAboveMark < lowerStaffIndex &&
      left <= range.right &&
      range.left <= right
  )
}
