import { router } from "expo-router"

import { getImportPath } from "@/services/native/system-urls"

import { PREVIEW_ACTIONS, type PreviewAction } from "./actions"
import type { PreviewServices } from "./services/services"
import { type PreviewState, type PreviewStore, updateSwitches } from "./store"
import { getLaunchParameters, type Switches } from "./switches"

const REINSTALL_KEY = "preview:reinstall"

/** Controls the simulated phone. The panel and Playwright reach it as `window.preview`. */
export interface PreviewController {
  getState: () => PreviewState
  subscribe: (listener: () => void) => () => void
  setSwitches: (changes: Partial<Switches>) => void
  /** Delivers `files` as another app's share does. */
  shareFiles: (files: File[]) => void
  /** Closes every screen above the tabs and opens `path`, without a restart. */
  openLink: (path: string) => void
  actions: readonly PreviewAction[]
  runAction: (name: string, value?: string) => Promise<string | void>
  /** Takes the audio session away from the app, as an incoming call does. */
  interruptAudio: () => void
  restartApp: () => void
  /** Deletes everything that the app has stored and restarts it. */
  reinstallApp: () => Promise<void>
}

declare global {
  interface Window {
    preview: PreviewController
  }
}

function restartApp(): void {
  location.replace("/")
}

export function createPreviewController(
  store: PreviewStore,
  services: PreviewServices
): PreviewController {
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    setSwitches: (changes) => {
      updateSwitches(store, changes)
      if ("microphone" in changes || "camera" in changes) services.appLifecycle.emitAppSwitch()
      // These are constant on a phone, so the app reads them once.
      if ("os" in changes || "ensembleUrl" in changes) location.reload()
    },
    shareFiles: (files) =>
      router.navigate(getImportPath(services.incomingFiles.registerShare(files))),
    openLink: (path) => {
      if (router.canDismiss()) router.dismissAll()
      router.navigate(path)
    },
    actions: PREVIEW_ACTIONS,
    runAction: async (name, value) => {
      const action = PREVIEW_ACTIONS.find((candidate) => candidate.name === name)
      if (action === undefined) throw new RangeError(`No preview action has the name "${name}"`)
      const resultText = await action.run(services, value)
      if (action.isRestartRequired) location.reload()
      return resultText
    },
    interruptAudio: services.audioOutput.emitInterruption,
    restartApp,
    reinstallApp: async () => {
      await services.fileStorage.deleteAllFiles()
      // The app also writes when its page is hidden, so the values are deleted at the next start.
      localStorage.setItem(REINSTALL_KEY, "pending")
      restartApp()
    },
  }
}

/** Runs each action whose name is among the launch parameters. */
export async function runLaunchActions(services: PreviewServices): Promise<void> {
  const parameters = getLaunchParameters()
  for (const action of PREVIEW_ACTIONS) {
    const value = parameters.get(action.name)
    if (value !== null) await action.run(services, value)
  }
}

/** Deletes the stored values when `reinstallApp` caused this start. */
export function completeReinstall(): void {
  if (localStorage.getItem(REINSTALL_KEY) !== null) localStorage.clear()
}
