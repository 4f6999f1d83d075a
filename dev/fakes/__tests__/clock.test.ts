import { createFakeClock } from "../clock"

it("fires each due interval while time advances", async () => {
  const clock = createFakeClock(5000)
  const epochTimesMs: number[] = []
  clock.setInterval(() => epochTimesMs.push(clock.getEpochMs()), 1000)

  await clock.advanceTime(2500)

  expect(epochTimesMs).toEqual([6000, 7000])
})

it("keeps monotonic time when the wall clock jumps backwards", async () => {
  const clock = createFakeClock(5000)
  await clock.advanceTime(1000)

  clock.setWallTime(2000)

  expect([clock.getEpochMs(), clock.getMonotonicMs()]).toEqual([2000, 1000])
})

it("delays a timer by the suspended time", async () => {
  const clock = createFakeClock(0)
  const epochTimesMs: number[] = []
  clock.setTimeout(() => epochTimesMs.push(clock.getEpochMs()), 1000)

  clock.advanceSuspendedTime(60_000)
  await clock.advanceTime(1000)

  expect(epochTimesMs).toEqual([61_000])
})
