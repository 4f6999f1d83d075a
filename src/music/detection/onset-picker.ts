import { findParabolaVertex } from "./parabola"

/** An onset is the strongest frame among this many on each side. */
const PEAK_RADIUS = 2
const MIN_STRENGTH = 0.02
/** Neither noise nor a held note reaches this strength. */
const CERTAIN_STRENGTH = 0.15

/** The baseline is the strength between the onsets of the last 0.7 s: higher for a rough tone. */
const BASELINE_FRAME_COUNT = 48
const BASELINE_QUANTILE = 0.3
const PROBABLE_MARGIN = 0.037

/** A "possible" onset is as weak as the fluctuations of a held note, but so is a smooth slur. */
export type OnsetConfidence = "certain" | "probable" | "possible"

interface PickedOnset {
  /** Fractional number of frames between the onset and the latest strength. */
  ageFrames: number
  strength: number
  confidence: OnsetConfidence
}

function getConfidence(strength: number, recentStrengths: readonly number[]): OnsetConfidence {
  if (strength >= CERTAIN_STRENGTH) return "certain"
  const sorted = Float32Array.from(recentStrengths).sort()
  const baseline = sorted[Math.floor(sorted.length * BASELINE_QUANTILE)]
  return strength >= baseline + PROBABLE_MARGIN ? "probable" : "possible"
}

/** Returns a function that takes each frame's onset strength and reports the local maxima. */
export function createOnsetPicker(): (latestStrength: number) => PickedOnset | undefined {
  const strengths: number[] = []

  return (latestStrength) => {
    strengths.push(latestStrength)
    if (strengths.length > BASELINE_FRAME_COUNT) strengths.shift()
    const index = strengths.length - 1 - PEAK_RADIUS
    if (index < PEAK_RADIUS) return undefined

    const strength = strengths[index]
    const isPeak =
      strength > strengths[index - 1] &&
      strength === Math.max(...strengths.slice(index - PEAK_RADIUS))
    if (!isPeak || strength < MIN_STRENGTH) return undefined
    return {
      ageFrames:
        PEAK_RADIUS - findParabolaVertex(strengths[index - 1], strength, strengths[index + 1]),
      strength,
      confidence: getConfidence(strength, strengths),
    }
  }
}
