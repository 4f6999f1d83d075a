import { createStore, type StoreApi } from "zustand/vanilla"

import { createInputClock } from "@/components/microphone/input-clock"
import { createOnsetDetector } from "@/music/detection/onset-detector"
import type { MicrophoneBuffer } from "@/services/microphone"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"

import { type BeatSequence, type SequenceStopReason, startBeatSequence } from "./beat-sequence"
import { type LatencyTarget, saveLatency } from "./latency-settings"
import {
  appendTap,
  calculateLatencyMs,
  isSpreadTooWide,
  REQUIRED_TAP_COUNT,
  type Tap,
} from "./tap-offsets"

/** Only "saved" has changed a setting. "incomplete": the beats ended before the last tap. */
export type TestStatus =
  | "idle"
  | "running"
  | "saved"
  | "uneven"
  | "incomplete"
  | "output_unavailable"

const STATUS_BY_STOP_REASON: Record<SequenceStopReason, TestStatus> = {
  ended: "incomplete",
  interrupted: "idle",
  output_unavailable: "output_unavailable",
}

export interface Calibration {
  status: TestStatus
  taps: readonly Tap[]
  /** Plays clicks for an audio output, and silent beats for the screen. */
  startTest: (target: LatencyTarget) => void
  resetTest: () => void
  /** `touchTimeMs` is the time of the touch-down on `Clock.getMonotonicMs`. */
  recordTouch: (touchTimeMs: number) => void
  /** Counts the claps in `buffer` as taps, timed as the game times notes. */
  processBuffer: (buffer: MicrophoneBuffer) => void
  /** Audio-clock time since the first beat, or undefined unless the beats are running. */
  getTimeMs: () => number | undefined
}

/** Returns the times of the claps that `buffer` confirms, on the clock of `arrivalTimeMs`. */
type ClapDetector = (buffer: MicrophoneBuffer, arrivalTimeMs: number) => number[]

function createClapDetector(): ClapDetector {
  const inputClock = createInputClock()
  const onsetDetector = createOnsetDetector()
  return (buffer, arrivalTimeMs) =>
    onsetDetector.processBuffer(buffer, inputClock.timestampBuffer(buffer, arrivalTimeMs))
}

function createCalibrationStore(services: Services): StoreApi<Calibration> {
  let activeTest: { target: LatencyTarget; sequence: BeatSequence } | undefined
  let detectClaps: ClapDetector | undefined

  const getTimeMs = (): number | undefined => activeTest?.sequence.getTimeMs()

  function endTest(status: TestStatus, taps: readonly Tap[] = []): void {
    activeTest?.sequence.stop()
    activeTest = undefined
    detectClaps = undefined
    store.setState({ status, taps })
  }

  function recordTap(timeMs: number): void {
    if (activeTest === undefined) return
    const taps = appendTap(store.getState().taps, timeMs)
    if (taps.length < REQUIRED_TAP_COUNT) return store.setState({ taps })
    if (isSpreadTooWide(taps)) return endTest("uneven", taps)
    saveLatency(services, activeTest.target, calculateLatencyMs(taps))
    services.device.triggerHaptic("success")
    endTest("saved", taps)
  }

  const store: StoreApi<Calibration> = createStore<Calibration>(() => ({
    status: "idle",
    taps: [],
    startTest: (target) => {
      if (activeTest !== undefined) return
      const sequence = startBeatSequence(services, {
        isAudible: target !== "screen",
        onStop: (reason) => endTest(STATUS_BY_STOP_REASON[reason]),
      })
      activeTest = { target, sequence }
      store.setState({ status: "running", taps: [] })
    },
    resetTest: () => endTest("idle"),
    recordTouch: (touchTimeMs) => {
      const timeMs = getTimeMs()
      const deliveryDelayMs = services.clock.getMonotonicMs() - touchTimeMs
      if (timeMs !== undefined) recordTap(timeMs - deliveryDelayMs)
    },
    processBuffer: (buffer) => {
      const timeMs = getTimeMs()
      if (timeMs === undefined) return
      detectClaps ??= createClapDetector()
      detectClaps(buffer, timeMs).forEach(recordTap)
    },
    getTimeMs,
  }))
  return store
}

export const getCalibrationStore = defineSingleton(createCalibrationStore)
