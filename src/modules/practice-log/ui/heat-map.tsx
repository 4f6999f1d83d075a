import { isSameDay } from "date-fns/isSameDay"
import { isSameMonth } from "date-fns/isSameMonth"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { useFormatters } from "@/localization/formatters"
import { useServices } from "@/services/context"
import { useToday } from "@/services/use-today"

import { getHeatLevel, HEAT_THRESHOLDS_MIN, listMonthWeeks } from "../heat-map"
import { getLocalDate } from "../local-date"
import { type DayTotals, getDayTotal } from "../log-statistics"

const LEVEL_CLASS_NAMES = [
  { background: "bg-default dark:bg-surface", text: "text-muted" },
  { background: "bg-heat-1", text: "text-foreground" },
  { background: "bg-heat-2", text: "text-foreground" },
  { background: "bg-heat-3", text: "text-accent-foreground" },
  { background: "bg-heat-4", text: "text-background" },
]

interface HeatMapProps {
  dayTotals: DayTotals
  selectedDay: Date
  onSelect: (localDate: string) => void
}

/** The month of `selectedDay`, each day shaded by its total. */
export function HeatMap({ dayTotals, selectedDay, onSelect }: HeatMapProps): ReactNode {
  const { formatDate } = useFormatters()
  const todayEpochMs = useToday()
  const weeks = listMonthWeeks(selectedDay, useServices().device.getFirstWeekday())
  return (
    <View
      role="radiogroup"
      aria-label={formatDate(selectedDay, "monthAndYear")}
      className="-mx-2.5 min-[360px]:-mx-[3px]"
    >
      <View aria-hidden className="flex-row pb-0.5">
        {weeks[0].map((day) => (
          <Text key={day.getDay()} variant="detail" className="flex-1 text-center">
            {formatDate(day, "weekdayInitial")}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0].getTime()} className="flex-row">
          {week.map((day) => (
            <View key={day.getDay()} className="flex-1">
              {isSameMonth(day, selectedDay) && (
                <DayCell
                  day={day}
                  durationSec={getDayTotal(dayTotals, day)}
                  todayEpochMs={todayEpochMs}
                  isSelected={isSameDay(day, selectedDay)}
                  onPress={() => onSelect(getLocalDate(day))}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <Legend />
    </View>
  )
}

interface DayCellProps {
  day: Date
  durationSec: number
  todayEpochMs: number
  isSelected: boolean
  onPress: () => void
}

function DayCell({ day, durationSec, todayEpochMs, isSelected, onPress }: DayCellProps): ReactNode {
  const { t } = useTranslation()
  const { formatDate, formatDuration, formatNumber } = useFormatters()
  const { background, text } = LEVEL_CLASS_NAMES[getHeatLevel(durationSec)]
  const isToday = isSameDay(day, todayEpochMs)
  const isFilled = durationSec > 0 || isToday || day.getTime() < todayEpochMs
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t("log.figure", {
        label: formatDate(day, "weekdayAndDate"),
        value: durationSec > 0 ? formatDuration(durationSec) : t("log.noEntries"),
      })}
      onPress={onPress}
      className={cn(
        "h-[50px] rounded-[15px] border-2 border-transparent p-px",
        isToday && "border-track p-0.5",
        isSelected && "border-foreground p-0.5"
      )}
    >
      <View
        className={cn("flex-1 items-center justify-center rounded-[11px]", isFilled && background)}
      >
        <Text variant="label" maxFontSizeMultiplier={1.5} className={cn("text-[13px]", text)}>
          {formatNumber(day.getDate())}
        </Text>
      </View>
    </Touchable>
  )
}

function Legend(): ReactNode {
  const { t } = useTranslation()
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 px-1 pt-2">
      {HEAT_THRESHOLDS_MIN.map((minutes, thresholdIndex) => (
        <View key={minutes} className="flex-row items-center gap-1.5">
          <View
            className={cn("size-3 rounded-[4px]", LEVEL_CLASS_NAMES[thresholdIndex + 1].background)}
          />
          <Text variant="detail" className="text-[12px]">
            {t("log.threshold", { minutes })}
          </Text>
        </View>
      ))}
    </View>
  )
}
