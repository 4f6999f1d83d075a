import type { TextFace } from "../types"
import ADVANCE_WIDTHS from "./advance-widths.generated.json"

export interface TextStyle {
  face: TextFace
  fontSize: number
}

export const TEXT_STYLES = {
  lyric: { face: "regular", fontSize: 18 },
  chordSymbol: { face: "semibold", fontSize: 18 },
  expression: { face: "italic", fontSize: 18 },
  instruction: { face: "regular", fontSize: 17 },
  heading: { face: "semibold", fontSize: 19 },
  ending: { face: "semibold", fontSize: 16 },
  partName: { face: "regular", fontSize: 16 },
  annotation: { face: "italic", fontSize: 15 },
} as const satisfies Record<string, TextStyle>

/** Source Serif 4's line box, in ems. */
export const LINE_ASCENT_EM = 1.036
export const LINE_HEIGHT_EM = 1.371

/** The extent of letters and ideographs around the baseline, in ems. */
export const INK_ASCENT_EM = 0.8
export const INK_DESCENT_EM = 0.22

const WIDTH_TABLES: Record<TextFace, Partial<Record<number, number>>> = ADVANCE_WIDTHS
const FIRST_INDIC_CODE_POINT = 0x900
const FIRST_EMOJI_CODE_POINT = 0x1f000

/** An upper estimate for the system font that supplies `codePoint`, in thousandths of an em. */
function getFallbackWidth(codePoint: number): number {
  if (codePoint < FIRST_INDIC_CODE_POINT) return 700
  return codePoint < FIRST_EMOJI_CODE_POINT ? 1000 : 1400
}

export function measureText(text: string, { face, fontSize }: TextStyle): number {
  const widths = WIDTH_TABLES[face]
  let width = 0
  for (const character of text) {
    const codePoint = character.codePointAt(0) ?? 0
    width += widths[codePoint] ?? getFallbackWidth(codePoint)
  }
  return (width * fontSize) / 1000
}

/** Breaks at newlines and spaces, and inside a word only when it alone exceeds `maxWidth`. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
  const lines: string[] = []
  for (const paragraph of text.split(/[\r\n]+/)) {
    const tokens = paragraph
      .split(/(\s+)/)
      .flatMap((word) => (measureText(word, style) > maxWidth ? Array.from(word) : [word]))
    let line = ""
    for (const token of tokens) {
      if (measureText(line + token, style) > maxWidth) {
        lines.push(line)
        line = ""
      }
      line = (line + token).trimStart()
    }
    lines.push(line)
  }
  return lines.map((line) => line.trimEnd()).filter((line) => line !== "")
}
