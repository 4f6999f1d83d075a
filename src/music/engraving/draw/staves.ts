import { createRectangle } from "../canvas/outline"
import { StaffCanvas } from "../canvas/staff-canvas"
import { createNumeralRun } from "../fonts/glyphs"
import type { SignatureBlock } from "../plan/signatures"
import { getStaffHeight, listStaffLineYs } from "../plan/staff-geometry"
import type { StaffPlan } from "../plan/types"
import type { PositionedMeasure } from "../spacing/position-measures"
import { STAFF_SPACE } from "../units"
import type { StaffFrame, SystemFrame } from "./types"

export const STAFF_LINE_WIDTH = 1.1
const FRET_NUMBER_MARGIN = 1.5
const REST_BAR_MARGIN = 12
const REST_BAR_THICKNESS = 8

export function createStaffFrames(plans: readonly StaffPlan[], width: number): StaffFrame[] {
  return plans.map((plan) => ({
    plan,
    canvas: new StaffCanvas(width, getStaffHeight(plan.staff)),
    chords: [],
  }))
}

/** The lines of a TAB staff are interrupted at each fret number. */
export function drawStaffLines({ staves, left, right }: SystemFrame): void {
  for (const { plan, canvas, chords } of staves) {
    const tabChords = plan.isTab ? chords.filter((chord) => chord.centreX < right) : []
    for (const y of listStaffLineYs(plan.staff)) {
      let x = left
      const drawLineTo = (endX: number): void => {
        if (endX <= x) return
        canvas.staffLines.push(
          createRectangle(x, y - STAFF_LINE_WIDTH / 2, endX - x, STAFF_LINE_WIDTH)
        )
      }
      for (const chord of tabChords) {
        const fretNumber = chord.plan.heads.find((head) => head.y === y)?.fretNumber
        if (fretNumber === undefined) continue
        drawLineTo(chord.centreX - fretNumber.width / 2 - FRET_NUMBER_MARGIN)
        x = chord.centreX + fretNumber.width / 2 + FRET_NUMBER_MARGIN
      }
      drawLineTo(right)
      if (y < 0) canvas.skyline.addBounds(left, y, right, y)
    }
  }
}

export function drawSignatures(frame: SystemFrame, block: SignatureBlock, left: number): void {
  for (const { x, runs } of block.columns) {
    runs.forEach((run, index) => frame.staves.at(index)?.canvas.drawGlyphRun(run, left + x, 0))
  }
}

function drawMultiMeasureRest(canvas: StaffCanvas, measure: PositionedMeasure): void {
  const left = measure.contentLeft + REST_BAR_MARGIN
  // A second column can only hold a clef change.
  const right = Math.max(left, (measure.columnXs.at(1) ?? measure.contentRight) - REST_BAR_MARGIN)
  const y = canvas.staffHeight / 2
  canvas.drawLine({ x: left, y }, { x: right, y }, REST_BAR_THICKNESS)
  for (const x of [left, right])
    canvas.drawLine({ x, y: y - STAFF_SPACE }, { x, y: y + STAFF_SPACE })
  const measureCount = measure.lastMeasureIndex - measure.firstMeasureIndex + 1
  const run = createNumeralRun("timeSig", String(measureCount))
  canvas.drawGlyphRun(run, (left + right - run.width) / 2, -1.5 * STAFF_SPACE)
}

/** Draws the signatures and clef changes of `measure`, and the bar of a multi-measure rest. */
export function drawMeasureSigns(frame: SystemFrame, measure: PositionedMeasure): void {
  drawSignatures(frame, measure.signatures, measure.x)
  measure.plan.columns.forEach(({ clefs }, columnIndex) => {
    for (const { staff, run } of clefs) {
      frame.staves[staff.indexInSystem].canvas.drawGlyphRun(run, measure.columnXs[columnIndex], 0)
    }
  })
  if (measure.lastMeasureIndex === measure.firstMeasureIndex) return
  for (const { canvas } of frame.staves) drawMultiMeasureRest(canvas, measure)
}
