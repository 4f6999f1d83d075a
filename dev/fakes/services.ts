import { createSystemClock } from "@/services/clock"
import type { Services } from "@/services/services"

import { createFakeAppLifecycle, type FakeAppLifecycle } from "./app-lifecycle"
import { createFakeAudioOutput, type FakeAudioOutput } from "./audio-output"
import { createFakeAudioRoute, type FakeAudioRoute } from "./audio-route"
import { createFakeCardSharing, type FakeCardSharing } from "./card-sharing"
import { createFakeDevice, type FakeDevice } from "./device"
import {
  createFakeEnsembleServer,
  createFakeEnsembleSocket,
  type FakeEnsembleSocket,
} from "./ensemble-socket"
import { createFakeFileStorage, type FakeFileStorage } from "./file-storage"
import { createFakeFocusMode, type FakeFocusMode } from "./focus-mode"
import { createFakeIncomingFiles, type FakeIncomingFiles } from "./incoming-files"
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from "./key-value-storage"
import { createFakeLayoutDirection, type FakeLayoutDirection } from "./layout-direction"
import { createFakeMicrophone, type FakeMicrophone } from "./microphone"
import { createFakeQrScanner, type FakeQrScanner } from "./qr-scanner"

export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle
  audioOutput: FakeAudioOutput
  audioRoute: FakeAudioRoute
  cardSharing: FakeCardSharing
  device: FakeDevice
  ensembleSocket: FakeEnsembleSocket
  fileStorage: FakeFileStorage
  focusMode: FakeFocusMode
  incomingFiles: FakeIncomingFiles
  keyValueStorage: FakeKeyValueStorage
  layoutDirection: FakeLayoutDirection
  microphone: FakeMicrophone
  qrScanner: FakeQrScanner
}

/**
 * Creates the services of an iPhone with wired headphones, every permission and empty storage.
 * The default clock is the system's, which Jest's fake timers drive. To simulate a restart, pass
 * the previous `keyValueStorage` and `fileStorage` in `overrides`.
 */
export function createFakeServices(overrides?: Partial<FakeServices>): FakeServices
export function createFakeServices<Overrides extends Partial<Services>>(
  overrides: Overrides
): Omit<FakeServices, keyof Overrides> & Overrides & Services
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  const clock = overrides.clock ?? createSystemClock()

  return {
    appLifecycle: createFakeAppLifecycle(),
    audioOutput: createFakeAudioOutput(clock),
    audioRoute: createFakeAudioRoute(),
    cardSharing: createFakeCardSharing(),
    clock,
    device: createFakeDevice(),
    ensembleSocket: createFakeEnsembleSocket(createFakeEnsembleServer(clock)),
    fileStorage: createFakeFileStorage(),
    focusMode: createFakeFocusMode(),
    incomingFiles: createFakeIncomingFiles(),
    keyValueStorage: createFakeKeyValueStorage(),
    layoutDirection: createFakeLayoutDirection(),
    microphone: createFakeMicrophone(),
    qrScanner: createFakeQrScanner(),
    ...overrides,
  }
}
