import { millisecondsInMinute, millisecondsInSecond, secondsInMinute } from "date-fns/constants"
import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds"
import { useStore } from "zustand"
import { createStore, type StoreApi } from "zustand/vanilla"

import type { Unsubscribe } from "@/lib/emitter"
import { getFocusStore } from "@/modules/focus-mode/store"
import { getFocusTriggers } from "@/modules/focus-mode/triggers"
import { getElapsedClock } from "@/modules/practice-log/elapsed-clock"
import { resizeSession } from "@/modules/practice-log/practice-session"
import { type EndActivity, getSessionTracker } from "@/modules/practice-log/session-tracker"
import { getSettingsStore } from "@/modules/settings/store"
import { playChime } from "@/playback/chime"
import { getAppReloader } from "@/services/app-reloader"
import { useServices } from "@/services/context"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"

import { type ReloadSnapshot, writeSnapshot } from "./reload-snapshot"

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
  resumePractice: (snapshot: ReloadSnapshot) => void
  stopPractice: () => void
  dismissSummary: () => void
}

interface PracticeRun {
  /** On the elapsed clock. */
  startMs: number
  plannedMs: number
  endActivity: EndActivity
  releaseSilence: Unsubscribe
  releaseWakeLock: Unsubscribe
  cancelTick?: Unsubscribe
}

function createPracticeStore(services: Services): StoreApi<PracticeState> {
  const { appLifecycle, clock, device } = services
  const { getTimeMs } = getElapsedClock(services)
  const { requestSilence, confirmSilence } = getFocusStore(services).getState()
  const tracker = getSessionTracker(services)
  const settingsStore = getSettingsStore(services)
  let run: PracticeRun | undefined

  function startPractice(): void {
    if (run !== undefined) return
    const plannedMinutes = store.getState().timerMin
    // The activity begins first, so it has reached its planned end when this timer does.
    const endActivity = tracker.beginActivity("practice", plannedMinutes)
    startTimer(plannedMinutes, getTimeMs(), endActivity)
  }

  async function saveSnapshot(): Promise<void> {
    const session = tracker.getOpenSession()
    if (run === undefined || session === undefined) return
    await writeSnapshot(services, {
      session,
      elapsedMs: getTimeMs() - run.startMs,
      savedEpochMs: clock.getEpochMs(),
      isSilenced: getFocusTriggers(services).statusStore.getState().isSilenced,
    })
  }

  function resumePractice({
    session,
    savedEpochMs,
    isSilenced,
    ...snapshot
  }: ReloadSnapshot): void {
    const reloadDurationMs = clock.getEpochMs() - savedEpochMs
    const elapsedMs = snapshot.elapsedMs + reloadDurationMs
    const durationSec = session.durationSec + millisecondsToSeconds(reloadDurationMs)
    const endActivity = tracker.resumeSession(resizeSession(session, durationSec), elapsedMs)
    startTimer(session.plannedMinutes, getTimeMs() - elapsedMs, endActivity)
    if (isSilenced && run !== undefined) confirmSilence()
  }

  function startTimer(plannedMinutes: number, startMs: number, endActivity: EndActivity): void {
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
    resumePractice,
    stopPractice,
    dismissSummary: () => {
      if (run === undefined) set({ status: "idle" })
    },
  }))

  appLifecycle.subscribe(updateTimer)
  getAppReloader(services).addPreparation(saveSnapshot)
  settingsStore.subscribe(({ defaultTimerMin }, previous) => {
    if (defaultTimerMin !== previous.defaultTimerMin) store.setState({ timerMin: defaultTimerMin })
  })

  return store
}

export const getPracticeStore = defineSingleton(createPracticeStore)

export function usePractice<Value>(selectValue: (state: PracticeState) => Value): Value {
  return useStore(getPracticeStore(useServices()), selectValue)
}
