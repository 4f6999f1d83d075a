import { getStopDistance, listOpenMidiPitches } from "../instruments"
import type { RequestedNote, Stop, StringInstrument } from "../types"

/** Outweighs every other cost, so a mark is ignored only when no fingering can follow it. */
export const IGNORED_MARK_COST = 1000

export interface StringAssignment {
  /** In the order of the requested notes. */
  stops: Stop[]
  markCost: number
  maxSemitones: number
  minStringIndex: number
  maxStringIndex: number
}

function getMarkCost({ note, stringIndex, semitones }: Stop, stringCount: number): number {
  const stringNumber = stringCount - stringIndex
  const isStringIgnored = note.stringNumber !== undefined && note.stringNumber !== stringNumber
  const isFretIgnored = note.fret !== undefined && note.fret !== semitones
  // A string or fret mark outranks a finger mark that contradicts it.
  return isStringIgnored || isFretIgnored ? 2 * IGNORED_MARK_COST : 0
}

function createAssignment(stops: Stop[], stringCount: number): StringAssignment {
  const assignment = {
    stops,
    markCost: 0,
    maxSemitones: 0,
    minStringIndex: stringCount,
    maxStringIndex: 0,
  }
  for (const stop of stops) {
    assignment.markCost += getMarkCost(stop, stringCount)
    assignment.maxSemitones = Math.max(assignment.maxSemitones, stop.semitones)
    assignment.minStringIndex = Math.min(assignment.minStringIndex, stop.stringIndex)
    assignment.maxStringIndex = Math.max(assignment.maxStringIndex, stop.stringIndex)
  }
  return assignment
}

/**
 * Lists the ways to give each of `notes` its own string within the hand's span. Those that follow
 * the file's marks come first, and then the lowest on the neck.
 */
export function listStringAssignments(
  instrument: StringInstrument,
  notes: readonly RequestedNote[]
): StringAssignment[] {
  if (notes.length > instrument.maxChordSize) return []
  const openPitches = listOpenMidiPitches(instrument)
  const assignments: StringAssignment[] = []
  const stops: Stop[] = []
  const isStringUsed = openPitches.map(() => false)

  function assignNextNote(minDistance: number, maxDistance: number): void {
    if (maxDistance - minDistance > instrument.span.max) return
    if (stops.length === notes.length) {
      assignments.push(createAssignment(stops.slice(), openPitches.length))
      return
    }
    const note = notes[stops.length]
    for (let stringIndex = 0; stringIndex < openPitches.length; stringIndex++) {
      const semitones = note.midiPitch - openPitches[stringIndex]
      const nutSemitones = semitones + instrument.capoFret
      if (isStringUsed[stringIndex] || semitones < 0 || nutSemitones > instrument.maxSemitones)
        continue
      const distance = getStopDistance(nutSemitones)
      isStringUsed[stringIndex] = true
      stops.push({ note, stringIndex, semitones })
      if (semitones === 0) assignNextNote(minDistance, maxDistance)
      else assignNextNote(Math.min(minDistance, distance), Math.max(maxDistance, distance))
      stops.pop()
      isStringUsed[stringIndex] = false
    }
  }
  assignNextNote(Infinity, -Infinity)

  // A bow cannot skip a string.
  return assignments
    .filter(
      ({ minStringIndex, maxStringIndex }) =>
        instrument.isFretted || maxStringIndex - minStringIndex < notes.length
    )
    .sort((left, right) => left.markCost - right.markCost || left.maxSemitones - right.maxSemitones)
}
