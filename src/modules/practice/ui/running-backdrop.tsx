import { LinearGradient } from "expo-linear-gradient"
import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"

import { useColor } from "@/components/ui/use-color"

const FADE_DURATION_MS = 300

/** Tints the whole screen while practice runs, so that the state reads from a distance. */
export function RunningBackdrop({ isVisible }: { isVisible: boolean }): ReactNode {
  const tintColor = useColor("tint")
  const backgroundColor = useColor("background")
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: FADE_DURATION_MS }),
  }))
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <LinearGradient
        colors={[tintColor, backgroundColor]}
        locations={[0, 0.85]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  )
}
