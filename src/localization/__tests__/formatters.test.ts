import { getFormatters } from "../formatters"

it.each([
  [0, "00:00"],
  [1448.9, "24:08"],
  [14_400, "240:00"],
])("formats %d s as the timer reading %s", (durationSec, expected) => {
  expect(getFormatters("en").formatTimer(durationSec)).toBe(expected)
})

it.each([
  [59, "0 min"],
  [3599, "59 min"],
  [11_100, "3 h 05"],
])("formats %d s as the duration %s", (durationSec, expected) => {
  expect(getFormatters("en").formatDuration(durationSec)).toBe(expected)
})

it.each([
  ["en", "Violin · 96 BPM"],
  ["fa-IR", "\u200fViolin · \u200f96 BPM"],
])("starts each detail in the direction of %s", (locale, expected) => {
  expect(getFormatters(locale).joinDetails(["Violin", "96 BPM"])).toBe(expected)
})

it("rounds a tempo to whole beats per minute", () => {
  expect(getFormatters("en").formatTempo(95.6)).toBe("96 BPM")
})

it("uses the locale's decimal separator", () => {
  expect(getFormatters("de").formatNumber(442.5, 1)).toBe("442,5")
})

it("names Gregorian months in a locale with another calendar", () => {
  expect(getFormatters("fa").formatDate(new Date(2027, 0, 8), "dayAndMonth")).toBe("۸ ژانویه")
})

it.each([
  ["en-US", undefined, /^12:05\sAM$/],
  ["en-US", "h23", /^00:05$/],
  ["en-GB", "h12", /^12:05\sam$/],
] as const)("formats a time in %s with the hour cycle %s as %s", (locale, hourCycle, expected) => {
  const { formatDate } = getFormatters(locale, hourCycle)

  expect(formatDate(new Date(2027, 0, 8, 0, 5), "time")).toMatch(expected)
})
