import { clamp, range } from "es-toolkit/math"

import type { Clef, KeySignature, Staff } from "../../notation/notation"
import { STEPS } from "../../notation/pitch"
import { findChildren, getChildText, parseEnum, parseInteger, type XmlElement } from "../xml"
import { parseDivisions } from "./duration"
import { parseAlter, readPitch } from "./note"
import type { MeasureState } from "./reader-state"
import { readTimeSignature } from "./time-signature"

const MAX_STAFF_COUNT = 16
const MAX_LINE_COUNT = 16
const CLEF_SIGNS = ["G", "F", "C", "percussion", "TAB", "none"] as const
const DEFAULT_CLEF_LINES: Record<Clef["sign"], number> = {
  G: 2,
  F: 4,
  C: 3,
  percussion: 3,
  TAB: 5,
  none: 2,
}

export function readAttributes(attributes: XmlElement, state: MeasureState): void {
  // <key> precedes <staves> in the file, yet applies to all of them.
  addStaves(state, parseInteger(getChildText(attributes, "staves"), 1, MAX_STAFF_COUNT) ?? 1)
  for (const element of attributes.children) readAttribute(element, state)
}

function readAttribute(element: XmlElement, state: MeasureState): void {
  const { partState } = state
  switch (element.name) {
    case "divisions":
      partState.divisions = parseDivisions(element.text) ?? partState.divisions
      return
    case "time":
      partState.timeSignature = readTimeSignature(element) ?? partState.timeSignature
      state.marks.timeSignature = partState.timeSignature
      return
    case "key":
      return updateStaves(state, readStaffNumber(element), { key: readKey(element) })
    case "clef":
      return readClef(element, state)
    case "staff-details":
      return updateStaves(state, readStaffNumber(element) ?? 1, readStaffDetails(element))
    case "transpose":
      return updateStaves(state, readStaffNumber(element), {
        transposeSemitones: readTransposition(element),
      })
  }
}

function readStaffNumber(element: XmlElement): number | undefined {
  return parseInteger(element.attributes.number, 1, MAX_STAFF_COUNT)
}

function addStaves(state: MeasureState, staffCount: number): void {
  if (staffCount <= state.partState.staves.length) return
  const padStaves = (staves: Staff[]): Staff[] =>
    range(staffCount).map((staffIndex) => staves[staffIndex] ?? staves[0])
  state.partState.staves = padStaves(state.partState.staves)
  state.startStaves = padStaves(state.startStaves)
}

/** Changes the one-based `staffNumber`, or every staff when it is undefined. */
function updateStaves(
  state: MeasureState,
  staffNumber: number | undefined,
  change: Partial<Staff>
): void {
  const applyChange = (staves: Staff[]): Staff[] =>
    staves.map((staff, staffIndex) =>
      staffNumber === undefined || staffNumber === staffIndex + 1 ? { ...staff, ...change } : staff
    )
  state.partState.staves = applyChange(state.partState.staves)
  if (state.cursor.exactBeats.num === 0) state.startStaves = applyChange(state.startStaves)
}

function readClef(element: XmlElement, state: MeasureState): void {
  const sign = parseEnum(getChildText(element, "sign"), CLEF_SIGNS) ?? "G"
  const clef: Clef = {
    sign,
    line: parseInteger(getChildText(element, "line"), 1, 5) ?? DEFAULT_CLEF_LINES[sign],
    octaveChange: parseInteger(getChildText(element, "clef-octave-change"), -2, 2) ?? 0,
  }
  const staffNumber = readStaffNumber(element) ?? 1
  addStaves(state, staffNumber)
  updateStaves(state, staffNumber, { clef })
  const offsetBeats = state.cursor.exactBeats
  if (offsetBeats.num > 0)
    state.clefChanges.push({ offsetBeats, staffIndex: staffNumber - 1, clef })
}

function readKey(element: XmlElement): KeySignature {
  const alters = findChildren(element, "key-alter")
  const customAccidentals = findChildren(element, "key-step").flatMap(({ text }, stepIndex) => {
    const step = parseEnum(text, STEPS)
    return step === undefined ? [] : [{ step, alter: parseAlter(alters.at(stepIndex)?.text) }]
  })
  if (customAccidentals.length > 0) return { fifths: 0, customAccidentals }
  return { fifths: clamp(parseInteger(getChildText(element, "fifths"), -14, 14) ?? 0, -7, 7) }
}

function readStaffDetails(element: XmlElement): Partial<Staff> {
  const lineCount = parseInteger(getChildText(element, "staff-lines"), 0, MAX_LINE_COUNT)
  const capoFret = parseInteger(getChildText(element, "capo"), 0, 24)
  const getLine = (tuning: XmlElement): number =>
    parseInteger(tuning.attributes.line, 1, MAX_LINE_COUNT) ?? 0
  const tuning = findChildren(element, "staff-tuning")
    .sort((left, right) => getLine(left) - getLine(right))
    .flatMap((staffTuning) => readPitch(staffTuning, "tuning-") ?? [])
  return {
    ...(lineCount !== undefined && { lineCount }),
    ...(capoFret !== undefined && { capoFret }),
    ...(tuning.length > 0 && { tuning }),
  }
}

function readTransposition(element: XmlElement): number {
  const semitones = parseInteger(getChildText(element, "chromatic"), -48, 48) ?? 0
  const octaveCount = parseInteger(getChildText(element, "octave-change"), -4, 4) ?? 0
  return semitones + 12 * octaveCount
}
