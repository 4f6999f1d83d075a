import type { AssetModule } from "./asset-module"

/** A file from outside the library. Its size is known before any content is read. */
export interface IncomingFile {
  name: string
  /** Undefined when the sending app does not report it. */
  sizeBytes: number | undefined
  /** Reads the file from its start, up to `maxByteCount` bytes. */
  readBytes: (maxByteCount: number) => Promise<Uint8Array>
}

export interface IncomingFiles {
  /** Opens the system file picker. Resolves with no files when the user cancels. */
  pickFiles: () => Promise<IncomingFile[]>
  /** Resolves the files behind the `url` with which a share or an "open with" started the app. */
  receiveFiles: (url: string) => Promise<IncomingFile[]>
  openAsset: (asset: AssetModule) => Promise<IncomingFile>
}
