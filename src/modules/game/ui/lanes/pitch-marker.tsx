import { type ReactNode, useEffect } from "react"
import { View } from "react-native"
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"

import type { LaneLayout } from "../../lane-layout"
import { useGameActions } from "../../use-run"

const MARKER_SIZE = 40
const FADE_DURATION_MS = 150
/** Linear, because each pitch reading restarts the animation and an ease-in would make it lag. */
const MOVE_TIMING = { duration: 40, easing: Easing.linear }
/** A pitch this far outside the part's range is drawn at the edge of the rows. */
const EDGE_SEMITONES = 1

/** A dot on the hit line at the detected pitch. */
export function PitchMarker({ layout }: { layout: LaneLayout }): ReactNode {
  const { rowPitches, rowYs, rowsBox, hitLineX } = layout
  const { subscribeToPitch } = useGameActions()
  const centerY = useSharedValue(0)
  const opacity = useSharedValue(0)

  useEffect(() => {
    const pitches = [
      rowPitches[0] - EDGE_SEMITONES,
      ...rowPitches,
      Math.max(...rowPitches) + EDGE_SEMITONES,
    ]
    const ys = [rowsBox.y + rowsBox.height, ...rowYs, rowsBox.y]
    let previousPitch: number | null = null
    return subscribeToPitch((pitch) => {
      if (pitch === previousPitch) return
      opacity.set(pitch === null ? withTiming(0, { duration: FADE_DURATION_MS }) : 1)
      if (pitch !== null) {
        const y = interpolate(pitch, pitches, ys, "clamp")
        centerY.set(previousPitch === null ? y : withTiming(y, MOVE_TIMING))
      }
      previousPitch = pitch
    })
  }, [subscribeToPitch, rowPitches, rowYs, rowsBox, centerY, opacity])

  const style = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      { translateX: hitLineX - MARKER_SIZE / 2 },
      { translateY: centerY.get() - MARKER_SIZE / 2 },
    ],
  }))
  return (
    <Animated.View
      className="absolute items-center justify-center rounded-full bg-foreground/20"
      style={[{ width: MARKER_SIZE, height: MARKER_SIZE }, style]}
    >
      <View className="size-5 rounded-full border-[3px] border-foreground bg-accent" />
    </Animated.View>
  )
}
