import type { ChordMark } from "@/music/notation/chord"

import { getGlyph, type Glyph, type GlyphName } from "../fonts/glyphs"
import { getAccidentalGlyphName } from "../plan/accidentals"
import { getOuterHeadY } from "../plan/chords"
import {
  ABOVE,
  BELOW,
  convertPlacementToSide,
  getOppositeSide,
  STAFF_SPACE,
  type Side,
} from "../units"
import { drawFingerings } from "./fingerings"
import type { DrawnChord } from "./types"

type MarkGlyphNames = Partial<Record<ChordMark["kind"], [above: GlyphName, below?: GlyphName]>>

/** These stay next to the note, inside the staff if need be. Tables list marks from the note out. */
const CLOSE_MARKS: MarkGlyphNames = {
  staccato: ["articStaccatoAbove", "articStaccatoBelow"],
  tenuto: ["articTenutoAbove", "articTenutoBelow"],
}

/** Outside the staff and inside slurs. */
const ARTICULATIONS: MarkGlyphNames = {
  "detached-legato": ["articTenutoStaccatoAbove", "articTenutoStaccatoBelow"],
  staccatissimo: ["articStaccatissimoAbove", "articStaccatissimoBelow"],
  spiccato: ["articStaccatissimoAbove", "articStaccatissimoBelow"],
}

/** Inside a slur that passes over it, and outside a slur or tie that ends on its note. */
const ACCENTS: MarkGlyphNames = { accent: ["articAccentAbove", "articAccentBelow"] }

/** Outside slurs, and above the staff unless they belong to a lower voice. */
const OUTER_MARKS: MarkGlyphNames = {
  "strong-accent": ["articMarcatoAbove", "articMarcatoBelow"],
  harmonic: ["stringsHarmonic"],
  "open-string": ["stringsHarmonic"],
  stopped: ["brassMuteClosed"],
  "snap-pizzicato": ["pluckedSnapPizzicatoAbove", "pluckedSnapPizzicatoBelow"],
}

/** Trills, which can have a line, are in trills.ts. */
const ORNAMENTS: MarkGlyphNames = {
  mordent: ["ornamentMordent"],
  "inverted-mordent": ["ornamentShortTrill"],
  shake: ["ornamentTremblement"],
  turn: ["ornamentTurn"],
  "inverted-turn": ["ornamentTurnInverted"],
  "delayed-turn": ["ornamentTurn"],
  "delayed-inverted-turn": ["ornamentTurnInverted"],
}

/** Outside ornaments and trills. */
const OUTERMOST_MARKS: MarkGlyphNames = {
  "up-bow": ["stringsUpBow"],
  "down-bow": ["stringsDownBow"],
  fermata: ["fermataAbove", "fermataBelow"],
}

/** After the note, at the top of the staff. */
const PAUSE_MARKS: MarkGlyphNames = { "breath-mark": ["breathMarkComma"], caesura: ["caesura"] }

const MARK_GAP = 4
const CLOSE_MARK_GAP = 3
/** From the right edge of a chord to the centre of a mark that follows it. */
const TRAILING_MARK_OFFSET_X = 8
export const OUTER_MARK_SCALE = 0.9
export const ORNAMENT_ACCIDENTAL_SCALE = 0.6

export function hasMark({ plan }: DrawnChord, kind: ChordMark["kind"]): boolean {
  return plan.chord.marks?.some((mark) => mark.kind === kind) ?? false
}

function hasCurveEnd({ plan: { chord } }: DrawnChord): boolean {
  return (
    chord.slurs !== undefined || chord.notes.some((note) => note.hasTieStart ?? note.hasTieStop)
  )
}

function listMarkGlyphs(chord: DrawnChord, table: MarkGlyphNames, side: Side, scale = 1): Glyph[] {
  const { marks = [] } = chord.plan.chord
  if (!marks.some((mark) => mark.kind in table)) return []
  return Object.entries(table)
    .filter(([kind]) => marks.some((mark) => mark.kind === kind))
    .map(([, [above, below = above]]) => getGlyph(side === ABOVE ? above : below, scale))
}

/** Draws `glyph` centred on `x` with its near edge at `y`, and returns its far edge. */
function drawMark(chord: DrawnChord, glyph: Glyph, x: number, y: number, side: Side): number {
  const originY = y - (side === ABOVE ? glyph.bottom : glyph.top)
  chord.canvas.drawOutline(glyph, x - (glyph.left + glyph.right) / 2, originY)
  return y + side * (glyph.bottom - glyph.top)
}

function drawMarkOutsideStaff(chord: DrawnChord, glyph: Glyph, x: number, side: Side): number {
  const halfWidth = (glyph.right - glyph.left) / 2
  const edgeY = chord.canvas.getOuterEdge(side, x - halfWidth, x + halfWidth)
  return drawMark(chord, glyph, x, edgeY + side * MARK_GAP, side)
}

