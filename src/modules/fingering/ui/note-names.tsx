import type { ReactNode } from "react"
import { cn } from "tailwind-variants"

import { Text } from "@/components/ui/text"
import { formatPitch, formatPitchClass } from "@/music/notation/pitch"

import type { Fingering } from "../types"

interface NoteNamesProps {
  fingering: Fingering
  isCompact?: boolean
}

export function NoteNames({ fingering, isCompact }: NoteNamesProps): ReactNode {
  const pitches = fingering.notes.map((note) => note.pitch)
  if (pitches.length > 1) {
    return (
      <Text variant={isCompact ? "label" : "title"} maxFontSizeMultiplier={1.2}>
        {pitches.map(formatPitch).join(" ")}
      </Text>
    )
  }
  return (
    <Text
      variant="numeral"
      className={cn("font-bold", isCompact && "text-[34px] leading-[40px] tracking-normal")}
    >
      {formatPitchClass(pitches[0])}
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
