import { sumBy } from "es-toolkit/math"
import { escape } from "es-toolkit/string"

import { LINE_ASCENT_EM } from "@/music/engraving/fonts/text-metrics"
import type { Drawing, EngravedSystem, TextItem, WrappedLayout } from "@/music/engraving/types"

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

export function engraveAllSystems(layout: WrappedLayout): EngravedSystem[] {
  layout.getRows().forEach(layout.resolveRow)
  return layout.getRows().map((row) => layout.getSystem(row))
}

function formatDrawing({ x, y, width, height, viewBox, paths }: Drawing): string {
  return [
    `<svg x="${x}" y="${y}" width="${width}" height="${height}" viewBox="${viewBox}">`,
    `<path fill="#52525b" d="${paths.staffLines}"/>`,
    `<path d="${paths.symbols}"/>`,
    "</svg>",
  ].join("\n")
}

function formatText({ text, face, fontSize, align, x, y, width }: TextItem): string {
  const anchor = ANCHORS[align]
  const anchorX = (x + anchor.ratio * width).toFixed(2)
  const baselineY = (y + LINE_ASCENT_EM * fontSize).toFixed(2)
  const style = `font-size="${fontSize.toFixed(2)}" text-anchor="${anchor.name}"${FACE_ATTRIBUTES[face]}`
  return `<text x="${anchorX}" y="${baselineY}" ${style}>${escape(text)}</text>`
}

/** Returns an SVG document with `systems` below one another, inside `margin`. */
export function formatSvg(systems: readonly EngravedSystem[], margin: number): string {
  const width = Math.round(systems[0].width + 2 * margin)
  const height = sumBy(systems, (system) => system.height) + 2 * margin
  const lines = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" font-family="'Source Serif 4', serif" fill="#18181b">`,
    `<rect width="${width}" height="${height}" fill="#fff"/>`,
  ]
  let top = margin
  for (const { drawings, texts, height: systemHeight } of systems) {
    lines.push(`<g transform="translate(${margin} ${top})">`)
    lines.push(...drawings.map(formatDrawing), ...texts.map(formatText), "</g>")
    top += systemHeight
  }
  return `${lines.join("\n")}\n</svg>\n`
}
