import { nativeApplicationVersion } from "expo-application"
import * as Haptics from "expo-haptics"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { openSettings } from "expo-linking"
import { getCalendars, getLocales, Weekday } from "expo-localization"
import { nanoid } from "nanoid/non-secure"
import { Platform } from "react-native"

import { type Device, type HapticType, WEEKDAYS } from "../device"

type HapticPlayers = Record<HapticType, () => Promise<void>>

const IOS_HAPTICS: HapticPlayers = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  step: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
}

/** Taps and steps use the system's touch feedback, which follows the user's setting. */
const ANDROID_HAPTICS: HapticPlayers = {
  ...IOS_HAPTICS,
  tap: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key),
  step: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
}

export function createNativeDevice(): Device {
  const hapticPlayers = Platform.OS === "android" ? ANDROID_HAPTICS : IOS_HAPTICS

  return {
    appVersion: nativeApplicationVersion ?? "",
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getFirstWeekday: () => {
      const firstWeekday = getCalendars()[0].firstWeekday ?? Weekday.MONDAY
      return WEEKDAYS[firstWeekday - Weekday.SUNDAY]
    },
    getHourCycle: () => {
      const { uses24hourClock } = getCalendars()[0]
      if (uses24hourClock === null) return undefined
      return uses24hourClock ? "h23" : "h12"
    },
    openAppSettings: openSettings,
    triggerHaptic: (type) => void hapticPlayers[type](),
    keepScreenAwake: () => {
      const tag = nanoid()
      void activateKeepAwakeAsync(tag)
      return () => void deactivateKeepAwake(tag)
    },
  }
}
