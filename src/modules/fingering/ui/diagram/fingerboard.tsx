import { Fragment, type ReactNode, useId } from "react"
import { Circle, Defs, Line, Polygon, Rect } from "react-native-svg"

import type { DiagramGeometry, Guide } from "../../diagram-geometry"
import type { FingerboardStyle } from "../../diagram-styles"
import type { StringInstrument } from "../../types"
import { FadeGradient } from "./fade-gradient"

const BONE_COLOR = "#ece6d9"
const BONE_OUTLINE_COLOR = "#b5ab96"
const CAPO_COLOR = "#52525b"
const FRET_COLOR = "#bdb9b1"
const OCTAVE_FRET = 12
/** Bands from these ratios to their mirror images overlap, which shades the board as if curved. */
const HIGHLIGHT_RATIOS = [0.03, 0.07, 0.12, 0.18, 0.25, 0.33]

interface FingerboardProps {
  boardStyle: FingerboardStyle
  instrument: StringInstrument
  geometry: DiagramGeometry
  guides: readonly Guide[]
}

function getBandPoints({ getX, headLength, length }: DiagramGeometry, edgeRatio: number): string {
  return [
    [getX(edgeRatio, headLength), headLength],
    [getX(1 - edgeRatio, headLength), headLength],
    [getX(1 - edgeRatio, length), length],
    [getX(edgeRatio, length), length],
  ].join(" ")
}

function Inlays({ boardStyle, instrument, geometry, guides }: FingerboardProps): ReactNode {
  const { getX, getY, dotSize } = geometry
  const gapRatio = 1 / instrument.strings.length
  return guides.flatMap(({ semitones }) => {
    const fret = semitones + instrument.capoFret
    if (!boardStyle.inlayFrets.includes(fret)) return []
    const y = (getY(semitones - 1) + getY(semitones)) / 2
    const ratios = fret === OCTAVE_FRET ? [0.5 - gapRatio, 0.5 + gapRatio] : [0.5]
    return ratios.map((ratio) => (
      <Circle
        key={`${fret}:${ratio}`}
        cx={getX(ratio, y)}
        cy={y}
        r={dotSize / 6}
        fill={BONE_COLOR}
        opacity={0.8}
      />
    ))
  })
}

function Nut({ instrument, geometry }: FingerboardProps): ReactNode {
  const { getX, headLength } = geometry
  const hasCapo = instrument.capoFret > 0
  const overhang = hasCapo ? 5 : 2
  const thickness = hasCapo ? 14 : 9
  return (
    <Rect
      x={getX(0, headLength) - overhang}
      y={headLength - thickness + 1}
      width={getX(1, headLength) - getX(0, headLength) + 2 * overhang}
      height={thickness}
      rx={thickness / 2.5}
      fill={hasCapo ? CAPO_COLOR : BONE_COLOR}
      stroke={hasCapo ? CAPO_COLOR : BONE_OUTLINE_COLOR}
    />
  )
}

/** A tapered board, with frets and inlays or with a learner's tapes. */
export function Fingerboard(props: FingerboardProps): ReactNode {
  const { boardStyle, instrument, geometry, guides } = props
  const { getX, getY } = geometry
  const edgeId = useId()
  const centerId = useId()
  return (
    <>
      <Defs>
        <FadeGradient id={edgeId} color={boardStyle.edgeColor} geometry={geometry} />
        <FadeGradient id={centerId} color={boardStyle.centerColor} geometry={geometry} />
      </Defs>
      <Polygon points={getBandPoints(geometry, 0)} fill={`url(#${edgeId})`} />
      {HIGHLIGHT_RATIOS.map((ratio) => (
        <Polygon
          key={ratio}
          points={getBandPoints(geometry, ratio)}
          fill={`url(#${centerId})`}
          opacity={0.22}
        />
      ))}
      <Inlays {...props} />
      {guides.map(({ semitones }) => {
        const y = getY(semitones)
        const xs = { x1: getX(0, y), x2: getX(1, y) }
        return (
          <Fragment key={semitones}>
            {instrument.isFretted && (
              <Line {...xs} y1={y + 2} y2={y + 2} stroke="black" strokeWidth={3} opacity={0.3} />
            )}
            <Line
              {...xs}
              y1={y}
              y2={y}
              stroke={FRET_COLOR}
              strokeWidth={3}
              opacity={instrument.isFretted ? 1 : 0.25}
            />
          </Fragment>
        )
      })}
      {geometry.startSemitones === 0 && <Nut {...props} />}
    </>
  )
}
