import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"

import { findNearestNote, findNotesAtPosition } from "@/music/engraving/positions"
import type { ContinuousLayout } from "@/music/engraving/types"
import { toNumber } from "@/music/notation/fraction"
import type { NoteEvent, Timeline } from "@/music/timeline/types"

import { getBoxStyle } from "./box-style"
import { NoteOverlay } from "./note-overlay"
import { SystemView } from "./system-view"
import { listVisibleEventIndexes } from "./visible-events"

export interface EventProps {
  timeline: Timeline
  /** The part's events, or some of them. A repeated note stands for its event on the current pass. */
  events: readonly NoteEvent[]
  /** Returns the colour of `events[eventIndex]`, or undefined to leave it as engraved. */
  getEventColor?: (eventIndex: number) => string | undefined
  /** Called with the event nearest to a tap. */
  onEventPress?: (eventIndex: number) => void
}

interface StaffTileProps extends EventProps {
  layout: ContinuousLayout
  tileIndex: number
  /** The index in `timeline.measures` of the measure under the cursor. */
  playedIndex: number
}

export function StaffTile({
  layout,
  tileIndex,
  playedIndex,
  timeline,
  events,
  getEventColor,
  onEventPress,
}: StaffTileProps): ReactNode {
  const tile = layout.tiles[tileIndex]
  // The game changes getEventColor for every note, which must redraw only that note's overlay.
  const system = useMemo(() => layout.getTile(tileIndex), [layout, tileIndex])
  const tileEvents = useMemo(
    () =>
      listVisibleEventIndexes(timeline, events, playedIndex, system).map((index) => {
        const { partId, measureIndex, offsetBeats } = events[index]
        const position = { measureIndex, offsetBeats: toNumber(offsetBeats) }
        return { index, notes: findNotesAtPosition(system, partId, position) }
      }),
    [timeline, events, playedIndex, system]
  )

  const content = (
    <View collapsable={false} style={getBoxStyle({ ...tile, y: 0, height: layout.height })}>
      <SystemView system={system} />
      {tileEvents.map(({ index, notes }) => {
        const color = getEventColor?.(index)
        if (color === undefined) return null
        return <NoteOverlay key={index} system={system} notes={notes} color={color} />
      })}
    </View>
  )
  if (onEventPress === undefined) return content

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const note = findNearestNote(
        tileEvents.flatMap(({ notes }) => notes),
        x,
        y
      )
      const tileEvent = note && tileEvents.find(({ notes }) => notes.includes(note))
      if (tileEvent) onEventPress(tileEvent.index)
    })

  return <GestureDetector gesture={tap}>{content}</GestureDetector>
}
