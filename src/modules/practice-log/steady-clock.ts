import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"

/** The wall clock and the monotonic clock can differ by this much without either having been set. */
const CLOCK_TOLERANCE_MS = 1000

interface SteadyClock {
  /** Includes device sleep, as wall time does, and keeps advancing when the wall clock is set back. */
  getTimeMs: () => number
  /** Converts a result of `getTimeMs` to the wall clock as it is set now. */
  convertToEpochMs: (timeMs: number) => number
}

function createSteadyClock({ clock }: Services): SteadyClock {
  let previousSkewMs = clock.getEpochMs() - clock.getMonotonicMs()
  let correctionMs = 0

  return {
    getTimeMs: () => {
      const epochMs = clock.getEpochMs()
      const skewMs = epochMs - clock.getMonotonicMs()
      const backwardStepMs = Math.round(previousSkewMs - skewMs)
      if (backwardStepMs > CLOCK_TOLERANCE_MS) correctionMs += backwardStepMs
      previousSkewMs = skewMs
      return epochMs + correctionMs
    },
    convertToEpochMs: (timeMs) => timeMs - correctionMs,
  }
}

export const getSteadyClock = defineSingleton(createSteadyClock)
