import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { once } from "es-toolkit/function"
import { useTranslation } from "react-i18next"

import type { Notation } from "@/music/notation/notation"
import { useServices } from "@/services/context"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"
import { getQueryClient } from "@/storage/query-client"

import { type CachedNotation, readNotationCache } from "./notation-cache"
import { getPartName } from "./part-name"
import { getSelectedParts, type Score } from "./score"
import { createScoreMusic, rebuildNotation, type ScoreMusic } from "./score-music"
import { createTaskOptions } from "./task-options"

const QUERY_NAME = "score-music"
/** The music of a symphony takes tens of megabytes, so it is released soon after its last screen. */
const RETENTION_MS = 10_000

/** The scores whose cache opened, but then had a line that could not be parsed. */
const getCorruptScoreIds = defineSingleton(() => new Set<string>())

async function loadNotation(
  services: Services,
  score: Score,
  signal: AbortSignal
): Promise<Notation | CachedNotation> {
  const corruptScoreIds = getCorruptScoreIds(services)
  const reloadScore = once(() => {
    corruptScoreIds.add(score.id)
    void getQueryClient(services).resetQueries({ queryKey: [QUERY_NAME, score.id] })
  })

  if (!corruptScoreIds.has(score.id)) {
    const cachedNotation = await readNotationCache(services.fileStorage, score, reloadScore)
    if (cachedNotation !== undefined) return cachedNotation
  }
  const options = createTaskOptions(services.clock, { signal })
  const notation = await rebuildNotation(services, score, options)
  corruptScoreIds.delete(score.id)
  return notation
}

/** The data keeps its identity until the selected parts, their names or their instruments change. */
export function useScoreMusic(score: Score): UseQueryResult<ScoreMusic> {
  const { t } = useTranslation()
  const services = useServices()
  const labels = getSelectedParts(score).map((part) => ({
    id: part.id,
    name: getPartName(part, t),
    instrument: part.instrument,
  }))
  return useQuery({
    queryKey: [QUERY_NAME, score.id, labels],
    queryFn: async ({ signal }) => {
      const notation = await loadNotation(services, score, signal)
      return createScoreMusic(notation, labels, createTaskOptions(services.clock))
    },
    structuralSharing: false,
    gcTime: RETENTION_MS,
  })
}
