import { chunk, dropRightWhile, dropWhile } from "es-toolkit/array"
import { mean } from "es-toolkit/math"
import { isNotNil, isNull } from "es-toolkit/predicate"

const MAX_COLUMN_COUNT = 64

/** Returns the chart's columns, without the unplayed ends. A long piece shares columns. */
export function listMeasureColumns(accuracies: readonly (number | null)[]): (number | null)[] {
  const playedAccuracies = dropRightWhile(dropWhile(accuracies, isNull), isNull)
  const groupSize = Math.max(1, Math.ceil(playedAccuracies.length / MAX_COLUMN_COUNT))
  return chunk(playedAccuracies, groupSize).map((group) => {
    const judgedAccuracies = group.filter(isNotNil)
    return judgedAccuracies.length === 0 ? null : mean(judgedAccuracies)
  })
}
