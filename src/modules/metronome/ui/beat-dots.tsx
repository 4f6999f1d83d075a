import { useIsFocused } from "expo-router"
import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from "react-native-reanimated"
import { cn } from "tailwind-variants"

import { useCursorPosition } from "@/components/staff/use-cursor-position"
import { DirectionalView } from "@/components/ui/directional-view"
import { Touchable } from "@/components/ui/touchable"
import { useCursorDelayMs } from "@/modules/settings/cursor-delay"
import { useServices } from "@/services/context"

import { type Accent, cycleAccent } from "../preset"
import { useMetronome } from "../store"

const DOT_CLASS_NAMES: Record<Accent, { shape: string; idle: string; active: string }> = {
  accent: { shape: "size-8 rotate-45 rounded-[9px]", idle: "bg-accent", active: "bg-foreground" },
  normal: {
    shape: "size-7 rounded-full",
    idle: "bg-muted/70 dark:bg-muted/55",
    active: "bg-foreground",
  },
  mute: {
    shape: "size-7 rounded-full border-2",
    idle: "border-muted/75",
    active: "border-foreground",
  },
}

const HALO_GROWTH = 0.25

/** One dot for each click of the measure. The one that is audible lights up. */
export function BeatDots(): ReactNode {
  const { device } = useServices()
  const accents = useMetronome((state) => state.preset.accents)
  const isPlaying = useMetronome((state) => state.status === "playing")
  const updatePreset = useMetronome((state) => state.updatePreset)
  const getPosition = useMetronome((state) => state.getPosition)
  const isRunning = useIsFocused() && isPlaying
  const delayMs = useCursorDelayMs()
  const position = useCursorPosition({ getBeats: getPosition, isRunning, delayMs })

  useEffect(() => (isRunning ? device.keepScreenAwake() : undefined), [device, isRunning])

  return (
    <DirectionalView direction="ltr" className="flex-row justify-center">
      {accents.map((accent, clickIndex) => (
        <BeatDot
          key={clickIndex}
          accent={accent}
          clickIndex={clickIndex}
          position={position}
          onPress={() => updatePreset({ accents: cycleAccent(accents, clickIndex) })}
        />
      ))}
    </DirectionalView>
  )
}

interface BeatDotProps {
  accent: Accent
  clickIndex: number
  position: SharedValue<number>
  onPress: () => void
}

function BeatDot({ accent, clickIndex, position, onPress }: BeatDotProps): ReactNode {
  const { t } = useTranslation()
  const haloGrowth = useReducedMotion() ? 0 : HALO_GROWTH
  const { shape, idle, active } = DOT_CLASS_NAMES[accent]

  // Falls from 1 at this click to 0 at the next one.
  const pulse = useDerivedValue(() => {
    const elapsedClicks = position.get() - clickIndex
    return elapsedClicks >= 0 && elapsedClicks < 1 ? 1 - elapsedClicks : 0
  })
  const haloStyle = useAnimatedStyle(() => ({
    opacity: pulse.get(),
    transform: [{ scale: 1 + haloGrowth * pulse.get() }],
  }))
  const activeStyle = useAnimatedStyle(() => ({ opacity: pulse.get() > 0 ? 1 : 0 }))

  return (
    <Touchable
      aria-label={t(`metronome.beats.${accent}`, { position: clickIndex + 1 })}
      onPress={onPress}
      className="h-12 w-14 shrink items-center justify-center"
    >
      <Animated.View className="absolute size-11 rounded-full bg-foreground/20" style={haloStyle} />
      <View className={cn(shape, idle)} />
      <Animated.View className="absolute" style={activeStyle}>
        <View className={cn(shape, active)} />
      </Animated.View>
    </Touchable>
  )
}
