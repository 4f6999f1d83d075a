import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { ProgressBar } from "@/components/ui/progress-bar"
import { ScreenFooter } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"

interface SaveProgressProps {
  progress: number
  onCancel: () => void
}

export function SaveProgress({ progress, onCancel }: SaveProgressProps): ReactNode {
  const { t } = useTranslation()
  const { formatPercent } = useFormatters()
  return (
    <ScreenFooter>
      <View className="flex-1 gap-2 px-1">
        <View aria-hidden className="flex-row justify-between gap-2">
          <Text variant="label" className="shrink">
            {t("import.saving")}
          </Text>
          <Text variant="label" className="text-muted tabular-nums">
            {formatPercent(progress * 100)}
          </Text>
        </View>
        <ProgressBar label={t("import.saving")} progress={progress} />
      </View>
      <Button
        label={t("common.cancel")}
        variant="secondary"
        onPress={onCancel}
        className="max-w-[50%] min-w-[104px]"
      />
    </ScreenFooter>
  )
}
