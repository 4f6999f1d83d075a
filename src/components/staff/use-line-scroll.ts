import { Gesture, type PanGesture } from "react-native-gesture-handler"
import {
  cancelAnimation,
  clamp,
  interpolate,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
} from "react-native-reanimated"

import type { CursorTrack } from "./cursor-track"

const SEEK_DURATION_MS = 200
const PAN_THRESHOLD = 8

interface LineScrollOptions {
  position: SharedValue<number>
  track: CursorTrack
  lineWidth: number
  isScrollEnabled: boolean
}

interface LineScroll {
  /** The x of the line that is under the cursor. */
  scrollX: SharedValue<number>
  pan: PanGesture
}

/** Follows `position` along `track`. A drag moves the line away until `position` next changes. */
export function useLineScroll({
  position,
  track,
  lineWidth,
  isScrollEnabled,
}: LineScrollOptions): LineScroll {
  const scrollX = useSharedValue(0)

  useAnimatedReaction(
    // Extending the track to the left scrolls the first note in during a count-in.
    () => interpolate(position.get(), track.beats, track.xs, { extrapolateRight: "clamp" }),
    (x, previousX) => {
      if (x === previousX) return
      const isAnimated = isScrollEnabled && previousX !== null
      scrollX.set(isAnimated ? withTiming(x, { duration: SEEK_DURATION_MS }) : x)
    }
  )

  const pan = Gesture.Pan()
    .enabled(isScrollEnabled)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onBegin(() => cancelAnimation(scrollX))
    .onChange(({ changeX }) => scrollX.set(clamp(scrollX.get() - changeX, 0, lineWidth)))
    .onEnd(({ velocityX }) =>
      scrollX.set(withDecay({ velocity: -velocityX, clamp: [0, lineWidth] }))
    )

  return { scrollX, pan }
}
