import { chunk } from "es-toolkit/array"

import type { Chord, ChordMark } from "../notation/chord"
import {
  addFractions,
  compareFractions,
  createFraction,
  type Fraction,
  getMaxFraction,
  multiplyFractions,
  subtractFractions,
  toNumber,
} from "../notation/fraction"
import type { Part } from "../notation/notation"
import { type Attack, generateOnsets, type Onset } from "./attacks"
import { findIntervalIndex } from "./interval-search"
import type { MeasureNote } from "./measure-notes"
import { listPlayedDirections, type PlayedDirection } from "./played-directions"
import type { SoundingNote, Timeline } from "./types"
import { buildVelocityCurve, getVelocity } from "./velocity"

type MarkTable<Value> = Partial<Record<ChordMark["kind"], Value>>

const GRACE_BEATS = createFraction(1, 8)
/** The fraction of its written length for which a note is silent. */
const SILENT_FRACTIONS: MarkTable<Fraction> = {
  "detached-legato": createFraction(1, 4),
  staccato: createFraction(1, 2),
  spiccato: createFraction(2, 3),
  staccatissimo: createFraction(2, 3),
}
const VELOCITY_BOOSTS: MarkTable<number> = { accent: 14, "strong-accent": 20 }
const ONSETS_PER_CHECKPOINT = 100

/**
 * Returns what the sampler plays for `part`, sorted by onset. Grace notes come before the beat, so
 * that every main note sounds exactly when it is judged. `runCheckpoint` is awaited between batches of
 * onsets, so that a long part does not block the JS thread.
 */
export async function deriveSoundingNotes(
  timeline: Timeline,
  part: Part,
  runCheckpoint?: () => Promise<void>
): Promise<SoundingNote[]> {
  const directions = listPlayedDirections(timeline, part)
  const pedals = directions.filter(({ direction }) => direction.kind === "pedal")
  const curve = buildVelocityCurve(directions)
  const notes: SoundingNote[] = []
  const addNote = (
    { note, chord, midiPitch }: MeasureNote,
    onsetBeats: Fraction,
    endBeats: Fraction
  ): void => {
    notes.push({
      onsetBeats,
      durationBeats: subtractFractions(endBeats, onsetBeats),
      midiPitch,
      isPercussion: note.percussionKey !== undefined,
      velocity: getVelocity(
        curve,
        toNumber(onsetBeats),
        findMarkValue(chord, VELOCITY_BOOSTS) ?? 0
      ),
    })
  }

  // A tied note's duration is final only once the later onsets have been generated.
  const onsets: Onset[] = []
  for (const onset of generateOnsets(timeline, part)) {
    if (onsets.length % ONSETS_PER_CHECKPOINT === 0) await runCheckpoint?.()
    onsets.push(onset)
  }
  for (const batch of chunk(onsets, ONSETS_PER_CHECKPOINT)) {
    for (const { onsetBeats, attacks, graceNotes } of batch) {
      for (const graceNote of graceNotes) {
        const graceBeats = getGraceOnset(graceNote, graceNotes, onsetBeats)
        addNote(graceNote, graceBeats, addFractions(graceBeats, GRACE_BEATS))
      }
      for (const attack of attacks)
        addNote(attack.source, onsetBeats, applyPedal(getReleaseBeats(attack), pedals))
    }
    await runCheckpoint?.()
  }
  return notes.sort((left, right) => compareFractions(left.onsetBeats, right.onsetBeats))
}

/** Grace notes that open the piece have no time before them, so they start on the beat. */
function getGraceOnset(
  { graceDistance }: MeasureNote,
  group: readonly MeasureNote[],
  mainBeats: Fraction
): Fraction {
  const getLeadBeats = (distance: number): Fraction =>
    multiplyFractions(GRACE_BEATS, createFraction(distance))
  const onsetBeats = subtractFractions(mainBeats, getLeadBeats(graceDistance))
  const firstDistance = group.reduce((max, note) => Math.max(max, note.graceDistance), 0)
  return getMaxFraction(onsetBeats, getLeadBeats(firstDistance - graceDistance))
}

function getReleaseBeats({ endBeats, lastChord }: Attack): Fraction {
  const silentFraction = findMarkValue(lastChord, SILENT_FRACTIONS)
  return silentFraction
    ? subtractFractions(endBeats, multiplyFractions(lastChord.durationBeats, silentFraction))
    : endBeats
}

/** A key that is released while the pedal is down sounds until the pedal is lifted. */
function applyPedal(releaseBeats: Fraction, pedals: readonly PlayedDirection[]): Fraction {
  if (pedals.length === 0) return releaseBeats
  const pedal =
    pedals[
      findIntervalIndex(pedals, ({ startBeats }) => toNumber(startBeats), toNumber(releaseBeats))
    ]
  return compareFractions(pedal.startBeats, releaseBeats) < 0
    ? getMaxFraction(releaseBeats, pedal.endBeats)
    : releaseBeats
}

function findMarkValue<Value>({ marks }: Chord, table: MarkTable<Value>): Value | undefined {
  return marks?.map(({ kind }) => table[kind]).find((value) => value !== undefined)
}
