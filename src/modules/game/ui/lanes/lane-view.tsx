import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import type { SharedValue } from "react-native-reanimated"

import { getBoxStyle } from "@/components/staff/box-style"
import { StaffViewport, type ViewportSize } from "@/components/staff/staff-viewport"

import { createLaneLayout } from "../../lane-layout"
import type { RunPlan } from "../../run-plan"
import { LaneContent, MEASURE_NUMBER_HEIGHT } from "./lane-content"
import { PitchMarker } from "./pitch-marker"

const HIT_LINE_WIDTH = 3

interface LaneViewProps {
  plan: RunPlan
  position: SharedValue<number>
}

function Lanes({ plan, position, width, height }: LaneViewProps & ViewportSize): ReactNode {
  const layout = useMemo(
    () => createLaneLayout(plan, width, height - MEASURE_NUMBER_HEIGHT),
    [plan, width, height]
  )
  const { rowYs, rowHeight, rowPitches, hitLineX, rowsBox } = layout
  return (
    <View aria-hidden className="pointer-events-none flex-1">
      {rowYs
        .filter((_, rowIndex) => rowIndex % 2 === 0)
        .map((rowY) => (
          <View
            key={rowY}
            className="bg-foreground/4"
            style={getBoxStyle({ ...rowsBox, y: rowY - rowHeight / 2, height: rowHeight })}
          />
        ))}
      <LaneContent plan={plan} layout={layout} position={position} />
      <View
        className="rounded-full bg-foreground"
        style={getBoxStyle({ ...rowsBox, x: hitLineX - HIT_LINE_WIDTH / 2, width: HIT_LINE_WIDTH })}
      />
      {rowPitches.length > 0 && <PitchMarker layout={layout} />}
    </View>
  )
}

/** Notes as bars, with pitch as height and duration as length, that move towards a hit line. */
export function LaneView(props: LaneViewProps): ReactNode {
  return (
    <StaffViewport className="flex-1">{(size) => <Lanes {...props} {...size} />}</StaffViewport>
  )
}
