import type { TFunction } from "i18next"

import { formatAccidental, type Pitch, type PitchClass } from "@/music/notation/pitch"

interface NoteNameParts {
  name: string
  accidental: string
}

/** B♭ has a string of its own, because German and its neighbours call it B, and call B natural H. */
export function getNoteNameParts({ step, alter }: PitchClass, t: TFunction): NoteNameParts {
  const accidental = formatAccidental(alter)
  if (step !== "B" || accidental !== "♭") return { name: t(`notes.${step}`), accidental }
  const name = t("notes.bFlat")
  return name.endsWith("♭") ? { name: name.slice(0, -1), accidental } : { name, accidental: "" }
}

/** Returns a name such as "F♯" in English and "Fa♯" in French. */
export function formatNoteName(pitchClass: PitchClass, t: TFunction): string {
  const { name, accidental } = getNoteNameParts(pitchClass, t)
  return name + accidental
}

/** Returns a name such as "F♯4". Middle C is in octave 4 in every language. */
export function formatNoteWithOctave(pitch: Pitch, t: TFunction): string {
  return `${formatNoteName(pitch, t)}${pitch.octave}`
}
