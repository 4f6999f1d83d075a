import type { Checkpoint } from "../checkpoint"
import { ImportError } from "../import-error"

/** The unparsed pieces of a score, the same for partwise and timewise files. */
interface DocumentIndex {
  /** The children of the root that precede the music. */
  headerXml: string
  parts: PartSource[]
  measureNumbers: string[]
}

export interface PartSource {
  xmlId: string | undefined
  /** The content of each measure. Sparse where the part omits one. */
  measureXmls: (string | undefined)[]
}

interface StructureTag {
  name: string
  isEndTag: boolean
  isSelfClosing: boolean
  attributeText: string
  startIndex: number
  endIndex: number
}

/** A <part> with its measures, or in a timewise score a <measure> with its parts. */
interface OuterElement {
  attributeText: string
  children: { attributeText: string; xml: string }[]
}

const ROOT_PATTERN = /<score-(partwise|timewise)(?:\s[^<>]*)?>/
const ID_PATTERN = /\sid\s*=\s*["']([^"']*)/
const NUMBER_PATTERN = /\snumber\s*=\s*["']([^"']*)/
const MAX_PART_COUNT = 1000
/** Short parts are padded, so this bounds memory where the file size does not. */
const MAX_PART_MEASURE_COUNT = 500_000

export function hasScoreRoot(xml: string): boolean {
  return ROOT_PATTERN.test(xml)
}

/** Locates every measure without parsing any, and rejects a truncated or misnested document. */
export async function indexDocument(
  xml: string,
  runCheckpoint: Checkpoint
): Promise<DocumentIndex> {
  const root = ROOT_PATTERN.exec(xml)
  if (root === null) throw new ImportError("invalid_musicxml", "no score root element")
  const rootEndIndex = xml.lastIndexOf(`</score-${root[1]}`)
  if (rootEndIndex === -1 || !xml.includes(">", rootEndIndex))
    throw new ImportError("invalid_musicxml", "root element is not closed")

  const content = xml.slice(root.index + root[0].length, rootEndIndex)
  const tags = await findStructureTags(content, runCheckpoint)
  const isPartwise = root[1] === "partwise"
  const elements = await nestTags(content, tags, isPartwise ? "part" : "measure", runCheckpoint)
  const { parts, measureNumbers } = await groupByPart(elements, isPartwise, runCheckpoint)
  if (measureNumbers.length === 0) throw new ImportError("invalid_musicxml", "score has no measure")
  if (
    parts.length > MAX_PART_COUNT ||
    parts.length * measureNumbers.length > MAX_PART_MEASURE_COUNT
  ) {
    throw new ImportError(
      "file_too_large",
      `score has ${parts.length} parts of ${measureNumbers.length} measures`
    )
  }
  return { headerXml: content.slice(0, tags[0].startIndex), parts, measureNumbers }
}

async function findStructureTags(xml: string, runCheckpoint: Checkpoint): Promise<StructureTag[]> {
  const tagPattern = /<(\/?)(part|measure)(\s[^<>]*|\/)?>/g
  const tags: StructureTag[] = []
  for (let match = tagPattern.exec(xml); match; match = tagPattern.exec(xml)) {
    tags.push({
      name: match[2],
      isEndTag: match[1] === "/",
      isSelfClosing: match[0].endsWith("/>"),
      attributeText: match[3] ?? "",
      startIndex: match.index,
      endIndex: tagPattern.lastIndex,
    })
    await runCheckpoint()
  }
  return tags
}

async function nestTags(
  xml: string,
  tags: readonly StructureTag[],
  outerName: string,
  runCheckpoint: Checkpoint
): Promise<OuterElement[]> {
  const elements: OuterElement[] = []
  const openTags: StructureTag[] = []
  for (const tag of tags) {
    const isOuter = tag.name === outerName
    const startTag = tag.isEndTag ? openTags.pop() : tag
    if (startTag?.name !== tag.name || openTags.length !== (isOuter ? 0 : 1)) {
      throw new ImportError("invalid_musicxml", `<${tag.name}> is misnested at ${tag.startIndex}`)
    }
    if (isOuter && !tag.isEndTag) elements.push({ attributeText: tag.attributeText, children: [] })
    if (!tag.isEndTag && !tag.isSelfClosing) {
      openTags.push(tag)
    } else if (!isOuter) {
      const child = {
        attributeText: startTag.attributeText,
        xml: xml.slice(startTag.endIndex, tag.startIndex),
      }
      elements[elements.length - 1].children.push(child)
      await runCheckpoint()
    }
  }
  if (openTags.length > 0)
    throw new ImportError("invalid_musicxml", `<${openTags[0].name}> is not closed`)
  return elements
}

async function groupByPart(
  elements: readonly OuterElement[],
  isPartwise: boolean,
  runCheckpoint: Checkpoint
): Promise<Omit<DocumentIndex, "headerXml">> {
  const partsByKey = new Map<string | number, PartSource>()
  const measureNumbers: string[] = []
  const nonEmptyElements = elements.filter((element) => element.children.length > 0)
  for (const [outerIndex, outer] of nonEmptyElements.entries()) {
    for (const [innerIndex, inner] of outer.children.entries()) {
      const xmlId = ID_PATTERN.exec((isPartwise ? outer : inner).attributeText)?.[1].trim()
      const partKey = isPartwise ? outerIndex : (xmlId ?? innerIndex)
      const part = partsByKey.get(partKey) ?? { xmlId, measureXmls: [] }
      partsByKey.set(partKey, part)

      const measureIndex = isPartwise ? innerIndex : outerIndex
      part.measureXmls[measureIndex] = inner.xml
      if (measureIndex < measureNumbers.length) continue
      const number = NUMBER_PATTERN.exec((isPartwise ? inner : outer).attributeText)?.[1].trim()
      measureNumbers.push(number ?? String(measureIndex + 1))
      await runCheckpoint()
    }
    await runCheckpoint()
  }
  return { parts: [...partsByKey.values()], measureNumbers }
}
