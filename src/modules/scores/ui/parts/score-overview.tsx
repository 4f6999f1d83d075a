import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Cover } from "@/components/cover/cover"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"

interface ScoreOverviewProps {
  title: string
  composer?: string
  measureCount: number
  tempoBpm: number
  fileName: string
}

export function ScoreOverview({
  title,
  composer,
  measureCount,
  tempoBpm,
  fileName,
}: ScoreOverviewProps): ReactNode {
  const { t } = useTranslation()
  const { formatTempo, joinDetails } = useFormatters()
  const details = [t("import.barCount", { count: measureCount }), formatTempo(tempoBpm), fileName]
  return (
    <View className="flex-row items-center gap-4">
      <Cover title={title} size={96} />
      <View className="flex-1 gap-0.5">
        <Text variant="title" numberOfLines={3}>
          {title}
        </Text>
        {composer !== undefined && (
          <Text numberOfLines={2} className="text-muted">
            {composer}
          </Text>
        )}
        <Text variant="detail" numberOfLines={3}>
          {joinDetails(details)}
        </Text>
      </View>
    </View>
  )
}
