import { getFocusStore } from "@/modules/focus-mode/store"
import { getRecoveryStore } from "@/modules/practice-log/recovery-store"
import type { Services } from "@/services/services"

import { takeHandover } from "./handover"
import { getPracticeStore } from "./store"

/**
 * Resumes the session that a reload handed over. After a kill, it instead closes the open session
 * and carries out the owed stop. The settings must be loaded first.
 */
export async function restorePractice(services: Services): Promise<void> {
  const handover = await takeHandover(services)
  await getRecoveryStore(services).getState().recoverSessions(handover?.session.id)

  const { deferTriggers, restoreState } = getFocusStore(services).getState()
  const endDeferral = deferTriggers()
  try {
    await restoreState()
    if (handover !== undefined) getPracticeStore(services).getState().resumePractice(handover)
  } finally {
    endDeferral()
  }
}
