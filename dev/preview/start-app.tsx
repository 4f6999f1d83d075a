import { registerRootComponent } from "expo"
import { View } from "react-native"

import { AppRoot } from "@/app-root"

import { applyBehaviorFixes } from "./behavior-fixes"
import { completeReinstall, createPreviewController, runLaunchActions } from "./controller"
import { extendTokensToScopedTheme } from "./scoped-theme"
import { createPreviewServices } from "./services/services"
import { createPreviewStore } from "./store"

/** Starts the app in this window, with browser stand-ins as its services. */
export async function startApp(): Promise<void> {
  applyBehaviorFixes()
  completeReinstall()
  extendTokensToScopedTheme()
  const store = createPreviewStore()
  const services = createPreviewServices(store)
  window.preview = createPreviewController(store, services)

  // react-native-web takes the direction from a `dir` prop, which React Native's types lack.
  const directionProps = { dir: services.layoutDirection.isRtl() ? "rtl" : "ltr" }
  document.documentElement.dir = directionProps.dir

  await runLaunchActions(services)
  registerRootComponent(() => (
    <View {...directionProps} style={{ flex: 1 }}>
      <AppRoot services={services} />
    </View>
  ))
}
