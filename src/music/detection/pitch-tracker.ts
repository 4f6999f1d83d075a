import type { InputBuffer } from "./audio-input"
import { estimateFundamental, findPeaks } from "./partials"
import { createSignalHistory, SAMPLES_PER_MS } from "./signal-history"
import { calculateSpectrum } from "./spectrum"

const HOP_SIZE = 551
const WINDOW_SIZE = 2048
const MIN_LEVEL_DB = -120

export interface PitchReading {
  /** End of the analysed audio, from the tracker's first sample. */
  timeMs: number
  /** Unsmoothed fundamental from 27 Hz to 4.3 kHz, or null when no single pitch is clear. */
  frequencyHz: number | null
  /** RMS level since the previous reading in dBFS, -120 for digital silence. */
  levelDb: number
}

export interface PitchTracker {
  /** Returns the readings that `buffer` completes: 20 per second of input. */
  processBuffer: (buffer: InputBuffer) => PitchReading[]
}

export function createPitchTracker(): PitchTracker {
  const history = createSignalHistory(HOP_SIZE, 4)
  return {
    processBuffer(buffer) {
      const readings: PitchReading[] = []
      history.appendBuffer(buffer, (sampleCount) => {
        const samples = history.getSamples(sampleCount - WINDOW_SIZE, sampleCount)
        const energy = samples.subarray(-HOP_SIZE).reduce((sum, sample) => sum + sample * sample, 0)
        readings.push({
          timeMs: sampleCount / SAMPLES_PER_MS,
          frequencyHz: estimateFundamental(findPeaks(calculateSpectrum(samples))),
          levelDb: Math.max(MIN_LEVEL_DB, 10 * Math.log10(energy / HOP_SIZE)),
        })
      })
      return readings
    },
  }
}
