import { getSettingsStore } from "@/modules/settings/store"
import { playChime } from "@/playback/chime"
import { launchServices, readLog } from "@dev/testing/launch-services"

import { getPracticeStore } from "../store"

jest.mock("@/playback/chime")
beforeEach(() => jest.clearAllMocks())

/** Starts a 5-minute timer with Focus Setup done. */
async function startPractice() {
  const services = await launchServices()
  getSettingsStore(services).updateValues({ focusSetupDone: true, defaultTimerMin: 5 })
  const store = getPracticeStore(services)
  store.getState().startPractice()
  await services.clock.advanceTime(0)

  async function lockPhone(durationMs: number) {
    services.appLifecycle.setForeground(false)
    services.clock.advanceSuspendedTime(durationMs)
    services.appLifecycle.setForeground(true)
    await services.clock.advanceTime(0)
  }

  return { services, clock: services.clock, store, lockPhone }
}

it("passes the planned minutes to the start trigger once, also after a second tap", async () => {
  const { services, clock, store } = await startPractice()

  store.getState().startPractice()
  await clock.advanceTime(0)

  expect(services.focusMode.triggers).toEqual([{ type: "start", durationMin: 5 }])
})

it("logs the elapsed time on Stop", async () => {
  const { services, clock, store } = await startPractice()
  await clock.advanceTime(125_500)

  store.getState().stopPractice()

  expect(await readLog(services)).toEqual([{ source: "practice", durationSec: 125 }])
})

it("ends at zero with a chime and a haptic", async () => {
  const { services, clock, store } = await startPractice()

  await clock.advanceTime(300_000)

  expect(store.getState()).toMatchObject({ status: "finished", elapsedSec: 300 })
  expect(playChime).toHaveBeenCalledTimes(1)
  expect(services.device.haptics).toEqual(["success"])
})

it("keeps the screen awake only while it runs", async () => {
  const { services, store } = await startPractice()
  expect(services.device.isScreenKeptAwake()).toBe(true)

  store.getState().stopPractice()

  expect(services.device.isScreenKeptAwake()).toBe(false)
})

it("counts the time on a locked phone", async () => {
  const { store, lockPhone } = await startPractice()

  await lockPhone(200_000)

  expect(store.getState()).toMatchObject({ status: "running", elapsedSec: 200 })
})

describe("a timer that ended in the background", () => {
  it("is logged up to the planned end", async () => {
    const { services, lockPhone } = await startPractice()

    await lockPhone(3_600_000)

    expect(await readLog(services)).toEqual([{ source: "practice", durationSec: 300 }])
  })

  it("fires the stop trigger at the next foreground", async () => {
    const { services, lockPhone } = await startPractice()

    await lockPhone(3_600_000)

    expect(services.focusMode.triggers).toEqual([
      { type: "start", durationMin: 5 },
      { type: "stop" },
    ])
  })

  it("does not chime late", async () => {
    const { lockPhone } = await startPractice()

    await lockPhone(3_600_000)

    expect(playChime).not.toHaveBeenCalled()
  })
})

it("ends after the planned duration when the clock is set back", async () => {
  const { services, clock, store } = await startPractice()
  await clock.advanceTime(100_000)

  clock.setWallTime("2026-03-11T17:00:00")
  await clock.advanceTime(200_000)

  expect(store.getState().status).toBe("finished")
  expect(await readLog(services)).toEqual([{ source: "practice", durationSec: 300 }])
})

it("applies a new default timer to the next run only", async () => {
  const { services, store } = await startPractice()

  getSettingsStore(services).updateValues({ defaultTimerMin: 45 })

  expect(store.getState()).toMatchObject({ timerMin: 45, plannedSec: 300 })
})
