import {
  addFractions,
  type Fraction,
  getMinFraction,
  subtractFractions,
  toNumber,
  ZERO,
} from "../notation/fraction"
import type { Notation, ScoreMeasure } from "../notation/notation"
import { DEFAULT_TEMPO_BPM, findFirstBpm } from "../notation/tempo"
import { getFullMeasureBeats } from "../notation/time-signature"
import { findIntervalIndex } from "./interval-search"
import { listPlaybackOrder } from "./playback-order"
import { createTempoMap, type TempoChange, type TempoMap } from "./tempo-map"
import type { PlayedMeasure, Timeline } from "./types"

/** Unfolds repeats and jumps. It needs no part, so every choice of parts has the same timeline. */
export function buildTimeline({ measures }: Pick<Notation, "measures">): Timeline {
  const pickupOffsets = listPickupOffsets(measures)
  const playedMeasures: PlayedMeasure[] = []
  let startBeats = ZERO
  for (const measureIndex of listPlaybackOrder(measures)) {
    const { durationBeats, timeSignature } = measures[measureIndex]
    playedMeasures.push({
      measureIndex,
      startBeats,
      durationBeats,
      timeSignature,
      pickupOffsetBeats: pickupOffsets[measureIndex],
    })
    startBeats = addFractions(startBeats, durationBeats)
  }
  return {
    measures: playedMeasures,
    durationBeats: startBeats,
    tempoMap: buildTempoMap(measures, playedMeasures),
  }
}

/** Returns the measure that plays at `beats`: the first before the start, the last after the end. */
export function findPlayedMeasure({ measures }: Timeline, beats: number): PlayedMeasure {
  return measures[findIntervalIndex(measures, (measure) => toNumber(measure.startBeats), beats)]
}

/** A short measure is a pickup when it opens a section or completes the short measure before it. */
function listPickupOffsets(measures: readonly ScoreMeasure[]): Fraction[] {
  let isAtSectionStart = true
  return measures.map((measure, measureIndex) => {
    const missingBeats = subtractFractions(
      getFullMeasureBeats(measure.timeSignature),
      measure.durationBeats
    )
    const isShort = missingBeats.num > 0
    const isSectionEnd =
      measure.repeatPlayCount !== undefined || measureIndex === measures.length - 1
    const isPickup =
      isShort &&
      !isSectionEnd &&
      !measure.ending?.isFirstMeasure &&
      (isAtSectionStart || measure.hasRepeatStart === true)
    isAtSectionStart = !isPickup && (isShort || isSectionEnd || measure.barline !== undefined)
    return isPickup ? missingBeats : ZERO
  })
}

/** After a repeat or jump, the tempo is the one written for that measure, not the last one played. */
function buildTempoMap(
  measures: readonly ScoreMeasure[],
  playedMeasures: readonly PlayedMeasure[]
): TempoMap {
  const originalBpm = findFirstBpm(measures) ?? DEFAULT_TEMPO_BPM
  const startBpms = [originalBpm]
  measures.forEach(({ tempoMarks }, measureIndex) => {
    startBpms.push(
      tempoMarks?.findLast((mark) => mark.bpm !== undefined)?.bpm ?? startBpms[measureIndex]
    )
  })

  const changes: TempoChange[] = []
  for (const { measureIndex, startBeats, durationBeats } of playedMeasures) {
    changes.push({ startBeats: toNumber(startBeats), bpm: startBpms[measureIndex] })
    for (const { offsetBeats, bpm } of measures[measureIndex].tempoMarks ?? []) {
      const markBeats = addFractions(startBeats, getMinFraction(offsetBeats, durationBeats))
      if (bpm !== undefined) changes.push({ startBeats: toNumber(markBeats), bpm })
    }
  }
  return createTempoMap(originalBpm, changes)
}
