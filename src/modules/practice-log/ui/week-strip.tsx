import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon"
import { isSameDay } from "date-fns/isSameDay"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"
import { useServices } from "@/services/context"
import { useToday } from "@/services/use-today"

import { getDayTotal, listWeekDays } from "../log-statistics"
import { useDayTotals } from "../queries"

/** The days of the current week, with a tick on each that has a session. */
export function WeekStrip(): ReactNode {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const { device } = useServices()
  const todayEpochMs = useToday()
  const dayTotals = useDayTotals().data
  const days = listWeekDays(todayEpochMs, device.getFirstWeekday()).map((day) => ({
    initial: formatDate(day, "weekdayInitial"),
    isToday: isSameDay(day, todayEpochMs),
    isPractised: dayTotals !== undefined && getDayTotal(dayTotals, day) > 0,
  }))

  return (
    <View
      accessible
      role="img"
      aria-label={t("log.practisedDays", { count: days.filter((day) => day.isPractised).length })}
      className="w-full max-w-[350px] flex-row self-center"
    >
      {days.map(({ initial, isToday, isPractised }, dayIndex) => (
        <View key={dayIndex} className="flex-1 items-center gap-1.5">
          <View
            className={cn(
              "size-8 items-center justify-center rounded-full bg-foreground/8",
              isToday && "border-2 border-link bg-transparent",
              isPractised && "border-0 bg-accent"
            )}
          >
            {isPractised && <Icon icon={Tick02Icon} size={18} color="accent-foreground" />}
          </View>
          <Text
            variant="detail"
            maxFontSizeMultiplier={1.4}
            className={cn(isToday && "font-semibold text-foreground")}
          >
            {initial}
          </Text>
        </View>
      ))}
    </View>
  )
}
