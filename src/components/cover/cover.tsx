import MusicNote01Icon from "@hugeicons/core-free-icons/MusicNote01Icon"
import MusicNote02Icon from "@hugeicons/core-free-icons/MusicNote02Icon"
import MusicNote03Icon from "@hugeicons/core-free-icons/MusicNote03Icon"
import MusicNote04Icon from "@hugeicons/core-free-icons/MusicNote04Icon"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon, type IconData } from "@/components/ui/icon"

import { type CoverDesign, getCoverDesign } from "./cover-design"
import { CoverPattern } from "./cover-pattern"

const GLYPH_ICONS: Record<CoverDesign["glyph"], IconData> = {
  beamedNotes: MusicNote01Icon,
  eighthNote: MusicNote02Icon,
  sixteenthNotes: MusicNote03Icon,
  scatteredNotes: MusicNote04Icon,
}

interface CoverProps {
  title: string
  /** Width and height in points. */
  size?: number
}

/** The artwork of a score, generated from its title. */
export function Cover({ title, size = 56 }: CoverProps): ReactNode {
  const { color, pattern, glyph } = getCoverDesign(title)
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.18, backgroundColor: color }}
    >
      <CoverPattern pattern={pattern} />
      <Icon icon={GLYPH_ICONS[glyph]} size={Math.round(size * 0.46)} color="accent-foreground" />
    </View>
  )
}
