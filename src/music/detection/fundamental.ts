import { sumBy } from "es-toolkit/math"

import { MIN_FREQUENCY_HZ, type SpectralPeak } from "./spectral-peaks"

/** A candidate is one of the strongest peaks divided by a harmonic number up to this one. */
const MAX_SEED_HARMONIC = 10
const SEED_PEAK_COUNT = 2

/** A peak is a harmonic within 3% (50 cents) of it, and a quarter of the way to the next one. */
const MAX_RELATIVE_DEVIATION = 0.03
const MAX_DEVIATION = 0.25

/**
 * Half the true frequency explains every harmonic as well, so a candidate an octave lower wins only
 * if it explains 11% more (2 ** 0.15).
 */
const HIGH_CANDIDATE_BIAS = 0.15

/** A stiff string's higher harmonics are sharp, so they count less and less towards clarity. */
const MAX_EXACT_HARMONIC = 8

const LOW_HARMONICS = [2, 3, 4, 5, 6]

/** Below this frequency, a bin is so many cents wide that a peak's frequency is less exact. */
const FULL_PRECISION_HZ = 300

interface Fundamental {
  frequencyHz: number
  /** The share, from 0 to 1, of the peaks' magnitude that is at harmonics of `frequencyHz`. */
  clarity: number
}

/** Returns which harmonic of `fundamentalHz` the peak is, counting from 1, or 0 if it is none. */
export function getHarmonicNumber({ frequencyHz }: SpectralPeak, fundamentalHz: number): number {
  const ratio = frequencyHz / fundamentalHz
  const harmonicNumber = Math.round(ratio)
  const deviation = Math.abs(ratio - harmonicNumber)
  return deviation < MAX_DEVIATION && deviation < MAX_RELATIVE_DEVIATION * harmonicNumber
    ? harmonicNumber
    : 0
}

/** Sums the peaks at harmonics. Each counts less with its deviation, and nothing at MAX_DEVIATION. */
function sumHarmonicMagnitudes(peaks: readonly SpectralPeak[], fundamentalHz: number): number {
  let total = 0
  for (const peak of peaks) {
    if (getHarmonicNumber(peak, fundamentalHz) === 0) continue
    total += peak.magnitude * Math.cos((2 * Math.PI * peak.frequencyHz) / fundamentalHz)
  }
  return total
}

/**
 * Tells a low note, whose fundamental a phone's microphone loses, from the common subharmonic of
 * two notes. That has no three adjacent low harmonics, except for a fifth (2, 3, 4, 6, 8, 9).
 */
function isSingleNote(peaks: readonly SpectralPeak[], fundamentalHz: number): boolean {
  const harmonics = new Set(peaks.map((peak) => getHarmonicNumber(peak, fundamentalHz)))
  if (harmonics.has(1)) return true
  const hasThreeAdjacent = LOW_HARMONICS.some(
    (first) => harmonics.has(first) && harmonics.has(first + 1) && harmonics.has(first + 2)
  )
  const isFifth = harmonics.has(6) && !harmonics.has(5) && !harmonics.has(7)
  return hasThreeAdjacent && !isFifth
}

/** Averages the fundamentals that the harmonics imply, weighted by how exact each one is. */
function refineFrequency(peaks: readonly SpectralPeak[], fundamentalHz: number): number {
  let weightedSumHz = 0
  let totalWeight = 0
  for (const peak of peaks) {
    const harmonicNumber = getHarmonicNumber(peak, fundamentalHz)
    if (harmonicNumber === 0) continue
    const weight = (peak.magnitude * Math.min(peak.frequencyHz, FULL_PRECISION_HZ)) ** 2
    weightedSumHz += (weight * peak.frequencyHz) / harmonicNumber
    totalWeight += weight
  }
  return weightedSumHz / totalWeight
}

function calculateClarity(peaks: readonly SpectralPeak[], fundamentalHz: number): number {
  const maxExactHz = MAX_EXACT_HARMONIC * fundamentalHz
  const weightedPeaks = peaks.map((peak) => ({
    ...peak,
    magnitude: peak.magnitude * Math.min(1, maxExactHz / peak.frequencyHz) ** 2,
  }))
  return (
    sumHarmonicMagnitudes(weightedPeaks, fundamentalHz) /
    sumBy(weightedPeaks, (peak) => peak.magnitude)
  )
}

/** Finds the frequency whose harmonics best explain `peaks`, which are sorted strongest first. */
export function estimateFundamental(peaks: readonly SpectralPeak[]): Fundamental | undefined {
  let bestHz: number | undefined
  let bestScore = 0
  for (const seed of peaks.slice(0, SEED_PEAK_COUNT)) {
    for (let harmonicNumber = 1; harmonicNumber <= MAX_SEED_HARMONIC; harmonicNumber++) {
      const candidateHz = seed.frequencyHz / harmonicNumber
      if (candidateHz < MIN_FREQUENCY_HZ) break
      const score = sumHarmonicMagnitudes(peaks, candidateHz) * candidateHz ** HIGH_CANDIDATE_BIAS
      if (score <= bestScore || !isSingleNote(peaks, candidateHz)) continue
      bestHz = candidateHz
      bestScore = score
    }
  }
  if (bestHz === undefined) return undefined
  return { frequencyHz: refineFrequency(peaks, bestHz), clarity: calculateClarity(peaks, bestHz) }
}
