import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon"
import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon"
import Fire02Icon from "@hugeicons/core-free-icons/Fire02Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/ui/card"
import { Icon, type IconData } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import type { ColorToken } from "@/components/ui/use-color"
import { useFormatters } from "@/localization/formatters"
import { useServices } from "@/services/context"
import { useToday } from "@/services/use-today"

import { calculateLogStatistics, type DayTotals } from "../log-statistics"

/** The streak and the totals of the current week and month. */
export function StatisticCards({ dayTotals }: { dayTotals: DayTotals }): ReactNode {
  const { t } = useTranslation()
  const { formatDuration } = useFormatters()
  const firstWeekday = useServices().device.getFirstWeekday()
  const statistics = calculateLogStatistics(dayTotals, useToday(), firstWeekday)
  return (
    <View className="flex-row flex-wrap gap-2">
      <StatisticCard
        icon={Fire02Icon}
        iconColor={statistics.streakDayCount > 0 ? "streak" : "muted"}
        label={t("log.streak")}
        value={t("log.days", { count: statistics.streakDayCount })}
      />
      <StatisticCard
        icon={Clock01Icon}
        label={t("log.thisWeek")}
        value={formatDuration(statistics.weekDurationSec)}
      />
      <StatisticCard
        icon={Calendar03Icon}
        label={t("log.thisMonth")}
        value={formatDuration(statistics.monthDurationSec)}
      />
    </View>
  )
}

interface StatisticCardProps {
  icon: IconData
  iconColor?: ColorToken
  label: string
  value: string
}

function StatisticCard({ icon, iconColor = "link", label, value }: StatisticCardProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Card
      accessible
      role="group"
      aria-label={t("log.figure", { label, value })}
      className="max-w-full min-w-[27%] grow px-2 py-2.5 min-[360px]:px-3"
    >
      <View className="self-start pt-0.5 pb-1">
        <Icon icon={icon} size={20} color={iconColor} />
      </View>
      <Text variant="title" className="text-[15px] leading-[26px] min-[360px]:text-[18px]">
        {value}
      </Text>
      <Text variant="detail" className="text-[12px] min-[360px]:text-[13px]">
        {label}
      </Text>
    </Card>
  )
}
