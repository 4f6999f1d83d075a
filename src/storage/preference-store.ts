import { createStore, type StoreApi } from "zustand/vanilla"

import type { Services } from "@/services/services"

import { getStorageFaultStore } from "./fault-store"
import type { StoredFormat } from "./stored-format"
import { createTable } from "./table"

const RECORD_ID = "current"

/** A zustand store whose whole state is one stored value. */
export interface PreferenceStore<Values> extends Omit<StoreApi<Values>, "setState"> {
  /** Replaces the defaults with the stored values. `startApp` awaits it before any screen shows. */
  loadValues: () => Promise<void>
  /** Applies `changes` at once and saves them. A failed save is reported to the user. */
  updateValues: (changes: Partial<Values>) => void
  /** Resolves when every save that has been started has ended. */
  waitUntilSaved: () => Promise<void>
}

export function createPreferenceStore<Values extends object>(
  services: Services,
  format: StoredFormat<Values>,
  defaultValues: Values
): PreferenceStore<Values> {
  const table = createTable(services, format)
  const { setState, ...store } = createStore<Values>()(() => defaultValues)
  const { reportWriteFailure } = getStorageFaultStore(services).getState()
  let lastSave = Promise.resolve()

  return {
    ...store,
    loadValues: async () => setState((await table.readValue(RECORD_ID)) ?? defaultValues),
    updateValues: (changes) => {
      setState(changes)
      lastSave = table.updateValue(RECORD_ID, store.getState).catch(reportWriteFailure)
    },
    waitUntilSaved: () => lastSave,
  }
}
