import { Directory, File, Paths } from "expo-file-system"

import type { FileStorage } from "../file-storage"

/** Writes are synchronous, so they can all use one temporary file. */
const TEMPORARY_FILE_NAME = "pending-write.tmp"

export function createNativeFileStorage(): FileStorage {
  return {
    readBytes: async (path) => {
      const file = new File(Paths.document, path)
      return file.exists ? file.bytes() : undefined
    },
    readText: async (path) => {
      const file = new File(Paths.document, path)
      return file.exists ? file.text() : undefined
    },
    writeFile: async (path, content) => {
      // File.write can be interrupted, whereas a move within one volume is a rename.
      const temporaryFile = new File(Paths.cache, TEMPORARY_FILE_NAME)
      temporaryFile.write(content)
      const file = new File(Paths.document, path)
      file.parentDirectory.create({ idempotent: true, intermediates: true })
      temporaryFile.moveSync(file, { overwrite: true })
    },
    listDirectory: async (path) => {
      const directory = new Directory(Paths.document, path)
      return directory.exists ? directory.list().map((entry) => entry.name) : []
    },
    deleteDirectory: async (path) => {
      const directory = new Directory(Paths.document, path)
      if (directory.exists) directory.delete()
    },
  }
}
