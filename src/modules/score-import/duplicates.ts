import { readScores } from "@/modules/scores/repository"
import type { Score } from "@/modules/scores/score"
import type { Checkpoint } from "@/music/musicxml/checkpoint"
import type { FoundScore } from "@/music/musicxml/find-scores"
import type { Services } from "@/services/services"

const COMPARISON_STEP_BYTE_COUNT = 64 * 1024

async function areBytesEqual(
  left: Uint8Array,
  right: Uint8Array,
  runCheckpoint: Checkpoint
): Promise<boolean> {
  if (left.length !== right.length) return false
  for (let offset = 0; offset < left.length; offset += COMPARISON_STEP_BYTE_COUNT) {
    const endIndex = Math.min(offset + COMPARISON_STEP_BYTE_COUNT, left.length)
    for (let index = offset; index < endIndex; index++) {
      if (left[index] !== right[index]) return false
    }
    await runCheckpoint()
  }
  return true
}

/** Finds the score whose original file is `bytes`. Only originals of the same size are read. */
export async function findExistingScore(
  services: Services,
  bytes: Uint8Array,
  runCheckpoint: Checkpoint
): Promise<Score | undefined> {
  for (const score of await readScores(services)) {
    if (score.originalByteCount !== bytes.length) continue
    const originalBytes = await services.fileStorage.readBytes(score.originalFile)
    if (originalBytes && (await areBytesEqual(originalBytes, bytes, runCheckpoint))) return score
  }
  return undefined
}

async function containsCopy(
  foundScores: readonly FoundScore[],
  bytes: Uint8Array,
  runCheckpoint: Checkpoint
): Promise<boolean> {
  for (const foundScore of foundScores) {
    if (foundScore.bytes.length !== bytes.length) continue
    if (await areBytesEqual(foundScore.bytes, bytes, runCheckpoint)) return true
  }
  return false
}

/** Keeps the first of each set of identical files. */
export async function removeCopies(
  foundScores: readonly FoundScore[],
  runCheckpoint: Checkpoint
): Promise<FoundScore[]> {
  const uniqueScores: FoundScore[] = []
  for (const foundScore of foundScores) {
    const isCopy = await containsCopy(uniqueScores, foundScore.bytes, runCheckpoint)
    if (!isCopy) uniqueScores.push(foundScore)
    await runCheckpoint()
  }
  return uniqueScores
}
