import { splitBuffer, synthesizeBuffer } from "@dev/fixtures/synthesis"
import { DEFAULT_JUDGE_OPTIONS } from "@dev/tools/stream-recording"

import { createJudge, type Judge } from "../judge"
import { createNotes, shiftNotes, synthesizePerformance } from "./performance"

const MELODY = createNotes([67, 69, 72])

function streamBuffers(judge: Judge, buffers: ReturnType<typeof splitBuffer>) {
  return buffers.flatMap(({ buffer, startTimeMs }) => judge.processBuffer(buffer, startTimeMs))
}

function judgeMelody(buffers: ReturnType<typeof splitBuffer>) {
  return streamBuffers(createJudge(MELODY, DEFAULT_JUDGE_OPTIONS), buffers).map(
    (result) => result.judgment
  )
}

it.each([
  [8000, 160],
  [22050, 7],
  [44100, 100_000],
  [48000, 4096],
  [96000, 128],
])("judges input at %d Hz in buffers of %d samples", (sampleRateHz, bufferSize) => {
  const buffers = splitBuffer(synthesizePerformance(MELODY, { sampleRateHz }), bufferSize)

  expect(judgeMelody(buffers)).toEqual(["perfect", "perfect", "perfect"])
})

it("misses only the note in a gap in the input", () => {
  const buffers = splitBuffer(synthesizePerformance(MELODY), 160).filter(
    ({ startTimeMs }) => startTimeMs < 500 || startTimeMs >= 650
  )

  expect(judgeMelody(buffers)).toEqual(["perfect", "miss", "perfect"])
})

it("goes on after a gap that is longer than the retained audio", () => {
  const notes = [MELODY[0], ...shiftNotes(MELODY, 60_000)]
  const buffers = [0, 60_400].map((startTimeMs) => ({
    buffer: synthesizeBuffer(notes, { startTimeMs, durationMs: 900 }),
    startTimeMs,
  }))

  const results = streamBuffers(createJudge(notes, DEFAULT_JUDGE_OPTIONS), buffers)

  expect(results.map((result) => result.judgment)).toEqual([
    "perfect",
    "miss",
    "perfect",
    "perfect",
  ])
})

it("tolerates buffer times that jitter", () => {
  const buffers = splitBuffer(synthesizePerformance(MELODY), 512).map(
    ({ buffer, startTimeMs }, index) => ({
      buffer,
      startTimeMs: startTimeMs + (index % 2 === 0 ? 4 : -4),
    })
  )

  expect(judgeMelody(buffers)).toEqual(["perfect", "perfect", "perfect"])
})

it("gives an early note a negative timing error", () => {
  const judge = createJudge(MELODY, DEFAULT_JUDGE_OPTIONS)

  const [, result] = judge.processBuffer(synthesizePerformance(shiftNotes(MELODY, -80)), 0)

  expect(result.timingErrorMs).toBeGreaterThan(-95)
  expect(result.timingErrorMs).toBeLessThan(-65)
})

it("has judged a late last note at endTimeMs, latency included", () => {
  const notes = createNotes([69])
  const judge = createJudge(notes, { ...DEFAULT_JUDGE_OPTIONS, audioLatencyMs: 200 })
  const buffer = synthesizeBuffer(shiftNotes(notes, 310), {
    startTimeMs: 0,
    durationMs: judge.endTimeMs,
  })

  expect(judge.processBuffer(buffer, 0)).toMatchObject([{ noteIndex: 0, judgment: "good" }])
})

it("flushes only the undecided notes before untilMs", () => {
  const judge = createJudge(MELODY, DEFAULT_JUDGE_OPTIONS)
  judge.processBuffer(synthesizeBuffer(MELODY, { startTimeMs: 0, durationMs: 800 }), 0)

  expect(judge.flushJudgments(800)).toMatchObject([{ noteIndex: 1, judgment: "perfect" }])
})

it("flushes a note that was played just before the input stopped", () => {
  const judge = createJudge(MELODY, DEFAULT_JUDGE_OPTIONS)
  judge.processBuffer(synthesizeBuffer(MELODY, { startTimeMs: 0, durationMs: 710 }), 0)

  expect(judge.flushJudgments(710)).toMatchObject([{ noteIndex: 1, judgment: "perfect" }])
})

it("accepts input when there are no notes", () => {
  expect(
    createJudge([], DEFAULT_JUDGE_OPTIONS).processBuffer(synthesizePerformance(MELODY), 0)
  ).toEqual([])
})

describe("live pitch", () => {
  it.each([28, 48, 69.3, 96])("follows pitch %d", (pitch) => {
    const notes = createNotes([pitch])
    const judge = createJudge(notes, DEFAULT_JUDGE_OPTIONS)

    judge.processBuffer(synthesizeBuffer(notes, { startTimeMs: 0, durationMs: 500 }), 0)

    expect(judge.getLivePitch()).toBeCloseTo(pitch, 1)
  })

  it("is null after the note", () => {
    const notes = createNotes([69])
    const judge = createJudge(notes, DEFAULT_JUDGE_OPTIONS)

    judge.processBuffer(synthesizePerformance(notes), 0)

    expect(judge.getLivePitch()).toBeNull()
  })
})
