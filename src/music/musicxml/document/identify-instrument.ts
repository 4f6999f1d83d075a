import { deburr } from "es-toolkit/string"

import { getInstrumentForMidiProgram, type Instrument } from "../../notation/instrument"
import { findChild, getChildText, parseInteger, type XmlElement } from "../xml"
import {
  type InstrumentPatterns,
  NAME_PATTERNS,
  REGISTER_PATTERNS,
  SOUND_PATTERNS,
} from "./instrument-patterns"

const PERCUSSION_CHANNEL = "10"
const MAX_NAME_LENGTH = 100

/** Returns the instrument of each <score-part>: from its sound, its names, then its MIDI program. */
export function identifyInstruments(scoreParts: readonly (XmlElement | undefined)[]): Instrument[] {
  const instruments: Instrument[] = []
  for (const scorePart of scoreParts) {
    instruments.push(identifyInstrument(scorePart, instruments.at(-1)))
  }
  return instruments
}

function identifyInstrument(
  scorePart: XmlElement | undefined,
  previousInstrument: Instrument | undefined
): Instrument {
  const scoreInstrument = findChild(scorePart, "score-instrument")
  const partName = normalizeName(getChildText(scorePart, "part-name"))
  const namedInstrument =
    matchInstrument(SOUND_PATTERNS, getChildText(scoreInstrument, "instrument-sound") ?? "") ??
    matchInstrument(NAME_PATTERNS, partName) ??
    matchInstrument(NAME_PATTERNS, normalizeName(getChildText(scoreInstrument, "instrument-name")))
  if (namedInstrument !== undefined) return namedInstrument

  // Piano is also what exporters write when no program was chosen.
  const midiInstrument = readMidiInstrument(findChild(scorePart, "midi-instrument"))
  const registerInstrument = matchInstrument(REGISTER_PATTERNS, partName)
  if (midiInstrument !== "piano" || registerInstrument === undefined) return midiInstrument
  return previousInstrument === "voice" ? "voice" : registerInstrument
}

function readMidiInstrument(element: XmlElement | undefined): Instrument {
  if (
    getChildText(element, "midi-channel") === PERCUSSION_CHANNEL ||
    findChild(element, "midi-unpitched")
  ) {
    return "drums"
  }
  const oneBasedProgram = parseInteger(getChildText(element, "midi-program"), 1, 128) ?? 1
  return getInstrumentForMidiProgram(oneBasedProgram - 1)
}

function matchInstrument(patterns: InstrumentPatterns, text: string): Instrument | undefined {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0]
}

/** Only Latin letters are deburred: decomposition would also split kana, Hangul and "й". */
function normalizeName(name = ""): string {
  return name
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\u00c0-\u036f]/g, deburr)
    .toLowerCase()
    .replace(/[\s_]+|(?=\d)/g, " ")
}
