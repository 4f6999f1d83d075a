import { windowed } from "es-toolkit/array"
import { mean, meanBy, range, sumBy } from "es-toolkit/math"
import FFT from "fft.js"
import { PitchDetector } from "pitchy"

import { SAMPLE_RATE_HZ } from "./signal"

interface ExpectedPitch {
  frequencyHz: number
  /** How many of the lowest partials are harmonic enough to define the pitch. */
  partialCount: number
}

/** Separates neighbouring partials, and is short enough to follow vibrato. */
const PHASE_WINDOW_PERIOD_COUNT = 8
const PERIOD_WINDOW_FRAME_COUNT = 4096
const PERIOD_HOP_FRAME_COUNT = 512
/** 0.3 s. */
const SETTLED_HOP_COUNT = 28
const MAX_SETTLED_DEVIATION_CENTS = 45
const FFT_SIZE = 2 ** 17

const fft = new FFT(FFT_SIZE)
const periodDetector = PitchDetector.forFloat32Array(PERIOD_WINDOW_FRAME_COUNT)

function convertRatioToCents(ratio: number): number {
  return 1200 * Math.log2(ratio)
}

function measurePartial(
  frame: Float32Array,
  frequencyHz: number
): { power: number; phaseTurns: number } {
  const angleStep = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ
  let real = 0
  let imaginary = 0
  for (let index = 0; index < frame.length; index++) {
    real += frame[index] * Math.cos(angleStep * index)
    imaginary -= frame[index] * Math.sin(angleStep * index)
  }
  return {
    power: real ** 2 + imaginary ** 2,
    phaseTurns: Math.atan2(imaginary, real) / (2 * Math.PI),
  }
}

/** Returns the mean deviation from the expected pitch, by the phase advance of its partials. */
export function measurePhaseTuningCents(
  samples: Float32Array,
  { frequencyHz, partialCount }: ExpectedPitch
): number {
  const windowFrameCount = Math.round((PHASE_WINDOW_PERIOD_COUNT * SAMPLE_RATE_HZ) / frequencyHz)
  const hopFrameCount = Math.round(windowFrameCount / 4)
  const window = range(windowFrameCount).map(
    (index) => Math.sin((Math.PI * index) / windowFrameCount) ** 2
  )
  const partialsHz = range(1, partialCount + 1).map((harmonic) => harmonic * frequencyHz)
  const frames = range(0, samples.length - windowFrameCount, hopFrameCount).map((startIndex) => {
    const frame = Float32Array.from(window, (weight, index) => weight * samples[startIndex + index])
    return partialsHz.map((partialHz) => measurePartial(frame, partialHz))
  })

  const deviationsCents = frames.slice(1).map((partials, previousIndex) => {
    const weightedCents = sumBy(partials, ({ power, phaseTurns }, partialIndex) => {
      const expectedTurns = (partialsHz[partialIndex] * hopFrameCount) / SAMPLE_RATE_HZ
      const excessTurns =
        phaseTurns - frames[previousIndex][partialIndex].phaseTurns - expectedTurns
      return (
        power * convertRatioToCents(1 + (excessTurns - Math.round(excessTurns)) / expectedTurns)
      )
    })
    return weightedCents / sumBy(partials, ({ power }) => power)
  })
  return mean(deviationsCents)
}

function applyBandPass(samples: Float32Array, lowHz: number, highHz: number): Float32Array {
  const input = new Float64Array(FFT_SIZE)
  input.set(samples)
  const spectrum = new Float64Array(2 * FFT_SIZE)
  fft.realTransform(spectrum, input)
  spectrum.fill(0, 0, 2 * Math.round((lowHz * FFT_SIZE) / SAMPLE_RATE_HZ))
  spectrum.fill(0, 2 * Math.round((highHz * FFT_SIZE) / SAMPLE_RATE_HZ))
  fft.completeSpectrum(spectrum)
  const output = new Float64Array(2 * FFT_SIZE)
  fft.inverseTransform(output, spectrum)
  return samples.map((_, frameIndex) => output[2 * frameIndex])
}

/** Returns the deviation of the waveform's period from `frequencyHz` at each hop. */
function trackPeriodCents(samples: Float32Array, frequencyHz: number): number[] {
  const startIndexes = range(0, samples.length - PERIOD_WINDOW_FRAME_COUNT, PERIOD_HOP_FRAME_COUNT)
  return startIndexes.map((startIndex) => {
    const window = samples.subarray(startIndex, startIndex + PERIOD_WINDOW_FRAME_COUNT)
    const [detectedHz] = periodDetector.findPitch(window, SAMPLE_RATE_HZ)
    return convertRatioToCents(detectedHz / frequencyHz)
  })
}

/**
 * Returns the mean deviation from the nearest octave of the expected pitch, by the period of the
 * waveform. The method is independent of the phase method, whose correction it checks.
 */
export function measurePeriodTuningCents(
  samples: Float32Array,
  { frequencyHz, partialCount }: ExpectedPitch
): number {
  const partials = applyBandPass(samples, 0.75 * frequencyHz, (partialCount + 0.25) * frequencyHz)
  const deviationsCents = trackPeriodCents(partials, frequencyHz)
  return meanBy(deviationsCents, (cents) => cents - 1200 * Math.round(cents / 1200))
}

/** Drops the bow scrape or ornament that opens a performed note, which a short note would consist of. */
export function skipUnsettledPitch(samples: Float32Array, frequencyHz: number): Float32Array {
  const deviationsCents = trackPeriodCents(samples, frequencyHz)
  const hopIndex = windowed(deviationsCents, SETTLED_HOP_COUNT).findIndex((hops) =>
    hops.every((cents) => Math.abs(cents) <= MAX_SETTLED_DEVIATION_CENTS)
  )
  if (hopIndex < 0) throw new Error(`The recording never settles on ${frequencyHz.toFixed(1)} Hz`)
  return samples.subarray(hopIndex * PERIOD_HOP_FRAME_COUNT + PERIOD_WINDOW_FRAME_COUNT / 2)
}
