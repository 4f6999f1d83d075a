import AsyncStorage from "@react-native-async-storage/async-storage"

import { createSystemClock } from "../clock"
import type { Services } from "../services"
import { createNativeAppLifecycle } from "./app-lifecycle"
import { createNativeAudioServices } from "./audio-services"
import { createNativeCardSharing } from "./card-sharing"
import { createNativeDevice } from "./device"
import { getEnsembleServerUrl } from "./ensemble-server-url"
import { createEnsembleSocket } from "./ensemble-socket"
import { createNativeFileStorage } from "./file-storage"
import { createNativeFocusMode } from "./focus-mode"
import { createNativeIncomingFiles } from "./incoming-files"
import { createNativeLayoutDirection } from "./layout-direction"
import { createNativeQrScanner } from "./qr-scanner"

export function createNativeServices(): Services {
  return {
    ...createNativeAudioServices(),
    appLifecycle: createNativeAppLifecycle(),
    cardSharing: createNativeCardSharing(),
    clock: createSystemClock(),
    device: createNativeDevice(),
    ensembleSocket: createEnsembleSocket(getEnsembleServerUrl()),
    fileStorage: createNativeFileStorage(),
    focusMode: createNativeFocusMode(),
    incomingFiles: createNativeIncomingFiles(),
    keyValueStorage: AsyncStorage,
    layoutDirection: createNativeLayoutDirection(),
    qrScanner: createNativeQrScanner(),
  }
}
