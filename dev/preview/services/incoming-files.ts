import { Asset } from "expo-asset"
import { nanoid } from "nanoid/non-secure"

import type { IncomingFile, IncomingFiles } from "@/services/incoming-files"

import { openFileDialog } from "../file-dialog"

export interface PreviewIncomingFiles extends IncomingFiles {
  /** Holds `files` as a pending share and returns the URL that `receiveFiles` resolves once. */
  registerShare: (files: File[]) => string
}

function wrapFile(file: File): IncomingFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    // A file from the panel belongs to another window, whose buffers fail `instanceof` checks here.
    readBytes: async (maxByteCount) =>
      new Uint8Array(await new Blob([file.slice(0, maxByteCount)]).arrayBuffer()),
  }
}

export function createPreviewIncomingFiles(): PreviewIncomingFiles {
  const sharedFilesByUrl = new Map<string, File[]>()

  return {
    pickFiles: async () => (await openFileDialog()).map(wrapFile),
    receiveFiles: async (url) => {
      const files = sharedFilesByUrl.get(url) ?? []
      sharedFilesByUrl.delete(url)
      return files.map(wrapFile)
    },
    openAsset: async (assetModule) => {
      const { uri } = Asset.fromModule(assetModule)
      const response = await fetch(uri)
      if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`)
      const path = decodeURIComponent(uri)
      return wrapFile(new File([await response.blob()], path.slice(path.lastIndexOf("/") + 1)))
    },
    registerShare: (files) => {
      const url = `sordino://expo-sharing/${nanoid()}`
      sharedFilesByUrl.set(url, files)
      return url
    },
  }
}
