import { z } from "zod"

import { defineSingleton } from "@/services/singleton"
import { createPreferenceStore } from "@/storage/preference-store"

export const A4_RANGE_HZ = { min: 415, max: 466 }

const tunerSettingsSchema = z.object({
  /** The reference pitch of the tuner, of playback and of judging. */
  a4Hz: z.number().min(A4_RANGE_HZ.min).max(A4_RANGE_HZ.max),
})

export const getTunerSettingsStore = defineSingleton((services) =>
  createPreferenceStore(
    services,
    { name: "tuner-settings", version: 1, schema: tunerSettingsSchema },
    { a4Hz: 440 }
  )
)
