import { z } from "zod"

import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"
import { createMonthlyCollection, getMonthKey } from "@/storage/monthly-collection"
import { getQueryClient } from "@/storage/query-client"

import { calculateDayTotals, type DayTotals } from "./log-statistics"
import { type PracticeSession, practiceSessionSchema } from "./practice-session"

export const DAY_TOTALS_QUERY_KEY = ["practice-day-totals"]

const totalFieldsSchema = z.object({ localDate: z.string(), durationSec: z.number() })

const getCollection = defineSingleton((services) =>
  createMonthlyCollection(services, {
    name: "practice-sessions",
    version: 1,
    schema: practiceSessionSchema,
  })
)

export function getMonthQueryKey(monthKey: string): string[] {
  return ["practice-sessions", monthKey]
}

export function readMonthSessions(
  services: Services,
  monthKey: string
): Promise<PracticeSession[]> {
  return getCollection(services).readMonth(monthKey)
}

export async function readDayTotals(services: Services): Promise<DayTotals> {
  return calculateDayTotals(await getCollection(services).readAllFields(totalFieldsSchema))
}

/** Adds `session` to the log, or replaces the one with its id. */
export async function saveSession(services: Services, session: PracticeSession): Promise<void> {
  await getCollection(services).saveItem(session)
  await refreshQueries(services, session.localDate)
}

export async function deleteSession(services: Services, session: PracticeSession): Promise<void> {
  await getCollection(services).deleteItem(session)
  await refreshQueries(services, session.localDate)
}

/** Reads only the month of `localDate`, so that a write never reads the whole history. */
async function refreshQueries(services: Services, localDate: string): Promise<void> {
  const monthKey = getMonthKey(localDate)
  const sessions = await readMonthSessions(services, monthKey)
  const durationSec = calculateDayTotals(sessions).get(localDate)
  const queryClient = getQueryClient(services)

  queryClient.setQueriesData({ queryKey: getMonthQueryKey(monthKey) }, sessions)
  queryClient.setQueryData<DayTotals>(DAY_TOTALS_QUERY_KEY, (cachedTotals) => {
    if (cachedTotals === undefined) return undefined
    const dayTotals = new Map(cachedTotals)
    if (durationSec === undefined) dayTotals.delete(localDate)
    else dayTotals.set(localDate, durationSec)
    return dayTotals
  })
}
