import { scaleOutline } from "../canvas/outline"
import type { StaffCanvas } from "../canvas/staff-canvas"
import { getGlyph } from "../fonts/glyphs"
import { TEXT_STYLES } from "../fonts/text-metrics"
import { BARLINE_STROKE_WIDTHS } from "../plan/barlines"
import { GROUP_SYMBOL_WIDTHS, type MarginPlan, type StaffRange } from "../plan/margin"
import { createTextLabel } from "./labels"
import type { SystemFrame } from "./types"

const BRACKET_THICKNESS = 4.5
const BRACKET_OVERHANG = 2

/** Returns the canvas of the first staff in `range`, and the height down to the last. */
function getRangeSpan(
  frame: SystemFrame,
  range: StaffRange
): { canvas: StaffCanvas; height: number } {
  const { canvas } = frame.staves[range.firstStaffIndex]
  const last = frame.staves[range.lastStaffIndex].canvas
  return { canvas, height: last.top + last.staffHeight - canvas.top }
}

function drawGroupSymbol(frame: SystemFrame, group: MarginPlan["groups"][number]): void {
  const { canvas, height } = getRangeSpan(frame, group)
  const width = GROUP_SYMBOL_WIDTHS[group.symbol]
  const x = frame.left - group.offset - width
  if (group.symbol === "brace") {
    const brace = getGlyph("brace")
    canvas.drawOutline(
      scaleOutline(brace, (width - 2) / brace.right, height / -brace.top),
      x,
      height
    )
  } else if (group.symbol === "bracket") {
    canvas.drawRectangle(
      x,
      -BRACKET_OVERHANG - 1,
      BRACKET_THICKNESS,
      height + 2 * BRACKET_OVERHANG + 2
    )
    canvas.drawOutline(getGlyph("bracketTop", 0.9), x, -BRACKET_OVERHANG)
    canvas.drawOutline(getGlyph("bracketBottom", 0.9), x, height + BRACKET_OVERHANG)
  } else {
    canvas.drawLine({ x: x + 1, y: 0 }, { x: x + 1, y: height })
    for (const y of [0, height]) canvas.drawLine({ x: x + 1, y }, { x: frame.left, y })
  }
}

/** Draws the system's opening line, its brackets and its part names. Needs the staves stacked. */
export function drawMargin(frame: SystemFrame, margin: MarginPlan): void {
  for (let index = 1; index < frame.staves.length; index++) {
    const span = getRangeSpan(frame, { firstStaffIndex: index - 1, lastStaffIndex: index })
    span.canvas.drawRectangle(frame.left, 0, BARLINE_STROKE_WIDTHS.thin, span.height)
  }
  for (const group of margin.groups) drawGroupSymbol(frame, group)
  const style = TEXT_STYLES.partName
  for (const name of margin.names) {
    const { canvas, height } = getRangeSpan(frame, name)
    name.lines.forEach((line, index) => {
      const label = createTextLabel(line, style, Infinity)
      const lineOffset = index - (name.lines.length - 1) / 2
      const baselineY = height / 2 + (lineOffset * 1.1 + 0.33) * style.fontSize
      label.drawMark(canvas, margin.namesRight - label.width, baselineY)
    })
  }
}
