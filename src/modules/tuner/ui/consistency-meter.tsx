import { range } from "es-toolkit/math"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"

import { useTuner } from "../store"

const SEGMENT_COUNT = 25

export function ConsistencyMeter(): ReactNode {
  const { t } = useTranslation()
  return (
    <Card accessible className="gap-2 py-3">
      <View className="flex-row justify-between gap-3">
        <Text variant="strong" className="shrink">
          {t("tuner.consistency")}
        </Text>
        <ConsistencyValue />
      </View>
      <ConsistencyBar />
      <Text variant="detail">{t("tuner.consistencyHint")}</Text>
    </Card>
  )
}

function ConsistencyValue(): ReactNode {
  const { formatNumber } = useFormatters()
  const consistency = useTuner((state) => state.measurement?.consistency)
  if (consistency === undefined) return null
  return (
    <Text variant="strong" className="tabular-nums">
      {formatNumber(consistency)}
    </Text>
  )
}

function ConsistencyBar(): ReactNode {
  const filledCount = useTuner(({ measurement }) =>
    Math.round(((measurement?.consistency ?? 0) / 100) * SEGMENT_COUNT)
  )
  return (
    <View className="h-3.5 flex-row gap-[3px]">
      {range(SEGMENT_COUNT).map((index) => (
        <View
          key={index}
          className={`flex-1 rounded-[3px] ${index < filledCount ? "bg-link" : "bg-border"}`}
        />
      ))}
    </View>
  )
}
