import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { DirectionalView } from "@/components/ui/directional-view"
import { Text } from "@/components/ui/text"
import { getNoteNameParts } from "@/localization/note-names"
import type { Pitch } from "@/music/notation/pitch"

export const LINE_HEIGHT_RATIO = 1.1
/** Fits a syllable such as "Sol" into the space of a letter. */
const SYLLABLE_SCALE = 0.75

interface PitchNameProps {
  pitch: Pitch
  fontSize: number
  /** The font size of the accidental and the octave. */
  suffixFontSize: number
  className?: string
}

/** A note's name, followed by its accidental above its octave. */
export function PitchName({
  pitch,
  fontSize,
  suffixFontSize,
  className,
}: PitchNameProps): ReactNode {
  const { t } = useTranslation()
  const { name, accidental } = getNoteNameParts(pitch, t)
  const scale = name.length > 1 ? SYLLABLE_SCALE : 1
  const textClassName = cn("tracking-normal", className)
  const lineHeight = LINE_HEIGHT_RATIO * scale * suffixFontSize
  const suffixStyle = { fontSize: scale * suffixFontSize, lineHeight, minHeight: lineHeight }
  return (
    <DirectionalView direction="ltr" className="flex-row items-center">
      <Text
        variant="numeral"
        className={textClassName}
        style={{ fontSize: scale * fontSize, lineHeight: LINE_HEIGHT_RATIO * fontSize }}
      >
        {name}
      </Text>
      <View className="items-center">
        <Text variant="numeral" className={textClassName} style={suffixStyle}>
          {accidental}
        </Text>
        <Text variant="numeral" className={textClassName} style={suffixStyle}>
          {pitch.octave}
        </Text>
      </View>
    </DirectionalView>
  )
}
