import type { Ending } from "@/music/notation/notation"

import type { StaffCanvas } from "../canvas/staff-canvas"
import { TEXT_STYLES } from "../fonts/text-metrics"
import type { PositionedMeasure } from "../spacing/position-measures"
import { ABOVE } from "../units"
import { createTextLabel } from "./labels"
import { drawRow, type RowItem } from "./rows"

interface Bracket {
  ending: Ending
  left: number
  right: number
  hasEndHook: boolean
}

const HOOK_LENGTH = 19
const TEXT_INSET = 5

function createBracketItem(canvas: StaffCanvas, bracket: Bracket): RowItem {
  const { ending, left, right, hasEndHook } = bracket
  const text = ending.isFirstMeasure ? ending.text : ""
  const label = createTextLabel(text, TEXT_STYLES.ending, right - left - TEXT_INSET)
  const drawMark = (baselineY: number): void => {
    const y = baselineY - HOOK_LENGTH
    canvas.drawLine({ x: left, y }, { x: right, y })
    if (ending.isFirstMeasure) canvas.drawLine({ x: left, y }, { x: left, y: baselineY })
    if (hasEndHook) canvas.drawLine({ x: right, y }, { x: right, y: baselineY })
    label.drawMark(canvas, left + TEXT_INSET, baselineY - 3)
  }
  return { left, right, ascent: HOOK_LENGTH, descent: Math.max(0, label.descent - 4), drawMark }
}

export function drawEndings(canvas: StaffCanvas, measures: readonly PositionedMeasure[]): void {
  const brackets: Bracket[] = []
  for (const measure of measures) {
    const { ending } = measure.plan.firstMeasure
    if (ending === undefined) continue
    const { isLastMeasure, hasEndHook } = measure.plan.lastMeasure.ending ?? ending
    const left = (measure === measures[0] ? measure.contentLeft : measure.x) + 1
    const opening = (ending.isFirstMeasure ? undefined : brackets.pop()) ?? { ending, left }
    const right = measure.x + measure.width - 3
    brackets.push({ ...opening, right, hasEndHook: isLastMeasure && hasEndHook })
  }
  const items = brackets.map((bracket) => createBracketItem(canvas, bracket))
  drawRow(canvas, items, ABOVE)
}
