import { range } from "es-toolkit/math"

import {
  addFractions,
  compareFractions,
  createFraction,
  type Fraction,
  subtractFractions,
  toNumber,
} from "../notation/fraction"
import type { TimeSignature } from "../notation/notation"
import { getFullMeasureBeats } from "../notation/time-signature"
import { findPlayedMeasure } from "./timeline"
import type { PlayedMeasure, Pulse, Timeline } from "./types"

/** Returns every conducted beat of the timeline, in order. */
export function listPulses(timeline: Timeline): Pulse[] {
  return timeline.measures.flatMap((measure) => {
    const endBeats = addFractions(measure.startBeats, measure.durationBeats)
    return generatePulses(measure.timeSignature, getDownbeatOnset(measure), endBeats).filter(
      (pulse) => compareFractions(pulse.onsetBeats, measure.startBeats) >= 0
    )
  })
}

/**
 * Returns the beats that lead up to `startBeats`: one full measure, then those of the starting
 * measure that precede it, as before a pickup. Onsets before the timeline's start are negative.
 */
export function listCountInPulses(timeline: Timeline, startBeats: Fraction): Pulse[] {
  const measure = findPlayedMeasure(timeline, toNumber(startBeats))
  const countInStartBeats = subtractFractions(
    getDownbeatOnset(measure),
    getFullMeasureBeats(measure.timeSignature)
  )
  return generatePulses(measure.timeSignature, countInStartBeats, startBeats)
}

function getDownbeatOnset(measure: PlayedMeasure): Fraction {
  return subtractFractions(measure.startBeats, measure.pickupOffsetBeats)
}

function generatePulses(
  timeSignature: TimeSignature,
  startBeats: Fraction,
  endBeats: Fraction
): Pulse[] {
  const durations = listPulseUnitCounts(timeSignature).map((unitCount) =>
    createFraction(4 * unitCount, timeSignature.denominator)
  )
  const pulses: Pulse[] = []
  let onsetBeats = startBeats
  while (compareFractions(onsetBeats, endBeats) < 0) {
    const indexInMeasure = pulses.length % durations.length
    pulses.push({
      onsetBeats,
      durationBeats: durations[indexInMeasure],
      indexInMeasure,
      countInMeasure: durations.length,
    })
    onsetBeats = addFractions(onsetBeats, durations[indexInMeasure])
  }
  return pulses
}

/** Returns how many denominator units each pulse has: [3, 3] in 6/8, [3, 2] in (3+2)/8. */
function listPulseUnitCounts({ numerator, denominator, numeratorText }: TimeSignature): number[] {
  if (numeratorText !== undefined && denominator >= 8) return numeratorText.split("+").map(Number)
  const isCompound = numerator > 3 && numerator % 3 === 0 && numeratorText === undefined
  const unitCount = isCompound ? 3 : 1
  return range(numerator / unitCount).map(() => unitCount)
}
