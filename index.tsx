import { registerRootComponent } from "expo"
import type { ReactElement } from "react"

import { AppRoot } from "@/app-root"
import { createNativeServices } from "@/services/native/services"

const services = createNativeServices()

function App(): ReactElement {
  return <AppRoot services={services} />
}

registerRootComponent(App)
