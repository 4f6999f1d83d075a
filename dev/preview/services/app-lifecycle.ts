import { createEmitter } from "@/lib/emitter"
import type { AppLifecycle } from "@/services/app-lifecycle"

export interface PreviewAppLifecycle extends AppLifecycle {
  /** Reports leaving the app and returning, as a user does to change a permission. */
  emitAppSwitch: () => void
}

/** Treats a hidden browser tab as the background. */
export function createPreviewAppLifecycle(): PreviewAppLifecycle {
  const changes = createEmitter<boolean>()
  document.addEventListener("visibilitychange", () => changes.emit(!document.hidden))

  return {
    isForeground: () => !document.hidden,
    subscribe: changes.subscribe,
    emitAppSwitch: () => {
      changes.emit(false)
      // A separate task lets React render the background state in between.
      setTimeout(() => changes.emit(true))
    },
  }
}
