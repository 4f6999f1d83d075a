import { sumBy } from "es-toolkit/math"

import type { StaffCanvas } from "../canvas/staff-canvas"
import { findGlyph, getGlyph, type Glyph, type GlyphName, type GlyphRun } from "../fonts/glyphs"
import {
  INK_ASCENT_EM,
  INK_DESCENT_EM,
  measureText,
  wrapText,
  type TextStyle,
} from "../fonts/text-metrics"
import type { RowItem } from "./rows"

/** Words or glyphs of known size that have no position yet. */
export interface Label {
  width: number
  ascent: number
  descent: number
  drawMark: (canvas: StaffCanvas, left: number, baselineY: number) => void
}

const LINE_SPACING_EM = 1.15
const MAX_LINE_COUNT = 12

/** The text font has no music signs, so Bravura supplies them. `riseEm` lifts their origin. */
const INLINE_SIGNS: Partial<Record<string, { name: GlyphName; riseEm: number }>> = {
  "♭": { name: "accidentalFlat", riseEm: 0.22 },
  "♮": { name: "accidentalNatural", riseEm: 0.38 },
  "♯": { name: "accidentalSharp", riseEm: 0.38 },
  "♩": { name: "metNoteQuarterUp", riseEm: 0.16 },
  "♪": { name: "metNote8thUp", riseEm: 0.16 },
}
const DEFAULT_RISE_EM = 0.16
const INLINE_SIGN_SCALE = 0.56
const INLINE_SIGN_PATTERN = /([♭♮♯♩♪\uE000-\uF8FF])/

export function createGlyphLabel(run: GlyphRun): Label {
  return {
    width: run.width,
    ascent: Math.max(0, ...run.glyphs.map(({ glyph, y }) => -glyph.top - y)),
    descent: Math.max(0, ...run.glyphs.map(({ glyph, y }) => glyph.bottom + y)),
    drawMark: (canvas, left, baselineY) => canvas.drawGlyphRun(run, left, baselineY),
  }
}

/** Sets `labels` side by side on one baseline. */
export function joinLabels(labels: readonly Label[], gap: number): Label {
  return {
    width: sumBy(labels, (label) => label.width + gap) - gap,
    ascent: Math.max(0, ...labels.map((label) => label.ascent)),
    descent: Math.max(0, ...labels.map((label) => label.descent)),
    drawMark: (canvas, left, baselineY) => {
      let x = left
      for (const label of labels) {
        label.drawMark(canvas, x, baselineY)
        x += label.width + gap
      }
    },
  }
}

function createSignLabel(character: string, { fontSize }: TextStyle): Label {
  const sign = INLINE_SIGNS[character]
  const glyph: Glyph | undefined = sign
    ? getGlyph(sign.name, INLINE_SIGN_SCALE)
    : findGlyph(character, INLINE_SIGN_SCALE)
  if (glyph === undefined) return joinLabels([], 0)
  const y = -(sign?.riseEm ?? DEFAULT_RISE_EM) * fontSize
  return createGlyphLabel({ width: glyph.advance + 2, glyphs: [{ glyph, x: 1, y }] })
}

function createPlainLabel(text: string, style: TextStyle): Label {
  const width = measureText(text, style)
  const indent = width - measureText(text.trimStart(), style)
  return {
    width,
    ascent: INK_ASCENT_EM * style.fontSize,
    descent: INK_DESCENT_EM * style.fontSize,
    drawMark: (canvas, left, baselineY) => {
      if (text.trim() !== "") canvas.drawText(text.trim(), style, left + indent, baselineY)
    },
  }
}

/** Wraps `text` to `maxWidth`. The label's baseline is that of its first line. */
export function createTextLabel(text: string, style: TextStyle, maxWidth: number): Label {
  const lineSpacing = LINE_SPACING_EM * style.fontSize
  const lines = wrapText(text, style, maxWidth)
    .slice(0, MAX_LINE_COUNT)
    .map((line) => {
      const pieces = line
        .split(INLINE_SIGN_PATTERN)
        .map((piece, index) => (index % 2 === 0 ? createPlainLabel : createSignLabel)(piece, style))
      return joinLabels(pieces, 0)
    })
  return {
    width: Math.max(0, ...lines.map((line) => line.width)),
    ascent: lines.at(0)?.ascent ?? 0,
    descent: (lines.at(-1)?.descent ?? lineSpacing) + (lines.length - 1) * lineSpacing,
    drawMark: (canvas, left, baselineY) =>
      lines.forEach((line, index) => line.drawMark(canvas, left, baselineY + index * lineSpacing)),
  }
}

/** Starts `label` at `x`, or as near to it as keeps the label on the canvas. */
export function positionLabel(canvas: StaffCanvas, label: Label, x: number): RowItem {
  const { width, ascent, descent } = label
  const left = Math.max(0, Math.min(x, canvas.width - width - 1))
  return {
    left,
    right: left + width,
    ascent,
    descent,
    drawMark: (baselineY) => label.drawMark(canvas, left, baselineY),
  }
}
