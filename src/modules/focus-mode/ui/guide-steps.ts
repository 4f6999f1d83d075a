import type { ComponentType } from "react"

import type english from "@/localization/resources/en.json"
import type { FocusPlatform, FocusSystemScreen } from "@/services/focus-mode"

import {
  AllowAccessIllustration,
  AllowAlarmsIllustration,
  AndroidTestIllustration,
  ChooseAppIllustration,
  MediaVolumeIllustration,
  OpenAccessIllustration,
} from "./illustrations/android-illustrations"
import {
  AdjustDateIllustration,
  ExceptionsIllustration,
  IosTestIllustration,
  SetFocusIllustration,
  StartShortcutIllustration,
  StopShortcutIllustration,
} from "./illustrations/ios-illustrations"

type GuideTexts = (typeof english)["focusSetup"]

export interface GuideStep {
  /** The key under `focusSetup` that holds the step's title and message. */
  textKey: `ios.${keyof GuideTexts["ios"]}` | `android.${keyof GuideTexts["android"]}` | "testStep"
  Illustration: ComponentType
  systemScreen?: FocusSystemScreen
}

export const GUIDE_STEPS: Record<FocusPlatform, GuideStep[]> = {
  ios: [
    // iOS has no public URL for its Focus settings.
    { textKey: "ios.exceptions", Illustration: ExceptionsIllustration },
    {
      textKey: "ios.startShortcut",
      Illustration: StartShortcutIllustration,
      systemScreen: "shortcut_editor",
    },
    {
      textKey: "ios.adjustDate",
      Illustration: AdjustDateIllustration,
      systemScreen: "shortcuts_app",
    },
    { textKey: "ios.setFocus", Illustration: SetFocusIllustration, systemScreen: "shortcuts_app" },
    {
      textKey: "ios.stopShortcut",
      Illustration: StopShortcutIllustration,
      systemScreen: "shortcut_editor",
    },
    { textKey: "testStep", Illustration: IosTestIllustration },
  ],
  android: [
    {
      textKey: "android.openAccess",
      Illustration: OpenAccessIllustration,
      systemScreen: "do_not_disturb_access",
    },
    {
      textKey: "android.chooseApp",
      Illustration: ChooseAppIllustration,
      systemScreen: "do_not_disturb_access",
    },
    {
      textKey: "android.allowAccess",
      Illustration: AllowAccessIllustration,
      systemScreen: "do_not_disturb_access",
    },
    {
      textKey: "android.allowAlarms",
      Illustration: AllowAlarmsIllustration,
      systemScreen: "exact_alarm_access",
    },
    {
      textKey: "android.mediaVolume",
      Illustration: MediaVolumeIllustration,
      systemScreen: "sound_settings",
    },
    { textKey: "testStep", Illustration: AndroidTestIllustration },
  ],
}
