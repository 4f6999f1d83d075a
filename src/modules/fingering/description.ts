import { compact } from "es-toolkit/array"
import type { TFunction } from "i18next"

import { formatNoteName, formatNoteWithOctave } from "@/localization/note-names"
import { spellMidiPitch } from "@/music/notation/pitch"

import { getMidiRange } from "./instruments"
import { type FingeredStop, type Fingering, NO_FINGER, type StringInstrument, THUMB } from "./types"

const FINGER_KEYS = { [THUMB]: "thumb", 1: "first", 2: "second", 3: "third", 4: "fourth" } as const
const POSITION_KEYS = ["first", "second", "third", "fourth", "fifth", "sixth", "seventh"] as const

export function describeString(
  { strings }: StringInstrument,
  stringIndex: number,
  t: TFunction
): string {
  if (strings.length === 2)
    return t(stringIndex === 0 ? "fingering.innerString" : "fingering.outerString")
  const names = strings.map((pitch) => formatNoteName(pitch, t))
  const note = names[stringIndex]
  const isNameUnique = names.indexOf(note) === names.lastIndexOf(note)
  if (isNameUnique) return t("fingering.string", { note })
  return t("fingering.numberedString", { number: strings.length - stringIndex, note })
}

/** Returns the finger, and its fret if it has one. */
export function describeStop(
  { isFretted }: StringInstrument,
  { finger, semitones }: FingeredStop,
  t: TFunction
): string[] {
  if (finger === NO_FINGER) return [t("fingering.openString")]
  const fingerName = t(`fingering.fingers.${FINGER_KEYS[finger]}`)
  return isFretted ? [fingerName, t("fingering.fret", { number: semitones })] : [fingerName]
}

/** Returns what all the notes of `fingering` share: the capo or, without frets, the position. */
export function describeHand(
  { isFretted, capoFret }: StringInstrument,
  { frame, stops }: Fingering,
  t: TFunction
): string | undefined {
  if (capoFret > 0) return t("fingering.capo", { number: capoFret })
  if (isFretted || frame === undefined || stops.every(({ finger }) => finger === NO_FINGER))
    return undefined
  if (frame.position === 0) return t("fingering.halfPosition")
  const key = POSITION_KEYS.at(frame.position - 1)
  return key
    ? t(`fingering.positions.${key}`)
    : t("fingering.numberedPosition", { number: frame.position })
}

export function describeRange(instrument: StringInstrument, t: TFunction): string {
  const { min, max } = getMidiRange(instrument)
  return t("fingering.range", {
    lowestNote: formatNoteWithOctave(spellMidiPitch(min), t),
    highestNote: formatNoteWithOctave(spellMidiPitch(max), t),
  })
}

/** Returns a few short lines. For a chord, strings and fingers are left to the diagram. */
export function describeFingering(
  instrument: StringInstrument,
  fingering: Fingering,
  t: TFunction
): string[] {
  const { status, stops } = fingering
  if (status === "out-of-range") return [t("fingering.outOfRange")]
  if (status === "unplayable-chord") return [t("fingering.unplayableChord")]
  const handLines = compact([describeHand(instrument, fingering, t)])
  if (stops.length > 1) return handLines
  return [
    describeString(instrument, stops[0].stringIndex, t),
    ...describeStop(instrument, stops[0], t),
    ...handLines,
  ]
}
