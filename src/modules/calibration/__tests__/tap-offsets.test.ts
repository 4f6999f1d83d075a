import { appendTap, calculateLatencyMs, isSpreadTooWide } from "../tap-offsets"

function createTaps(offsetsMs: number[]) {
  return offsetsMs.map((offsetMs, beatIndex) => ({ beatIndex, offsetMs }))
}

it.each([
  { timeMs: 30, beatIndex: 0, offsetMs: 30 },
  { timeMs: 760, beatIndex: 1, offsetMs: -40 },
  { timeMs: 1350, beatIndex: 1, offsetMs: 550 },
])("assigns a tap at $timeMs ms to beat $beatIndex", ({ timeMs, ...expectedTap }) => {
  expect(appendTap([], timeMs)).toEqual([expectedTap])
})

it("ignores a tap during the lead-in", () => {
  expect(appendTap([], -400)).toEqual([])
})

it("ignores a second tap on the same beat", () => {
  expect(appendTap(createTaps([30]), 200)).toEqual([{ beatIndex: 0, offsetMs: 30 }])
})

it("takes the median, which an outlier does not move", () => {
  expect(calculateLatencyMs(createTaps([130, 600, 141.6, 150, 120]))).toBe(142)
})

it("rounds a slightly early median to an unsigned zero", () => {
  expect(calculateLatencyMs(createTaps([-0.2]))).toBe(0)
})

it.each([
  { outlierCount: 4, expected: false },
  { outlierCount: 5, expected: true },
])("rates $outlierCount outliers in 16 as too wide: $expected", ({ outlierCount, expected }) => {
  const offsetsMs = Array.from({ length: 16 }, (_, index) => (index < outlierCount ? 161 : 100))

  expect(isSpreadTooWide(createTaps(offsetsMs))).toBe(expected)
})
