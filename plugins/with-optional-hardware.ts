import { unionBy } from "es-toolkit/array"
import { type ConfigPlugin, withAndroidManifest } from "expo/config-plugins"

const OPTIONAL_FEATURES = [
  "android.hardware.camera",
  "android.hardware.camera.autofocus",
  "android.hardware.microphone",
].map((name) => ({ $: { "android:name": name, "android:required": "false" as const } }))

/** Google Play otherwise hides the app from devices that lack the hardware behind a permission. */
const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults
    manifest["uses-feature"] = unionBy(
      manifest["uses-feature"] ?? [],
      OPTIONAL_FEATURES,
      (feature) => feature.$["android:name"]
    )
    return modConfig
  })

export default withOptionalHardware
