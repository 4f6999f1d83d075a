import { partition } from "es-toolkit/array"
import { clamp } from "es-toolkit/math"

import type { Chord, Note } from "../notation/chord"
import { compareFractions } from "../notation/fraction"
import type { PartMeasure } from "../notation/notation"
import { convertPitchToMidi } from "../notation/pitch"

/** A note of a written measure that sounds. */
export interface MeasureNote {
  chord: Chord
  note: Note
  /** Sounding pitch, or the percussion key of an unpitched note. */
  midiPitch: number
  isTab: boolean
  /** 1 for the grace chord just before its main chord, 2 for the one before that; otherwise 0. */
  graceDistance: number
}

/** Returns the sounding notes of `measure`, grouped by offset and in time order. */
export function listSimultaneousNotes(measure: PartMeasure): MeasureNote[][] {
  const groups: MeasureNote[][] = []
  for (const measureNote of listNotes(measure).sort(compareOffsets)) {
    const group = groups.at(-1)
    if (group !== undefined && compareOffsets(group[0], measureNote) === 0) group.push(measureNote)
    else groups.push([measureNote])
  }
  const hasTab = measure.staves.some((staff) => staff.clef.sign === "TAB")
  return hasTab ? groups.map(mergeTabDuplicates) : groups
}

function listNotes({ voices, staves }: PartMeasure): MeasureNote[] {
  const measureNotes: MeasureNote[] = []
  for (const { chords } of voices) {
    let graceDistance = 0
    for (let chordIndex = chords.length - 1; chordIndex >= 0; chordIndex--) {
      const chord = chords[chordIndex]
      graceDistance = chord.grace ? graceDistance + 1 : 0
      for (const note of chord.notes) {
        if (note.isCue) continue
        const staff = staves[note.staffIndex ?? chord.staffIndex]
        const soundingPitch =
          convertPitchToMidi(note.pitch) + (note.transposeSemitones ?? staff.transposeSemitones)
        const midiPitch = note.percussionKey ?? clamp(soundingPitch, 0, 127)
        measureNotes.push({
          chord,
          note,
          midiPitch,
          isTab: staff.clef.sign === "TAB",
          graceDistance,
        })
      }
    }
  }
  return measureNotes
}

/** A TAB note that repeats a notated one supplies its string and fret, and does not sound itself. */
function mergeTabDuplicates(group: readonly MeasureNote[]): MeasureNote[] {
  const [tabNotes, notatedNotes] = partition(group, (measureNote) => measureNote.isTab)
  const mergedNotes = notatedNotes.map((notated) => {
    const duplicate = tabNotes.find((tab) => isSameNote(tab, notated))?.note
    if (duplicate === undefined) return notated
    return {
      ...notated,
      note: { ...notated.note, stringNumber: duplicate.stringNumber, fret: duplicate.fret },
    }
  })
  return [
    ...mergedNotes,
    ...tabNotes.filter((tab) => !notatedNotes.some((notated) => isSameNote(tab, notated))),
  ]
}

function isSameNote(left: MeasureNote, right: MeasureNote): boolean {
  return left.midiPitch === right.midiPitch && left.graceDistance === right.graceDistance
}

function compareOffsets(left: MeasureNote, right: MeasureNote): number {
  return compareFractions(left.chord.offsetBeats, right.chord.offsetBeats)
}
