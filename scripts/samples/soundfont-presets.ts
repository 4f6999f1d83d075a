import type { SampleSetName } from "@/playback/sample-selection"

import type { SoundType } from "./sample-builder"

export interface SoundfontPreset {
  type: SoundType
  /** Zero-based. An unpitched preset is a drum kit. */
  program: number
  bank?: number
  lowKey: number
  highKey: number
  /** How much of each note is rendered. */
  durationSec: number
  releaseSec?: number
  /** An ffmpeg audio filter that is applied to each note. */
  filter?: string
}

const BOWED = { type: "sustained", durationSec: 2.6, releaseSec: 0.3 } as const
const BLOWN = { type: "sustained", durationSec: 2.6, releaseSec: 0.2 } as const
const STRING = { type: "decaying", durationSec: 3, releaseSec: 0.3 } as const
const STRUCK = { type: "inharmonic", durationSec: 2.5, releaseSec: 1.5 } as const
const UNPITCHED = { type: "unpitched", durationSec: 2 } as const

/** The Fiddle preset shares the violin's samples. A nasal formant sets the two apart. */
const SMALL_RESONATOR_FILTER = "highpass=f=500,equalizer=f=1100:t=q:w=1.4:g=10,lowpass=f=3600"

export const SOUNDFONT_PRESETS: Record<SampleSetName, SoundfontPreset> = {
  violin: { ...BOWED, program: 40, lowKey: 56, highKey: 100 },
  viola: { ...BOWED, program: 41, lowKey: 49, highKey: 85 },
  cello: { ...BOWED, program: 42, lowKey: 37, highKey: 81 },
  "double-bass": { ...BOWED, program: 43, lowKey: 25, highKey: 57 },
  // The Fiddle preset substitutes for the recordings.
  erhu: { ...BOWED, program: 110, lowKey: 63, highKey: 91, filter: SMALL_RESONATOR_FILTER },
  // Steel strings, because the ukulele preset shares the nylon guitar's samples.
  guitar: { ...STRING, program: 25, lowKey: 40, highKey: 84 },
  "electric-guitar": { ...STRING, program: 27, lowKey: 40, highKey: 84 },
  "bass-guitar": { ...STRING, program: 33, lowKey: 25, highKey: 61 },
  ukulele: { ...STRING, program: 24, bank: 8, lowKey: 56, highKey: 84 },
  harp: { ...STRING, program: 46, lowKey: 28, highKey: 100, releaseSec: 1.5 },
  piano: { ...STRING, program: 0, lowKey: 24, highKey: 104, durationSec: 4.5 },
  harpsichord: { ...STRING, program: 6, lowKey: 31, highKey: 87, durationSec: 2.5 },
  organ: { ...BLOWN, program: 19, lowKey: 36, highKey: 92 },
  accordion: { ...BLOWN, program: 21, lowKey: 41, highKey: 89 },
  flute: { ...BLOWN, program: 73, lowKey: 61, highKey: 97 },
  recorder: { ...BLOWN, program: 74, lowKey: 61, highKey: 93 },
  // The Shakuhachi preset substitutes for the recordings.
  dizi: { ...BLOWN, program: 77, lowKey: 64, highKey: 92 },
  oboe: { ...BLOWN, program: 68, lowKey: 56, highKey: 88 },
  clarinet: { ...BLOWN, program: 71, lowKey: 43, highKey: 91 },
  bassoon: { ...BLOWN, program: 70, lowKey: 35, highKey: 71 },
  "alto-saxophone": { ...BLOWN, program: 65, lowKey: 50, highKey: 82 },
  "tenor-saxophone": { ...BLOWN, program: 66, lowKey: 42, highKey: 74 },
  trumpet: { ...BLOWN, program: 56, lowKey: 54, highKey: 86 },
  horn: { ...BLOWN, program: 60, lowKey: 37, highKey: 77 },
  trombone: { ...BLOWN, program: 57, lowKey: 37, highKey: 73 },
  tuba: { ...BLOWN, program: 58, lowKey: 28, highKey: 64 },
  voice: { ...BOWED, program: 52, lowKey: 41, highKey: 81 },
  marimba: { ...STRUCK, program: 12, lowKey: 42, highKey: 94 },
  vibraphone: { ...STRUCK, program: 11, lowKey: 55, highKey: 87 },
  glockenspiel: { ...STRUCK, program: 9, lowKey: 74, highKey: 106 },
  timpani: { ...STRUCK, program: 47, lowKey: 38, highKey: 58 },
  drums: { ...UNPITCHED, program: 0, lowKey: 35, highKey: 81 },
  woodblock: { ...UNPITCHED, program: 0, lowKey: 76, highKey: 77, durationSec: 0.3 },
}
