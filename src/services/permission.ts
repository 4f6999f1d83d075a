export type PermissionStatus = "undetermined" | "granted" | "denied"

export interface PermissionService {
  getPermission: () => Promise<PermissionStatus>
  /** Shows the system prompt when the system still allows one. */
  requestPermission: () => Promise<PermissionStatus>
}
