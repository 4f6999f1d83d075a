import { maxBy } from "es-toolkit/array"

import type { StaffCanvas } from "../canvas/staff-canvas"
import { getOuterHeadY } from "../plan/chords"
import { getStaffHeight } from "../plan/staff-geometry"
import type { MeasurePlan, StaffPlan } from "../plan/types"
import { ABOVE, BELOW, convertPlacementToSide, STEM_LENGTH, type Side } from "../units"

const MIN_GAP_IN_PART = 50
const MIN_GAP_BETWEEN_PARTS = 52
const INK_CLEARANCE = 12

const HEAD_REACH = 10
const MARK_ROW_HEIGHT = 24

/** Clear space above and below a system, and the least distance from its edge to a staff. */
const SYSTEM_PADDING = 12
const MIN_SYSTEM_MARGIN = 32
/** Systems of several staves stand further apart than the staves within them. */
const MULTI_STAFF_PADDING = 5

export interface VerticalLayout {
  staffTops: number[]
  height: number
}

function getMinStaffGap(lower: StaffPlan): number {
  return lower.indexInPart > 0 ? MIN_GAP_IN_PART : MIN_GAP_BETWEEN_PARTS
}

/** Returns the space between a system's edge and its outer staff, whose ink extends by `reach`. */
export function getSystemMargin(reach: number, staffCount: number): number {
  const margin = Math.max(MIN_SYSTEM_MARGIN, reach + SYSTEM_PADDING)
  return staffCount > 1 ? margin + MULTI_STAFF_PADDING : margin
}

/** Returns the top of each staff below that of the first, as close as their ink allows. */
export function stackStaves(staves: readonly { canvas: StaffCanvas; plan: StaffPlan }[]): number[] {
  const staffTops = [0]
  for (let index = 1; index < staves.length; index++) {
    const upper = staves[index - 1].canvas
    const { canvas, plan } = staves[index]
    const inkDistance = Math.max(
      upper.skyline.getContactDistance(canvas.skyline),
      upper.getOuterEdge(BELOW),
      upper.staffHeight - canvas.getOuterEdge(ABOVE)
    )
    const distance = Math.max(upper.staffHeight + getMinStaffGap(plan), inkDistance + INK_CLEARANCE)
    staffTops.push(staffTops[index - 1] + distance)
  }
  return staffTops
}

function estimateChordReach(staff: StaffPlan, side: Side): number {
  const edgeY = side === ABOVE ? 0 : getStaffHeight(staff.staff)
  let reach = 0
  let verseCount = 0
  for (const plan of staff.chords) {
    const { marks, tuplets, slurs, lyrics } = plan.chord
    const headReach = staff.isTab ? 0 : (getOuterHeadY(plan, side) - edgeY) * side
    const stemReach = plan.hasStem && plan.stemSide === side ? STEM_LENGTH : HEAD_REACH
    const markReach = (marks ?? tuplets ?? slurs) ? MARK_ROW_HEIGHT * 0.75 : 0
    reach = Math.max(reach, Math.max(0, headReach + stemReach) + markReach)
    if (lyrics && side === BELOW) verseCount = Math.max(verseCount, lyrics.length)
  }
  return verseCount > 0 ? Math.max(reach, MARK_ROW_HEIGHT) + verseCount * MARK_ROW_HEIGHT : reach
}

function countMarkRows(plan: MeasurePlan, staff: StaffPlan, side: Side): number {
  const kinds = new Set<string>()
  for (const { kind, placement } of staff.directions) {
    const defaultSide = kind === "words" || kind === "chord-symbol" ? ABOVE : BELOW
    if ((convertPlacementToSide(placement) ?? defaultSide) !== side) continue
    kinds.add(kind === "hairpin" ? "dynamic" : kind)
  }
  if (side === BELOW || staff.indexInSystem > 0) return kinds.size
  const { tempoMarks, rehearsalMark, ending, navigationMarks } = plan.firstMeasure
  return kinds.size + [tempoMarks ?? rehearsalMark, ending, navigationMarks].filter(Boolean).length
}

function estimateReach(plan: MeasurePlan, staffIndex: number, side: Side): number {
  const staff = plan.staves.at(staffIndex)
  if (staff === undefined) return 0
  return estimateChordReach(staff, side) + countMarkRows(plan, staff, side) * MARK_ROW_HEIGHT
}

/** Returns the most space that any of `plans` needs above the staff at `staffIndex`. */
function estimateGap(plans: readonly MeasurePlan[], staffIndex: number): number {
  let gap = 0
  for (const plan of plans) {
    const upperReach = staffIndex > 0 ? estimateReach(plan, staffIndex - 1, BELOW) : 0
    gap = Math.max(gap, upperReach + estimateReach(plan, staffIndex, ABOVE))
  }
  return gap
}

/** Positions the staves for `plans` without drawing them. */
export function estimateVerticalLayout(plans: readonly MeasurePlan[]): VerticalLayout {
  const staves = maxBy(plans, (plan) => plan.staves.length)?.staves ?? []
  let bottom = 0
  const staffTops = staves.map((staff, staffIndex) => {
    const gap = estimateGap(plans, staffIndex)
    const top =
      staffIndex === 0
        ? getSystemMargin(gap, staves.length)
        : bottom + Math.max(getMinStaffGap(staff), gap)
    bottom = top + getStaffHeight(staff.staff)
    return top
  })
  const bottomMargin = getSystemMargin(estimateGap(plans, staves.length), staves.length)
  return { staffTops, height: bottom + bottomMargin }
}
