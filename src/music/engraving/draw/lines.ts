import { clamp } from "es-toolkit/math"

import type { DirectionPosition, LineContent, LineSegment } from "@/music/notation/direction"
import { toNumber, type Fraction } from "@/music/notation/fraction"

import type { StaffCanvas } from "../canvas/staff-canvas"
import { getGlyph, type GlyphName } from "../fonts/glyphs"
import { getPositionX } from "../positions"
import type { PositionedMeasure } from "../spacing/position-measures"
import { HEAD_WIDTH } from "../units"
import type { RowItem } from "./rows"

/** The portion of a hairpin or other line in one system. */
export interface Line {
  content: DirectionPosition & LineContent & LineSegment
  left: number
  right: number
  hasStart: boolean
  hasEnd: boolean
}

const HAIRPIN_HALF_OPENING = 5.5
/** Puts a line's axis at half the x-height of the words and dynamics beside it. */
const AXIS_RISE = 4.5
const HOOK_LENGTH = 8
const DASH_LENGTH = 5
const END_GAP = 4
const MIN_LINE_LENGTH = 16
const OCTAVE_SIGN_SCALE = 0.75
const PEDAL_SIGN_SCALE = 0.7

const OCTAVE_GLYPH_NAMES: [higher: GlyphName, lower: GlyphName][] = [
  ["ottavaAlta", "ottavaBassaVb"],
  ["quindicesimaAlta", "quindicesimaBassaMb"],
  ["ventiduesimaAlta", "ventiduesimaBassaMb"],
]

/** Returns the left edge of a notehead at `offset`, or the barline at the measure's end. */
export function getOffsetX(measure: PositionedMeasure, offset: Fraction): number {
  const position = { measureIndex: measure.firstMeasureIndex, offsetBeats: toNumber(offset) }
  if (position.offsetBeats >= measure.plan.durationBeats) return measure.contentRight
  const centreX = getPositionX([measure], position) ?? measure.x
  return Math.min(centreX - HEAD_WIDTH / 2, measure.contentRight)
}

/** Joins the per-measure segments of the lines on one staff. */
export function listLines(measures: readonly PositionedMeasure[], staffIndex: number): Line[] {
  const lines = new Map<number, Line>()
  const postponedIds = new Set<number>()
  for (const measure of measures) {
    for (const content of measure.plan.staves[staffIndex].directions) {
      if (!("id" in content)) continue
      const startsAtBarline = toNumber(content.offsetBeats) >= measure.plan.durationBeats
      if (startsAtBarline && !content.isLastSegment) {
        postponedIds.add(content.id)
        continue
      }
      const maxLeft = measure.contentRight - MIN_LINE_LENGTH
      const first = lines.get(content.id) ?? {
        content,
        left: Math.min(getOffsetX(measure, content.offsetBeats), maxLeft),
        hasStart: content.isFirstSegment || postponedIds.has(content.id),
      }
      const endX = getOffsetX(measure, content.endOffsetBeats) - END_GAP
      const right = Math.max(endX, first.left + MIN_LINE_LENGTH)
      lines.set(content.id, { ...first, right, hasEnd: content.isLastSegment })
    }
  }
  return [...lines.values()]
}

/** A hairpin that crosses a system break is partly open at the break. */
export function createHairpinItem(canvas: StaffCanvas, line: Line, isCrescendo: boolean): RowItem {
  const { left, right, hasStart, hasEnd } = line
  const narrow = (isCrescendo ? hasStart : hasEnd) ? 0 : 0.35 * HAIRPIN_HALF_OPENING
  const wide = ((isCrescendo ? hasEnd : hasStart) ? 1 : 0.7) * HAIRPIN_HALF_OPENING
  const [startOpening, endOpening] = isCrescendo ? [narrow, wide] : [wide, narrow]
  const drawMark = (baselineY: number): void => {
    const y = baselineY - AXIS_RISE
    canvas.drawLine({ x: left, y: y - startOpening }, { x: right, y: y - endOpening })
    canvas.drawLine({ x: left, y: y + startOpening }, { x: right, y: y + endOpening })
  }
  const ascent = HAIRPIN_HALF_OPENING + AXIS_RISE
  return { left, right, ascent, descent: HAIRPIN_HALF_OPENING - AXIS_RISE, drawMark }
}

/** The last dash ends exactly at `right`, where a hook can join it. */
function drawDashes(canvas: StaffCanvas, left: number, right: number, y: number): void {
  for (let x = right; x - DASH_LENGTH >= left; x -= 2 * DASH_LENGTH) {
    canvas.drawLine({ x: x - DASH_LENGTH, y }, { x, y })
  }
}

export function createDashesItem(canvas: StaffCanvas, { left, right }: Line): RowItem {
  const drawMark = (baselineY: number): void =>
    drawDashes(canvas, left, right, baselineY - AXIS_RISE)
  return { left, right, ascent: AXIS_RISE, descent: 0, drawMark }
}

/** Even a line over one note has its end hook, which tells the player to return to pitch. */
export function createOctaveItem(canvas: StaffCanvas, line: Line, octaveCount: number): RowItem {
  const names = OCTAVE_GLYPH_NAMES[clamp(Math.abs(octaveCount), 1, 3) - 1]
  const glyph = getGlyph(names[octaveCount > 0 ? 0 : 1], OCTAVE_SIGN_SCALE)
  const minWidth = glyph.right + END_GAP + DASH_LENGTH
  const right = Math.min(Math.max(line.right, line.left + minWidth - HEAD_WIDTH), canvas.width - 1)
  const left = Math.min(line.left, right - minWidth)
  const drawMark = (baselineY: number): void => {
    const y = octaveCount > 0 ? baselineY + glyph.top + 3 : baselineY - 1
    canvas.drawOutline(glyph, left, baselineY)
    drawDashes(canvas, left + glyph.right + END_GAP / 2, right, y)
    if (line.hasEnd) {
      canvas.drawLine({ x: right, y }, { x: right, y: y + Math.sign(octaveCount) * HOOK_LENGTH })
    }
  }
  return { left, right, ascent: -glyph.top, descent: 1, drawMark }
}

/** Draws a bracket, which opens with "Ped." when `hasSign` and the sign fits. */
export function createPedalItem(canvas: StaffCanvas, line: Line, hasSign: boolean): RowItem {
  const { left, right, hasStart, hasEnd } = line
  const glyph = getGlyph("keyboardPedalPed", PEDAL_SIGN_SCALE)
  const isSignDrawn = hasSign && hasStart && left + glyph.right + DASH_LENGTH < right
  const drawMark = (y: number): void => {
    if (isSignDrawn) canvas.drawOutline(glyph, left, y)
    else if (hasStart) canvas.drawLine({ x: left, y }, { x: left, y: y - HOOK_LENGTH })
    canvas.drawLine({ x: isSignDrawn ? left + glyph.right + 1 : left, y }, { x: right, y })
    if (hasEnd) canvas.drawLine({ x: right, y }, { x: right, y: y - HOOK_LENGTH })
  }
  return { left, right, ascent: isSignDrawn ? -glyph.top : HOOK_LENGTH, descent: 1, drawMark }
}
