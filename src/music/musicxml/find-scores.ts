import type { PartInfo } from "../notation/notation"
import { isZip, listZipEntries, MAX_ENTRY_COUNT, type ZipEntry } from "./archive/zip-directory"
import { extractEntry, extractEntryPrefix } from "./archive/zip-extraction"
import { type Checkpoint, createCheckpoint, type TaskOptions } from "./checkpoint"
import { type InputFile, openScoreDocument, type ScoreDocument } from "./document/score-document"
import { isXml } from "./document/xml-text"
import { ImportError, type ImportErrorCode } from "./import-error"
import { readOriginalTempo } from "./parse-score"

export const MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024

const MAX_ARCHIVE_DEPTH = 3
/** Every score found is held in memory until the user has chosen. */
const MAX_TOTAL_EXTRACTED_BYTE_COUNT = 200 * 1024 * 1024
const METADATA_PATH_PATTERN = /(^|\/)(__MACOSX\/|\._)/
const SCORE_EXTENSION_PATTERN = /\.(musicxml|mxl)$/i
const CANDIDATE_EXTENSION_PATTERN = /\.(musicxml|mxl|xml|zip)$/i
const EXTENSION_PATTERN = /\.\w+$/
/** Bytes that are not UTF-8, or only an extension: a Shift_JIS name can end in the byte of "\". */
const UNREADABLE_NAME_PATTERN = /\ufffd|^\.\w+$/

interface ScoreHeader {
  title: string
  composer?: string
  measureCount: number
  /** Equal to the parsed score's TempoMap.originalBpm. */
  tempoBpm: number
  parts: PartInfo[]
}

/** `bytes` is the score's own original file: the .mxl or XML, not a zip around it. */
export interface FoundScore extends InputFile {
  kind: "score"
  header: ScoreHeader
  /** Saves parseScore from opening the file again. Not kept for a zip's scores, to bound memory. */
  document?: ScoreDocument
}

export interface RejectedFile {
  kind: "error"
  fileName: string
  code: ImportErrorCode
}

type SearchResult = FoundScore | RejectedFile

interface Search {
  runCheckpoint: Checkpoint
  entryCount: number
  extractedByteCount: number
}

/**
 * Lists the scores in `file`, recognised by content, without parsing their measures. The result is
 * never empty, and bad input is a RejectedFile in it rather than a rejection.
 */
export async function findScores(file: InputFile, options: TaskOptions): Promise<SearchResult[]> {
  const { fileName } = file
  if (file.bytes.length > MAX_FILE_BYTE_COUNT)
    return [{ kind: "error", fileName, code: "file_too_large" }]
  const search = { runCheckpoint: createCheckpoint(options), entryCount: 0, extractedByteCount: 0 }
  const results = await catchImportError(fileName, () => searchFile(file, 0, search))
  if (results.length > 0) return results
  return [{ kind: "error", fileName, code: isZip(file.bytes) ? "no_musicxml" : "invalid_musicxml" }]
}

/** `depth` is the number of archives around `file`. */
async function searchFile(file: InputFile, depth: number, search: Search): Promise<SearchResult[]> {
  if (isZip(file.bytes) && depth >= MAX_ARCHIVE_DEPTH) {
    throw new ImportError("file_too_large", `archives are nested over ${MAX_ARCHIVE_DEPTH} deep`)
  }
  const document = await openScoreDocument(file, search.runCheckpoint)
  if (document !== undefined) {
    const header = await readHeader(document, search.runCheckpoint)
    return [
      {
        kind: "score",
        fileName: file.fileName,
        bytes: file.bytes,
        header,
        document: depth === 0 ? document : undefined,
      },
    ]
  }
  if (isZip(file.bytes)) return searchArchive(file, depth, search)
  if (!SCORE_EXTENSION_PATTERN.test(file.fileName)) return []
  throw new ImportError("invalid_musicxml", `${file.fileName} has no score root element`)
}

async function searchArchive(
  archive: InputFile,
  depth: number,
  search: Search
): Promise<SearchResult[]> {
  const entries = listZipEntries(archive.bytes).filter(
    (entry) => !METADATA_PATH_PATTERN.test(entry.path)
  )
  search.entryCount += entries.length
  if (search.entryCount > MAX_ENTRY_COUNT) {
    throw new ImportError("file_too_large", `nested archives hold over ${MAX_ENTRY_COUNT} entries`)
  }
  if (entries.length > 0 && entries.every((entry) => entry.isEncrypted)) {
    throw new ImportError("invalid_archive", "archive is encrypted")
  }
  const results: SearchResult[] = []
  for (const [entryIndex, entry] of entries.entries()) {
    await search.runCheckpoint(depth === 0 ? entryIndex / entries.length : undefined)
    const fileName = getEntryFileName(entry, entryIndex, archive.fileName)
    const entryResults = await catchImportError(fileName, async () => {
      if (!isCandidate(entry)) return []
      return searchFile(
        { fileName, bytes: await extractWithinLimit(entry, search) },
        depth + 1,
        search
      )
    })
    results.push(...entryResults)
  }
  return results
}

/** Windows writes names in a code page that the zip does not state. The archive's name replaces them. */
function getEntryFileName({ path }: ZipEntry, entryIndex: number, archiveName: string): string {
  const fileName = path.slice(path.lastIndexOf("/") + 1)
  if (!UNREADABLE_NAME_PATTERN.test(fileName)) return fileName
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? ""
  return `${archiveName.replace(EXTENSION_PATTERN, "")} ${entryIndex + 1}${extension}`
}

/** Excludes PDFs and recordings without inflating them. */
function isCandidate(entry: ZipEntry): boolean {
  if (CANDIDATE_EXTENSION_PATTERN.test(entry.path)) return true
  const prefix = extractEntryPrefix(entry)
  return isZip(prefix) || isXml(prefix)
}

async function extractWithinLimit(entry: ZipEntry, search: Search): Promise<Uint8Array> {
  if (search.extractedByteCount + entry.declaredByteCount > MAX_TOTAL_EXTRACTED_BYTE_COUNT) {
    throw new ImportError(
      "file_too_large",
      `entries expand past ${MAX_TOTAL_EXTRACTED_BYTE_COUNT} bytes in total`
    )
  }
  const bytes = await extractEntry(entry, search.runCheckpoint)
  search.extractedByteCount += bytes.length
  return bytes
}

async function readHeader(
  document: ScoreDocument,
  runCheckpoint: Checkpoint
): Promise<ScoreHeader> {
  return {
    title: document.title,
    composer: document.composer,
    measureCount: document.measureNumbers.length,
    tempoBpm: await readOriginalTempo(document, runCheckpoint),
    parts: document.parts.map((part) => part.info),
  }
}

async function catchImportError(
  fileName: string,
  operation: () => Promise<SearchResult[]>
): Promise<SearchResult[]> {
  try {
    return await operation()
  } catch (error) {
    if (error instanceof ImportError) return [{ kind: "error", fileName, code: error.code }]
    throw error
  }
}
