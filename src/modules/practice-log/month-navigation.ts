import { addMonths } from "date-fns/addMonths"
import { parseISO } from "date-fns/parseISO"

import { getMonthKey } from "@/storage/monthly-collection"

import { getLocalDate } from "./local-date"

interface CalendarDates {
  selectedDate: string
  todayDate: string
  /** The dates that have a session or a result, in any order. */
  entryDates: readonly string[]
}

/**
 * Returns the date to select in the previous or next month: today, else the month's last date with
 * an entry, else its first date. Returns undefined when nothing lies in that direction.
 */
export function findAdjacentMonthDate(
  { selectedDate, todayDate, entryDates }: CalendarDates,
  monthOffset: -1 | 1
): string | undefined {
  const monthKey = getMonthKey(getLocalDate(addMonths(parseISO(selectedDate), monthOffset)))
  if (todayDate.startsWith(monthKey)) return todayDate

  const monthEntryDates = entryDates.filter((date) => date.startsWith(monthKey))
  if (monthEntryDates.length > 0) return monthEntryDates.sort().at(-1)

  const hasDateBeyondMonth = [todayDate, ...entryDates].some((date) =>
    monthOffset < 0 ? date < monthKey : date > monthKey
  )
  return hasDateBeyondMonth ? `${monthKey}-01` : undefined
}
