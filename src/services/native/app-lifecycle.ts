import { AppState } from "react-native"

import { createEmitter } from "@/lib/emitter"

import type { AppLifecycle } from "../app-lifecycle"

export function createNativeAppLifecycle(): AppLifecycle {
  const changes = createEmitter<boolean>()
  let isForeground = AppState.currentState !== "background"

  // iOS reports "inactive" under a system prompt and on the way to the background.
  AppState.addEventListener("change", (state) => {
    const wasForeground = isForeground
    isForeground = state !== "background"
    if (isForeground !== wasForeground) changes.emit(isForeground)
  })

  return { isForeground: () => isForeground, subscribe: changes.subscribe }
}
