import { type ReactNode, useId } from "react"
import { Defs, Polygon } from "react-native-svg"

import type { DiagramGeometry } from "../../diagram-geometry"
import { FadeGradient } from "./fade-gradient"

interface StringLineProps {
  geometry: DiagramGeometry
  stringIndex: number
  startY: number
  color: string
  width: number
}

export function StringLine({
  geometry,
  stringIndex,
  startY,
  color,
  width,
}: StringLineProps): ReactNode {
  const paintId = useId()
  const { getStringX, length } = geometry
  const startX = getStringX(stringIndex, startY) - width / 2
  const endX = getStringX(stringIndex, length) - width / 2
  const points = [
    [startX, startY],
    [startX + width, startY],
    [endX + width, length],
    [endX, length],
  ]
  return (
    <>
      <Defs>
        <FadeGradient id={paintId} color={color} geometry={geometry} />
      </Defs>
      <Polygon points={points.join(" ")} fill={`url(#${paintId})`} />
    </>
  )
}
