import { attemptAsync } from "es-toolkit/util"
import { createStore, type StoreApi } from "zustand/vanilla"

import { createEmitter, type Unsubscribe } from "@/lib/emitter"
import type { MicrophoneBuffer } from "@/services/microphone"
import type { Services } from "@/services/services"

/** "idle": closed, in the background or still opening. "unavailable": no input could be opened. */
type CaptureStatus = "idle" | "undetermined" | "denied" | "unavailable" | "capturing"

export interface MicrophoneCapture {
  status: CaptureStatus
  /** Captures whenever the app is in the foreground, until the returned function is called. */
  open: () => Unsubscribe
  /** Shows the system prompt if it is still due, then tries to capture again. */
  requestAccess: () => Promise<void>
  subscribeToBuffers: (listener: (buffer: MicrophoneBuffer) => void) => Unsubscribe
}

const INPUT_CHECK_INTERVAL_MS = 1000
/** More than one, because a timer can run ahead of the buffers that queued during a JS stall. */
const MAX_EMPTY_CHECK_COUNT = 3

export function createCaptureStore(services: Services): StoreApi<MicrophoneCapture> {
  const { microphone, appLifecycle, clock } = services
  const buffers = createEmitter<MicrophoneBuffer>()
  let isOpen = false
  /** Identifies the latest start, so that a superseded one discards its outcome. */
  let attemptId = 0
  let stopInput: Unsubscribe | undefined

  /** A call or a route change can end the input without an error, so missing buffers restart it. */
  async function startMonitoredInput(): Promise<Unsubscribe> {
    let emptyCheckCount = 0
    const stopCapture = await microphone.startCapture((buffer) => {
      emptyCheckCount = 0
      buffers.emit(buffer)
    })
    const cancelChecks = clock.setInterval(() => {
      emptyCheckCount += 1
      if (emptyCheckCount >= MAX_EMPTY_CHECK_COUNT) void restartCapture()
    }, INPUT_CHECK_INTERVAL_MS)
    return () => {
      cancelChecks()
      stopCapture()
    }
  }

  async function startCapture(currentAttemptId: number): Promise<CaptureStatus> {
    const permission = await microphone.getPermission()
    if (permission !== "granted") return permission
    if (currentAttemptId !== attemptId) return "idle"
    const stop = await startMonitoredInput()
    if (currentAttemptId === attemptId) stopInput = stop
    else stop()
    return "capturing"
  }

  async function restartCapture(): Promise<void> {
    const currentAttemptId = ++attemptId
    stopInput?.()
    stopInput = undefined
    if (!isOpen || !appLifecycle.isForeground()) {
      if (store.getState().status === "capturing") store.setState({ status: "idle" })
      return
    }
    const [, status] = await attemptAsync(() => startCapture(currentAttemptId))
    if (currentAttemptId === attemptId) store.setState({ status: status ?? "unavailable" })
  }

  const store = createStore<MicrophoneCapture>(() => ({
    status: "idle",
    open: () => {
      isOpen = true
      const unsubscribe = appLifecycle.subscribe(() => void restartCapture())
      void restartCapture()
      return () => {
        isOpen = false
        unsubscribe()
        void restartCapture()
      }
    },
    requestAccess: async () => {
      await microphone.requestPermission()
      await restartCapture()
    },
    subscribeToBuffers: buffers.subscribe,
  }))
  return store
}
