import { createStore, type StoreApi } from "zustand/vanilla"

import type { Unsubscribe } from "@/lib/emitter"
import type { Fraction } from "@/music/notation/fraction"
import type { Services } from "@/services/services"

import { createTransport } from "./transport"
import type {
  PlaybackFailure,
  PlaybackRequest,
  Transport,
  TransportStopReason,
} from "./transport-types"

export type PlayerStatus = "idle" | "loading" | "playing" | "paused" | "failed"

export interface ScorePlayer {
  status: PlayerStatus
  /** Defined while `status` is "failed". */
  failure: PlaybackFailure | undefined
  /** Replaces what is playing. It never rejects: a failure becomes the "failed" status. */
  play: (request: PlaybackRequest, startBeats?: Fraction) => Promise<void>
  pause: () => void
  /** Continues after a pause, or retries after a failure. */
  resume: () => Promise<void>
  stop: () => void
  setTempo: (bpm: number) => void
  /**
   * The timeline position in quarter notes at the output now, given its `latencyMs`, or
   * undefined when idle. It is not state: a cursor samples it.
   */
  getPositionBeats: (latencyMs?: number) => number | undefined
}

/** Playback pauses for a call, unplugged headphones, backgrounding and another sounding feature. */
export function createScorePlayerStore(services: Services): StoreApi<ScorePlayer> {
  return createStore<ScorePlayer>((setState, getState) => {
    let transport: Transport | undefined
    let runStartBeats = 0
    let unsubscribeFromRoute: Unsubscribe | undefined

    function setInactiveStatus(status: PlayerStatus, failure?: PlaybackFailure): void {
      unsubscribeFromRoute?.()
      transport?.pause()
      if (status === "idle") transport = undefined
      setState({ status, failure })
    }

    function handleStop(reason: TransportStopReason): void {
      if (reason === "sample_unavailable" || reason === "output_unavailable") {
        setInactiveStatus("failed", reason)
      } else {
        setInactiveStatus(reason === "ended" ? "idle" : "paused")
      }
    }

    function pausePlayback(): void {
      const { status } = getState()
      if (status === "loading" || status === "playing") setInactiveStatus("paused")
    }

    async function startRun(runTransport: Transport, startBeats?: Fraction): Promise<void> {
      unsubscribeFromRoute?.()
      unsubscribeFromRoute = services.audioRoute.subscribe((outputType) => {
        if (outputType === "speaker") pausePlayback()
      })
      const pendingStart = runTransport.play({ startBeats })
      runStartBeats = runTransport.getPositionAt(0).beats
      setState({ status: "loading", failure: undefined })
      if (await pendingStart) setState({ status: "playing" })
    }

    return {
      status: "idle",
      failure: undefined,
      play: (request, startBeats) => {
        transport?.pause()
        transport = createTransport(services, { ...request, onStop: handleStop })
        return startRun(transport, startBeats)
      },
      pause: pausePlayback,
      resume: async () => {
        const { status } = getState()
        const isResumable = status === "paused" || status === "failed"
        if (transport !== undefined && isResumable) await startRun(transport)
      },
      stop: () => setInactiveStatus("idle"),
      setTempo: (bpm) => transport?.setTempo(bpm),
      getPositionBeats: (latencyMs = 0) => {
        if (transport === undefined) return undefined
        const outputTimeSec = transport.getAudioTimeSec() - latencyMs / 1000
        const { beats, loopIndex } = transport.getPositionAt(outputTimeSec)
        const isFirstPass = getState().status === "playing" && loopIndex === 0
        return isFirstPass ? Math.max(beats, runStartBeats) : beats
      },
    }
  })
}
