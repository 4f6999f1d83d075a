import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { useServices } from "@/services/context"

import { collectBestStars, type GameResult } from "./game-result"
import { readResults, RESULTS_QUERY_KEY } from "./repository"

function useResultsQuery<Data>(select: (results: GameResult[]) => Data): UseQueryResult<Data> {
  const services = useServices()
  return useQuery({ queryKey: RESULTS_QUERY_KEY, queryFn: () => readResults(services), select })
}

/** Every result, newest first. */
export function useResults(): UseQueryResult<GameResult[]> {
  return useResultsQuery((results) => results)
}

/** The data is null when no result has `resultId`. */
export function useResult(resultId: string): UseQueryResult<GameResult | null> {
  return useResultsQuery((results) => results.find(({ id }) => id === resultId) ?? null)
}

/** The results of one score, newest first. */
export function useScoreResults(scoreId: string): UseQueryResult<GameResult[]> {
  return useResultsQuery((results) => results.filter((result) => result.scoreId === scoreId))
}

/** The most stars that each score has earned, by score id. */
export function useBestStars(): UseQueryResult<Partial<Record<string, number>>> {
  return useResultsQuery(collectBestStars)
}
