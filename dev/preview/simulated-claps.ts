import { createInputClock } from "@/components/microphone/input-clock"
import { getCalibrationStore } from "@/modules/calibration/store"
import { BEAT_INTERVAL_MS } from "@/modules/calibration/tap-offsets"
import { getBufferDurationMs, type InputBuffer } from "@/music/detection/audio-input"
import type { Services } from "@/services/services"
import { type PlayedNote, synthesizeBuffer } from "@dev/fixtures/synthesis"

const LATENCY_MS = 140
const CLAP_DURATION_MS = 150
const TIMING_ERRORS_MS = [12, -18, 4, -7, 25, -2, 110, -28, 9, -12, 0]

function createClap(beatIndex: number, isAccurate: boolean): PlayedNote {
  const errorMs = isAccurate ? 0 : TIMING_ERRORS_MS[beatIndex % TIMING_ERRORS_MS.length]
  const onsetMs = beatIndex * BEAT_INTERVAL_MS + LATENCY_MS + errorMs
  return { onsetMs, durationMs: CLAP_DURATION_MS, pitches: [] }
}

/** Returns a function that adds a clap LATENCY_MS after each click of the audio latency test. */
export function createSimulatedClaps(
  services: Services,
  isAccurate: boolean
): (buffer: InputBuffer) => void {
  const { getTimeMs } = getCalibrationStore(services).getState()
  let inputClock = createInputClock()

  return (buffer) => {
    const timeMs = getTimeMs()
    if (timeMs === undefined) {
      inputClock = createInputClock()
      return
    }
    const startTimeMs = inputClock.timestampBuffer(buffer, timeMs)
    if (startTimeMs < 0) return
    const { samples } = synthesizeBuffer(
      [createClap(Math.floor(startTimeMs / BEAT_INTERVAL_MS), isAccurate)],
      { startTimeMs, durationMs: getBufferDurationMs(buffer) },
      { sampleRateHz: buffer.sampleRateHz, noiseAmplitude: 0 }
    )
    for (let index = 0; index < samples.length; index++) buffer.samples[index] += samples[index]
  }
}
