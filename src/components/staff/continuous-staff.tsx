import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated"
import { cn } from "tailwind-variants"

import { createContinuousLayout } from "@/music/engraving/continuous-layout"
import type {
  ContinuousLayout,
  ContinuousLayoutOptions,
  ScoreSource,
} from "@/music/engraving/types"
import { toNumber } from "@/music/notation/fraction"

import { getBoxStyle } from "./box-style"
import { createMeasureTracks, joinTracks } from "./cursor-track"
import { LeadingStaffLines } from "./leading-staff-lines"
import { listMountedTileIndexes } from "./mounted-tiles"
import { type EventProps, StaffTile } from "./staff-tile"
import { StaffViewport, type ViewportSize } from "./staff-viewport"
import { SystemView } from "./system-view"
import { useIntervalIndex } from "./use-interval-index"
import { useLineScroll } from "./use-line-scroll"

/** The share of the width right of the clef that shows notes already played. */
const CURSOR_OFFSET_RATIO = 0.3
const CURSOR_LINE_WIDTH = 3

interface ContinuousStaffProps extends EventProps {
  score: ScoreSource
  partId: string
  /** From `useCursorPosition`. */
  position: SharedValue<number>
  /** A factor on the default staff size. It is reduced when the staff would not fit the height. */
  scale?: number
  hasCursorLine?: boolean
  /** Set while not playing: the line can be dragged, and it glides to each new `position`. */
  isScrollEnabled?: boolean
  /** Must give the view a height, and no vertical padding. The staff is centred in it. */
  className?: string
}

function createFittedLayout(
  score: ScoreSource,
  options: ContinuousLayoutOptions,
  maxHeight: number
): ContinuousLayout {
  const layout = createContinuousLayout(score, options)
  if (layout.height <= maxHeight) return layout
  const scale = (options.scale * maxHeight) / layout.height
  return createContinuousLayout(score, { ...options, scale })
}

function StaffLine({
  score,
  partId,
  position,
  scale = 1,
  hasCursorLine = false,
  isScrollEnabled = false,
  width,
  height,
  ...eventProps
}: Omit<ContinuousStaffProps, "className"> & ViewportSize): ReactNode {
  const { timeline } = eventProps
  const layout = useMemo(
    () => createFittedLayout(score, { partId, tileWidth: width, scale }, height),
    [score, partId, width, scale, height]
  )
  const track = useMemo(
    () => joinTracks(createMeasureTracks(timeline, layout.measures)),
    [timeline, layout]
  )
  const tileStarts = useMemo(() => layout.tiles.map((tile) => tile.x), [layout])
  const measureStarts = useMemo(
    () => timeline.measures.map((measure) => toNumber(measure.startBeats)),
    [timeline]
  )
  const lineWidth = layout.width
  const { scrollX, pan } = useLineScroll({ position, track, lineWidth, isScrollEnabled })
  const playedIndex = useIntervalIndex(position, measureStarts) ?? 0
  const cursorTileIndex = useIntervalIndex(scrollX, tileStarts) ?? 0

  const { measureIndex } = timeline.measures[playedIndex]
  const nextMeasureIndex = timeline.measures.at(playedIndex + 1)?.measureIndex ?? measureIndex
  const tileIndexes = listMountedTileIndexes(layout.tiles, width, cursorTileIndex, nextMeasureIndex)
  const header = useMemo(() => layout.getHeader(measureIndex), [layout, measureIndex])
  const cursorX = (width - header.width) * CURSOR_OFFSET_RATIO
  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(cursorX - scrollX.get(), width) }],
  }))

  return (
    <View className="flex-row" style={{ height: layout.height }}>
      <SystemView system={header} />
      <GestureDetector gesture={pan}>
        <View collapsable={false} className="flex-1 overflow-hidden">
          <Animated.View style={[{ width: lineWidth, height: layout.height }, lineStyle]}>
            <LeadingStaffLines header={header} width={width} />
            {tileIndexes.map((tileIndex) => (
              <StaffTile
                key={tileIndex}
                layout={layout}
                tileIndex={tileIndex}
                playedIndex={playedIndex}
                {...eventProps}
              />
            ))}
          </Animated.View>
          {hasCursorLine && (
            <View
              className="pointer-events-none rounded-full bg-link/80"
              style={getBoxStyle({
                x: cursorX - CURSOR_LINE_WIDTH / 2,
                y: 0,
                width: CURSOR_LINE_WIDTH,
                height: layout.height,
              })}
            />
          )}
        </View>
      </GestureDetector>
    </View>
  )
}

/** One part as a single line that moves under a fixed cursor, with its clef and key pinned. */
export function ContinuousStaff({ className, ...props }: ContinuousStaffProps): ReactNode {
  return (
    <StaffViewport className={cn("justify-center", className)}>
      {(size) => <StaffLine {...props} {...size} />}
    </StaffViewport>
  )
}
