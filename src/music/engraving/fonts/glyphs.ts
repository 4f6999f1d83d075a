import { memoize } from "es-toolkit/function"

import { scaleOutline, type Outline } from "../canvas/outline"
import GLYPHS from "./glyphs.generated.json"

export type GlyphName = keyof typeof GLYPHS

export interface Glyph extends Outline {
  character: string
  advance: number
}

/** Glyphs positioned relative to a common origin. */
export interface GlyphRun {
  width: number
  glyphs: { glyph: Glyph; x: number; y: number }[]
}

const GLYPHS_BY_NAME = new Map<string, Glyph>(Object.entries(GLYPHS))
const GLYPHS_BY_CHARACTER = new Map(Object.values(GLYPHS).map((glyph) => [glyph.character, glyph]))

const getGlyphScaler = memoize((scale: number) =>
  memoize((glyph: Glyph): Glyph => ({
    character: glyph.character,
    advance: glyph.advance * scale,
    ...scaleOutline(glyph, scale, scale),
  }))
)

function scaleGlyph(glyph: Glyph, scale: number): Glyph {
  return scale === 1 ? glyph : getGlyphScaler(scale)(glyph)
}

export function getGlyph(name: GlyphName, scale = 1): Glyph {
  return scaleGlyph(GLYPHS[name], scale)
}

/** Returns the glyph at the SMuFL code point `character`, if the table has it. */
export function findGlyph(character: string, scale = 1): Glyph | undefined {
  const glyph = GLYPHS_BY_CHARACTER.get(character)
  return glyph && scaleGlyph(glyph, scale)
}

/** Sets `glyphs` on one baseline. */
export function createGlyphRun(glyphs: readonly Glyph[]): GlyphRun {
  const run: GlyphRun = { width: 0, glyphs: [] }
  for (const glyph of glyphs) {
    run.glyphs.push({ glyph, x: run.width, y: 0 })
    run.width += glyph.advance
  }
  return run
}

const PUNCTUATION_SUFFIXES: Partial<Record<string, string>> = { ":": "Colon", "+": "PlusSmall" }

/** Sets `text` in a SMuFL numeral family, without the characters that the family lacks. */
export function createNumeralRun(
  family: "timeSig" | "tuplet" | "fingering" | "guitarString",
  text: string,
  scale = 1
): GlyphRun {
  return createGlyphRun(
    text.split("").flatMap((character) => {
      const glyph = GLYPHS_BY_NAME.get(family + (PUNCTUATION_SUFFIXES[character] ?? character))
      return glyph ? [scaleGlyph(glyph, scale)] : []
    })
  )
}
