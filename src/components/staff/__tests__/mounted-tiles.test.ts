import { range } from "es-toolkit/math"

import { listMountedTileIndexes } from "../mounted-tiles"

const tiles = range(1000).map((index) => ({
  firstMeasureIndex: index * 2,
  lastMeasureIndex: index * 2 + 1,
  x: index * 400,
  width: 400,
}))

it("mounts only the tiles around the cursor", () => {
  expect(listMountedTileIndexes(tiles, 390, 500, 1001)).toEqual([499, 500, 501])
})

it("mounts the target of a repeat before the jump", () => {
  expect(listMountedTileIndexes(tiles, 390, 500, 0)).toEqual([0, 1, 499, 500, 501])
})
