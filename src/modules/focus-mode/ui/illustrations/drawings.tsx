import { range } from "es-toolkit/math"
import type { ReactNode } from "react"
import { View } from "react-native"
import Svg, { Circle, Path, Rect } from "react-native-svg"

import { buildArcPath, buildTickPath } from "@/components/ui/dial-geometry"
import { Icon, type IconData } from "@/components/ui/icon"
import { useColor } from "@/components/ui/use-color"

const CLOCK_TICKS = range(12).map((hour) => ({
  angleTurns: hour / 12,
  innerRadius: 31,
  outerRadius: 35,
}))

export function SwitchDrawing({ isOn }: { isOn: boolean }): ReactNode {
  const trackColor = useColor(isOn ? "accent" : "track")
  const thumbColor = useColor("accent-foreground")
  return (
    <Svg width={40} height={24}>
      <Rect width={40} height={24} rx={12} fill={trackColor} />
      <Circle cx={isOn ? 28 : 12} cy={12} r={9.5} fill={thumbColor} />
    </Svg>
  )
}

/** `level` is in [0, 1]. */
export function SliderDrawing({
  level,
  isActive = false,
}: {
  level: number
  isActive?: boolean
}): ReactNode {
  const color = useColor(isActive ? "link" : "track")
  const trackColor = useColor("border")
  const thumbX = 8 + 146 * level
  return (
    <Svg width={162} height={18} strokeWidth={5} strokeLinecap="round">
      <Path d="M8 9H154" stroke={trackColor} />
      <Path d={`M8 9H${thumbX}`} stroke={color} />
      <Circle cx={thumbX} cy={9} r={8} fill={color} />
    </Svg>
  )
}

export function AppIconDrawing(): ReactNode {
  const backgroundColor = useColor("accent")
  const glyphColor = useColor("accent-foreground")
  return (
    <Svg width={30} height={30} viewBox="-80 -76 160 160" fill={glyphColor}>
      <Circle cy={4} r={80} fill={backgroundColor} />
      <Path d="M-45.5 28A48 48 0 1 1 45.5 28A45.52 45.52 0 0 0-45.5 28Z" />
      <Circle cy={18} r={12.5} />
    </Svg>
  )
}

export function ClockDrawing(): ReactNode {
  const faceColor = useColor("surface")
  const trackColor = useColor("track")
  const linkColor = useColor("link")
  const handColor = useColor("foreground")
  return (
    <View className="items-center py-1">
      <Svg width={116} height={116} viewBox="-50 -50 100 100" fill="none" strokeLinecap="round">
        <Circle r={45} fill={faceColor} stroke={trackColor} strokeWidth={6} />
        <Path d={buildTickPath(CLOCK_TICKS)} stroke={trackColor} strokeWidth={2} />
        <Path d={buildArcPath(0, 1 / 3, 45)} stroke={linkColor} strokeWidth={6} />
        <Path d="M0-18V0L22 12.7" stroke={handColor} strokeWidth={3.5} strokeLinejoin="round" />
      </Svg>
    </View>
  )
}

/** `icon` on a disc, inside two rings. */
export function BadgeDrawing({ icon, size }: { icon: IconData; size: number }): ReactNode {
  const color = useColor("accent")
  return (
    <View className="items-center justify-center">
      <Svg width={size} height={size} viewBox="-50 -50 100 100" fill={color}>
        <Circle r={50} fillOpacity={0.1} />
        <Circle r={39} fillOpacity={0.18} />
        <Circle r={28} />
      </Svg>
      <View className="absolute">
        <Icon icon={icon} size={size * 0.28} color="accent-foreground" />
      </View>
    </View>
  )
}
