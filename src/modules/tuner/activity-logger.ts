import { type EndActivity, getSessionTracker } from "@/modules/practice-log/session-tracker"
import type { Services } from "@/services/services"

const IDLE_TIMEOUT_MS = 30_000

/** Logs the time from the first note to the last one before IDLE_TIMEOUT_MS without any. */
interface ActivityLogger {
  reportInput: (hasNote: boolean) => void
  endActivity: () => void
}

export function createActivityLogger(services: Services): ActivityLogger {
  const { clock } = services
  let endTrackedActivity: EndActivity | undefined
  let lastNoteTimeMs = 0

  function endActivity(): void {
    endTrackedActivity?.({ idleDurationMs: clock.getMonotonicMs() - lastNoteTimeMs })
    endTrackedActivity = undefined
  }

  function reportInput(hasNote: boolean): void {
    if (clock.getMonotonicMs() - lastNoteTimeMs > IDLE_TIMEOUT_MS) endActivity()
    if (!hasNote) return
    lastNoteTimeMs = clock.getMonotonicMs()
    endTrackedActivity ??= getSessionTracker(services).beginActivity("tuner")
  }

  return { reportInput, endActivity }
}
