import { appendTap, calculateTapBpm } from "../tap-tempo"

it.each([
  ["has no tempo after one tap", [0], undefined],
  ["uses the one interval of two taps", [0, 600], 100],
  ["gives 120 for even 500 ms intervals", [0, 500, 1000, 1500, 2000], 120],
  ["averages only the last four intervals", [0, 1500, 1900, 2500, 2950, 3500], 120],
  ["keeps an interval of exactly 2 s", [0, 2000], 30],
  ["restarts after an interval above 2 s", [0, 500, 2501], undefined],
  ["forgets the taps before a restart", [0, 500, 3000, 4000], 60],
  ["clamps to 300", [0, 100], 300],
  ["clamps two taps at the same time", [0, 0], 300],
])("%s", (_name, timesMs, expectedBpm) => {
  const tapTimesMs = timesMs.reduce<number[]>(appendTap, [])

  expect(calculateTapBpm(tapTimesMs)).toBe(expectedBpm)
})
