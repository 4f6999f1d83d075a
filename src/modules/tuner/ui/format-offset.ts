import type { Formatters } from "@/localization/formatters"

/** Keeps the sign on the left of the digits in right-to-left text. */
const LEFT_TO_RIGHT_MARK = "\u200e"

/** Formats `cents` with its sign. Hermes supports Intl's `signDisplay` on Android only. */
export function formatOffset(cents: number, { formatNumber }: Formatters): string {
  const magnitude = formatNumber(Math.abs(cents))
  if (cents === 0) return magnitude
  return `${LEFT_TO_RIGHT_MARK}${cents < 0 ? "−" : "+"}${magnitude}`
}
