import type { Unsubscribe } from "@/lib/emitter"
import type { AudioGraphContext } from "@/services/audio-graph"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"

/** "preempted": another feature took an exclusive lease. "interrupted": a call or another app. */
export type RevocationReason = "preempted" | "interrupted"

type RevocationListener = (reason: RevocationReason) => void

/** The right to make sound. The context renders while any lease is active. */
export interface AudioLease {
  /** Rejects when the output cannot start, as during a call. Check `isActive` after awaiting it. */
  context: Promise<AudioGraphContext>
  /** False once the lease is released or revoked. */
  isActive: () => boolean
  /** Idempotent. The holder stops its own sources, here and on revocation. */
  release: () => void
}

interface AudioArbiter {
  /** For score playback, the game, calibration and the metronome, which stop each other. */
  acquireExclusive: (onRevoke: RevocationListener) => AudioLease
  /** For a sound that mixes with the others. Only an interruption revokes it. */
  acquireShared: (onRevoke: RevocationListener) => AudioLease
}

interface LeaseHolder {
  isExclusive: boolean
  onRevoke: RevocationListener
}

/** Lets the last notes decay, and avoids restarting the driver between consecutive sounds. */
const IDLE_TIMEOUT_MS = 3000

function createAudioArbiter({ audioOutput, appLifecycle, clock }: Services): AudioArbiter {
  const holders = new Set<LeaseHolder>()
  let cancelIdleTimeout: Unsubscribe | undefined

  function clearIdleTimeout(): void {
    cancelIdleTimeout?.()
    cancelIdleTimeout = undefined
  }

  function suspendIdleContext(): void {
    if (cancelIdleTimeout === undefined) return
    clearIdleTimeout()
    void audioOutput.suspendContext()
  }

  function releaseLease(holder: LeaseHolder): void {
    if (!holders.delete(holder) || holders.size > 0) return
    cancelIdleTimeout = clock.setTimeout(suspendIdleContext, IDLE_TIMEOUT_MS)
    if (!appLifecycle.isForeground()) suspendIdleContext()
  }

  function revokeLeases(revokedHolders: LeaseHolder[], reason: RevocationReason): void {
    for (const holder of revokedHolders) {
      releaseLease(holder)
      holder.onRevoke(reason)
    }
  }

  function acquireLease(holder: LeaseHolder): AudioLease {
    const preemptedHolders = [...holders].filter((other) => holder.isExclusive && other.isExclusive)
    holders.add(holder)
    clearIdleTimeout()
    revokeLeases(preemptedHolders, "preempted")
    return {
      context: audioOutput.resumeContext(),
      isActive: () => holders.has(holder),
      release: () => releaseLease(holder),
    }
  }

  audioOutput.subscribeToInterruptions(() => {
    revokeLeases([...holders], "interrupted")
    suspendIdleContext()
  })
  // Android fires no timers in the background, so the idle timeout would never elapse there.
  appLifecycle.subscribe((isForeground) => {
    if (!isForeground) suspendIdleContext()
  })

  return {
    acquireExclusive: (onRevoke) => acquireLease({ isExclusive: true, onRevoke }),
    acquireShared: (onRevoke) => acquireLease({ isExclusive: false, onRevoke }),
  }
}

export const getAudioArbiter = defineSingleton(createAudioArbiter)
