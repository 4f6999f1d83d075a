import { countRestMeasures, findEventNoteIndex, listRunCountIn } from "../run-plan"
import { createRun } from "../run-state"
import { buildPlan } from "./game-harness"

it("times the notes at the effective tempo", async () => {
  const { notes } = await buildPlan({ measures: ["G4:1 r:1 A4:2"], bpm: 60 })

  expect(notes).toMatchObject([
    { onsetMs: 0, durationMs: 1000 },
    { onsetMs: 2000, durationMs: 2000 },
  ])
})

it("starts the time of a partial run at its first measure", async () => {
  const { notes } = await buildPlan({ selection: { startMeasureIndex: 1 } })

  expect(notes.map(({ onsetMs }) => onsetMs)).toEqual([0, 1000])
})

it("writes a loop out pass after pass", async () => {
  const { notes } = await buildPlan({ selection: { startMeasureIndex: 1, endMeasureIndex: 1 } })

  expect(notes.slice(1, 3)).toMatchObject([
    { eventIndex: 5, startBeats: 6, onsetMs: 1000 },
    { eventIndex: 4, startBeats: 8, onsetMs: 2000 },
  ])
})

it("finds the notes of the current loop pass, and none for an event outside the loop", async () => {
  const plan = await buildPlan({ selection: { startMeasureIndex: 1, endMeasureIndex: 1 } })

  const noteIndexes = [3, 4, 5].map((eventIndex) => findEventNoteIndex(plan, eventIndex, 2))

  expect(noteIndexes).toEqual([undefined, 2, 3])
})

it.each([
  ["4/4", "G4:4", [-4, -3, -2, -1]],
  ["6/8", "G4:3", [-3, -1.5]],
])("counts in one measure of %s", async (time, measure, expectedBeats) => {
  const plan = await buildPlan({ time, measures: [measure] })

  const pulses = listRunCountIn(plan, plan.measures[0])

  expect(pulses.map(({ startBeats }) => startBeats)).toEqual(expectedBeats)
})

it("counts the measures of rest from each measure on", async () => {
  const plan = await buildPlan({ measures: ["r:4", "r:4", "r:3 G4:1~", "G4:4", "r:4"] })

  const restCounts = plan.measures.map((_, index) => countRestMeasures(plan, index))

  expect(restCounts).toEqual([2, 1, 0, 0, 1])
})

it.each([
  [{}, undefined],
  [{ startMeasureIndex: 0 }, undefined],
  [{ startMeasureIndex: 1 }, "partial"],
  [{ startMeasureIndex: 0, endMeasureIndex: 1 }, "partial"],
])("gives the selection %j the unscored reason %s", async (selection, expectedReason) => {
  expect(createRun(await buildPlan({ selection })).unscoredReason).toBe(expectedReason)
})
