// Lets Expo load the TypeScript files in plugins/.
import "tsx/cjs"
import type { ExpoConfig } from "expo/config"

import { description, version } from "./package.json"
import { listLanguageTags, readPermissionTexts } from "./plugins/permission-texts"

const APPLICATION_ID = "app.sordino"
/** The stores require a higher number for each upload. */
const BUILD_NUMBER = 1
const ICON_DIRECTORY = "./src/assets/icons"

const config: ExpoConfig = {
  name: "Sordino",
  slug: "sordino",
  scheme: "sordino",
  description,
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  primaryColor: "#2563eb",
  icon: `${ICON_DIRECTORY}/icon-light.png`,
  experiments: { reactCompiler: true, typedRoutes: false },
  locales: Object.fromEntries(
    listLanguageTags().map((languageTag) => [
      languageTag,
      { ios: readPermissionTexts(languageTag) },
    ])
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    icon: {
      light: `${ICON_DIRECTORY}/icon-light.png`,
      dark: `${ICON_DIRECTORY}/icon-dark.png`,
      tinted: `${ICON_DIRECTORY}/icon-tinted.png`,
    },
    infoPlist: {
      ...readPermissionTexts("en"),
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: true,
    },
    privacyManifests: { NSPrivacyTracking: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: `${ICON_DIRECTORY}/adaptive-background.png`,
      foregroundImage: `${ICON_DIRECTORY}/adaptive-foreground.png`,
      monochromeImage: `${ICON_DIRECTORY}/adaptive-foreground.png`,
    },
    permissions: ["android.permission.RECORD_AUDIO"],
    // Expo's template and libraries declare these, but no feature uses them.
    blockedPermissions: [
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    // `supportsRTL` and `forcesRTL` stay unset: either makes iOS overwrite the stored direction.
    "expo-localization",
    // With `buildFromSource` in package.json, this leaves ML Kit out. iOS still scans QR codes.
    ["expo-camera", { barcodeScannerEnabled: false }],
    ["react-native-audio-api", { disableFFmpeg: true }],
    [
      "expo-splash-screen",
      {
        image: `${ICON_DIRECTORY}/splash-light.png`,
        imageWidth: 160,
        backgroundColor: "#ffffff",
        dark: { image: `${ICON_DIRECTORY}/splash-dark.png`, backgroundColor: "#09090b" },
      },
    ],
    "./plugins/with-async-storage-size.ts",
    "./plugins/with-no-android-backup.ts",
    "./plugins/with-no-ml-kit-download.ts",
    "./plugins/with-optional-hardware.ts",
    "./plugins/with-score-file-types.ts",
  ],
}

export default config
