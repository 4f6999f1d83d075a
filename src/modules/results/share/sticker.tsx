import type { PropsWithChildren, ReactNode } from "react"
import { View } from "react-native"

import { toPoints } from "./card-size"
import { STICKER_COLORS } from "./colorful-backdrop"

interface PositionedViewProps extends PropsWithChildren {
  /** The centre of the children, in card units from the centre of the card. */
  x: number
  y: number
  rotationDeg: number
}

/** Positions with a transform, which a right-to-left layout does not mirror. */
export function PositionedView({ x, y, rotationDeg, children }: PositionedViewProps): ReactNode {
  const transform = [
    { translateX: toPoints(x) },
    { translateY: toPoints(y) },
    { rotate: `${rotationDeg}deg` },
  ]
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View style={{ transform }}>{children}</View>
    </View>
  )
}

interface StickerProps extends PropsWithChildren {
  color: string
  /** In card units. */
  cornerRadius: number
}

/** The shadow is a view, because Android captures on a software canvas, which omits elevation. */
export function Sticker({ color, cornerRadius, children }: StickerProps): ReactNode {
  const borderRadius = toPoints(cornerRadius)
  const borderWidth = toPoints(4)
  return (
    <View>
      <View
        className="absolute inset-0"
        style={{
          borderRadius,
          backgroundColor: STICKER_COLORS.shadow,
          transform: [{ translateY: toPoints(5) }],
        }}
      />
      <View className="bg-white" style={{ borderRadius, padding: borderWidth }}>
        <View
          style={{
            borderRadius: borderRadius - borderWidth,
            backgroundColor: color,
            paddingVertical: toPoints(8),
            paddingHorizontal: toPoints(10),
          }}
        >
          {children}
        </View>
      </View>
    </View>
  )
}
