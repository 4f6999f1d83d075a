import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon"
import type { ErrorBoundaryProps } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"

import { UiProviders } from "./ui-providers"

/** The root error boundary. It replaces the root layout, so it brings its own providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  return (
    <UiProviders>
      <Screen>
        <EmptyState
          icon={Alert02Icon}
          title={t("errors.crash.title")}
          message={t("errors.crash.message")}
        >
          <Button label={t("common.retry")} onPress={() => void retry()} />
        </EmptyState>
      </Screen>
    </UiProviders>
  )
}
