/** Private files. Paths are relative to the document directory and use "/". */
export interface FileStorage {
  /** Resolves with undefined when no file exists at `path`. */
  readBytes: (path: string) => Promise<Uint8Array | undefined>
  readText: (path: string) => Promise<string | undefined>
  /** Creates parent directories and never leaves partial content. Text is written as UTF-8. */
  writeFile: (path: string, content: Uint8Array | string) => Promise<void>
  /** Lists the names in the directory at `path`; a missing directory has none. */
  listDirectory: (path: string) => Promise<string[]>
  /** Deletes the directory at `path` with its content; a missing directory is not an error. */
  deleteDirectory: (path: string) => Promise<void>
}
