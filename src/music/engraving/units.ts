import type { Placement } from "@/music/notation/chord"

// Lengths are in VexFlow's path units. On a staff, y grows downwards from its top line.

export const STAFF_SPACE = 10
export const STAFF_HEIGHT = 4 * STAFF_SPACE
export const MIDDLE_LINE_Y = 2 * STAFF_SPACE
export const HEAD_WIDTH = 11.8
export const STEM_LENGTH = 35
export const THIN_LINE_WIDTH = 1.3

/** Grace notes, cue notes and clef changes. */
export const SMALL_SCALE = 2 / 3

/** At the default staff size. */
export const PIXELS_PER_UNIT = 0.66

/** The sign of y in a vertical direction. */
export type Side = -1 | 1
export const ABOVE = -1
export const BELOW = 1
export const SIDES = [ABOVE, BELOW] as const

export function getOppositeSide(side: Side): Side {
  return side === ABOVE ? BELOW : ABOVE
}

export function convertPlacementToSide(placement: Placement | undefined): Side | undefined {
  if (placement === undefined) return undefined
  return placement === "above" ? ABOVE : BELOW
}

/** Returns the y that is further towards `side`. */
export function getOuterY(side: Side, firstY: number, secondY: number): number {
  return firstY * side > secondY * side ? firstY : secondY
}
