import type { StaffCanvas } from "../canvas/staff-canvas"
import { createGlyphRun, getGlyph, type GlyphRun } from "../fonts/glyphs"
import { getAccidentalGlyphName } from "../plan/accidentals"
import { getDirectionSide } from "../plan/direction-side"
import { EMPTY_RUN } from "../plan/signature-glyphs"
import { ABOVE, HEAD_WIDTH } from "../units"
import { hasMark, ORNAMENT_ACCIDENTAL_SCALE, OUTER_MARK_SCALE } from "./chord-marks"
import { createGlyphLabel, positionLabel } from "./labels"
import { listLines, type Line } from "./lines"
import { drawRow, type RowItem } from "./rows"
import type { DrawnChord, StaffFrame, SystemFrame } from "./types"

const SIGN_GAP = 2
const ACCIDENTAL_RISE = 9

/** Returns "tr", followed by the accidental of the upper note. */
function createSignRun({ plan }: DrawnChord): GlyphRun {
  const run = createGlyphRun([getGlyph("ornamentTrill", OUTER_MARK_SCALE)])
  for (const { accidental } of plan.chord.ornamentAccidentals ?? []) {
    const glyph = getGlyph(getAccidentalGlyphName(accidental), ORNAMENT_ACCIDENTAL_SCALE)
    run.glyphs.push({ glyph, x: run.width + SIGN_GAP, y: -ACCIDENTAL_RISE })
    run.width += SIGN_GAP + glyph.advance
  }
  return run
}

/** Sets `sign` at `left`, and fills any space up to `lineRight` with a wavy line. */
function createTrillItem(
  canvas: StaffCanvas,
  sign: GlyphRun,
  left: number,
  lineRight = left
): RowItem {
  const wave = getGlyph("wiggleTrill", OUTER_MARK_SCALE)
  const run: GlyphRun = { width: sign.width + SIGN_GAP, glyphs: [...sign.glyphs] }
  while (left + run.width + wave.advance <= lineRight) {
    run.glyphs.push({ glyph: wave, x: run.width, y: 0 })
    run.width += wave.advance
  }
  return positionLabel(canvas, createGlyphLabel(run), left)
}

function isLineStart(line: Line, chord: DrawnChord): boolean {
  return Math.abs(line.left - chord.centreX) < HEAD_WIDTH + chord.plan.shiftX
}

/** Draws each trill sign on one baseline with its line, then the lines that have no sign. */
export function drawTrills(frame: SystemFrame, { plan, canvas, chords }: StaffFrame): void {
  if (!plan.hasRhythm) return
  const lines = listLines(frame.measures, plan.indexInSystem).filter(
    ({ content }) => content.kind === "trill"
  )
  const trilledChords = chords.filter(
    (chord) => hasMark(chord, "trill-mark") && frame.measures.includes(chord.measure)
  )
  const halfSignWidth = getGlyph("ornamentTrill", OUTER_MARK_SCALE).advance / 2
  for (const chord of trilledChords) {
    const lineRight = lines.find((line) => isLineStart(line, chord))?.right
    const item = createTrillItem(
      canvas,
      createSignRun(chord),
      chord.centreX - halfSignWidth,
      lineRight
    )
    drawRow(canvas, [item], chord.plan.voiceSide ?? ABOVE)
  }
  for (const line of lines) {
    if (trilledChords.some((chord) => isLineStart(line, chord))) continue
    const item = createTrillItem(canvas, EMPTY_RUN, line.left, line.right)
    drawRow(canvas, [item], getDirectionSide(line.content))
  }
}
