import { buf as updateCrc32 } from "crc-32"
import { Inflate } from "fflate"

import type { Checkpoint } from "../checkpoint"
import { callWithErrorCode, ImportError } from "../import-error"
import type { ZipEntry } from "./zip-directory"

const MAX_EXPANDED_BYTE_COUNT = 50 * 1024 * 1024
const STORED_METHOD = 0
const DEFLATE_METHOD = 8
/** MusicXML deflates up to about 100 to 1, so one step yields at most about 100 KB of it. */
const INPUT_STEP_BYTE_COUNT = 1024
const CRC_STEP_BYTE_COUNT = 64 * 1024

/** Returns the verified content of `entry`. Memory never grows past its declared size. */
export async function extractEntry(
  entry: ZipEntry,
  runCheckpoint: Checkpoint
): Promise<Uint8Array> {
  assertExpandedSize(entry, entry.declaredByteCount)
  const content = new Uint8Array(entry.declaredByteCount)
  let byteCount = 0
  for (const { chunk, inputProgress } of inflateChunks(entry)) {
    if (byteCount + chunk.length <= content.length) {
      content.set(chunk, byteCount)
    } else {
      // The entry is already invalid. Extrapolation tells a bomb from damage without inflating it.
      assertExpandedSize(entry, (byteCount + chunk.length) / inputProgress)
    }
    byteCount += chunk.length
    await runCheckpoint()
  }
  if (
    byteCount !== content.length ||
    (await calculateCrc32(content, runCheckpoint)) !== entry.crc32
  ) {
    throw new ImportError("invalid_archive", `size or CRC-32 mismatch in ${entry.path}`)
  }
  return content
}

/** Takes almost as long as inflating, so it runs only once the size is known to be right. */
async function calculateCrc32(content: Uint8Array, runCheckpoint: Checkpoint): Promise<number> {
  let crc32 = 0
  for (let offset = 0; offset < content.length; offset += CRC_STEP_BYTE_COUNT) {
    crc32 = updateCrc32(content.subarray(offset, offset + CRC_STEP_BYTE_COUNT), crc32)
    await runCheckpoint()
  }
  return crc32
}

/** Returns the first bytes of `entry`, unverified: enough to recognise its format. */
export function extractEntryPrefix(entry: ZipEntry): Uint8Array {
  for (const { chunk } of inflateChunks(entry)) {
    if (chunk.length > 0) return chunk
  }
  return new Uint8Array()
}

function* inflateChunks(entry: ZipEntry): Generator<{ chunk: Uint8Array; inputProgress: number }> {
  const { path, compressedBytes, compressionMethod } = entry
  if (entry.isEncrypted) throw new ImportError("invalid_archive", `${path} is encrypted`)
  if (compressionMethod !== STORED_METHOD && compressionMethod !== DEFLATE_METHOD) {
    throw new ImportError("invalid_archive", `${path} uses compression method ${compressionMethod}`)
  }
  let chunk: Uint8Array
  const inflater = new Inflate((output) => {
    chunk = output
  })
  for (let offset = 0; offset < compressedBytes.length; offset += INPUT_STEP_BYTE_COUNT) {
    const input = compressedBytes.subarray(offset, offset + INPUT_STEP_BYTE_COUNT)
    const inputProgress = (offset + input.length) / compressedBytes.length
    chunk = input
    if (compressionMethod === DEFLATE_METHOD) {
      callWithErrorCode("invalid_archive", () => inflater.push(input, inputProgress === 1))
    }
    yield { chunk, inputProgress }
  }
}

function assertExpandedSize(entry: ZipEntry, byteCount: number): void {
  if (byteCount > MAX_EXPANDED_BYTE_COUNT) {
    throw new ImportError(
      "file_too_large",
      `${entry.path} expands past ${MAX_EXPANDED_BYTE_COUNT} bytes`
    )
  }
}
