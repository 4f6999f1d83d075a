import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { isSameYear } from "date-fns/isSameYear"
import type { TFunction } from "i18next"

import type { Formatters } from "@/localization/formatters"

import { getPartName } from "./part-name"
import type { PartChoice } from "./score"

const MAX_LISTED_PART_COUNT = 2

/** Names the first selected parts and counts the others: "Violin 1, Violin 2 +2". */
export function formatSelectedParts(parts: readonly PartChoice[], t: TFunction): string {
  const selectedParts = parts.filter((part) => part.selected)
  const names = selectedParts
    .slice(0, MAX_LISTED_PART_COUNT)
    .map((part) => getPartName(part, t))
    .join(t("scores.listSeparator"))
  const otherCount = selectedParts.length - MAX_LISTED_PART_COUNT
  return otherCount > 0 ? t("scores.moreParts", { names, otherCount }) : names
}

export function formatLastPlayed(
  lastPlayedAt: string | undefined,
  todayEpochMs: number,
  t: TFunction,
  { formatDate }: Formatters
): string {
  if (lastPlayedAt === undefined) return t("scores.played.never")
  const date = new Date(lastPlayedAt)
  const elapsedDayCount = differenceInCalendarDays(todayEpochMs, date)
  if (elapsedDayCount === 0) return t("scores.played.today")
  if (elapsedDayCount === 1) return t("scores.played.yesterday")
  const style = isSameYear(todayEpochMs, date) ? "dayAndMonth" : "date"
  return t("scores.played.onDate", { date: formatDate(date, style) })
}
