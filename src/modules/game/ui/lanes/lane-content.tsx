import { type ReactNode, useState } from "react"
import { View } from "react-native"
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { cn } from "tailwind-variants"
import { useStore } from "zustand"

import { getBoxStyle } from "@/components/staff/box-style"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"
import { useServices } from "@/services/context"

import {
  getPageBeats,
  type LaneLayout,
  listMountedIndexes,
  listNoteShapes,
} from "../../lane-layout"
import type { RunPlan } from "../../run-plan"
import { getGameStore } from "../../store"
import { JUDGMENT_FILL_CLASS_NAMES } from "../judgment-colors"
import { NoteLabel } from "./note-label"

export const MEASURE_NUMBER_HEIGHT = 20
const MEASURE_NUMBER_WIDTH = 48

/** A missed note is hollow, so that colour is not the only signal. */
const NOTE_CLASS_NAMES = {
  ...JUDGMENT_FILL_CLASS_NAMES,
  miss: "border-2 border-danger bg-danger/15",
  pending: "bg-foreground",
}

interface LaneItemProps {
  plan: RunPlan
  layout: LaneLayout
  index: number
}

function Barline({ plan, layout, index }: LaneItemProps): ReactNode {
  const { formatDigits } = useFormatters()
  const { measureIndex, startBeats } = plan.measures[index]
  const { rowsBox, beatWidth } = layout
  const box = {
    x: startBeats * beatWidth - MEASURE_NUMBER_WIDTH / 2,
    y: rowsBox.y,
    width: MEASURE_NUMBER_WIDTH,
    height: rowsBox.height + MEASURE_NUMBER_HEIGHT,
  }
  return (
    <View className="items-center" style={getBoxStyle(box)}>
      <View className="w-px flex-1 bg-foreground/20" />
      <Text
        variant="detail"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        className="text-[12px] leading-[20px]"
      >
        {formatDigits(plan.setup.measureNumbers[measureIndex])}
      </Text>
    </View>
  )
}

/** Subscribes to its own judgment, so that a judgment renders one note. */
function LaneNote({ plan, layout, index }: LaneItemProps): ReactNode {
  const judgment = useStore(
    getGameStore(useServices()),
    ({ run }) => run?.judgments.at(index)?.judgment
  )
  return listNoteShapes(layout, plan, index).map(({ writtenPitch, ...box }) => (
    <View
      key={box.y}
      className={cn("justify-center rounded-[11px]", NOTE_CLASS_NAMES[judgment ?? "pending"])}
      style={getBoxStyle(box)}
    >
      {writtenPitch && (
        <NoteLabel pitch={writtenPitch} noteWidth={box.width} isMissed={judgment === "miss"} />
      )}
    </View>
  ))
}

interface LaneContentProps extends Omit<LaneItemProps, "index"> {
  position: SharedValue<number>
}

/** The moving layer. The UI thread translates it, and only what is near the screen is mounted. */
export function LaneContent({ plan, layout, position }: LaneContentProps): ReactNode {
  const { hitLineX, beatWidth } = layout
  const pageBeats = getPageBeats(layout)
  const [pageIndex, setPageIndex] = useState(0)
  useAnimatedReaction(
    () => Math.floor(position.get() / pageBeats),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setPageIndex, index)
    }
  )
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: hitLineX - position.get() * beatWidth }],
  }))

  return (
    <Animated.View className="absolute inset-0" style={scrollStyle}>
      {listMountedIndexes(layout, plan.measures, pageIndex).map((index) => (
        <Barline key={index} plan={plan} layout={layout} index={index} />
      ))}
      {listMountedIndexes(layout, plan.notes, pageIndex).map((index) => (
        <LaneNote key={index} plan={plan} layout={layout} index={index} />
      ))}
    </Animated.View>
  )
}
