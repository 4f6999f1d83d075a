import { z } from "zod"

import { practiceSessionSchema } from "@/modules/practice-log/practice-session"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"
import { getStorageFaultStore } from "@/storage/fault-store"
import { createTable } from "@/storage/table"

const RECORD_ID = "current"
/** A launch later than this is not the end of the reload, so the session counts as killed. */
const MAX_RELOAD_DURATION_MS = 60_000

const snapshotSchema = z.object({
  /** The open session and the timer's reading, both at `savedEpochMs`. */
  session: practiceSessionSchema,
  elapsedMs: z.number(),
  savedEpochMs: z.number(),
  isSilenced: z.boolean(),
})

/** A running practice session, stored while the app reloads itself. */
export type ReloadSnapshot = z.infer<typeof snapshotSchema>

const getTable = defineSingleton((services) =>
  createTable(services, { name: "practice-snapshot", version: 1, schema: snapshotSchema })
)

export function writeSnapshot(
  services: Services,
  snapshot: ReloadSnapshot | undefined
): Promise<void> {
  return getTable(services)
    .updateValue(RECORD_ID, () => snapshot)
    .catch(getStorageFaultStore(services).getState().reportWriteFailure)
}

/** Deletes the stored snapshot, and returns it unless it has expired. */
export async function consumeSnapshot(services: Services): Promise<ReloadSnapshot | undefined> {
  const snapshot = await getTable(services).readValue(RECORD_ID)
  if (snapshot === undefined) return undefined
  await writeSnapshot(services, undefined)
  const ageMs = services.clock.getEpochMs() - snapshot.savedEpochMs
  return ageMs >= 0 && ageMs <= MAX_RELOAD_DURATION_MS ? snapshot : undefined
}
