import { range } from "es-toolkit/math"
import type { ReactNode } from "react"
import { View } from "react-native"
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated"
import Svg, { Circle, Path } from "react-native-svg"

import { buildTickPath, type DialTick } from "@/components/ui/dial-geometry"
import { useColor } from "@/components/ui/use-color"

import { BPM_RANGE } from "../preset"

export const BPM_PER_TURN = 360

const BPM_PER_TICK = 5
const CENTER_BPM = (BPM_RANGE.min + BPM_RANGE.max) / 2
const VIEW_BOX = "-150 -150 300 300"

function getAngleTurns(bpm: number): number {
  "worklet"
  return (bpm - CENTER_BPM) / BPM_PER_TURN
}

const TICKS: DialTick[] = range(BPM_RANGE.min, BPM_RANGE.max + 1, BPM_PER_TICK).map((bpm) => ({
  angleTurns: getAngleTurns(bpm),
  innerRadius: 133,
  outerRadius: 146,
}))

interface DialFaceProps {
  size: number
  bpm: number
  dragBpm: SharedValue<number | undefined>
}

export function DialFace({ size, bpm, dragBpm }: DialFaceProps): ReactNode {
  const activeTickCount = Math.floor((bpm - BPM_RANGE.min) / BPM_PER_TICK) + 1
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${360 * getAngleTurns(dragBpm.get() ?? bpm)}deg` }],
  }))
  return (
    <>
      <DialScale size={size} activeTickCount={activeTickCount} />
      <Animated.View className="absolute inset-[14.5%] items-center" style={knobStyle}>
        <View className="size-4 rounded-full bg-link" />
      </Animated.View>
    </>
  )
}

function DialScale({
  size,
  activeTickCount,
}: {
  size: number
  activeTickCount: number
}): ReactNode {
  const faceColor = useColor("foreground")
  const borderColor = useColor("border")
  const trackColor = useColor("track")
  const activeColor = useColor("link")
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} strokeLinecap="round" strokeWidth={2.5}>
      <Circle r={117} fill={faceColor} fillOpacity={0.05} stroke={borderColor} strokeWidth={1} />
      <Path d={buildTickPath(TICKS.slice(activeTickCount))} stroke={trackColor} />
      <Path d={buildTickPath(TICKS.slice(0, activeTickCount))} stroke={activeColor} />
    </Svg>
  )
}
