import type { ReactNode } from "react"

import { SERIF_FONT_FAMILIES } from "@/components/ui/fonts"
import { Text } from "@/components/ui/text"

import { toPoints } from "./card-size"
import { fitText, LINE_HEIGHT_RATIO, type TextBox } from "./text-fit"

interface CardTextProps {
  children: string
  color: string
  /** The largest font size, in card units. */
  size: number
  /** The space that the text shrinks to fit, in card units. Its parent's width wraps it. */
  box: TextBox
  serif?: keyof typeof SERIF_FONT_FAMILIES
  className?: string
}

/** Text that depends on neither the theme nor the system text size. */
export function CardText({
  children,
  color,
  size,
  box,
  serif,
  className,
}: CardTextProps): ReactNode {
  const { fontSize, lineCount } = fitText(children, size, box)
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lineCount}
      className={className}
      style={[
        { color, fontSize: toPoints(fontSize), lineHeight: toPoints(fontSize * LINE_HEIGHT_RATIO) },
        serif && { fontFamily: SERIF_FONT_FAMILIES[serif] },
      ]}
    >
      {children}
    </Text>
  )
}
