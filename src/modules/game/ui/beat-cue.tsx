import MetronomeIcon from "@hugeicons/core-free-icons/MetronomeIcon"
import { range } from "es-toolkit/math"
import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from "react-native-reanimated"

import { DirectionalView } from "@/components/ui/directional-view"
import { Icon } from "@/components/ui/icon"
import { findIntervalIndex } from "@/music/timeline/interval-search"

import { listRunCountIn, type RunPlan, type RunPulse } from "../run-plan"
import { useCurrentIndex } from "../use-run-position"

const PULSE_DURATION_SEC = 0.2
const DOWNBEAT_GROWTH = 0.4
const BEAT_GROWTH = 0.2

function listCuePulses(plan: RunPlan, entryMeasureIndex: number): RunPulse[] {
  const entryMeasure = plan.measures[entryMeasureIndex]
  const playedPulses = plan.pulses.filter((pulse) => pulse.startBeats >= entryMeasure.startBeats)
  return [...listRunCountIn(plan, entryMeasure), ...playedPulses]
}

function getStartBeats(pulse: RunPulse): number {
  "worklet"
  return pulse.startBeats
}

interface BeatDotProps {
  indexInMeasure: number
  pulse: SharedValue<RunPulse>
}

function BeatDot({ indexInMeasure, pulse }: BeatDotProps): ReactNode {
  const style = useAnimatedStyle(() => {
    const isCurrent = pulse.get().indexInMeasure === indexInMeasure
    return { opacity: isCurrent ? 1 : 0.3, transform: [{ scale: isCurrent ? 1.45 : 1 }] }
  })
  return <Animated.View className="size-[9px] rounded-full bg-foreground" style={style} />
}

interface BeatCueProps {
  plan: RunPlan
  entryMeasureIndex: number
  position: SharedValue<number>
}

/** A metronome that pulses on each beat, beside one dot per beat. It moves on the UI thread. */
export function BeatCue({ plan, entryMeasureIndex, position }: BeatCueProps): ReactNode {
  const isMotionReduced = useReducedMotion()
  // Each new array is copied to the UI thread.
  const pulses = useMemo(() => listCuePulses(plan, entryMeasureIndex), [plan, entryMeasureIndex])
  const { countInMeasure } = pulses[Math.max(0, useCurrentIndex(position, pulses))]
  const decayBeats = (PULSE_DURATION_SEC * plan.setup.bpm) / 60
  const pulse = useDerivedValue(
    () => pulses[findIntervalIndex(pulses, getStartBeats, position.get())]
  )
  const iconStyle = useAnimatedStyle(() => {
    const { startBeats, indexInMeasure } = pulse.get()
    const progress = (position.get() - startBeats) / decayBeats
    const strength = isMotionReduced || progress < 0 ? 0 : Math.max(0, 1 - progress)
    const growth = indexInMeasure === 0 ? DOWNBEAT_GROWTH : BEAT_GROWTH
    return { transform: [{ scale: 1 + strength * growth }] }
  })

  return (
    <View aria-hidden className="shrink flex-row items-center gap-2">
      <Animated.View style={iconStyle}>
        <Icon icon={MetronomeIcon} size={30} />
      </Animated.View>
      <DirectionalView direction="ltr" className="shrink flex-row flex-wrap gap-2">
        {range(countInMeasure).map((indexInMeasure) => (
          <BeatDot key={indexInMeasure} indexInMeasure={indexInMeasure} pulse={pulse} />
        ))}
      </DirectionalView>
    </View>
  )
}
