import { maxBy } from "es-toolkit/array"
import { sumBy } from "es-toolkit/math"

import type { FingeringMarks } from "@/music/notation/chord"
import type { Staff } from "@/music/notation/notation"
import { convertPitchToMidi, type Pitch } from "@/music/notation/pitch"
import type { NoteEvent } from "@/music/timeline/types"

import { getMidiRange, listOpenMidiPitches } from "./instruments"
import type { StringInstrument } from "./types"

/** How an instrument is tuned for a part, and in which octave it plays it. */
export interface PartSetup {
  instrument: StringInstrument
  /** Added to the pitches of the part's events. */
  transposeSemitones: number
}

/** Whether the marks name both a string and a fret, and these sound `midiPitch`. */
export function isTablatureMatch(
  openPitches: readonly number[],
  { stringNumber, fret }: FingeringMarks,
  midiPitch: number
): boolean {
  if (stringNumber === undefined || fret === undefined) return false
  return openPitches[openPitches.length - stringNumber] + fret === midiPitch
}

function countTablatureMatches(
  { instrument, transposeSemitones }: PartSetup,
  events: readonly NoteEvent[]
): number {
  const openPitches = listOpenMidiPitches(instrument)
  return sumBy(events, ({ writtenNotes, pitches }) =>
    Number(isTablatureMatch(openPitches, writtenNotes[0], pitches[0] + transposeSemitones))
  )
}

/** A plain treble staff leaves the guitar's octave unstated, unless its notes are too low for it. */
function getImpliedTransposition(
  instrument: StringInstrument,
  staves: readonly Staff[],
  events: readonly NoteEvent[]
): number {
  if (instrument.transposeSemitones === 0) return 0
  const isPlainTreble = staves.every(
    ({ clef, transposeSemitones }) =>
      clef.sign === "G" && clef.octaveChange === 0 && transposeSemitones > -12
  )
  const minPitch = getMidiRange(instrument).min - instrument.transposeSemitones
  const isImplied = isPlainTreble && events.every(({ pitches }) => pitches[0] >= minPitch)
  return isImplied ? instrument.transposeSemitones : 0
}

function transposeOctaves(strings: readonly Pitch[], octaveCount: number): Pitch[] {
  return strings.map((pitch) => ({ ...pitch, octave: pitch.octave + octaveCount }))
}

/** Lists the standard tuning, and that of the part's tablature without and with its capo. */
function listTunings(instrument: StringInstrument, staves: readonly Staff[]): StringInstrument[] {
  if (!instrument.isFretted) return [instrument]
  const lastIndex = instrument.strings.length - 1
  const tuning =
    staves.find((staff) => staff.tuning?.length === lastIndex + 1)?.tuning ?? instrument.strings
  const capoFret = staves.find((staff) => staff.capoFret)?.capoFret ?? 0
  // Files state a tuning at either written or sounding pitch.
  const semitones =
    convertPitchToMidi(instrument.strings[lastIndex]) - convertPitchToMidi(tuning[lastIndex])
  const strings = transposeOctaves(tuning, Math.round(semitones / 12))
  return [instrument, { ...instrument, strings }, { ...instrument, strings, capoFret }]
}

/**
 * Returns the setup that agrees with most of the tablature in the pitched `events`. Without
 * tablature that is the standard tuning, in the octave that `staves` imply.
 */
export function choosePartSetup(
  standardInstrument: StringInstrument,
  staves: readonly Staff[],
  events: readonly NoteEvent[]
): PartSetup {
  const impliedSemitones = getImpliedTransposition(standardInstrument, staves, events)
  const transpositions = [...new Set([impliedSemitones, 0, standardInstrument.transposeSemitones])]
  const setups = listTunings(standardInstrument, staves).flatMap((instrument) =>
    transpositions.map((transposeSemitones) => ({ instrument, transposeSemitones }))
  )
  const markedEvents = events.filter(({ writtenNotes }) => writtenNotes[0].fret !== undefined)
  return maxBy(setups, (setup) => countTablatureMatches(setup, markedEvents)) ?? setups[0]
}
