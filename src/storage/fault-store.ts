import { createStore } from "zustand/vanilla"

import { defineSingleton } from "@/services/singleton"

interface StorageFaultState {
  /** The keys whose values failed their format check since the app started. */
  unreadableKeys: string[]
  lastWriteFailure: { error: unknown } | undefined
  reportUnreadableKey: (key: string) => void
  /** The rejection handler for a write that has no screen of its own to show the failure. */
  reportWriteFailure: (error: unknown) => void
}

/** Storage faults, which the root layout shows to the user. */
export const getStorageFaultStore = defineSingleton(() =>
  createStore<StorageFaultState>()((set, get) => ({
    unreadableKeys: [],
    lastWriteFailure: undefined,
    reportUnreadableKey: (key) => {
      const { unreadableKeys } = get()
      if (!unreadableKeys.includes(key)) set({ unreadableKeys: [...unreadableKeys, key] })
    },
    reportWriteFailure: (error) => set({ lastWriteFailure: { error } }),
  }))
)
