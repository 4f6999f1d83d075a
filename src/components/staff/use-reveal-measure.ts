import type { LegendListRef } from "@legendapp/list/react-native"
import { type RefObject, useEffect, useRef } from "react"

import type { SystemRow, WrappedLayout } from "@/music/engraving/types"

export interface SystemListState {
  listRef: RefObject<LegendListRef | null>
  layout: WrappedLayout
  /** The list's data, which is one render behind `layout` after a pending row is resolved. */
  rows: readonly SystemRow[]
}

/** When `measureIndex` changes to a measure that is out of view, scrolls its system to the top. */
export function useRevealMeasure(
  { listRef, layout, rows }: SystemListState,
  measureIndex: number | undefined
): void {
  const revealedIndexRef = useRef(measureIndex)

  useEffect(() => {
    const list = listRef.current
    if (list === null || measureIndex === revealedIndexRef.current) return
    const index = measureIndex === undefined ? undefined : layout.findRowIndex(measureIndex)
    if (layout.getRows() !== rows) return
    revealedIndexRef.current = measureIndex
    if (index === undefined) return
    const { start, end } = list.getState()
    if (index < start || index > end) void list.scrollToIndex({ index, animated: false })
  }, [listRef, layout, rows, measureIndex])
}
