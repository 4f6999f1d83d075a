import { groupBy, sortBy, uniq, uniqBy, uniqWith } from "es-toolkit/array"

import type { Direction } from "@/music/notation/direction"

import type { StaffCanvas } from "../canvas/staff-canvas"
import { TEXT_STYLES, type TextStyle } from "../fonts/text-metrics"
import { getDirectionSide, isVocalStaff } from "../plan/direction-side"
import { createDynamicRun } from "../plan/extents"
import { ABOVE, BELOW, getOppositeSide, HEAD_WIDTH, SIDES, type Side } from "../units"
import { createGlyphLabel, createTextLabel, joinLabels, positionLabel } from "./labels"
import {
  createDashesItem,
  createHairpinItem,
  createOctaveItem,
  createPedalItem,
  getOffsetX,
  listLines,
  type Line,
} from "./lines"
import { drawLyrics } from "./lyrics"
import { drawRow, type RowItem } from "./rows"
import { isCrossed, type StaffCrossing } from "./staff-crossings"
import type { StaffFrame, SystemFrame } from "./types"

interface PositionedDirection {
  direction: Direction
  x: number
}

const ITEM_GAP = 5
const ALIGN_DISTANCE = 30
const MIN_HAIRPIN_LENGTH = 12

function getWordsStyle(words: { isItalic?: boolean; isBold?: boolean }): TextStyle {
  if (words.isItalic) return TEXT_STYLES.expression
  return words.isBold ? TEXT_STYLES.heading : TEXT_STYLES.instruction
}

/** Sets the dynamics and words at one x as a phrase, such as "p dolce". */
function createPhraseItems(canvas: StaffCanvas, phrase: readonly PositionedDirection[]): RowItem[] {
  const directions = phrase.map(({ direction }) => direction)
  const dynamics = uniq(
    directions.flatMap((item) => (item.kind === "dynamic" ? item.text : []))
  ).map((text) => createGlyphLabel(createDynamicRun(text)))
  const words = uniqBy(
    directions.filter((item) => item.kind === "words"),
    (item) => item.text
  ).map((item) => createTextLabel(item.text, getWordsStyle(item), canvas.width - ITEM_GAP))
  const labels = [...dynamics, ...words]
  if (labels.length === 0) return []
  const x = phrase[0].x + (dynamics.length > 0 ? (HEAD_WIDTH - dynamics[0].width) / 2 : 0)
  const joined = joinLabels(labels, ITEM_GAP)
  return (joined.width < canvas.width ? [joined] : labels).map((label) =>
    positionLabel(canvas, label, x)
  )
}

/** Shortens `line` to run between the phrases at its ends, if enough of it remains. */
function trimLine(line: Line, phrases: readonly RowItem[]): Line {
  let { left, right } = line
  for (const phrase of phrases) {
    if (phrase.right + ITEM_GAP < left || phrase.left - ITEM_GAP > right) continue
    if (phrase.left - line.left < line.right - phrase.right) left = phrase.right + ITEM_GAP
    else right = phrase.left - ITEM_GAP
  }
  return right - left < MIN_HAIRPIN_LENGTH ? line : { ...line, left, right }
}

/** Files repeat a hairpin for each voice, so one that lies inside an equal one is left out. */
function removeDuplicateLines(lines: readonly Line[]): Line[] {
  const getShape = ({ content }: Line): string =>
    content.kind === "hairpin" ? content.type : content.kind
  const isInside = (inner: Line, outer: Line): boolean =>
    outer.left <= inner.left && inner.right <= outer.right
  return uniqWith(
    sortBy(lines, [(line) => line.left - line.right]),
    (first, second) =>
      getShape(first) === getShape(second) && (isInside(first, second) || isInside(second, first))
  )
}

function listExpressionItems(
  { canvas, chords, plan }: StaffFrame,
  directions: readonly PositionedDirection[],
  lines: readonly Line[],
  side: Side
): RowItem[] {
  const isVocal = isVocalStaff(
    plan.part,
    chords.map((chord) => chord.plan)
  )
  const isOnSide = (direction: Direction): boolean => getDirectionSide(direction, isVocal) === side
  const sideDirections = directions.filter(({ direction }) => isOnSide(direction))
  const phrases = Object.values(groupBy(sideDirections, ({ x }) => x)).flatMap((phrase) =>
    createPhraseItems(canvas, phrase)
  )
  const sideLines = removeDuplicateLines(lines.filter(({ content }) => isOnSide(content)))
  const lineItems = sideLines.flatMap((line) => {
    const { content } = line
    if (content.kind === "dashes") return createDashesItem(canvas, trimLine(line, phrases))
    if (content.kind !== "hairpin") return []
    return createHairpinItem(canvas, trimLine(line, phrases), content.type === "crescendo")
  })
  return [...phrases, ...lineItems]
}

/** A mark moves to the other side of its staff where one of `crossings` would run through it. */
function drawExpressionMarks(
  staff: StaffFrame,
  directions: readonly PositionedDirection[],
  lines: readonly Line[],
  crossings: readonly StaffCrossing[]
): void {
  const rows: Record<Side, RowItem[]> = { [ABOVE]: [], [BELOW]: [] }
  for (const side of SIDES) {
    for (const item of listExpressionItems(staff, directions, lines, side)) {
      const isMoved = isCrossed(crossings, staff.plan.indexInSystem, side, item)
      rows[isMoved ? getOppositeSide(side) : side].push(item)
    }
  }
  for (const side of SIDES) drawRow(staff.canvas, rows[side], side, ALIGN_DISTANCE)
}

function drawOctaveLines(canvas: StaffCanvas, lines: readonly Line[]): void {
  for (const line of lines) {
    if (line.content.kind !== "octave-shift") continue
    const item = createOctaveItem(canvas, line, line.content.octaveCount)
    drawRow(canvas, [item], getDirectionSide(line.content))
  }
}

function drawPedalLines(canvas: StaffCanvas, lines: readonly Line[]): void {
  const pedalLines = lines.filter((line) => line.content.kind === "pedal")
  const items = pedalLines.map((line, index) => {
    const isRetake = index > 0 && line.left - pedalLines[index - 1].right < ALIGN_DISTANCE
    return createPedalItem(canvas, line, !isRetake)
  })
  drawRow(canvas, items, BELOW)
}

function drawChordSymbols(canvas: StaffCanvas, directions: readonly PositionedDirection[]): void {
  const items = directions.flatMap(({ direction, x }) => {
    if (direction.kind !== "chord-symbol") return []
    const label = createTextLabel(direction.text, TEXT_STYLES.chordSymbol, canvas.width)
    return positionLabel(canvas, label, x)
  })
  drawRow(canvas, items, ABOVE)
}

/** Draws what belongs to one staff rather than to a chord, from the staff outwards. */
export function drawDirections(
  frame: SystemFrame,
  staff: StaffFrame,
  crossings: readonly StaffCrossing[]
): void {
  const { canvas, plan } = staff
  const directions = frame.measures.flatMap((measure) =>
    measure.plan.staves[plan.indexInSystem].directions.map((direction) => ({
      direction,
      x: getOffsetX(measure, direction.offsetBeats),
    }))
  )
  const lines = listLines(frame.measures, plan.indexInSystem)
  drawOctaveLines(canvas, lines)
  if (directions.length > 0) drawExpressionMarks(staff, directions, lines, crossings)
  drawLyrics(frame, staff)
  drawPedalLines(canvas, lines)
  drawChordSymbols(canvas, directions)
}
