import { createEmitter } from "@/lib/emitter"
import type { AppLifecycle } from "@/services/app-lifecycle"

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground: (isForeground: boolean) => void
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<boolean>()
  let isForeground = true

  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    setForeground: (isNowForeground) => {
      if (isNowForeground === isForeground) return
      isForeground = isNowForeground
      changes.emit(isForeground)
    },
  }
}
