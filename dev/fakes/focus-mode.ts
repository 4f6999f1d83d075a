import type {
  FocusMode,
  FocusPlatform,
  FocusSystemScreen,
  FocusTriggerOutcome,
} from "@/services/focus-mode"

type FiredTrigger = { type: "start"; durationMin: number } | { type: "stop" }

export interface FakeFocusMode extends FocusMode {
  /** Every fired trigger, oldest first, whatever its outcome. */
  triggers: FiredTrigger[]
  openedScreens: FocusSystemScreen[]
  /** True when the last trigger that succeeded was a start. */
  isDoNotDisturbOn: () => boolean
  /** Sets the outcome of every later trigger. It starts as "succeeded". */
  setOutcome: (outcome: FocusTriggerOutcome) => void
}

export function createFakeFocusMode(platform: FocusPlatform = "ios"): FakeFocusMode {
  const triggers: FiredTrigger[] = []
  const openedScreens: FocusSystemScreen[] = []
  let outcome: FocusTriggerOutcome = "succeeded"
  let isDoNotDisturbOn = false

  async function fireTrigger(trigger: FiredTrigger): Promise<FocusTriggerOutcome> {
    triggers.push(trigger)
    if (outcome === "succeeded") isDoNotDisturbOn = trigger.type === "start"
    return outcome
  }

  return {
    platform,
    fireStartTrigger: (durationMin) => fireTrigger({ type: "start", durationMin }),
    fireStopTrigger: () => fireTrigger({ type: "stop" }),
    openSystemScreen: async (screen) => {
      openedScreens.push(screen)
    },
    triggers,
    openedScreens,
    isDoNotDisturbOn: () => isDoNotDisturbOn,
    setOutcome: (nextOutcome) => {
      outcome = nextOutcome
    },
  }
}
