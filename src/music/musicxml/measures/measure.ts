import {
  compareFractions,
  type Fraction,
  subtractFractions,
  toNumber,
  ZERO,
} from "../../notation/fraction"
import type { PartMeasure, Voice } from "../../notation/notation"
import { getFullMeasureBeats } from "../../notation/time-signature"
import type { Checkpoint } from "../checkpoint"
import { splitFragments, type XmlElement } from "../xml"
import { readAttributes } from "./attributes"
import { readBarline } from "./barline"
import { readNoteElement } from "./chord"
import { readHarmony } from "./chord-symbol"
import { createCursor, moveCursor, ROUNDING_TOLERANCE_BEATS } from "./cursor"
import { readDirection } from "./direction"
import { readBeats } from "./duration"
import type { MeasureMarks, MeasureState, PartState } from "./reader-state"
import { applyTuplets } from "./tuplets"

/** Parses one measure of a part, appends it to `partState.measures` and returns its score-wide marks. */
export async function readMeasure(
  partState: PartState,
  measureIndex: number,
  runCheckpoint: Checkpoint
): Promise<MeasureMarks> {
  const state: MeasureState = {
    partState,
    measureIndex,
    cursor: createCursor(),
    marks: { durationBeats: ZERO, tempoMarks: [], navigationMarks: [] },
    startStaves: partState.staves,
    voices: [],
    clefChanges: [],
    directions: [],
    tupletElements: new Map(),
  }
  if (partState.repeatStartMeasureIndex === measureIndex) state.marks.hasRepeatStart = true
  for (const fragment of splitFragments(
    partState.part.measureXmls[measureIndex] ?? "",
    "</note>"
  )) {
    for (const element of partState.parseFragment(fragment)) readMeasureChild(element, state)
    await runCheckpoint()
  }
  state.marks.durationBeats = getContentBeats(state)
  partState.measures.push(createPartMeasure(state))
  return state.marks
}

function readMeasureChild(element: XmlElement, state: MeasureState): void {
  switch (element.name) {
    case "note":
      return readNoteElement(element, state)
    case "backup":
    case "forward":
      return readCursorMove(element, state)
    case "attributes":
      return readAttributes(element, state)
    case "direction":
      return readDirection(element, state)
    case "sound":
      return readDirection(
        { name: "direction", attributes: {}, children: [element], text: "" },
        state
      )
    case "harmony":
      return readHarmony(element, state)
    case "barline":
      return readBarline(element, state)
  }
}

function readCursorMove(element: XmlElement, { cursor, partState }: MeasureState): void {
  const beats = readBeats(element, "duration", partState.divisions) ?? ZERO
  moveCursor(cursor, element.name === "backup" ? subtractFractions(ZERO, beats) : beats)
}

/** A length within rounding error of the metre is the metre, so no error reaches later measures. */
function getContentBeats({ cursor, partState }: MeasureState): Fraction {
  const fullBeats = getFullMeasureBeats(partState.timeSignature)
  const isFull =
    Math.abs(toNumber(cursor.endBeats) - toNumber(fullBeats)) < ROUNDING_TOLERANCE_BEATS
  return isFull ? fullBeats : cursor.endBeats
}

function createPartMeasure(state: MeasureState): PartMeasure {
  for (const voice of state.voices) {
    applyTuplets(voice, state.tupletElements)
    markMeasureRest(voice)
  }
  // A clef after the last note belongs to the next measure, whose `staves` have it.
  const clefChanges = state.clefChanges.filter(
    (change) => compareFractions(change.offsetBeats, state.cursor.endBeats) < 0
  )
  return {
    staves: state.startStaves,
    timeSignature: state.partState.timeSignature,
    voices: state.voices,
    clefChanges: sortByOffset(clefChanges),
    directions: sortByOffset(state.directions),
  }
}

function markMeasureRest({ chords }: Voice): void {
  const chord = chords[0]
  const isLoneRest = chords.length === 1 && chord.notes.length === 0 && chord.offsetBeats.num === 0
  if (isLoneRest && chord.value === "whole") chord.isMeasureRest = true
}

function sortByOffset<Item extends { offsetBeats: Fraction }>(items: Item[]): Item[] | undefined {
  if (items.length === 0) return undefined
  return items.sort((left, right) => compareFractions(left.offsetBeats, right.offsetBeats))
}
