import { createStore } from "zustand"

import { defineSingleton } from "@/services/singleton"

/** Follows the phone's 12/24-hour switch, which Hermes's Intl ignores. */
export const getHourCycleStore = defineSingleton(({ appLifecycle, device }) => {
  const store = createStore(() => ({ hourCycle: device.getHourCycle() }))
  appLifecycle.subscribe(() => store.setState({ hourCycle: device.getHourCycle() }))
  return store
})
