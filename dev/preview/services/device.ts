import { noop } from "es-toolkit/function"

import { type Device, WEEKDAYS } from "@/services/device"

import { version } from "../../../package.json"
import type { PreviewStore } from "../store"

export function createPreviewDevice(store: PreviewStore): Device {
  return {
    appVersion: version,
    getLanguageTags: () => [...navigator.languages],
    getFirstWeekday: () => {
      // Intl numbers the weekdays from Monday as 1 to Sunday as 7.
      const { firstDay } = new Intl.Locale(navigator.language).getWeekInfo()
      return WEEKDAYS[firstDay % WEEKDAYS.length]
    },
    getHourCycle: () => undefined,
    openAppSettings: async () => store.setState({ lastSystemScreen: "app_settings" }),
    triggerHaptic: noop,
    keepScreenAwake: () => noop,
  }
}
