import type { Day } from "date-fns"

import type { Unsubscribe } from "@/lib/emitter"

export const WEEKDAYS: readonly Day[] = [0, 1, 2, 3, 4, 5, 6]

export type HapticType = "tap" | "step" | "success"

export type HourCycle = "h12" | "h23"

export interface Device {
  appVersion: string
  /** The user's preferred BCP 47 tags, most preferred first. */
  getLanguageTags: () => string[]
  /** The region's first day of the week, with Sunday as 0. */
  getFirstWeekday: () => Day
  /** The system's 12/24-hour switch, or undefined when it reports none. */
  getHourCycle: () => HourCycle | undefined
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>
  triggerHaptic: (type: HapticType) => void
  /** Keeps the screen on until the returned function is called. Calls can overlap. */
  keepScreenAwake: () => Unsubscribe
}
