import { HugeiconsIcon, type IconSvgElement } from "@hugeicons/react-native"
import type { ReactNode } from "react"
import { View } from "react-native"

import { useServices } from "@/services/context"

import { type ColorToken, useColor } from "./use-color"

export type IconData = IconSvgElement

interface IconProps {
  icon: IconData
  size?: number
  color?: ColorToken
  /** 0 draws the outline alone and 1 a solid shape. */
  fillOpacity?: number
  /** Mirrors the icon in right-to-left layouts, as arrows and chevrons need. */
  isDirectional?: boolean
}

export function Icon({
  icon,
  size = 22,
  color = "foreground",
  fillOpacity = 0,
  isDirectional = false,
}: IconProps): ReactNode {
  const { layoutDirection } = useServices()
  const resolvedColor = useColor(color)
  const isMirrored = isDirectional && layoutDirection.isRtl()
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <HugeiconsIcon
        icon={icon}
        size={size}
        color={resolvedColor}
        strokeWidth={1.7}
        fill={resolvedColor}
        fillOpacity={fillOpacity}
      />
    </View>
  )
}
