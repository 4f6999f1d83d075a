import { createClock } from "@sinonjs/fake-timers"

import type { Clock } from "@/services/clock"

const DEFAULT_START_TIME = "2026-03-11T12:00:00"

export interface FakeClock extends Clock {
  /** Passes `durationMs`, firing each due timer and settling promises between timers. */
  advanceTime: (durationMs: number) => Promise<void>
  /** Jumps the wall clock in either direction. Timers and monotonic time are unaffected. */
  setWallTime: (time: Date | number | string) => void
  /** Passes `durationMs` as on a sleeping phone: only the wall clock moves and no timer fires. */
  advanceSuspendedTime: (durationMs: number) => void
}

/** Creates a clock that moves only on request. A `startTime` string with no offset is local time. */
export function createFakeClock(startTime: Date | number | string = DEFAULT_START_TIME): FakeClock {
  const timers = createClock(0)
  let epochOffsetMs = new Date(startTime).getTime()

  return {
    getEpochMs: () => epochOffsetMs + timers.now,
    getMonotonicMs: () => timers.now,
    setTimeout: (callback, delayMs) => {
      const timerId = timers.setTimeout(callback, delayMs)
      return () => timers.clearTimeout(timerId)
    },
    setInterval: (callback, intervalMs) => {
      const timerId = timers.setInterval(callback, intervalMs)
      return () => timers.clearInterval(timerId)
    },
    advanceTime: async (durationMs) => {
      await timers.tickAsync(durationMs)
    },
    setWallTime: (time) => {
      epochOffsetMs = new Date(time).getTime() - timers.now
    },
    advanceSuspendedTime: (durationMs) => {
      epochOffsetMs += durationMs
    },
  }
}
