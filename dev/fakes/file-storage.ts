import type { FileStorage } from "@/services/file-storage"

import { filterDescendantPaths, listChildNames } from "./file-paths"
import { createWriteFailures, type WriteFailureControls } from "./write-failures"

export interface FakeFileStorage extends FileStorage, WriteFailureControls {
  /** The stored content by path. A test can read and modify it directly. */
  files: Map<string, Uint8Array>
}

export function createFakeFileStorage(): FakeFileStorage {
  const files = new Map<string, Uint8Array>()
  const { registerWrite, ...failureControls } = createWriteFailures()

  return {
    ...failureControls,
    files,
    readBytes: async (path) => files.get(path)?.slice(),
    readText: async (path) => {
      const bytes = files.get(path)
      return bytes && new TextDecoder().decode(bytes)
    },
    writeFile: async (path, content) => {
      registerWrite(path)
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content
      files.set(path, new Uint8Array(bytes))
    },
    listDirectory: async (path) => listChildNames([...files.keys()], path),
    deleteDirectory: async (path) => {
      registerWrite(path)
      for (const filePath of filterDescendantPaths([...files.keys()], path)) files.delete(filePath)
    },
  }
}
