import { clamp } from "es-toolkit/math"

import { toNumber } from "@/music/notation/fraction"
import { findPlayedSpan } from "@/music/timeline/played-span"
import { convertBeatsToMs, convertMsToBeats } from "@/music/timeline/tempo-map"
import type { Timeline } from "@/music/timeline/types"

import type { Run } from "./room-state"

export interface RunSchedule {
  endAtEpochMs: number
  /** The timeline position at a server time. It holds still before the start and after the end. */
  getBeats: (serverEpochMs: number) => number
}

/** Maps `run` onto this phone's copy. Returns undefined when the copy ends before the run starts. */
export function createRunSchedule(timeline: Timeline, run: Run): RunSchedule | undefined {
  const { measures, tempoMap } = timeline
  const { startAtEpochMs, startMeasureIndex, bpm } = run
  if (measures.every(({ measureIndex }) => measureIndex < startMeasureIndex)) return undefined

  const span = findPlayedSpan(timeline, startMeasureIndex)
  const startBeats = toNumber(span.startBeats)
  const endBeats = toNumber(span.endBeats)
  const originEpochMs = startAtEpochMs - convertBeatsToMs(tempoMap, startBeats, bpm)
  return {
    endAtEpochMs: originEpochMs + convertBeatsToMs(tempoMap, endBeats, bpm),
    getBeats: (serverEpochMs) =>
      clamp(convertMsToBeats(tempoMap, serverEpochMs - originEpochMs, bpm), startBeats, endBeats),
  }
}
