import CompassIcon from "@hugeicons/core-free-icons/CompassIcon"
import { router } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState
        icon={CompassIcon}
        title={t("errors.notFound.title")}
        message={t("errors.notFound.message")}
      >
        <Button label={t("errors.notFound.action")} onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  )
}
