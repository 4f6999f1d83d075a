import { range } from "es-toolkit/math"
import type { ReactNode } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle } from "react-native-reanimated"

import { useCursorPosition } from "@/components/staff/use-cursor-position"

import type { Calibration } from "../store"
import { BEAT_INTERVAL_MS } from "../tap-offsets"

const POINTS_PER_BEAT = 150
const NOTE_WIDTH = 64
const STOPPED_BEATS = -0.5
/** Enough notes on each side of the line to fill the widest content column. */
const SIDE_NOTE_COUNT = 3

/** Notes whose leading edge meets a line on each beat, as in the game but with no correction. */
export function NoteLane({ calibration }: { calibration: Calibration }): ReactNode {
  const { status, getTimeMs } = calibration

  function getBeats(delayMs: number): number {
    const timeMs = getTimeMs() ?? -Infinity
    return Math.max(STOPPED_BEATS, (timeMs - delayMs) / BEAT_INTERVAL_MS)
  }

  const position = useCursorPosition({ getBeats, isRunning: status === "running", delayMs: 0 })
  const style = useAnimatedStyle(() => {
    const beats = position.get()
    const wrappedBeats = Math.min(beats, SIDE_NOTE_COUNT + (beats % 1))
    return { transform: [{ translateX: -wrappedBeats * POINTS_PER_BEAT }] }
  })

  return (
    <View
      aria-hidden
      className="h-[72px] items-center justify-center overflow-hidden rounded-2xl bg-default"
    >
      <View className="absolute h-0.5 w-full bg-track" />
      <Animated.View className="h-6 w-full items-center" style={style}>
        {range(2 * SIDE_NOTE_COUNT + 1).map((noteIndex) => (
          <View
            key={noteIndex}
            className="absolute h-6 rounded-lg bg-link"
            style={{
              width: NOTE_WIDTH,
              transform: [{ translateX: noteIndex * POINTS_PER_BEAT + NOTE_WIDTH / 2 }],
            }}
          />
        ))}
      </Animated.View>
      <View className="absolute h-14 w-[3px] rounded-full bg-foreground" />
    </View>
  )
}
