import type { AppLifecycle } from "@/services/app-lifecycle"

/** Treats a hidden browser tab as the background. */
export function createPreviewAppLifecycle(): AppLifecycle {
  return {
    isForeground: () => !document.hidden,
    subscribe: (listener) => {
      const handleChange = (): void => listener(!document.hidden)
      document.addEventListener("visibilitychange", handleChange)
      return () => document.removeEventListener("visibilitychange", handleChange)
    },
  }
}
