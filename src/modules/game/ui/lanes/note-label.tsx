import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { cn } from "tailwind-variants"

import { Text } from "@/components/ui/text"
import { formatNoteName } from "@/localization/note-names"
import type { PitchClass } from "@/music/notation/pitch"

/** An estimate at the small font size. Names range from "G" to "Sol♯". */
const CHARACTER_WIDTH = 7
const MIN_CHARACTER_COUNT = 2
/** The width that a label has around its text: at least, at the full font size, and at most. */
const PADDING = { min: 6, fullSize: 14, max: 22 }

interface NoteLabelProps {
  pitch: PitchClass
  noteWidth: number
  isMissed: boolean
}

/** The name at the start of a lane note, when it fits. */
export function NoteLabel({ pitch, noteWidth, isMissed }: NoteLabelProps): ReactNode {
  const { t } = useTranslation()
  const name = formatNoteName(pitch, t)
  const textWidth = CHARACTER_WIDTH * Math.max(MIN_CHARACTER_COUNT, name.length)
  if (noteWidth < textWidth + PADDING.min) return null
  return (
    <Text
      variant="label"
      numberOfLines={1}
      ellipsizeMode="clip"
      maxFontSizeMultiplier={1}
      className={cn(
        "text-center",
        noteWidth < textWidth + PADDING.fullSize && "text-[12px]",
        isMissed ? "text-danger" : "text-background"
      )}
      style={{ maxWidth: textWidth + PADDING.max }}
    >
      {name}
    </Text>
  )
}
