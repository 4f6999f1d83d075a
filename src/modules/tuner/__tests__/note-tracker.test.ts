import { range } from "es-toolkit/math"

import { createNoteTracker } from "../note-tracker"

/** Feeds one reading per 50 ms, each in cents from A4 or null for none, and returns the last note. */
function trackReadings(offsetsCents: (number | null)[]) {
  const readings = offsetsCents.map((cents, index) => ({
    timeMs: 50 * index,
    frequencyHz: cents === null ? null : 440 * 2 ** (cents / 1200),
    levelDb: -20,
  }))
  return readings.map(createNoteTracker(440)).at(-1)
}

function repeatValues<Value>(values: Value[], count: number) {
  return range(count).flatMap(() => values)
}

it("shows no note for a stray reading", () => {
  expect(trackReadings([null, 0])).toBeUndefined()
})

it("shows a note from its second reading, without a consistency", () => {
  expect(trackReadings([0, 0])).toMatchObject({ midiPitch: 69, consistency: undefined })
})

it("rates a constant pitch 100 even when it is flat", () => {
  expect(trackReadings(repeatValues([-30], 10))?.consistency).toBe(100)
})

it("subtracts twice the standard deviation of the unsmoothed cents", () => {
  expect(trackReadings(repeatValues([-10, 10], 10))?.consistency).toBe(80)
})

it("rates a standard deviation above 50 cents as 0", () => {
  expect(trackReadings([0, 0, ...repeatValues([-55, 55], 10)])?.consistency).toBe(0)
})

it("rates only the last second", () => {
  expect(trackReadings([-40, 40, ...repeatValues([0], 20)])?.consistency).toBe(100)
})

it("restarts the consistency on a new note", () => {
  const note = trackReadings([-30, 30, -30, 30, 200, 200, 200, 200])

  expect(note).toMatchObject({ midiPitch: 71, consistency: 100 })
})

it("ignores a single octave error", () => {
  expect(trackReadings([0, 0, 1200, 0, 1200])?.midiPitch).toBe(69)
})

it("keeps one outlier out of the smoothed pitch", () => {
  expect(trackReadings([2, 2, 2, 2, 40])?.smoothedPitch).toBeCloseTo(69.02)
})

it("keeps the name of a note that drifts just past the midpoint", () => {
  expect(trackReadings([45, 55, 55, 55])?.midiPitch).toBe(69)
})

it("holds a note through a short gap", () => {
  expect(trackReadings([0, 0, ...repeatValues([null], 10)])?.midiPitch).toBe(69)
})

it("is empty in silence", () => {
  expect(trackReadings([0, 0, ...repeatValues([null], 11)])).toBeUndefined()
})
