import { z } from "zod"
import { useStore } from "zustand"

import { OUTPUT_TYPES } from "@/services/audio-route"
import { useServices } from "@/services/context"
import { defineSingleton } from "@/services/singleton"
import { createPreferenceStore } from "@/storage/preference-store"

export const TIMER_RANGE_MIN = { min: 5, max: 240, step: 5 }
export const APPEARANCES = ["system", "light", "dark"] as const
export const BEAT_CUES = ["icon", "woodblock"] as const

const settingsSchema = z.object({
  /** An output type that has not been calibrated has no entry. */
  audioLatencyMs: z.partialRecord(z.enum(OUTPUT_TYPES), z.int()),
  visualLatencyMs: z.int(),
  defaultTimerMin: z.int().min(TIMER_RANGE_MIN.min).max(TIMER_RANGE_MIN.max),
  focusSetupDone: z.boolean(),
  /** A language code, or "system" to follow the device. */
  language: z.string(),
  /** The layout direction for which the app last reloaded itself. */
  lastReloadDirection: z.enum(["ltr", "rtl"]).optional(),
  beatCue: z.enum(BEAT_CUES),
  appearance: z.enum(APPEARANCES),
  /** A factor on the default staff size. */
  staffScale: z.number().positive(),
  isFullScoreShown: z.boolean(),
  gameMode: z.enum(["lane", "staff"]),
  isGameFingeringShown: z.boolean(),
  nickname: z.string(),
})

export type Settings = z.infer<typeof settingsSchema>

const DEFAULT_SETTINGS: Settings = {
  audioLatencyMs: {},
  visualLatencyMs: 0,
  defaultTimerMin: 60,
  focusSetupDone: false,
  language: "system",
  beatCue: "icon",
  appearance: "system",
  staffScale: 1,
  isFullScoreShown: true,
  gameMode: "lane",
  isGameFingeringShown: true,
  nickname: "",
}

export const getSettingsStore = defineSingleton((services) =>
  createPreferenceStore(
    services,
    { name: "settings", version: 1, schema: settingsSchema },
    DEFAULT_SETTINGS
  )
)

/** Returns one setting and a function that saves a new value for it. */
export function useSetting<Key extends keyof Settings>(
  key: Key
): [Settings[Key], (value: Settings[Key]) => void] {
  const store = getSettingsStore(useServices())
  const value = useStore(store, (settings) => settings[key])
  return [value, (newValue) => store.updateValues({ [key]: newValue })]
}
