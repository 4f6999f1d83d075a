import { getHeatLevel, listMonthWeeks } from "../heat-map"
import { findAdjacentMonthDate } from "../month-navigation"

it.each([
  [0, 0],
  [60, 1],
  [899, 1],
  [900, 2],
  [1800, 3],
  [3600, 4],
  [36_000, 4],
])("shades a total of %i s with level %i", (durationSec, expectedLevel) => {
  expect(getHeatLevel(durationSec)).toBe(expectedLevel)
})

it.each([
  [0, [1, 8, 15, 22, 29]],
  [1, [23, 2, 9, 16, 23, 30]],
] as const)("starts the rows of March 2026 on weekday %i", (firstWeekday, expectedDates) => {
  const weeks = listMonthWeeks(new Date("2026-03-11T12:00"), firstWeekday)

  expect(weeks.map(([firstDay]) => firstDay.getDate())).toEqual(expectedDates)
})

describe("month navigation", () => {
  it.each([
    ["passes through a month without entries", "2026-03-11", -1, "2026-02-01"],
    ["selects a month's last entry", "2026-02-01", -1, "2026-01-20"],
    ["stops at the month of the first entry", "2026-01-20", -1, undefined],
    ["skips no month from the 31st", "2026-01-31", 1, "2026-02-01"],
    ["returns to today", "2026-02-01", 1, "2026-03-11"],
    ["stops at the current month", "2026-03-11", 1, undefined],
  ] as const)("%s", (_name, selectedDate, monthOffset, expectedDate) => {
    const dates = {
      selectedDate,
      todayDate: "2026-03-11",
      entryDates: ["2026-01-20", "2026-01-05"],
    }

    expect(findAdjacentMonthDate(dates, monthOffset)).toBe(expectedDate)
  })
})
