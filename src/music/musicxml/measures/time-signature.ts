import { sum, sumBy } from "es-toolkit/math"

import type { TimeSignature } from "../../notation/notation"
import { findChild, findChildren, parseEnum, parseInteger, type XmlElement } from "../xml"
import { isPrinted } from "./common-attributes"
import { DEFAULT_TIME_SIGNATURE } from "./reader-state"

const MAX_TERM = 256
const SYMBOLS = ["common", "cut", "single-number"] as const

/** Reads <time>. A mixed metre such as 2/4 + 3/8 becomes (4+3)/8. Returns undefined if malformed. */
export function readTimeSignature(time: XmlElement): TimeSignature | undefined {
  if (findChild(time, "senza-misura")) return DEFAULT_TIME_SIGNATURE
  const denominators = findChildren(time, "beat-type").map(({ text }) => parseTerm(text))
  const numerators = findChildren(time, "beats").map(({ text }) => text.split("+").map(parseTerm))
  const allTerms = [...denominators, ...numerators.flat()]
  if (numerators.length !== denominators.length || allTerms.length === 0 || allTerms.includes(0))
    return undefined
  if (sumBy(numerators, sum) > MAX_TERM) return undefined

  const denominator = Math.max(...denominators)
  const terms = numerators.flatMap((groupTerms, groupIndex) =>
    groupTerms.map((term) => Math.round((term * denominator) / denominators[groupIndex]))
  )
  return {
    numerator: sum(terms),
    denominator,
    numeratorText: terms.length > 1 ? terms.join("+") : undefined,
    symbol: isPrinted(time) ? parseEnum(time.attributes.symbol, SYMBOLS) : "hidden",
  }
}

function parseTerm(text: string): number {
  return parseInteger(text, 1, MAX_TERM) ?? 0
}
