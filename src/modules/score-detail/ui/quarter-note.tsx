import type { ReactNode } from "react"
import Svg, { Ellipse, Rect } from "react-native-svg"

import { useColor } from "@/components/ui/use-color"

/** The note of a metronome mark. The app's fonts have no glyph for it. */
export function QuarterNote(): ReactNode {
  const color = useColor("muted")
  return (
    <Svg width={9} height={18} viewBox="0 0 9 18">
      <Ellipse cx={4.4} cy={14.6} rx={4.3} ry={2.9} transform="rotate(-22 4.4 14.6)" fill={color} />
      <Rect x={7.2} width={1.3} height={14} fill={color} />
    </Svg>
  )
}
