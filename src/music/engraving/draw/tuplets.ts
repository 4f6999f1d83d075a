import { maxBy } from "es-toolkit/array"
import { clamp, sumBy } from "es-toolkit/math"

import type { Tuplet } from "@/music/notation/chord"

import type { StaffCanvas } from "../canvas/staff-canvas"
import { createNumeralRun, type GlyphRun } from "../fonts/glyphs"
import { isRest } from "../plan/chords"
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
/** From the centre of an outer head to the end of the bracket. */
const BRACKET_OVERHANG = 7
const SAMPLE_WIDTH = 4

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

/** Returns the y, midway between `left` and `right`, of a line of `slope` that touches the ink. */
function findTangentY(
  canvas: StaffCanvas,
  left: number,
  right: number,
  side: Side,
  slope: number
): number {
  let tangentY = -side * Infinity
  for (let x = left; x < right; x += SAMPLE_WIDTH) {
    const edgeY = canvas.getOuterEdge(side, x, Math.min(x + SAMPLE_WIDTH, right))
    tangentY = getOuterY(side, tangentY, edgeY - slope * (x - (left + right) / 2))
  }
  return tangentY
}

/** A bracket follows the outer notes of its group. Rests do not tilt it. */
function getBracketSlope(canvas: StaffCanvas, chords: readonly DrawnChord[], side: Side): number {
  const notes = chords.filter(({ plan }) => !isRest(plan))
  if (notes.length < 2) return 0
  const [start, end] = [notes[0], notes[notes.length - 1]].map(({ centreX }) => ({
    x: centreX,
    y: canvas.getOuterEdge(side, centreX - BRACKET_OVERHANG, centreX + BRACKET_OVERHANG),
  }))
  return clamp((end.y - start.y) / (end.x - start.x), -MAX_BRACKET_SLOPE, MAX_BRACKET_SLOPE)
}

/** Draws a bracket with a gap of `labelWidth`, and returns its y at the gap. */
function drawBracket(
  canvas: StaffCanvas,
  chords: readonly DrawnChord[],
  side: Side,
  labelWidth: number
): number {
  const left = chords[0].centreX - BRACKET_OVERHANG
  const right = chords[chords.length - 1].centreX + BRACKET_OVERHANG
  const centreX = (left + right) / 2
  const slope = getBracketSlope(canvas, chords, side)
  const edgeY = findTangentY(canvas, left, right, side, slope)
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

function drawTuplet(tuplet: Tuplet, chords: readonly DrawnChord[]): void {
  const first = chords[0]
  const last = chords[chords.length - 1]
  const side = getTupletSide(tuplet, chords)
  const { canvas } = maxBy(chords, ({ plan }) => plan.staff.indexInPart * side) ?? first
  const isBeamed = first.plan.beam !== undefined && first.plan.beam === last.plan.beam
  const hasBracket = tuplet.hasBracket ?? (tuplet.label !== "none" && chords.length > 1)
  const run = createLabelRun(tuplet)
  let centreX = (first.centreX + last.centreX) / 2
  let centreY: number
  if (hasBracket) {
    centreY = drawBracket(canvas, chords, side, run.width)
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
    if (chords.length > 0 && chords[0].plan.staff.hasRhythm) drawTuplet(span.tuplet, chords)
  }
}

export function drawTuplets(frame: SystemFrame, measures: readonly PositionedMeasure[]): void {
  for (const voice of measures.flatMap(({ plan }) => plan.voices)) {
    if (voice.some((plan) => plan.chord.tuplets)) drawVoiceTuplets(frame, voice)
  }
}
