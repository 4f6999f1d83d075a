import type { Instrument } from "@/music/notation/instrument"
import { DEFAULT_A4_HZ } from "@/music/notation/pitch"
import type { Sample, SampleManifests, SampleSet } from "@/services/sample-manifest"

export type SampleSetName = Instrument | "woodblock"

/** The instruments that a build plays from recordings when it has them. */
export const RECORDED_INSTRUMENTS = ["erhu", "dizi"] as const

/** The phone's engine clamps `playbackRate` to this value. */
const MAX_PLAYBACK_RATE = 4

/** True when this build has no recordings of `instrument` and plays a SoundFont preset instead. */
export function isSubstituteSound(manifests: SampleManifests, instrument: Instrument): boolean {
  return (
    RECORDED_INSTRUMENTS.some((name) => name === instrument) &&
    manifests.recorded[instrument] === undefined
  )
}

export function getSampleSet(manifests: SampleManifests, name: SampleSetName): SampleSet {
  const sampleSet = manifests.recorded[name] ?? manifests.soundfont[name]
  if (sampleSet === undefined) throw new Error(`No sample manifest lists "${name}"`)
  return sampleSet
}

export function findNearestSample({ samples }: SampleSet, midiPitch: number): Sample {
  return samples.reduce((nearest, sample) =>
    Math.abs(sample.key - midiPitch) <= Math.abs(nearest.key - midiPitch) ? sample : nearest
  )
}

/** Returns the rate at which `sample` sounds `midiPitch`, lowered by octaves to MAX_PLAYBACK_RATE. */
export function calculatePlaybackRate(sample: Sample, midiPitch: number, a4Hz: number): number {
  const semitones = midiPitch - sample.key - sample.tuningCents / 100
  let playbackRate = (2 ** (semitones / 12) * a4Hz) / DEFAULT_A4_HZ
  while (playbackRate > MAX_PLAYBACK_RATE) playbackRate /= 2
  return playbackRate
}
