import { memoize } from "es-toolkit/function"
import { range } from "es-toolkit/math"

/** Code points of the digit zero in Arabic-Indic, Persian, Devanagari, Bengali, Thai and full width. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10]

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0)
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9)
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint)
}

/** Converts the digits of a number field to ASCII, and removes spaces and direction marks. */
export function normalizeDigits(text: string): string {
  return Array.from(
    text.replace(/[\s\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, ""),
    convertDigit
  ).join("")
}

const listLocaleDigits = memoize((locale: string) => {
  const numberFormat = new Intl.NumberFormat(locale)
  return range(10).map((digit) => numberFormat.format(digit))
})

/** Converts the ASCII digits of a label, such as the bar number "12a", to those of `locale`. */
export function localizeDigits(text: string, locale: string): string {
  return text.replace(/\d/g, (digit) => listLocaleDigits(locale)[Number(digit)])
}
