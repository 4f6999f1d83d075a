import { useMemo } from "react"
import { type SharedValue, useDerivedValue } from "react-native-reanimated"

import { useCursorPosition } from "@/components/staff/use-cursor-position"
import { useIntervalIndex } from "@/components/staff/use-interval-index"
import { useCursorDelayMs } from "@/modules/settings/cursor-delay"

import type { RunPlan } from "./run-plan"
import type { Run } from "./run-state"
import { useGameActions } from "./use-run"

/** The run position to draw, so that a note is at the hit line when it is audible. */
export function useRunPosition({ phase }: Run): SharedValue<number> {
  return useCursorPosition({
    getBeats: useGameActions().getPositionBeats,
    isRunning: phase === "playing",
    delayMs: useCursorDelayMs(),
  })
}

/** Converts a run position to a timeline position, which jumps back at the end of a loop. */
export function useTimelinePosition(
  { measures, passBeats, isLooping }: RunPlan,
  position: SharedValue<number>
): SharedValue<number> {
  const { startBeats } = measures[0]
  return useDerivedValue(() => {
    const beats = position.get()
    return isLooping && beats > startBeats ? startBeats + ((beats - startBeats) % passBeats) : beats
  })
}

/**
 * Returns the index of the last of `items` that `position` has reached, or -1 before the first.
 * With `plan.notes` that is the current note. The caller renders only when the index changes.
 */
export function useCurrentIndex(
  position: SharedValue<number>,
  items: readonly { startBeats: number }[]
): number {
  // Each new array is copied to the UI thread.
  const starts = useMemo(() => [-Infinity, ...items.map((item) => item.startBeats)], [items])
  return (useIntervalIndex(position, starts) ?? 0) - 1
}
