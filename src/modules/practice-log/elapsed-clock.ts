import { once } from "es-toolkit/function"

import type { Unsubscribe } from "@/lib/emitter"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"

/** The wall clock and the monotonic clock can differ by this much without either having been set. */
const CLOCK_TOLERANCE_MS = 1000

interface ElapsedClock {
  /** Includes device sleep, as wall time does, and keeps advancing when the wall clock is set back. */
  getTimeMs: () => number
  /** Converts a result of `getTimeMs` to the wall clock as it is set now. */
  convertToEpochMs: (timeMs: number) => number
  /**
   * Declares that the device cannot sleep until the result is called. A forward step of the wall
   * clock otherwise looks the same as sleep, and counts as time.
   */
  markAwake: () => Unsubscribe
}

function createElapsedClock({ clock }: Services): ElapsedClock {
  let previousSkewMs = clock.getEpochMs() - clock.getMonotonicMs()
  let correctionMs = 0
  let awakeCount = 0

  function getTimeMs(): number {
    const epochMs = clock.getEpochMs()
    const skewMs = epochMs - clock.getMonotonicMs()
    const stepMs = Math.round(skewMs - previousSkewMs)
    const isSleep = stepMs > 0 && awakeCount === 0
    if (Math.abs(stepMs) > CLOCK_TOLERANCE_MS && !isSleep) correctionMs -= stepMs
    previousSkewMs = skewMs
    return epochMs + correctionMs
  }

  function changeAwakeCount(change: number): void {
    // A step that has happened already is classified by the count that applied to it.
    getTimeMs()
    awakeCount += change
  }

  return {
    getTimeMs,
    convertToEpochMs: (timeMs) => timeMs - correctionMs,
    markAwake: () => {
      changeAwakeCount(1)
      return once(() => changeAwakeCount(-1))
    },
  }
}

export const getElapsedClock = defineSingleton(createElapsedClock)
