import { z } from "zod"

import { DEFAULT_A4_HZ } from "@/music/notation/pitch"
import { defineSingleton } from "@/services/singleton"
import { createPreferenceStore } from "@/storage/preference-store"

export const A4_RANGE_HZ = { min: 415, max: 466 }

export const TUNER_INSTRUMENTS = [
  "chromatic",
  "violin",
  "viola",
  "cello",
  "double-bass",
  "erhu",
  "guitar",
  "bass-guitar",
  "ukulele",
  "flute",
  "dizi",
  "clarinet",
  "trumpet",
  "tenor-saxophone",
  "alto-saxophone",
  "horn",
] as const

export type TunerInstrument = (typeof TUNER_INSTRUMENTS)[number]

const tunerSettingsSchema = z.object({
  instrument: z.enum(TUNER_INSTRUMENTS),
  /** The sounding pitch of each open string, such as "E♭2". Empty for a wind instrument. */
  stringSet: z.array(z.string().regex(/^[A-G][♭♯]?\d$/)),
  /** The reference pitch of the tuner, of playback and of judging. */
  a4Hz: z.number().min(A4_RANGE_HZ.min).max(A4_RANGE_HZ.max),
  /** Whether notes are named as written, `transposeSemitones` above the sounding pitch. */
  transposed: z.boolean(),
  transposeSemitones: z.int(),
})

export type TunerSettings = z.infer<typeof tunerSettingsSchema>

const DEFAULT_TUNER_SETTINGS: TunerSettings = {
  instrument: "chromatic",
  stringSet: [],
  a4Hz: DEFAULT_A4_HZ,
  transposed: false,
  transposeSemitones: 0,
}

export const getTunerSettingsStore = defineSingleton((services) =>
  createPreferenceStore(
    services,
    { name: "tuner-settings", version: 1, schema: tunerSettingsSchema },
    DEFAULT_TUNER_SETTINGS
  )
)
