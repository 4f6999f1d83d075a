import type { ChordMark } from "@/music/notation/chord"

import { createNumeralRun, getGlyph, type Glyph, type GlyphName } from "../fonts/glyphs"
import { measureText, TEXT_STYLES } from "../fonts/text-metrics"
import { getOuterHeadY } from "../plan/chords"
import {
  ABOVE,
  BELOW,
  convertPlacementToSide,
  getOppositeSide,
  getOuterY,
  STAFF_SPACE,
  type Side,
} from "../units"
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

/** Inside a slur that passes over it, and outside one that ends on its note. */
const ACCENTS: MarkGlyphNames = { accent: ["articAccentAbove", "articAccentBelow"] }

/** Outside slurs, and above the staff unless they belong to a lower voice. */
const OUTER_MARKS: MarkGlyphNames = {
  "strong-accent": ["articMarcatoAbove", "articMarcatoBelow"],
  harmonic: ["stringsHarmonic"],
  "open-string": ["stringsHarmonic"],
  stopped: ["brassMuteClosed"],
  "snap-pizzicato": ["pluckedSnapPizzicatoAbove", "pluckedSnapPizzicatoBelow"],
  mordent: ["ornamentMordent"],
  "inverted-mordent": ["ornamentShortTrill"],
  turn: ["ornamentTurn"],
  "inverted-turn": ["ornamentTurnInverted"],
  "trill-mark": ["ornamentTrill"],
  "up-bow": ["stringsUpBow"],
  "down-bow": ["stringsDownBow"],
  fermata: ["fermataAbove", "fermataBelow"],
}

/** After the note, at the top of the staff. */
const PAUSE_MARKS: MarkGlyphNames = { "breath-mark": ["breathMarkComma"], caesura: ["caesura"] }

const MARK_GAP = 4
const OUTER_MARK_SCALE = 0.9
const FINGERING_HEIGHT = 10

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
    let centreY = edgeY + side * (3 + halfHeight)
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
  if (plan.chord.slurs === undefined) drawAccent(chord)
}

function drawFingerings({ plan, canvas, centreX }: DrawnChord): void {
  const side = plan.voiceSide ?? (plan.staff.indexInPart > 0 ? BELOW : ABOVE)
  const fingerings = plan.heads.flatMap((head) => head.note.fingering ?? [])
  for (const text of side === ABOVE ? fingerings.reverse() : fingerings) {
    const run = /^\d+$/.test(text) ? createNumeralRun("fingering", text) : undefined
    const width = run?.width ?? measureText(text, TEXT_STYLES.annotation)
    const left = Math.max(0, Math.min(centreX - width / 2, canvas.width - width))
    const nearY = canvas.getOuterEdge(side, left - 2, left + width + 2) + side * 3
    const baselineY = getOuterY(BELOW, nearY, nearY + side * FINGERING_HEIGHT)
    if (run) canvas.drawGlyphRun(run, left, baselineY)
    else canvas.drawText(text, TEXT_STYLES.annotation, left, baselineY, "center")
  }
}

export function drawOuterMarks(chord: DrawnChord): void {
  const { plan, centreX, right } = chord
  if (!plan.staff.hasRhythm) return
  if (plan.chord.slurs !== undefined) drawAccent(chord)
  if (plan.heads.some((head) => head.note.fingering)) drawFingerings(chord)
  if (plan.chord.marks === undefined) return
  const fermata = plan.chord.marks.find((mark) => mark.kind === "fermata")
  const side = plan.voiceSide ?? convertPlacementToSide(fermata?.placement) ?? ABOVE
  for (const glyph of listMarkGlyphs(chord, OUTER_MARKS, side, OUTER_MARK_SCALE)) {
    drawMarkOutsideStaff(chord, glyph, centreX, side)
  }
  for (const glyph of listMarkGlyphs(chord, PAUSE_MARKS, ABOVE, OUTER_MARK_SCALE)) {
    drawMarkOutsideStaff(chord, glyph, right + 8, ABOVE)
  }
}
