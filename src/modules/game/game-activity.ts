import { useEffect } from "react"

import type { Unsubscribe } from "@/lib/emitter"
import { type EndActivity, getSessionTracker } from "@/modules/practice-log/session-tracker"
import { useServices } from "@/services/context"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"

import { getGameStore } from "./store"

/** A shorter break in the playing counts as practice. */
const IDLE_TIMEOUT_MS = 60_000

interface GameActivity {
  /** The activity can last through a break only while a screen retains it. */
  retainActivity: () => Unsubscribe
}

/** Logs consecutive runs as one activity, because a short run alone would be discarded. */
function createGameActivity(services: Services): GameActivity {
  const { appLifecycle, clock } = services
  let endActivity: EndActivity | undefined
  let idleStartMs: number | undefined
  let cancelIdleTimeout: Unsubscribe | undefined
  let retainCount = 0

  function closeActivity(): void {
    const idleDurationMs = idleStartMs === undefined ? 0 : clock.getMonotonicMs() - idleStartMs
    cancelIdleTimeout?.()
    endActivity?.({ idleDurationMs })
    endActivity = undefined
  }

  getGameStore(services).subscribe(({ run }, previous) => {
    const isPlaying = run?.phase === "playing"
    if (isPlaying === (previous.run?.phase === "playing")) return
    cancelIdleTimeout?.()
    idleStartMs = isPlaying ? undefined : clock.getMonotonicMs()
    if (isPlaying) endActivity ??= getSessionTracker(services).beginActivity("game")
    else cancelIdleTimeout = clock.setTimeout(closeActivity, IDLE_TIMEOUT_MS)
  })
  appLifecycle.subscribe((isForeground) => {
    if (!isForeground) closeActivity()
  })

  return {
    retainActivity: () => {
      retainCount += 1
      return () => {
        retainCount -= 1
        // When the game and its result replace each other, the release precedes the next retain.
        clock.setTimeout(() => {
          if (retainCount === 0) closeActivity()
        }, 0)
      }
    },
  }
}

export const getGameActivity = defineSingleton(createGameActivity)

/** Logs playing as practice while the calling screen is mounted. */
export function useGameActivity(): void {
  const services = useServices()
  useEffect(() => getGameActivity(services).retainActivity(), [services])
}
