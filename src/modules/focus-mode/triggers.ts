import { z } from "zod"
import { createStore, type StoreApi } from "zustand/vanilla"

import type { FocusTriggerOutcome } from "@/services/focus-mode"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"
import { createPreferenceStore } from "@/storage/preference-store"

const PENDING_STOP_FORMAT = {
  name: "focus-mode",
  version: 1,
  schema: z.object({ isStopPending: z.boolean() }),
}

/** The two triggers, with a record of their effect that outlives the process. */
interface FocusTriggers {
  /** `isSilenced` is true from a start that succeeded until the next trigger. */
  statusStore: StoreApi<{ isSilenced: boolean }>
  fireStart: (durationMin: number) => Promise<FocusTriggerOutcome>
  fireStop: () => Promise<FocusTriggerOutcome>
  isFiring: () => boolean
  /** True while a start may have silenced the phone and no stop has succeeded since. */
  isStopPending: () => boolean
  loadPendingStop: () => Promise<void>
  /** For a user who has turned Do Not Disturb off in the system. */
  clearPendingStop: () => void
}

function createFocusTriggers(services: Services): FocusTriggers {
  const { focusMode } = services
  const pendingStopStore = createPreferenceStore(services, PENDING_STOP_FORMAT, {
    isStopPending: false,
  })
  const statusStore = createStore(() => ({ isSilenced: false }))
  let isFiring = false

  const isStopPending = (): boolean => pendingStopStore.getState().isStopPending
  const clearPendingStop = (): void => pendingStopStore.updateValues({ isStopPending: false })

  async function runTrigger(
    fireTrigger: () => Promise<FocusTriggerOutcome>
  ): Promise<FocusTriggerOutcome> {
    statusStore.setState({ isSilenced: false })
    isFiring = true
    try {
      return await fireTrigger()
    } finally {
      isFiring = false
    }
  }

  async function fireStart(durationMin: number): Promise<FocusTriggerOutcome> {
    const isEarlierStopPending = isStopPending()
    // Stored first, because the app can die while Shortcuts is in the foreground.
    pendingStopStore.updateValues({ isStopPending: true })
    await pendingStopStore.waitUntilSaved()

    const outcome = await runTrigger(() => focusMode.fireStartTrigger(durationMin))
    statusStore.setState({ isSilenced: outcome === "succeeded" })
    // A cancelled Shortcut may already have run its Set Focus action.
    const hasNoEffect = outcome !== "succeeded" && outcome !== "cancelled"
    if (hasNoEffect && !isEarlierStopPending) clearPendingStop()
    return outcome
  }

  async function fireStop(): Promise<FocusTriggerOutcome> {
    const outcome = await runTrigger(focusMode.fireStopTrigger)
    if (outcome === "succeeded") clearPendingStop()
    return outcome
  }

  return {
    statusStore,
    fireStart,
    fireStop,
    isFiring: () => isFiring,
    isStopPending,
    loadPendingStop: pendingStopStore.loadValues,
    clearPendingStop,
  }
}

export const getFocusTriggers = defineSingleton(createFocusTriggers)
