import { router } from "expo-router"

import { getImportPath } from "@/services/native/system-urls"

import { PREVIEW_ACTIONS } from "./actions"
import type { PreviewServices } from "./services/services"
import { type PreviewState, type PreviewStore, updateSwitches } from "./store"
import { getLaunchParameters, type Switches } from "./switches"

/** Controls the simulated phone. The panel and Playwright reach it as `window.preview`. */
export interface PreviewController {
  getState: () => PreviewState
  subscribe: (listener: () => void) => () => void
  setSwitches: (changes: Partial<Switches>) => void
  /** Delivers `files` as another app's share does. */
  shareFiles: (files: File[]) => void
  runAction: (name: string, value?: string) => Promise<void>
  restartApp: () => void
}

declare global {
  interface Window {
    preview: PreviewController
  }
}

export function createPreviewController(
  store: PreviewStore,
  services: PreviewServices
): PreviewController {
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    setSwitches: (changes) => updateSwitches(store, changes),
    shareFiles: (files) => router.navigate(getImportPath(services.incomingFiles.stageShare(files))),
    runAction: async (name, value) => {
      const action = PREVIEW_ACTIONS.find((candidate) => candidate.name === name)
      if (action === undefined) throw new RangeError(`No preview action has the name "${name}"`)
      await action.run(services, value)
      if (action.isRestartRequired) location.reload()
    },
    restartApp: () => location.replace("/"),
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
