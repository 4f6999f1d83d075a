import { partition } from "es-toolkit/array"

import { getMaxFraction, ZERO } from "../notation/fraction"
import type { Notation, Part, ScoreMeasure } from "../notation/notation"
import { DEFAULT_TEMPO_BPM, findFirstBpm } from "../notation/tempo"
import { type Checkpoint, createCheckpoint, type TaskOptions } from "./checkpoint"
import { type InputFile, openScoreDocument, type ScoreDocument } from "./document/score-document"
import { ImportError } from "./import-error"
import { applyEndings, type EndingMarks } from "./measures/endings"
import { readMeasure } from "./measures/measure"
import { canAffectScore, canSetTempo } from "./measures/measure-filter"
import { createPartStates, type MeasureMarks, type PartState } from "./measures/reader-state"
import { createScoreMeasure, mergeMeasureMarks } from "./measures/score-measure"
import { applySpans } from "./measures/spans"

export interface ParseOptions extends TaskOptions {
  /** The parts to parse; all by default. `Notation.measures` is the same for any choice. */
  partIds?: readonly string[]
}

/**
 * Parses and validates one score: a FoundScore, or its stored original file.
 * Rejects with ImportError or ImportCancelledError.
 */
export async function parseScore(
  file: InputFile & { document?: ScoreDocument },
  options: ParseOptions
): Promise<Notation> {
  const runCheckpoint = createCheckpoint(options)
  const document = file.document ?? (await openScoreDocument(file, runCheckpoint))
  if (document === undefined)
    throw new ImportError("invalid_musicxml", `${file.fileName} is not a score`)

  const states = createPartStates(document.parts)
  const [selectedStates, omittedStates] = partition(
    states,
    ({ part }) => options.partIds?.includes(part.info.id) ?? true
  )
  const measures: ScoreMeasure[] = []
  const endingMarks: EndingMarks[] = []
  for (const [measureIndex, number] of document.measureNumbers.entries()) {
    await runCheckpoint(measureIndex / document.measureNumbers.length)
    const marks = await readMeasureOfParts(
      selectedStates,
      omittedStates,
      measureIndex,
      runCheckpoint
    )
    measures.push(createScoreMeasure(number, marks, measures.at(-1)))
    endingMarks.push(marks)
  }
  applyEndings(measures, endingMarks)

  const parts: Part[] = []
  for (const state of selectedStates) {
    await applySpans(state, measures, runCheckpoint)
    parts.push({ ...state.part.info, measures: state.measures })
  }
  return {
    title: document.title,
    composer: document.composer,
    measures,
    parts,
    partGroups: document.partGroups,
  }
}

/** Returns the first tempo mark, parsing only the measures that can hold one. */
export async function readOriginalTempo(
  document: ScoreDocument,
  runCheckpoint: Checkpoint
): Promise<number> {
  const states = createPartStates(document.parts)
  for (const measureIndex of document.measureNumbers.keys()) {
    const partMarks: MeasureMarks[] = []
    for (const state of states) {
      if (canSetTempo(state, measureIndex))
        partMarks.push(await readMeasure(state, measureIndex, runCheckpoint))
    }
    const bpm = findFirstBpm([mergeMeasureMarks(partMarks)])
    if (bpm !== undefined) return bpm
    await runCheckpoint()
  }
  return DEFAULT_TEMPO_BPM
}

/** Reads one measure of every selected part, and of each omitted part that can change the result. */
async function readMeasureOfParts(
  selectedStates: readonly PartState[],
  omittedStates: readonly PartState[],
  measureIndex: number,
  runCheckpoint: Checkpoint
): Promise<MeasureMarks> {
  const results: { partIndex: number; marks: MeasureMarks }[] = []
  let knownBeats = ZERO
  const readPart = async (state: PartState): Promise<void> => {
    const marks = await readMeasure(state, measureIndex, runCheckpoint)
    results.push({ partIndex: state.partIndex, marks })
    knownBeats = getMaxFraction(knownBeats, marks.durationBeats)
  }
  for (const state of selectedStates) await readPart(state)
  for (const state of omittedStates) {
    if (canAffectScore(state, measureIndex, knownBeats)) await readPart(state)
  }
  results.sort((left, right) => left.partIndex - right.partIndex)
  return mergeMeasureMarks(results.map((result) => result.marks))
}
