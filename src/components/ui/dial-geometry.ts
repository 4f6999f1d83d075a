// Angles are in turns, clockwise from 12 o'clock. Points are relative to the dial's centre.

interface Point {
  x: number
  y: number
}

export interface DialTick {
  angleTurns: number
  innerRadius: number
  outerRadius: number
}

const RADIANS_PER_TURN = 2 * Math.PI

export function getDialPoint(angleTurns: number, radius: number): Point {
  const angleRadians = angleTurns * RADIANS_PER_TURN
  return { x: radius * Math.sin(angleRadians), y: -radius * Math.cos(angleRadians) }
}

/** Returns the shorter rotation from `start` to `end`, in [-0.5, 0.5]. */
export function getRotationTurns(start: Point, end: Point): number {
  "worklet"
  const crossProduct = start.x * end.y - start.y * end.x
  const dotProduct = start.x * end.x + start.y * end.y
  return Math.atan2(crossProduct, dotProduct) / RADIANS_PER_TURN
}

function formatPoint(angleTurns: number, radius: number): string {
  const { x, y } = getDialPoint(angleTurns, radius)
  return `${x.toFixed(2)} ${y.toFixed(2)}`
}

/** Merges `ticks` into one SVG path, since each SVG element is a native view. */
export function buildTickPath(ticks: readonly DialTick[]): string {
  return ticks
    .map(
      ({ angleTurns, innerRadius, outerRadius }) =>
        `M${formatPoint(angleTurns, innerRadius)}L${formatPoint(angleTurns, outerRadius)}`
    )
    .join("")
}

/** Builds a clockwise arc in two halves, because one SVG arc cannot be a full circle. */
export function buildArcPath(startTurns: number, endTurns: number, radius: number): string {
  const halves = [(startTurns + endTurns) / 2, endTurns].map(
    (angleTurns) => `A${radius} ${radius} 0 0 1 ${formatPoint(angleTurns, radius)}`
  )
  return `M${formatPoint(startTurns, radius)}${halves.join("")}`
}
