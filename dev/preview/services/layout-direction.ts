import type { LayoutDirectionService } from "@/services/layout-direction"

const DIRECTION_KEY = "preview:direction"

/** As with I18nManager on a phone, the stored direction applies from the next start. */
export function createPreviewLayoutDirection(): LayoutDirectionService {
  const isRtlAtStart = localStorage.getItem(DIRECTION_KEY) === "rtl"

  return {
    isRtl: () => isRtlAtStart,
    setRtl: (isRtl) => localStorage.setItem(DIRECTION_KEY, isRtl ? "rtl" : "ltr"),
    reloadApp: async () => location.reload(),
  }
}
