import type { LayoutDirectionService } from "@/services/layout-direction"

export interface FakeLayoutDirection extends LayoutDirectionService {
  getReloadCount: () => number
}

/** As on a phone, the direction passed to `setRtl` applies only after `reloadApp`. */
export function createFakeLayoutDirection(isInitiallyRtl = false): FakeLayoutDirection {
  let isRtl = isInitiallyRtl
  let isRtlAfterReload = isInitiallyRtl
  let reloadCount = 0

  return {
    isRtl: () => isRtl,
    setRtl: (isNextRtl) => {
      isRtlAfterReload = isNextRtl
    },
    reloadApp: async () => {
      isRtl = isRtlAfterReload
      reloadCount += 1
    },
    getReloadCount: () => reloadCount,
  }
}
