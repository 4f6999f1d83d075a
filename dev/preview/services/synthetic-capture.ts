import type { Unsubscribe } from "@/lib/emitter"
import type { Clock } from "@/services/clock"
import type { MicrophoneBuffer } from "@/services/microphone"
import type { Services } from "@/services/services"

import { CAPTURE_FRAME_COUNT, CAPTURE_SAMPLE_RATE_HZ } from "./capture-format"

const BUFFER_DURATION_MS = (CAPTURE_FRAME_COUNT / CAPTURE_SAMPLE_RATE_HZ) * 1000
const POLL_INTERVAL_MS = 5

/** Adds a signal to `buffer.samples`. It is called once for each consecutive buffer. */
type SignalRenderer = (buffer: MicrophoneBuffer) => void

/** Called at the start of each capture. With `isAccurate`, the signal has no deliberate errors. */
export type SimulatedInput = (services: Services, isAccurate: boolean) => SignalRenderer

/** Delivers the sum of `renderers` in real time; without renderers, that is silence. */
export function startSyntheticCapture(
  clock: Clock,
  renderers: SignalRenderer[],
  onBuffer: (buffer: MicrophoneBuffer) => void
): Unsubscribe {
  let startMonotonicMs = clock.getMonotonicMs()
  let isStopped = false

  function deliverDueBuffers(): void {
    const nowMs = clock.getMonotonicMs()
    while (!isStopped && startMonotonicMs + BUFFER_DURATION_MS <= nowMs) {
      const samples = new Float32Array(CAPTURE_FRAME_COUNT)
      const buffer = { samples, sampleRateHz: CAPTURE_SAMPLE_RATE_HZ }
      for (const renderSignal of renderers) renderSignal(buffer)
      startMonotonicMs += BUFFER_DURATION_MS
      onBuffer(buffer)
    }
  }

  const cancelInterval = clock.setInterval(deliverDueBuffers, POLL_INTERVAL_MS)
  return () => {
    isStopped = true
    cancelInterval()
  }
}
