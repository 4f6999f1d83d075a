import type { PartGroup } from "../../notation/notation"
import { findMxlRootEntry } from "../archive/mxl"
import { isZip, listZipEntries } from "../archive/zip-directory"
import { extractEntry } from "../archive/zip-extraction"
import type { Checkpoint } from "../checkpoint"
import { ImportError } from "../import-error"
import { parseElements, splitFragments, type XmlElement } from "../xml"
import { readComposer, readTitle } from "./credits"
import { hasScoreRoot, indexDocument } from "./document-index"
import { type DocumentPart, readPartList } from "./part-list"
import { decodeXml, findElementContent, isXml } from "./xml-text"

export interface InputFile {
  /** Without directories. It is the title of a score that states none. */
  fileName: string
  bytes: Uint8Array
}

/** A score whose header is parsed and whose measures are still text. */
export interface ScoreDocument {
  title: string
  composer?: string
  measureNumbers: string[]
  parts: DocumentPart[]
  partGroups: PartGroup[]
}

/** Opens plain or compressed MusicXML. Returns undefined when `file` has any other format. */
export async function openScoreDocument(
  file: InputFile,
  runCheckpoint: Checkpoint
): Promise<ScoreDocument | undefined> {
  const bytes = isZip(file.bytes) ? await extractMxlRoot(file.bytes, runCheckpoint) : file.bytes
  if (bytes === undefined || !isXml(bytes)) return undefined
  const xml = await decodeXml(bytes, runCheckpoint)
  if (!hasScoreRoot(xml)) return undefined

  const { headerXml, measureNumbers, parts: sources } = await indexDocument(xml, runCheckpoint)
  const partListXml = findElementContent(headerXml, "part-list")
  const children = await parseInFragments(
    headerXml.replace(partListXml, ""),
    "</credit>",
    runCheckpoint
  )
  const root: XmlElement = { name: "score", attributes: {}, children, text: "" }
  const { parts, partGroups } = readPartList(
    await parseInFragments(partListXml, "</score-part>", runCheckpoint),
    sources
  )
  if (parts.length === 0) throw new ImportError("invalid_musicxml", "no listed part has music")
  return {
    title: readTitle(root, file.fileName),
    composer: readComposer(root),
    measureNumbers,
    parts,
    partGroups,
  }
}

async function extractMxlRoot(
  bytes: Uint8Array,
  runCheckpoint: Checkpoint
): Promise<Uint8Array | undefined> {
  const rootEntry = await findMxlRootEntry(listZipEntries(bytes), runCheckpoint)
  return rootEntry && extractEntry(rootEntry, runCheckpoint)
}

async function parseInFragments(
  xml: string,
  endTag: string,
  runCheckpoint: Checkpoint
): Promise<XmlElement[]> {
  const elementRuns: XmlElement[][] = []
  for (const fragment of splitFragments(xml, endTag)) {
    elementRuns.push(parseElements(fragment))
    await runCheckpoint()
  }
  return elementRuns.flat()
}
