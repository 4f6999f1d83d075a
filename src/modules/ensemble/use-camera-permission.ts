import { useEffect, useState } from "react"

import { useServices } from "@/services/context"
import type { PermissionStatus } from "@/services/permission"

/** Asks for the camera, and checks again on return from the system settings. Undefined until known. */
export function useCameraPermission(): PermissionStatus | undefined {
  const { appLifecycle, qrScanner } = useServices()
  const [status, setStatus] = useState<PermissionStatus>()

  useEffect(() => {
    function applyStatus(statusPromise: Promise<PermissionStatus>): void {
      statusPromise.then(setStatus, () => setStatus("denied"))
    }
    applyStatus(qrScanner.requestPermission())
    return appLifecycle.subscribe((isForeground) => {
      if (isForeground) applyStatus(qrScanner.getPermission())
    })
  }, [appLifecycle, qrScanner])

  return status
}
