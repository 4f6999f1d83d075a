import type { ReactNode } from "react"
import { View } from "react-native"
import Animated, { clamp, type SharedValue, useAnimatedStyle } from "react-native-reanimated"

import type { RunPlan } from "../run-plan"
import { useTimelinePosition } from "../use-run-position"

interface RunProgressProps {
  plan: RunPlan
  position: SharedValue<number>
}

/** Fills from left to right in every language, as the music does, and once for each loop pass. */
export function RunProgress({ plan, position }: RunProgressProps): ReactNode {
  const { passBeats } = plan
  const { startBeats } = plan.measures[0]
  const timelinePosition = useTimelinePosition(plan, position)
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: clamp((timelinePosition.get() - startBeats) / passBeats, 0, 1) }],
  }))
  return (
    <View className="mx-4 mt-1 h-1 overflow-hidden rounded-full bg-foreground/15">
      <Animated.View
        className="h-1 bg-foreground"
        style={[{ transformOrigin: "left" }, fillStyle]}
      />
    </View>
  )
}
