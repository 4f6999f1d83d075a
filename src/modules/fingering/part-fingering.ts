import type { Chord, Note } from "@/music/notation/chord"
import { compareFractions, toNumber } from "@/music/notation/fraction"
import type { Part } from "@/music/notation/notation"
import { convertPitchToMidi } from "@/music/notation/pitch"
import type { NoteEvent } from "@/music/timeline/types"

import {
  type ChartInstrument,
  findChartInstrument,
  listOpenMidiPitches,
  STRING_INSTRUMENTS,
} from "./instruments"
import { choosePartSetup, isTablatureMatch, type PartSetup } from "./part-setup"
import { chooseFingerings } from "./search/choose-fingerings"
import { transposeSpelling } from "./spelling"
import type { Finger, Fingering, FingeringRequest, RequestedNote } from "./types"

const MIN_REST_BEATS = 0.25
const MARKED_FINGERS: Partial<Record<string, Finger>> = { 0: 0, 1: 1, 2: 2, 3: 3, 4: 4 }

export interface PartFingering extends PartSetup {
  chartInstrument: ChartInstrument
  /** The part's events that have a pitch. */
  events: NoteEvent[]
  /** One for each of `events`. */
  fingerings: Fingering[]
}

function isSamePitch(left: Note, right: Note): boolean {
  return convertPitchToMidi(left.pitch) === convertPitchToMidi(right.pitch)
}

function hasUnison({ notes, grace }: Chord): boolean {
  if (notes.length < 2 || grace !== undefined) return false
  return new Set(notes.map(({ pitch }) => convertPitchToMidi(pitch))).size < notes.length
}

/** An event holds each pitch once, but a unison on one stem, as in ukulele chords, needs two strings. */
function listUnisonNotes(unisonChords: readonly Chord[], event: NoteEvent, note: Note): Note[] {
  const unisons = unisonChords
    .filter((chord) => compareFractions(chord.offsetBeats, event.offsetBeats) === 0)
    .map((chord) => chord.notes.filter((other) => isSamePitch(other, note)))
    .filter((notes) => notes.length > 1)
  return unisons.find(([{ fret }]) => fret !== undefined) ?? unisons.at(0) ?? [note]
}

function listRequests(
  part: Part,
  events: readonly NoteEvent[],
  setup: PartSetup,
  isOwnInstrument: boolean
): FingeringRequest[] {
  const openPitches = listOpenMidiPitches(setup.instrument)
  const unisonChordsByMeasure = part.measures.map(({ voices }) =>
    voices.flatMap(({ chords }) => chords.filter(hasUnison))
  )

  function createRequestedNote(note: Note, eventPitch: number): RequestedNote {
    const midiPitch = eventPitch + setup.transposeSemitones
    const pitch = transposeSpelling(note.pitch, midiPitch)
    const { stringNumber, fret, fingering } = note
    const isTablature = stringNumber !== undefined && fret !== undefined
    const hasUsableMarks = isTablature
      ? isTablatureMatch(openPitches, note, midiPitch)
      : isOwnInstrument
    if (!hasUsableMarks) return { pitch, midiPitch }
    // A substitution such as "3-1" starts with its first finger.
    const finger =
      fingering === undefined ? undefined : MARKED_FINGERS[/\d/.exec(fingering)?.[0] ?? ""]
    return { pitch, midiPitch, stringNumber, fret, finger }
  }

  function listNotes(event: NoteEvent): RequestedNote[] {
    const { writtenNotes, pitches, measureIndex } = event
    const unisonChords = unisonChordsByMeasure[measureIndex]
    if (unisonChords.length === 0)
      return writtenNotes.map((note, index) => createRequestedNote(note, pitches[index]))
    return writtenNotes.flatMap((writtenNote, index) =>
      listUnisonNotes(unisonChords, event, writtenNote).map((note) =>
        createRequestedNote(note, pitches[index])
      )
    )
  }

  let endBeats = 0
  return events.map((event) => {
    const onsetBeats = toNumber(event.onsetBeats)
    const isAfterRest = onsetBeats - endBeats >= MIN_REST_BEATS
    endBeats = Math.max(endBeats, onsetBeats + toNumber(event.durationBeats))
    return { notes: listNotes(event), isAfterRest }
  })
}

/** Fingers `partEvents`, the note events of `part`, on `chartInstrument`. */
export function createPartFingering(
  part: Part,
  partEvents: readonly NoteEvent[],
  chartInstrument: ChartInstrument
): PartFingering {
  const events = partEvents.filter(({ pitches }) => pitches.length > 0)
  const staves = part.measures.at(events.at(0)?.measureIndex ?? 0)?.staves ?? []
  const setup = choosePartSetup(STRING_INSTRUMENTS[chartInstrument], staves, events)
  const isOwnInstrument = findChartInstrument(part.instrument) === chartInstrument
  const requests = listRequests(part, events, setup, isOwnInstrument)
  return {
    ...setup,
    chartInstrument,
    events,
    fingerings: chooseFingerings(setup.instrument, requests),
  }
}
