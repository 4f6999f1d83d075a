import { useMemo } from "react"

import { compareFractions, toNumber } from "@/music/notation/fraction"
import type { PlayedMeasure, PlayedSpan, Timeline } from "@/music/timeline/types"

import type { StaffCursor } from "./system-cursor"
import { useIntervalIndex } from "./use-interval-index"

/** A scroll takes time, so it starts this long before the barline. */
const SCROLL_LEAD_BEATS = 0.5

/** Returns the measures in playback order. A loop is followed by its own first measure. */
function listPlaybackMeasures(timeline: Timeline, loop: PlayedSpan | undefined): PlayedMeasure[] {
  if (loop === undefined) return timeline.measures
  const measures = timeline.measures.filter(
    ({ startBeats }) =>
      compareFractions(startBeats, loop.startBeats) >= 0 &&
      compareFractions(startBeats, loop.endBeats) < 0
  )
  if (measures.length === 0) return timeline.measures
  return [...measures, { ...measures[0], startBeats: loop.endBeats }]
}

/** Returns the measure that the reader's eye is on and those played after it, or none at first. */
export function useUpcomingMeasures({ timeline, position, loop }: StaffCursor): PlayedMeasure[] {
  const measures = useMemo(() => listPlaybackMeasures(timeline, loop), [timeline, loop])
  const starts = useMemo(
    () => measures.map((measure) => toNumber(measure.startBeats) - SCROLL_LEAD_BEATS),
    [measures]
  )
  const index = useIntervalIndex(position, starts)
  return useMemo(() => (index === undefined ? [] : measures.slice(index)), [measures, index])
}
