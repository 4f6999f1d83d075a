import type { ReactNode } from "react"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"

import type { CoverDesign } from "./cover-design"

interface PatternShape {
  /** In a 100 × 100 view box. */
  path: string
  /** Absent when the path is filled. */
  strokeWidth?: number
}

const SHAPES: Record<CoverDesign["pattern"], PatternShape> = {
  discs: {
    path: "M44 14a40 40 0 1 0 80 0a40 40 0 1 0-80 0ZM-18 94a28 28 0 1 0 56 0a28 28 0 1 0-56 0Z",
  },
  rings: {
    path: "M22 96a68 68 0 1 0 136 0a68 68 0 1 0-136 0ZM46 96a44 44 0 1 0 88 0a44 44 0 1 0-88 0Z",
    strokeWidth: 11,
  },
  staff: {
    path: "M-5 48L105 10M-5 62L105 24M-5 76L105 38M-5 90L105 52M-5 104L105 66",
    strokeWidth: 3.5,
  },
  keys: { path: "M8 0h15v46H8ZM31 0h15v26H31ZM54 74h15v26H54ZM77 54h15v46H77Z" },
  waves: {
    path: "M-10 16q15-14 30 0t30 0t30 0t30 0M-10 84q15-14 30 0t30 0t30 0t30 0",
    strokeWidth: 8,
  },
  diamonds: { path: "M14-26l42 42l-42 42l-42-42ZM88 56l32 32l-32 32l-32-32Z" },
}

/** Covers its parent with translucent white shapes. */
export function CoverPattern({ pattern }: Pick<CoverDesign, "pattern">): ReactNode {
  const { path, strokeWidth } = SHAPES[pattern]
  const paint =
    strokeWidth === undefined ? { fill: "white" } : { fill: "none", stroke: "white", strokeWidth }
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Path d={path} fillOpacity={0.17} strokeOpacity={0.17} {...paint} />
      </Svg>
    </View>
  )
}
