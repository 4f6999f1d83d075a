import type { FingeringMarks, TupletRatio } from "../notation/chord"
import type { Fraction } from "../notation/fraction"
import type { TimeSignature } from "../notation/notation"
import type { Pitch } from "../notation/pitch"
import type { TempoMap } from "./tempo-map"

/** The score in playback order. Positions are quarter notes ("beats") from its start. */
export interface Timeline {
  /** Never empty. A written measure appears once for each time that it is played. */
  measures: PlayedMeasure[]
  durationBeats: Fraction
  tempoMap: TempoMap
}

export interface PlayedMeasure {
  /** Index into Notation.measures. */
  measureIndex: number
  startBeats: Fraction
  durationBeats: Fraction
  timeSignature: TimeSignature
  /** How far into a full measure a pickup starts. Zero for any other measure. */
  pickupOffsetBeats: Fraction
}

/** A conducted beat of the metre: 6/8 has two in a measure. */
export interface Pulse {
  onsetBeats: Fraction
  durationBeats: Fraction
  /** 0 on the downbeat. */
  indexInMeasure: number
  countInMeasure: number
}

/** A half-open interval of the timeline. */
export interface PlayedSpan {
  startBeats: Fraction
  endBeats: Fraction
}

/** A position in the written score. */
interface WrittenPosition {
  measureIndex: number
  offsetBeats: Fraction
}

/** One judged attack: every note of a part that starts at `onsetBeats`, with ties merged. */
export interface NoteEvent extends WrittenPosition {
  partId: string
  onsetBeats: Fraction
  /** Of the longest note. */
  durationBeats: Fraction
  /** Distinct sounding MIDI pitches, ascending. Empty for an unpitched attack. */
  pitches: number[]
  /** One for each of `pitches`. */
  writtenNotes: WrittenNote[]
  tupletRatio?: TupletRatio
  /** A trill or tremolo: the player sounds more notes than are written. */
  isTrill?: boolean
}

interface WrittenNote extends FingeringMarks {
  pitch: Pitch
}

/** One note for the sampler. */
export interface SoundingNote {
  onsetBeats: Fraction
  /** Sounding duration: ties merged, staccato shortened, held by the sustain pedal. */
  durationBeats: Fraction
  /** Sounding MIDI pitch, or the General MIDI percussion key when `isPercussion`. */
  midiPitch: number
  isPercussion: boolean
  /** MIDI velocity in [1, 127], from dynamics, hairpins and accents; 80 is mezzo-forte. */
  velocity: number
}
