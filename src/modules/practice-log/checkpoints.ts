import { z } from "zod"

import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"
import { getStorageFaultStore } from "@/storage/fault-store"
import { createTable } from "@/storage/table"

import {
  MIN_SESSION_DURATION_SEC,
  type PracticeSession,
  practiceSessionSchema,
} from "./practice-session"
import { saveSession } from "./repository"

const checkpointSchema = z.object({
  /** The session as it would be logged if the app died now. */
  session: practiceSessionSchema,
  /** Set while a timer runs in the background: the duration it can reach without a heartbeat. */
  unconfirmedDurationSec: z.int().nonnegative().optional(),
})

export type Checkpoint = z.infer<typeof checkpointSchema>

/** Stored copies of unfinished sessions. No write rejects: a failure is reported to the user. */
interface Checkpoints {
  readCheckpoints: () => Promise<Checkpoint[]>
  writeCheckpoint: (checkpoint: Checkpoint) => Promise<void>
  /** Moves `session` from its checkpoint into the log, or discards it when it is too short. */
  commitSession: (session: PracticeSession) => Promise<void>
}

function createCheckpoints(services: Services): Checkpoints {
  const table = createTable(services, {
    name: "practice-checkpoints",
    version: 1,
    schema: checkpointSchema,
  })
  const { reportWriteFailure } = getStorageFaultStore(services).getState()
  const failedSessions: PracticeSession[] = []

  function writeCheckpoint(checkpoint: Checkpoint): Promise<void> {
    return table.updateValue(checkpoint.session.id, () => checkpoint).catch(reportWriteFailure)
  }

  // The checkpoint is updated first and deleted last, so the next launch can repeat the commit.
  async function commitSession(session: PracticeSession): Promise<void> {
    await writeCheckpoint({ session })
    try {
      if (session.durationSec >= MIN_SESSION_DURATION_SEC) await saveSession(services, session)
      await table.updateValue(session.id, () => undefined)
    } catch (error) {
      failedSessions.push(session)
      reportWriteFailure(error)
    }
  }

  // A user who was told to free up storage leaves the app to do so.
  services.appLifecycle.subscribe((isForeground) => {
    if (!isForeground) return
    for (const session of failedSessions.splice(0)) void commitSession(session)
  })

  return { readCheckpoints: table.readAllValues, writeCheckpoint, commitSession }
}

export const getCheckpoints = defineSingleton(createCheckpoints)
