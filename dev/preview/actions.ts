import type { Services } from "@/services/services"

import { loadDemoHistory } from "./demo-history"

export interface PreviewAction {
  /** The URL parameter that runs the action before the app starts. */
  name: string
  /** The text of the panel's button. */
  label: string
  /** True when the action writes stored data, which a running app has already read. */
  isRestartRequired?: boolean
  /** `value` is the URL parameter's value. The panel passes none and shows a rejection's message. */
  run: (services: Services, value?: string) => Promise<void> | void
}

/** Each entry is a panel button, a URL parameter and a name for `window.preview.runAction`. */
export const PREVIEW_ACTIONS: PreviewAction[] = [
  {
    name: "demoHistory",
    label: "Load demo history",
    isRestartRequired: true,
    run: loadDemoHistory,
  },
]
