import type { Direction } from "../notation/direction"
import { addFractions, compareFractions, type Fraction, getMinFraction } from "../notation/fraction"
import type { Part } from "../notation/notation"
import type { Timeline } from "./types"

export interface PlayedDirection {
  direction: Direction
  startBeats: Fraction
  /** Equal to `startBeats` unless the direction is a line. */
  endBeats: Fraction
}

/** Returns the directions of `part` in playback order, with the segments of each line joined. */
export function listPlayedDirections(timeline: Timeline, part: Part): PlayedDirection[] {
  const playedDirections: PlayedDirection[] = []
  const linesById = new Map<number, PlayedDirection>()
  for (const measure of timeline.measures) {
    for (const direction of part.measures[measure.measureIndex].directions ?? []) {
      const startBeats = addFractions(
        measure.startBeats,
        getMinFraction(direction.offsetBeats, measure.durationBeats)
      )
      if (!("id" in direction)) {
        playedDirections.push({ direction, startBeats, endBeats: startBeats })
        continue
      }
      const endBeats = addFractions(measure.startBeats, direction.endOffsetBeats)
      const line = linesById.get(direction.id)
      if (
        line !== undefined &&
        !direction.isFirstSegment &&
        compareFractions(line.endBeats, startBeats) === 0
      ) {
        line.endBeats = endBeats
        continue
      }
      const newLine = { direction, startBeats, endBeats }
      playedDirections.push(newLine)
      linesById.set(direction.id, newLine)
    }
  }
  return playedDirections
}
