import { maxBy } from "es-toolkit/array"

import type { Point } from "../canvas/outline"
import type { Skyline } from "../canvas/skyline"
import { StaffCanvas } from "../canvas/staff-canvas"
import { getOuterHeadY } from "../plan/chords"
import { ABOVE, BELOW, convertPlacementToSide, getOuterY, type Side } from "../units"
import { drawCurve, fitCurve } from "./curves"
import type { Slur } from "./slur-spans"
import type { DrawnChord, SystemFrame } from "./types"

const MAX_SLOPE = 0.65
/** A short slur can rise this far, whatever its slope. */
const FREE_RISE = 20

function getSlurSide({ chords, placement }: Slur): Side {
  const [{ plan }] = chords
  const side =
    convertPlacementToSide(placement) ??
    chords.find((chord) => chord.canvas === chords[0].canvas && chord.plan.voiceSide)?.plan
      .voiceSide
  if (side !== undefined) return side
  const isGraceStemUp = plan.chord.grace && plan.stemSide === ABOVE && chords.length <= 4
  return isGraceStemUp || chords.every((chord) => chord.plan.stemSide === ABOVE) ? BELOW : ABOVE
}

/** `direction` is 1 where the slur leaves the chord, and -1 where it arrives. */
function getAttachment(chord: DrawnChord, slur: Slur, side: Side, direction: number): Point {
  const { plan, centreX, stemX, stemTipY } = chord
  const markEdge = chord.markEdges[side]
  if (markEdge !== undefined) return { x: centreX + direction, y: markEdge + side * 4.5 }
  const headY = getOuterHeadY(plan, side) + side * (5 * plan.scale + 4.5)
  if (!plan.hasStem || plan.stemSide !== side || plan.staff.isTab) {
    return { x: centreX + direction, y: headY }
  }
  const isBeamInside = plan.beam !== undefined && plan.beam.at(direction > 0 ? -1 : 0) !== plan
  const isGraceTarget =
    direction < 0 &&
    !plan.chord.grace &&
    slur.chords.every((other) => other === chord || other.plan.chord.grace)
  if (isBeamInside && !isGraceTarget) return { x: stemX, y: stemTipY + side * 5.5 }
  const isStemInside = (stemX - centreX) * direction > 0
  const hasMixedStems = slur.chords.some((other) => other.plan.stemSide !== side)
  if (hasMixedStems && !isStemInside) return { x: centreX + 2 * direction, y: headY }
  const hasFlagInside = direction > 0 && chord.right > stemX + 6 && plan.beam === undefined
  if (hasMixedStems && !hasFlagInside) return { x: stemX + 3.5 * direction, y: headY + side * 4 }
  return { x: stemX + 2 * direction, y: stemTipY + side * 3.5 }
}

function createChordSkyline(chords: readonly DrawnChord[], canvas: StaffCanvas): Skyline {
  const scratchCanvas = new StaffCanvas(canvas.width, canvas.staffHeight)
  for (const chord of chords) {
    for (const { outline, x, y } of chord.shapes) {
      scratchCanvas.drawOutline(outline, x, y + chord.canvas.top - canvas.top)
    }
  }
  return scratchCanvas.skyline
}

export function drawSlur(frame: SystemFrame, slur: Slur): void {
  const { start, end, chords } = slur
  const side = getSlurSide(slur)
  // The outermost staff takes the slur, so that later marks on that side clear it.
  const { canvas } = maxBy(chords, ({ plan }) => plan.staff.indexInPart * side) ?? chords[0]
  // Between two voices or staves, the skyline would belong to the other voice.
  const isInner =
    chords.some((chord) => chord.canvas !== canvas) ||
    chords.every(({ plan }) => plan.voiceSide === -side)
  const skyline = isInner ? createChordSkyline(chords, canvas) : canvas.skyline
  const [startPoint, endPoint] = [chords[0], chords[chords.length - 1]].map((chord, index) => {
    const { x, y } = getAttachment(chord, slur, side, index === 0 ? 1 : -1)
    return { x, y: y + chord.canvas.top - canvas.top }
  })
  if (start === undefined) {
    startPoint.x = frame.measures[0].contentLeft + 1
    startPoint.y += side * 4
  }
  if (end === undefined) {
    const lastMeasure = frame.isTile ? chords[chords.length - 1].measure : frame.measures.at(-1)
    endPoint.x = (lastMeasure?.contentRight ?? frame.right) - 1
    endPoint.y += side * 4
  }
  const maxRise = Math.max((endPoint.x - startPoint.x) * MAX_SLOPE, FREE_RISE)
  startPoint.y = getOuterY(side, startPoint.y, endPoint.y - side * maxRise)
  endPoint.y = getOuterY(side, endPoint.y, startPoint.y - side * maxRise)
  drawCurve(canvas, fitCurve(startPoint, endPoint, side, skyline))
}
