import type { Day } from "date-fns"
import { secondsInMinute } from "date-fns/constants"
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval"
import { endOfMonth } from "date-fns/endOfMonth"
import { startOfMonth } from "date-fns/startOfMonth"

import { listWeekDays } from "./log-statistics"

/** The daily total at which each of the levels 1 to 4 begins. */
export const HEAT_THRESHOLDS_MIN = [1, 15, 30, 60]

export function getHeatLevel(durationSec: number): number {
  return HEAT_THRESHOLDS_MIN.filter((minutes) => durationSec >= minutes * secondsInMinute).length
}

/** Lists the whole weeks that cover the month of `day`. */
export function listMonthWeeks(day: Date, firstWeekday: Day): Date[][] {
  const month = { start: startOfMonth(day), end: endOfMonth(day) }
  return eachWeekOfInterval(month, { weekStartsOn: firstWeekday }).map((weekStart) =>
    listWeekDays(weekStart, firstWeekday)
  )
}
