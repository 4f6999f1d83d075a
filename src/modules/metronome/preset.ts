import { range } from "es-toolkit/math"
import { z } from "zod"

import { CLICK_SOUNDS } from "@/playback/click-sounds"
import type { StoredFormat } from "@/storage/stored-format"

export const BPM_RANGE = { min: 30, max: 300 }
export const METERS = ["2/4", "3/4", "4/4", "6/8"] as const
/** In the order in which a tap cycles them. */
const ACCENTS = ["accent", "normal", "mute"] as const

export type Meter = (typeof METERS)[number]
export type Accent = (typeof ACCENTS)[number]

/** The tempo counts beats, and each click has one entry in `accents`. */
export const METER_DIVISIONS: Record<Meter, { beatCount: number; clicksPerBeat: number }> = {
  "2/4": { beatCount: 2, clicksPerBeat: 1 },
  "3/4": { beatCount: 3, clicksPerBeat: 1 },
  "4/4": { beatCount: 4, clicksPerBeat: 1 },
  "6/8": { beatCount: 2, clicksPerBeat: 3 },
}

/** Accents the downbeat, and in a compound meter the first click of each beat. */
export function getDefaultAccents(meter: Meter): Accent[] {
  const { beatCount, clicksPerBeat } = METER_DIVISIONS[meter]
  const accentInterval = clicksPerBeat > 1 ? clicksPerBeat : beatCount
  return range(beatCount * clicksPerBeat).map((clickIndex) =>
    clickIndex % accentInterval === 0 ? "accent" : "normal"
  )
}

export function cycleAccent(accents: readonly Accent[], clickIndex: number): Accent[] {
  const nextAccent = ACCENTS[(ACCENTS.indexOf(accents[clickIndex]) + 1) % ACCENTS.length]
  return accents.map((accent, index) => (index === clickIndex ? nextAccent : accent))
}

const presetSchema = z
  .object({
    bpm: z.int().min(BPM_RANGE.min).max(BPM_RANGE.max),
    meter: z.enum(METERS),
    accents: z.array(z.enum(ACCENTS)),
    /** An index into CLICK_SOUNDS. */
    sound: z.int().nonnegative().lt(CLICK_SOUNDS.length),
  })
  .refine(({ meter, accents }) => accents.length === getDefaultAccents(meter).length)

export type MetronomePreset = z.infer<typeof presetSchema>

export const PRESET_FORMAT: StoredFormat<MetronomePreset> = {
  name: "metronome-preset",
  version: 1,
  schema: presetSchema,
}

export const DEFAULT_PRESET: MetronomePreset = {
  bpm: 100,
  meter: "4/4",
  accents: getDefaultAccents("4/4"),
  sound: 0,
}
