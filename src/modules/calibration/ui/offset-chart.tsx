import { clamp } from "es-toolkit/math"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Svg, { Circle, Line, Rect } from "react-native-svg"

import { Card } from "@/components/ui/card"
import { DirectionalView } from "@/components/ui/directional-view"
import { Text } from "@/components/ui/text"
import { useColor } from "@/components/ui/use-color"

import {
  BEAT_INTERVAL_MS,
  calculateLatencyMs,
  isOutlier,
  LATENCY_RANGE_MS,
  MAX_DEVIATION_MS,
  type Tap,
} from "../tap-offsets"

const HEIGHT = 40
const DOT_RADIUS = 4
/** Spreads taps with equal offsets, so that each stays visible. */
const DOT_Y_POSITIONS = [20, 13, 27, 17, 23, 9, 31]

function OffsetPlot({ taps, width }: { taps: readonly Tap[]; width: number }): ReactNode {
  const { t } = useTranslation()
  const accentColor = useColor("link")
  const mutedColor = useColor("muted")
  const trackColor = useColor("track")
  const latencyMs = taps.length > 0 ? calculateLatencyMs(taps) : 0
  const getX = (offsetMs: number): number =>
    clamp(
      ((offsetMs - LATENCY_RANGE_MS.min) / BEAT_INTERVAL_MS) * width,
      DOT_RADIUS,
      width - DOT_RADIUS
    )
  const bandX = getX(latencyMs - MAX_DEVIATION_MS)
  const bandWidth = getX(latencyMs + MAX_DEVIATION_MS) - bandX
  return (
    <>
      <Svg width={width} height={HEIGHT}>
        <Line x2={width} y1={HEIGHT / 2} y2={HEIGHT / 2} stroke={trackColor} strokeWidth={2} />
        <Line
          x1={getX(0)}
          x2={getX(0)}
          y1={6}
          y2={HEIGHT - 6}
          stroke={mutedColor}
          strokeWidth={2}
        />
        {taps.length > 0 && (
          <Rect
            x={bandX}
            width={bandWidth}
            height={HEIGHT}
            rx={10}
            fill={accentColor}
            opacity={0.14}
          />
        )}
        {taps.map((tap, tapIndex) => (
          <Circle
            key={tap.beatIndex}
            cx={getX(tap.offsetMs)}
            cy={DOT_Y_POSITIONS[tapIndex % DOT_Y_POSITIONS.length]}
            r={DOT_RADIUS}
            fill={isOutlier(tap, latencyMs) ? mutedColor : accentColor}
            opacity={0.75}
          />
        ))}
      </Svg>
      {taps.length > 0 && (
        <View style={{ transform: [{ translateX: getX(latencyMs) - width / 2 }] }}>
          <Text variant="detail" className="text-center font-semibold text-link tabular-nums">
            {t("units.milliseconds", { milliseconds: latencyMs })}
          </Text>
        </View>
      )}
    </>
  )
}

function AxisLabel({ children }: { children: string }): ReactNode {
  return (
    <View className="justify-center" style={{ height: HEIGHT }}>
      <Text variant="detail" maxFontSizeMultiplier={1.3}>
        {children}
      </Text>
    </View>
  )
}

/** Plots each tap against its beat, and labels their median. */
export function OffsetChart({ taps }: { taps: readonly Tap[] }): ReactNode {
  const { t } = useTranslation()
  const [width, setWidth] = useState(0)
  return (
    <Card className="pb-2">
      <DirectionalView direction="ltr" className="min-h-[62px] flex-row gap-2">
        <AxisLabel>{t("calibration.early")}</AxisLabel>
        <View
          className="flex-1 gap-1"
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && <OffsetPlot taps={taps} width={width} />}
        </View>
        <AxisLabel>{t("calibration.late")}</AxisLabel>
      </DirectionalView>
    </Card>
  )
}
