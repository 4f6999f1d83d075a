import { estimateAccidentalWidth, getChordExtent } from "../plan/extents"
import type { ChordPlan, Column, LaneExtent, MeasurePlan } from "../plan/types"

/** The distance between two neighbouring columns is max(`minWidth`, `idealWidth` × stretch). */
export interface Gap {
  idealWidth: number
  minWidth: number
}

const QUARTER_NOTE_WIDTH = 35
/** Doubling a duration widens its space by the square root of 2. */
const DURATION_EXPONENT = 0.5
const MAX_SPACED_BEATS = 8
const MULTI_MEASURE_REST_WIDTH = 120
const MEASURE_START_PADDING = 11
const ACCIDENTAL_START_PADDING = 5
const MEASURE_END_PADDING = 6.5
const ITEM_PADDING = 3.5

/** The tightest spacing at which durations still read as proportional. */
export const MIN_STRETCH = 0.72

/** A note that lasts beyond the next column contributes only that share of its space. */
function getIdealWidth(column: Column, intervalBeats: number): number {
  if (intervalBeats <= 0) return 0
  let shortestBeats = Infinity
  for (const plan of column.chords) {
    shortestBeats = Math.min(shortestBeats, plan.endBeats - plan.offsetBeats)
  }
  const noteBeats =
    shortestBeats === Infinity ? intervalBeats : Math.max(shortestBeats, intervalBeats)
  return (
    (intervalBeats / noteBeats) *
    QUARTER_NOTE_WIDTH *
    Math.min(noteBeats, MAX_SPACED_BEATS) ** DURATION_EXPONENT
  )
}

/** Raises the minimum widths of gaps[startIndex..endIndex] until they add up to `width`. */
function reserveWidth(gaps: Gap[], startIndex: number, endIndex: number, width: number): void {
  if (startIndex === endIndex) {
    if (width > gaps[endIndex].minWidth) gaps[endIndex].minWidth = width
    return
  }
  const spanned = gaps.slice(startIndex, endIndex + 1)
  if (sumGapWidths(spanned, MIN_STRETCH) >= width) return
  const stretch = findStretch(spanned, width)
  for (const gap of spanned) gap.minWidth = getGapWidth(gap, stretch)
  // Gaps between grace notes have no ideal width to stretch.
  spanned[0].minWidth += Math.max(0, width - sumGapWidths(spanned, 0))
}

export function getGapWidth({ idealWidth, minWidth }: Gap, stretch: number): number {
  return idealWidth * stretch > minWidth ? idealWidth * stretch : minWidth
}

export function sumGapWidths(gaps: readonly Gap[], stretch: number): number {
  let width = 0
  for (const gap of gaps) width += getGapWidth(gap, stretch)
  return width
}

/** Returns the stretch at which `gaps` add up to `width`. */
export function findStretch(gaps: readonly Gap[], width: number): number {
  let stretch = Number.MAX_SAFE_INTEGER
  for (;;) {
    let fixedWidth = 0
    let stretchableWidth = 0
    for (const { idealWidth, minWidth } of gaps) {
      if (idealWidth * stretch > minWidth) stretchableWidth += idealWidth
      else fixedWidth += minWidth
    }
    if (stretchableWidth === 0) return 0
    const nextStretch = (width - fixedWidth) / stretchableWidth
    if (!(nextStretch < stretch)) return stretch
    stretch = nextStretch
  }
}

function getStartDistance({ lane, left }: LaneExtent): number {
  const isStaffLane = typeof lane === "number"
  return left + (isStaffLane ? ACCIDENTAL_START_PADDING : 1)
}

/** Returns the gap before each column of `plan`, and lastly the one before its barline. */
export function computeGaps(
  plan: MeasurePlan,
  getAccidentalWidth: (chord: ChordPlan) => number = estimateAccidentalWidth
): Gap[] {
  const { columns, durationBeats } = plan
  const gaps: Gap[] = [{ idealWidth: 0, minWidth: MEASURE_START_PADDING }]
  const laneEnds = new Map<LaneExtent["lane"], { columnIndex: number; right: number }>()
  columns.forEach((column, columnIndex) => {
    const endBeats = columns.at(columnIndex + 1)?.offsetBeats ?? durationBeats
    gaps.push({ idealWidth: getIdealWidth(column, endBeats - column.offsetBeats), minWidth: 0 })
    const extents = column.extents.slice()
    for (const chord of column.chords) {
      if (chord.isCentred) continue
      const { left, right } = getChordExtent(chord, getAccidentalWidth(chord))
      extents.push({ lane: chord.staff.indexInSystem, left, right })
    }
    for (const extent of extents) {
      const end = laneEnds.get(extent.lane)
      const width = end ? end.right + ITEM_PADDING + extent.left : getStartDistance(extent)
      reserveWidth(gaps, end ? end.columnIndex + 1 : 0, columnIndex, width)
    }
    for (const { lane, right } of extents) {
      const end = laneEnds.get(lane)
      if (end?.columnIndex !== columnIndex || right > end.right) {
        laneEnds.set(lane, { columnIndex, right })
      }
    }
  })
  laneEnds.forEach(({ columnIndex, right }, lane) => {
    const padding = typeof lane === "number" ? MEASURE_END_PADDING : 0
    reserveWidth(gaps, columnIndex + 1, columns.length, right + padding)
  })
  if (plan.lastMeasureIndex > plan.firstMeasureIndex) gaps[1].idealWidth = MULTI_MEASURE_REST_WIDTH
  reserveWidth(gaps, 1, columns.length, 2 * MEASURE_START_PADDING)
  return gaps
}
