import type { Unsubscribe } from "@/lib/emitter"

export interface Clock {
  /** Wall-clock time. It includes device sleep and can jump in either direction. */
  getEpochMs: () => number
  /** Never decreases, but can exclude device sleep. */
  getMonotonicMs: () => number
  /** Timers do not fire while the app is suspended. Calling the result cancels the timer. */
  setTimeout: (callback: () => void, delayMs: number) => Unsubscribe
  setInterval: (callback: () => void, intervalMs: number) => Unsubscribe
}

export function createSystemClock(): Clock {
  return {
    getEpochMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    setTimeout: (callback, delayMs) => {
      const timerId = setTimeout(callback, delayMs)
      return () => clearTimeout(timerId)
    },
    setInterval: (callback, intervalMs) => {
      const timerId = setInterval(callback, intervalMs)
      return () => clearInterval(timerId)
    },
  }
}
