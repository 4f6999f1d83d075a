import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { cn } from "tailwind-variants"

import { Text } from "@/components/ui/text"
import { formatNoteWithOctave, getNoteNameParts } from "@/localization/note-names"

import type { Fingering } from "../types"

/** A syllable such as "Sol" is smaller than a letter, so that it fits on one line. */
const SIZE_CLASS_NAMES = {
  regular: {
    letter: { name: "text-[64px] leading-[72px]", octave: "text-[28px] leading-[72px]" },
    syllable: {
      name: "text-[38px] leading-[48px] tracking-[-1px]",
      octave: "text-[20px] leading-[48px]",
    },
  },
  compact: {
    letter: {
      name: "text-[34px] leading-[40px] tracking-normal",
      octave: "text-[17px] leading-[40px]",
    },
    syllable: {
      name: "text-[28px] leading-[40px] tracking-normal",
      octave: "text-[17px] leading-[40px]",
    },
  },
}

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
  const { name, accidental } = getNoteNameParts(pitches[0], t)
  const classNames =
    SIZE_CLASS_NAMES[isCompact ? "compact" : "regular"][name.length > 1 ? "syllable" : "letter"]
  return (
    <Text variant="numeral" className={cn("font-bold", classNames.name)}>
      {name + accidental}
      <Text variant="numeral" className={cn("tracking-normal text-muted", classNames.octave)}>
        {pitches[0].octave}
      </Text>
    </Text>
  )
}
