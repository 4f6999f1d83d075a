import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { useServices } from "@/services/context"

import { getScoresQuery } from "./repository"
import type { Score } from "./score"
import { findLastPlayedScore, sortByRecency } from "./score-list"

function useScoresQuery<Data>(select: (scores: Score[]) => Data): UseQueryResult<Data> {
  return useQuery({ ...getScoresQuery(useServices()), select })
}

/** Every score, the most recently played or imported first. No score file is read. */
export function useScores(): UseQueryResult<Score[]> {
  return useScoresQuery(sortByRecency)
}

/** The data is null when no score has `scoreId`. */
export function useScore(scoreId: string): UseQueryResult<Score | null> {
  return useScoresQuery((scores) => scores.find(({ id }) => id === scoreId) ?? null)
}

/** The data is null until a score has been played. */
export function useLastPlayedScore(): UseQueryResult<Score | null> {
  return useScoresQuery((scores) => findLastPlayedScore(scores) ?? null)
}
