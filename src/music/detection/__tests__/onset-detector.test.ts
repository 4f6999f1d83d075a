import { splitBuffer, synthesizeBuffer, type SynthesisOptions } from "@dev/fixtures/synthesis"

import { createOnsetDetector } from "../onset-detector"

const START_TIME_MS = 5000

function detectClaps(clapTimesMs: number[], options?: SynthesisOptions) {
  const claps = clapTimesMs.map((onsetMs) => ({ onsetMs, durationMs: 150, pitches: [] }))
  const recording = synthesizeBuffer(
    claps,
    { startTimeMs: START_TIME_MS, durationMs: 1500 },
    options
  )
  const detector = createOnsetDetector()
  return splitBuffer(recording).flatMap(({ buffer, startTimeMs }) =>
    detector.processBuffer(buffer, START_TIME_MS + startTimeMs)
  )
}

it.each([0.2, 0.005])(
  "times a clap of amplitude %d within 10 ms, on the caller's clock",
  (amplitude) => {
    const [timeMs] = detectClaps([5500], { amplitude })

    expect(Math.abs(timeMs - 5500)).toBeLessThan(10)
  }
)

it("reports each clap once", () => {
  expect(detectClaps([5300, 5700, 6100])).toHaveLength(3)
})

it("ignores an echo 80 ms after a clap", () => {
  expect(detectClaps([5300, 5380])).toHaveLength(1)
})

it("reports nothing in steady noise, even where the input starts", () => {
  expect(detectClaps([], { noiseAmplitude: 0.1 })).toEqual([])
})
