import { useIsFocused } from "expo-router"
import { type ReactNode, useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"

import { useNotice } from "@/components/ui/use-notice"
import { StopFailureSheet } from "@/modules/focus-mode/ui/stop-failure-sheet"
import { MIN_SESSION_DURATION_SEC } from "@/modules/practice-log/practice-session"
import { InterruptedSessionDialog } from "@/modules/practice-log/ui/interrupted-session-dialog"

import { usePractice } from "../store"
import { SummarySheet } from "./summary-sheet"

/** What follows a practice session. It waits until the tabs show, so it never covers the music. */
export function PracticeOverlays(): ReactNode {
  const isFocused = useIsFocused()
  const isFinished = usePractice((state) => state.status === "finished")
  const isTooShort = usePractice((state) => state.elapsedSec < MIN_SESSION_DURATION_SEC)

  if (!isFocused) return null
  if (isFinished) return isTooShort ? <TooShortNotice /> : <SummarySheet />
  return (
    <>
      <InterruptedSessionDialog />
      <StopFailureSheet />
    </>
  )
}

function TooShortNotice(): null {
  const { t } = useTranslation()
  const showNotice = useNotice()
  const dismissSummary = usePractice((state) => state.dismissSummary)

  const reportTooShort = useEffectEvent(() => {
    showNotice({ title: t("practice.tooShort.title"), message: t("practice.tooShort.message") })
    dismissSummary()
  })
  useEffect(() => reportTooShort(), [])

  return null
}
