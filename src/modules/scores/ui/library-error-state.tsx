import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"

/** Shown when the storage that holds the records cannot be read at all. */
export function LibraryErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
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
