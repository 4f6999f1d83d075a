import { readFileSync } from "node:fs"
import { basename } from "node:path"

import type { IncomingFile, IncomingFiles } from "@/services/incoming-files"

export interface FakeIncomingFiles extends IncomingFiles {
  /** Sets the result of the next `pickFiles` call. Without one, the user cancels. */
  setPickedFiles: (files: IncomingFile[]) => void
  /** Sets the result of the next `receiveFiles(url)` call. As on a phone, it is delivered once. */
  setReceivedFiles: (url: string, files: IncomingFile[]) => void
}

/** Creates an in-memory file. Text `content` is encoded as UTF-8. */
export function createFakeIncomingFile(name: string, content: Uint8Array | string): IncomingFile {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (maxByteCount) => new Uint8Array(bytes.subarray(0, maxByteCount)),
  }
}

export function createFakeIncomingFiles(): FakeIncomingFiles {
  const receivedFilesByUrl = new Map<string, IncomingFile[]>()
  let pickedFiles: IncomingFile[] = []

  return {
    pickFiles: async () => {
      const files = pickedFiles
      pickedFiles = []
      return files
    },
    receiveFiles: async (url) => {
      const files = receivedFilesByUrl.get(url) ?? []
      receivedFilesByUrl.delete(url)
      return files
    },
    openAsset: async (asset) => {
      if (typeof asset !== "string") {
        throw new TypeError(`asset must be a file path, received ${JSON.stringify(asset)}`)
      }
      return createFakeIncomingFile(basename(asset), readFileSync(asset))
    },
    setPickedFiles: (files) => {
      pickedFiles = files
    },
    setReceivedFiles: (url, files) => {
      receivedFilesByUrl.set(url, files)
    },
  }
}
