import { loadAsync } from "expo-font"
import { useEffect, useState } from "react"

import { FONT_ASSETS } from "@/components/ui/fonts"
import { useServices } from "@/services/context"

import { startApp } from "./start-app"

type StartupState = { status: "starting" | "ready" } | { status: "failed"; error: unknown }

/** Returns true once screens can show. A failure is thrown to the root error boundary. */
export function useAppStartup(): boolean {
  const services = useServices()
  const [state, setState] = useState<StartupState>({ status: "starting" })

  useEffect(() => {
    Promise.all([loadAsync(FONT_ASSETS), startApp(services)]).then(
      () => setState({ status: "ready" }),
      (error: unknown) => setState({ status: "failed", error })
    )
  }, [services])

  if (state.status === "failed") throw state.error
  return state.status === "ready"
}
