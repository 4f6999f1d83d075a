import type { ScoreSource } from "./types"

/** Returns `score` with only the parts in `partIds`, in score order. */
export function selectParts(score: ScoreSource, partIds: readonly string[]): ScoreSource {
  const parts = score.parts.filter((part) => partIds.includes(part.id))
  if (parts.length === 0) {
    throw new RangeError(`partIds must name a part of the score, received [${partIds.join(", ")}]`)
  }
  return { measures: score.measures, partGroups: score.partGroups, parts }
}
