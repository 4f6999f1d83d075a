import { startCase } from "es-toolkit/string"

import type { Instrument } from "../../notation/instrument"
import type { PartGroup, PartInfo } from "../../notation/notation"
import {
  collapseWhitespace,
  findChildren,
  getChildText,
  parseEnum,
  parseInteger,
  type XmlElement,
} from "../xml"
import type { PartSource } from "./document-index"
import { identifyInstruments } from "./identify-instrument"

const FINALE_PLACEHOLDER_NAME = "MusicXML Part"

export interface DocumentPart {
  info: PartInfo
  measureXmls: PartSource["measureXmls"]
  /** Zero-based General MIDI percussion keys by <score-instrument> id. */
  percussionKeys: Map<string | undefined, number>
}

interface PartMatch {
  scorePart: XmlElement | undefined
  source: PartSource
}

/** Joins the children of <part-list> with the music of each part. */
export function readPartList(
  elements: readonly XmlElement[],
  sources: readonly PartSource[]
): { parts: DocumentPart[]; partGroups: PartGroup[] } {
  const matches = matchParts(
    elements.filter((element) => element.name === "score-part"),
    sources
  )
  const instruments = identifyInstruments(matches.map((match) => match.scorePart))
  const parts = matches.map(({ scorePart, source }, partIndex) => ({
    info: readPartInfo(scorePart, partIndex, instruments[partIndex]),
    measureXmls: source.measureXmls,
    percussionKeys: readPercussionKeys(scorePart),
  }))
  const partIds = new Map(
    matches.map((match, partIndex) => [match.scorePart, parts[partIndex].info.id])
  )
  return { parts, partGroups: readPartGroups(elements, partIds) }
}

/** Matches by id, then by position. A listed part without music is dropped. */
function matchParts(
  scoreParts: readonly XmlElement[],
  sources: readonly PartSource[]
): PartMatch[] {
  if (scoreParts.length === 0) return sources.map((source) => ({ scorePart: undefined, source }))
  const listedIds = new Set(scoreParts.map((scorePart) => scorePart.attributes.id))
  let remainingSources = sources
  return scoreParts.flatMap((scorePart) => {
    const source =
      remainingSources.find(({ xmlId }) => xmlId === scorePart.attributes.id) ??
      remainingSources.find(({ xmlId }) => !listedIds.has(xmlId))
    remainingSources = remainingSources.filter((remainingSource) => remainingSource !== source)
    return source === undefined ? [] : [{ scorePart, source }]
  })
}

function readPartInfo(
  scorePart: XmlElement | undefined,
  partIndex: number,
  instrument: Instrument
): PartInfo {
  const name = collapseWhitespace(getChildText(scorePart, "part-name"))
  return {
    // Ids in files can be missing or repeated, so a part is known by its position.
    id: `P${partIndex + 1}`,
    name: name || startCase(instrument),
    isUnnamed: name === "" || name === FINALE_PLACEHOLDER_NAME || undefined,
    abbreviation: collapseWhitespace(getChildText(scorePart, "part-abbreviation")) || undefined,
    instrument,
  }
}

function readPercussionKeys(scorePart: XmlElement | undefined): DocumentPart["percussionKeys"] {
  const percussionKeys: DocumentPart["percussionKeys"] = new Map()
  for (const midiInstrument of findChildren(scorePart, "midi-instrument")) {
    const oneBasedKey = parseInteger(getChildText(midiInstrument, "midi-unpitched"), 1, 128)
    if (oneBasedKey !== undefined) percussionKeys.set(midiInstrument.attributes.id, oneBasedKey - 1)
  }
  return percussionKeys
}

function readPartGroups(
  elements: readonly XmlElement[],
  partIds: ReadonlyMap<XmlElement | undefined, string>
): PartGroup[] {
  const groups: PartGroup[] = []
  const openGroups = new Map<string, PartGroup>()
  for (const element of elements) {
    const partId = partIds.get(element)
    if (partId !== undefined) openGroups.forEach((group) => group.partIds.push(partId))
    if (element.name !== "part-group") continue

    const groupNumber = element.attributes.number ?? "1"
    const symbol = getChildText(element, "group-symbol") ?? "none"
    openGroups.delete(groupNumber)
    if (element.attributes.type !== "start" || symbol === "none") continue
    const group: PartGroup = {
      symbol: parseEnum(symbol, ["brace", "line"] as const) ?? "bracket",
      partIds: [],
      hasSharedBarlines: getChildText(element, "group-barline") === "yes",
    }
    groups.push(group)
    openGroups.set(groupNumber, group)
  }
  return groups.filter((group) => group.partIds.length > 1)
}
