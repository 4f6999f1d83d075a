import type { Day } from "date-fns"

import type { Device, HapticType } from "@/services/device"

interface FakeDeviceOptions {
  languageTags?: string[]
  firstWeekday?: Day
}

export interface FakeDevice extends Device {
  /** The type of each triggered haptic, oldest first. */
  haptics: HapticType[]
  isScreenKeptAwake: () => boolean
  getAppSettingsOpenCount: () => number
}

export function createFakeDevice({
  languageTags = ["en-GB"],
  firstWeekday = 1,
}: FakeDeviceOptions = {}): FakeDevice {
  const haptics: HapticType[] = []
  const wakeLocks = new Set<symbol>()
  let appSettingsOpenCount = 0

  return {
    appVersion: "1.0.0",
    getLanguageTags: () => languageTags,
    getFirstWeekday: () => firstWeekday,
    getHourCycle: () => undefined,
    openAppSettings: async () => {
      appSettingsOpenCount += 1
    },
    triggerHaptic: (type) => {
      haptics.push(type)
    },
    keepScreenAwake: () => {
      const wakeLock = Symbol("wakeLock")
      wakeLocks.add(wakeLock)
      return () => {
        wakeLocks.delete(wakeLock)
      }
    },
    haptics,
    isScreenKeptAwake: () => wakeLocks.size > 0,
    getAppSettingsOpenCount: () => appSettingsOpenCount,
  }
}
