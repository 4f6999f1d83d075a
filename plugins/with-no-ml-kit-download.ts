import { unionBy } from "es-toolkit/array"
import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins"

const REMOVAL_MARKER = {
  $: { "android:name": "com.google.mlkit.vision.DEPENDENCIES", "tools:node": "remove" },
}

/** Removes expo-camera's request that Google Play install its barcode scanner with the app. */
const withNoMlKitDownload: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults)
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)
    application["meta-data"] = unionBy(
      application["meta-data"] ?? [],
      [REMOVAL_MARKER],
      (item) => item.$["android:name"]
    )
    return modConfig
  })

export default withNoMlKitDownload
