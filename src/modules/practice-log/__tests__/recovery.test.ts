import { getStorageFaultStore } from "@/storage/fault-store"
import {
  type LaunchedServices,
  launchServices,
  readLog,
  relaunchServices,
} from "@dev/testing/launch-services"

import { getRecoveryStore } from "../recovery-store"
import { getSessionTracker } from "../session-tracker"
import checkpointFixture from "./fixtures/practice-checkpoints-v1.json"

/** Runs a 30-minute timer from 18:00:00 for 100 s. The last heartbeat is at 90 s. */
async function startTimer() {
  const services = await launchServices("18:00:00")
  const endPractice = getSessionTracker(services).beginActivity("practice", 30)
  await services.clock.advanceTime(100_000)
  return { services, endPractice }
}

async function killInBackground(services: LaunchedServices, relaunchTime: string) {
  services.appLifecycle.setForeground(false)
  await services.clock.advanceTime(0)
  return relaunchServices(services, relaunchTime)
}

function listOfferedDurationsSec(services: LaunchedServices) {
  const { interruptedSessions } = getRecoveryStore(services).getState()
  return interruptedSessions.map(({ untilPlannedEnd }) => untilPlannedEnd.durationSec)
}

describe("a kill in the foreground", () => {
  it("closes the session at the last heartbeat without a question", async () => {
    const { services } = await startTimer()

    const relaunched = await relaunchServices(services, "20:00:00")

    expect(await readLog(relaunched)).toEqual([{ source: "practice", durationSec: 90 }])
    expect(listOfferedDurationsSec(relaunched)).toEqual([])
  })

  it("asks nothing about an earlier stay in the background", async () => {
    const { services } = await startTimer()
    services.appLifecycle.setForeground(false)
    services.appLifecycle.setForeground(true)
    await services.clock.advanceTime(0)

    expect(listOfferedDurationsSec(await relaunchServices(services, "20:00:00"))).toEqual([])
  })

  it.each([
    [0, 90],
    [1, 100],
    [2, 100],
    [3, 100],
  ])(
    "logs one session after %i of the closing writes, of %i s",
    async (writeCount, durationSec) => {
      const { services, endPractice } = await startTimer()
      services.keyValueStorage.failWrites(writeCount)
      endPractice()
      await services.clock.advanceTime(0)

      const relaunched = await relaunchServices(services, "20:00:00")

      expect(await readLog(relaunched)).toEqual([{ source: "practice", durationSec }])
      expect([...relaunched.keyValueStorage.items.keys()]).toEqual(["practice-sessions/2026-03"])
    }
  )
})

describe("a kill in the background", () => {
  it("logs the time until backgrounding before any answer", async () => {
    const { services } = await startTimer()

    const relaunched = await killInBackground(services, "20:00:00")

    expect(await readLog(relaunched)).toEqual([{ source: "practice", durationSec: 100 }])
  })

  it.each([
    ["20:00:00", [1800]],
    ["18:20:00", [1200]],
    ["18:02:00", []],
    ["09:00:00", []],
  ])("at a launch at %s offers the durations %j", async (relaunchTime, expectedDurationsSec) => {
    const { services } = await startTimer()

    const relaunched = await killInBackground(services, relaunchTime)

    expect(listOfferedDurationsSec(relaunched)).toEqual(expectedDurationsSec)
  })

  it("keeps an unanswered offer at its first length", async () => {
    const { services } = await startTimer()
    const relaunched = await killInBackground(services, "18:20:00")

    expect(listOfferedDurationsSec(await relaunchServices(relaunched, "20:00:00"))).toEqual([1200])
  })

  it.each([
    ["untilPlannedEnd", 1800],
    ["untilHeartbeat", 100],
  ] as const)("logs the answer %s and never asks again", async (answer, durationSec) => {
    const answering = await killInBackground((await startTimer()).services, "20:00:00")
    const { interruptedSessions, confirmSession } = getRecoveryStore(answering).getState()

    await confirmSession(interruptedSessions[0][answer])
    const relaunched = await relaunchServices(answering, "21:00:00")

    expect(await readLog(relaunched)).toEqual([{ source: "practice", durationSec }])
    expect(listOfferedDurationsSec(relaunched)).toEqual([])
  })

  it.each([1, 2])("keeps an answer that is killed after %i writes", async (writeCount) => {
    const answering = await killInBackground((await startTimer()).services, "20:00:00")
    const { interruptedSessions, confirmSession } = getRecoveryStore(answering).getState()
    answering.keyValueStorage.failWrites(writeCount)

    await confirmSession(interruptedSessions[0].untilPlannedEnd)
    const relaunched = await relaunchServices(answering, "21:00:00")

    expect(await readLog(relaunched)).toEqual([{ source: "practice", durationSec: 1800 }])
  })

  it("asks nothing about an activity that has no timer", async () => {
    const services = await launchServices()
    getSessionTracker(services).beginActivity("metronome")

    expect(listOfferedDurationsSec(await killInBackground(services, "20:00:00"))).toEqual([])
  })
})

describe("storage faults", () => {
  it("reports a failed write", async () => {
    const { services, endPractice } = await startTimer()
    services.keyValueStorage.failWrites()

    endPractice()
    await services.clock.advanceTime(0)

    expect(getStorageFaultStore(services).getState().lastWriteFailure).toBeDefined()
  })

  it("saves the session of a failed write at the next foreground", async () => {
    const { services, endPractice } = await startTimer()
    services.keyValueStorage.failWrites()
    endPractice()
    await services.clock.advanceTime(0)

    services.appLifecycle.setForeground(false)
    services.keyValueStorage.restoreWrites()
    services.appLifecycle.setForeground(true)

    expect(await readLog(services)).toEqual([{ source: "practice", durationSec: 100 }])
  })

  it("reports an unreadable checkpoint and leaves it untouched", async () => {
    const key = "practice-checkpoints/damaged"

    const services = await launchServices("18:00:00", { [key]: "{" })

    expect(getStorageFaultStore(services).getState().unreadableKeys).toEqual([key])
    expect(services.keyValueStorage.items.get(key)).toBe("{")
  })
})

it("leaves the open session alone when the app mounts again in the same process", async () => {
  const { services } = await startTimer()

  await getRecoveryStore(services).getState().recoverSessions()

  expect(await readLog(services)).toEqual([])
})

it("opens a checkpoint of format version 1", async () => {
  const services = await launchServices("18:00:00", {
    "practice-checkpoints/open-session": JSON.stringify(checkpointFixture),
  })

  expect(await readLog(services)).toEqual([{ source: "practice", durationSec: 300 }])
  expect(listOfferedDurationsSec(services)).toEqual([1800])
})
