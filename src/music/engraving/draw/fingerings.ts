import { clamp } from "es-toolkit/math"

import { createNumeralRun } from "../fonts/glyphs"
import { TEXT_STYLES } from "../fonts/text-metrics"
import { ABOVE, BELOW } from "../units"
import { createGlyphLabel, createTextLabel, type Label } from "./labels"
import type { DrawnChord } from "./types"

const VERTICAL_GAP = 3
const HORIZONTAL_GAP = 2
const STRING_NUMBER_SCALE = 0.75

function createFingeringLabel(text: string, maxWidth: number): Label {
  return /^\d+$/.test(text)
    ? createGlyphLabel(createNumeralRun("fingering", text))
    : createTextLabel(text, TEXT_STYLES.annotation, maxWidth)
}

function createStringLabel(stringNumber: number): Label {
  return createGlyphLabel(
    createNumeralRun("guitarString", String(stringNumber), STRING_NUMBER_SCALE)
  )
}

/** Stacks the fingerings of a chord in the order of its heads, and its string numbers beyond them. */
export function drawFingerings({ plan, canvas, centreX }: DrawnChord): void {
  if (!plan.heads.some(({ note }) => note.fingering ?? note.pluckingFinger ?? note.stringNumber))
    return
  const side = plan.voiceSide ?? (plan.staff.indexInPart > 0 ? BELOW : ABOVE)
  const fingerings: Label[] = []
  const stringNumbers: Label[] = []
  for (const { note } of side === ABOVE ? [...plan.heads].reverse() : plan.heads) {
    for (const text of [note.fingering, note.pluckingFinger]) {
      if (text) fingerings.push(createFingeringLabel(text, canvas.width))
    }
    // A string with a fret is tablature data, which exporters attach to every note.
    if (note.stringNumber && note.fret === undefined && !plan.staff.isTab) {
      stringNumbers.push(createStringLabel(note.stringNumber))
    }
  }
  for (const label of [...fingerings, ...stringNumbers]) {
    const left = clamp(centreX - label.width / 2, 0, canvas.width - label.width)
    const edgeY = canvas.getOuterEdge(
      side,
      left - HORIZONTAL_GAP,
      left + label.width + HORIZONTAL_GAP
    )
    const distance = VERTICAL_GAP + (side === ABOVE ? label.descent : label.ascent)
    label.drawMark(canvas, left, edgeY + side * distance)
  }
}
