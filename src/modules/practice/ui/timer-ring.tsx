import { range } from "es-toolkit/math"
import type { ReactNode } from "react"
import Svg, { Circle, Path } from "react-native-svg"

import {
  buildArcPath,
  buildTickPath,
  type DialTick,
  getDialPoint,
} from "@/components/ui/dial-geometry"
import { useColor } from "@/components/ui/use-color"

const VIEW_BOX = "-150 -150 300 300"
const RING_RADIUS = 135
const RING_WIDTH = 14
const TICK_COUNT = 48
const TICKS_PER_MAJOR_TICK = 4

const TICKS: DialTick[] = range(TICK_COUNT).map((tickIndex) => ({
  angleTurns: tickIndex / TICK_COUNT,
  innerRadius: tickIndex % TICKS_PER_MAJOR_TICK === 0 ? 110 : 115,
  outerRadius: 119,
}))

interface TimerRingProps {
  size: number
  /** In [0, 1]. */
  progress: number
  hasKnob?: boolean
}

export function TimerRing({ size, progress, hasKnob = false }: TimerRingProps): ReactNode {
  const accentColor = useColor("accent")
  const knobColor = useColor("accent-foreground")
  const foregroundColor = useColor("foreground")
  const linkColor = useColor("link")
  const passedTickCount = Math.floor(progress * TICK_COUNT) + 1
  const knob = getDialPoint(progress, RING_RADIUS)

  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} fill="none" strokeLinecap="round">
      <Circle
        r={RING_RADIUS}
        stroke={foregroundColor}
        strokeOpacity={0.08}
        strokeWidth={RING_WIDTH}
      />
      <Path
        d={buildTickPath(TICKS)}
        stroke={foregroundColor}
        strokeOpacity={0.16}
        strokeWidth={1.5}
      />
      <Path
        d={buildTickPath(TICKS.slice(0, passedTickCount))}
        stroke={linkColor}
        strokeWidth={1.5}
      />
      <Path
        d={buildArcPath(0, progress, RING_RADIUS)}
        stroke={accentColor}
        strokeWidth={RING_WIDTH}
      />
      <Circle cx={knob.x} cy={knob.y} r={hasKnob ? 14 : RING_WIDTH / 2} fill={accentColor} />
      <Circle cx={knob.x} cy={knob.y} r={hasKnob ? 11 : 3} fill={knobColor} />
    </Svg>
  )
}
