import { compareFractions, getMaxFraction, ZERO } from "../notation/fraction"
import type { Part } from "../notation/notation"
import { listOnsets } from "./attacks"
import type { Timeline } from "./types"

const MAX_MELODIC_POLYPHONY_RATIO = 0.1

/** Whether over a tenth of the part's onsets are chords, or start while another voice sounds. */
export function isChordalPart(timeline: Timeline, part: Part): boolean {
  const onsets = listOnsets(timeline, part).filter((onset) => onset.attacks.length > 0)
  let polyphonicCount = 0
  let latestEndBeats = ZERO
  for (const { onsetBeats, attacks } of onsets) {
    if (attacks.length > 1 || compareFractions(latestEndBeats, onsetBeats) > 0) polyphonicCount++
    for (const { endBeats } of attacks) latestEndBeats = getMaxFraction(latestEndBeats, endBeats)
  }
  return polyphonicCount > MAX_MELODIC_POLYPHONY_RATIO * onsets.length
}
