import Door01Icon from "@hugeicons/core-free-icons/Door01Icon"
import HourglassIcon from "@hugeicons/core-free-icons/HourglassIcon"
import UserGroupIcon from "@hugeicons/core-free-icons/UserGroupIcon"
import WifiDisconnected01Icon from "@hugeicons/core-free-icons/WifiDisconnected01Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { StackHeader } from "@/components/ui/header"

import type { Failure } from "../room-state"

const FAILURE_ICONS = {
  roomFull: UserGroupIcon,
  timeout: WifiDisconnected01Icon,
  refused: HourglassIcon,
  closed: Door01Icon,
}

interface FailureViewProps {
  /** An unknown code is shown beside its field instead. */
  failure: Exclude<Failure, "unknownCode">
  onRetry: () => void
  onDismiss: () => void
}

export function FailureView({ failure, onRetry, onDismiss }: FailureViewProps): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <StackHeader title={t("scoreDetail.ensemble")} />
      <EmptyState
        icon={FAILURE_ICONS[failure]}
        title={t(`ensemble.failures.${failure}.title`)}
        message={t(`ensemble.failures.${failure}.message`)}
      >
        {failure === "closed" ? (
          <Button label={t("common.done")} onPress={onDismiss} />
        ) : (
          <>
            <Button label={t("common.retry")} onPress={onRetry} />
            <Button label={t("common.cancel")} variant="link" onPress={onDismiss} />
          </>
        )}
      </EmptyState>
    </>
  )
}
