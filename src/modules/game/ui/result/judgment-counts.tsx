import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"
import { type Judgment, JUDGMENTS } from "@/music/judging/scoring"

import { JUDGMENT_TEXT_CLASS_NAMES } from "../judgment-colors"

export function JudgmentCounts({ counts }: { counts: Record<Judgment, number> }): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  return (
    <View role="list" className="flex-row flex-wrap gap-2">
      {JUDGMENTS.map((judgment) => (
        <Card
          key={judgment}
          accessible
          role="listitem"
          className="min-w-[30%] grow items-center px-2 py-2.5"
        >
          <Text variant="headline" className={JUDGMENT_TEXT_CLASS_NAMES[judgment]}>
            {formatNumber(counts[judgment])}
          </Text>
          <Text variant="detail">{t(`game.judgments.${judgment}`)}</Text>
        </Card>
      ))}
    </View>
  )
}
