import { maxBy, minBy } from "es-toolkit/array"
import { range } from "es-toolkit/math"

import { convertSecToFrames, measurePeak, SAMPLE_RATE_HZ } from "./signal"

export interface LoopPoints {
  startIndex: number
  endIndex: number
}

/** 1/300 s is a whole number of frames at 44.1 and 48 kHz, so a loop keeps its length at both. */
const GRID_FRAME_COUNT = SAMPLE_RATE_HZ / 300
const MAX_LOOP_END_INDEX = convertSecToFrames(2)
const MIN_LOOP_END_INDEX = convertSecToFrames(0.8)
/** The loop's start is repeated after its end, so that the encoder sees a continuous signal. */
const PADDING_FRAME_COUNT = convertSecToFrames(0.1)
const MAX_SHIFT_FRAME_COUNT = PADDING_FRAME_COUNT * 0.8
/** Comparing every third frame shortens the search. */
const CORRELATION_STEP_FRAME_COUNT = 3

// Fractions of the note's length.
const LOOP_START_RANGE = { min: 0.3, max: 0.45 }
const MIN_LOOP_END_RATIO = 0.85
const CROSSFADE_RATIO = 0.12

function listGridIndexes(startIndex: number, endIndex: number): number[] {
  const firstIndex = Math.ceil(startIndex / GRID_FRAME_COUNT) * GRID_FRAME_COUNT
  return range(firstIndex, Math.floor(endIndex), GRID_FRAME_COUNT)
}

/** Returns the correlation of the `frameCount` frames that precede each of the loop's points. */
function measureCorrelation(samples: Float32Array, loop: LoopPoints, frameCount: number): number {
  let product = 0
  let startEnergy = 0
  let endEnergy = 0
  for (let offset = 1; offset <= frameCount; offset += CORRELATION_STEP_FRAME_COUNT) {
    const startValue = samples[loop.startIndex - offset]
    const endValue = samples[loop.endIndex - offset]
    product += startValue * endValue
    startEnergy += startValue * startValue
    endEnergy += endValue * endValue
  }
  return product / Math.sqrt(startEnergy * endEnergy)
}

/** Finds the long loop whose ends are most alike, and crossfades its end into its start. */
export function createLoop(samples: Float32Array): { samples: Float32Array; loop: LoopPoints } {
  const lastIndex = Math.min(samples.length, MAX_LOOP_END_INDEX)
  const fadeFrameCount = Math.floor(lastIndex * CROSSFADE_RATIO)
  const startIndexes = listGridIndexes(
    lastIndex * LOOP_START_RANGE.min,
    lastIndex * LOOP_START_RANGE.max
  )
  const endIndexes = listGridIndexes(lastIndex * MIN_LOOP_END_RATIO, lastIndex)
  const candidates = startIndexes.flatMap((startIndex) =>
    endIndexes.map((endIndex) => ({ startIndex, endIndex }))
  )
  const loop = maxBy(candidates, (points) => measureCorrelation(samples, points, fadeFrameCount))
  if (loop === undefined || lastIndex < MIN_LOOP_END_INDEX) {
    throw new RangeError(
      `A loop requires ${MIN_LOOP_END_INDEX} sustained frames, received ${lastIndex}`
    )
  }

  const { startIndex, endIndex } = loop
  const correlation = measureCorrelation(samples, loop, fadeFrameCount)
  const looped = new Float32Array(endIndex + PADDING_FRAME_COUNT)
  looped.set(samples.subarray(0, endIndex))
  looped.set(samples.subarray(startIndex, startIndex + PADDING_FRAME_COUNT), endIndex)
  for (let offset = 1; offset <= fadeFrameCount; offset++) {
    const endGain = offset / fadeFrameCount
    const startGain = 1 - endGain
    // Dividing by the level of the mix keeps its power constant at any correlation.
    const level = Math.sqrt(endGain ** 2 + startGain ** 2 + 2 * correlation * endGain * startGain)
    looped[endIndex - offset] =
      (samples[endIndex - offset] * endGain + samples[startIndex - offset] * startGain) / level
  }
  return { samples: looped, loop }
}

function measureStep(samples: Float32Array, { startIndex, endIndex }: LoopPoints): number {
  return Math.max(
    Math.abs(samples[endIndex] - samples[startIndex]),
    Math.abs(samples[endIndex - 1] - samples[startIndex - 1])
  )
}

/** Coding noise differs at the two loop points. Shifts both into the padding, where it differs least. */
export function refineLoop(decodedSamples: Float32Array, loop: LoopPoints): LoopPoints {
  const candidates = listGridIndexes(0, MAX_SHIFT_FRAME_COUNT).map((shift) => ({
    startIndex: loop.startIndex + shift,
    endIndex: loop.endIndex + shift,
  }))
  return minBy(candidates, (points) => measureStep(decodedSamples, points)) ?? loop
}

/** Returns the discontinuity at the loop point, relative to the sample's peak. */
export function measureLoopStepDb(samples: Float32Array, loop: LoopPoints): number {
  return 20 * Math.log10(measureStep(samples, loop) / measurePeak(samples))
}
