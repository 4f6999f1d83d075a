import { readFile } from "node:fs/promises"
import path from "node:path"

import type { TaskOptions } from "@/music/musicxml/checkpoint"
import type { InputFile } from "@/music/musicxml/document/score-document"
import { findScores } from "@/music/musicxml/find-scores"
import { ImportError } from "@/music/musicxml/import-error"
import { parseScore } from "@/music/musicxml/parse-score"
import type { Notation } from "@/music/notation/notation"

/** A command has no interface to keep responsive, and a test can have fake timers. */
export const UNINTERRUPTED_TASK: TaskOptions = { yieldToEventLoop: () => Promise.resolve() }

export async function readInputFile(filePath: string): Promise<InputFile> {
  return { fileName: path.basename(filePath), bytes: await readFile(filePath) }
}

/** Parses every part of the first score in the file. Rejects with ImportError. */
export async function loadScore(filePath: string): Promise<Notation> {
  const [result] = await findScores(await readInputFile(filePath), UNINTERRUPTED_TASK)
  if (result.kind === "error") throw new ImportError(result.code, `${filePath}: ${result.code}`)
  return parseScore(result, UNINTERRUPTED_TASK)
}
