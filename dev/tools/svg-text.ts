import { readFileSync } from "node:fs"

import { memoize } from "es-toolkit/function"
import { escape } from "es-toolkit/string"
import { parse, type Font } from "opentype.js"

import { LINE_ASCENT_EM, measureText } from "@/music/engraving/fonts/text-metrics"
import type { TextFace, TextItem } from "@/music/engraving/types"

const GLYPH_EM_SIZE = 1000
const TEXT_FONT_STYLES: Record<TextFace, string> = {
  regular: "400Regular",
  italic: "400Regular_Italic",
  semibold: "600SemiBold",
}
const FACE_ATTRIBUTES = {
  regular: "",
  italic: ' font-style="italic"',
  semibold: ' font-weight="600"',
}
const ANCHORS = {
  left: { name: "start", ratio: 0 },
  center: { name: "middle", ratio: 0.5 },
  right: { name: "end", ratio: 1 },
}

const loadFont = memoize((face: TextFace): Font => {
  const style = TEXT_FONT_STYLES[face]
  const fontPath = require.resolve(
    `@expo-google-fonts/source-serif-4/${style}/SourceSerif4_${style}.ttf`
  )
  return parse(new Uint8Array(readFileSync(fontPath)).buffer)
})

function getBaselineY({ y, fontSize }: TextItem): string {
  return (y + LINE_ASCENT_EM * fontSize).toFixed(2)
}

function getGlyphId(face: TextFace, character: string): string {
  return `${face}-${character.codePointAt(0)}`
}

function hasOutlines({ text, face }: TextItem): boolean {
  return Array.from(text).every((character) => loadFont(face).charToGlyphIndex(character) > 0)
}

function formatOutlinedText(item: TextItem): string {
  let x = item.x
  const glyphs = Array.from(item.text).map((character) => {
    const transform = `translate(${x.toFixed(2)} ${getBaselineY(item)}) scale(${(item.fontSize / GLYPH_EM_SIZE).toPrecision(4)})`
    x += measureText(character, item)
    return `<use href="#${getGlyphId(item.face, character)}" transform="${transform}"/>`
  })
  return `<g><title>${escape(item.text)}</title>${glyphs.join("")}</g>`
}

function formatTextElement(item: TextItem): string {
  const anchor = ANCHORS[item.align]
  const anchorX = (item.x + anchor.ratio * item.width).toFixed(2)
  const style = `font-size="${item.fontSize.toFixed(2)}" text-anchor="${anchor.name}"${FACE_ATTRIBUTES[item.face]}`
  return `<text x="${anchorX}" y="${getBaselineY(item)}" ${style}>${escape(item.text)}</text>`
}

/** Uses outlines, so that the viewer needs no font. Scripts that the font lacks remain <text>. */
export function formatText(item: TextItem): string {
  return hasOutlines(item) ? formatOutlinedText(item) : formatTextElement(item)
}

/** Returns the <defs> that formatText refers to for `items`. */
export function formatGlyphDefinitions(items: readonly TextItem[]): string {
  const pathsById = new Map<string, string>()
  for (const { text, face } of items.filter(hasOutlines)) {
    for (const character of text) {
      const id = getGlyphId(face, character)
      if (pathsById.has(id)) continue
      const outline = loadFont(face).charToGlyph(character).getPath(0, 0, GLYPH_EM_SIZE)
      pathsById.set(id, `<path id="${id}" d="${outline.toPathData(1)}"/>`)
    }
  }
  return `<defs>${[...pathsById.values()].join("")}</defs>`
}
