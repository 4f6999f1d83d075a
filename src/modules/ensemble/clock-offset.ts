const MAX_SAMPLE_COUNT = 120
/** Covers rounding, and the drift of two clocks over MAX_SAMPLE_COUNT seconds. */
const DRIFT_TOLERANCE_MS = 15

/** Bounds on the server's time minus the phone's monotonic time. */
export interface OffsetBounds {
  minMs: number
  maxMs: number
}

export interface RoundTrip {
  /** Monotonic time on the phone, as is `receivedAtMs`. */
  sentAtMs: number
  serverEpochMs: number
  receivedAtMs: number
}

/** The fastest downlink gives `minMs` and the fastest uplink `maxMs`, usually in different trips. */
function intersectBounds(samples: readonly OffsetBounds[]): OffsetBounds {
  return {
    minMs: Math.max(...samples.map((sample) => sample.minMs)),
    maxMs: Math.min(...samples.map((sample) => sample.maxMs)),
  }
}

/**
 * Appends the bounds that a round trip proves. When they contradict `samples`, the list restarts:
 * the offset has changed, because the monotonic clock stops while the phone sleeps.
 */
export function appendRoundTrip(
  samples: readonly OffsetBounds[],
  { sentAtMs, serverEpochMs, receivedAtMs }: RoundTrip
): OffsetBounds[] {
  const sample = { minMs: serverEpochMs - receivedAtMs, maxMs: serverEpochMs - sentAtMs }
  const recentSamples = [...samples, sample].slice(-MAX_SAMPLE_COUNT)
  const { minMs, maxMs } = intersectBounds(recentSamples)
  return minMs - maxMs > DRIFT_TOLERANCE_MS ? [sample] : recentSamples
}

/** Returns what to add to monotonic time to get the server's time. `samples` must not be empty. */
export function estimateOffsetMs(samples: readonly OffsetBounds[]): number {
  const { minMs, maxMs } = intersectBounds(samples)
  return (minMs + maxMs) / 2
}
