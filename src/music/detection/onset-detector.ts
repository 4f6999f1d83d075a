import type { InputBuffer } from "./audio-input"
import { createSignalHistory, SAMPLES_PER_MS } from "./signal-history"
import { calculateSpectrum } from "./spectrum"

export interface OnsetDetector {
  /**
   * Returns the times of the attacks, such as claps, that `buffer` confirms. `startTimeMs` is the
   * time of its first sample on any clock, and the results are on that clock, about 100 ms old.
   */
  processBuffer: (buffer: InputBuffer, startTimeMs: number) => number[]
}

export function createOnsetDetector(): OnsetDetector {
  const history = createSignalHistory(128, 2)
  const spectra: Float32Array[] = []
  let previousOnsetMs = -Infinity
  return {
    processBuffer(buffer, startTimeMs) {
      const originMs = startTimeMs - history.getSampleCount() / SAMPLES_PER_MS
      const onsetTimesMs: number[] = []
      history.appendBuffer(buffer, (sampleCount) => {
        const spectrum = calculateSpectrum(history.getSamples(sampleCount - 512, sampleCount))
        spectra.push(spectrum)
        if (spectra.length > 4) spectra.shift()
        if (sampleCount < 1024) return
        let rise = 0
        let total = 1e-4
        for (let bin = 0; bin < spectrum.length; bin++) {
          rise += Math.max(0, spectrum[bin] - Math.max(spectra[0][bin], spectra[1][bin]))
          total += spectrum[bin]
        }
        const timeMs = originMs + (sampleCount - 150) / SAMPLES_PER_MS
        if (rise < 0.35 * total || timeMs - previousOnsetMs < 70) return
        previousOnsetMs = timeMs
        onsetTimesMs.push(timeMs)
      })
      return onsetTimesMs
    },
  }
}
