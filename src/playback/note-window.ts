import { toNumber } from "@/music/notation/fraction"
import type { SoundingNote } from "@/music/timeline/types"
import type { Sample, SampleSet } from "@/services/sample-manifest"

import type { BeatRange, PlaybackPosition } from "./playhead"
import { findNearestSample } from "./sample-selection"
import { convertVelocityToGain, getNoteSampleSet, type Track } from "./tracks"

/** What one run of the transport plays. */
export interface Arrangement {
  tracks: readonly Track[]
  /** Clicks that precede `startBeats`. They are not repeated by a loop. */
  countIn: Track
  startBeats: number
  /** Notes are cut at its end, and each further pass of a loop starts at its start. */
  span: BeatRange
}

/** One occurrence of a note, with the sample that plays it. */
export interface SampledNote extends BeatRange {
  loopIndex: number
  midiPitch: number
  gain: number
  sampleSet: SampleSet
  sample: Sample
}

/** A held note with less than a sixty-fourth note left is not restarted. */
const MIN_HELD_BEATS = 1 / 16

/** Returns the index of the first note whose onset is at or after `beats`. */
function findOnsetIndex(notes: readonly SoundingNote[], beats: number): number {
  let lowIndex = 0
  let highIndex = notes.length
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2)
    if (toNumber(notes[middleIndex].onsetBeats) < beats) lowIndex = middleIndex + 1
    else highIndex = middleIndex
  }
  return lowIndex
}

function getEndBeats(note: SoundingNote): number {
  return toNumber(note.onsetBeats) + toNumber(note.durationBeats)
}

function isPlayedFrom(track: Track, note: SoundingNote, startBeats: number): boolean {
  if (toNumber(note.onsetBeats) >= startBeats) return true
  // Restarting a struck or plucked note would add an attack that is not in the score.
  const isSustained = getNoteSampleSet(track, note).samples[0].loop !== undefined
  return isSustained && getEndBeats(note) >= startBeats + MIN_HELD_BEATS
}

/** Lists the notes of `track` that start in `window`, which is a part of the pass over `pass`. */
function listTrackNotes(
  track: Track,
  window: BeatRange,
  pass: BeatRange,
  loopIndex: number
): SampledNote[] {
  const endBeats = Math.min(window.endBeats, pass.endBeats)
  if (endBeats <= Math.max(window.startBeats, pass.startBeats)) return []
  const endIndex = findOnsetIndex(track.notes, endBeats)
  // The first window of a pass also restarts the notes that are held across its start.
  const notes =
    window.startBeats <= pass.startBeats
      ? track.notes.slice(0, endIndex).filter((note) => isPlayedFrom(track, note, pass.startBeats))
      : track.notes.slice(findOnsetIndex(track.notes, window.startBeats), endIndex)

  return notes.map((note) => {
    const sampleSet = getNoteSampleSet(track, note)
    return {
      startBeats: Math.max(toNumber(note.onsetBeats), pass.startBeats),
      endBeats: Math.min(getEndBeats(note), pass.endBeats),
      loopIndex,
      midiPitch: note.midiPitch,
      gain: track.gain * convertVelocityToGain(note.velocity),
      sampleSet,
      sample: findNearestSample(sampleSet, note.midiPitch),
    }
  })
}

/** Lists the notes that start in [`start`, `end`). Adjacent windows list each note exactly once. */
export function listWindowNotes(
  { tracks, countIn, startBeats, span }: Arrangement,
  start: PlaybackPosition,
  end: PlaybackPosition
): SampledNote[] {
  const notes: SampledNote[] = []
  for (let loopIndex = start.loopIndex; loopIndex <= end.loopIndex; loopIndex++) {
    const window = {
      startBeats: loopIndex === start.loopIndex ? start.beats : -Infinity,
      endBeats: loopIndex === end.loopIndex ? end.beats : Infinity,
    }
    if (loopIndex === 0) {
      const countInRange = { startBeats: -Infinity, endBeats: startBeats }
      notes.push(...listTrackNotes(countIn, window, countInRange, loopIndex))
    }
    const pass = loopIndex === 0 ? { startBeats, endBeats: span.endBeats } : span
    for (const track of tracks) notes.push(...listTrackNotes(track, window, pass, loopIndex))
  }
  return notes
}
