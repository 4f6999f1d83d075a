import { strFromU8 } from "fflate"

import { callWithErrorCode, ImportError } from "../import-error"

// fflate's own zip readers do not fit: unzipSync blocks and silently truncates an entry whose size
// is understated, and Unzip scans for signatures, so it misreads an .mxl inside a streamed zip.

export interface ZipEntry {
  path: string
  isEncrypted: boolean
  compressionMethod: number
  crc32: number
  declaredByteCount: number
  compressedBytes: Uint8Array
}

export const MAX_ENTRY_COUNT = 1000

const CENTRAL_HEADER_SIGNATURE = 0x02014b50
const END_RECORD_SIGNATURE = 0x06054b50
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50
const ZIP64_EXTRA_FIELD_ID = 1
const ZIP64_SENTINEL = 0xffffffff
const LOCAL_HEADER_LENGTH = 30
const CENTRAL_HEADER_LENGTH = 46
const END_RECORD_LENGTH = 22
const ZIP64_LOCATOR_LENGTH = 20
const MAX_COMMENT_LENGTH = 0xffff
const ZIP64_VALUE_LENGTH = 8
const ENCRYPTED_FLAG = 1

// The byte offsets of the fields in each record, from PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.
const LOCAL_HEADER = { pathLength: 26, extraLength: 28 }
const CENTRAL_HEADER = {
  flags: 8,
  compressionMethod: 10,
  crc32: 16,
  compressedSize: 20,
  uncompressedSize: 24,
  pathLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
}
const END_RECORD = { entryCount: 10, directoryOffset: 16 }
const ZIP64_LOCATOR = { endRecordOffset: 8 }
const ZIP64_END_RECORD = { entryCount: 32, directoryOffset: 48 }
const EXTRA_FIELD = { dataLength: 2, data: 4 }

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] <= 7
}

/** Lists the files of a zip from its central directory, without inflating any. */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  const directory = callWithErrorCode("invalid_archive", () => findDirectory(view))
  if (directory.entryCount > MAX_ENTRY_COUNT) {
    throw new ImportError(
      "file_too_large",
      `entryCount ${directory.entryCount} exceeds ${MAX_ENTRY_COUNT}`
    )
  }
  const entries: ZipEntry[] = []
  let offset = directory.offset
  for (let entryIndex = 0; entryIndex < directory.entryCount; entryIndex++) {
    const { entry, nextOffset } = callWithErrorCode("invalid_archive", () =>
      readEntry(bytes, view, offset)
    )
    if (!entry.path.endsWith("/")) entries.push(entry)
    offset = nextOffset
  }
  return entries
}

function findDirectory(view: DataView): { entryCount: number; offset: number } {
  const lastOffset = view.byteLength - END_RECORD_LENGTH
  let endOffset = lastOffset
  while (view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) {
    endOffset--
    if (lastOffset - endOffset > MAX_COMMENT_LENGTH) throw new Error("end record not found")
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR_LENGTH
  if (locatorOffset >= 0 && view.getUint32(locatorOffset, true) === ZIP64_LOCATOR_SIGNATURE) {
    const zip64Offset = getUint64(view, locatorOffset + ZIP64_LOCATOR.endRecordOffset)
    return {
      entryCount: getUint64(view, zip64Offset + ZIP64_END_RECORD.entryCount),
      offset: getUint64(view, zip64Offset + ZIP64_END_RECORD.directoryOffset),
    }
  }
  return {
    entryCount: view.getUint16(endOffset + END_RECORD.entryCount, true),
    offset: view.getUint32(endOffset + END_RECORD.directoryOffset, true),
  }
}

function readEntry(
  bytes: Uint8Array,
  view: DataView,
  offset: number
): { entry: ZipEntry; nextOffset: number } {
  if (view.getUint32(offset, true) !== CENTRAL_HEADER_SIGNATURE) {
    throw new Error(`no central header at offset ${offset}`)
  }
  const pathOffset = offset + CENTRAL_HEADER_LENGTH
  const extraOffset = pathOffset + view.getUint16(offset + CENTRAL_HEADER.pathLength, true)
  const commentOffset = extraOffset + view.getUint16(offset + CENTRAL_HEADER.extraLength, true)
  const { uncompressedSize, compressedSize, localHeaderOffset } = CENTRAL_HEADER
  const [declaredByteCount, compressedByteCount, localOffset] = resolveZip64Fields(
    view,
    extraOffset,
    [uncompressedSize, compressedSize, localHeaderOffset].map((fieldOffset) =>
      view.getUint32(offset + fieldOffset, true)
    )
  )
  const dataOffset =
    localOffset +
    LOCAL_HEADER_LENGTH +
    view.getUint16(localOffset + LOCAL_HEADER.pathLength, true) +
    view.getUint16(localOffset + LOCAL_HEADER.extraLength, true)
  return {
    entry: {
      path: strFromU8(bytes.subarray(pathOffset, extraOffset)).replaceAll("\\", "/"),
      isEncrypted: (view.getUint16(offset + CENTRAL_HEADER.flags, true) & ENCRYPTED_FLAG) !== 0,
      compressionMethod: view.getUint16(offset + CENTRAL_HEADER.compressionMethod, true),
      crc32: view.getInt32(offset + CENTRAL_HEADER.crc32, true),
      declaredByteCount,
      compressedBytes: bytes.subarray(dataOffset, dataOffset + compressedByteCount),
    },
    nextOffset: commentOffset + view.getUint16(offset + CENTRAL_HEADER.commentLength, true),
  }
}

/** Replaces each ZIP64_SENTINEL in `values` with the next number of the Zip64 extra field. */
function resolveZip64Fields(view: DataView, extraOffset: number, values: number[]): number[] {
  if (!values.includes(ZIP64_SENTINEL)) return values
  let fieldOffset = extraOffset
  while (view.getUint16(fieldOffset, true) !== ZIP64_EXTRA_FIELD_ID) {
    fieldOffset += EXTRA_FIELD.data + view.getUint16(fieldOffset + EXTRA_FIELD.dataLength, true)
  }
  let valueOffset = fieldOffset + EXTRA_FIELD.data
  return values.map((value) => {
    if (value !== ZIP64_SENTINEL) return value
    const zip64Value = getUint64(view, valueOffset)
    valueOffset += ZIP64_VALUE_LENGTH
    return zip64Value
  })
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
}
