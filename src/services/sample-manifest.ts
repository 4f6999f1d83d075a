export interface SampleLoop {
  startSec: number
  endSec: number
}

/** One mono audio file whose attack is at frame 0. */
export interface Sample {
  /** Relative to src/assets/samples. */
  path: string
  /** The MIDI pitch that was sampled, or the General MIDI percussion key in a drum kit. */
  key: number
  /** Deviation of the audio from `key` at A4 = 440 Hz, which playback cancels. */
  tuningCents: number
  durationSec: number
  /** The largest absolute amplitude, in (0, 1). */
  peak: number
  /** Absent when the sound decays to silence within the file. */
  loop?: SampleLoop
}

export interface SampleSet {
  /** Duration of the fade after a note's end. Absent for unpitched sets, which play whole files. */
  releaseSec?: number
  /** In ascending order of `key`. */
  samples: Sample[]
}

/** The manifest.json that scripts/samples writes, keyed by instrument. */
export type SampleManifest = Partial<Record<string, SampleSet>>

export interface SampleManifests {
  soundfont: SampleManifest
  /** Empty in a build without the erhu and dizi recordings. */
  recorded: SampleManifest
}
