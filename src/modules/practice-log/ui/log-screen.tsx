import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon"
import { parseISO } from "date-fns/parseISO"
import { router } from "expo-router"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { TabHeader } from "@/components/ui/header"
import { LoadingState } from "@/components/ui/loading-state"
import { ReadErrorState } from "@/components/ui/read-error-state"
import { Screen, ScreenContent } from "@/components/ui/screen"
import type { GameResult } from "@/modules/results/game-result"
import { useResults } from "@/modules/results/queries"
import { useToday } from "@/services/use-today"

import { getLocalDate } from "../local-date"
import type { DayTotals } from "../log-statistics"
import { findAdjacentMonthDate } from "../month-navigation"
import { useDayTotals } from "../queries"
import { DaySection } from "./day-section"
import { HeatMap } from "./heat-map"
import { MonthHeader } from "./month-header"
import { StatisticCards } from "./statistic-cards"

export function LogScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen>
      <TabHeader title={t("tabs.log")} />
      <LogContent />
    </Screen>
  )
}

function LogContent(): ReactNode {
  const { t } = useTranslation()
  const totalsQuery = useDayTotals()
  const resultsQuery = useResults()

  if (totalsQuery.isError || resultsQuery.isError) {
    return (
      <ReadErrorState
        onRetry={() => void Promise.all([totalsQuery.refetch(), resultsQuery.refetch()])}
      />
    )
  }
  if (totalsQuery.isPending || resultsQuery.isPending) return <LoadingState />
  if (totalsQuery.data.size === 0 && resultsQuery.data.length === 0) {
    return (
      <EmptyState
        icon={Calendar03Icon}
        title={t("log.empty.title")}
        message={t("log.empty.message")}
      >
        <Button label={t("errors.notFound.action")} onPress={() => router.navigate("/")} />
      </EmptyState>
    )
  }
  return <LogHistory dayTotals={totalsQuery.data} results={resultsQuery.data} />
}

interface LogHistoryProps {
  dayTotals: DayTotals
  results: readonly GameResult[]
}

function LogHistory({ dayTotals, results }: LogHistoryProps): ReactNode {
  const todayDate = getLocalDate(useToday())
  // Undefined stands for today, so that the selection follows it past midnight.
  const [chosenDate, setChosenDate] = useState<string>()
  const selectedDate = chosenDate ?? todayDate
  const selectedDay = parseISO(selectedDate)
  const entryDates = [...dayTotals.keys(), ...results.map((result) => result.localDate)]
  const calendarDates = { selectedDate, todayDate, entryDates }

  function selectDate(localDate: string | undefined): void {
    setChosenDate(localDate === todayDate ? undefined : localDate)
  }

  return (
    <ScreenContent className="gap-3">
      <StatisticCards dayTotals={dayTotals} />
      <View className="gap-2">
        <MonthHeader
          selectedDay={selectedDay}
          previousDate={findAdjacentMonthDate(calendarDates, -1)}
          nextDate={findAdjacentMonthDate(calendarDates, 1)}
          onSelect={selectDate}
        />
        <HeatMap dayTotals={dayTotals} selectedDay={selectedDay} onSelect={selectDate} />
      </View>
      <DaySection
        key={selectedDate}
        localDate={selectedDate}
        isToday={selectedDate === todayDate}
        durationSec={dayTotals.get(selectedDate) ?? 0}
        results={results.filter((result) => result.localDate === selectedDate)}
      />
    </ScreenContent>
  )
}
