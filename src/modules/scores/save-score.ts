import { customAlphabet } from "nanoid/non-secure"

import { createCheckpoint, type TaskOptions } from "@/music/musicxml/checkpoint"
import type { InputFile } from "@/music/musicxml/document/score-document"
import type { FoundScore } from "@/music/musicxml/find-scores"
import { parseScore } from "@/music/musicxml/parse-score"
import type { Notation } from "@/music/notation/notation"
import { calculatePartStatistics } from "@/music/timeline/part-statistics"
import { buildTimeline } from "@/music/timeline/timeline"
import type { Services } from "@/services/services"

import { getOriginalPath, getScoreDirectory } from "./file-paths"
import { writeNotationCache } from "./notation-cache"
import { insertScore, readOriginalFile, replaceParts } from "./repository"
import { MAX_NAME_LENGTH, type PartChoice, type Score, type ScorePart } from "./score"
import { scaleProgress } from "./task-options"

/** The progress at which each step of a save ends. */
const PARSED_PROGRESS = 0.8
const MEASURED_PROGRESS = 0.95

/** An id is also a directory name, and a file system can ignore case. */
const createScoreId = customAlphabet("0123456789abcdefghijklmnopqrstuvwxyz", 16)

type PartStatistics = Map<string, Pick<ScorePart, "isChordal" | "noteCount">>

function truncateName(name: string): string {
  return name.slice(0, MAX_NAME_LENGTH)
}

/** Returns the parts of `foundScore`, all selected. */
export function listDefaultChoices(foundScore: FoundScore): PartChoice[] {
  const { parts } = foundScore.header
  return parts.map((part) => {
    const sameNameParts = parts.filter(({ name }) => name === part.name)
    return {
      id: part.id,
      name: part.isUnnamed ? "" : truncateName(part.name),
      ordinal: sameNameParts.length > 1 ? sameNameParts.indexOf(part) + 1 : undefined,
      instrument: part.instrument,
      selected: true,
    }
  })
}

async function measureParts(notation: Notation, options: TaskOptions): Promise<PartStatistics> {
  const runCheckpoint = createCheckpoint(options)
  const timeline = buildTimeline(notation)
  const statistics: PartStatistics = new Map()
  for (const [partIndex, part] of notation.parts.entries()) {
    await runCheckpoint(partIndex / notation.parts.length)
    statistics.set(part.id, await calculatePartStatistics(timeline, part, runCheckpoint))
  }
  return statistics
}

/** Parses the parts with `partIds` from `file`, caches them and returns their statistics. */
async function prepareParts(
  { fileStorage }: Services,
  { scoreId, file, partIds }: { scoreId: string; file: InputFile; partIds: string[] },
  options: TaskOptions
): Promise<PartStatistics> {
  const parseOptions = scaleProgress(options, 0, PARSED_PROGRESS)
  const measureOptions = scaleProgress(options, PARSED_PROGRESS, MEASURED_PROGRESS)
  const writeOptions = scaleProgress(options, MEASURED_PROGRESS, 1)

  const notation = await parseScore(file, { ...parseOptions, partIds })
  const statistics = await measureParts(notation, measureOptions)
  await writeNotationCache(fileStorage, scoreId, notation, writeOptions)
  return statistics
}

function createScore(
  scoreId: string,
  { header, fileName, bytes }: FoundScore,
  parts: ScorePart[],
  importEpochMs: number
): Score {
  return {
    id: scoreId,
    title: truncateName(header.title),
    composer: header.composer && truncateName(header.composer),
    originalFile: getOriginalPath(scoreId),
    originalFileName: truncateName(fileName),
    originalByteCount: bytes.length,
    importedAt: new Date(importEpochMs).toISOString(),
    measureCount: header.measureCount,
    originalTempo: header.tempoBpm,
    rhythmOnly: false,
    parts,
  }
}

/**
 * Adds `foundScore` to the library. The record is written last, so a failure, a cancellation or a
 * kill at any point leaves the library as it was.
 */
export async function addScore(
  services: Services,
  foundScore: FoundScore,
  choices: readonly PartChoice[],
  options: TaskOptions
): Promise<Score> {
  const runCheckpoint = createCheckpoint(options)
  const scoreId = createScoreId()
  const partIds = choices.filter((choice) => choice.selected).map((choice) => choice.id)
  try {
    const statistics = await prepareParts(services, { scoreId, file: foundScore, partIds }, options)
    const parts = choices.map((choice) => ({
      ...choice,
      scoreId,
      ...(statistics.get(choice.id) ?? { isChordal: false, noteCount: 0 }),
    }))
    const score = createScore(scoreId, foundScore, parts, services.clock.getEpochMs())
    await services.fileStorage.writeFile(score.originalFile, foundScore.bytes)
    await runCheckpoint(1)
    await insertScore(services, score)
    return score
  } catch (error) {
    // If this fails too, `error` is still the cause to show, and the next launch deletes the files.
    await Promise.allSettled([services.fileStorage.deleteDirectory(getScoreDirectory(scoreId))])
    throw error
  }
}

/** Applies `choices`, one for each of `score.parts`. Only newly selected parts are parsed. */
export async function changeParts(
  services: Services,
  score: Score,
  choices: readonly PartChoice[],
  options: TaskOptions
): Promise<void> {
  const partIds = choices
    .filter((choice, partIndex) => choice.selected && !score.parts[partIndex].selected)
    .map((choice) => choice.id)
  let statistics: PartStatistics = new Map()
  if (partIds.length > 0) {
    const file = await readOriginalFile(services, score)
    statistics = await prepareParts(services, { scoreId: score.id, file, partIds }, options)
  }
  const parts = score.parts.map((part, partIndex) => ({
    ...part,
    ...choices[partIndex],
    ...statistics.get(part.id),
  }))
  await replaceParts(services, score.id, parts)
}
