import { writeFileSync } from "node:fs"
import { join } from "node:path"

import { Resvg } from "@resvg/resvg-js"

const OUTPUT_DIRECTORY = join(__dirname, "../src/assets/icons")
const ICON_SIZE_PX = 1024

/** A fermata whose arc is a crescent moon, 100 units wide and optically centred on the origin. */
const GLYPH = `
  <path d="M-45.5 28 A48 48 0 1 1 45.5 28 A45.52 45.52 0 0 0 -45.5 28 Z"
    stroke-width="4" stroke-linejoin="round" />
  <circle cy="18" r="12.5" stroke="none" />`

const GRADIENTS = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#3b82f6" /><stop offset="1" stop-color="#1d40c4" />
  </linearGradient>
  <linearGradient id="glyph" gradientUnits="userSpaceOnUse" x1="0" y1="-38" x2="0" y2="33">
    <stop stop-color="#93c5fd" /><stop offset="1" stop-color="#3b82f6" />
  </linearGradient>`

interface IconVariant {
  backgroundFill: string
  glyphFill: string
  /** The glyph's width as a fraction of the image's. */
  glyphScale: number
}

const ICON_VARIANTS: Record<string, IconVariant> = {
  "icon-light": { backgroundFill: "url(#background)", glyphFill: "#ffffff", glyphScale: 0.64 },
  "icon-dark": { backgroundFill: "none", glyphFill: "url(#glyph)", glyphScale: 0.64 },
  "icon-tinted": { backgroundFill: "#000000", glyphFill: "#ffffff", glyphScale: 0.64 },
  "adaptive-background": { backgroundFill: "url(#background)", glyphFill: "none", glyphScale: 1 },
  // Android shows only the central two thirds of an adaptive icon's layers.
  "adaptive-foreground": { backgroundFill: "none", glyphFill: "#ffffff", glyphScale: 0.4 },
  "splash-light": { backgroundFill: "none", glyphFill: "#2563eb", glyphScale: 0.72 },
  "splash-dark": { backgroundFill: "none", glyphFill: "#60a5fa", glyphScale: 0.72 },
}

function buildIconSvg({ backgroundFill, glyphFill, glyphScale }: IconVariant): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100"
      width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}">
      <defs>${GRADIENTS}</defs>
      <rect x="-50" y="-50" width="100" height="100" fill="${backgroundFill}" />
      <g transform="scale(${glyphScale})" fill="${glyphFill}" stroke="${glyphFill}">${GLYPH}</g>
    </svg>`
}

for (const [name, variant] of Object.entries(ICON_VARIANTS)) {
  const image = new Resvg(buildIconSvg(variant), { font: { loadSystemFonts: false } }).render()
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.png`), image.asPng())
}
