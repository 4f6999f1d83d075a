import { AudioManager } from "react-native-audio-api"

import { createEmitter } from "@/lib/emitter"

import { audioRouteModule } from "../../../modules/audio-route"
import type { AudioRoute, OutputType } from "../audio-route"

// iOS reports AVAudioSession port types. Android reports a name or "Other (<AudioDeviceInfo type>)":
// 11 is TYPE_USB_DEVICE, 22 TYPE_USB_HEADSET, 23 TYPE_HEARING_AID and 26 TYPE_BLE_HEADSET.
const WIRED_CATEGORIES = new Set([
  "Headphones",
  "USBAudio",
  "Wired Headset",
  "Wired Headphones",
  "Other (11)",
  "Other (22)",
])
const BLUETOOTH_CATEGORIES = new Set([
  "BluetoothA2DPOutput",
  "BluetoothLE",
  "Bluetooth A2DP",
  "Other (23)",
  "Other (26)",
])

/** `availableOutputs` is the current route on iOS and every connected output on Android. */
async function getOutputType(): Promise<OutputType> {
  const { availableOutputs } = await AudioManager.getDevicesInfo()
  if (availableOutputs.some(({ category }) => WIRED_CATEGORIES.has(category))) return "wired"
  if (availableOutputs.some(({ category }) => BLUETOOTH_CATEGORIES.has(category)))
    return "bluetooth"
  return "speaker"
}

export function createNativeAudioRoute(): AudioRoute {
  const changes = createEmitter<OutputType>()
  let knownOutputType: OutputType | undefined

  function updateOutputType(outputType: OutputType): void {
    const hasChanged = knownOutputType !== undefined && outputType !== knownOutputType
    knownOutputType = outputType
    if (hasChanged) changes.emit(outputType)
  }

  function refreshOutputType(): void {
    void getOutputType().then(updateOutputType)
  }

  // react-native-audio-api emits `routeChange` only on iOS; the local module exists only on Android.
  AudioManager.addSystemEventListener("routeChange", refreshOutputType)
  audioRouteModule?.addListener(
    "onOutputsChange",
    // Android still lists the headphones when it announces that sound is moving to the speaker.
    ({ isBecomingNoisy }) => (isBecomingNoisy ? updateOutputType("speaker") : refreshOutputType())
  )
  refreshOutputType()

  return { getOutputType, subscribe: changes.subscribe }
}
