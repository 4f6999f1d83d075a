import { memoize } from "es-toolkit/function"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { useServices } from "@/services/context"
import type { HourCycle } from "@/services/device"

import { localizeDigits } from "./digits"
import { getHourCycleStore } from "./hour-cycle"
import { i18n } from "./i18n"

const DATE_STYLES = {
  time: { hour: "numeric", minute: "2-digit" },
  weekdayInitial: { weekday: "narrow" },
  dayAndMonth: { day: "numeric", month: "short" },
  date: { day: "numeric", month: "short", year: "numeric" },
  dateAndTime: {
    day: "numeric",
    month: "short",
    year: "numeric",
    hour: "numeric",
    minute: "2-digit",
  },
  weekdayAndDate: { weekday: "long", day: "numeric", month: "long" },
  monthAndYear: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>

const RIGHT_TO_LEFT_MARK = "\u200f"

type DateStyle = keyof typeof DATE_STYLES

export interface Formatters {
  formatNumber: (value: number, fractionDigitCount?: number) => string
  /** For a number that is text already, such as the bar number "12a". */
  formatDigits: (text: string) => string
  /** 91.4 gives "91%". */
  formatPercent: (percentage: number) => string
  /** 95.6 gives "96 BPM". */
  formatTempo: (bpm: number) => string
  formatDate: (date: Date | number, style: DateStyle) => string
  /** A timer reading in minutes and seconds: 3,600 s gives "60:00". */
  formatTimer: (durationSec: number) => string
  /** A duration in whole minutes: "40 min", or "3 h 05" from an hour on. */
  formatDuration: (durationSec: number) => string
  /** "Violin · 96 BPM", in the locale's reading order whatever the script of each detail. */
  joinDetails: (details: readonly string[]) => string
}

function createFormatters(locale: string, hourCycle: HourCycle | undefined): Formatters {
  const t = i18n.getFixedT(locale)
  const percentFormat = new Intl.NumberFormat(locale, { style: "percent" })
  const twoDigitFormat = new Intl.NumberFormat(locale, { minimumIntegerDigits: 2 })
  const getNumberFormat = memoize(
    (digitCount: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      })
  )
  // The log's months are Gregorian, so their names must be too, also in Persian and Thai.
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, { ...DATE_STYLES[style], hourCycle })
  )
  // Without it, a number joins the run of a Latin detail beside it and leaves its own words.
  const directionMark = i18n.dir(locale) === "rtl" ? RIGHT_TO_LEFT_MARK : ""

  return {
    joinDetails: (details) => details.map((detail) => directionMark + detail).join(" · "),
    formatNumber: (value, fractionDigitCount = 0) =>
      getNumberFormat(fractionDigitCount).format(value),
    formatDigits: (text) => localizeDigits(text, locale),
    formatPercent: (percentage) => percentFormat.format(percentage / 100),
    formatTempo: (bpm) => t("units.bpm", { bpm: Math.round(bpm) }),
    formatDate: (date, style) => getDateFormat(style).format(date),
    formatTimer: (durationSec) => {
      const minutes = twoDigitFormat.format(Math.floor(durationSec / 60))
      const seconds = twoDigitFormat.format(Math.floor(durationSec % 60))
      return `${minutes}:${seconds}`
    },
    // Intl's unit style is not used: Hermes on iOS converts minutes and hours to seconds.
    formatDuration: (durationSec) => {
      const hours = Math.floor(durationSec / 3600)
      const minutes = Math.floor(durationSec / 60) % 60
      if (hours === 0) return t("units.minutes", { minutes })
      return t("units.hoursAndMinutes", { hours, minutes: twoDigitFormat.format(minutes) })
    },
  }
}

/** Memoised, because constructing an Intl formatter is slow on Hermes. */
const getLocaleCache = memoize((locale: string) =>
  memoize((hourCycle: HourCycle | undefined) => createFormatters(locale, hourCycle))
)

/** Without `hourCycle`, times follow the locale's custom. */
export function getFormatters(locale: string, hourCycle?: HourCycle): Formatters {
  return getLocaleCache(locale)(hourCycle)
}

export function useFormatters(): Formatters {
  const hourCycle = useStore(getHourCycleStore(useServices()), (state) => state.hourCycle)
  return getFormatters(useTranslation().i18n.language, hourCycle)
}
