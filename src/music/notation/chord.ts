import type { Fraction } from "./fraction"
import type { NoteValue } from "./note-value"
import type { Pitch } from "./pitch"

export type Placement = "above" | "below"

/** The notes on one stem. A single note is a chord of one, and a rest has no notes. */
export interface Chord {
  offsetBeats: Fraction
  /** Exact, with tuplet ratios applied. Zero for a grace chord. */
  durationBeats: Fraction
  /** Can change within a voice (cross-staff writing). */
  staffIndex: number
  value: NoteValue
  dotCount: number
  notes: Note[]
  /** A grace chord precedes its main chord in the voice and has the same offset. */
  grace?: "acciaccatura" | "appoggiatura"
  /** Drawn small: a cue rest, or a chord whose notes are all cue notes. */
  isCue?: boolean
  /** Drawn small, but played. */
  isSmall?: boolean
  /** Takes time and sounds, but is not drawn. */
  isHidden?: boolean
  /** A rest that fills its measure in any metre. */
  isMeasureRest?: boolean
  restPosition?: Pitch
  stem?: "up" | "down" | "none"
  /** One entry per beam level, from the eighth-note beam. Absent when the file gives no beam. */
  beams?: BeamState[]
  /** The product of the ratios of all enclosing tuplets. */
  tupletRatio?: TupletRatio
  /** The tuplets that start here, outermost first. */
  tuplets?: Tuplet[]
  slurs?: SlurEndpoint[]
  marks?: ChordMark[]
  /** Alter the auxiliary notes of a trill, turn or mordent. */
  ornamentAccidentals?: { accidental: Accidental; placement?: Placement }[]
  tremolo?: { type: "single" | "start" | "stop"; strokeCount: number }
  lyrics?: Lyric[]
}

export const BEAM_STATES = ["begin", "continue", "end", "forward hook", "backward hook"] as const
type BeamState = (typeof BEAM_STATES)[number]

export const ACCIDENTALS = [
  "sharp",
  "flat",
  "natural",
  "double-sharp",
  "flat-flat",
  "quarter-sharp",
  "quarter-flat",
  "three-quarters-sharp",
  "three-quarters-flat",
] as const
export type Accidental = (typeof ACCIDENTALS)[number]

export const NOTEHEADS = [
  "x",
  "circle-x",
  "diamond",
  "triangle",
  "square",
  "slash",
  "none",
] as const

export interface Note extends FingeringMarks {
  /** Written pitch, unaffected by 8va lines and octave clefs. If unpitched, the staff position. */
  pitch: Pitch
  /** Present exactly when the note is unpitched: its General MIDI percussion key. */
  percussionKey?: number
  /** Present when the note is on another staff than its chord. */
  staffIndex?: number
  /** Present when the transposition has changed since the start of the measure. */
  transposeSemitones?: number
  /** As printed in the file. Some exporters print none, and leave it to `pitch` and the key. */
  accidental?: Accidental
  hasAccidentalParentheses?: boolean
  notehead?: (typeof NOTEHEADS)[number]
  /** The finger of a guitarist's plucking hand: p, i, m or a. */
  pluckingFinger?: string
  /** A ghost note, or an optional one. */
  hasHeadParentheses?: boolean
  /** Neither played nor judged. */
  isCue?: boolean
  hasTieStart?: boolean
  hasTieStop?: boolean
  /** A glissando or slide leads to the next chord of the voice. */
  hasGlissandoStart?: boolean
  hasGlissandoStop?: boolean
}

export interface FingeringMarks {
  /** One-based, from the highest string. */
  stringNumber?: number
  fret?: number
  fingering?: string
}

/** `actual` notes in the time of `normal`. */
export interface TupletRatio {
  actual: number
  normal: number
}

/** One tuplet level, with its own ratio. It always ends in the same voice and measure. */
export interface Tuplet extends TupletRatio {
  /** How many chords and rests it spans, without counting grace chords. */
  chordCount: number
  label: "actual" | "both" | "none"
  /** Absent when the file leaves the choice to the engraver. */
  hasBracket?: boolean
  placement?: Placement
}

export interface SlurEndpoint {
  type: "start" | "stop"
  /** Unique in the part. Every slur has exactly one start and one stop. */
  id: number
  /** The measure that holds the other endpoint. */
  otherMeasureIndex: number
  placement?: Placement
}

/** Articulations, bowings and ornaments by their MusicXML element names. */
export const CHORD_MARK_KINDS = [
  "staccato",
  "staccatissimo",
  "spiccato",
  "tenuto",
  "detached-legato",
  "accent",
  "strong-accent",
  "breath-mark",
  "caesura",
  "fermata",
  "up-bow",
  "down-bow",
  "harmonic",
  "open-string",
  "stopped",
  "snap-pizzicato",
  "trill-mark",
  "mordent",
  "inverted-mordent",
  "shake",
  "turn",
  "inverted-turn",
  "delayed-turn",
  "delayed-inverted-turn",
  "arpeggiate",
] as const

export interface ChordMark {
  kind: (typeof CHORD_MARK_KINDS)[number]
  placement?: Placement
  /** An arpeggio that starts from its top note. */
  isDownward?: boolean
}

export interface Lyric {
  verseIndex: number
  text: string
  /** The word continues on a later note. */
  hasHyphen?: boolean
  hasExtender?: boolean
}
