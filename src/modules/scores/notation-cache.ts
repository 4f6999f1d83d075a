import { createCheckpoint, type TaskOptions } from "@/music/musicxml/checkpoint"
import type { Notation } from "@/music/notation/notation"
import type { FileStorage } from "@/services/file-storage"

import {
  type CachedPart,
  decodeOutline,
  decodePart,
  encodeOutline,
  encodePart,
  type Outline,
} from "./cache-format"
import { getOutlineCachePath, getPartCachePath } from "./file-paths"
import { getSelectedParts, type Score } from "./score"

export interface CachedNotation extends Outline {
  parts: CachedPart[]
}

/** Each part has its own file, so keeping one more part later leaves the others as they are. */
export async function writeNotationCache(
  fileStorage: FileStorage,
  scoreId: string,
  notation: Notation,
  options: TaskOptions
): Promise<void> {
  const runCheckpoint = createCheckpoint(options)
  await fileStorage.writeFile(getOutlineCachePath(scoreId), encodeOutline(notation))
  for (const [partIndex, part] of notation.parts.entries()) {
    const text = await encodePart(part, runCheckpoint)
    await fileStorage.writeFile(getPartCachePath(scoreId, part.id), text)
    await runCheckpoint((partIndex + 1) / notation.parts.length)
  }
}

/** Resolves with the selected parts, or undefined when a file is missing, unreadable or stale. */
export async function readNotationCache(
  fileStorage: FileStorage,
  score: Score,
  onCorruption: () => void
): Promise<CachedNotation | undefined> {
  const partPaths = getSelectedParts(score).map((part) => getPartCachePath(score.id, part.id))
  // On iOS, reading a file that is not valid UTF-8 rejects.
  const reads = await Promise.allSettled(
    [getOutlineCachePath(score.id), ...partPaths].map((path) => fileStorage.readText(path))
  )
  const [outlineText, ...partTexts] = reads.map((read) =>
    read.status === "fulfilled" ? (read.value ?? "") : ""
  )
  const outline = decodeOutline(outlineText)
  const parts = partTexts.map((text) => decodePart(text, onCorruption))
  return outline && parts.every((part) => part !== undefined) ? { ...outline, parts } : undefined
}
