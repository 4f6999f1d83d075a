import { estimateFundamental } from "./fundamental"
import { findTonalPeaks } from "./spectral-peaks"

/** A new pitch needs a higher clarity than one that the previous spectrum also gave. */
const MIN_NEW_CLARITY = 0.8
const MIN_CONTINUED_CLARITY = 0.7
/** 50 cents. */
const MAX_CONTINUED_CHANGE_RATIO = 0.03

const NO_FUNDAMENTAL = { frequencyHz: 0, clarity: 0 }

/** Returns the frequency in Hz of the single pitch in `spectrum`, or null when none is clear. */
type PitchFollower = (spectrum: Float32Array) => number | null

/** Reads consecutive spectra. It drops readings of low clarity and does not smooth the others. */
export function createPitchFollower(): PitchFollower {
  let previousHz = 0

  return (spectrum) => {
    const { frequencyHz, clarity } = estimateFundamental(findTonalPeaks(spectrum)) ?? NO_FUNDAMENTAL
    const isContinued = Math.abs(frequencyHz - previousHz) < MAX_CONTINUED_CHANGE_RATIO * previousHz
    const minClarity = isContinued ? MIN_CONTINUED_CLARITY : MIN_NEW_CLARITY
    previousHz = frequencyHz
    return clarity >= minClarity ? frequencyHz : null
  }
}
