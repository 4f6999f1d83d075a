import { readMonthSessions } from "@/modules/practice-log/repository"
import { restorePractice } from "@/modules/practice/restore-practice"
import { getSettingsStore } from "@/modules/settings/store"
import { createFakeClock } from "@dev/fakes/clock"
import { createFakeKeyValueStorage } from "@dev/fakes/key-value-storage"
import { createFakeServices } from "@dev/fakes/services"

/** Starts the log and focus mode without screens, at `time` ("18:00:00") on 11 March 2026. */
export async function launchServices(time = "18:00:00", storedItems: Record<string, string> = {}) {
  const overrides = {
    clock: createFakeClock(`2026-03-11T${time}`),
    keyValueStorage: createFakeKeyValueStorage(storedItems),
  }
  const services = createFakeServices<typeof overrides>(overrides)
  await getSettingsStore(services).loadValues()
  await restorePractice(services)
  await services.clock.advanceTime(0)
  return services
}

export type LaunchedServices = Awaited<ReturnType<typeof launchServices>>

/** Simulates a kill and the next launch: only what `services` has stored survives. */
export function relaunchServices(services: LaunchedServices, time: string) {
  return launchServices(time, Object.fromEntries(services.keyValueStorage.items))
}

/** Waits for pending writes, then returns the source and duration of each logged session. */
export async function readLog(services: LaunchedServices) {
  await services.clock.advanceTime(0)
  const sessions = await readMonthSessions(services, "2026-03")
  return sessions.map(({ source, durationSec }) => ({ source, durationSec }))
}
