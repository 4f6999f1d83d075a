import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon"
import Moon02Icon from "@hugeicons/core-free-icons/Moon02Icon"
import { router } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { ActionSheet } from "@/components/ui/action-sheet"
import { useServices } from "@/services/context"

import { formatOutcome } from "../outcome-message"
import { getFocusStore } from "../store"
import { getFocusTriggers } from "../triggers"

/** Reports a failed stop trigger. Closing it leaves the stop pending, so it is tried again. */
export function StopFailureSheet(): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const { stopFailure, dismissStopFailure } = useStore(getFocusStore(services))
  return (
    <ActionSheet
      title={t("focusSetup.stopFailed")}
      isOpen={stopFailure !== undefined}
      onClose={dismissStopFailure}
      actions={[
        {
          icon: Moon02Icon,
          label: t("focusSetup.openGuide"),
          description: stopFailure && formatOutcome("stop", stopFailure, t),
          onPress: () => router.navigate("/focus-setup"),
        },
        {
          icon: CheckmarkCircle02Icon,
          label: t("focusSetup.alreadyOff"),
          onPress: getFocusTriggers(services).clearPendingStop,
        },
      ]}
    />
  )
}
