import { getStorageFaultStore } from "@/storage/fault-store"
import { createSessionFixture } from "@dev/fixtures/practice-session"
import { launchServices, readLog } from "@dev/testing/launch-services"

import { readDayTotals, saveSession } from "../repository"
import sessionsFixture from "./fixtures/practice-sessions-v1.json"

const MARCH_ITEMS = { "practice-sessions/2026-03": JSON.stringify(sessionsFixture) }
const FEBRUARY_KEY = "practice-sessions/2026-02"

it("opens sessions of format version 1", async () => {
  const services = await launchServices("18:00:00", MARCH_ITEMS)

  expect(await readLog(services)).toEqual([
    { source: "practice", durationSec: 2400 },
    { source: "metronome", durationSec: 720 },
  ])
})

it("reports an unreadable month and totals the others", async () => {
  const services = await launchServices("18:00:00", { ...MARCH_ITEMS, [FEBRUARY_KEY]: "[" })

  const dayTotals = await readDayTotals(services)

  expect(Object.fromEntries(dayTotals)).toEqual({ "2026-03-10": 2400, "2026-03-11": 720 })
  expect(getStorageFaultStore(services).getState().unreadableKeys).toEqual([FEBRUARY_KEY])
})

it("logs into an unreadable month without overwriting it", async () => {
  const services = await launchServices("18:00:00", { [FEBRUARY_KEY]: "[" })

  await saveSession(services, createSessionFixture("2026-02-03T10:00:00", 5))

  expect(Object.fromEntries(await readDayTotals(services))).toEqual({ "2026-02-03": 300 })
  expect(services.keyValueStorage.items.get(FEBRUARY_KEY)).toBe("[")
})
