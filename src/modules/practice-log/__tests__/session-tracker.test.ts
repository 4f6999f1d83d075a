import { launchServices, readLog } from "@dev/testing/launch-services"

import { readMonthSessions } from "../repository"
import { getSessionTracker } from "../session-tracker"

async function createTracker(time?: string) {
  const services = await launchServices(time)
  return { services, clock: services.clock, ...getSessionTracker(services) }
}

describe("one activity", () => {
  it.each([
    [59_999, []],
    [60_000, [{ source: "game", durationSec: 60 }]],
  ])("logs an activity of %i ms as %j", async (durationMs, expectedLog) => {
    const { services, clock, beginActivity } = await createTracker()
    const endGame = beginActivity("game")
    await clock.advanceTime(durationMs)

    endGame()

    expect(await readLog(services)).toEqual(expectedLog)
  })

  it("ignores a second end", async () => {
    const { services, clock, beginActivity } = await createTracker()
    const endGame = beginActivity("game")
    await clock.advanceTime(90_000)
    endGame()
    await clock.advanceTime(90_000)

    endGame()

    expect(await readLog(services)).toEqual([{ source: "game", durationSec: 90 }])
  })

  it("leaves out the idle time before the end", async () => {
    const { services, clock, beginActivity } = await createTracker()
    const endTuner = beginActivity("tuner")
    await clock.advanceTime(150_000)

    endTuner({ idleDurationMs: 60_000 })

    expect(await readLog(services)).toEqual([{ source: "tuner", durationSec: 90 }])
  })

  it("counts time on a locked phone, where no timer fires", async () => {
    const { services, clock, beginActivity } = await createTracker()
    const endPractice = beginActivity("practice", 60)
    services.appLifecycle.setForeground(false)
    clock.advanceSuspendedTime(1_200_000)

    endPractice()

    expect(await readLog(services)).toEqual([{ source: "practice", durationSec: 1200 }])
  })

  it.each(["metronome", "tuner", "game"] as const)(
    "adds no time to the %s when the clock is set forward",
    async (source) => {
      const { services, clock, beginActivity } = await createTracker()
      const endActivity = beginActivity(source)
      await clock.advanceTime(100_000)
      clock.setWallTime("2026-03-12T09:00:00")
      await clock.advanceTime(10_000)

      endActivity()

      expect(await readLog(services)).toEqual([{ source, durationSec: 110 }])
    }
  )

  it("keeps counting when the clock is set back", async () => {
    const { services, clock, beginActivity } = await createTracker()
    const endMetronome = beginActivity("metronome")
    await clock.advanceTime(100_000)
    clock.setWallTime("2026-03-11T09:00:00")
    await clock.advanceTime(100_000)

    endMetronome()

    expect(await readLog(services)).toEqual([{ source: "metronome", durationSec: 200 }])
  })

  it("dates a later session by the clock as it was set", async () => {
    const { services, clock, beginActivity } = await createTracker()
    clock.setWallTime("2026-03-02T09:00:00")
    const endGame = beginActivity("game")
    await clock.advanceTime(60_000)

    endGame()
    await clock.advanceTime(0)

    expect(await readMonthSessions(services, "2026-03")).toMatchObject([
      { localDate: "2026-03-02" },
    ])
  })

  it("gives a session that crosses midnight the date of its start", async () => {
    const { services, clock, beginActivity } = await createTracker("23:58:00")
    beginActivity("practice", 5)

    await clock.advanceTime(330_000)

    expect(await readMonthSessions(services, "2026-03")).toMatchObject([
      { localDate: "2026-03-11", plannedMinutes: 5, durationSec: 300 },
    ])
  })
})

describe("overlapping activities", () => {
  it("counts a game during practice once", async () => {
    const { services, clock, beginActivity } = await createTracker()
    const endPractice = beginActivity("practice", 60)
    const endGame = beginActivity("game")
    await clock.advanceTime(120_000)
    endGame()
    await clock.advanceTime(60_000)

    endPractice()

    expect(await readLog(services)).toEqual([{ source: "practice", durationSec: 180 }])
  })

  it("gives practice its own session within a longer activity", async () => {
    const { services, clock, beginActivity } = await createTracker()
    const endMetronome = beginActivity("metronome")
    await clock.advanceTime(100_000)
    const endPractice = beginActivity("practice", 60)
    await clock.advanceTime(200_000)
    endPractice()
    await clock.advanceTime(70_000)

    endMetronome()

    expect(await readLog(services)).toEqual([
      { source: "metronome", durationSec: 100 },
      { source: "practice", durationSec: 200 },
      { source: "metronome", durationSec: 70 },
    ])
  })

  it("passes the time of a session below the minimum to the next activity", async () => {
    const { services, clock, beginActivity } = await createTracker()
    const endTuner = beginActivity("tuner")
    await clock.advanceTime(40_000)
    const endMetronome = beginActivity("metronome")
    endTuner()
    await clock.advanceTime(40_000)

    endMetronome()

    expect(await readLog(services)).toEqual([{ source: "metronome", durationSec: 80 }])
  })

  it("leaves out the silence between an idle tuner and the next activity", async () => {
    const { services, clock, beginActivity } = await createTracker()
    const endTuner = beginActivity("tuner")
    await clock.advanceTime(100_000)
    const endMetronome = beginActivity("metronome")
    endTuner({ idleDurationMs: 30_000 })
    await clock.advanceTime(60_000)

    endMetronome()

    expect(await readLog(services)).toEqual([
      { source: "tuner", durationSec: 70 },
      { source: "metronome", durationSec: 60 },
    ])
  })

  it("keeps the time of an activity that ran while the tuner was idle", async () => {
    const { services, clock, beginActivity } = await createTracker()
    const endTuner = beginActivity("tuner")
    const endMetronome = beginActivity("metronome")
    await clock.advanceTime(100_000)
    endMetronome()
    await clock.advanceTime(10_000)

    endTuner({ idleDurationMs: 30_000 })

    expect(await readLog(services)).toEqual([{ source: "tuner", durationSec: 100 }])
  })

  it("counts device sleep for the timer once the metronome has stopped", async () => {
    const { services, clock, beginActivity } = await createTracker()
    const endPractice = beginActivity("practice", 60)
    const endMetronome = beginActivity("metronome")
    endMetronome()
    clock.advanceSuspendedTime(900_000)

    endPractice()

    expect(await readLog(services)).toEqual([{ source: "practice", durationSec: 900 }])
  })

  it("changes the owner at a planned end that passed on a locked phone", async () => {
    const { services, clock, beginActivity } = await createTracker()
    beginActivity("practice", 10)
    const endMetronome = beginActivity("metronome")
    services.appLifecycle.setForeground(false)
    await clock.advanceTime(900_000)

    endMetronome()

    expect(await readLog(services)).toEqual([
      { source: "practice", durationSec: 600 },
      { source: "metronome", durationSec: 300 },
    ])
  })
})
