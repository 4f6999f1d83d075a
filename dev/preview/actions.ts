import type { Services } from "@/services/services"

import { loadDemoHistory } from "./demo-history"
import { addEnsembleMembers, hostEnsembleRoom, toggleEnsembleRun } from "./ensemble-members"

export interface PreviewAction {
  /** The URL parameter that runs the action before the app starts. */
  name: string
  /** The text of the panel's button. */
  label: string
  /** True when the action writes stored data, which a running app has already read. */
  isRestartRequired?: boolean
  /** `value` is the URL parameter's value. The panel passes none and shows the returned text or error. */
  run: (services: Services, value?: string) => Promise<string | void> | void
}

/** Each entry is a panel button, a URL parameter and a name for `window.preview.runAction`. */
export const PREVIEW_ACTIONS: PreviewAction[] = [
  {
    name: "demoHistory",
    label: "Load demo history",
    isRestartRequired: true,
    run: loadDemoHistory,
  },
  { name: "ensembleMembers", label: "Add members to your room", run: addEnsembleMembers },
  { name: "ensembleHost", label: "Host a room to join", run: hostEnsembleRoom },
  { name: "ensembleRun", label: "Start or stop that room", run: toggleEnsembleRun },
]
