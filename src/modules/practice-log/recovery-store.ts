import { differenceInSeconds } from "date-fns/differenceInSeconds"
import { createStore, type StoreApi } from "zustand/vanilla"

import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"
import { getStorageFaultStore } from "@/storage/fault-store"

import { type Checkpoint, getCheckpoints } from "./checkpoints"
import { MIN_SESSION_DURATION_SEC, type PracticeSession, resizeSession } from "./practice-session"
import { saveSession } from "./repository"

/** A smaller difference between the two outcomes is not worth a question. */
const MIN_UNCONFIRMED_DURATION_SEC = 60

/** The two ways to log a session whose timer was running in the background when the app died. */
interface InterruptedSession {
  untilHeartbeat: PracticeSession
  /** Ends at the planned end, or at the next launch if that came first. */
  untilPlannedEnd: PracticeSession
}

interface RecoveryState {
  interruptedSessions: InterruptedSession[]
  /** Closes the sessions that an earlier process left open, except `resumedSessionId`. */
  recoverSessions: (resumedSessionId?: string) => Promise<void>
  /** Logs the outcome that the user chose for an interrupted session. */
  confirmSession: (session: PracticeSession) => Promise<void>
}

function createRecoveryStore(services: Services): StoreApi<RecoveryState> {
  const { readCheckpoints, writeCheckpoint, commitSession } = getCheckpoints(services)
  const { reportWriteFailure } = getStorageFaultStore(services).getState()
  let hasRecovered = false

  async function recoverSession(checkpoint: Checkpoint): Promise<InterruptedSession | undefined> {
    const { session, unconfirmedDurationSec = 0 } = checkpoint
    const elapsedSec = differenceInSeconds(services.clock.getEpochMs(), session.startedAt)
    const maxDurationSec = Math.min(unconfirmedDurationSec, elapsedSec)
    if (maxDurationSec - session.durationSec < MIN_UNCONFIRMED_DURATION_SEC) {
      await commitSession(session)
      return undefined
    }
    // The stored limit keeps an answer given at a later launch from overlapping newer sessions.
    await writeCheckpoint({ session, unconfirmedDurationSec: maxDurationSec })
    if (session.durationSec >= MIN_SESSION_DURATION_SEC) {
      await saveSession(services, session).catch(reportWriteFailure)
    }
    return { untilHeartbeat: session, untilPlannedEnd: resizeSession(session, maxDurationSec) }
  }

  return createStore<RecoveryState>()((set, get) => ({
    interruptedSessions: [],
    recoverSessions: async (resumedSessionId) => {
      // Android can mount the app again in a live process, whose open session must stay open.
      if (hasRecovered) return
      const checkpoints = await readCheckpoints()
      const outcomes = await Promise.all(
        checkpoints.filter(({ session }) => session.id !== resumedSessionId).map(recoverSession)
      )
      hasRecovered = true
      set({ interruptedSessions: outcomes.filter((outcome) => outcome !== undefined) })
    },
    confirmSession: (session) => {
      const interruptedSessions = get().interruptedSessions.filter(
        ({ untilHeartbeat }) => untilHeartbeat.id !== session.id
      )
      set({ interruptedSessions })
      return commitSession(session)
    },
  }))
}

export const getRecoveryStore = defineSingleton(createRecoveryStore)
