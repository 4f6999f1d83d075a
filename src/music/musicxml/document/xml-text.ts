import { TextDecoder } from "@exodus/bytes/encoding.js"
import { getEncoding } from "encoding-sniffer/sniffer"
import { escape } from "es-toolkit/string"

import type { Checkpoint } from "../checkpoint"
import { callWithErrorCode, ImportError } from "../import-error"
import { expandDoctypeEntities } from "./doctype-entities"

const DECODE_STEP_BYTE_COUNT = 64 * 1024
const SIGNATURE_BYTE_COUNT = 256
const CDATA_START = "<![CDATA["
const SECTION_TERMINATORS: Record<string, string> = {
  "<!--": "-->",
  "<?": "?>",
  [CDATA_START]: "]]>",
}

/** Whether `bytes` start with a tag, or with nothing but whitespace, in any encoding. */
export function isXml(bytes: Uint8Array): boolean {
  const signature = createDecoder(bytes).decode(bytes.subarray(0, SIGNATURE_BYTE_COUNT))
  return /^\s*(<|$)/.test(signature)
}

/** Returns the document as text in which a search for a tag finds only real ones. */
export async function decodeXml(bytes: Uint8Array, runCheckpoint: Checkpoint): Promise<string> {
  const decoder = createDecoder(bytes)
  const pieces: string[] = []
  for (let offset = 0; offset < bytes.length; offset += DECODE_STEP_BYTE_COUNT) {
    pieces.push(
      decoder.decode(bytes.subarray(offset, offset + DECODE_STEP_BYTE_COUNT), { stream: true })
    )
    await runCheckpoint()
  }
  return expandDoctypeEntities(await resolveSections(pieces.join(""), runCheckpoint))
}

/** Returns the markup inside the first element called `name`, or "" when there is none. */
export function findElementContent(xml: string, name: string): string {
  const startIndex = xml.indexOf(`<${name}`)
  const endIndex = xml.indexOf(`</${name}`)
  return startIndex === -1 || endIndex === -1
    ? ""
    : xml.slice(xml.indexOf(">", startIndex) + 1, endIndex)
}

function createDecoder(bytes: Uint8Array): InstanceType<typeof TextDecoder> {
  return callWithErrorCode(
    "invalid_musicxml",
    () => new TextDecoder(getEncoding(bytes, { defaultEncoding: "utf-8" }))
  )
}

/** Removes comments and processing instructions, and rewrites CDATA sections as escaped text. */
async function resolveSections(xml: string, runCheckpoint: Checkpoint): Promise<string> {
  const sectionPattern = /<(?:!--|!\[CDATA\[|\?(?!xml\s))/g
  const pieces: string[] = []
  let pieceStartIndex = 0
  await runCheckpoint()
  for (let match = sectionPattern.exec(xml); match; match = sectionPattern.exec(xml)) {
    const terminator = SECTION_TERMINATORS[match[0]]
    const endIndex = xml.indexOf(terminator, sectionPattern.lastIndex)
    if (endIndex === -1) throw new ImportError("invalid_musicxml", `${match[0]} is not closed`)
    pieces.push(xml.slice(pieceStartIndex, match.index))
    if (match[0] === CDATA_START) pieces.push(escape(xml.slice(sectionPattern.lastIndex, endIndex)))
    pieceStartIndex = endIndex + terminator.length
    sectionPattern.lastIndex = pieceStartIndex
    await runCheckpoint()
  }
  return [...pieces, xml.slice(pieceStartIndex)].join("")
}
