import { findScores, type FoundScore, type RejectedFile } from "@/music/musicxml/find-scores"
import { ImportError, type ImportErrorCode } from "@/music/musicxml/import-error"
import { parseScore } from "@/music/musicxml/parse-score"

import { inspectFiles } from "./inspect-files"
import { readInputFile, UNINTERRUPTED_TASK } from "./load-score"
import { type ScoreSummary, summarizeScore } from "./score-summary"

// Prints one JSON line for each score or rejected file. `entry` names a file inside a zip.
// A rejected file is a result; only a path that cannot be read sets the exit code.

async function inspectResult(
  result: FoundScore | RejectedFile
): Promise<ScoreSummary | { error: ImportErrorCode }> {
  if (result.kind === "error") return { error: result.code }
  try {
    return await summarizeScore(await parseScore(result, UNINTERRUPTED_TASK))
  } catch (error) {
    if (error instanceof ImportError) return { error: error.code }
    throw error
  }
}

async function inspectFile(filePath: string): Promise<void> {
  const file = await readInputFile(filePath)
  for (const result of await findScores(file, UNINTERRUPTED_TASK)) {
    const entry = result.fileName === file.fileName ? undefined : result.fileName
    console.log(JSON.stringify({ file: filePath, entry, ...(await inspectResult(result)) }))
  }
}

void inspectFiles("npm run -s inspect:score -- FILE...", inspectFile)
