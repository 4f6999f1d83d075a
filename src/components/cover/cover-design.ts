import { str as calculateCrc32 } from "crc-32"

/** White text has a contrast of at least 4.5 on each. */
export const COVER_COLORS = [
  "#3b68e6",
  "#d92d48",
  "#0b8378",
  "#7c4fe8",
  "#d62474",
  "#bf550b",
  "#1a8443",
  "#0879b5",
] as const

const COVER_PATTERNS = ["discs", "rings", "staff", "keys", "waves", "diamonds"] as const
const COVER_GLYPHS = ["beamedNotes", "eighthNote", "sixteenthNotes", "scatteredNotes"] as const

export interface CoverDesign {
  color: string
  pattern: (typeof COVER_PATTERNS)[number]
  glyph: (typeof COVER_GLYPHS)[number]
}

/** The same `title` has the same design on every phone. Each choice uses other bits of the hash. */
export function getCoverDesign(title: string): CoverDesign {
  const hash = calculateCrc32(title)
  return {
    color: COVER_COLORS[(hash >>> 0) % COVER_COLORS.length],
    pattern: COVER_PATTERNS[(hash >>> 8) % COVER_PATTERNS.length],
    glyph: COVER_GLYPHS[(hash >>> 16) % COVER_GLYPHS.length],
  }
}
