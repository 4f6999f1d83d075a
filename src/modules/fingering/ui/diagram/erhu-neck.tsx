import { Fragment, type ReactNode, useId } from "react"
import { Defs, Line, Path, Rect } from "react-native-svg"

import { useColor } from "@/components/ui/use-color"

import type { DiagramGeometry, Guide } from "../../diagram-geometry"
import { FadeGradient } from "./fade-gradient"

const WOOD_COLOR = "#6b2a1e"
const WOOD_HIGHLIGHT_COLOR = "#9c4a34"
const PEG_COLOR = "#8a5a33"
const BONE_COLOR = "#ddd3bd"
const CORD_COLOR = "#c7b48a"
const CORD_OFFSETS = [-6, -3, 0]

/** The inner string is wound on the upper peg. */
export function getPegY({ headLength }: DiagramGeometry, stringIndex: number): number {
  return headLength * (0.42 + 0.24 * stringIndex)
}

function Pegs({ geometry }: { geometry: DiagramGeometry }): ReactNode {
  const { getX, getStringX, headLength } = geometry
  const radius = headLength * 0.085
  const endX = getX(0, 0) + radius
  return [0, 1].map((stringIndex) => {
    const y = getPegY(geometry, stringIndex)
    const tipX = getStringX(stringIndex, y) + radius
    const outline = `M${endX} ${y - radius}L${tipX} ${y - radius / 3}v${radius / 1.5}L${endX} ${y + radius}a${radius} ${radius} 0 0 1 0 ${-2 * radius}`
    return (
      <Fragment key={stringIndex}>
        <Path d={outline} fill={PEG_COLOR} />
        <Line
          x1={endX}
          x2={endX}
          y1={y - radius}
          y2={y + radius}
          stroke={BONE_COLOR}
          strokeWidth={2.5}
        />
      </Fragment>
    )
  })
}

interface ErhuNeckProps {
  geometry: DiagramGeometry
  guides: readonly Guide[]
}

/** The round neck from the side, with the qianjin: the cord that sets the strings' open length. */
export function ErhuNeck({ geometry, guides }: ErhuNeckProps): ReactNode {
  const { getX, getY, getStringX, headLength, length, startSemitones } = geometry
  const woodId = useId()
  const highlightId = useId()
  const guideColor = useColor("muted")
  const x = getX(0.19, 0)
  const width = getX(0.31, 0) - x
  const isHeadVisible = startSemitones === 0
  return (
    <>
      <Defs>
        <FadeGradient id={woodId} color={WOOD_COLOR} geometry={geometry} />
        <FadeGradient id={highlightId} color={WOOD_HIGHLIGHT_COLOR} geometry={geometry} />
      </Defs>
      {guides.map(({ semitones }) => {
        const y = getY(semitones)
        return (
          <Line
            key={semitones}
            x1={getX(0.04, y)}
            x2={getX(0.95, y)}
            y1={y}
            y2={y}
            stroke={guideColor}
            strokeDasharray="2 4"
            opacity={0.6}
          />
        )
      })}
      {isHeadVisible && <Pegs geometry={geometry} />}
      <Rect x={x} y={width - 1} width={width} height={length} fill={`url(#${woodId})`} />
      <Rect
        x={x + width * 0.2}
        y={width - 1}
        width={width * 0.25}
        height={length}
        fill={`url(#${highlightId})`}
      />
      {isHeadVisible && (
        <>
          <Path
            d={`M${x} ${width}q0 ${-width * 0.5} ${-width * 0.5} ${-width * 0.7}q${width * 1.5} ${-width * 0.7} ${width * 1.5} ${width * 0.7}z`}
            fill={BONE_COLOR}
          />
          {CORD_OFFSETS.map((offset) => (
            <Path
              key={offset}
              d={`M${x - 1} ${headLength + 1.5 * offset + 3}h${width + 2}L${getStringX(1, 0) + 2} ${headLength + offset / 2}`}
              fill="none"
              stroke={CORD_COLOR}
              strokeWidth={2.4}
              strokeLinecap="round"
            />
          ))}
        </>
      )}
    </>
  )
}
