import { interpolatePosition, samplePositions } from "../position-samples"

/** A clock at 120 BPM that reads `currentBeats` now. */
const createReader = (currentBeats: number) => (delayMs: number) => currentBeats - delayMs / 500

it("advances between samples at the clock's tempo", () => {
  const samples = samplePositions(createReader(4), 1000)

  expect(interpolatePosition(samples, 1250)).toBeCloseTo(4.5)
})

it("stops after one second without new samples", () => {
  const samples = samplePositions(createReader(4), 1000)

  expect(interpolatePosition(samples, 9000)).toBe(6)
})

it("jumps at the wrap of a loop without passing through its middle", () => {
  const samples = samplePositions((delayMs) => createReader(3.99)(delayMs) % 4, 0)

  expect(interpolatePosition(samples, 10)).toBe(3.99)
  expect(interpolatePosition(samples, 20)).toBeCloseTo(0.03)
})

describe("when the clock reads 20 ms more than predicted", () => {
  const samples = samplePositions(createReader(0.44), 200, samplePositions(createReader(0), 0))

  it("continues from the position on screen", () => {
    expect(interpolatePosition(samples, 200)).toBeCloseTo(0.4)
  })

  it("agrees with the clock 400 ms later", () => {
    expect(interpolatePosition(samples, 600)).toBeCloseTo(1.24)
  })
})

it("follows a seek at once", () => {
  const samples = samplePositions(createReader(16), 200, samplePositions(createReader(0), 0))

  expect(interpolatePosition(samples, 200)).toBe(16)
})

it("never smooths the position to before the start of a loop", () => {
  const getLoopedBeats = (delayMs: number) => 4 + (createReader(3.99)(delayMs) % 4)

  const samples = samplePositions(getLoopedBeats, 0, samplePositions(createReader(7.9), 0))

  expect(Math.min(...samples.beats)).toBeCloseTo(4.03)
})