function getArticulationSide({ plan }: DrawnChord): Side {
  return plan.voiceSide ?? getOppositeSide(plan.stemSide)
}

function drawAccent(chord: DrawnChord): void {
  const side = getArticulationSide(chord)
  for (const glyph of listMarkGlyphs(chord, ACCENTS, side)) {
    drawMarkOutsideStaff(chord, glyph, chord.centreX, side)
  }
}

export function drawArticulations(chord: DrawnChord): void {
  const { plan, canvas, centreX, markEdges } = chord
  if (plan.chord.marks === undefined || !plan.staff.hasRhythm) return
  const side = getArticulationSide(chord)
  const isAtStem = plan.hasStem && side === plan.stemSide
  const headEdge = plan.staff.isTab
    ? canvas.getOuterEdge(side, centreX, centreX)
    : getOuterHeadY(plan, side) + (side * STAFF_SPACE) / 2
  for (const glyph of listMarkGlyphs(chord, CLOSE_MARKS, side)) {
    const halfHeight = (glyph.bottom - glyph.top) / 2
    const edgeY = markEdges[side] ?? (isAtStem ? chord.stemTipY + side : headEdge)
    let centreY = edgeY + side * (CLOSE_MARK_GAP + halfHeight)
    if (centreY > -MARK_GAP && centreY < canvas.staffHeight + MARK_GAP) {
      // Inside the staff, a mark takes the next free space between two lines.
      centreY = side * (Math.ceil((side * centreY) / STAFF_SPACE - 0.5) + 0.5) * STAFF_SPACE
    }
    const x = isAtStem ? chord.stemX : centreX
    markEdges[side] = drawMark(chord, glyph, x, centreY - side * halfHeight, side)
  }
  for (const glyph of listMarkGlyphs(chord, ARTICULATIONS, side)) {
    markEdges[side] = drawMarkOutsideStaff(chord, glyph, centreX, side)
  }
  if (!hasCurveEnd(chord)) drawAccent(chord)
}

/** An accidental above the sign alters the upper auxiliary note, and one below it the lower. */
function drawOrnaments(chord: DrawnChord, side: Side): void {
  const glyphs = listMarkGlyphs(chord, ORNAMENTS, side, OUTER_MARK_SCALE)
  const accidentals = hasMark(chord, "trill-mark") ? [] : chord.plan.chord.ornamentAccidentals
  const defaultSide = hasMark(chord, "mordent") ? BELOW : ABOVE
  for (const { accidental, placement } of accidentals ?? []) {
    const glyph = getGlyph(getAccidentalGlyphName(accidental), ORNAMENT_ACCIDENTAL_SCALE)
    if ((convertPlacementToSide(placement) ?? defaultSide) === side) glyphs.push(glyph)
    else glyphs.unshift(glyph)
  }
  const isDelayed = hasMark(chord, "delayed-turn") || hasMark(chord, "delayed-inverted-turn")
  const x = isDelayed ? chord.right + TRAILING_MARK_OFFSET_X : chord.centreX
  for (const glyph of glyphs) drawMarkOutsideStaff(chord, glyph, x, side)
}

/** Draws the marks that lie outside slurs and inside trills. */
export function drawOuterMarks(chord: DrawnChord): void {
  const { plan, centreX } = chord
  if (!plan.staff.hasRhythm) return
  const { marks, ornamentAccidentals } = plan.chord
  if (marks && hasCurveEnd(chord)) drawAccent(chord)
  drawFingerings(chord)
  if (!marks && !ornamentAccidentals) return
  const side = plan.voiceSide ?? ABOVE
  for (const glyph of listMarkGlyphs(chord, OUTER_MARKS, side, OUTER_MARK_SCALE)) {
    drawMarkOutsideStaff(chord, glyph, centreX, side)
  }
  drawOrnaments(chord, side)
}

export function drawOutermostMarks(chord: DrawnChord): void {
  const { plan, centreX, right } = chord
  if (plan.chord.marks === undefined || !plan.staff.hasRhythm) return
  const fermata = plan.chord.marks.find((mark) => mark.kind === "fermata")
  const side = plan.voiceSide ?? convertPlacementToSide(fermata?.placement) ?? ABOVE
  for (const glyph of listMarkGlyphs(chord, OUTERMOST_MARKS, side, OUTER_MARK_SCALE)) {
    drawMarkOutsideStaff(chord, glyph, centreX, side)
  }
  for (const glyph of listMarkGlyphs(chord, PAUSE_MARKS, ABOVE, OUTER_MARK_SCALE)) {
    drawMarkOutsideStaff(chord, glyph, right + TRAILING_MARK_OFFSET_X, ABOVE)
  }
}
