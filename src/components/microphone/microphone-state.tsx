import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon"
import MicOff01Icon from "@hugeicons/core-free-icons/MicOff01Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { LoadingState } from "@/components/ui/loading-state"
import { useServices } from "@/services/context"

import type { MicrophoneCapture } from "./capture-store"

/** Fills a screen that needs the microphone and does not have it, with the way to get it. */
export function MicrophoneState({ capture }: { capture: MicrophoneCapture }): ReactNode {
  const { t } = useTranslation()
  const { device } = useServices()
  const { status, requestAccess } = capture

  if (status === "idle" || status === "capturing") return <LoadingState />
  if (status === "undetermined") {
    return (
      <EmptyState
        icon={Mic01Icon}
        title={t("microphone.undetermined.title")}
        message={t("permissions.microphone")}
      >
        <Button label={t("microphone.undetermined.action")} onPress={() => void requestAccess()} />
      </EmptyState>
    )
  }
  return (
    <EmptyState
      icon={MicOff01Icon}
      title={t(`microphone.${status}.title`)}
      message={t(`microphone.${status}.message`)}
    >
      {status === "unavailable" && (
        <Button label={t("common.retry")} onPress={() => void requestAccess()} />
      )}
      <Button
        label={t("common.openSettings")}
        variant={status === "denied" ? "primary" : "link"}
        onPress={() => void device.openAppSettings()}
      />
    </EmptyState>
  )
}
