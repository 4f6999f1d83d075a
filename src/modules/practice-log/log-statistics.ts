import type { Day } from "date-fns"
import { addDays } from "date-fns/addDays"
import { daysInWeek } from "date-fns/constants"
import { eachDayOfInterval } from "date-fns/eachDayOfInterval"
import { endOfMonth } from "date-fns/endOfMonth"
import { startOfMonth } from "date-fns/startOfMonth"
import { startOfWeek } from "date-fns/startOfWeek"
import { range, sumBy } from "es-toolkit/math"

import { getDayNumber, getLocalDate } from "./local-date"
import type { PracticeSession } from "./practice-session"

/** Practised seconds by local date. A date without a session has no entry. */
export type DayTotals = ReadonlyMap<string, number>

interface LogStatistics {
  streakDayCount: number
  weekDurationSec: number
  monthDurationSec: number
}

export function calculateDayTotals(
  sessions: readonly Pick<PracticeSession, "localDate" | "durationSec">[]
): DayTotals {
  const dayTotals = new Map<string, number>()
  for (const { localDate, durationSec } of sessions) {
    dayTotals.set(localDate, (dayTotals.get(localDate) ?? 0) + durationSec)
  }
  return dayTotals
}

export function getDayTotal(dayTotals: DayTotals, day: Date | number): number {
  return dayTotals.get(getLocalDate(day)) ?? 0
}

export function listWeekDays(day: Date | number, firstWeekday: Day): Date[] {
  const firstDay = startOfWeek(day, { weekStartsOn: firstWeekday })
  return range(daysInWeek).map((dayIndex) => addDays(firstDay, dayIndex))
}

function listMonthDays(day: Date | number): Date[] {
  return eachDayOfInterval({ start: startOfMonth(day), end: endOfMonth(day) })
}

function countStreakDays(dayTotals: DayTotals, today: Date | number): number {
  const practisedDays = new Set(Array.from(dayTotals.keys(), getDayNumber))
  const todayNumber = getDayNumber(getLocalDate(today))
  // After travelling west, the latest session can have tomorrow's date.
  const lastDay = [todayNumber + 1, todayNumber, todayNumber - 1].find((dayNumber) =>
    practisedDays.has(dayNumber)
  )
  if (lastDay === undefined) return 0

  let dayCount = 0
  // Today does not break a streak before it has ended.
  for (let day = lastDay; practisedDays.has(day) || day === todayNumber; day--) {
    if (practisedDays.has(day)) dayCount += 1
  }
  return dayCount
}

export function calculateLogStatistics(
  dayTotals: DayTotals,
  today: Date | number,
  firstWeekday: Day
): LogStatistics {
  const sumDays = (days: Date[]): number => sumBy(days, (day) => getDayTotal(dayTotals, day))
  return {
    streakDayCount: countStreakDays(dayTotals, today),
    weekDurationSec: sumDays(listWeekDays(today, firstWeekday)),
    monthDurationSec: sumDays(listMonthDays(today)),
  }
}
