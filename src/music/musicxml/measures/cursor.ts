import { minBy } from "es-toolkit/array"

import {
  addFractions,
  compareFractions,
  type Fraction,
  getMaxFraction,
  toNumber,
  ZERO,
} from "../../notation/fraction"

/** How far a position can be from a rounded tuplet's and still mean the same time. */
export const ROUNDING_TOLERANCE_BEATS = 1 / 40

const MAX_ROUNDED_POSITION_COUNT = 64

/**
 * The time within a measure. Exporters round tuplet durations to whole divisions, so the position
 * by the file's own numbers is tracked beside the exact one.
 */
export interface Cursor {
  exactBeats: Fraction
  statedBeats: Fraction
  /** The furthest exact position reached. */
  endBeats: Fraction
  /** The latest exact positions that the file could only approximate. */
  roundedPositions: Fraction[]
}

export function createCursor(): Cursor {
  return { exactBeats: ZERO, statedBeats: ZERO, endBeats: ZERO, roundedPositions: [] }
}

/** Moves past a note whose exact duration is known. */
export function advanceCursor(cursor: Cursor, exactBeats: Fraction, statedBeats: Fraction): void {
  cursor.exactBeats = addFractions(cursor.exactBeats, exactBeats)
  cursor.statedBeats = addFractions(cursor.statedBeats, statedBeats)
  cursor.endBeats = getMaxFraction(cursor.endBeats, cursor.exactBeats)
  if (compareFractions(cursor.exactBeats, cursor.statedBeats) !== 0) {
    cursor.roundedPositions = [...cursor.roundedPositions, cursor.exactBeats].slice(
      -MAX_ROUNDED_POSITION_COUNT
    )
  }
}

/**
 * Moves by a <forward>, or a negative <backup>. After rounded tuplets some exporters count it from
 * the exact position and others from the stated one; the simplest fraction is the one meant.
 */
export function moveCursor(cursor: Cursor, deltaBeats: Fraction): void {
  const statedTargetBeats = getMaxFraction(ZERO, addFractions(cursor.statedBeats, deltaBeats))
  const exactTargetBeats = getMaxFraction(ZERO, addFractions(cursor.exactBeats, deltaBeats))
  const nearbyPositions = cursor.roundedPositions.filter(
    (position) =>
      Math.abs(toNumber(position) - toNumber(statedTargetBeats)) < ROUNDING_TOLERANCE_BEATS
  )
  cursor.exactBeats = minBy(
    [exactTargetBeats, statedTargetBeats, ...nearbyPositions],
    (position) => position.den
  )
  cursor.statedBeats = cursor.exactBeats.num === 0 ? ZERO : statedTargetBeats
  cursor.endBeats = getMaxFraction(cursor.endBeats, cursor.exactBeats)
}
