import { clear, createStore, delMany, get, keys, set } from "idb-keyval"

import type { FileStorage } from "@/services/file-storage"
import { filterDescendantPaths, listChildNames } from "@dev/fakes/file-paths"

export interface PreviewFileStorage extends FileStorage {
  deleteAllFiles: () => Promise<void>
}

/** Stores each file's bytes in IndexedDB under its path. */
export function createPreviewFileStorage(): PreviewFileStorage {
  const database = createStore("sordino-preview", "files")

  return {
    readBytes: (path) => get<Uint8Array>(path, database),
    readText: async (path) => {
      const bytes = await get<Uint8Array>(path, database)
      return bytes && new TextDecoder().decode(bytes)
    },
    writeFile: (path, content) => {
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content
      return set(path, bytes, database)
    },
    listDirectory: async (path) => listChildNames(await keys<string>(database), path),
    deleteDirectory: async (path) =>
      delMany(filterDescendantPaths(await keys<string>(database), path), database),
    deleteAllFiles: () => clear(database),
  }
}
