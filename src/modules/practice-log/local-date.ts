import { millisecondsInDay } from "date-fns/constants"
import { formatISO } from "date-fns/formatISO"

/** Returns the calendar date of `time` in the device's time zone, in the form "2027-01-08". */
export function getLocalDate(time: Date | number): string {
  return formatISO(time, { representation: "date" })
}

/** Numbers the calendar days consecutively. A date-only string parses as UTC, where every day has 24 h. */
export function getDayNumber(localDate: string): number {
  return Date.parse(localDate) / millisecondsInDay
}

/** Returns a Date whose local time reads as `isoDateTime` did in its own UTC offset. */
export function parseWallTime(isoDateTime: string): Date {
  return new Date(isoDateTime.slice(0, "yyyy-MM-ddTHH:mm:ss".length))
}
