import { getFocusTriggers } from "@/modules/focus-mode/triggers"
import { getRecoveryStore } from "@/modules/practice-log/recovery-store"
import { getSessionTracker } from "@/modules/practice-log/session-tracker"
import { getSettingsStore } from "@/modules/settings/store"
import { getAppReloader } from "@/services/app-reloader"
import { createFakeClock } from "@dev/fakes/clock"
import { createFakeServices } from "@dev/fakes/services"
import { launchServices, readLog, relaunchServices } from "@dev/testing/launch-services"

import { consumeSnapshot } from "../reload-snapshot"
import { getPracticeStore } from "../store"
import snapshotFixture from "./fixtures/practice-snapshot-v1.json"

jest.mock("@/playback/chime")

/** Runs a 5-minute timer from 18:00:00 for `elapsedSec`, with Focus Setup done. */
async function runPractice(elapsedSec: number) {
  const services = await launchServices("18:00:00")
  getSettingsStore(services).updateValues({ focusSetupDone: true, defaultTimerMin: 5 })
  getPracticeStore(services).getState().startPractice()
  await services.clock.advanceTime(elapsedSec * 1000)
  return services
}

async function reloadDuringPractice(elapsedSec = 100, relaunchTime = "18:01:43") {
  const services = await runPractice(elapsedSec)
  await getAppReloader(services).reloadApp()
  return relaunchServices(services, relaunchTime)
}

describe("a reload of 3 s during practice", () => {
  it("keeps the timer running", async () => {
    const services = await reloadDuringPractice()

    expect(getPracticeStore(services).getState()).toMatchObject({
      status: "running",
      elapsedSec: 103,
      plannedSec: 300,
    })
  })

  it("keeps Do Not Disturb on without firing a trigger", async () => {
    const services = await reloadDuringPractice()

    expect(services.focusMode.triggers).toEqual([])
    expect(getFocusTriggers(services).statusStore.getState().isSilenced).toBe(true)
  })

  it("leads to one log entry and the stop trigger at the planned end", async () => {
    const services = await reloadDuringPractice()

    await services.clock.advanceTime(197_000)

    expect(await readLog(services)).toEqual([{ source: "practice", durationSec: 300 }])
    expect(services.focusMode.triggers).toEqual([{ type: "stop" }])
  })

  it("finishes a timer that reached zero meanwhile", async () => {
    const services = await reloadDuringPractice(299, "18:05:02")

    expect(await readLog(services)).toEqual([{ source: "practice", durationSec: 300 }])
    expect(services.focusMode.triggers).toEqual([{ type: "stop" }])
  })

  it("is not resumed a second time after a kill", async () => {
    const services = await relaunchServices(await reloadDuringPractice(), "18:01:50")

    expect(getPracticeStore(services).getState().status).toBe("idle")
    expect(await readLog(services)).toEqual([{ source: "practice", durationSec: 100 }])
  })
})

it("closes the session at the reload when the app does not come back", async () => {
  const services = await reloadDuringPractice(100, "20:00:00")

  expect(await readLog(services)).toEqual([{ source: "practice", durationSec: 100 }])
})

it("does not resume a snapshot that is dated after the launch", async () => {
  const services = await reloadDuringPractice(100, "17:00:00")

  expect(getPracticeStore(services).getState().status).toBe("idle")
})

it("treats an unannounced restart within seconds as a kill that needs no question", async () => {
  const killed = await runPractice(100)
  killed.appLifecycle.setForeground(false)
  await killed.clock.advanceTime(0)

  const services = await relaunchServices(killed, "18:01:43")

  expect(await readLog(services)).toEqual([{ source: "practice", durationSec: 100 }])
  expect(services.focusMode.triggers).toEqual([{ type: "stop" }])
  expect(getRecoveryStore(services).getState().interruptedSessions).toEqual([])
})

it("logs the metronome up to a reload", async () => {
  const services = await launchServices("18:00:00")
  getSessionTracker(services).beginActivity("metronome")
  await services.clock.advanceTime(100_000)

  await getAppReloader(services).reloadApp()

  expect(await readLog(await relaunchServices(services, "18:01:43"))).toEqual([
    { source: "metronome", durationSec: 100 },
  ])
})

it("opens a snapshot of format version 1", async () => {
  const services = createFakeServices({ clock: createFakeClock("2026-03-11T18:01:43Z") })
  services.keyValueStorage.items.set("practice-snapshot/current", JSON.stringify(snapshotFixture))

  expect(await consumeSnapshot(services)).toMatchObject({ elapsedMs: 100_000, isSilenced: true })
})
