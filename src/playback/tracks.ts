import { memoize } from "es-toolkit/function"

import { toNumber } from "@/music/notation/fraction"
import type { Instrument } from "@/music/notation/instrument"
import type { Pulse, SoundingNote } from "@/music/timeline/types"
import { MEZZO_FORTE_VELOCITY } from "@/music/timeline/velocity"
import type { SampleManifests, SampleSet } from "@/services/sample-manifest"

import { findNearestSample, getSampleSet } from "./sample-selection"

export interface PlaybackPart {
  instrument: Instrument
  /** Sorted by onset, as `deriveSoundingNotes` returns them. */
  notes: readonly SoundingNote[]
}

export interface Track {
  notes: readonly SoundingNote[]
  pitchedSet: SampleSet
  percussionSet: SampleSet
  gain: number
}

// The General MIDI keys of the high and the low woodblock.
const ACCENTED_PULSE = { midiPitch: 76, velocity: MEZZO_FORTE_VELOCITY }
const NORMAL_PULSE = { midiPitch: 77, velocity: 68 }

/** Of the estimated peak. The true peak of real scores is up to 1.6 times the estimate. */
const PARTS_PEAK = 0.5
const WOODBLOCK_PEAK = 0.3

/** Limits how far a score that is quiet throughout is amplified. */
const MIN_PEAK = 0.15
/** The resolution of the peak estimate. */
const STEPS_PER_BEAT = 12
/** How long a struck or plucked note counts at its full level. */
const DECAY_BEATS = 0.5

/** Flatter than the square law of General MIDI, to keep pianissimo audible on a phone speaker. */
export function convertVelocityToGain(velocity: number): number {
  return (velocity / MEZZO_FORTE_VELOCITY) ** 1.6
}

export function getNoteSampleSet(track: Track, note: SoundingNote): SampleSet {
  return note.isPercussion ? track.percussionSet : track.pitchedSet
}

/**
 * Estimates the peak amplitude of `tracks` at unit gain. Different instruments add in power. Parts
 * of one instrument can play the same sample in unison, so they add in amplitude.
 */
function estimatePeak(tracks: readonly Track[], durationBeats: number): number {
  const powerChanges = new Float64Array(Math.ceil(durationBeats * STEPS_PER_BEAT) + 1)
  for (const track of tracks) {
    const unisonCount = tracks.filter((other) => other.pitchedSet === track.pitchedSet).length
    const findPitched = memoize((key: number) => findNearestSample(track.pitchedSet, key))
    const findPercussion = memoize((key: number) => findNearestSample(track.percussionSet, key))
    for (const note of track.notes) {
      const { peak, loop } = (note.isPercussion ? findPercussion : findPitched)(note.midiPitch)
      const power = unisonCount * (peak * convertVelocityToGain(note.velocity)) ** 2
      const loudBeats = Math.min(toNumber(note.durationBeats), loop ? Infinity : DECAY_BEATS)
      const startIndex = Math.round(toNumber(note.onsetBeats) * STEPS_PER_BEAT)
      powerChanges[startIndex] += power
      powerChanges[startIndex + Math.max(1, Math.floor(loudBeats * STEPS_PER_BEAT))] -= power
    }
  }
  let power = 0
  let maxPower = MIN_PEAK ** 2
  for (const powerChange of powerChanges) {
    power += powerChange
    maxPower = Math.max(maxPower, power)
  }
  return Math.sqrt(maxPower)
}

/** Returns one track for each part, at a common gain that leaves headroom for the loudest chord. */
export function createPartTracks(
  manifests: SampleManifests,
  parts: readonly PlaybackPart[],
  durationBeats: number
): Track[] {
  const tracks = parts.map(({ instrument, notes }) => ({
    notes,
    pitchedSet: getSampleSet(manifests, instrument),
    percussionSet: getSampleSet(manifests, "drums"),
    gain: 1,
  }))
  const gain = PARTS_PEAK / estimatePeak(tracks, durationBeats)
  return tracks.map((track) => ({ ...track, gain }))
}

export function createWoodblockTrack(manifests: SampleManifests, pulses: readonly Pulse[]): Track {
  const sampleSet = getSampleSet(manifests, "woodblock")
  const notes = pulses.map(({ onsetBeats, durationBeats, indexInMeasure }) => ({
    onsetBeats,
    durationBeats,
    isPercussion: true,
    ...(indexInMeasure === 0 ? ACCENTED_PULSE : NORMAL_PULSE),
  }))
  return {
    notes,
    pitchedSet: sampleSet,
    percussionSet: sampleSet,
    gain: WOODBLOCK_PEAK / Math.max(...sampleSet.samples.map((sample) => sample.peak)),
  }
}
