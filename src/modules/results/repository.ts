import { orderBy } from "es-toolkit/array"

import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"
import { createMonthlyCollection } from "@/storage/monthly-collection"
import { getQueryClient } from "@/storage/query-client"

import { type GameResult, gameResultSchema } from "./game-result"

export const RESULTS_QUERY_KEY = ["results"]

const getCollection = defineSingleton((services) =>
  createMonthlyCollection(services, { name: "results", version: 1, schema: gameResultSchema })
)

/** Resolves with every result, newest first. */
export async function readResults(services: Services): Promise<GameResult[]> {
  return orderBy(await getCollection(services).readAllItems(), ["playedAt"], ["desc"])
}

export async function saveResult(services: Services, result: GameResult): Promise<void> {
  await getCollection(services).saveItem(result)
  await refreshResults(services)
}

export async function deleteResult(services: Services, result: GameResult): Promise<void> {
  await getCollection(services).deleteItem(result)
  await refreshResults(services)
}

/** Includes an inactive query, so that a screen opened next does not start from the old list. */
function refreshResults(services: Services): Promise<void> {
  return getQueryClient(services).refetchQueries({ queryKey: RESULTS_QUERY_KEY })
}
