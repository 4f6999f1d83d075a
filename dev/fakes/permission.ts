import type { PermissionService, PermissionStatus } from "@/services/permission"

export interface FakePermission extends PermissionService {
  /** Sets the current status, as the system settings do. It starts as "granted". */
  setPermission: (status: PermissionStatus) => void
  /** Sets the user's response to the prompt that "undetermined" shows. It starts as "granted". */
  setPromptResponse: (status: PermissionStatus) => void
}

export function createFakePermission(): FakePermission {
  let currentStatus: PermissionStatus = "granted"
  let promptResponse: PermissionStatus = "granted"

  return {
    getPermission: async () => currentStatus,
    requestPermission: async () => {
      if (currentStatus === "undetermined") currentStatus = promptResponse
      return currentStatus
    },
    setPermission: (status) => {
      currentStatus = status
    },
    setPromptResponse: (status) => {
      promptResponse = status
    },
  }
}
