import { maxBy } from "es-toolkit/array"

import type { Point } from "../canvas/outline"
import type { Skyline } from "../canvas/skyline"
import { StaffCanvas } from "../canvas/staff-canvas"
import { getFlagCount, getOuterHeadY } from "../plan/chords"
import {
  ABOVE,
  BELOW,
  convertPlacementToSide,
  getOppositeSide,
  getOuterY,
  STAFF_SPACE,
  type Side,
} from "../units"
import { drawCurve, fitCurve, listCurvePoints, type Curve } from "./curves"
import { isCrossStaffSlur, type Slur } from "./slur-spans"
import type { DrawnChord, SystemFrame } from "./types"

const MAX_SLOPE = 0.65
/** A short slur can rise this far, whatever its slope. */
const MIN_RISE_LIMIT = 20
/** Between the end of a slur and the head, articulation or beam under it. */
const END_GAP = 4.5
const STEM_GAP = 3.5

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
function getAttachmentPoint(chord: DrawnChord, slur: Slur, side: Side, direction: 1 | -1): Point {
  const { plan, centreX, stemX, stemTipY } = chord
  const markEdge = chord.markEdges[side]
  if (markEdge !== undefined) return { x: centreX + direction, y: markEdge + side * END_GAP }
  const headY = getOuterHeadY(plan, side) + side * ((STAFF_SPACE / 2) * plan.scale + END_GAP)
  const isOnStemSide = plan.hasStem && plan.stemSide === side && !plan.staff.isTab
  if (!isOnStemSide) return { x: centreX + direction, y: headY }

  const isBeamInside = plan.beam !== undefined && plan.beam.at(direction > 0 ? -1 : 0) !== plan
  const isGraceTarget =
    direction < 0 &&
    !plan.chord.grace &&
    slur.chords.every((other) => other === chord || other.plan.chord.grace)
  if (isBeamInside && !isGraceTarget) return { x: stemX, y: stemTipY + side * END_GAP }

  // Over mixed stems a slur runs from head to head, unless a flag is in its way.
  const hasMixedStems = slur.chords.some((other) => other.plan.stemSide !== side)
  const isStemInside = (stemX - centreX) * direction > 0
  if (hasMixedStems && !isStemInside) return { x: centreX + 2 * direction, y: headY }
  const hasFlagInside = direction > 0 && plan.beam === undefined && getFlagCount(plan.chord) > 0
  if (hasMixedStems && !hasFlagInside)
    return { x: stemX + direction * STEM_GAP, y: headY + side * END_GAP }
  return { x: stemX + 2 * direction, y: stemTipY + side * STEM_GAP }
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

/** Between two voices or staves, the skyline of a staff would belong to the other voice. */
function isInnerSlur({ chords }: Slur, side: Side): boolean {
  return (
    chords.some(({ canvas }) => canvas !== chords[0].canvas) ||
    chords.every(({ plan }) => plan.voiceSide === getOppositeSide(side))
  )
}

/** Returns the curve of `slur` on `side`, in the coordinates of `canvas`. */
function layoutSlur(frame: SystemFrame, slur: Slur, side: Side, canvas: StaffCanvas): Curve {
  const { chords } = slur
  const lastChord = chords[chords.length - 1]
  const [start, end] = [chords[0], lastChord].map((chord, index) => {
    const { x, y } = getAttachmentPoint(chord, slur, side, index === 0 ? 1 : -1)
    return { x, y: y + chord.canvas.top - canvas.top }
  })
  if (slur.start === undefined) {
    start.x = frame.measures[0].contentLeft + 1
    start.y += side * END_GAP
  }
  if (slur.end === undefined) {
    const lastMeasure = frame.isTile ? lastChord.measure : frame.measures[frame.measures.length - 1]
    end.x = lastMeasure.contentRight - 1
    end.y += side * END_GAP
  }
  const maxRise = Math.max((end.x - start.x) * MAX_SLOPE, MIN_RISE_LIMIT)
  start.y = getOuterY(side, start.y, end.y - side * maxRise)
  end.y = getOuterY(side, end.y, start.y - side * maxRise)
  const skyline = isInnerSlur(slur, side) ? createChordSkyline(chords, canvas) : canvas.skyline
  return fitCurve(start, end, side, skyline)
}

function crossesOtherVoice(frame: SystemFrame, slur: Slur, curve: Curve): boolean {
  const { staff, voiceId } = slur.chords[0].plan
  const shapes = frame.staves[staff.indexInSystem].chords
    .filter(
      ({ plan, left, right }) =>
        plan.voiceId !== voiceId && right > curve.start.x && left < curve.end.x
    )
    .flatMap((chord) => chord.shapes)
  const points = listCurvePoints(curve)
  return shapes.some(({ x, y, outline }) => {
    const point = points.find((candidate) => candidate.x >= x + (outline.left + outline.right) / 2)
    return point !== undefined && point.y > y + outline.top && point.y < y + outline.bottom
  })
}

/** A slur between two voices moves to the outside if it would cross the other voice. */
export function drawSlur(frame: SystemFrame, slur: Slur): void {
  const side = getSlurSide(slur)
  // The outermost staff takes the slur, so that later marks on that side clear it.
  const { canvas } =
    maxBy(slur.chords, ({ plan }) => plan.staff.indexInPart * side) ?? slur.chords[0]
  const curve = layoutSlur(frame, slur, side, canvas)
  const isFlipped =
    isInnerSlur(slur, side) && !isCrossStaffSlur(slur) && crossesOtherVoice(frame, slur, curve)
  drawCurve(canvas, isFlipped ? layoutSlur(frame, slur, getOppositeSide(side), canvas) : curve)
}
