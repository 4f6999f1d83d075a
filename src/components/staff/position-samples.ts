import { range } from "es-toolkit/math"

/** Returns the timeline position in quarter notes `delayMs` ago. A negative delay is the future. */
export type PositionReader = (delayMs: number) => number

/** Upcoming positions, SAMPLE_INTERVAL_MS apart, which the UI thread reads without calling back. */
export interface PositionSamples {
  startTimeMs: number
  beats: number[]
}

const SAMPLE_INTERVAL_MS = 20
/** The longest stall of the JS thread through which the cursor keeps moving. */
const LOOKAHEAD_MS = 1000
/** An audio clock advances in buffers, so consecutive readings disagree by up to this much. */
const MAX_JITTER_BEATS = 0.15
const JITTER_DECAY_MS = 400

export function interpolatePosition(
  { startTimeMs, beats }: PositionSamples,
  timeMs: number
): number {
  "worklet"
  const fractionalIndex = Math.max(0, (timeMs - startTimeMs) / SAMPLE_INTERVAL_MS)
  const index = Math.floor(fractionalIndex)
  if (index >= beats.length - 1) return beats[beats.length - 1]
  // A decrease is the wrap of a loop, which must jump rather than sweep backwards.
  const stepBeats = Math.max(0, beats[index + 1] - beats[index])
  return beats[index] + stepBeats * (fractionalIndex - index)
}

/** Samples `getBeats` from `timeMs` on. A small difference from `previous` decays without a jump. */
export function samplePositions(
  getBeats: PositionReader,
  timeMs: number,
  previous?: PositionSamples
): PositionSamples {
  const aheadTimesMs = range(0, LOOKAHEAD_MS + 1, SAMPLE_INTERVAL_MS)
  const clockBeats = aheadTimesMs.map((aheadMs) => getBeats(-aheadMs))
  const errorBeats = previous ? interpolatePosition(previous, timeMs) - clockBeats[0] : 0
  const jitterBeats = Math.abs(errorBeats) <= MAX_JITTER_BEATS ? errorBeats : 0
  const beats = clockBeats.map((sample, index) => {
    const hasLoopWrapped = sample < clockBeats[0]
    const jitterRatio = hasLoopWrapped ? 0 : Math.max(0, 1 - aheadTimesMs[index] / JITTER_DECAY_MS)
    return sample + jitterBeats * jitterRatio
  })
  return { startTimeMs: timeMs, beats }
}
