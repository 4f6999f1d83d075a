/** Returns the x of the vertex of the parabola through the values at x = -1, 0 and 1. */
export function findParabolaVertex(left: number, center: number, right: number): number {
  return (left - right) / (2 * (left - 2 * center + right))
}
