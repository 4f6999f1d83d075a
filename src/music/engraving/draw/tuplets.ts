import { maxBy } from "es-toolkit/array"
import { clamp, sumBy } from "es-toolkit/math"

import type { Tuplet } from "@/music/notation/chord"

import type { StaffCanvas } from "../canvas/staff-canvas"
import { createNumeralRun, type GlyphRun } from "../fonts/glyphs"
import type { ChordPlan } from "../plan/types"
import type { PositionedMeasure } from "../spacing/position-measures"
import { ABOVE, BELOW, convertPlacementToSide, getOuterY, type Side } from "../units"
import { listDrawnChords } from "./chords"
import type { DrawnChord, SystemFrame } from "./types"

const NUMBER_SCALE = 0.8
const NUMBER_HALF_HEIGHT = 6
const NUMBER_GAP = 3.5
const HOOK_LENGTH = 6
const MAX_BRACKET_SLOPE = 0.2

function getTupletSide(tuplet: Tuplet, chords: readonly DrawnChord[]): Side {
  const side = convertPlacementToSide(tuplet.placement) ?? chords[0].plan.voiceSide
  if (side !== undefined) return side
  if (chords.some(({ plan }) => plan.chord.lyrics)) return ABOVE
  return sumBy(chords, ({ plan }) => (plan.hasStem ? plan.stemSide : 0)) > 0 ? BELOW : ABOVE
}

function createLabelRun({ label, actual, normal }: Tuplet): GlyphRun {
  const text = { actual: `${actual}`, both: `${actual}:${normal}`, none: "" }[label]
  return createNumeralRun("tuplet", text, NUMBER_SCALE)
}

/** Draws a bracket with a gap of `labelWidth`, and returns its y at the gap. */
function drawBracket(
  canvas: StaffCanvas,
  left: number,
  right: number,
  side: Side,
  labelWidth: number
): number {
  const centreX = (left + right) / 2
  const rise =
    canvas.getOuterEdge(side, right - 14, right) - canvas.getOuterEdge(side, left, left + 14)
  const slope = clamp(rise / (right - left), -MAX_BRACKET_SLOPE, MAX_BRACKET_SLOPE)
  let edgeY = -side * Infinity
  for (let x = left; x < right + 4; x += 4) {
    edgeY = getOuterY(
      side,
      edgeY,
      canvas.getOuterEdge(side, x - 2, Math.min(x + 2, right)) - slope * (x - centreX)
    )
  }
  const centreY = edgeY + side * (NUMBER_GAP + NUMBER_HALF_HEIGHT)
  const halfGap = labelWidth > 0 ? labelWidth / 2 + NUMBER_GAP : 0
  for (const endX of [left, right]) {
    const direction = Math.sign(endX - centreX)
    const corner = { x: endX, y: centreY + slope * (endX - centreX) }
    const gapEdge = { x: centreX + direction * halfGap, y: centreY + slope * direction * halfGap }
    if ((endX - gapEdge.x) * direction <= 0) continue
    canvas.drawLine(gapEdge, corner)
    canvas.drawLine(
      { x: endX, y: corner.y + side * 0.6 },
      { x: endX, y: corner.y - side * HOOK_LENGTH }
    )
  }
  return centreY
}

function drawTuplet(tuplet: Tuplet, chords: readonly DrawnChord[], isNested: boolean): void {
  const first = chords[0]
  const last = chords[chords.length - 1]
  const side = getTupletSide(tuplet, chords)
  const { canvas } = maxBy(chords, ({ plan }) => plan.staff.indexInPart * side) ?? first
  const isBeamed = first.plan.beam !== undefined && first.plan.beam === last.plan.beam
  const needsBracket = tuplet.label !== "none" && chords.length > 1 && (!isBeamed || isNested)
  const run = createLabelRun(tuplet)
  let centreX = (first.centreX + last.centreX) / 2
  let centreY: number
  if (tuplet.hasBracket ?? needsBracket) {
    centreY = drawBracket(canvas, first.centreX - 7, last.centreX + 7, side, run.width)
  } else {
    if (isBeamed && first.plan.stemSide === side) centreX = (first.stemX + last.stemX) / 2
    const edgeY = canvas.getOuterEdge(side, centreX - run.width / 2, centreX + run.width / 2)
    centreY = edgeY + side * (NUMBER_GAP + NUMBER_HALF_HEIGHT)
  }
  canvas.drawGlyphRun(run, centreX - run.width / 2, centreY + NUMBER_HALF_HEIGHT)
}

function drawVoiceTuplets(frame: SystemFrame, voice: readonly ChordPlan[]): void {
  const mainChords = voice.filter((plan) => plan.graceOrder === 0)
  const spans = mainChords.flatMap(({ chord: { tuplets = [] } }, startIndex) =>
    tuplets.map((tuplet) => ({ tuplet, startIndex, endIndex: startIndex + tuplet.chordCount }))
  )
  // Inner tuplets are drawn first, so that outer ones stack beyond them.
  spans.reverse().sort((first, second) => first.tuplet.chordCount - second.tuplet.chordCount)
  for (const span of spans) {
    const chords = listDrawnChords(frame, mainChords.slice(span.startIndex, span.endIndex))
    const isNested = spans.some(
      (other) =>
        other !== span && other.startIndex < span.endIndex && other.endIndex > span.startIndex
    )
    if (chords.length > 0 && chords[0].plan.staff.hasRhythm)
      drawTuplet(span.tuplet, chords, isNested)
  }
}

export function drawTuplets(frame: SystemFrame, measures: readonly PositionedMeasure[]): void {
  for (const voice of measures.flatMap(({ plan }) => plan.voices)) {
    if (voice.some((plan) => plan.chord.tuplets)) drawVoiceTuplets(frame, voice)
  }
}
