import { playChime } from "@/playback/chime"
import type { FocusTriggerOutcome } from "@/services/focus-mode"
import type { Services } from "@/services/services"

import type { TriggerType } from "./outcome-message"
import { getFocusStore } from "./store"
import { getFocusTriggers } from "./triggers"

/** The system ends the silence after this time if the stop trigger fails. */
const TEST_SILENCE_DURATION_MIN = 1
/** Long enough to see the system's indicator and to hear that media stays audible. */
const TRIGGER_INTERVAL_MS = 1500

export type TestOutcomes = Partial<Record<TriggerType, FocusTriggerOutcome>>

/** Fires the start trigger and then the stop trigger, reporting the outcomes after each. */
export function runTriggerTest(
  services: Services,
  onOutcomes: (outcomes: TestOutcomes) => void
): Promise<void> {
  const triggers = getFocusTriggers(services)
  const { runExclusiveTask } = getFocusStore(services).getState()
  return runExclusiveTask(async () => {
    const start = await triggers.fireStart(TEST_SILENCE_DURATION_MIN)
    onOutcomes({ start })
    if (start === "succeeded") {
      playChime(services)
      await new Promise<void>((resolve) => services.clock.setTimeout(resolve, TRIGGER_INTERVAL_MS))
    }
    onOutcomes({ start, stop: await triggers.fireStop() })
  })
}
