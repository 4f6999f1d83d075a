import { millisecondsInMinute, millisecondsInSecond, secondsInMinute } from "date-fns/constants"
import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds"
import { useStore } from "zustand"
import { createStore, type StoreApi } from "zustand/vanilla"

import type { Unsubscribe } from "@/lib/emitter"
import { getFocusStore } from "@/modules/focus-mode/store"
import { type EndActivity, getSessionTracker } from "@/modules/practice-log/session-tracker"
import { getSteadyClock } from "@/modules/practice-log/steady-clock"
import { getSettingsStore } from "@/modules/settings/store"
import { playChime } from "@/playback/chime"
import { useServices } from "@/services/context"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"

/** A timer that reached zero longer ago than this, in a suspended app, ends without a chime. */
const MAX_CHIME_DELAY_MS = 60_000

interface PracticeState {
  /** "finished" lasts until the user has seen the summary. */
  status: "idle" | "running" | "finished"
  /** The length of the next run. */
  timerMin: number
  /** Whole seconds of the current run, or of the latest one. */
  plannedSec: number
  elapsedSec: number
  setTimer: (timerMin: number) => void
  startPractice: () => void
  stopPractice: () => void
  dismissSummary: () => void
}

interface PracticeRun {
  /** On the steady clock. */
  startMs: number
  plannedMs: number
  endActivity: EndActivity
  releaseSilence: Unsubscribe
  releaseWakeLock: Unsubscribe
  cancelTick?: Unsubscribe
}

function createPracticeStore(services: Services): StoreApi<PracticeState> {
  const { appLifecycle, clock, device } = services
  const { getTimeMs } = getSteadyClock(services)
  const { requestSilence } = getFocusStore(services).getState()
  const settingsStore = getSettingsStore(services)
  let run: PracticeRun | undefined

  function startPractice(): void {
    if (run !== undefined) return
    const plannedMinutes = store.getState().timerMin
    // The activity begins first, so it has reached its planned end when this timer does.
    const endActivity = getSessionTracker(services).beginActivity("practice", plannedMinutes)
    const startMs = getTimeMs()
    store.setState({
      status: "running",
      plannedSec: plannedMinutes * secondsInMinute,
      elapsedSec: 0,
    })
    run = {
      startMs,
      plannedMs: plannedMinutes * millisecondsInMinute,
      endActivity,
      releaseSilence: requestSilence(
        () => plannedMinutes - (getTimeMs() - startMs) / millisecondsInMinute
      ),
      // A phone that locked itself would be suspended, and could not chime.
      releaseWakeLock: device.keepScreenAwake(),
    }
    updateTimer()
  }

  function stopPractice(): void {
    if (run === undefined) return
    const elapsedMs = Math.min(getTimeMs() - run.startMs, run.plannedMs)
    run.cancelTick?.()
    run.endActivity()
    run.releaseSilence()
    run.releaseWakeLock()
    run = undefined
    store.setState({ status: "finished", elapsedSec: millisecondsToSeconds(elapsedMs) })
  }

  function updateTimer(): void {
    if (run === undefined) return
    run.cancelTick?.()
    const elapsedMs = getTimeMs() - run.startMs
    const overdueMs = elapsedMs - run.plannedMs
    if (overdueMs < 0) {
      const nextSecondDelayMs = millisecondsInSecond - (elapsedMs % millisecondsInSecond)
      run.cancelTick = clock.setTimeout(updateTimer, nextSecondDelayMs)
      store.setState({ elapsedSec: millisecondsToSeconds(elapsedMs) })
      return
    }
    stopPractice()
    if (overdueMs > MAX_CHIME_DELAY_MS) return
    playChime(services)
    device.triggerHaptic("success")
  }

  const store = createStore<PracticeState>()((set) => ({
    status: "idle",
    timerMin: settingsStore.getState().defaultTimerMin,
    plannedSec: 0,
    elapsedSec: 0,
    setTimer: (timerMin) => set({ timerMin }),
    startPractice,
    stopPractice,
    dismissSummary: () => {
      if (run === undefined) set({ status: "idle" })
    },
  }))

  appLifecycle.subscribe(updateTimer)
  settingsStore.subscribe(({ defaultTimerMin }, previous) => {
    if (defaultTimerMin !== previous.defaultTimerMin) store.setState({ timerMin: defaultTimerMin })
  })

  return store
}

export const getPracticeStore = defineSingleton(createPracticeStore)

export function usePractice<Value>(selectValue: (state: PracticeState) => Value): Value {
  return useStore(getPracticeStore(useServices()), selectValue)
}
