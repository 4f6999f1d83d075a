import type { ScoreMeasure } from "./notation"

/** The original tempo of a score that has no tempo mark. */
export const DEFAULT_TEMPO_BPM = 120

export function findFirstBpm(
  measures: readonly Pick<ScoreMeasure, "tempoMarks">[]
): number | undefined {
  return measures
    .flatMap((measure) => measure.tempoMarks ?? [])
    .find((mark) => mark.bpm !== undefined)?.bpm
}
