import { groupBy } from "es-toolkit/array"
import type { ReactNode } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"

import { getBoxStyle } from "@/components/staff/box-style"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"

import type { Point } from "../../diagram-geometry"
import { type Finger, type FingeredStop, NO_FINGER, THUMB } from "../../types"

const MOVE_TIMING = { duration: 90 }
/** The sign that cello music prints for the thumb. */
const THUMB_SIGN = "ϙ"

interface MarkerProps extends Point {
  finger: Finger
  size: number
  hasHalo: boolean
}

/** A numbered dot for a finger, or a ring for an open string. */
function Marker({ x, y, finger, size, hasHalo }: MarkerProps): ReactNode {
  const { formatNumber } = useFormatters()
  const movement = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x - size / 2, MOVE_TIMING) },
      { translateY: withTiming(y - size / 2, MOVE_TIMING) },
    ],
  }))
  return (
    <Animated.View
      className="absolute items-center justify-center"
      style={[{ width: size, height: size }, movement]}
    >
      {finger === NO_FINGER ? (
        <View
          testID="open-string-ring"
          className="size-3/4 rounded-full border-[3px] border-link bg-background"
        />
      ) : (
        <>
          {hasHalo && <View className="absolute -inset-1.5 rounded-full bg-link/30" />}
          <View
            testID="finger-dot"
            className="size-full items-center justify-center rounded-full bg-accent"
          >
            <Text
              allowFontScaling={false}
              className="text-center font-bold text-accent-foreground"
              style={{ fontSize: size * 0.56, lineHeight: size * 0.8 }}
            >
              {finger === THUMB ? THUMB_SIGN : formatNumber(finger)}
            </Text>
          </View>
        </>
      )}
    </Animated.View>
  )
}

function Barre({ points, thickness }: { points: Point[]; thickness: number }): ReactNode {
  const xs = points.map((point) => point.x)
  const ys = points.map((point) => point.y)
  const box = {
    x: Math.min(...xs) - thickness / 2,
    y: Math.min(...ys) - thickness / 2,
    width: Math.max(...xs) - Math.min(...xs) + thickness,
    height: Math.max(...ys) - Math.min(...ys) + thickness,
  }
  return <View className="rounded-full bg-accent/70" style={getBoxStyle(box)} />
}

interface MarkersProps {
  stops: readonly FingeredStop[]
  size: number
  getPoint: (stop: FingeredStop) => Point
}

export function Markers({ stops, size, getPoint }: MarkersProps): ReactNode {
  const pressedStops = stops.filter(({ finger }) => finger !== NO_FINGER)
  const barres = Object.values(groupBy(pressedStops, ({ finger }) => finger)).filter(
    (group) => group.length > 1
  )
  const isChord = stops.length > 1
  return (
    <>
      {barres.map((barre) => (
        <Barre key={barre[0].finger} points={barre.map(getPoint)} thickness={size * 0.6} />
      ))}
      {stops.map((stop) => (
        // In a melody one marker travels from note to note.
        <Marker
          key={isChord ? stop.stringIndex : "melody"}
          {...getPoint(stop)}
          finger={stop.finger}
          size={size}
          hasHalo={!isChord}
        />
      ))}
    </>
  )
}
