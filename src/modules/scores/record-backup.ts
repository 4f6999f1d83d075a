import type { FileStorage } from "@/services/file-storage"
import { decodeValue, encodeValue } from "@/storage/stored-format"

import { getBackupDirectory, getBackupPath } from "./file-paths"
import { type Score, SCORE_FORMAT } from "./score"

// An iOS device backup holds files but not AsyncStorage, so each record has a copy beside its files.

/** Never rejects: the record itself is saved already, and its next change writes the copy again. */
export async function writeRecordBackup(fileStorage: FileStorage, score: Score): Promise<void> {
  const text = encodeValue(SCORE_FORMAT, score)
  await Promise.allSettled([fileStorage.writeFile(getBackupPath(score.id), text)])
}

export async function readRecordBackup(
  fileStorage: FileStorage,
  scoreId: string
): Promise<Score | undefined> {
  const text = await fileStorage.readText(getBackupPath(scoreId))
  return text === undefined ? undefined : decodeValue(SCORE_FORMAT, text)
}

export function deleteRecordBackup(fileStorage: FileStorage, scoreId: string): Promise<void> {
  return fileStorage.deleteDirectory(getBackupDirectory(scoreId))
}
