import { z } from "zod"

const STORAGE_KEY = "preview:switches"

const accessSchema = z.enum(["granted", "undetermined", "denied", "missing"]).catch("granted")

/** Each key is also a URL parameter. A missing or unknown value selects the default. */
const switchesSchema = z.object({
  headphones: z.enum(["wired", "bluetooth", "off"]).catch("wired"),
  microphone: accessSchema,
  input: z.enum(["simulated", "accurate", "silence", "real"]).catch("simulated"),
  camera: accessSchema,
  /** The Expo development server reserves the URL parameter "platform". */
  os: z.enum(["ios", "android"]).catch("ios"),
  focusTrigger: z.enum(["succeeds", "fails"]).catch("succeeds"),
  orientation: z.enum(["portrait", "landscape"]).catch("portrait"),
  panel: z.enum(["auto", "off"]).catch("auto"),
  ensembleUrl: z.string().optional(),
})

export type Switches = z.infer<typeof switchesSchema>

/** Returns the URL's parameters, or none after a reload, because they were already applied. */
export function getLaunchParameters(): URLSearchParams {
  const [entry] = performance.getEntriesByType("navigation")
  const isReload = entry instanceof PerformanceNavigationTiming && entry.type === "reload"
  return new URLSearchParams(isReload ? "" : location.search)
}

/** Returns this tab's stored switches, overridden by the launch parameters. */
export function loadSwitches(): Switches {
  const storedSwitches = switchesSchema.parse(
    JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? "{}")
  )
  return switchesSchema.parse({ ...storedSwitches, ...Object.fromEntries(getLaunchParameters()) })
}

export function saveSwitches(switches: Switches): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(switches))
}
