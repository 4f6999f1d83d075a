import { reloadAppAsync } from "expo"
import { I18nManager } from "react-native"

import type { LayoutDirectionService } from "../layout-direction"

export function createNativeLayoutDirection(): LayoutDirectionService {
  return {
    isRtl: () => I18nManager.isRTL,
    setRtl: (isRtl) => {
      // Without allowRTL(false), a right-to-left system language would still mirror the layout.
      I18nManager.allowRTL(isRtl)
      I18nManager.forceRTL(isRtl)
    },
    reloadApp: () => reloadAppAsync("Layout direction changed"),
  }
}
