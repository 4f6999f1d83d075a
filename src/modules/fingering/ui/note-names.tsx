import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { cn } from "tailwind-variants"

import { Text } from "@/components/ui/text"
import { formatNoteName, formatNoteWithOctave } from "@/localization/note-names"

import type { Fingering } from "../types"

interface NoteNamesProps {
  fingering: Fingering
  isCompact?: boolean
}

export function NoteNames({ fingering, isCompact }: NoteNamesProps): ReactNode {
  const { t } = useTranslation()
  const pitches = fingering.notes.map((note) => note.pitch)
  if (pitches.length > 1) {
    return (
      <Text variant={isCompact ? "label" : "title"} maxFontSizeMultiplier={1.2}>
        {pitches.map((pitch) => formatNoteWithOctave(pitch, t)).join(" ")}
      </Text>
    )
  }
  return (
    <Text
      variant="numeral"
      className={cn("font-bold", isCompact && "text-[34px] leading-[40px] tracking-normal")}
    >
      {formatNoteName(pitches[0], t)}
      <Text
        variant="numeral"
        className={cn(
          "tracking-normal text-muted",
          isCompact ? "text-[17px] leading-[40px]" : "text-[28px] leading-[72px]"
        )}
      >
        {pitches[0].octave}
      </Text>
    </Text>
  )
}
