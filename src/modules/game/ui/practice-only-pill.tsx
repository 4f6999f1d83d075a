import HeadphoneOffIcon from "@hugeicons/core-free-icons/HeadphoneOffIcon"
import RepeatIcon from "@hugeicons/core-free-icons/RepeatIcon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { StatusPill } from "@/components/ui/status-pill"

import type { UnscoredReason } from "../run-state"

export function PracticeOnlyPill({ reason }: { reason: UnscoredReason }): ReactNode {
  const { t } = useTranslation()
  const icon = reason === "partial" ? RepeatIcon : HeadphoneOffIcon
  return <StatusPill icon={icon} tone="warning" label={t("game.practiceOnly")} />
}
