import { createSystemClock } from "@/services/clock"
import type { Services } from "@/services/services"

import type { PreviewStore } from "../store"
import { createPreviewAppLifecycle, type PreviewAppLifecycle } from "./app-lifecycle"
import { type PreviewAudioOutput, createPreviewAudioOutput } from "./audio-output"
import { createPreviewAudioRoute } from "./audio-route"
import { createPreviewCardSharing } from "./card-sharing"
import { createPreviewDevice } from "./device"
import { createPreviewEnsembleSocket } from "./ensemble-socket"
import { createPreviewFileStorage, type PreviewFileStorage } from "./file-storage"
import { createPreviewFocusMode } from "./focus-mode"
import { createPreviewIncomingFiles, type PreviewIncomingFiles } from "./incoming-files"
import { createPreviewKeyValueStorage } from "./key-value-storage"
import { createPreviewLayoutDirection } from "./layout-direction"
import { createPreviewMicrophone } from "./microphone"
import { createPreviewQrScanner } from "./qr-scanner"

export interface PreviewServices extends Services {
  appLifecycle: PreviewAppLifecycle
  audioOutput: PreviewAudioOutput
  fileStorage: PreviewFileStorage
  incomingFiles: PreviewIncomingFiles
}

export function createPreviewServices(store: PreviewStore): PreviewServices {
  const services: PreviewServices = {
    appLifecycle: createPreviewAppLifecycle(),
    audioOutput: createPreviewAudioOutput(),
    audioRoute: createPreviewAudioRoute(store),
    cardSharing: createPreviewCardSharing(store),
    clock: createSystemClock(),
    device: createPreviewDevice(store),
    ensembleSocket: createPreviewEnsembleSocket(store),
    fileStorage: createPreviewFileStorage(),
    focusMode: createPreviewFocusMode(store),
    incomingFiles: createPreviewIncomingFiles(),
    keyValueStorage: createPreviewKeyValueStorage(),
    layoutDirection: createPreviewLayoutDirection(),
    microphone: createPreviewMicrophone(store, () => services),
    qrScanner: createPreviewQrScanner(store),
  }
  return services
}
