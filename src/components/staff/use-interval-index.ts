import { useState } from "react"
import { type SharedValue, useAnimatedReaction } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { findIntervalIndex } from "@/music/timeline/interval-search"

function findStartIndex(starts: readonly number[], value: number): number {
  "worklet"
  return findIntervalIndex(starts, (start) => start, value)
}

/**
 * Returns the index of the last of the ascending `starts` that `value` has reached, or 0. The
 * caller renders when that index changes, not on every frame. It is undefined on the first render.
 */
export function useIntervalIndex(
  value: SharedValue<number>,
  starts: readonly number[]
): number | undefined {
  const [intervalIndex, setIntervalIndex] = useState<number>()
  useAnimatedReaction(
    () => findStartIndex(starts, value.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setIntervalIndex, index)
    }
  )
  // The state lags one frame behind a change of `starts`.
  return intervalIndex === undefined ? undefined : Math.min(intervalIndex, starts.length - 1)
}
