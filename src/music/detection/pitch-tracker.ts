import type { InputBuffer } from "./audio-input"
import { createPitchFollower } from "./pitch-follower"
import { createSignalHistory, SAMPLES_PER_MS } from "./signal-history"
import { calculateSpectrum } from "./spectrum"

/** 50 ms. */
const READING_HOP_SIZE = 551
/** 186 ms, which separates the harmonics of the lowest notes and spans one cycle of vibrato. */
const LONG_WINDOW_SIZE = 2048
/** 46 ms, which is clear of an attack or the previous note sooner, but resolves only high notes. */
const SHORT_WINDOW_SIZE = 512
const MIN_SHORT_WINDOW_HZ = 180
/** Enough that the harmonics of a high note do not alias into false peaks. */
const TUNER_LOBE_COUNT = 4
const MIN_LEVEL_DB = -120

export interface PitchReading {
  /** End of the analysed audio, from the tracker's first sample. */
  timeMs: number
  /** Unsmoothed fundamental from 25 Hz to 4.6 kHz, or null when no single pitch is clear. */
  frequencyHz: number | null
  /** RMS level since the previous reading in dBFS, -120 for digital silence. */
  levelDb: number
}

interface PitchTracker {
  /** Returns the readings that `buffer` completes: 20 per second of input. */
  processBuffer: (buffer: InputBuffer) => PitchReading[]
}

function calculateLevelDb(samples: Float32Array): number {
  const energy = samples.reduce((total, sample) => total + sample * sample, 0)
  return Math.max(MIN_LEVEL_DB, 10 * Math.log10(energy / samples.length))
}

export function createPitchTracker(): PitchTracker {
  const history = createSignalHistory(READING_HOP_SIZE, TUNER_LOBE_COUNT)
  const followLongWindow = createPitchFollower()
  const followShortWindow = createPitchFollower()

  function detectFrequencyHz(samples: Float32Array): number | null {
    const longWindowHz = followLongWindow(calculateSpectrum(samples))
    if (longWindowHz !== null) return longWindowHz
    const shortWindowHz = followShortWindow(calculateSpectrum(samples.subarray(-SHORT_WINDOW_SIZE)))
    return shortWindowHz !== null && shortWindowHz >= MIN_SHORT_WINDOW_HZ ? shortWindowHz : null
  }

  return {
    processBuffer(buffer) {
      const readings: PitchReading[] = []
      history.appendBuffer(buffer, (sampleCount) => {
        const samples = history.getSamples(sampleCount - LONG_WINDOW_SIZE, sampleCount)
        readings.push({
          timeMs: sampleCount / SAMPLES_PER_MS,
          frequencyHz: detectFrequencyHz(samples),
          levelDb: calculateLevelDb(samples.subarray(-READING_HOP_SIZE)),
        })
      })
      return readings
    },
  }
}
