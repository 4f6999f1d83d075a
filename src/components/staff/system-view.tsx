import { memo, type ReactNode } from "react"
import { Text, View } from "react-native"

import { SERIF_FONT_FAMILIES } from "@/components/ui/fonts"
import { useColor } from "@/components/ui/use-color"
import type { EngravedSystem, TextItem } from "@/music/engraving/types"

import { getBoxStyle } from "./box-style"
import { DrawingView } from "./drawing-view"

/** Added to a text's measured width, so that rounding or a fallback font never truncates it. */
const EXTRA_TEXT_WIDTH = 40
const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 }

/** Part of the engraving: its font, size and direction do not follow the app's text settings. */
function EngravedText({ item, color }: { item: TextItem; color: string }): ReactNode {
  const x = item.x - EXTRA_TEXT_WIDTH * ALIGNMENT_RATIOS[item.align]
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={{
        ...getBoxStyle({ ...item, x, width: item.width + EXTRA_TEXT_WIDTH }),
        color,
        fontFamily: SERIF_FONT_FAMILIES[item.face],
        fontSize: item.fontSize,
        lineHeight: item.height,
        textAlign: item.align,
        includeFontPadding: false,
      }}
    >
      {item.text}
    </Text>
  )
}

/** Draws one engraved system. It is not interactive and is hidden from screen readers. */
export const SystemView = memo(function SystemView({
  system,
}: {
  system: EngravedSystem
}): ReactNode {
  const color = useColor("foreground")
  return (
    <View aria-hidden style={{ width: system.width, height: system.height, pointerEvents: "none" }}>
      {system.drawings.map((drawing, drawingIndex) => (
        <DrawingView key={drawingIndex} drawing={drawing} color={color} />
      ))}
      {system.texts.map((item, textIndex) => (
        <EngravedText key={textIndex} item={item} color={color} />
      ))}
    </View>
  )
})
