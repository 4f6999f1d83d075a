import { range } from "es-toolkit/math"

import type { Tile } from "@/music/engraving/types"
import { findIntervalIndex } from "@/music/timeline/interval-search"

/**
 * Returns the indexes of the tiles that can be in view while the cursor is in the tile at
 * `cursorTileIndex`, and of those around `nextMeasureIndex`, so that a repeat never lands on a gap.
 */
export function listMountedTileIndexes(
  tiles: readonly Tile[],
  viewportWidth: number,
  cursorTileIndex: number,
  nextMeasureIndex: number
): number[] {
  const nextTileIndex = findIntervalIndex(tiles, (tile) => tile.firstMeasureIndex, nextMeasureIndex)
  const indexes = [tiles[cursorTileIndex], tiles[nextTileIndex]].flatMap(({ x, width }) =>
    range(
      findIntervalIndex(tiles, (tile) => tile.x, x - viewportWidth / 2),
      findIntervalIndex(tiles, (tile) => tile.x, x + width + viewportWidth) + 1
    )
  )
  return [...new Set(indexes)].sort((left, right) => left - right)
}
