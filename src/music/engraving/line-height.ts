import { orderBy } from "es-toolkit/array"
import { sumBy } from "es-toolkit/math"

import { mergeBoxes } from "./canvas/box"
import { engraveTile, type LineSettings } from "./engrave-tile"
import type { SpacedMeasure } from "./spacing/position-measures"

/** Engraving every tile would delay the start of a long score. */
const MAX_MEASURED_TILE_COUNT = 3

/** Counts the characters of words and tempo marks. */
function countCharacters({ plan }: SpacedMeasure): number {
  const words = plan.staves.flatMap(({ directions }) =>
    directions.filter((direction) => direction.kind === "words")
  )
  const { tempoMarks = [] } = plan.firstMeasure
  return sumBy([...words, ...tempoMarks], ({ text = "" }) => text.length)
}

/**
 * Returns `settings` with room for the tiles that have the most text. How high words stack shows
 * only when they are drawn. `tileMeasures` has the measures of each tile.
 */
export function fitLineHeight(
  settings: LineSettings,
  tileMeasures: readonly SpacedMeasure[][]
): LineSettings {
  const tiles = tileMeasures
    .map((measures) => ({ measures, characterCount: sumBy(measures, countCharacters) }))
    .filter(({ characterCount }) => characterCount > 0)
  if (tiles.length === 0) return settings
  const boundsPx = mergeBoxes(
    orderBy(tiles, ["characterCount"], ["desc"])
      .slice(0, MAX_MEASURED_TILE_COUNT)
      .map(({ measures }) => engraveTile(settings, measures, []))
      .flatMap(({ drawings, texts }) => [...drawings, ...texts])
  )
  const topOverflow = Math.max(0, Math.ceil(-boundsPx.y)) / settings.pathScale
  const inkBottom = (boundsPx.y + boundsPx.height) / settings.pathScale
  return {
    ...settings,
    staffTops: settings.staffTops.map((top) => top + topOverflow),
    height: topOverflow + Math.max(settings.height, inkBottom),
  }
}
