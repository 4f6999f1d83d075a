import { clamp, range } from "es-toolkit/math"
import { type ReactNode, useEffect } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated"
import Svg, { Path } from "react-native-svg"
import { cn } from "tailwind-variants"

import { buildArcPath, buildTickPath, getDialPoint } from "@/components/ui/dial-geometry"
import { Text } from "@/components/ui/text"
import { useColor } from "@/components/ui/use-color"
import { useFormatters } from "@/localization/formatters"
import { useServices } from "@/services/context"

import { getTunerStore, useTuner } from "../store"
import { getIntonation, IN_TUNE_CENTS } from "../target"
import { formatOffset } from "./format-offset"

// Lengths are in view-box units. The origin is the needle's pivot, below the visible area.
const VIEW_WIDTH = 358
const VIEW_HEIGHT = 132
const VIEW_TOP = -238
const VIEW_BOX = `${-VIEW_WIDTH / 2} ${VIEW_TOP} ${VIEW_WIDTH} ${VIEW_HEIGHT}`
const VIEW_CENTER_Y = VIEW_TOP + VIEW_HEIGHT / 2
const SCALE_RADIUS = 208
const NEEDLE_LENGTH = 104
const NEEDLE_CENTER_RADIUS = 162

/** From the scale to the centre of a label, in points. */
const LABEL_OFFSET = 21

const MAX_CENTS = 50
const CENTS_PER_TICK = 2.5
const TURNS_PER_CENT = 0.128 / MAX_CENTS
const TICK_CENTS = range((2 * MAX_CENTS) / CENTS_PER_TICK + 1).map(
  (tickIndex) => tickIndex * CENTS_PER_TICK - MAX_CENTS
)
const LABELED_CENTS = [-50, -25, 0, 25, 50]
/** Critically damped, so the needle never overshoots. */
const NEEDLE_SPRING = { mass: 1, stiffness: 196, damping: 28 }

function buildScalePath(tickCents: readonly number[]): string {
  return buildTickPath(
    tickCents.map((cents) => ({
      angleTurns: cents * TURNS_PER_CENT,
      innerRadius: SCALE_RADIUS - getTickLength(cents),
      outerRadius: SCALE_RADIUS,
    }))
  )
}

function getTickLength(cents: number): number {
  if (LABELED_CENTS.includes(cents)) return 26
  return Number.isInteger(cents) ? 16 : 10
}

const SCALE_PATH = buildScalePath(TICK_CENTS)
const LABELED_PATH = buildScalePath(LABELED_CENTS)
const IN_TUNE_PATH = buildScalePath(TICK_CENTS.filter((cents) => getIntonation(cents) === "inTune"))
const IN_TUNE_TURNS = IN_TUNE_CENTS * TURNS_PER_CENT
const IN_TUNE_ZONE_PATH = buildArcPath(-IN_TUNE_TURNS, IN_TUNE_TURNS, SCALE_RADIUS - 13)

/** The scale and the needle. Screen readers get the same reading from the status below it. */
export function CentsGauge({ width }: { width: number }): ReactNode {
  const formatters = useFormatters()
  const mutedColor = useColor("muted")
  const successColor = useColor("success")
  const scale = width / VIEW_WIDTH
  return (
    <View aria-hidden className="items-center justify-center self-center">
      <Svg
        width={width}
        height={VIEW_HEIGHT * scale}
        viewBox={VIEW_BOX}
        fill="none"
        strokeWidth={2}
      >
        <Path d={IN_TUNE_ZONE_PATH} stroke={successColor} strokeOpacity={0.16} strokeWidth={44} />
        <Path d={SCALE_PATH} stroke={mutedColor} strokeOpacity={0.45} strokeLinecap="round" />
        <Path d={LABELED_PATH} stroke={mutedColor} strokeLinecap="round" />
        <Path d={IN_TUNE_PATH} stroke={successColor} strokeLinecap="round" />
      </Svg>
      {LABELED_CENTS.map((cents) => {
        const { x, y } = getDialPoint(cents * TURNS_PER_CENT, SCALE_RADIUS * scale + LABEL_OFFSET)
        const transform = [{ translateX: x }, { translateY: y - VIEW_CENTER_Y * scale }]
        return (
          <Text
            key={cents}
            variant="detail"
            maxFontSizeMultiplier={1}
            className="absolute"
            style={{ transform }}
          >
            {formatOffset(cents, formatters)}
          </Text>
        )
      })}
      <Needle scale={scale} />
    </View>
  )
}

function Needle({ scale }: { scale: number }): ReactNode {
  const store = getTunerStore(useServices())
  const intonation = useTuner(({ measurement }) => measurement && getIntonation(measurement.cents))
  const needleCents = useSharedValue(0)

  useEffect(
    () =>
      store.subscribe(({ measurement }, previous) => {
        if (measurement?.cents === previous.measurement?.cents) return
        const cents = clamp(measurement?.cents ?? 0, -MAX_CENTS, MAX_CENTS)
        needleCents.set(withSpring(cents, NEEDLE_SPRING))
      }),
    [needleCents, store]
  )

  const needleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -VIEW_CENTER_Y * scale },
      { rotate: `${(360 * TURNS_PER_CENT * needleCents.get()).toFixed(2)}deg` },
      { translateY: -NEEDLE_CENTER_RADIUS * scale },
    ],
  }))

  return (
    <Animated.View className="absolute" style={needleStyle}>
      <View
        className={cn(
          "w-[5px] rounded-full",
          intonation === "inTune" ? "bg-success" : "bg-warning",
          intonation === undefined && "bg-track"
        )}
        style={{ height: NEEDLE_LENGTH * scale }}
      />
    </Animated.View>
  )
}
