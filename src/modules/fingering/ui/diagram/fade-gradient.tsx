import type { ReactNode } from "react"
import { LinearGradient, Stop } from "react-native-svg"

import { type DiagramGeometry, SOLID_LENGTH_RATIO } from "../../diagram-geometry"

interface FadeGradientProps {
  id: string
  color: string
  geometry: DiagramGeometry
}

/** A paint for `Defs` that fades out wherever the instrument continues beyond the view. */
export function FadeGradient({ id, color, geometry }: FadeGradientProps): ReactNode {
  const { headLength, length, startSemitones } = geometry
  return (
    <LinearGradient
      id={id}
      gradientUnits="userSpaceOnUse"
      x1={0}
      x2={0}
      y1={headLength}
      y2={length}
    >
      <Stop offset={0} stopColor={color} stopOpacity={startSemitones === 0 ? 1 : 0} />
      <Stop offset={0.07} stopColor={color} />
      <Stop offset={SOLID_LENGTH_RATIO} stopColor={color} />
      <Stop offset={1} stopColor={color} stopOpacity={0} />
    </LinearGradient>
  )
}
