import { once } from "es-toolkit/function"
import { Asset } from "expo-asset"
import { getDocumentAsync } from "expo-document-picker"
import { File, Paths } from "expo-file-system"
import { clearInitialURL } from "expo-linking"
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing"

import { contentMetadataModule } from "../../../modules/content-metadata"
import type { IncomingFile, IncomingFiles } from "../incoming-files"
import { isFileUrl, SHARE_URL } from "./system-urls"

/** expo-file-system can read a content URI only as a whole, so a larger file is never read. */
const MAX_READABLE_BYTE_COUNT = 64 * 1024 * 1024

/** iOS copies an opened file into Documents/Inbox and a picked one into tmp/<bundle id>-Inbox. */
const INBOX_PATH_PATTERN = /^(Documents\/|tmp\/[^/]+-)Inbox\/[^/]+$/

function isInboxCopy(uri: string): boolean {
  // `uri` can have a "/private" prefix that the container's path lacks.
  const containerPath = Paths.document.parentDirectory.uri.replace("file://", "")
  const [, relativePath = ""] = uri.split(containerPath)
  return INBOX_PATH_PATTERN.test(decodeURIComponent(relativePath))
}

/** Wraps the file at `uri`, whose content is read at most once. An inbox copy is then deleted. */
function openFile(uri: string, displayName?: string | null): IncomingFile {
  const file = new File(uri)
  const { size } = file

  const readContent = once(async () => {
    try {
      if (size > MAX_READABLE_BYTE_COUNT) {
        throw new RangeError(`size must be at most ${MAX_READABLE_BYTE_COUNT}, received ${size}`)
      }
      return await file.bytes()
    } finally {
      if (isInboxCopy(uri) && file.exists) file.delete()
    }
  })

  return {
    name: displayName ?? file.name,
    // A document provider that does not know the size reports 0.
    sizeBytes: size > 0 ? size : undefined,
    readBytes: async (maxByteCount) => (await readContent()).subarray(0, maxByteCount),
  }
}

async function openReceivedFile(uri: string): Promise<IncomingFile> {
  const file = openFile(uri, await contentMetadataModule?.getDisplayName(uri))
  // iOS purges tmp but not Documents/Inbox, so that copy is consumed even if the caller never reads
  // it. A failure here is reported by the caller's own read.
  if (isInboxCopy(uri)) await Promise.allSettled([file.readBytes(0)])
  return file
}

function consumeSharedUris(): string[] {
  // `shareType` is not checked, because a text/xml file has the type "text".
  const uris = getSharedPayloads().map((payload) => payload.value)
  clearSharedPayloads()
  return uris
}

export function createNativeIncomingFiles(): IncomingFiles {
  return {
    pickFiles: async () => {
      // Other apps declare conflicting types for MusicXML, so a filter would hide valid files.
      const { assets } = await getDocumentAsync({
        type: "*/*",
        multiple: true,
        copyToCacheDirectory: false,
      })
      return (assets ?? []).map(({ uri, name }) => openFile(uri, name))
    },
    receiveFiles: async (url) => {
      clearInitialURL()
      const uris = url.startsWith(SHARE_URL) ? consumeSharedUris() : [url]
      // Any app can send a URL, and a web address is never requested.
      return Promise.all(uris.filter(isFileUrl).map(openReceivedFile))
    },
    openAsset: async (assetModule) => {
      const { localUri, name, type } = await Asset.fromModule(assetModule).downloadAsync()
      if (localUri === null) throw new Error(`Asset "${name}" has no localUri`)
      return openFile(localUri, `${name}.${type}`)
    },
  }
}
