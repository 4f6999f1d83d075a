import { range } from "es-toolkit/math"

import { createInputClock } from "../input-clock"

const BUFFER_OF_20_MS = { samples: new Float32Array(960), sampleRateHz: 48_000 }

/** Buffer `index` is complete at 1020 + 20 × index ms, and arrives `getDelayMs(index)` later. */
function measureErrorsMs(bufferCount: number, getDelayMs: (index: number) => number) {
  const inputClock = createInputClock()
  return range(bufferCount).map((index) => {
    const startTimeMs = 1000 + 20 * index
    const arrivalTimeMs = startTimeMs + 20 + getDelayMs(index)
    return inputClock.timestampBuffer(BUFFER_OF_20_MS, arrivalTimeMs) - startTimeMs
  })
}

it("dates a punctual buffer from its first sample", () => {
  expect(measureErrorsMs(3, () => 0)).toEqual([0, 0, 0])
})

it("ignores delivery jitter", () => {
  const errorsMs = measureErrorsMs(200, (index) => (index * 7) % 15)

  expect(new Set(errorsMs)).toEqual(new Set([0]))
})

it.each([1, 8])("ignores a 3 s stall whose backlog takes %i ms a buffer", (processingMs) => {
  const errorsMs = measureErrorsMs(400, (index) =>
    index < 50 ? 0 : Math.max(0, 3000 - (index - 50) * (20 - processingMs))
  )

  expect(new Set(errorsMs)).toEqual(new Set([0]))
})

it("ignores 800 ms in which a busy JS thread delays every buffer", () => {
  const errorsMs = measureErrorsMs(150, (index) => (index >= 50 && index < 90 ? 18 : 0))

  expect(new Set(errorsMs)).toEqual(new Set([0]))
})

it("accounts for 300 ms of dropped input after a second", () => {
  const errorsMs = measureErrorsMs(101, (index) => (index < 50 ? 0 : 300))

  expect(errorsMs.at(-1)).toBe(300)
})

it("recovers at once when the first buffers were late", () => {
  expect(measureErrorsMs(4, (index) => Math.max(0, 40 - 20 * index))).toEqual([40, 20, 0, 0])
})

it("stays within 2 ms of a microphone whose clock runs 0.1% slow", () => {
  const errorsMs = measureErrorsMs(5001, (index) => index * 0.02)

  expect(errorsMs.at(-1)).toBeGreaterThan(98)
})
