import VexFlow, { Element, GraceNote, ModifierContext, Stave, StaveNote } from "vexflow/core"

import { findGlyph, type Glyph } from "../fonts/glyphs"

// Every departure from VexFlow's defaults is in this file.

const DEFAULT_FONT_SIZE_PT = 30
const STEM_WIDTH = 1.25
const LEDGER_LINE_WIDTH = 1.6

/** Returns the outlines for a string that VexFlow would set in the Bravura font. */
export function listTextGlyphs(text: string, fontSizePt: number): Glyph[] {
  const glyphs: Glyph[] = []
  for (const character of text) {
    const glyph = findGlyph(character, fontSizePt / DEFAULT_FONT_SIZE_PT)
    if (glyph) glyphs.push(glyph)
  }
  return glyphs
}

function measureGlyphs(this: { font: string }, text: string): Partial<TextMetrics> {
  const glyphs = listTextGlyphs(text, Number(/([\d.]+)pt/.exec(this.font)?.[1]))
  const width = glyphs.reduce((sum, glyph) => sum + glyph.advance, 0)
  return {
    width,
    actualBoundingBoxLeft: 0,
    actualBoundingBoxRight: width,
    actualBoundingBoxAscent: Math.max(0, ...glyphs.map((glyph) => -glyph.top)),
    actualBoundingBoxDescent: Math.max(0, ...glyphs.map((glyph) => glyph.bottom)),
  }
}

// React Native has no canvas, so VexFlow measures text from the glyph table.
const measurementContext = { font: "", measureText: measureGlyphs }
// @ts-expect-error The parameter is typed as a DOM canvas, of which VexFlow uses only these members.
Element.setTextMeasurementCanvas({ getContext: () => measurementContext })

// The default stems and ledger lines are heavier than Bravura specifies.
VexFlow.STEM_WIDTH = STEM_WIDTH

/** Returns a stave that only converts lines to y. Its top line is at `y`, without any headroom. */
export function createStave(y: number): Stave {
  const stave = new Stave(0, y, 0, { spaceAboveStaffLn: 0, leftBar: false, rightBar: false })
  stave.setDefaultLedgerLineStyle({ lineWidth: LEDGER_LINE_WIDTH })
  return stave
}

/**
 * A note at exactly the x of its tick context, without a stave's padding, as spacing/ positions
 * whole systems. The pointer rectangle is skipped, as it costs a bounding box per note.
 */
export class PositionedNote extends StaveNote {
  override getAbsoluteX(): number {
    return this.getTickContext().getX()
  }

  override drawPointerRect(): void {}
}

/** The small counterpart of PositionedNote, which also serves for cue notes. */
export class PositionedSmallNote extends GraceNote {
  override getAbsoluteX(): number {
    return this.getTickContext().getX()
  }
}

/**
 * Stacks the accidentals and dots of simultaneous `notes`, and returns the accidentals' width.
 * The notes do not join the context: StaveNote.format would flip stems, which detaches their beams.
 */
export function formatModifiers(notes: readonly StaveNote[]): number {
  const modifiers = notes.flatMap((note) => note.getModifiers())
  if (modifiers.length === 0) return 0
  const context = new ModifierContext()
  for (const modifier of modifiers) context.addMember(modifier)
  for (const note of notes) note.setModifierContext(context)
  context.preFormat()
  return context.getLeftShift()
}

/** VexFlow has no headless note, so the head loses its glyph and keeps a width. */
export function hideNotehead(note: StaveNote, headIndex: number, width: number): void {
  note.noteHeads[headIndex].setText("").setWidth(width)
}
