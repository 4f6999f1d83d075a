import type { Clef, KeySignature, Staff, TimeSignature } from "@/music/notation/notation"
import type { PitchClass } from "@/music/notation/pitch"

import { createNumeralRun, getGlyph, type GlyphName, type GlyphRun } from "../fonts/glyphs"
import { MIDDLE_LINE_Y, STAFF_SPACE } from "../units"
import { getAlterationGlyphName, listKeyAccidentals } from "./accidentals"
import { getClefY, getPitchY, getStaffHeight, STEP_HEIGHT } from "./staff-geometry"

export const EMPTY_RUN: GlyphRun = { width: 0, glyphs: [] }

const OCTAVE_HEIGHT = 7 * STEP_HEIGHT
/** Also between naturals. Flats need less, as their outlines are narrow at the top. */
const SHARP_GAP = 1.8
const FLAT_GAP = 0.8

/** Indexed by `octaveChange` + 2. */
const CLEF_GLYPH_NAMES: Record<"G" | "F" | "C", GlyphName[]> = {
  G: ["gClef15mb", "gClef8vb", "gClef", "gClef8va", "gClef15ma"],
  F: ["fClef15mb", "fClef8vb", "fClef", "fClef8va", "fClef15ma"],
  C: ["cClef", "cClef8vb", "cClef", "cClef", "cClef"],
}

function createSingleGlyphRun(name: GlyphName, y: number, scale = 1): GlyphRun {
  const glyph = getGlyph(name, scale)
  return { width: glyph.right, glyphs: [{ glyph, x: 0, y }] }
}

export function createClefRun(clef: Clef, staff: Staff, scale = 1): GlyphRun {
  switch (clef.sign) {
    case "none":
      return EMPTY_RUN
    case "percussion":
      return createSingleGlyphRun("unpitchedPercussionClef1", MIDDLE_LINE_Y, scale)
    case "TAB": {
      const name = staff.lineCount < 6 ? "fourStringTabClef" : "sixStringTabClef"
      return createSingleGlyphRun(name, getStaffHeight(staff) / 2, scale)
    }
    default: {
      const names = CLEF_GLYPH_NAMES[clef.sign]
      const name = names[clef.octaveChange + 2] ?? names[2]
      return createSingleGlyphRun(name, getClefY(clef, staff.lineCount), scale)
    }
  }
}

/** Moves `y` by octaves into the seven staff positions from `topY` down. */
function wrapIntoOctave(y: number, topY: number): number {
  return topY + ((((y - topY) % OCTAVE_HEIGHT) + OCTAVE_HEIGHT) % OCTAVE_HEIGHT)
}

/** The highest flat is E and the highest sharp G, unless that would need a ledger line. */
function getKeyAccidentalY({ step, alter }: PitchClass, { clef, lineCount }: Staff): number {
  const getStepY = (name: PitchClass["step"]): number =>
    wrapIntoOctave(getPitchY({ step: name, octave: 4 }, clef, lineCount), -STEP_HEIGHT)
  const highestY = getStepY(alter > 0 ? "G" : "E")
  return wrapIntoOctave(getStepY(step), highestY < MIDDLE_LINE_Y ? highestY : 0)
}

/** Naturals cancel `previousKey` only when the new key has no accidental of its own. */
export function createKeyRun(staff: Staff, previousKey?: KeySignature): GlyphRun {
  if (staff.clef.sign === "TAB" || staff.clef.sign === "percussion") return EMPTY_RUN
  const accidentals = listKeyAccidentals(staff.key)
  const isCancellation = accidentals.length === 0 && previousKey !== undefined
  const run: GlyphRun = { width: 0, glyphs: [] }
  for (const accidental of isCancellation ? listKeyAccidentals(previousKey) : accidentals) {
    const glyph = getGlyph(getAlterationGlyphName(isCancellation ? 0 : accidental.alter))
    run.glyphs.push({ glyph, x: run.width, y: getKeyAccidentalY(accidental, staff) })
    run.width += glyph.advance + (isCancellation || accidental.alter > 0 ? SHARP_GAP : FLAT_GAP)
  }
  return run
}

export function createTimeRun(time: TimeSignature, staff: Staff): GlyphRun {
  const centreY = getStaffHeight(staff) / 2
  if (time.symbol === "hidden") return EMPTY_RUN
  if (time.symbol === "common") return createSingleGlyphRun("timeSigCommon", centreY)
  if (time.symbol === "cut") return createSingleGlyphRun("timeSigCutCommon", centreY)
  const rows = [createNumeralRun("timeSig", time.numeratorText ?? String(time.numerator))]
  if (time.symbol !== "single-number") {
    rows.push(createNumeralRun("timeSig", String(time.denominator)))
  }
  const width = Math.max(...rows.map((row) => row.width))
  const glyphs = rows.flatMap((row, rowIndex) =>
    row.glyphs.map(({ glyph, x }) => ({
      glyph,
      x: x + (width - row.width) / 2,
      y: centreY + (2 * rowIndex + 1 - rows.length) * STAFF_SPACE,
    }))
  )
  return { width, glyphs }
}
