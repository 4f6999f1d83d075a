import type { ReactNode } from "react"
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from "react-native-reanimated"

import type { EngravedSystem } from "@/music/engraving/types"
import { STAFF_SPACE } from "@/music/engraving/units"
import type { NoteEvent, PlayedSpan, Timeline } from "@/music/timeline/types"

import { getHighlightBox } from "./box-style"
import { createMeasureTracks, findTrack } from "./cursor-track"

const CURSOR_WIDTH_SPACES = 2.8

export interface StaffCursor {
  timeline: Timeline
  /** From `useCursorPosition`. */
  position: SharedValue<number>
  /** The events that are coloured while they sound. */
  events: readonly NoteEvent[]
  /** The span that playback repeats, so that scrolling anticipates its start. */
  loop?: PlayedSpan
}

interface SystemCursorProps extends StaffCursor {
  system: EngravedSystem
}

/** Each system has its own cursor, so a line break or a repeat needs nothing from the JS thread. */
export function SystemCursor({ system, timeline, position }: SystemCursorProps): ReactNode {
  const tracks = createMeasureTracks(timeline, system.measures)
  const width = CURSOR_WIDTH_SPACES * STAFF_SPACE * system.pathScale
  const { y, height } = getHighlightBox(system, system.measures[0])

  const animatedStyle = useAnimatedStyle(() => {
    const positionBeats = Math.max(0, position.get())
    const track = findTrack(tracks, positionBeats)
    const x = track ? interpolate(positionBeats, track.beats, track.xs) : 0
    return { opacity: track ? 1 : 0, transform: [{ translateX: x - width / 2 }] }
  })

  return (
    <Animated.View
      testID="staff-cursor"
      className="pointer-events-none absolute rounded-md bg-link/25"
      style={[{ top: y, width, height }, animatedStyle]}
    />
  )
}
