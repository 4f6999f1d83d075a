import { partition } from "es-toolkit/array"

import type { Chord } from "../notation/chord"
import { addFractions, compareFractions, type Fraction, toNumber } from "../notation/fraction"
import type { Part } from "../notation/notation"
import { listSimultaneousNotes, type MeasureNote } from "./measure-notes"
import type { Timeline } from "./types"

/** Arpeggios and repeat signs leave gaps between the notes of a tie. */
const MAX_TIE_GAP_BEATS = 4

/** A struck note together with the notes tied to it. */
export interface Attack {
  source: MeasureNote
  endBeats: Fraction
  /** The last chord of the tie, whose articulation releases the note. */
  lastChord: Chord
}

/** What a part starts at one time. Either list can be empty. */
export interface Onset {
  onsetBeats: Fraction
  measureIndex: number
  /** One for each distinct pitch or percussion key. */
  attacks: Attack[]
  graceNotes: MeasureNote[]
}

/** Both maps are keyed by getPitchKey. */
interface TieState {
  latestAttacks: Map<number, Attack>
  /** Where the latest note with a tie start ends. The tie's stop removes it. */
  tieEndBeats: Map<number, number>
}

/**
 * Yields the onsets of `part` in playback order. Ties match by pitch and time, across voices, so an
 * attack's `endBeats` is final only once its last tied note has been reached.
 */
export function* generateOnsets(timeline: Timeline, part: Part): Generator<Onset> {
  const tieState: TieState = { latestAttacks: new Map(), tieEndBeats: new Map() }
  const groupsByMeasure: MeasureNote[][][] = []
  for (const { measureIndex, startBeats } of timeline.measures) {
    groupsByMeasure[measureIndex] ??= listSimultaneousNotes(part.measures[measureIndex])
    for (const group of groupsByMeasure[measureIndex]) {
      const onsetBeats = addFractions(startBeats, group[0].chord.offsetBeats)
      const [graceNotes, mainNotes] = partition(group, ({ chord }) => chord.grace !== undefined)
      yield {
        onsetBeats,
        measureIndex,
        attacks: mergeTies(mainNotes, onsetBeats, tieState),
        graceNotes,
      }
    }
  }
}

/** Returns every onset of `part`, with final durations. */
export function listOnsets(timeline: Timeline, part: Part): Onset[] {
  return [...generateOnsets(timeline, part)]
}

/** Extends the earlier attacks that `notes` are tied from, and returns the new attacks. */
function mergeTies(notes: readonly MeasureNote[], onsetBeats: Fraction, state: TieState): Attack[] {
  const attacks: Attack[] = []
  const closedTieKeys: number[] = []
  for (const source of notes) {
    const endBeats = addFractions(onsetBeats, source.chord.durationBeats)
    const pitchKey = getPitchKey(source)
    const gapBeats = toNumber(onsetBeats) - (state.tieEndBeats.get(pitchKey) ?? -Infinity)
    const isTied = source.note.hasTieStop && gapBeats <= MAX_TIE_GAP_BEATS
    // With a negative gap, another voice still holds a tied note of this pitch.
    if (isTied && gapBeats >= 0) closedTieKeys.push(pitchKey)
    const attack = isTied
      ? state.latestAttacks.get(pitchKey)
      : attacks.find((unison) => getPitchKey(unison.source) === pitchKey)
    if (attack === undefined) {
      attacks.push({ source, endBeats, lastChord: source.chord })
    } else if (compareFractions(endBeats, attack.endBeats) > 0) {
      attack.endBeats = endBeats
      attack.lastChord = source.chord
    }
  }
  // The state changes last, so that a note cannot be tied from one that starts with it.
  for (const attack of attacks) state.latestAttacks.set(getPitchKey(attack.source), attack)
  for (const pitchKey of closedTieKeys) state.tieEndBeats.delete(pitchKey)
  for (const source of notes) {
    if (!source.note.hasTieStart) continue
    const pitchKey = getPitchKey(source)
    const endBeats = toNumber(addFractions(onsetBeats, source.chord.durationBeats))
    state.tieEndBeats.set(pitchKey, Math.max(endBeats, state.tieEndBeats.get(pitchKey) ?? 0))
  }
  return attacks
}

/** Percussion keys are negative, to keep them apart from pitches. */
function getPitchKey({ note, midiPitch }: MeasureNote): number {
  return note.percussionKey === undefined ? midiPitch : -1 - midiPitch
}
