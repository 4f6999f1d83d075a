import type { ReactNode } from "react"
import { cn } from "tailwind-variants"

import { getBoxStyle } from "@/components/staff/box-style"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"

import type { DiagramGeometry, Guide, Point } from "../../diagram-geometry"

const LABEL_WIDTH = 32
const LABEL_HEIGHT = 18

function Label({ x, y, text, className }: Point & { text: string; className: string }): ReactNode {
  const box = {
    x: x - LABEL_WIDTH / 2,
    y: y - LABEL_HEIGHT / 2,
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
  }
  return (
    <Text
      variant="detail"
      allowFontScaling={false}
      className={cn("text-center", className)}
      style={getBoxStyle(box)}
    >
      {text}
    </Text>
  )
}

interface NeckLabelsProps {
  geometry: DiagramGeometry
  strings: readonly { stringIndex: number; name: string; isPlayed: boolean }[]
  guides: readonly Guide[]
  /** Converts a point of the upright `geometry` to the view's coordinates. */
  orientPoint: (point: Point) => Point
}

/** The name of each string and the label of each guide. */
export function NeckLabels({ geometry, strings, guides, orientPoint }: NeckLabelsProps): ReactNode {
  const { formatDigits } = useFormatters()
  return (
    <>
      {strings.map(({ stringIndex, name, isPlayed }) => (
        <Label
          key={stringIndex}
          {...orientPoint({
            x: geometry.getStringX(stringIndex, geometry.headLength),
            y: LABEL_HEIGHT / 2,
          })}
          text={name}
          className={isPlayed ? "font-bold text-link" : "font-semibold"}
        />
      ))}
      {guides.map(({ semitones, label }) => (
        <Label
          key={semitones}
          {...orientPoint({
            x: geometry.gutterWidth / 2,
            y: geometry.getStopPoint({ stringIndex: 0, semitones }).y,
          })}
          text={formatDigits(label)}
          className="text-[12px] leading-[18px]"
        />
      ))}
    </>
  )
}
