import { groupBy, uniq, uniqBy } from "es-toolkit/array"

import type { Direction } from "@/music/notation/direction"

import type { StaffCanvas } from "../canvas/staff-canvas"
import { TEXT_STYLES, type TextStyle } from "../fonts/text-metrics"
import { createDynamicRun } from "../plan/extents"
import { ABOVE, BELOW, convertPlacementToSide, HEAD_WIDTH, type Side } from "../units"
import { createGlyphLabel, createTextLabel, joinLabels, positionLabel } from "./labels"
import {
  createHairpinItem,
  createOctaveItem,
  createPedalItem,
  getOffsetX,
  listLines,
  type Line,
} from "./lines"
import { drawLyrics } from "./lyrics"
import { drawRow, type RowItem } from "./rows"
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

/** Dynamics go below the staff, except on a vocal staff, where the lyrics are. */
function drawExpressionMarks(
  { canvas, chords, plan }: StaffFrame,
  directions: readonly PositionedDirection[],
  lines: readonly Line[],
  side: Side
): void {
  const isVocal = plan.part.instrument === "voice" || chords.some((item) => item.plan.chord.lyrics)
  const isOnSide = ({ kind, placement }: Direction): boolean => {
    const defaultSide = kind === "words" ? ABOVE : BELOW
    return (isVocal ? ABOVE : (convertPlacementToSide(placement) ?? defaultSide)) === side
  }
  const sideDirections = directions.filter(({ direction }) => isOnSide(direction))
  const phrases = Object.values(groupBy(sideDirections, ({ x }) => x)).flatMap((phrase) =>
    createPhraseItems(canvas, phrase)
  )
  const hairpins = lines.flatMap((line) =>
    line.content.kind === "hairpin" && isOnSide(line.content)
      ? createHairpinItem(canvas, trimLine(line, phrases), line.content.type === "crescendo")
      : []
  )
  drawRow(canvas, [...phrases, ...hairpins], side, ALIGN_DISTANCE)
}

function drawOctaveLines(canvas: StaffCanvas, lines: readonly Line[]): void {
  for (const line of lines) {
    if (line.content.kind !== "octave-shift") continue
    const { octaveCount } = line.content
    drawRow(canvas, [createOctaveItem(canvas, line, octaveCount)], octaveCount > 0 ? ABOVE : BELOW)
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
export function drawDirections(frame: SystemFrame, staff: StaffFrame): void {
  const { canvas, plan } = staff
  const directions = frame.measures.flatMap((measure) =>
    measure.plan.staves[plan.indexInSystem].directions.map((direction) => ({
      direction,
      x: getOffsetX(measure, direction.offsetBeats),
    }))
  )
  const lines = listLines(frame.measures, plan.indexInSystem)
  drawOctaveLines(canvas, lines)
  if (directions.length > 0) {
    drawExpressionMarks(staff, directions, lines, ABOVE)
    drawExpressionMarks(staff, directions, lines, BELOW)
  }
  drawLyrics(frame, staff)
  drawPedalLines(canvas, lines)
  drawChordSymbols(canvas, directions)
}
