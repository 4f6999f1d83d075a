import { addSeconds } from "date-fns/addSeconds"
import { formatISO } from "date-fns/formatISO"
import { nanoid } from "nanoid/non-secure"
import { z } from "zod"

import { getLocalDate } from "./local-date"

export const MIN_SESSION_DURATION_SEC = 60

export const practiceSessionSchema = z.object({
  id: z.string(),
  /** Both times have the UTC offset where the user was. */
  startedAt: z.iso.datetime({ offset: true }),
  endedAt: z.iso.datetime({ offset: true }),
  /** The calendar date of `startedAt`. The whole session counts for this date. */
  localDate: z.iso.date(),
  /** 0 for a source that has no timer. */
  plannedMinutes: z.int().nonnegative(),
  durationSec: z.int().nonnegative(),
  source: z.enum(["practice", "game", "metronome", "tuner"]),
})

export type PracticeSession = z.infer<typeof practiceSessionSchema>
export type SessionSource = PracticeSession["source"]

/** Creates a session with a duration of 0. */
export function createSession(
  source: SessionSource,
  startEpochMs: number,
  plannedMinutes = 0
): PracticeSession {
  const startedAt = formatISO(startEpochMs)
  return {
    id: nanoid(),
    startedAt,
    endedAt: startedAt,
    localDate: getLocalDate(startEpochMs),
    plannedMinutes,
    durationSec: 0,
    source,
  }
}

/** Returns a copy of `session` that ends `durationSec` after its start. */
export function resizeSession(session: PracticeSession, durationSec: number): PracticeSession {
  return { ...session, durationSec, endedAt: formatISO(addSeconds(session.startedAt, durationSec)) }
}
