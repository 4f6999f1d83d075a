export type FocusPlatform = "ios" | "android"

export type FocusTriggerOutcome =
  | "succeeded"
  /** iOS: Shortcuts reported an error, usually that no Shortcut has the expected name. */
  | "shortcut_missing"
  /** iOS: the user cancelled the Shortcut or came back before it finished. */
  | "cancelled"
  /** Android: the app has no Do Not Disturb access. */
  | "access_denied"
  /** The trigger could not be run, for example without the Shortcuts app or in the background. */
  | "unavailable"

export type FocusSystemScreen =
  | "shortcut_editor"
  | "shortcuts_app"
  | "do_not_disturb_access"
  | "exact_alarm_access"
  | "sound_settings"

/** Names of the two Shortcuts that the iOS guide has the user create. They are not translated. */
export const START_SHORTCUT_NAME = "Sordino Start"
export const STOP_SHORTCUT_NAME = "Sordino Stop"

export interface FocusMode {
  /** Selects the setup guide. On "ios" a trigger briefly moves the app to the background. */
  platform: FocusPlatform
  /** Turns Do Not Disturb on. The system turns it off by itself after `durationMin`. */
  fireStartTrigger: (durationMin: number) => Promise<FocusTriggerOutcome>
  fireStopTrigger: () => Promise<FocusTriggerOutcome>
  openSystemScreen: (screen: FocusSystemScreen) => Promise<void>
}
