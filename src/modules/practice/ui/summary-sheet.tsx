import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"
import { useDayTotals } from "@/modules/practice-log/queries"
import { StatisticCards } from "@/modules/practice-log/ui/statistic-cards"
import { WeekStrip } from "@/modules/practice-log/ui/week-strip"

import { usePractice } from "../store"

/** Opens when it is mounted, and dismisses the summary once it has left the screen. */
export function SummarySheet(): ReactNode {
  const { t } = useTranslation()
  const { formatDuration } = useFormatters()
  const { elapsedSec, plannedSec, dismissSummary } = usePractice((state) => state)
  const dayTotals = useDayTotals().data
  const [isOpen, setIsOpen] = useState(true)
  return (
    <Sheet
      title={t(
        elapsedSec === plannedSec ? "practice.summary.completed" : "practice.summary.stopped"
      )}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onDismissed={dismissSummary}
    >
      <View className="gap-5 px-4 pt-2">
        <View accessible className="items-center">
          <Text variant="detail">{t("practice.focusTime")}</Text>
          <Text variant="numeral" numberOfLines={1} adjustsFontSizeToFit>
            {formatDuration(elapsedSec)}
          </Text>
        </View>
        <WeekStrip />
        {dayTotals && <StatisticCards dayTotals={dayTotals} />}
        <Button label={t("common.done")} onPress={() => setIsOpen(false)} />
      </View>
    </Sheet>
  )
}
