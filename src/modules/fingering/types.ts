import type { FingeringMarks } from "@/music/notation/chord"
import type { Pitch } from "@/music/notation/pitch"

export const NO_FINGER = 0
/** Negative, so that fingers sort in their order along the string. */
export const THUMB = -1
export type Finger = typeof THUMB | typeof NO_FINGER | 1 | 2 | 3 | 4

/** A point that `finger` can press, `offset` hand units above the first finger's own. */
export interface Reach {
  finger: Finger
  offset: number
  cost: number
}

/** One location and posture of the left hand. */
export interface HandFrame {
  /** As a teacher names it; 0 is half position. */
  position: number
  /** From the open string to the first finger, in hand units. */
  offset: number
  /** `offset` in semitones. */
  semitones: number
  /** Added for each note played in this frame. */
  cost: number
  reaches: readonly Reach[]
}

export interface StringInstrument {
  /** Sounding pitches without a capo, from the highest string number to string 1. */
  strings: readonly Pitch[]
  capoFret: number
  /** The highest stop above the nut. */
  maxSemitones: number
  isFretted: boolean
  /** What neighbouring fingers are apart: a letter name ("step") or a semitone. */
  handUnit: "step" | "semitone"
  frames: readonly HandFrame[]
  /** The distance between the outer fingers, as a fraction of the string's length. */
  span: { relaxed: number; max: number }
  maxChordSize: number
  /** Sounding pitch minus the pitch that its players read in the treble clef. */
  transposeSemitones: number
}

export interface RequestedNote extends Pick<FingeringMarks, "stringNumber" | "fret"> {
  /** The sounding pitch, spelled as in the score. */
  pitch: Pitch
  midiPitch: number
  /** The finger that the file marks. */
  finger?: Finger
}

/** Notes that start together. */
export interface FingeringRequest {
  /** Ascending and never empty. A unison appears twice. */
  notes: readonly RequestedNote[]
  isAfterRest: boolean
}

/** Where a note lies on one string. */
export interface Stop {
  note: RequestedNote
  /** Index into `StringInstrument.strings`. */
  stringIndex: number
  /** Above the nut or capo, so also the fret. 0 is the open string. */
  semitones: number
}

export interface FingeredStop extends Stop {
  finger: Finger
}

/** One way to play a request. */
export interface Candidate {
  stops: readonly FingeredStop[]
  /** Undefined when every string is open. */
  frame: HandFrame | undefined
  /** The highest note that a finger presses, or an open string when there is none. */
  leadStop: FingeredStop
  minStringIndex: number
  maxStringIndex: number
  cost: number
}

export type Fingering = Pick<FingeringRequest, "notes"> & {
  status: "playable" | "out-of-range" | "unplayable-chord"
  /** One for each of `notes` when playable, and otherwise empty. */
  stops: readonly FingeredStop[]
  /** On open strings, the frame of the last stopped note. */
  frame: HandFrame | undefined
}
