import * as Linking from "expo-linking"
import { nanoid } from "nanoid/non-secure"
import { AppState } from "react-native"

import type { FocusTriggerOutcome } from "../focus-mode"
import { SHORTCUT_CALLBACK_URL } from "./system-urls"

/** The wait for a callback after the app is active again; its two events come in either order. */
const RETURN_TIMEOUT_MS = 1500
/** The wait for a callback while the app stays active, as it can beside Shortcuts on an iPad. */
const FOREGROUND_TIMEOUT_MS = 30_000

const CALLBACKS = [
  { parameter: "x-success", outcome: "succeeded" },
  { parameter: "x-cancel", outcome: "cancelled" },
  { parameter: "x-error", outcome: "shortcut_missing" },
] as const

function buildRunUrl(name: string, inputText: string | undefined, callbackUrl: string): string {
  // URLSearchParams would encode a space as "+", which Shortcuts reads literally.
  const parameters = [`name=${encodeURIComponent(name)}`]
  if (inputText !== undefined)
    parameters.push("input=text", `text=${encodeURIComponent(inputText)}`)
  for (const { parameter, outcome } of CALLBACKS) {
    parameters.push(`${parameter}=${encodeURIComponent(`${callbackUrl}/${outcome}`)}`)
  }
  return `shortcuts://x-callback-url/run-shortcut?${parameters.join("&")}`
}

function parseOutcome(url: string, callbackUrl: string): FocusTriggerOutcome | undefined {
  return CALLBACKS.find(({ outcome }) => url.startsWith(`${callbackUrl}/${outcome}`))?.outcome
}

/**
 * Runs the iOS Shortcut `name` by x-callback-url. It resolves only when the app is active again,
 * so the caller can run another Shortcut at once.
 */
export async function runShortcut(name: string, inputText?: string): Promise<FocusTriggerOutcome> {
  if (AppState.currentState === "background") return "unavailable"
  const callbackUrl = `${SHORTCUT_CALLBACK_URL}/${nanoid()}`

  return new Promise((resolve) => {
    let reportedOutcome: FocusTriggerOutcome | undefined
    let timerId = setTimeout(() => finishRun("cancelled"), FOREGROUND_TIMEOUT_MS)

    const urlSubscription = Linking.addEventListener("url", ({ url }) => {
      reportedOutcome ??= parseOutcome(url, callbackUrl)
      if (reportedOutcome && AppState.currentState === "active") finishRun(reportedOutcome)
    })

    const stateSubscription = AppState.addEventListener("change", (state) => {
      clearTimeout(timerId)
      if (state !== "active") return
      if (reportedOutcome) finishRun(reportedOutcome)
      else timerId = setTimeout(() => finishRun("cancelled"), RETURN_TIMEOUT_MS)
    })

    function finishRun(outcome: FocusTriggerOutcome): void {
      clearTimeout(timerId)
      urlSubscription.remove()
      stateSubscription.remove()
      resolve(outcome)
    }

    Linking.openURL(buildRunUrl(name, inputText, callbackUrl)).catch(() => finishRun("unavailable"))
  })
}
