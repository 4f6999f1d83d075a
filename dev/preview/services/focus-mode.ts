import { millisecondsInMinute } from "date-fns/constants"

import type { FocusMode, FocusPlatform, FocusTriggerOutcome } from "@/services/focus-mode"

import type { PreviewStore } from "../store"

const END_TIME_KEY = "preview:do-not-disturb-end"

const FAILURE_OUTCOMES: Record<FocusPlatform, FocusTriggerOutcome> = {
  ios: "shortcut_missing",
  android: "access_denied",
}

/** Simulates Do Not Disturb. As on a phone, it outlasts a restart and ends at the planned time. */
export function createPreviewFocusMode(store: PreviewStore): FocusMode {
  let endTimerId: number | undefined

  function setEndTime(endEpochMs: number): void {
    const remainingMs = endEpochMs - Date.now()
    sessionStorage.setItem(END_TIME_KEY, String(endEpochMs))
    store.setState({ isDoNotDisturbOn: remainingMs > 0 })
    window.clearTimeout(endTimerId)
    if (remainingMs > 0) endTimerId = window.setTimeout(() => setEndTime(0), remainingMs)
  }

  async function fireTrigger(endEpochMs: number): Promise<FocusTriggerOutcome> {
    const { focusTrigger, os } = store.getState().switches
    if (focusTrigger === "fails") return FAILURE_OUTCOMES[os]
    setEndTime(endEpochMs)
    return "succeeded"
  }

  setEndTime(Number(sessionStorage.getItem(END_TIME_KEY)))

  return {
    platform: store.getState().switches.os,
    fireStartTrigger: (durationMin) => fireTrigger(Date.now() + durationMin * millisecondsInMinute),
    fireStopTrigger: () => fireTrigger(0),
    openSystemScreen: async (screen) => store.setState({ lastSystemScreen: screen }),
  }
}
