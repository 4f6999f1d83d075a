import { startOfDay } from "date-fns/startOfDay"
import { useSyncExternalStore } from "react"

import type { Unsubscribe } from "@/lib/emitter"

import { useServices } from "./context"

const CHECK_INTERVAL_MS = 60_000

/** Returns the start of the local day in epoch milliseconds, and renders again when it changes. */
export function useToday(): number {
  const { appLifecycle, clock } = useServices()

  function subscribeToDayChanges(listener: () => void): Unsubscribe {
    const cancelTimer = clock.setInterval(listener, CHECK_INTERVAL_MS)
    const unsubscribeFromLifecycle = appLifecycle.subscribe(listener)
    return () => {
      cancelTimer()
      unsubscribeFromLifecycle()
    }
  }

  return useSyncExternalStore(subscribeToDayChanges, () => startOfDay(clock.getEpochMs()).getTime())
}
