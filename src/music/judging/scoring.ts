export const JUDGMENTS = ["perfect", "good", "miss"] as const

export type Judgment = (typeof JUDGMENTS)[number]
export type JudgmentCounts = Record<Judgment, number>

export const PERFECT_WINDOW_MS = 50
export const GOOD_WINDOW_MS = 120

/** The accuracy that each star after the first needs. */
const STAR_THRESHOLDS = [50, 70, 85, 95]

/** Judges a note whose pitch was right and whose onset was `timingErrorMs` from the score's. */
export function judgeTiming(timingErrorMs: number): Judgment {
  const distanceMs = Math.abs(timingErrorMs)
  if (distanceMs <= PERFECT_WINDOW_MS) return "perfect"
  return distanceMs <= GOOD_WINDOW_MS ? "good" : "miss"
}

export function countJudgments(judgments: readonly Judgment[]): JudgmentCounts {
  const counts = { perfect: 0, good: 0, miss: 0 }
  for (const judgment of judgments) counts[judgment]++
  return counts
}

/** Returns an unrounded percentage, 0 when there are no notes. */
export function calculateAccuracy({ perfect, good, miss }: JudgmentCounts): number {
  const noteCount = perfect + good + miss
  return noteCount === 0 ? 0 : (100 * (perfect + 0.5 * good)) / noteCount
}

/** Returns 1 to 5 stars for an unrounded `accuracy` in [0, 100]. */
export function calculateStars(accuracy: number): number {
  return 1 + STAR_THRESHOLDS.filter((threshold) => accuracy >= threshold).length
}
