/**
 * A filled shape as relative path data, with its bounds around its origin. Every outline winds
 * anticlockwise, as Bravura's do: in a merged path, opposite windings would cancel where they overlap.
 */
export interface Outline {
  left: number
  top: number
  right: number
  bottom: number
  path: string
}

export interface Point {
  x: number
  y: number
}

/** An outline with its origin at the point. */
export interface Shape extends Point {
  outline: Outline
}

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100
}

export function scaleOutline(outline: Outline, scaleX: number, scaleY: number): Outline {
  let coordinateIndex = 0
  return {
    left: outline.left * scaleX,
    top: outline.top * scaleY,
    right: outline.right * scaleX,
    bottom: outline.bottom * scaleY,
    path: outline.path.replace(/[\d.]+/g, (digits) =>
      String(roundCoordinate(Number(digits) * (coordinateIndex++ % 2 === 0 ? scaleX : scaleY)))
    ),
  }
}

/** `width` and `height` must not be negative. */
export function createRectangle(x: number, y: number, width: number, height: number): Shape {
  const roundedHeight = roundCoordinate(height)
  const path = `v${roundedHeight}h${roundCoordinate(width)}v${-roundedHeight}z`
  return { x, y, outline: { left: 0, top: 0, right: width, bottom: height, path } }
}

/** `corners` are those of a convex polygon, in either order. */
export function createPolygon(corners: readonly Point[]): Shape {
  const [origin, second, third] = corners
  const isClockwise =
    (second.x - origin.x) * (third.y - origin.y) > (second.y - origin.y) * (third.x - origin.x)
  const outline = { left: 0, top: 0, right: 0, bottom: 0, path: "" }
  let previous = origin
  for (let index = 1; index < corners.length; index++) {
    const corner = corners[isClockwise ? corners.length - index : index]
    outline.path += `l${roundCoordinate(corner.x - previous.x)} ${roundCoordinate(corner.y - previous.y)}`
    outline.left = Math.min(outline.left, corner.x - origin.x)
    outline.top = Math.min(outline.top, corner.y - origin.y)
    outline.right = Math.max(outline.right, corner.x - origin.x)
    outline.bottom = Math.max(outline.bottom, corner.y - origin.y)
    previous = corner
  }
  outline.path += "z"
  return { x: origin.x, y: origin.y, outline }
}

export function createLine(start: Point, end: Point, lineWidth: number): Shape {
  const width = Math.abs(end.x - start.x)
  const height = Math.abs(end.y - start.y)
  const halfWidth = lineWidth / 2
  if (width === 0) {
    return createRectangle(start.x - halfWidth, Math.min(start.y, end.y), lineWidth, height)
  }
  if (height === 0) {
    return createRectangle(Math.min(start.x, end.x), start.y - halfWidth, width, lineWidth)
  }
  const length = Math.hypot(width, height)
  const normalX = ((start.y - end.y) / length) * halfWidth
  const normalY = ((end.x - start.x) / length) * halfWidth
  return createPolygon([
    { x: start.x + normalX, y: start.y + normalY },
    { x: end.x + normalX, y: end.y + normalY },
    { x: end.x - normalX, y: end.y - normalY },
    { x: start.x - normalX, y: start.y - normalY },
  ])
}
