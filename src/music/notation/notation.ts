import type { Chord } from "./chord"
import type { Direction } from "./direction"
import type { Fraction } from "./fraction"
import type { Instrument } from "./instrument"
import type { NoteValue } from "./note-value"
import type { Pitch, PitchClass } from "./pitch"

/**
 * The written score, as JSON-serialisable data. Time is in quarter notes ("beats"), an
 * `offsetBeats` counts from the start of its measure, and indexes are zero-based.
 */
export interface Notation {
  title: string
  composer?: string
  /** What every part shares. Each part has exactly one PartMeasure per entry. */
  measures: ScoreMeasure[]
  parts: Part[]
  partGroups: PartGroup[]
}

export interface PartInfo {
  /** Unique in the score, and the same on every parse of the same file. */
  id: string
  name: string
  /** `name` is only an exporter's placeholder, or the English name of the instrument. */
  isUnnamed?: boolean
  abbreviation?: string
  instrument: Instrument
}

export interface Part extends PartInfo {
  measures: PartMeasure[]
}

export interface PartGroup {
  symbol: "brace" | "bracket" | "line"
  /** Can name parts that were not parsed. */
  partIds: string[]
  hasSharedBarlines: boolean
}

export interface TimeSignature {
  numerator: number
  denominator: number
  /** An additive numerator as printed, such as "3+2". */
  numeratorText?: string
  /** "hidden" also covers unmetred music and a score that states no metre. */
  symbol?: "common" | "cut" | "single-number" | "hidden"
}

export const BARLINE_STYLES = [
  "light-light",
  "light-heavy",
  "heavy-light",
  "heavy-heavy",
  "heavy",
  "dashed",
  "dotted",
  "none",
] as const

export interface ScoreMeasure {
  /** The printed label; it need not be numeric or unique. */
  number: string
  /** The longest content in any part of the file, so a pickup is as short as written. */
  durationBeats: Fraction
  timeSignature: TimeSignature
  /** The closing barline, when it is not a regular one. */
  barline?: (typeof BARLINE_STYLES)[number]
  hasBarlineFermata?: boolean
  hasRepeatStart?: boolean
  /** Present at a closing repeat sign: how often the section is played in total. */
  repeatPlayCount?: number
  /** Present on every measure under an ending bracket. */
  ending?: Ending
  navigationMarks?: NavigationMark[]
  /** Sorted by offset. */
  tempoMarks?: TempoMark[]
  rehearsalMark?: string
}

export interface Ending {
  /** The one-based passes that play this ending. */
  passNumbers: number[]
  text: string
  isFirstMeasure: boolean
  isLastMeasure: boolean
  /** Whether the bracket closes with a downward hook. */
  hasEndHook: boolean
}

export interface NavigationMark {
  /** "segno" and "coda" mark the start of their measure; the others act at its end. */
  kind: "segno" | "coda" | "to-coda" | "fine" | "da-capo" | "dal-segno"
  /** Pairs a jump with its target when a score has several. */
  label?: string
  /** The printed words, such as "D.S. al Coda". Absent for a sign. */
  text?: string
}

export interface TempoMark {
  offsetBeats: Fraction
  /** Quarter notes per minute. Absent when the mark is only words. */
  bpm?: number
  /** The printed words, such as "Allegro". */
  text?: string
  /** The printed metronome mark. */
  metronome?: { value: NoteValue; dotCount: number; perMinute: string }
}

/** One part's measure, with the state in force at its start, so that it can be engraved alone. */
export interface PartMeasure {
  staves: Staff[]
  timeSignature: TimeSignature
  /** Empty when the part has nothing in this measure. */
  voices: Voice[]
  /** Changes inside the measure. A change at a barline shows as a difference in `staves`. */
  clefChanges?: ClefChange[]
  /** Sorted by offset. */
  directions?: Direction[]
}

export interface Staff {
  clef: Clef
  key: KeySignature
  lineCount: number
  /** Sounding pitch minus written pitch, octaves included. */
  transposeSemitones: number
  /** Open strings of a TAB staff, from its bottom line up. */
  tuning?: Pitch[]
  capoFret?: number
}

export interface Clef {
  sign: "G" | "F" | "C" | "percussion" | "TAB" | "none"
  /** One-based, from the bottom line. */
  line: number
  /** -1 for a tenor G clef. It moves where pitches are drawn, not how they sound. */
  octaveChange: number
}

export interface ClefChange {
  offsetBeats: Fraction
  staffIndex: number
  clef: Clef
}

export interface KeySignature {
  /** Sharps when positive, flats when negative; in [-7, 7]. */
  fifths: number
  /** The accidentals of a non-traditional signature, whose `fifths` is 0. */
  customAccidentals?: PitchClass[]
}

export interface Voice {
  /** Unique in the measure, and stable from one measure to the next. */
  id: string
  /** In time order. Chords can have gaps between them but do not overlap. */
  chords: Chord[]
}
