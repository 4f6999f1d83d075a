import type { Unsubscribe } from "@/lib/emitter"

export interface AppLifecycle {
  /** True unless the app is in the background. A system prompt over the app is not backgrounding. */
  isForeground: () => boolean
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe
}
