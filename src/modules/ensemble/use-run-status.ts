import { noop } from "es-toolkit/function"
import { useIsFocused } from "expo-router"
import { useEffect, useSyncExternalStore } from "react"

import type { Timeline } from "@/music/timeline/types"
import { useServices } from "@/services/context"

import type { Room } from "./room-state"
import { createRunSchedule, type RunSchedule } from "./run-schedule"
import { useEnsemble } from "./store"

const POLL_INTERVAL_MS = 25

export interface RunStatus {
  /** Undefined when nothing runs, or when this copy ends before the run's first measure. */
  schedule: RunSchedule | undefined
  /** Whole seconds until the start, or 0. */
  countdownSec: number
  isFinished: boolean
  /** The server's time `delayMs` ago. It stands still while the leader is lost. */
  getRunEpochMs: (delayMs: number) => number
}

/** Follows the room's run on the server's clock. The leader's phone ends it with the piece. */
export function useRunStatus({ run, role }: Room, timeline: Timeline): RunStatus {
  const { clock } = useServices()
  const getServerEpochMs = useEnsemble((ensemble) => ensemble.getServerEpochMs)
  const leaderLostAtEpochMs = useEnsemble((ensemble) => ensemble.leaderLostAtEpochMs)
  const endRun = useEnsemble((ensemble) => ensemble.endRun)
  const schedule = run && createRunSchedule(timeline, run)

  function getRunEpochMs(delayMs: number): number {
    return leaderLostAtEpochMs ?? getServerEpochMs() - delayMs
  }

  function getCountdownSec(): number {
    if (run === undefined) return 0
    return Math.max(0, Math.ceil((run.startAtEpochMs - getServerEpochMs()) / 1000))
  }

  function subscribeToClock(listener: () => void): () => void {
    return run === undefined ? noop : clock.setInterval(listener, POLL_INTERVAL_MS)
  }

  const countdownSec = useSyncExternalStore(subscribeToClock, getCountdownSec)
  const isFinished = useSyncExternalStore(
    subscribeToClock,
    () => schedule !== undefined && getRunEpochMs(0) >= schedule.endAtEpochMs
  )

  // A covered screen can hold another piece than the one that the room now plays.
  const isFocused = useIsFocused()
  useEffect(() => {
    if (isFinished && isFocused && role === "leader") endRun()
  }, [isFinished, isFocused, role, endRun])

  return { schedule, countdownSec, isFinished, getRunEpochMs }
}
