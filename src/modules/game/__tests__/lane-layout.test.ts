import type { RunSetupSpec } from "@dev/fixtures/run-setup"

import { createLaneLayout, listMountedIndexes, listNoteShapes } from "../lane-layout"
import { buildPlan } from "./game-harness"

async function listShapes(spec: RunSetupSpec, height = 400) {
  const plan = await buildPlan(spec)
  const layout = createLaneLayout(plan, 390, height)
  return plan.notes.flatMap((_, noteIndex) => listNoteShapes(layout, plan, noteIndex))
}

it("shows pitch as height and duration as length", async () => {
  expect(await listShapes({ measures: ["G4:.5 F#5:.5 G4:3"] })).toMatchObject([
    { writtenPitch: { step: "G", alter: 0 }, x: 0, y: 211, width: 36 },
    { writtenPitch: { step: "F", alter: 1 }, x: 40, y: 155, width: 36 },
    { writtenPitch: { step: "G", alter: 0 }, x: 80, y: 211, width: 236 },
  ])
})

it("has one lane for rhythm only", async () => {
  const shapes = await listShapes({ measures: ["G4+B4:2 D5:2"], isRhythmOnly: true })

  expect(shapes.map(({ y }) => y)).toEqual([172, 172])
})

it("keeps the outer notes of a wide range inside a low viewport", async () => {
  const shapes = await listShapes({ measures: ["C3:1 G3:1 C4:1 G4:1", "C5:1 G5:1 C6:2"] }, 84)

  expect([shapes[0], shapes[6]]).toMatchObject([{ y: 60, height: 24 }, { y: 0 }])
})

it("mounts only the notes near the screen of a long, fast part", async () => {
  const plan = await buildPlan({ measures: Array(60).fill("G4:.25 A4:.25 ".repeat(8)) })

  const indexes = listMountedIndexes(createLaneLayout(plan, 390, 400), plan.notes, 100)

  expect([indexes[0], indexes.length]).toEqual([662, 28])
})
