import type { EnsembleSocket } from "@/services/ensemble-socket"
import { createEnsembleSocket, getDevelopmentServerUrl } from "@/services/native/ensemble-socket"

import type { PreviewStore } from "../store"

/** Uses the phone's WebSocket client. An empty `ensembleUrl` simulates a build with no server. */
export function createPreviewEnsembleSocket(store: PreviewStore): EnsembleSocket {
  const { ensembleUrl = getDevelopmentServerUrl(location.hostname) } = store.getState().switches
  return createEnsembleSocket(ensembleUrl === "" ? undefined : ensembleUrl)
}
