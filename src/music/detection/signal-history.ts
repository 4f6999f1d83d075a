import type { InputBuffer } from "./audio-input"
import { createResampler, type Resampler } from "./resampler"

/** All analysis runs at this rate, which holds the fundamental of the highest piano key. */
export const ANALYSIS_RATE_HZ = 11025
export const SAMPLES_PER_MS = ANALYSIS_RATE_HZ / 1000

const RETAINED_SAMPLE_COUNT = ANALYSIS_RATE_HZ

/** Called each time the sample count reaches a multiple of `hopSize`. */
type HopListener = (sampleCount: number) => void

/** The latest second of input at ANALYSIS_RATE_HZ. Indices count from the first sample of input. */
interface SignalHistory {
  appendBuffer: (buffer: InputBuffer, onHop: HopListener) => void
  appendSilence: (durationMs: number, onHop: HopListener) => void
  /** Returns a view that is valid until the next append. Samples before index 0 are silent. */
  getSamples: (startIndex: number, endIndex: number) => Float32Array
  getSampleCount: () => number
}

export function createSignalHistory(hopSize: number, lobeCount: number): SignalHistory {
  const storage = new Float32Array(2 * RETAINED_SAMPLE_COUNT)
  let storageStartIndex = -RETAINED_SAMPLE_COUNT
  let sampleCount = 0
  let input: { sampleRateHz: number; resample: Resampler } | undefined

  function storeSamples(samples: Float32Array): void {
    const storedCount = sampleCount - storageStartIndex
    if (storedCount + samples.length > storage.length) {
      storage.copyWithin(0, storedCount - RETAINED_SAMPLE_COUNT, storedCount)
      storageStartIndex = sampleCount - RETAINED_SAMPLE_COUNT
    }
    storage.set(samples, sampleCount - storageStartIndex)
    sampleCount += samples.length
  }

  function appendSamples(samples: Float32Array, onHop: HopListener): void {
    let pending = samples
    while (pending.length > 0) {
      const missingCount = hopSize - (sampleCount % hopSize)
      storeSamples(pending.subarray(0, missingCount))
      if (pending.length >= missingCount) onHop(sampleCount)
      pending = pending.subarray(missingCount)
    }
  }

  return {
    appendBuffer({ samples, sampleRateHz }, onHop) {
      if (input?.sampleRateHz !== sampleRateHz) {
        input = {
          sampleRateHz,
          resample: createResampler(sampleRateHz, ANALYSIS_RATE_HZ, lobeCount),
        }
      }
      appendSamples(input.resample(samples), onHop)
    },
    appendSilence: (durationMs, onHop) =>
      appendSamples(new Float32Array(Math.round(durationMs * SAMPLES_PER_MS)), onHop),
    getSamples: (startIndex, endIndex) =>
      storage.subarray(startIndex - storageStartIndex, endIndex - storageStartIndex),
    getSampleCount: () => sampleCount,
  }
}
