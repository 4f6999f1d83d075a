import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { useServices } from "@/services/context"
import { getMonthKey } from "@/storage/monthly-collection"

import type { DayTotals } from "./log-statistics"
import type { PracticeSession } from "./practice-session"
import {
  DAY_TOTALS_QUERY_KEY,
  getMonthQueryKey,
  readDayTotals,
  readMonthSessions,
} from "./repository"

export function useDayTotals(): UseQueryResult<DayTotals> {
  const services = useServices()
  return useQuery({ queryKey: DAY_TOTALS_QUERY_KEY, queryFn: () => readDayTotals(services) })
}

/** The sessions of `localDate`, newest first. */
export function useDaySessions(localDate: string): UseQueryResult<PracticeSession[]> {
  const services = useServices()
  const monthKey = getMonthKey(localDate)
  return useQuery({
    queryKey: getMonthQueryKey(monthKey),
    queryFn: () => readMonthSessions(services, monthKey),
    select: (sessions) =>
      sessions
        .filter((session) => session.localDate === localDate)
        .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt)),
  })
}
