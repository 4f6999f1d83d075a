import type { Lyric } from "@/music/notation/chord"

import { createGlyphRun, getGlyph, type GlyphName, type GlyphRun } from "../fonts/glyphs"
import { measureText, TEXT_STYLES } from "../fonts/text-metrics"
import { ABOVE, HEAD_WIDTH, STAFF_HEIGHT, STAFF_SPACE } from "../units"
import { getFlagCount, getHeadWidth } from "./chords"
import type { ChordPlan, Extent } from "./types"

const FLAG_WIDTH = 9.5
const DOT_WIDTH = 6
const ARPEGGIO_WIDTH = 10
const BREATH_MARK_WIDTH = 10
const DELAYED_TURN_WIDTH = 14
const PARENTHESIS_WIDTH = 6
/** Keeps the ledger lines of neighbouring notes from joining. */
const LEDGER_LINE_PADDING = 2.5
const MIN_TIE_LENGTH = 12
/** For the second half of a tie across a system break. */
const MIN_OPEN_TIE_LENGTH = 9
const MIN_GLISSANDO_LENGTH = 18
const ACCIDENTAL_GAP = 3
/** Accidentals at least this far apart can be above one another. */
const ACCIDENTAL_HEIGHT = 3 * STAFF_SPACE

const DYNAMIC_SCALE = 0.9
const FORTE_KERNING = 3.5
const DYNAMIC_GLYPH_NAMES: Partial<Record<string, GlyphName>> = {
  p: "dynamicPiano",
  m: "dynamicMezzo",
  f: "dynamicForte",
  r: "dynamicRinforzando",
  s: "dynamicSforzando",
  z: "dynamicZ",
  n: "dynamicNiente",
}

export function createDynamicRun(text: string): GlyphRun {
  const names = text.split("").flatMap((letter) => DYNAMIC_GLYPH_NAMES[letter] ?? [])
  return createGlyphRun(
    names.map((name, index) => {
      const glyph = getGlyph(name, DYNAMIC_SCALE)
      const isKerned = name === "dynamicForte" && index < names.length - 1
      return isKerned ? { ...glyph, advance: glyph.advance - FORTE_KERNING } : glyph
    })
  )
}

/** A syllable is centred on its note, or starts at it when it is sung to several. */
export function getLyricExtent(lyric: Lyric): Extent {
  const width = measureText(lyric.text, TEXT_STYLES.lyric)
  const centredLeft = (width - HEAD_WIDTH) / 2
  const left = lyric.hasExtender ? Math.min(centredLeft, 2) : centredLeft
  return { left, right: width - left }
}

/** Approximates the accidental columns of VexFlow, for measures that are not being drawn. */
export function estimateAccidentalWidth({ heads, scale }: ChordPlan): number {
  let width = 0
  let parenthesisWidth = 0
  let firstColumnY = -Infinity
  for (const { accidental, y, note } of heads) {
    if (note.hasHeadParentheses) parenthesisWidth = PARENTHESIS_WIDTH
    if (accidental === undefined) continue
    const glyphWidth = getGlyph(accidental).advance * scale + ACCIDENTAL_GAP
    const columnWidth = glyphWidth + (note.hasAccidentalParentheses ? PARENTHESIS_WIDTH : 0)
    if (y - firstColumnY >= ACCIDENTAL_HEIGHT) {
      firstColumnY = y
      width = Math.max(width, columnWidth)
    } else width += columnWidth
  }
  return width + parenthesisWidth
}

function hasDisplacedHead({ heads }: ChordPlan): boolean {
  for (let index = 1; index < heads.length; index++) {
    if (heads[index].y - heads[index - 1].y < STAFF_SPACE) return true
  }
  return false
}

/** Returns the room for what follows the heads: a tie, glissando, parenthesis or ledger line. */
function getTrailingWidth({ chord, heads, staff }: ChordPlan): number {
  let width = chord.tremolo?.type === "start" ? MIN_TIE_LENGTH : 0
  for (const { note, y } of heads) {
    const hasLedgerLine = !staff.isTab && (y <= -STAFF_SPACE || y >= STAFF_HEIGHT + STAFF_SPACE)
    if (hasLedgerLine) width = Math.max(width, LEDGER_LINE_PADDING)
    if (note.hasHeadParentheses) width = Math.max(width, PARENTHESIS_WIDTH)
    if (note.hasTieStart) width = Math.max(width, MIN_TIE_LENGTH)
    if (note.hasGlissandoStart) width = Math.max(width, MIN_GLISSANDO_LENGTH)
  }
  return width
}

export function getChordExtent(plan: ChordPlan, accidentalWidth: number): Extent {
  const { chord, heads, scale, stemSide } = plan
  if (plan.staff.isTab && heads.length > 0) {
    const halfWidth = Math.max(...heads.map((head) => head.fretNumber?.width ?? 0)) / 2 + 1.5
    return {
      left: halfWidth - HEAD_WIDTH / 2,
      right: halfWidth + HEAD_WIDTH / 2 + getTrailingWidth(plan),
    }
  }
  const headWidth = getHeadWidth(plan)
  const displacement = hasDisplacedHead(plan) ? headWidth : 0
  let left = accidentalWidth
  let right = plan.shiftX + headWidth + chord.dotCount * DOT_WIDTH
  if (stemSide === ABOVE) {
    const hasFlag = plan.hasStem && plan.beam === undefined && getFlagCount(chord) > 0
    right += Math.max(displacement, hasFlag ? FLAG_WIDTH * scale : 0)
  } else left += displacement
  for (const { kind } of chord.marks ?? []) {
    if (kind === "arpeggiate") left += ARPEGGIO_WIDTH
    if (kind === "breath-mark" || kind === "caesura") right += BREATH_MARK_WIDTH
    if (kind === "delayed-turn" || kind === "delayed-inverted-turn") right += DELAYED_TURN_WIDTH
  }
  const isTiedOverBarline = plan.offsetBeats === 0 && heads.some((head) => head.note.hasTieStop)
  if (isTiedOverBarline) left += MIN_OPEN_TIE_LENGTH
  return { left, right: right + getTrailingWidth(plan) }
}
