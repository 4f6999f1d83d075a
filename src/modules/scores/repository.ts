import { difference } from "es-toolkit/array"

import type { InputFile } from "@/music/musicxml/document/score-document"
import { ImportError } from "@/music/musicxml/import-error"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"
import { getStorageFaultStore } from "@/storage/fault-store"
import { getQueryClient } from "@/storage/query-client"
import { createTable } from "@/storage/table"

import { getScoreDirectory, LIBRARY_DIRECTORY } from "./file-paths"
import { deleteRecordBackup, readRecordBackup, writeRecordBackup } from "./record-backup"
import { type Score, SCORE_FORMAT } from "./score"

const SCORES_QUERY_KEY = ["scores"]

const getScoreTable = defineSingleton((services) => createTable(services, SCORE_FORMAT))

type ScoreChanges = Partial<
  Pick<Score, "title" | "tempoOverride" | "rhythmOnly" | "activePartId" | "lastPlayedAt">
>

interface ScoresQuery {
  queryKey: string[]
  queryFn: () => Promise<Score[]>
}

export function getScoresQuery(services: Services): ScoresQuery {
  return { queryKey: SCORES_QUERY_KEY, queryFn: getScoreTable(services).readAllValues }
}

export function readScores(services: Services): Promise<Score[]> {
  return getQueryClient(services).query(getScoresQuery(services))
}

/** Changes what screens show. It waits for a read in progress, which would undo the change. */
async function updateQueryData(
  services: Services,
  update: (scores: Score[]) => Score[]
): Promise<void> {
  await readScores(services)
  getQueryClient(services).setQueryData<Score[]>(SCORES_QUERY_KEY, (scores = []) => update(scores))
}

function showChanges(services: Services, scoreId: string, changes: Partial<Score>): Promise<void> {
  return updateQueryData(services, (scores) =>
    scores.map((score) => (score.id === scoreId ? { ...score, ...changes } : score))
  )
}

async function writeChanges(
  services: Services,
  scoreId: string,
  changes: Partial<Score>
): Promise<void> {
  const table = getScoreTable(services)
  await table.updateValue(scoreId, (score) => score && { ...score, ...changes })
  const savedScore = await table.readValue(scoreId)
  if (savedScore !== undefined) await writeRecordBackup(services.fileStorage, savedScore)
}

/** Tells the user, and returns the screens to what is stored. */
function reportFailure(services: Services, error: unknown): Promise<void> {
  getStorageFaultStore(services).getState().reportWriteFailure(error)
  return getQueryClient(services).invalidateQueries({ queryKey: SCORES_QUERY_KEY })
}

/** The files that `score` refers to must be written first. Rejects when the write fails. */
export async function insertScore(services: Services, score: Score): Promise<void> {
  // Reading first means that nothing can fail once the record is written.
  await readScores(services)
  await getScoreTable(services).updateValue(score.id, () => score)
  await updateQueryData(services, (scores) => [...scores, score])
  await writeRecordBackup(services.fileStorage, score)
}

/** Rejects when the write fails. */
export async function replaceParts(
  services: Services,
  scoreId: string,
  parts: Score["parts"]
): Promise<void> {
  await writeChanges(services, scoreId, { parts })
  await showChanges(services, scoreId, { parts })
}

/**
 * Shows `changes` at once and saves them; an undefined value clears its field. It never rejects:
 * a failed save is reported to the user and undone.
 */
export async function updateScore(
  services: Services,
  scoreId: string,
  changes: ScoreChanges
): Promise<void> {
  try {
    await showChanges(services, scoreId, changes)
    await writeChanges(services, scoreId, changes)
  } catch (error) {
    await reportFailure(services, error)
  }
}

export function markScorePlayed(services: Services, scoreId: string): Promise<void> {
  const lastPlayedAt = new Date(services.clock.getEpochMs()).toISOString()
  return updateScore(services, scoreId, { lastPlayedAt })
}

/** Deletes the record, then its files; results stay. A failure is reported to the user. */
export async function deleteScore(services: Services, scoreId: string): Promise<void> {
  try {
    await deleteRecordBackup(services.fileStorage, scoreId)
    await getScoreTable(services).updateValue(scoreId, () => undefined)
    await updateQueryData(services, (scores) => scores.filter(({ id }) => id !== scoreId))
    await services.fileStorage.deleteDirectory(getScoreDirectory(scoreId))
  } catch (error) {
    await reportFailure(services, error)
  }
}

/**
 * Handles each directory that has no record: one from a device backup gets its record back, and one
 * from an interrupted import or deletion is deleted. The files of an unreadable record stay. Call it
 * at launch, when no import can be in progress.
 */
export async function reconcileLibrary(services: Services): Promise<void> {
  try {
    const directoryNames = await services.fileStorage.listDirectory(LIBRARY_DIRECTORY)
    const scoreIds = await getScoreTable(services).listIds()
    for (const orphanId of difference(directoryNames, scoreIds)) {
      const restoredScore = await readRecordBackup(services.fileStorage, orphanId)
      if (restoredScore !== undefined) await insertScore(services, restoredScore)
      else await services.fileStorage.deleteDirectory(getScoreDirectory(orphanId))
    }
  } catch (error) {
    await reportFailure(services, error)
  }
}

/** Rejects with ImportError when the file is missing. */
export async function readOriginalFile(services: Services, score: Score): Promise<InputFile> {
  const bytes = await services.fileStorage.readBytes(score.originalFile)
  if (bytes === undefined) {
    throw new ImportError("invalid_musicxml", `originalFile ${score.originalFile} does not exist`)
  }
  return { fileName: score.originalFileName, bytes }
}
