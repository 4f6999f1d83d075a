import type { NoteJudgment } from "@/music/judging/judge"
import type { Judgment } from "@/music/judging/scoring"

import { countStreak } from "../run-state"
import { summarizeRun } from "../run-summary"
import { buildPlan } from "./game-harness"

const TIMING_ERRORS_MS = { perfect: -10, good: -70, miss: null }

function createJudgments(judgments: Judgment[]): NoteJudgment[] {
  return judgments.map((judgment, noteIndex) => ({
    noteIndex,
    judgment,
    timingErrorMs: TIMING_ERRORS_MS[judgment],
  }))
}

/** Summarises a piece with one note a measure, unless `measures` is given. */
async function summarizeJudgments(judgments: Judgment[], measures = judgments.map(() => "G4:4")) {
  return summarizeRun(await buildPlan({ measures }), createJudgments(judgments))
}

it("counts a good note as half", async () => {
  const summary = await summarizeJudgments(["perfect", "perfect", "good", "miss"])

  expect(summary).toMatchObject({ perfect: 2, good: 1, miss: 1, accuracy: 62.5, stars: 2 })
})

it("averages the timing of the notes that were hit", async () => {
  const summary = await summarizeJudgments(["perfect", "good", "miss"])

  expect(summary.meanTimingErrorMs).toBe(-40)
})

it("has no timing tendency when every note was missed", async () => {
  expect((await summarizeJudgments(["miss"])).meanTimingErrorMs).toBeUndefined()
})

it("gives a repeated measure one accuracy and a rest none", async () => {
  const summary = await summarizeJudgments(["perfect", "miss", "good"], ["G4:4 :|", "r:4", "A4:4"])

  expect(summary.measureAccuracies).toEqual([50, null, 50])
})

it("finds the passage that lost most", async () => {
  const judgments: Judgment[] = ["good", "perfect", "perfect", "perfect", "miss", "good", "perfect"]

  expect((await summarizeJudgments(judgments)).weakestPassage).toEqual({
    startMeasureIndex: 4,
    endMeasureIndex: 5,
    startMeasureNumber: "5",
    endMeasureNumber: "6",
  })
})

it("finds no weakest passage in a flawless run", async () => {
  expect((await summarizeJudgments(["perfect"])).weakestPassage).toBeUndefined()
})

it("counts the streak from the last miss", () => {
  expect(countStreak(createJudgments(["perfect", "miss", "good", "perfect"]))).toBe(2)
})
