import { meanBy } from "es-toolkit/math"
import { type ReactNode, useEffect } from "react"
import { useReducedMotion } from "react-native-reanimated"

import { containsMeasure } from "@/music/engraving/positions"
import type { WrappedLayout } from "@/music/engraving/types"
import type { PlayedMeasure } from "@/music/timeline/types"

import { type Extent, getAutoScrollOffset } from "./auto-scroll-offset"
import type { StaffCursor } from "./system-cursor"
import type { SystemListState } from "./use-reveal-measure"
import { useUpcomingMeasures } from "./use-upcoming-measures"

interface CursorAutoScrollProps extends StaffCursor, SystemListState {
  focusPartId: string | undefined
}

/** Returns the rows of the first of `upcomingMeasures` and of the system that is played next. */
function findCursorRows(
  layout: WrappedLayout,
  upcomingMeasures: readonly PlayedMeasure[]
): { rowIndex: number; nextRowIndex: number } {
  const [played] = upcomingMeasures
  const initialRowIndex = layout.findRowIndex(played.measureIndex)
  const row = layout.getRows()[initialRowIndex]
  const next = upcomingMeasures.find(({ measureIndex }) => !containsMeasure(row, measureIndex))
  // Finding the next row can resolve a section above the current one, which shifts its index.
  const nextRowIndex = layout.findRowIndex((next ?? played).measureIndex)
  return { rowIndex: layout.findRowIndex(played.measureIndex), nextRowIndex }
}

/** Scrolls the list before each barline, if the cursor's system or the next one is out of view. */
export function CursorAutoScroll({
  listRef,
  layout,
  rows,
  focusPartId,
  ...cursor
}: CursorAutoScrollProps): ReactNode {
  const upcomingMeasures = useUpcomingMeasures(cursor)
  const isMotionReduced = useReducedMotion()

  useEffect(() => {
    const list = listRef.current
    if (list === null || upcomingMeasures.length === 0) return
    const { rowIndex, nextRowIndex } = findCursorRows(layout, upcomingMeasures)
    // The effect runs again once the list has the rows that were just resolved.
    if (layout.getRows() !== rows) return

    const { scroll, scrollLength, positionAtIndex } = list.getState()
    const getExtent = (index: number): Extent => ({
      top: positionAtIndex(index),
      height: layout.getSystem(rows[index]).height,
    })
    const { staves } = layout.getSystem(rows[rowIndex])
    const ownStaves = staves.filter((staff) => staff.partId === focusPartId)
    const viewOffset = getAutoScrollOffset({
      viewport: { top: scroll, height: scrollLength },
      current: getExtent(rowIndex),
      next: getExtent(nextRowIndex),
      focusY: ownStaves.length > 0 ? meanBy(ownStaves, ({ y, height }) => y + height / 2) : 0,
    })
    if (viewOffset === undefined) return
    void list.scrollToIndex({ index: rowIndex, viewOffset, animated: !isMotionReduced })
  }, [listRef, layout, rows, focusPartId, upcomingMeasures, isMotionReduced])

  return null
}
