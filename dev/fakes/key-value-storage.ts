import type { KeyValueStorage } from "@/services/key-value-storage"

import { createWriteFailures, type WriteFailureControls } from "./write-failures"

export interface FakeKeyValueStorage extends KeyValueStorage, WriteFailureControls {
  /** The stored values by key. A test can read and modify them directly. */
  items: Map<string, string>
}

export function createFakeKeyValueStorage(
  initialItems: Record<string, string> = {}
): FakeKeyValueStorage {
  const items = new Map(Object.entries(initialItems))
  const { registerWrite, ...failureControls } = createWriteFailures()

  return {
    ...failureControls,
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      registerWrite(key)
      items.set(key, value)
    },
    removeItem: async (key) => {
      registerWrite(key)
      items.delete(key)
    },
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null] as const),
  }
}
