import type { KeyValueStorage } from "@/services/key-value-storage"

/** Stores each value in localStorage under the app's own key. */
export function createPreviewKeyValueStorage(): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
    getAllKeys: async () => Object.keys(localStorage).filter((key) => !key.startsWith("preview:")),
    multiGet: async (keys) => keys.map((key) => [key, localStorage.getItem(key)] as const),
  }
}
