import { median } from "es-toolkit/math"

export const REQUIRED_TAP_COUNT = 16
/** Mostly positive, because devices only delay: Bluetooth by up to half a second. */
export const LATENCY_RANGE_MS = { min: -150, max: 650 }
/** As wide as the range, so that every tap belongs to exactly one beat. */
export const BEAT_INTERVAL_MS = LATENCY_RANGE_MS.max - LATENCY_RANGE_MS.min
/** A tap further than this from the median is an outlier. */
export const MAX_DEVIATION_MS = 60

const MAX_OUTLIER_COUNT = 4

export interface Tap {
  beatIndex: number
  /** Positive is after the beat. */
  offsetMs: number
}

/**
 * Appends a tap at `timeMs` after the first beat. Only the first tap of a beat counts, so a clap,
 * its echo and the speaker's own click are one tap.
 */
export function appendTap(taps: readonly Tap[], timeMs: number): readonly Tap[] {
  const beatIndex = Math.floor((timeMs - LATENCY_RANGE_MS.min) / BEAT_INTERVAL_MS)
  const isNewBeat = beatIndex > (taps.at(-1)?.beatIndex ?? -1)
  return isNewBeat
    ? [...taps, { beatIndex, offsetMs: timeMs - beatIndex * BEAT_INTERVAL_MS }]
    : taps
}

/** Returns the median offset in whole milliseconds. `taps` must not be empty. */
export function calculateLatencyMs(taps: readonly Tap[]): number {
  // Math.round can return -0, which would be shown with its sign.
  return Math.round(median(taps.map((tap) => tap.offsetMs))) + 0
}

export function isOutlier({ offsetMs }: Tap, latencyMs: number): boolean {
  return Math.abs(offsetMs - latencyMs) > MAX_DEVIATION_MS
}

export function isSpreadTooWide(taps: readonly Tap[]): boolean {
  const latencyMs = calculateLatencyMs(taps)
  return taps.filter((tap) => isOutlier(tap, latencyMs)).length > MAX_OUTLIER_COUNT
}
