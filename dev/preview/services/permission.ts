import type { PermissionService, PermissionStatus } from "@/services/permission"

import { type PreviewStore, updateSwitches } from "../store"

/** Follows the switch `name`. A prompt is accepted, and a missing device still has permission. */
export function createPreviewPermission(
  store: PreviewStore,
  name: "microphone" | "camera"
): PermissionService {
  function getStatus(): PermissionStatus {
    const access = store.getState().switches[name]
    return access === "missing" ? "granted" : access
  }

  return {
    getPermission: async () => getStatus(),
    requestPermission: async () => {
      if (getStatus() === "undetermined") updateSwitches(store, { [name]: "granted" })
      return getStatus()
    },
  }
}
