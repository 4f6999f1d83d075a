import { getFocusStore } from "@/modules/focus-mode/store"
import { getRecoveryStore } from "@/modules/practice-log/recovery-store"
import type { Services } from "@/services/services"

import { consumeSnapshot } from "./reload-snapshot"
import { getPracticeStore } from "./store"

/**
 * Resumes the session that was saved before a reload. After a kill, it instead closes the open session
 * and carries out the pending stop. The settings must be loaded first.
 */
export async function restorePractice(services: Services): Promise<void> {
  const snapshot = await consumeSnapshot(services)
  await getRecoveryStore(services).getState().recoverSessions(snapshot?.session.id)

  const { deferTriggers, restoreState } = getFocusStore(services).getState()
  const endDeferral = deferTriggers()
  try {
    await restoreState()
    if (snapshot !== undefined) getPracticeStore(services).getState().resumePractice(snapshot)
  } finally {
    endDeferral()
  }
}
