import { maxBy } from "es-toolkit/array"
import { z } from "zod"

export const MAX_STAR_COUNT = 5

const countSchema = z.int().nonnegative()

/** An inclusive range of written measures, with the numbers that the score prints for them. */
const passageSchema = z.object({
  startMeasureIndex: countSchema,
  endMeasureIndex: countSchema,
  startMeasureNumber: z.string(),
  endMeasureNumber: z.string(),
})

/** A scored run. It holds copies of its score's names, so it outlives the score. */
export const gameResultSchema = z.object({
  id: z.string(),
  scoreId: z.string(),
  partId: z.string(),
  playedAt: z.iso.datetime(),
  /** The calendar date where the user was. */
  localDate: z.iso.date(),
  mode: z.enum(["lane", "staff"]),
  headphones: z.boolean(),
  rhythmOnly: z.boolean(),
  /** Unrounded. Show it through `truncateAccuracy`. */
  accuracy: z.number().min(0).max(100),
  stars: z.int().min(1).max(MAX_STAR_COUNT),
  perfect: countSchema,
  good: countSchema,
  miss: countSchema,
  title: z.string(),
  composer: z.string().optional(),
  partName: z.string(),
  tempoBpm: z.number().positive(),
  /** Positive is late. Absent when every note was missed. */
  meanTimingErrorMs: z.int().optional(),
  /** By written measure index; null for a measure with no judged note. */
  measureAccuracies: z.array(z.int().min(0).max(100).nullable()),
  /** Absent when every note was perfect. */
  weakestPassage: passageSchema.optional(),
})

export type GameResult = z.infer<typeof gameResultSchema>

/** Rounds down, so that the shown percentage never reaches a star threshold that was missed. */
export function truncateAccuracy(accuracy: number): number {
  return Math.floor(accuracy)
}

/**
 * Returns the most accurate of the newest-first `results` that have the part and the judging rule
 * of `result`. A tie goes to the oldest.
 */
export function findPersonalBest(results: readonly GameResult[], result: GameResult): GameResult {
  const comparableResults = results.filter(
    ({ scoreId, partId, rhythmOnly }) =>
      scoreId === result.scoreId && partId === result.partId && rhythmOnly === result.rhythmOnly
  )
  return maxBy(comparableResults.reverse(), ({ accuracy }) => accuracy) ?? result
}

export function collectBestStars(results: readonly GameResult[]): Partial<Record<string, number>> {
  const starsByScoreId: Partial<Record<string, number>> = {}
  for (const { scoreId, stars } of results) {
    starsByScoreId[scoreId] = Math.max(stars, starsByScoreId[scoreId] ?? 0)
  }
  return starsByScoreId
}
