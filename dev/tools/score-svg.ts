import { sumBy } from "es-toolkit/math"

import type { Drawing, EngravedSystem, WrappedLayout } from "@/music/engraving/types"

import { formatGlyphDefinitions, formatText } from "./svg-text"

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

/** Returns an SVG document with `systems` below one another, inside `marginPx`. */
export function formatSvg(systems: readonly EngravedSystem[], marginPx: number): string {
  const width = Math.round(systems[0].width + 2 * marginPx)
  const height = sumBy(systems, (system) => system.height) + 2 * marginPx
  const lines = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" font-family="'Source Serif 4', serif" fill="#18181b">`,
    `<rect width="${width}" height="${height}" fill="#fff"/>`,
    formatGlyphDefinitions(systems.flatMap((system) => system.texts)),
  ]
  let top = marginPx
  for (const { drawings, texts, height: systemHeight } of systems) {
    lines.push(`<g transform="translate(${marginPx} ${top})">`)
    lines.push(...drawings.map(formatDrawing), ...texts.map(formatText), "</g>")
    top += systemHeight
  }
  return `${lines.join("\n")}\n</svg>\n`
}
