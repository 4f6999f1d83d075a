import { range } from "es-toolkit/math"

import {
  appendRoundTrip,
  estimateOffsetMs,
  type OffsetBounds,
  type RoundTrip,
} from "../clock-offset"

function createTrip(offsetMs: number, uplinkMs: number, downlinkMs: number) {
  return { sentAtMs: 0, serverEpochMs: offsetMs + uplinkMs, receivedAtMs: uplinkMs + downlinkMs }
}

function estimateFromTrips(trips: RoundTrip[]) {
  return estimateOffsetMs(trips.reduce<OffsetBounds[]>(appendRoundTrip, []))
}

it("takes the fastest uplink and the fastest downlink from different trips", () => {
  expect(estimateFromTrips([createTrip(5000, 10, 150), createTrip(5000, 90, 10)])).toBe(5000)
})

it("discards the samples from before the monotonic clock stopped", () => {
  expect(estimateFromTrips([createTrip(5000, 10, 10), createTrip(65_000, 40, 40)])).toBe(65_000)
})

it("uses the last 120 samples only", () => {
  const recentTrips = range(120).map(() => createTrip(5000, 50, 50))

  expect(estimateFromTrips([createTrip(5000, 10, 50), ...recentTrips])).toBe(5000)
})
