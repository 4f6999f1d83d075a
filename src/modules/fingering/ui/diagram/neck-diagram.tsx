import { type ReactNode, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Svg, { G } from "react-native-svg"

import { StaffViewport, type ViewportSize } from "@/components/staff/staff-viewport"
import { useColor } from "@/components/ui/use-color"
import { formatNoteName } from "@/localization/note-names"

import { createDiagramGeometry, getNeckView, listGuides, type Point } from "../../diagram-geometry"
import { DIAGRAM_STYLES } from "../../diagram-styles"
import type { ChartInstrument } from "../../instruments"
import type { Fingering, StringInstrument } from "../../types"
import { ErhuNeck, getPegY } from "./erhu-neck"
import { Fingerboard } from "./fingerboard"
import { Markers } from "./markers"
import { NeckLabels } from "./neck-labels"
import { StringLine } from "./string-line"

const NUT_OVERLAP = 8
/** A fingerboard is dark in both themes. */
const PLAYED_STRING_COLOR = "#60a5fa"
const SPACING = {
  upright: { gutterWidth: 26, headLength: 42, erhuHeadLength: 92 },
  horizontal: { gutterWidth: 18, headLength: 34, erhuHeadLength: 58 },
}

interface NeckDiagramProps {
  chartInstrument: ChartInstrument
  instrument: StringInstrument
  fingering: Fingering
  /** Puts the nut on the left and string 1 at the top, as in tablature. */
  isHorizontal: boolean
}

function SizedDiagram({
  chartInstrument,
  instrument,
  fingering,
  isHorizontal,
  width,
  height,
}: NeckDiagramProps & ViewportSize): ReactNode {
  const { t } = useTranslation()
  const linkColor = useColor("link")
  const style = DIAGRAM_STYLES[chartInstrument]
  const { fingerboard } = style
  const { startSemitones, endSemitones } = getNeckView(style, fingering)
  const handPosition = fingering.frame?.position ?? 1
  // Most notes leave the hand where it is, and then the neck does not render again.
  const neck = useMemo(() => {
    const { gutterWidth, headLength, erhuHeadLength } =
      SPACING[isHorizontal ? "horizontal" : "upright"]
    const view = { startSemitones, endSemitones }
    const geometry = createDiagramGeometry(style, instrument.isFretted, view, {
      width: isHorizontal ? height : width,
      length: isHorizontal ? width : height,
      headLength: style.fingerboard || startSemitones > 0 ? headLength : erhuHeadLength,
      gutterWidth,
    })
    return { geometry, guides: listGuides(style, instrument, view, handPosition) }
  }, [style, instrument, startSemitones, endSemitones, handPosition, isHorizontal, width, height])
  const { geometry, guides } = neck
  const playedColor = fingerboard ? PLAYED_STRING_COLOR : linkColor
  const strings = instrument.strings.map((pitch, stringIndex) => ({
    stringIndex,
    name: formatNoteName(pitch, t),
    isPlayed: fingering.stops.some((stop) => stop.stringIndex === stringIndex),
  }))
  const orientPoint = ({ x, y }: Point): Point =>
    isHorizontal ? { x: y, y: height - x } : { x, y }

  return (
    <View aria-hidden className="pointer-events-none absolute" style={{ width, height }}>
      <Svg width={width} height={height}>
        <G
          transform={isHorizontal ? `matrix(0 -1 1 0 0 ${height})` : "matrix(1 0 0 1 0 0)"}
          opacity={fingering.status === "playable" ? 1 : 0.45}
        >
          {fingerboard ? (
            <Fingerboard
              boardStyle={fingerboard}
              instrument={instrument}
              geometry={geometry}
              guides={guides}
            />
          ) : (
            <ErhuNeck geometry={geometry} guides={guides} />
          )}
          {strings.map(({ stringIndex, isPlayed }) => (
            <StringLine
              key={stringIndex}
              geometry={geometry}
              stringIndex={stringIndex}
              startY={
                fingerboard ? geometry.headLength - NUT_OVERLAP : getPegY(geometry, stringIndex)
              }
              color={isPlayed ? playedColor : style.strings[stringIndex].color}
              width={style.strings[stringIndex].width}
            />
          ))}
        </G>
      </Svg>
      <NeckLabels geometry={geometry} strings={strings} guides={guides} orientPoint={orientPoint} />
      <Markers
        stops={fingering.stops}
        size={geometry.dotSize}
        getPoint={(stop) => orientPoint(geometry.getStopPoint(stop))}
      />
    </View>
  )
}

/** The strings with a marker for each note. `className` must give it a size. It is never mirrored. */
export function NeckDiagram({
  className,
  ...props
}: NeckDiagramProps & { className: string }): ReactNode {
  return (
    <StaffViewport className={className}>
      {(size) => <SizedDiagram {...props} {...size} />}
    </StaffViewport>
  )
}
