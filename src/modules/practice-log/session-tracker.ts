import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants"
import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds"

import type { Unsubscribe } from "@/lib/emitter"
import { getAppReloader } from "@/services/app-reloader"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"

import { getCheckpoints } from "./checkpoints"
import { getElapsedClock } from "./elapsed-clock"
import {
  createSession,
  MIN_SESSION_DURATION_SEC,
  type PracticeSession,
  resizeSession,
  type SessionSource,
} from "./practice-session"

const HEARTBEAT_INTERVAL_MS = 30_000

/** Idempotent. The last `idleDurationMs` before the call do not count. */
export type EndActivity = (options?: { idleDurationMs: number }) => void

/**
 * Logs the time during which at least one activity runs. The one open session belongs to the
 * practice timer, or else to the oldest activity; the next activity takes over when that one ends.
 */
interface SessionTracker {
  /** With `plannedMinutes`, the activity stops counting after that time, even in a suspended app. */
  beginActivity: (source: SessionSource, plannedMinutes?: number) => EndActivity
  /** The open session as it would be logged now. */
  getOpenSession: () => PracticeSession | undefined
  /** Reopens `session`, whose owning activity began `elapsedMs` ago. No other activity may run. */
  resumeSession: (session: PracticeSession, elapsedMs: number) => EndActivity
}

/** All times are on the elapsed clock. */
interface Activity {
  source: SessionSource
  plannedMinutes: number
  startMs: number
  deadlineMs: number
}

interface OpenSession {
  session: PracticeSession
  owner: Activity
  startMs: number
  cancelHeartbeat: Unsubscribe
}

function createActivity(source: SessionSource, plannedMinutes: number, startMs: number): Activity {
  const deadlineMs = plannedMinutes > 0 ? startMs + plannedMinutes * millisecondsInMinute : Infinity
  return { source, plannedMinutes, startMs, deadlineMs }
}

function measureSession({ session, startMs }: OpenSession, endMs: number): PracticeSession {
  return resizeSession(session, millisecondsToSeconds(Math.max(endMs - startMs, 0)))
}

function isTooShort(openSession: OpenSession, endMs: number): boolean {
  return measureSession(openSession, endMs).durationSec < MIN_SESSION_DURATION_SEC
}

function createSessionTracker(services: Services): SessionTracker {
  const { appLifecycle, clock } = services
  const { getTimeMs, convertToEpochMs, markAwake } = getElapsedClock(services)
  const { writeCheckpoint, commitSession } = getCheckpoints(services)
  let activities: Activity[] = []
  let openSession: OpenSession | undefined
  let latestEndMs = -Infinity

  function startSession(owner: Activity, startMs: number, session?: PracticeSession): void {
    openSession = {
      session:
        session ?? createSession(owner.source, convertToEpochMs(startMs), owner.plannedMinutes),
      owner,
      startMs,
      cancelHeartbeat: clock.setInterval(() => void writeHeartbeat(), HEARTBEAT_INTERVAL_MS),
    }
  }

  function closeSession(endMs: number): void {
    if (openSession === undefined) return
    openSession.cancelHeartbeat()
    void commitSession(measureSession(openSession, endMs))
    openSession = undefined
  }

  function assignOwner(timeMs: number): void {
    const owner = activities.find(({ source }) => source === "practice") ?? activities.at(0)
    if (owner === undefined) return closeSession(timeMs)
    if (owner === openSession?.owner) return

    if (openSession !== undefined && owner.startMs <= timeMs && isTooShort(openSession, timeMs)) {
      // Closing the session would discard its time, so the new owner continues it.
      const { source, plannedMinutes } = owner
      openSession.session = { ...openSession.session, source, plannedMinutes }
      openSession.owner = owner
      return
    }
    closeSession(timeMs)
    startSession(owner, Math.max(owner.startMs, timeMs))
  }

  function endActivity(activity: Activity, endMs: number): void {
    if (!activities.includes(activity)) return
    activities = activities.filter((other) => other !== activity)
    // One activity's idle time never removes time during which another one ran.
    latestEndMs = Math.max(latestEndMs, endMs)
    assignOwner(latestEndMs)
  }

  /** No timer fires in a suspended app, so each entry point applies the deadlines first. */
  function applyDeadlines(timeMs: number): void {
    for (const activity of activities.filter(({ deadlineMs }) => deadlineMs <= timeMs)) {
      endActivity(activity, activity.deadlineMs)
    }
  }

  async function writeHeartbeat(): Promise<void> {
    const timeMs = getTimeMs()
    applyDeadlines(timeMs)
    if (openSession === undefined) return
    const { deadlineMs } = openSession.owner
    const isTimerInBackground = deadlineMs !== Infinity && !appLifecycle.isForeground()
    await writeCheckpoint({
      session: measureSession(openSession, timeMs),
      unconfirmedDurationSec: isTimerInBackground
        ? measureSession(openSession, deadlineMs).durationSec
        : undefined,
    })
  }

  function addActivity(activity: Activity): EndActivity {
    applyDeadlines(activity.startMs)
    activities.push(activity)
    assignOwner(activity.startMs)
    // Every source but the timer plays or captures audio, during which a device does not sleep.
    const unmarkAwake = activity.source === "practice" ? undefined : markAwake()

    return (options) => {
      unmarkAwake?.()
      const timeMs = getTimeMs()
      applyDeadlines(timeMs)
      endActivity(activity, timeMs - (options?.idleDurationMs ?? 0))
    }
  }

  appLifecycle.subscribe(() => void writeHeartbeat())
  getAppReloader(services).addPreparation(writeHeartbeat)

  return {
    beginActivity: (source, plannedMinutes = 0) =>
      addActivity(createActivity(source, plannedMinutes, getTimeMs())),
    getOpenSession: () => openSession && measureSession(openSession, getTimeMs()),
    resumeSession: (session, elapsedMs) => {
      const timeMs = getTimeMs()
      const owner = createActivity(session.source, session.plannedMinutes, timeMs - elapsedMs)
      const sessionAgeMs = Math.max(session.durationSec * millisecondsInSecond, elapsedMs)
      startSession(owner, timeMs - sessionAgeMs, session)
      return addActivity(owner)
    },
  }
}

export const getSessionTracker = defineSingleton(createSessionTracker)
