import { maxBy } from "es-toolkit/array"

import type { StaffCanvas } from "../canvas/staff-canvas"
import { getFlagCount, getOuterHeadY, isRest } from "../plan/chords"
import { getDirectionSide, isVocalStaff } from "../plan/direction-side"
import { getStaffHeight } from "../plan/staff-geometry"
import type { ChordPlan, MeasurePlan, StaffPlan } from "../plan/types"
import { ABOVE, BELOW, STEM_LENGTH, type Side } from "../units"

const MIN_GAP_IN_PART = 50
const MIN_GAP_BETWEEN_PARTS = 52
const INK_CLEARANCE = 12

const HEAD_REACH = 10
const FLAG_SPACING = 6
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

/** Returns how far a stem, rest or head extends towards `side` from the outermost head's centre. */
function estimateStemReach(plan: ChordPlan, side: Side): number {
  if (isRest(plan)) return HEAD_REACH + getFlagCount(plan.chord) * FLAG_SPACING
  if (!plan.hasStem || plan.stemSide !== side) return HEAD_REACH
  const strokeCount = getFlagCount(plan.chord) + (plan.chord.tremolo?.strokeCount ?? 0)
  return STEM_LENGTH + Math.max(0, strokeCount - 2) * FLAG_SPACING
}

function estimateChordReach(staff: StaffPlan, side: Side): number {
  const edgeY = side === ABOVE ? 0 : getStaffHeight(staff.staff)
  let reach = 0
  let verseCount = 0
  for (const plan of staff.chords) {
    const { marks, tuplets, slurs, lyrics } = plan.chord
    const headReach = staff.isTab ? 0 : (getOuterHeadY(plan, side) - edgeY) * side
    const markReach = (marks ?? tuplets ?? slurs) ? MARK_ROW_HEIGHT * 0.75 : 0
    reach = Math.max(reach, Math.max(0, headReach + estimateStemReach(plan, side)) + markReach)
    if (lyrics && side === BELOW) verseCount = Math.max(verseCount, lyrics.length)
  }
  return verseCount > 0 ? Math.max(reach, MARK_ROW_HEIGHT) + verseCount * MARK_ROW_HEIGHT : reach
}

function countMarkRows(plan: MeasurePlan, staff: StaffPlan, side: Side): number {
  const kinds = new Set<string>()
  const isVocal = staff.directions.length > 0 && isVocalStaff(staff.part, staff.chords)
  for (const direction of staff.directions) {
    if (getDirectionSide(direction, isVocal) !== side) continue
    kinds.add(direction.kind === "hairpin" ? "dynamic" : direction.kind)
  }
  if (side === BELOW || staff.indexInSystem > 0) return kinds.size
  const measure = plan.firstMeasure
  const systemRows = [
    measure.tempoMarks ?? measure.rehearsalMark,
    measure.ending ?? (measure.repeatPlayCount ?? 0) > 2,
    measure.navigationMarks,
    measure.hasBarlineFermata,
  ]
  return kinds.size + systemRows.filter(Boolean).length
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
