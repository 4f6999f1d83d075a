import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from "expo-router"
import { hide as hideSplashScreen } from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { HeroUINativeProvider } from "heroui-native/provider"
import { type PropsWithChildren, type ReactNode, useEffect } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { useUniwind } from "uniwind"

import { DirectionalView } from "@/components/ui/directional-view"
import { useColor } from "@/components/ui/use-color"
import { useServices } from "@/services/context"

/** Theme, layout direction, gestures and overlays. Mounting it ends the splash screen. */
export function UiProviders({ children }: PropsWithChildren): ReactNode {
  const isRtl = useServices().layoutDirection.isRtl()
  const direction = isRtl ? "rtl" : "ltr"
  const isDark = useUniwind().theme === "dark"
  const background = useColor("background")
  const baseTheme = isDark ? DarkTheme : DefaultTheme

  useEffect(() => hideSplashScreen(), [])

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <DirectionalView direction={direction} className="flex-1">
        <LocaleProvider direction={direction}>
          <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
            <HeroUINativeProvider config={{ isRTL: isRtl, devInfo: { stylingPrinciples: false } }}>
              {children}
            </HeroUINativeProvider>
          </ThemeProvider>
        </LocaleProvider>
      </DirectionalView>
    </GestureHandlerRootView>
  )
}
