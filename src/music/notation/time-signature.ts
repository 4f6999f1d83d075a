import { createFraction, type Fraction } from "./fraction"
import type { TimeSignature } from "./notation"

/** Returns the length in quarter notes of a full measure. */
export function getFullMeasureBeats({ numerator, denominator }: TimeSignature): Fraction {
  return createFraction(4 * numerator, denominator)
}
