import { createFraction, type Fraction } from "./fraction"

/** Written note values by their MusicXML names; each is half of the one before it. */
export const NOTE_VALUES = [
  "maxima",
  "long",
  "breve",
  "whole",
  "half",
  "quarter",
  "eighth",
  "16th",
  "32nd",
  "64th",
  "128th",
  "256th",
  "512th",
  "1024th",
] as const

export type NoteValue = (typeof NOTE_VALUES)[number]

const MAXIMA_BEATS = 32

/** Returns the length in quarter notes of `value` with `dotCount` dots, outside any tuplet. */
export function getNoteValueBeats(value: NoteValue, dotCount: number): Fraction {
  const halvingCount = NOTE_VALUES.indexOf(value)
  return createFraction(MAXIMA_BEATS * (2 ** (dotCount + 1) - 1), 2 ** (halvingCount + dotCount))
}
