import type { StaffCanvas } from "../canvas/staff-canvas"
import { ABOVE, getOuterY, type Side } from "../units"

/** A mark outside the staff, whose x is fixed and whose baseline is still to be chosen. */
export interface RowItem {
  left: number
  right: number
  ascent: number
  descent: number
  drawMark: (baselineY: number) => void
}

const INK_GAP = 4
const STAFF_GAP = 8

function drawOnBaseline(canvas: StaffCanvas, items: readonly RowItem[], side: Side): void {
  const staffEdgeY = side === ABOVE ? -STAFF_GAP : canvas.staffHeight + STAFF_GAP
  let baselineY = staffEdgeY
  for (const { left, right, ascent, descent } of items) {
    const inkEdgeY = canvas.skyline.getEdge(side, left - 2, right + 2) + side * INK_GAP
    const edgeY = getOuterY(side, staffEdgeY, inkEdgeY)
    baselineY = getOuterY(side, baselineY, side === ABOVE ? edgeY - descent : edgeY + ascent)
  }
  for (const item of items) item.drawMark(baselineY)
}

/**
 * Draws `items` clear of everything on `side` of the staff. Items within `alignDistance` of one
 * another share a baseline, and one that overlaps its predecessor moves to a further row.
 */
export function drawRow(
  canvas: StaffCanvas,
  items: readonly RowItem[],
  side: Side,
  alignDistance = Infinity
): void {
  if (items.length === 0) return
  const overlapping: RowItem[] = []
  let cluster: RowItem[] = []
  for (const item of [...items].sort((first, second) => first.left - second.left)) {
    const gap = item.left - (cluster.at(-1)?.right ?? item.left)
    if (gap < 0) overlapping.push(item)
    else if (gap <= alignDistance) cluster.push(item)
    else {
      drawOnBaseline(canvas, cluster, side)
      cluster = [item]
    }
  }
  drawOnBaseline(canvas, cluster, side)
  drawRow(canvas, overlapping, side, alignDistance)
}
