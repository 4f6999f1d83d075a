/** An exact rational in lowest terms with `den` > 0. Musical time is a Fraction of a quarter note. */
export interface Fraction {
  readonly num: number
  readonly den: number
}

export const ZERO: Fraction = { num: 0, den: 1 }

/** Far above any real rhythm. Rounding to it keeps sums of malformed durations finite. */
const MAX_DENOMINATOR = 2 ** 26

/** Reduces `num / den`. Both must be integers, and `den` must be positive. */
export function createFraction(num: number, den = 1): Fraction {
  if (num === 0) return ZERO
  let divisor = Math.abs(num)
  let remainder = den
  while (remainder > 0) {
    const nextRemainder = divisor % remainder
    divisor = remainder
    remainder = nextRemainder
  }
  if (den / divisor > MAX_DENOMINATOR) {
    return createFraction(Math.round((num / den) * MAX_DENOMINATOR), MAX_DENOMINATOR)
  }
  return { num: num / divisor, den: den / divisor }
}

export function addFractions(left: Fraction, right: Fraction): Fraction {
  return createFraction(left.num * right.den + right.num * left.den, left.den * right.den)
}

export function subtractFractions(left: Fraction, right: Fraction): Fraction {
  return createFraction(left.num * right.den - right.num * left.den, left.den * right.den)
}

export function multiplyFractions(left: Fraction, right: Fraction): Fraction {
  return createFraction(left.num * right.num, left.den * right.den)
}

/** Returns a negative number, 0 or a positive number, as a sort comparator does. */
export function compareFractions(left: Fraction, right: Fraction): number {
  return left.num * right.den - right.num * left.den
}

export function getMaxFraction(left: Fraction, right: Fraction): Fraction {
  return compareFractions(left, right) >= 0 ? left : right
}

export function getMinFraction(left: Fraction, right: Fraction): Fraction {
  return compareFractions(left, right) <= 0 ? left : right
}

export function toNumber(fraction: Fraction): number {
  return fraction.num / fraction.den
}
