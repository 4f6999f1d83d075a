import { LinearGradient } from "expo-linear-gradient"
import { useIsFocused } from "expo-router"
import { StatusBar } from "expo-status-bar"
import type { PropsWithChildren, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { ScopedTheme } from "uniwind"

import { getCoverDesign } from "@/components/cover/cover-design"
import { Screen } from "@/components/ui/screen"

interface GradientScreenProps extends PropsWithChildren {
  /** The title of the score whose cover gives the colour. */
  title: string
  /** Covers the whole screen, safe areas included, and hides the rest from screen readers. */
  overlay?: ReactNode
}

/** A screen that fades from a score's cover colour to near-black, and is dark in both themes. */
export function GradientScreen({ title, overlay, children }: GradientScreenProps): ReactNode {
  const { color } = getCoverDesign(title)
  const isFocused = useIsFocused()
  return (
    <ScopedTheme theme="dark">
      {isFocused && <StatusBar style="light" />}
      <View className="flex-1 bg-background">
        <LinearGradient
          colors={[`${color}8c`, `${color}2b`, `${color}00`]}
          locations={[0, 0.48, 1]}
          style={StyleSheet.absoluteFill}
        />
        <View aria-hidden={Boolean(overlay)} className="flex-1">
          <Screen className="bg-transparent">{children}</Screen>
        </View>
        {overlay}
      </View>
    </ScopedTheme>
  )
}
