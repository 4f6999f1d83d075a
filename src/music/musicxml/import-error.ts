export type ImportErrorCode =
  | "invalid_musicxml"
  | "no_musicxml"
  | "invalid_archive"
  | "file_too_large"

/** The file cannot be imported. Screens choose their text from `code`. */
export class ImportError extends Error {
  override readonly name = "ImportError"
  readonly code: ImportErrorCode

  constructor(code: ImportErrorCode, message: string) {
    super(message)
    this.code = code
  }
}

export class ImportCancelledError extends Error {
  override readonly name = "ImportCancelledError"
}

/** Runs a library call on file content, and reports its failure as an ImportError with `code`. */
export function callWithErrorCode<Result>(code: ImportErrorCode, operation: () => Result): Result {
  try {
    return operation()
  } catch (error) {
    throw new ImportError(code, String(error))
  }
}
