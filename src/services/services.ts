import type { AppLifecycle } from "./app-lifecycle"
import type { AudioOutput } from "./audio-output"
import type { AudioRoute } from "./audio-route"
import type { CardSharing } from "./card-sharing"
import type { Clock } from "./clock"
import type { Device } from "./device"
import type { EnsembleSocket } from "./ensemble-socket"
import type { FileStorage } from "./file-storage"
import type { FocusMode } from "./focus-mode"
import type { IncomingFiles } from "./incoming-files"
import type { KeyValueStorage } from "./key-value-storage"
import type { LayoutDirectionService } from "./layout-direction"
import type { Microphone } from "./microphone"
import type { QrScanner } from "./qr-scanner"

/** Every device capability that the app uses. The entry point passes one set to `AppRoot`. */
export interface Services {
  appLifecycle: AppLifecycle
  audioOutput: AudioOutput
  audioRoute: AudioRoute
  cardSharing: CardSharing
  clock: Clock
  device: Device
  ensembleSocket: EnsembleSocket
  fileStorage: FileStorage
  focusMode: FocusMode
  incomingFiles: IncomingFiles
  keyValueStorage: KeyValueStorage
  layoutDirection: LayoutDirectionService
  microphone: Microphone
  qrScanner: QrScanner
}
