import { isEqual } from "es-toolkit/predicate"

import { compareFractions } from "@/music/notation/fraction"
import type { NavigationMark, PartMeasure, ScoreMeasure } from "@/music/notation/notation"

import type { MeasureRange, ScoreSource } from "../types"
import { getPartMeasure } from "./staff-geometry"

export function isOpeningMark({ kind }: NavigationMark): boolean {
  return kind === "segno" || kind === "coda"
}

/** Words and tempo marks on the first beat can stand above a multi-measure rest. */
function isSilent(
  measure: ScoreMeasure,
  { voices, clefChanges, directions }: PartMeasure
): boolean {
  return (
    voices.every((voice) =>
      voice.chords.every((chord) => chord.notes.length === 0 && !chord.marks && !chord.lyrics)
    ) &&
    clefChanges === undefined &&
    !directions?.some(({ kind, offsetBeats }) => kind !== "words" || offsetBeats.num > 0) &&
    !measure.tempoMarks?.some((mark) => (mark.text ?? mark.metronome) && mark.offsetBeats.num > 0)
  )
}

function hasOpeningLandmark(measure: ScoreMeasure): boolean {
  return Boolean(
    measure.hasRepeatStart ||
    measure.rehearsalMark ||
    measure.ending?.isFirstMeasure ||
    measure.tempoMarks?.some((mark) => mark.text ?? mark.metronome) ||
    measure.navigationMarks?.some(isOpeningMark)
  )
}

function hasClosingLandmark(measure: ScoreMeasure): boolean {
  return Boolean(
    measure.barline ||
    measure.hasBarlineFermata ||
    measure.repeatPlayCount !== undefined ||
    measure.ending?.isLastMeasure ||
    measure.navigationMarks?.some((mark) => !isOpeningMark(mark))
  )
}

/** Whether `measureIndex` is in the same multi-measure rest as the measure before it. */
export function isRestContinuation(
  { measures, parts }: ScoreSource,
  measureIndex: number
): boolean {
  if (parts.length !== 1 || measureIndex <= 0 || measureIndex >= measures.length) return false
  const measure = measures[measureIndex]
  const partMeasure = getPartMeasure(parts[0], measureIndex)
  if (!isSilent(measure, partMeasure) || partMeasure.directions?.length) return false
  const previousMeasure = measures[measureIndex - 1]
  const previousPartMeasure = getPartMeasure(parts[0], measureIndex - 1)
  return (
    isSilent(previousMeasure, previousPartMeasure) &&
    !hasClosingLandmark(previousMeasure) &&
    !hasOpeningLandmark(measure) &&
    compareFractions(measure.durationBeats, previousMeasure.durationBeats) === 0 &&
    isEqual(partMeasure.timeSignature, previousPartMeasure.timeSignature) &&
    isEqual(partMeasure.staves, previousPartMeasure.staves)
  )
}

/** Splits `range` into what is drawn between two barlines: measures and multi-measure rests. */
export function listDrawnMeasures(score: ScoreSource, range: MeasureRange): MeasureRange[] {
  const ranges: MeasureRange[] = []
  for (let index = range.firstMeasureIndex; index <= range.lastMeasureIndex; index++) {
    const previous = ranges.at(-1)
    if (previous && isRestContinuation(score, index)) previous.lastMeasureIndex = index
    else ranges.push({ firstMeasureIndex: index, lastMeasureIndex: index })
  }
  return ranges
}
