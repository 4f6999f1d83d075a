import { clamp } from "es-toolkit/math"

import { ACCIDENTALS, type Note, NOTEHEADS } from "../../notation/chord"
import { type Pitch, STEPS } from "../../notation/pitch"
import {
  findChild,
  getChildText,
  parseEnum,
  parseInteger,
  parseNumber,
  type XmlElement,
} from "../xml"
import { getDrumKitKey } from "./drum-kit"
import type { PartState } from "./reader-state"

const MIDDLE_LINE: Pitch = { step: "B", alter: 0, octave: 4 }

/**
 * Reads what belongs to one notehead; `notations` are the children of its <notations> elements.
 * Returns undefined for a rest, and for a note whose pitch is unreadable.
 */
export function readNote(
  element: XmlElement,
  notations: readonly XmlElement[],
  partState: PartState
): Note | undefined {
  const source = element.children.find(({ name }) => name === "pitch" || name === "unpitched")
  if (source === undefined) return undefined
  const isPitched = source.name === "pitch"
  const pitch = isPitched ? readPitch(source, "") : (readPitch(source, "display-") ?? MIDDLE_LINE)
  if (pitch === undefined) return undefined

  const note: Note = { pitch }
  for (const child of element.children) readNoteProperty(child, note)
  for (const notation of notations) readNoteProperty(notation, note)
  if (!isPitched) note.percussionKey = findPercussionKey(element, partState) ?? getDrumKitKey(note)
  return note
}

/** Reads the children `<prefix>step`, `<prefix>alter` and `<prefix>octave`. */
export function readPitch(element: XmlElement | undefined, prefix: string): Pitch | undefined {
  const step = parseEnum(getChildText(element, `${prefix}step`)?.toUpperCase(), STEPS)
  const octave = parseInteger(getChildText(element, `${prefix}octave`), -1, 10)
  if (step === undefined || octave === undefined) return undefined
  return { step, alter: parseAlter(getChildText(element, `${prefix}alter`)), octave }
}

export function parseAlter(text: string | undefined): number {
  return clamp(parseNumber(text) ?? 0, -3, 3)
}

function readNoteProperty(element: XmlElement, note: Note): void {
  const { attributes, text } = element
  switch (element.name) {
    case "tie":
    case "tied":
      if (attributes.type === "start") note.hasTieStart = true
      if (attributes.type === "stop") note.hasTieStop = true
      return
    case "glissando":
    case "slide":
      if (attributes.type === "start") note.hasGlissandoStart = true
      if (attributes.type === "stop") note.hasGlissandoStop = true
      return
    case "cue":
      note.isCue = true
      return
    case "accidental":
      note.accidental = text === "sharp-sharp" ? "double-sharp" : parseEnum(text, ACCIDENTALS)
      if (attributes.parentheses === "yes" || attributes.bracket === "yes")
        note.hasAccidentalParentheses = true
      return
    case "notehead":
      note.notehead = text === "cross" ? "x" : parseEnum(text, NOTEHEADS)
      if (attributes.parentheses === "yes") note.hasHeadParentheses = true
      return
    case "technical":
      note.stringNumber ??= parseInteger(getChildText(element, "string"), 1, 16)
      note.fret ??= parseInteger(getChildText(element, "fret"), 0, 36)
      note.fingering ??= getChildText(element, "fingering") || undefined
      note.pluckingFinger ??= getChildText(element, "pluck") || undefined
  }
}

function findPercussionKey(element: XmlElement, { part }: PartState): number | undefined {
  const instrumentId = findChild(element, "instrument")?.attributes.id
  // A part with one instrument need not name it on each note.
  if (part.percussionKeys.size === 1) return [...part.percussionKeys.values()][0]
  return part.percussionKeys.get(instrumentId)
}
