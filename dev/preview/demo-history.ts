import { set } from "date-fns/set"
import { subDays } from "date-fns/subDays"
import { range } from "es-toolkit/math"

import type { PracticeSession } from "@/modules/practice-log/practice-session"
import { saveSession } from "@/modules/practice-log/repository"
import { saveResult } from "@/modules/results/repository"
import type { Services } from "@/services/services"
import { createGameResult } from "@dev/fixtures/game-result"
import { createSessionFixture } from "@dev/fixtures/practice-session"

const DAY_COUNT = 90
const RESULT_INTERVAL_DAYS = 3

/** Practice minutes by days before today, repeating. The first 0 ends a streak of ten days. */
const PRACTICE_DURATIONS_MIN = [40, 20, 10, 35, 25, 75, 60, 45, 20, 12, 0, 25, 30, 90, 0, 8, 45]

function createDaySessions(day: Date, dayOffset: number): PracticeSession[] {
  const durationMin = PRACTICE_DURATIONS_MIN[dayOffset % PRACTICE_DURATIONS_MIN.length]
  if (durationMin === 0) return []

  const sessions = [createSessionFixture(set(day, { hours: 18, minutes: 5 }), durationMin)]
  if (durationMin >= 40) {
    sessions.push(createSessionFixture(set(day, { hours: 7, minutes: 30 }), 12, "metronome"))
  }
  if (durationMin >= 60) {
    sessions.push(createSessionFixture(set(day, { hours: 7, minutes: 25 }), 3, "tuner"))
  }
  return sessions
}

/** Writes three months of sessions and results. Ids derive from dates, so repeating it adds none. */
export async function loadDemoHistory(services: Services): Promise<void> {
  for (const dayOffset of range(DAY_COUNT)) {
    const day = subDays(services.clock.getEpochMs(), dayOffset)
    const sessions = createDaySessions(day, dayOffset)
    for (const session of sessions) {
      await saveSession(services, { ...session, id: `demo-${session.source}-${session.localDate}` })
    }
    if (sessions.length === 0 || dayOffset % RESULT_INTERVAL_DAYS !== 0) continue

    const { localDate } = sessions[0]
    const playedAt = set(day, { hours: 18, minutes: 12 }).toISOString()
    await saveResult(services, createGameResult({ id: `demo-${localDate}`, localDate, playedAt }))
  }
}
