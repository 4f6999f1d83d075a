import { decodeHTMLStrict } from "entities/lib/decode.js"
import { XMLParser, XMLValidator } from "fast-xml-parser"

import { callWithErrorCode, ImportError } from "./import-error"

export interface XmlElement {
  name: string
  attributes: Partial<Record<string, string>>
  children: XmlElement[]
  text: string
}

/** fast-xml-parser's `preserveOrder` format: a node's first key is its element name. */
type OrderedNode = Record<string, OrderedNode[]> & {
  ":@"?: XmlElement["attributes"]
  "#text"?: string
}

const MAX_CACHED_FRAGMENT_COUNT = 4096
/** Indentation and page coordinates make equal notes differ as text. */
const INDENTATION_PATTERN = />\s+</g
const LAYOUT_ATTRIBUTE_PATTERN =
  / (?:(?:default|relative|bezier)-[xy]|color)="[^"<>]*"(?=[^<>]{0,500}>)/g
/** The only elements whose coordinates are read. */
const POSITIONED_ELEMENT_PATTERN = /<(?:words|dashes)/
const NO_ATTRIBUTES = {}
const PARSER_OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: "",
  ignorePiTags: true,
  parseTagValue: false,
  processEntities: false,
  jPath: false,
}

const plainParser = new XMLParser(PARSER_OPTIONS)
// The MusicXML DTD declares the names of accented letters, such as "&eacute;", as HTML does.
const entityParser = new XMLParser({
  ...PARSER_OPTIONS,
  tagValueProcessor: (_, text) => decodeHTMLStrict(text),
  attributeValueProcessor: (_, text) => decodeHTMLStrict(text),
})

/** The elements that it returns are shared between calls, and must not be mutated. */
export type CachingParser = (xml: string) => readonly XmlElement[]

/** Validates and parses a run of sibling elements. */
export function parseElements(xml: string): XmlElement[] {
  const validation = XMLValidator.validate(`<fragment>${xml}</fragment>`)
  if (validation !== true) throw new ImportError("invalid_musicxml", validation.err.msg)
  const parser = xml.includes("&") ? entityParser : plainParser
  const nodes = callWithErrorCode<OrderedNode[]>("invalid_musicxml", () => parser.parse(xml))
  return convertNode({ fragment: nodes }).children
}

/** Most notes of a score repeat an earlier one, so caching them halves the parsing. */
export function createCachingParser(): CachingParser {
  const cache = new Map<string, XmlElement[]>()
  return (sourceXml) => {
    let xml = sourceXml.trim().replace(INDENTATION_PATTERN, "><")
    if (!POSITIONED_ELEMENT_PATTERN.test(xml)) xml = xml.replace(LAYOUT_ATTRIBUTE_PATTERN, "")
    const elements = cache.get(xml) ?? parseElements(xml)
    if (cache.size === MAX_CACHED_FRAGMENT_COUNT) cache.clear()
    cache.set(xml, elements)
    return elements
  }
}

/** Cuts a run of sibling elements after each `endTag`, so that no piece takes long to parse. */
export function splitFragments(xml: string, endTag: string): string[] {
  const fragments: string[] = []
  let startIndex = 0
  while (startIndex < xml.length) {
    const tagIndex = xml.indexOf(endTag, startIndex)
    const endIndex = tagIndex === -1 ? xml.length : tagIndex + endTag.length
    fragments.push(xml.slice(startIndex, endIndex))
    startIndex = endIndex
  }
  return fragments
}

function convertNode(node: OrderedNode): XmlElement {
  const name = Object.keys(node)[0]
  const element: XmlElement = {
    name,
    attributes: node[":@"] ?? NO_ATTRIBUTES,
    children: [],
    text: "",
  }
  for (const child of node[name]) {
    if (child["#text"] === undefined) element.children.push(convertNode(child))
    else element.text += child["#text"]
  }
  return element
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name)
}

export function findChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((child) => child.name === name) ?? []
}

export function getChildText(parent: XmlElement | undefined, name: string): string | undefined {
  return findChild(parent, name)?.text
}

export function getChildNumber(parent: XmlElement | undefined, name: string): number | undefined {
  return parseNumber(getChildText(parent, name))
}

/** Returns undefined, never NaN or Infinity, for missing or malformed `text`. */
export function parseNumber(text: string | undefined): number | undefined {
  const value = text ? Number(text) : undefined
  return Number.isFinite(value) ? value : undefined
}

/** Returns undefined unless `text` is an integer in [min, max]. */
export function parseInteger(
  text: string | undefined,
  min: number,
  max: number
): number | undefined {
  const value = parseNumber(text)
  return value !== undefined && Number.isInteger(value) && value >= min && value <= max
    ? value
    : undefined
}

export function parseEnum<Value extends string>(
  text: string | undefined,
  values: readonly Value[]
): Value | undefined {
  return text === undefined ? undefined : values.find((value) => value === text)
}

export function collapseWhitespace(text: string | undefined): string {
  return text?.replace(/\s+/g, " ").trim() ?? ""
}
