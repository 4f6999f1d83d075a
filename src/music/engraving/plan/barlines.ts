import { sumBy } from "es-toolkit/math"

import type { ScoreMeasure } from "@/music/notation/notation"

export const BARLINE_STROKE_WIDTHS = { thin: 1.5, thick: 5, dots: 4, dashed: 1.5, dotted: 1.5 }
export const BARLINE_STROKE_GAP = 3.5

export type BarlineStroke = keyof typeof BARLINE_STROKE_WIDTHS

export const REPEAT_START_STROKES: BarlineStroke[] = ["thick", "thin", "dots"]

const STYLE_STROKES: Record<NonNullable<ScoreMeasure["barline"]>, BarlineStroke[]> = {
  "light-light": ["thin", "thin"],
  "light-heavy": ["thin", "thick"],
  "heavy-light": ["thick", "thin"],
  "heavy-heavy": ["thick", "thick"],
  heavy: ["thick"],
  dashed: ["dashed"],
  dotted: ["dotted"],
  none: [],
}

/** Returns the strokes from left to right. */
export function listClosingStrokes({ repeatPlayCount, barline }: ScoreMeasure): BarlineStroke[] {
  if (repeatPlayCount !== undefined) return ["dots", "thin", "thick"]
  return barline === undefined ? ["thin"] : STYLE_STROKES[barline]
}

export function getBarlineWidth(strokes: readonly BarlineStroke[]): number {
  const gapWidth = Math.max(0, strokes.length - 1) * BARLINE_STROKE_GAP
  return sumBy(strokes, (stroke) => BARLINE_STROKE_WIDTHS[stroke]) + gapWidth
}
