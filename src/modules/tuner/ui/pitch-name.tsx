import type { ReactNode } from "react"
import { View } from "react-native"
import { cn } from "tailwind-variants"
import { LayoutDirection } from "uniwind"

import { Text } from "@/components/ui/text"
import { formatPitchClass, type Pitch } from "@/music/notation/pitch"

export const LINE_HEIGHT_RATIO = 1.1

interface PitchNameProps {
  pitch: Pitch
  fontSize: number
  /** The font size of the accidental and the octave. */
  suffixFontSize: number
  className?: string
}

/** A note's letter, followed by its accidental above its octave. */
export function PitchName({
  pitch,
  fontSize,
  suffixFontSize,
  className,
}: PitchNameProps): ReactNode {
  const accidental = formatPitchClass(pitch).slice(1)
  const textClassName = cn("tracking-normal", className)
  const lineHeight = LINE_HEIGHT_RATIO * suffixFontSize
  const suffixStyle = { fontSize: suffixFontSize, lineHeight, minHeight: lineHeight }
  return (
    <LayoutDirection rtl={false}>
      <View className="flex-row items-center">
        <Text
          variant="numeral"
          className={textClassName}
          style={{ fontSize, lineHeight: LINE_HEIGHT_RATIO * fontSize }}
        >
          {pitch.step}
        </Text>
        <View className="items-center">
          <Text variant="numeral" className={textClassName} style={suffixStyle}>
            {accidental}
          </Text>
          <Text variant="numeral" className={textClassName} style={suffixStyle}>
            {pitch.octave}
          </Text>
        </View>
      </View>
    </LayoutDirection>
  )
}
