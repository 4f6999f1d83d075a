/** @jest-environment ./dev/testing/time-zone-environment.js */
import { createSessionFixture } from "@dev/fixtures/practice-session"

import { listMonthWeeks } from "../heat-map"
import { parseWallTime } from "../local-date"
import { calculateDayTotals, calculateLogStatistics } from "../log-statistics"

declare function setTimeZone(name: string): void

const SUNDAY = 0
const MONDAY = 1
const SATURDAY = 6

/** Gives each date 10 minutes. */
function createDayTotals(localDates: string[]) {
  return calculateDayTotals(localDates.map((localDate) => ({ localDate, durationSec: 600 })))
}

beforeEach(() => setTimeZone("Europe/Berlin"))

describe("the streak on 11 March", () => {
  it.each([
    ["is 0 without sessions", [], 0],
    ["counts a day with two sessions once", ["2026-03-11", "2026-03-11"], 1],
    ["stays alive until today ends", ["2026-03-09", "2026-03-10"], 2],
    ["is 0 after a day without a session", ["2026-03-08", "2026-03-09"], 0],
    ["begins after the latest gap", ["2026-03-08", "2026-03-10", "2026-03-11"], 2],
    ["includes tomorrow after travelling west", ["2026-03-10", "2026-03-11", "2026-03-12"], 3],
    ["spans an unpractised today after travelling west", ["2026-03-10", "2026-03-12"], 2],
    ["ignores a session dated far ahead", ["2026-03-11", "2027-01-01"], 1],
  ])("%s", (_name, localDates, expectedDayCount) => {
    const today = new Date("2026-03-11T23:59:59")

    const statistics = calculateLogStatistics(createDayTotals(localDates), today, MONDAY)

    expect(statistics.streakDayCount).toBe(expectedDayCount)
  })
})

it.each([
  [SATURDAY, 1800],
  [SUNDAY, 1200],
  [MONDAY, 600],
] as const)("starts the week on weekday %i", (firstWeekday, expectedDurationSec) => {
  const dayTotals = createDayTotals(["2026-03-06", "2026-03-07", "2026-03-08", "2026-03-09"])

  const statistics = calculateLogStatistics(dayTotals, new Date("2026-03-11T12:00"), firstWeekday)

  expect(statistics.weekDurationSec).toBe(expectedDurationSec)
})

it("continues the streak and the week, but not the month, into a new year", () => {
  const dayTotals = createDayTotals(["2025-12-30", "2025-12-31", "2026-01-01"])

  const statistics = calculateLogStatistics(dayTotals, new Date("2026-01-01T00:00"), MONDAY)

  expect(statistics).toEqual({ streakDayCount: 3, weekDurationSec: 1800, monthDurationSec: 600 })
})

// The clocks change on the second of the three dates. Santiago's change skips midnight.
describe.each([
  ["Europe/Berlin", ["2026-03-28", "2026-03-29", "2026-03-30"], 47],
  ["Europe/Berlin", ["2026-10-24", "2026-10-25", "2026-10-26"], 49],
  ["America/New_York", ["2026-03-07", "2026-03-08", "2026-03-09"], 47],
  ["Australia/Sydney", ["2026-04-04", "2026-04-05", "2026-04-06"], 49],
  ["Australia/Sydney", ["2026-10-03", "2026-10-04", "2026-10-05"], 47],
  ["America/Santiago", ["2026-09-05", "2026-09-06", "2026-09-07"], 47],
])("daylight saving in %s during %j", (timeZone, localDates, hourCount) => {
  beforeEach(() => setTimeZone(timeZone))

  it(`has ${hourCount} hours in two days`, () => {
    const session = createSessionFixture(`${localDates[0]}T12:00`, hourCount * 60)

    expect(session.endedAt).toContain(`${localDates[2]}T12:00`)
  })

  it("counts early and late sessions for their own dates", () => {
    const sessions = localDates.flatMap((localDate) => [
      createSessionFixture(`${localDate}T00:05`, 10),
      createSessionFixture(`${localDate}T23:45`, 10),
    ])
    const today = new Date(`${localDates[2]}T23:59`)

    const statistics = calculateLogStatistics(calculateDayTotals(sessions), today, SATURDAY)

    expect(statistics).toEqual({ streakDayCount: 3, weekDurationSec: 3600, monthDurationSec: 3600 })
  })

  it("has each weekday once in each week of the heat map", () => {
    const weeks = listMonthWeeks(new Date(`${localDates[1]}T12:00`), SUNDAY)

    const weekdaySequences = weeks.map((week) => week.map((day) => day.getDay()).join(""))

    expect(new Set(weekdaySequences)).toEqual(new Set(["0123456"]))
  })
})

it("keeps a session's date and clock time after travel", () => {
  setTimeZone("Asia/Tokyo")
  const session = createSessionFixture("2026-03-11T07:30", 10)

  setTimeZone("America/Los_Angeles")

  expect(session.localDate).toBe("2026-03-11")
  expect(parseWallTime(session.startedAt).getHours()).toBe(7)
})
