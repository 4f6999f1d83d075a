import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "./button"
import { EmptyState } from "./empty-state"

/** Shown when a read from storage fails, which says nothing about the stored data. */
export function ReadErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={Alert02Icon}
      title={t("errors.crash.title")}
      message={t("errors.crash.message")}
    >
      <Button label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  )
}
