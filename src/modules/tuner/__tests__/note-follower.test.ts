import { range } from "es-toolkit/math"

import { createNoteFollower } from "../note-follower"

/** Feeds one reading per 50 ms, each in cents from A4 or null for none, and returns the last note. */
function followReadings(offsetsCents: (number | null)[]) {
  const readings = offsetsCents.map((cents, index) => ({
    timeMs: 50 * index,
    frequencyHz: cents === null ? null : 440 * 2 ** (cents / 1200),
    levelDb: -20,
  }))
  return readings.map(createNoteFollower(440)).at(-1)
}

function repeatValues<Value>(values: Value[], count: number) {
  return range(count).flatMap(() => values)
}

it("shows no note for a stray reading", () => {
  expect(followReadings([null, 0])).toBeUndefined()
})

it("shows a note from its second reading, without a consistency", () => {
  expect(followReadings([0, 0])).toMatchObject({ midiPitch: 69, consistency: undefined })
})

it("rates a steady note 100 even when it is flat", () => {
  expect(followReadings(repeatValues([-30], 10))?.consistency).toBe(100)
})

it("subtracts twice the standard deviation of the unsmoothed cents", () => {
  expect(followReadings(repeatValues([-10, 10], 10))?.consistency).toBe(80)
})

it("rates only the last second", () => {
  expect(followReadings([-40, 40, ...repeatValues([0], 20)])?.consistency).toBe(100)
})

it("restarts the consistency on a new note", () => {
  const note = followReadings([-30, 30, -30, 30, 200, 200, 200, 200])

  expect(note).toMatchObject({ midiPitch: 71, consistency: 100 })
})

it("ignores a single octave error", () => {
  expect(followReadings([0, 0, 1200, 0, 1200])?.midiPitch).toBe(69)
})

it("keeps one outlier out of the smoothed pitch", () => {
  expect(followReadings([2, 2, 2, 2, 40])?.smoothedPitch).toBeCloseTo(69.02)
})

it("keeps the name of a note that drifts just past the midpoint", () => {
  expect(followReadings([45, 55, 55, 55])?.midiPitch).toBe(69)
})

it("holds a note through a short gap", () => {
  expect(followReadings([0, 0, ...repeatValues([null], 10)])?.midiPitch).toBe(69)
})

it("is empty in silence", () => {
  expect(followReadings([0, 0, ...repeatValues([null], 11)])).toBeUndefined()
})
