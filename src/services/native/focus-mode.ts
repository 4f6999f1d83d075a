import { openSettings, openURL, sendIntent } from "expo-linking"
import { Platform } from "react-native"

import { type DoNotDisturbModule, doNotDisturbModule } from "../../../modules/do-not-disturb"
import {
  type FocusMode,
  type FocusSystemScreen,
  type FocusTriggerOutcome,
  START_SHORTCUT_NAME,
  STOP_SHORTCUT_NAME,
} from "../focus-mode"
import { runShortcut } from "./run-shortcut"

/** Earlier versions allow exact alarms without asking and have no screen for them. */
const MIN_EXACT_ALARM_API_LEVEL = 31

const SCREEN_OPENERS: Record<FocusSystemScreen, () => Promise<unknown>> = {
  shortcut_editor: () => openURL("shortcuts://create-shortcut"),
  shortcuts_app: () => openURL("shortcuts://"),
  do_not_disturb_access: () => sendIntent("android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS"),
  exact_alarm_access: () =>
    Number(Platform.Version) >= MIN_EXACT_ALARM_API_LEVEL
      ? sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")
      : openSettings(),
  sound_settings: () => sendIntent("android.settings.SOUND_SETTINGS"),
}

async function openSystemScreen(screen: FocusSystemScreen): Promise<void> {
  await SCREEN_OPENERS[screen]()
}

function createIosFocusMode(): FocusMode {
  return {
    platform: "ios",
    // Whole minutes avoid a decimal separator, which depends on the user's region.
    fireStartTrigger: (durationMin) =>
      runShortcut(START_SHORTCUT_NAME, String(Math.ceil(durationMin))),
    fireStopTrigger: () => runShortcut(STOP_SHORTCUT_NAME),
    openSystemScreen,
  }
}

async function convertToOutcome(moduleCall: Promise<boolean>): Promise<FocusTriggerOutcome> {
  try {
    return (await moduleCall) ? "succeeded" : "access_denied"
  } catch {
    return "unavailable"
  }
}

function createAndroidFocusMode(doNotDisturb: DoNotDisturbModule): FocusMode {
  return {
    platform: "android",
    fireStartTrigger: (durationMin) => convertToOutcome(doNotDisturb.startSilence(durationMin)),
    fireStopTrigger: () => convertToOutcome(doNotDisturb.stopSilence()),
    openSystemScreen,
  }
}

export function createNativeFocusMode(): FocusMode {
  return doNotDisturbModule ? createAndroidFocusMode(doNotDisturbModule) : createIosFocusMode()
}
