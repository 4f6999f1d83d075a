import { createStore, type StoreApi } from "zustand"

import { loadSwitches, saveSwitches, type Switches } from "./switches"

export interface SharedCard {
  dataUrl: string
  widthPx: number
  heightPx: number
}

/** The state of the simulated phone. The stand-ins read and write it, and the panel shows it. */
export interface PreviewState {
  switches: Switches
  isDoNotDisturbOn: boolean
  /** The last system screen that the app opened, such as "app_settings". */
  lastSystemScreen: string | undefined
  lastSharedCard: SharedCard | undefined
}

export type PreviewStore = StoreApi<PreviewState>

export function createPreviewStore(): PreviewStore {
  const switches = loadSwitches()
  saveSwitches(switches)
  return createStore<PreviewState>(() => ({
    switches,
    isDoNotDisturbOn: false,
    lastSystemScreen: undefined,
    lastSharedCard: undefined,
  }))
}

export function updateSwitches(store: PreviewStore, changes: Partial<Switches>): void {
  const switches = { ...store.getState().switches, ...changes }
  saveSwitches(switches)
  store.setState({ switches })
}

export function subscribeToSwitch(
  store: PreviewStore,
  name: keyof Switches,
  listener: () => void
): () => void {
  return store.subscribe((state, previousState) => {
    if (state.switches[name] !== previousState.switches[name]) listener()
  })
}
