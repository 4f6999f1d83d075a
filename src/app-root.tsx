import "./global.css"
import { ExpoRoot } from "expo-router"
import { preventAutoHideAsync } from "expo-splash-screen"
import type { ReactNode } from "react"

import { ServicesContext } from "@/services/context"
import type { Services } from "@/services/services"

const routeContext = require.context("./app")

void preventAutoHideAsync()

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  )
}
