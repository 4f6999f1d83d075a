import type { Box, Drawing } from "../types"

/** Returns the bounding box of `boxes`, which must not be empty. */
export function mergeBoxes(boxes: readonly Box[]): Box {
  let left = Infinity
  let top = Infinity
  let right = -Infinity
  let bottom = -Infinity
  for (const { x, y, width, height } of boxes) {
    if (x < left) left = x
    if (y < top) top = y
    if (x + width > right) right = x + width
    if (y + height > bottom) bottom = y + height
  }
  return { x: left, y: top, width: right - left, height: bottom - top }
}

/** Moves `box` down by `offsetY`, then multiplies it by `scale`. */
export function transformBox(box: Box, offsetY: number, scale: number): Box {
  return {
    x: box.x * scale,
    y: (box.y + offsetY) * scale,
    width: box.width * scale,
    height: box.height * scale,
  }
}

/** Frames `bounds` (path units) on whole pixels, so that overlaid drawings coincide exactly. */
export function createDrawing(bounds: Box, paths: Drawing["paths"], pathScale: number): Drawing {
  const x = Math.floor(bounds.x * pathScale)
  const y = Math.floor(bounds.y * pathScale)
  const width = Math.ceil((bounds.x + bounds.width) * pathScale) - x
  const height = Math.ceil((bounds.y + bounds.height) * pathScale) - y
  const viewBox = [x, y, width, height].map((pixels) => (pixels / pathScale).toFixed(3)).join(" ")
  return { x, y, width, height, viewBox, paths }
}
