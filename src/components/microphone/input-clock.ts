import { getBufferDurationMs, type InputBuffer } from "@/music/detection/audio-input"

/** How long a larger offset must hold, in regular delivery, before it counts as dropped input. */
const CONFIRMATION_MS = 1000

export interface InputClock {
  /**
   * Returns the time of the first sample of `buffer`, on the clock that `arrivalTimeMs` was just
   * read from. Call it for every buffer, in order.
   */
  timestampBuffer: (buffer: InputBuffer, arrivalTimeMs: number) => number
}

/**
 * Maps the microphone's sample count to another clock, normally the audio clock.
 *
 * A buffer can arrive late but never early, so the offset between the two is the sliding minimum
 * of arrival time minus sample time. Both a stall of the JS thread and dropped input raise that
 * difference, but after a stall it falls again as the backlog drains. Create a new input clock
 * after a route change, and whenever the other clock has been stopped.
 */
export function createInputClock(): InputClock {
  let sampleTimeMs = 0
  let previousArrivalTimeMs = -Infinity
  let offsetMs = Infinity
  let candidate = { offsetMs: Infinity, ageMs: 0 }

  return {
    timestampBuffer: (buffer, arrivalTimeMs) => {
      const durationMs = getBufferDurationMs(buffer)
      sampleTimeMs += durationMs
      const observedOffsetMs = arrivalTimeMs - sampleTimeMs

      if (observedOffsetMs < candidate.offsetMs - durationMs / 2) candidate.ageMs = 0
      else candidate.ageMs += Math.min(durationMs, arrivalTimeMs - previousArrivalTimeMs)
      candidate.offsetMs = Math.min(candidate.offsetMs, observedOffsetMs)
      previousArrivalTimeMs = arrivalTimeMs

      if (candidate.offsetMs <= offsetMs || candidate.ageMs >= CONFIRMATION_MS) {
        offsetMs = candidate.offsetMs
        candidate = { offsetMs: Infinity, ageMs: 0 }
      }
      return sampleTimeMs - durationMs + offsetMs
    },
  }
}
