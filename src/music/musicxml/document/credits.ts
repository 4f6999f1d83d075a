import { maxBy } from "es-toolkit/array"

import {
  collapseWhitespace,
  findChild,
  findChildren,
  getChildText,
  parseNumber,
  type XmlElement,
} from "../xml"

/** What notation programs write when the user has entered nothing. */
const PLACEHOLDER_PATTERN = /^(untitled( score)?|title|music21( fragment)?|composer \/ arranger)$/i
/** Smaller untyped credits are page numbers, footers and the like. */
const MIN_TITLE_FONT_SIZE = 14

export function readTitle(root: XmlElement, fileName: string): string {
  const workTitle = normalizeCredit(getChildText(findChild(root, "work"), "work-title"))
  const movementTitle = normalizeCredit(getChildText(root, "movement-title"))
  return (
    joinTitles(workTitle, movementTitle) ||
    readCreditText(findCredit(root, "title") ?? findLargestUntypedCredit(root)) ||
    fileName.replace(/(.)\.(musicxml|mxl|xml|zip|txt|bin)$/i, "$1")
  )
}

export function readComposer(root: XmlElement): string | undefined {
  const creators = findChildren(findChild(root, "identification"), "creator")
  const composer = creators.find((creator) => creator.attributes.type === "composer")
  return (
    normalizeCredit(composer?.text) || readCreditText(findCredit(root, "composer")) || undefined
  )
}

/** Keeps both, because the movements of one work usually arrive as separate files. */
function joinTitles(workTitle: string, movementTitle: string): string {
  if (workTitle.includes(movementTitle)) return workTitle
  if (movementTitle.includes(workTitle)) return movementTitle
  return `${workTitle} – ${movementTitle}`
}

function findCredit(root: XmlElement, type: string): XmlElement | undefined {
  return findChildren(root, "credit").find((credit) => getChildText(credit, "credit-type") === type)
}

function findLargestUntypedCredit(root: XmlElement): XmlElement | undefined {
  const candidates = findChildren(root, "credit").filter(
    (credit) =>
      (credit.attributes.page ?? "1") === "1" &&
      findChild(credit, "credit-type") === undefined &&
      getFontSize(credit) >= MIN_TITLE_FONT_SIZE
  )
  return maxBy(candidates, getFontSize)
}

function getFontSize(credit: XmlElement): number {
  return parseNumber(findChild(credit, "credit-words")?.attributes["font-size"]) ?? 0
}

function readCreditText(credit: XmlElement | undefined): string {
  return normalizeCredit(
    findChildren(credit, "credit-words")
      .map((words) => words.text)
      .join(" ")
  )
}

function normalizeCredit(text: string | undefined): string {
  const collapsedText = collapseWhitespace(text)
  return PLACEHOLDER_PATTERN.test(collapsedText) ? "" : collapsedText
}
