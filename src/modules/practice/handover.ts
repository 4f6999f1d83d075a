import { z } from "zod"

import { practiceSessionSchema } from "@/modules/practice-log/practice-session"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"
import { getStorageFaultStore } from "@/storage/fault-store"
import { createTable } from "@/storage/table"

const RECORD_ID = "current"
/** A launch later than this is not the end of the reload, so the session counts as killed. */
const MAX_RELOAD_DURATION_MS = 60_000

const handoverSchema = z.object({
  /** The open session and the timer's reading, both at `savedEpochMs`. */
  session: practiceSessionSchema,
  elapsedMs: z.number(),
  savedEpochMs: z.number(),
  isSilenced: z.boolean(),
})

/** A running practice session, stored while the app reloads itself. */
export type Handover = z.infer<typeof handoverSchema>

const getTable = defineSingleton((services) =>
  createTable(services, { name: "practice-handover", version: 1, schema: handoverSchema })
)

export function writeHandover(services: Services, handover: Handover | undefined): Promise<void> {
  return getTable(services)
    .updateValue(RECORD_ID, () => handover)
    .catch(getStorageFaultStore(services).getState().reportWriteFailure)
}

/** Deletes the stored handover, and returns it unless it has expired. */
export async function takeHandover(services: Services): Promise<Handover | undefined> {
  const handover = await getTable(services).readValue(RECORD_ID)
  if (handover === undefined) return undefined
  await writeHandover(services, undefined)
  const ageMs = services.clock.getEpochMs() - handover.savedEpochMs
  return ageMs >= 0 && ageMs <= MAX_RELOAD_DURATION_MS ? handover : undefined
}
