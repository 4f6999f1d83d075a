import { sumBy } from "es-toolkit/math"
import { splitGraphemes } from "unicode-segmenter/grapheme"

/** Leaves room for the tall marks of Arabic, Thai and Vietnamese. */
export const LINE_HEIGHT_RATIO = 1.3

/** Wrapping at spaces leaves the end of each line empty. */
const WRAPPED_LINE_FILL_RATIO = 0.85
const DEFAULT_WIDTH_EM = 0.63
/** Generous advances for Inter Bold, the widest face on a card. From U+2E80 on are CJK and emoji. */
const WIDTH_CLASSES = [
  { pattern: /^[\u2e80-\uffff%MWmw]/, widthEm: 1 },
  { pattern: /^[\s.,:!'’fijlrtI]/, widthEm: 0.36 },
  { pattern: /^[0-9A-Z\u0370-\u052f\u0904-\u0dff]/, widthEm: 0.72 },
]

export interface TextBox {
  width: number
  height: number
  minFontSize: number
}

interface TextFit {
  fontSize: number
  lineCount: number
}

function estimateWidthEm(text: string): number {
  return sumBy(
    [...splitGraphemes(text)],
    (grapheme) =>
      WIDTH_CLASSES.find(({ pattern }) => pattern.test(grapheme))?.widthEm ?? DEFAULT_WIDTH_EM
  )
}

/**
 * Returns the largest font size at which `text` fits `box`, and how many lines the box then holds.
 */
export function fitText(text: string, maxFontSize: number, box: TextBox): TextFit {
  const widthEm = estimateWidthEm(text)
  const countLines = (fontSize: number): number =>
    Math.max(1, Math.floor(box.height / (fontSize * LINE_HEIGHT_RATIO)))
  const getCapacity = (fontSize: number): number =>
    box.width * Math.max(1, countLines(fontSize) * WRAPPED_LINE_FILL_RATIO)

  let fontSize = maxFontSize
  while (fontSize > box.minFontSize && widthEm * fontSize > getCapacity(fontSize)) fontSize -= 1
  return { fontSize, lineCount: countLines(fontSize) }
}
