import type { Score } from "@/modules/scores/score"
import { scaleProgress } from "@/modules/scores/task-options"
import { createCheckpoint, type TaskOptions } from "@/music/musicxml/checkpoint"
import { findScores, type FoundScore, MAX_FILE_BYTE_COUNT } from "@/music/musicxml/find-scores"
import type { ImportErrorCode } from "@/music/musicxml/import-error"
import type { IncomingFile } from "@/services/incoming-files"
import type { Services } from "@/services/services"

import { findExistingScore, removeCopies } from "./duplicates"

export interface ImportFailure {
  /** Absent when the system did not hand the file over. */
  fileName?: string
  /** Each has a title and a message under the translation key `import.errors.<code>`. */
  code: ImportErrorCode | "unreadable_file"
}

export interface ScanResult {
  newScores: FoundScore[]
  /** The scores of the library whose original is among the files. */
  existingScores: Score[]
  failures: ImportFailure[]
}

type FileResult = FoundScore | (ImportFailure & { kind: "error" })

async function scanFile(file: IncomingFile, options: TaskOptions): Promise<FileResult[]> {
  const fileName = file.name
  if (file.sizeBytes !== undefined && file.sizeBytes > MAX_FILE_BYTE_COUNT) {
    return [{ kind: "error", fileName, code: "file_too_large" }]
  }
  // One byte over the limit reveals a file whose size was unknown or understated.
  const [read] = await Promise.allSettled([file.readBytes(MAX_FILE_BYTE_COUNT + 1)])
  if (read.status === "rejected") return [{ kind: "error", fileName, code: "unreadable_file" }]
  return findScores({ fileName, bytes: read.value }, options)
}

/** Finds the scores in `files`, ordered by title. A bad file does not stop the others. */
export async function scanFiles(
  services: Services,
  files: readonly IncomingFile[],
  options: TaskOptions
): Promise<ScanResult> {
  const foundScores: FoundScore[] = []
  const failures: ImportFailure[] = []
  for (const [fileIndex, file] of files.entries()) {
    const fileOptions = scaleProgress(
      options,
      fileIndex / files.length,
      (fileIndex + 1) / files.length
    )
    for (const result of await scanFile(file, fileOptions)) {
      if (result.kind === "error") failures.push({ fileName: result.fileName, code: result.code })
      // An opened document is many times the size of its file, so a batch keeps none.
      else foundScores.push(files.length === 1 ? result : { ...result, document: undefined })
    }
  }

  // A zip's entries are in no useful order. Numeric collation puts "No. 2" before "No. 10".
  const collator = new Intl.Collator(undefined, { numeric: true })
  foundScores.sort((left, right) => collator.compare(left.header.title, right.header.title))

  const runCheckpoint = createCheckpoint({ ...options, onProgress: undefined })
  const newScores: FoundScore[] = []
  const existingScores: Score[] = []
  for (const foundScore of await removeCopies(foundScores, runCheckpoint)) {
    const existingScore = await findExistingScore(services, foundScore.bytes, runCheckpoint)
    if (existingScore === undefined) newScores.push(foundScore)
    else existingScores.push(existingScore)
  }
  return { newScores, existingScores, failures }
}
