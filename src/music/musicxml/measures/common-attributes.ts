import type { Placement } from "../../notation/chord"
import { getChildText, parseEnum, parseInteger, type XmlElement } from "../xml"
import type { PartState } from "./reader-state"

const PLACEMENTS = ["above", "below"] as const
const MAX_SPAN_NUMBER = 16

export function readPlacement({ attributes }: XmlElement): Placement | undefined {
  if (attributes.orientation === "over") return "above"
  if (attributes.orientation === "under") return "below"
  return parseEnum(attributes.placement, PLACEMENTS)
}

export function readStaffIndex(element: XmlElement, { staves }: PartState): number {
  if (staves.length === 1) return 0
  return (parseInteger(getChildText(element, "staff"), 1, staves.length) ?? 1) - 1
}

/** Returns the number that tells overlapping slurs, lines or tuplets apart. */
export function readSpanNumber(element: XmlElement): number {
  return parseInteger(element.attributes.number, 1, MAX_SPAN_NUMBER) ?? 1
}

export function isPrinted(element: XmlElement): boolean {
  return element.attributes["print-object"] !== "no"
}
