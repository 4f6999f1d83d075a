import { type ReactNode, useEffect } from "react"
import { View } from "react-native"

import type { MeasureRange, ScoreSource, SystemRow, WrappedLayout } from "@/music/engraving/types"

import { CurrentNotes } from "./current-notes"
import { MeasureButton } from "./measure-button"
import { type StaffCursor, SystemCursor } from "./system-cursor"
import { SystemView } from "./system-view"

export interface RowOptions {
  score: ScoreSource
  /** Shows a cursor and scrolls with it. */
  cursor?: StaffCursor
  /** The measures to tint, which requires `onMeasurePress`. A new start is scrolled into view. */
  selection?: MeasureRange
  /** Receives one measure, or all the measures of a multi-measure rest. */
  onMeasurePress?: (measures: MeasureRange) => void
}

interface RowProps {
  layout: WrappedLayout
  row: SystemRow
}

interface PendingRowProps extends RowProps {
  /** False during the list's initial scroll, whose target index a resolved row would shift. */
  isListReady: boolean
}

/** Stands for a section of the score, and computes its line breaks when it comes near the screen. */
export function PendingRow({ layout, row, isListReady }: PendingRowProps): ReactNode {
  useEffect(() => {
    if (isListReady) layout.resolveRow(row)
  }, [layout, row, isListReady])
  return <View style={{ height: row.estimatedHeight }} />
}

export function EngravedRow({
  layout,
  row,
  score,
  cursor,
  selection,
  onMeasurePress,
}: RowProps & RowOptions): ReactNode {
  const system = layout.getSystem(row)
  return (
    <View className="mx-auto" style={{ width: system.width }}>
      {onMeasurePress &&
        system.measures.map((measure) => {
          const { firstMeasureIndex, lastMeasureIndex } = measure
          return (
            <MeasureButton
              key={firstMeasureIndex}
              system={system}
              measure={measure}
              number={score.measures[firstMeasureIndex].number}
              isSelected={
                selection !== undefined &&
                selection.firstMeasureIndex <= lastMeasureIndex &&
                firstMeasureIndex <= selection.lastMeasureIndex
              }
              onPress={() => onMeasurePress({ firstMeasureIndex, lastMeasureIndex })}
            />
          )
        })}
      {cursor && <SystemCursor system={system} {...cursor} />}
      <SystemView system={system} />
      {cursor && <CurrentNotes system={system} {...cursor} />}
    </View>
  )
}
