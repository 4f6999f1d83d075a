import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useFormatters } from "@/localization/formatters"
import { useServices } from "@/services/context"
import { useToday } from "@/services/use-today"

import { getLocalDate, parseWallTime } from "../local-date"
import { getRecoveryStore } from "../recovery-store"

/** Asks whether to count the time after the last heartbeat of a timer that ran in the background. */
export function InterruptedSessionDialog(): ReactNode {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const todayDate = getLocalDate(useToday())
  const { interruptedSessions, confirmSession } = useStore(getRecoveryStore(useServices()))
  if (interruptedSessions.length === 0) return null

  const [{ untilHeartbeat, untilPlannedEnd }] = interruptedSessions
  const startStyle = untilHeartbeat.localDate === todayDate ? "time" : "dateAndTime"
  return (
    <ConfirmDialog
      isOpen
      title={t("log.interrupted.title")}
      message={t("log.interrupted.message", {
        startTime: formatDate(parseWallTime(untilHeartbeat.endedAt), startStyle),
        endTime: formatDate(parseWallTime(untilPlannedEnd.endedAt), "time"),
      })}
      confirmLabel={t("log.interrupted.confirm")}
      cancelLabel={t("log.interrupted.decline")}
      onConfirm={() => void confirmSession(untilPlannedEnd)}
      onCancel={() => void confirmSession(untilHeartbeat)}
    />
  )
}
