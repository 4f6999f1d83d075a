import type { StaffCanvas } from "../canvas/staff-canvas"
import { getGlyph } from "../fonts/glyphs"
import {
  BARLINE_STROKE_GAP,
  BARLINE_STROKE_WIDTHS,
  getBarlineWidth,
  listClosingStrokes,
  REPEAT_START_STROKES,
  type BarlineStroke,
} from "../plan/barlines"
import { TAB_LINE_SPACING } from "../plan/staff-geometry"
import { STAFF_SPACE } from "../units"
import { STAFF_LINE_WIDTH } from "./staves"
import type { StaffFrame, SystemFrame } from "./types"

const DASH_PATTERNS = { dashed: { length: 5, period: 8.75 }, dotted: { length: 1.8, period: 4.8 } }

function drawStroke(staff: StaffFrame, stroke: BarlineStroke, x: number, height: number): void {
  const { canvas, plan } = staff
  const width = BARLINE_STROKE_WIDTHS[stroke]
  if (stroke === "dots") {
    const distance = (plan.isTab ? TAB_LINE_SPACING : STAFF_SPACE) / 2
    for (const offset of [-distance, distance]) {
      canvas.drawOutline(getGlyph("repeatDot"), x, canvas.staffHeight / 2 + offset)
    }
  } else if (stroke === "dashed" || stroke === "dotted") {
    const { length, period } = DASH_PATTERNS[stroke]
    for (let y = 0; y < height; y += period) canvas.drawRectangle(x, y, width, length)
  } else canvas.drawRectangle(x, -STAFF_LINE_WIDTH / 2, width, height + STAFF_LINE_WIDTH)
}

/** Barlines join the staves of one part, and of a group that asks for it unless it is vocal. */
function isJoined({ score }: SystemFrame, upper: StaffFrame, lower: StaffFrame): boolean {
  if (upper.chords.some(({ plan }) => plan.chord.lyrics)) return false
  const partIds = [upper.plan.part.id, lower.plan.part.id]
  return (
    partIds[0] === partIds[1] ||
    score.partGroups.some(
      (group) => group.hasSharedBarlines && partIds.every((id) => group.partIds.includes(id))
    )
  )
}

function hasTextBetween(
  upper: StaffCanvas,
  lower: StaffCanvas,
  left: number,
  right: number
): boolean {
  const texts = [...upper.texts.filter(({ y }) => y > 0), ...lower.texts.filter(({ y }) => y < 0)]
  return texts.some(({ x, width }) => x < right && x + width > left)
}

/** Needs the staves stacked. A barline is left out between two staves where it would cross words. */
export function drawBarlines(frame: SystemFrame): void {
  const barlines = frame.measures.flatMap(({ plan, contentLeft, contentRight }) => {
    const closing = { strokes: listClosingStrokes(plan.lastMeasure), left: contentRight }
    if (!plan.firstMeasure.hasRepeatStart) return [closing]
    const left = contentLeft - getBarlineWidth(REPEAT_START_STROKES)
    return [{ strokes: REPEAT_START_STROKES, left }, closing]
  })
  frame.staves.forEach((staff, staffIndex) => {
    const { canvas } = staff
    const next = frame.staves.at(staffIndex + 1)
    const lower = next && isJoined(frame, staff, next) ? next.canvas : undefined
    for (const { strokes, left } of barlines) {
      const isExtended =
        lower && !hasTextBetween(canvas, lower, left, left + getBarlineWidth(strokes))
      let x = left
      for (const stroke of strokes) {
        drawStroke(staff, stroke, x, isExtended ? lower.top - canvas.top : canvas.staffHeight)
        x += BARLINE_STROKE_WIDTHS[stroke] + BARLINE_STROKE_GAP
      }
    }
  })
}
