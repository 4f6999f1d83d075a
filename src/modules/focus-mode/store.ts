import { createStore, type StoreApi } from "zustand/vanilla"

import type { Unsubscribe } from "@/lib/emitter"
import { createSerialQueue } from "@/lib/serial-queue"
import { getSettingsStore } from "@/modules/settings/store"
import type { FocusTriggerOutcome } from "@/services/focus-mode"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"

import { getFocusTriggers } from "./triggers"

type FocusFailure = Exclude<FocusTriggerOutcome, "succeeded">

interface FocusState {
  /** Why the latest request did not silence the phone. */
  startFailure: FocusFailure | undefined
  /** Why the phone may still be silenced. */
  stopFailure: FocusFailure | undefined
  /** Silences the phone, once setup is done, until the returned function is called. */
  requestSilence: (getRemainingMin: () => number) => Unsubscribe
  /** Records that the start trigger of the current request succeeded before a reload. */
  confirmSilence: () => void
  /** Defers every automatic trigger until the returned function is called. Calls can overlap. */
  deferTriggers: () => Unsubscribe
  /** Runs a `task` that fires triggers itself, then restores the silence of a current request. */
  runExclusiveTask: (task: () => Promise<void>) => Promise<void>
  /** Marks setup as done, and tries again to serve a current request. */
  completeSetup: () => void
  /** Carries out a stop that an earlier process left pending, without waiting for its outcome. */
  restoreState: () => Promise<void>
  dismissStopFailure: () => void
}

function getFailure(outcome: FocusTriggerOutcome): FocusFailure | undefined {
  return outcome === "succeeded" ? undefined : outcome
}

/** Decides when the triggers fire. */
function createFocusStore(services: Services): StoreApi<FocusState> {
  const { appLifecycle } = services
  const settingsStore = getSettingsStore(services)
  const triggers = getFocusTriggers(services)
  const enqueueTask = createSerialQueue()
  const deferrals = new Set<symbol>()
  let request: { getRemainingMin: () => number } | undefined
  /** True while a change waits for its one attempt. A failed attempt is never repeated by itself. */
  let isAttemptDue = false

  async function fireDueTrigger(): Promise<void> {
    const isAllowed =
      settingsStore.getState().focusSetupDone && appLifecycle.isForeground() && deferrals.size === 0
    if (!isAttemptDue || !isAllowed) return
    isAttemptDue = false

    if (request !== undefined) {
      const outcome = await triggers.fireStart(request.getRemainingMin())
      store.setState({ startFailure: getFailure(outcome), stopFailure: undefined })
    } else if (triggers.isStopPending()) {
      store.setState({ stopFailure: getFailure(await triggers.fireStop()) })
    }
  }

  function scheduleAttempt(): void {
    isAttemptDue = true
    void enqueueTask(fireDueTrigger)
  }

  const store = createStore<FocusState>()((set) => ({
    startFailure: undefined,
    stopFailure: undefined,
    requestSilence: (getRemainingMin) => {
      request = { getRemainingMin }
      set({ startFailure: undefined })
      scheduleAttempt()
      return () => {
        request = undefined
        scheduleAttempt()
      }
    },
    confirmSilence: () => {
      isAttemptDue = false
      triggers.statusStore.setState({ isSilenced: true })
    },
    deferTriggers: () => {
      const deferral = Symbol("deferral")
      deferrals.add(deferral)
      return () => {
        deferrals.delete(deferral)
        void enqueueTask(fireDueTrigger)
      }
    },
    runExclusiveTask: async (task) => {
      await enqueueTask(task)
      if (request !== undefined) scheduleAttempt()
    },
    completeSetup: () => {
      settingsStore.updateValues({ focusSetupDone: true })
      set({ startFailure: undefined })
      if (!triggers.statusStore.getState().isSilenced) scheduleAttempt()
    },
    restoreState: async () => {
      await triggers.loadPendingStop()
      if (request === undefined) scheduleAttempt()
    },
    dismissStopFailure: () => set({ stopFailure: undefined }),
  }))

  // On iOS a trigger itself ends with a return to the foreground, which must not repeat it.
  appLifecycle.subscribe((isForeground) => {
    if (!isForeground || triggers.isFiring()) return
    if (request === undefined || isAttemptDue) scheduleAttempt()
  })

  return store
}

export const getFocusStore = defineSingleton(createFocusStore)
