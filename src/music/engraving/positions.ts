import { minBy } from "es-toolkit/array"
import { clamp } from "es-toolkit/math"

import { createDrawing, mergeBoxes } from "./canvas/box"
import type {
  Drawing,
  EngravedNote,
  EngravedSystem,
  MeasureRange,
  MeasureSpan,
  ScorePosition,
} from "./types"

const OFFSET_TOLERANCE_BEATS = 1e-6

export function containsMeasure(range: MeasureRange, measureIndex: number): boolean {
  return range.firstMeasureIndex <= measureIndex && measureIndex <= range.lastMeasureIndex
}

/** Returns the cursor's x at `position`, or undefined when `measures` lacks its measure. */
export function getPositionX(
  measures: readonly MeasureSpan[],
  { measureIndex, offsetBeats }: ScorePosition
): number | undefined {
  const measure = measures.find((span) => containsMeasure(span, measureIndex))
  if (measure === undefined) return undefined
  const { anchors, firstMeasureIndex, lastMeasureIndex } = measure
  const durationBeats = anchors[anchors.length - 1].offsetBeats
  // The measures of a multi-measure rest share its anchors equally.
  const spanOffsetBeats =
    ((measureIndex - firstMeasureIndex) * durationBeats + offsetBeats) /
    (lastMeasureIndex - firstMeasureIndex + 1)
  const nextIndex = anchors.findIndex((anchor) => anchor.offsetBeats > spanOffsetBeats)
  if (nextIndex === -1) return anchors[anchors.length - 1].x
  if (nextIndex === 0) return anchors[0].x
  const previous = anchors[nextIndex - 1]
  const next = anchors[nextIndex]
  const ratio = (spanOffsetBeats - previous.offsetBeats) / (next.offsetBeats - previous.offsetBeats)
  return previous.x + ratio * (next.x - previous.x)
}

/** Returns the measure under `x`, or the nearest one. */
export function findMeasureAtX<Span extends MeasureSpan>(
  measures: readonly Span[],
  x: number
): Span | undefined {
  return measures.find((measure) => x < measure.x + measure.width) ?? measures.at(-1)
}

/** Returns the notes of `partId` that start at `position`, one per voice. */
export function findNotesAtPosition(
  system: EngravedSystem,
  partId: string,
  position: ScorePosition
): EngravedNote[] {
  return system.notes.filter(
    (note) =>
      note.measureIndex === position.measureIndex &&
      note.partId === partId &&
      Math.abs(note.offsetBeats - position.offsetBeats) < OFFSET_TOLERANCE_BEATS
  )
}

/** Returns the note whose heads are nearest to the point. */
export function findNearestNote(
  notes: readonly EngravedNote[],
  x: number,
  y: number
): EngravedNote | undefined {
  return minBy(notes, (note) =>
    Math.hypot(
      x - clamp(x, note.x, note.x + note.width),
      y - clamp(y, note.y, note.y + note.height)
    )
  )
}

/** Returns the smallest drawing that paints `notes` of `system` again, for another colour. */
export function createNoteOverlay(
  system: EngravedSystem,
  notes: readonly EngravedNote[]
): Drawing | undefined {
  if (notes.length === 0) return undefined
  const outlines = notes.map((note) => note.outline)
  const symbols = outlines.map((outline) => outline.path).join("")
  return createDrawing(mergeBoxes(outlines), { staffLines: "", symbols }, system.pathScale)
}
