import { useIsFocused } from "expo-router"
import { useEffect } from "react"

import { useServices } from "@/services/context"

import { getFocusStore } from "./store"

/** Defers the focus triggers while the calling screen shows, since on iOS they open Shortcuts. */
export function useDeferredTriggers(): void {
  const services = useServices()
  const isFocused = useIsFocused()

  useEffect(
    () => (isFocused ? getFocusStore(services).getState().deferTriggers() : undefined),
    [services, isFocused]
  )
}
