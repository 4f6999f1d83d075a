import type { ReactNode } from "react"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"

import type { Drawing } from "@/music/engraving/types"

import { getBoxStyle } from "./box-style"

const STAFF_LINE_OPACITY = 0.62

interface DrawingViewProps {
  drawing: Drawing
  color: string
}

export function DrawingView({ drawing, color }: DrawingViewProps): ReactNode {
  const { staffLines, symbols } = drawing.paths
  return (
    <View style={[getBoxStyle(drawing), { pointerEvents: "none" }]}>
      <Svg
        width={drawing.width}
        height={drawing.height}
        viewBox={drawing.viewBox}
        preserveAspectRatio="none"
      >
        {staffLines !== "" && <Path d={staffLines} fill={color} fillOpacity={STAFF_LINE_OPACITY} />}
        {symbols !== "" && <Path d={symbols} fill={color} />}
      </Svg>
    </View>
  )
}
