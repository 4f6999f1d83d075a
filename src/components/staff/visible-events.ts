import { groupBy } from "es-toolkit/array"

import { containsMeasure } from "@/music/engraving/positions"
import type { MeasureRange } from "@/music/engraving/types"
import { addFractions, compareFractions } from "@/music/notation/fraction"
import type { NoteEvent, PlayedMeasure, Timeline } from "@/music/timeline/types"

/**
 * Returns one occurrence of each measure of `range`, as seen from `timeline.measures[playedIndex]`:
 * the latest for a measure left of the cursor, and the next for a measure right of it.
 */
function listVisibleMeasures(
  { measures }: Timeline,
  playedIndex: number,
  range: MeasureRange
): PlayedMeasure[] {
  const indexes = [...measures.keys()].filter((index) =>
    containsMeasure(range, measures[index].measureIndex)
  )
  const occurrenceGroups = Object.values(groupBy(indexes, (index) => measures[index].measureIndex))
  return occurrenceGroups.map((occurrences) => {
    const isBehind = measures[occurrences[0]].measureIndex < measures[playedIndex].measureIndex
    const index = isBehind
      ? (occurrences.findLast((occurrence) => occurrence < playedIndex) ?? occurrences[0])
      : (occurrences.find((occurrence) => occurrence >= playedIndex) ??
        occurrences[occurrences.length - 1])
    return measures[index]
  })
}

function containsEvent(measure: PlayedMeasure, event: NoteEvent): boolean {
  return (
    measure.measureIndex === event.measureIndex &&
    compareFractions(addFractions(measure.startBeats, event.offsetBeats), event.onsetBeats) === 0
  )
}

/** Returns the indexes of the `events` that the notes of `range` stand for on the current pass. */
export function listVisibleEventIndexes(
  timeline: Timeline,
  events: readonly NoteEvent[],
  playedIndex: number,
  range: MeasureRange
): number[] {
  const measures = listVisibleMeasures(timeline, playedIndex, range)
  return [...events.keys()].filter(
    (index) =>
      containsMeasure(range, events[index].measureIndex) &&
      measures.some((measure) => containsEvent(measure, events[index]))
  )
}
