import type { Checkpoint } from "../checkpoint"
import { decodeXml, findElementContent } from "../document/xml-text"
import { parseElements } from "../xml"
import type { ZipEntry } from "./zip-directory"
import { extractEntry } from "./zip-extraction"

const CONTAINER_PATH = "META-INF/container.xml"

/** Returns the score entry of a compressed MusicXML file, or undefined for any other zip. */
export async function findMxlRootEntry(
  entries: readonly ZipEntry[],
  runCheckpoint: Checkpoint
): Promise<ZipEntry | undefined> {
  const container = entries.find((entry) => entry.path === CONTAINER_PATH)
  if (container === undefined) return undefined
  const xml = await decodeXml(await extractEntry(container, runCheckpoint), runCheckpoint)
  const rootFile = parseElements(findElementContent(xml, "rootfiles")).at(0)
  // EPUB has the same container, with another media type.
  if (rootFile?.attributes["media-type"]?.includes("oebps")) return undefined

  // A non-ASCII root path often differs from its entry's name, which has no declared encoding.
  const xmlEntries = entries.filter((entry) => entry !== container && /xml$/i.test(entry.path))
  const soleXmlEntry = xmlEntries.length === 1 ? xmlEntries[0] : undefined
  return entries.find((entry) => entry.path === rootFile?.attributes["full-path"]) ?? soleXmlEntry
}
