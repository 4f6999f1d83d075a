import { LegendList, type LegendListRef } from "@legendapp/list/react-native"
import { type ReactNode, useRef, useState, useSyncExternalStore } from "react"

import { containsMeasure } from "@/music/engraving/positions"
import type { SystemRow } from "@/music/engraving/types"
import { createWrappedLayout } from "@/music/engraving/wrapped-layout"

import { CursorAutoScroll } from "./cursor-auto-scroll"
import { StaffViewport } from "./staff-viewport"
import { EngravedRow, PendingRow, type RowOptions } from "./system-row"
import { useRevealMeasure } from "./use-reveal-measure"

const SIDE_MARGIN = 12
const BOTTOM_MARGIN = 24

interface WrappedStaffProps extends RowOptions {
  /** The parts to show. */
  partIds: readonly string[]
  /** The part that the cursor keeps in view when a system is taller than the screen. */
  focusPartId?: string
  /** A factor on the default staff size. */
  scale: number
}

interface SystemListProps extends WrappedStaffProps {
  width: number
  /** The measure whose system is at the top at first. */
  initialMeasureIndex: number
  onTopRowChange: (row: SystemRow) => void
}

/** Holds one layout for its lifetime, so its key must change with anything that reflows the score. */
function SystemList({
  partIds,
  focusPartId,
  width,
  scale,
  initialMeasureIndex,
  onTopRowChange,
  ...rowOptions
}: SystemListProps): ReactNode {
  const { score, cursor, selection } = rowOptions
  const listRef = useRef<LegendListRef>(null)
  const [layout] = useState(() => createWrappedLayout(score, { partIds, width, scale }))
  const [initialRowIndex] = useState(() => layout.findRowIndex(initialMeasureIndex))
  const [isReady, setIsReady] = useState(false)
  const rows = useSyncExternalStore(layout.subscribe, layout.getRows)
  useRevealMeasure({ listRef, layout, rows }, selection?.firstMeasureIndex)

  return (
    <>
      <LegendList
        ref={listRef}
        data={rows}
        extraData={{ ...rowOptions, isReady }}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        getFixedItemSize={(row) => (row.kind === "pending" ? row.estimatedHeight : undefined)}
        estimatedItemSize={rows[initialRowIndex].estimatedHeight}
        initialScrollIndex={initialRowIndex}
        maintainVisibleContentPosition
        recycleItems={false}
        rtl={false}
        contentContainerStyle={{ paddingBottom: BOTTOM_MARGIN }}
        onReady={() => setIsReady(true)}
        onFirstVisibleItemChanged={({ item }) => {
          if (isReady) onTopRowChange(item)
        }}
        renderItem={({ item }) =>
          item.kind === "pending" ? (
            <PendingRow layout={layout} row={item} isListReady={isReady} />
          ) : (
            <EngravedRow layout={layout} row={item} {...rowOptions} />
          )
        }
      />
      {cursor && isReady && (
        <CursorAutoScroll
          listRef={listRef}
          layout={layout}
          rows={rows}
          focusPartId={focusPartId}
          {...cursor}
        />
      )}
    </>
  )
}

/**
 * A score in systems that wrap to the width and are engraved as they come into view. It fills its
 * parent, and a reflow keeps the top measure in place. Give it a new `key` for another score.
 */
export function WrappedStaff(props: WrappedStaffProps): ReactNode {
  const [topMeasureIndex, setTopMeasureIndex] = useState(props.selection?.firstMeasureIndex ?? 0)

  // Keeping a measure that is still in the top row stops repeated reflows from drifting backwards.
  function updateTopMeasure(row: SystemRow): void {
    setTopMeasureIndex((index) => (containsMeasure(row, index) ? index : row.firstMeasureIndex))
  }

  return (
    <StaffViewport className="flex-1">
      {({ width }) => (
        <SystemList
          key={[width, props.scale, ...props.partIds].join()}
          {...props}
          width={width - 2 * SIDE_MARGIN}
          initialMeasureIndex={topMeasureIndex}
          onTopRowChange={updateTopMeasure}
        />
      )}
    </StaffViewport>
  )
}
