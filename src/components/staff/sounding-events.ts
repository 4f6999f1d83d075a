import { uniq } from "es-toolkit/array"

import { addFractions, toNumber } from "@/music/notation/fraction"
import type { NoteEvent } from "@/music/timeline/types"

type TimedEvent = Pick<NoteEvent, "onsetBeats" | "durationBeats">

function getEndBeats({ onsetBeats, durationBeats }: TimedEvent): number {
  return toNumber(addFractions(onsetBeats, durationBeats))
}

/** Returns -Infinity, then each position at which one of `events` starts or ends, ascending. */
export function listChangeBeats(events: readonly TimedEvent[]): number[] {
  const beats = events.flatMap((event) => [toNumber(event.onsetBeats), getEndBeats(event)])
  return [-Infinity, ...uniq(beats).sort((left, right) => left - right)]
}

export function listSoundingEvents<Event extends TimedEvent>(
  events: readonly Event[],
  positionBeats: number
): Event[] {
  return events.filter(
    (event) => toNumber(event.onsetBeats) <= positionBeats && positionBeats < getEndBeats(event)
  )
}
