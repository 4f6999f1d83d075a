import { ABOVE, type Side } from "../units"

const CELL_WIDTH = 3

/** The topmost and bottommost ink of a staff at each x. */
export class Skyline {
  private readonly tops: Float32Array
  private readonly bottoms: Float32Array

  constructor(width: number) {
    const cellCount = Math.ceil(width / CELL_WIDTH) + 1
    this.tops = new Float32Array(cellCount).fill(Infinity)
    this.bottoms = new Float32Array(cellCount).fill(-Infinity)
  }

  addBounds(left: number, top: number, right: number, bottom: number): void {
    const { tops, bottoms } = this
    const lastIndex = this.getCellIndex(right)
    for (let index = this.getCellIndex(left); index <= lastIndex; index++) {
      if (top < tops[index]) tops[index] = top
      if (bottom > bottoms[index]) bottoms[index] = bottom
    }
  }

  /** Returns the outermost y on `side`; without ink, infinity towards the opposite side. */
  getEdge(side: Side, left: number, right: number): number {
    const edges = side === ABOVE ? this.tops : this.bottoms
    const lastIndex = this.getCellIndex(right)
    let distance = -Infinity
    for (let index = this.getCellIndex(left); index <= lastIndex; index++) {
      if (edges[index] * side > distance) distance = edges[index] * side
    }
    return distance * side
  }

  /** Returns how far below this skyline's origin that of `lower` is when their ink touches. */
  getContactDistance(lower: Skyline): number {
    const { bottoms } = this
    let distance = -Infinity
    for (let index = 1; index < bottoms.length - 1; index++) {
      const bottom = Math.max(bottoms[index - 1], bottoms[index], bottoms[index + 1])
      if (bottom - lower.tops[index] > distance) distance = bottom - lower.tops[index]
    }
    return distance
  }

  private getCellIndex(x: number): number {
    const lastIndex = this.tops.length - 1
    if (x >= lastIndex * CELL_WIDTH) return lastIndex
    return x > 0 ? Math.floor(x / CELL_WIDTH) : 0
  }
}
