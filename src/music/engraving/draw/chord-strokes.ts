import { clamp } from "es-toolkit/math"

import { createPolygon, type Point } from "../canvas/outline"
import type { StaffCanvas } from "../canvas/staff-canvas"
import { getGlyph } from "../fonts/glyphs"
import { getFlagCount, getOuterHeadY } from "../plan/chords"
import { ABOVE, BELOW } from "../units"
import type { DrawnChord, SystemFrame } from "./types"

const STROKE_THICKNESS = 3.6
const STROKE_SPACING = 6
const BEAM_SPACING = 7.5
const MAX_STROKE_COUNT = 5
const MAX_HALF_RISE = 3
const ARPEGGIO_GAP = 3
const ARPEGGIO_OVERHANG = 7
const ARROW_HALF_WIDTH = 4
const ARROW_LENGTH = 10

/** Draws parallel strokes, centred on the line from `start` to `end`. */
function drawStrokes(canvas: StaffCanvas, start: Point, end: Point, strokeCount: number): void {
  for (let index = 0; index < strokeCount; index++) {
    const top = (index - (strokeCount - 1) / 2) * STROKE_SPACING - STROKE_THICKNESS / 2
    const bottom = top + STROKE_THICKNESS
    canvas.drawShape(
      createPolygon([
        { x: start.x, y: start.y + top },
        { x: start.x, y: start.y + bottom },
        { x: end.x, y: end.y + bottom },
        { x: end.x, y: end.y + top },
      ])
    )
  }
}

/** Returns the middle of the stem's free length, or of where a stem would be. */
function getStrokeCentreY({ plan, stemTipY }: DrawnChord): number {
  const { stemSide, hasStem, chord } = plan
  const headEdgeY = getOuterHeadY(plan, stemSide) + stemSide * 5
  if (!hasStem) return headEdgeY + stemSide * 15
  return (headEdgeY + stemTipY - stemSide * getFlagCount(chord) * BEAM_SPACING) / 2
}

/** `staffChords` holds the second chord of a two-note tremolo. */
export function drawTremolo(chord: DrawnChord, staffChords: readonly DrawnChord[]): void {
  const { plan, canvas, stemX } = chord
  const { tremolo } = plan.chord
  if (tremolo === undefined || tremolo.type === "stop" || !plan.staff.hasRhythm) return
  const strokeCount = clamp(tremolo.strokeCount, 1, MAX_STROKE_COUNT)
  const y = plan.staff.isTab ? chord.stemTipY - plan.stemSide * 15 : getStrokeCentreY(chord)
  const next =
    tremolo.type === "start" &&
    staffChords.find(
      (other) =>
        other.measure === chord.measure &&
        other.plan.voiceId === plan.voiceId &&
        other.plan.offsetBeats === plan.endBeats
    )
  if (!next) {
    drawStrokes(canvas, { x: stemX - 6, y: y + 2 }, { x: stemX + 6, y: y - 2 }, strokeCount)
    return
  }
  const inset = plan.hasStem ? 4 : 8
  const centreY = (y + getStrokeCentreY(next)) / 2
  const halfRise = clamp(centreY - y, -MAX_HALF_RISE, MAX_HALF_RISE)
  const end = { x: next.stemX - inset, y: centreY + halfRise }
  drawStrokes(canvas, { x: stemX + inset, y: centreY - halfRise }, end, strokeCount)
}

/** Joins heads on another staff to the stem of their chord. Needs the staves stacked. */
export function drawStemLink(frame: SystemFrame, { plan, canvas }: DrawnChord): void {
  const owner = plan.stemOwner && frame.chords.get(plan.stemOwner)
  if (!owner?.plan.hasStem) return
  const side = canvas.top < owner.canvas.top ? ABOVE : BELOW
  const ownerY = getOuterHeadY(owner.plan, side) + owner.canvas.top - canvas.top
  canvas.drawLine({ x: owner.stemX, y: getOuterHeadY(plan, side) }, { x: owner.stemX, y: ownerY })
}

export function drawArpeggio({ plan, canvas, left }: DrawnChord): void {
  const arpeggio = plan.chord.marks?.find((mark) => mark.kind === "arpeggiate")
  if (arpeggio === undefined) return
  const glyph = getGlyph("wiggleArpeggiatoUp")
  const x = left - plan.shiftX - ARPEGGIO_GAP
  const topY = getOuterHeadY(plan, ABOVE) - ARPEGGIO_GAP
  const bottomY = getOuterHeadY(plan, BELOW) + ARPEGGIO_OVERHANG
  for (let y = bottomY; y > topY; y -= glyph.advance) canvas.drawOutline(glyph, x, y)
  if (!arpeggio.isDownward) return
  const centreX = x + (glyph.left + glyph.right) / 2
  canvas.drawShape(
    createPolygon([
      { x: centreX - ARROW_HALF_WIDTH, y: bottomY },
      { x: centreX + ARROW_HALF_WIDTH, y: bottomY },
      { x: centreX, y: bottomY + ARROW_LENGTH },
    ])
  )
}
