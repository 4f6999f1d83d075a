import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"

import { useColor } from "./use-color"

export function LoadingState(): ReactNode {
  const { t } = useTranslation()
  const color = useColor("muted")
  return (
    <View className="flex-1 items-center justify-center p-8">
      <ActivityIndicator aria-label={t("common.loading")} size="large" color={color} />
    </View>
  )
}
