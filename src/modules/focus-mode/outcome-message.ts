import type { TFunction } from "i18next"

import {
  type FocusTriggerOutcome,
  START_SHORTCUT_NAME,
  STOP_SHORTCUT_NAME,
} from "@/services/focus-mode"

const SHORTCUT_NAMES = { start: START_SHORTCUT_NAME, stop: STOP_SHORTCUT_NAME }

export type TriggerType = keyof typeof SHORTCUT_NAMES

export function formatOutcome(
  trigger: TriggerType,
  outcome: FocusTriggerOutcome,
  t: TFunction
): string {
  return t(`focusSetup.outcomes.${outcome}`, { name: SHORTCUT_NAMES[trigger] })
}
