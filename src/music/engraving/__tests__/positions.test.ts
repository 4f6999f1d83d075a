import {
  createNoteOverlay,
  findMeasureAtX,
  findNearestNote,
  findNotesAtPosition,
  getPositionX,
} from "../positions"
import { engraveMeasures, findGlyphs } from "./fixtures"

const MEASURES = [
  {
    firstMeasureIndex: 0,
    lastMeasureIndex: 0,
    x: 0,
    width: 100,
    anchors: [
      { offsetBeats: 0, x: 10 },
      { offsetBeats: 1, x: 50 },
      { offsetBeats: 4, x: 110 },
    ],
  },
  {
    firstMeasureIndex: 1,
    lastMeasureIndex: 4,
    x: 100,
    width: 90,
    anchors: [
      { offsetBeats: 0, x: 110 },
      { offsetBeats: 4, x: 190 },
    ],
  },
]

it.each([
  ["on a note", 0, 1, 50],
  ["between notes", 0, 2.5, 80],
  ["past the end of its measure", 0, 5, 110],
  ["in a multi-measure rest", 3, 2, 160],
  ["in a measure that is absent", 5, 0, undefined],
])("returns the x of a position %s", (_, measureIndex, offsetBeats, expectedX) => {
  expect(getPositionX(MEASURES, { measureIndex, offsetBeats })).toBe(expectedX)
})

it.each([
  [-5, 0],
  [100, 1],
  [500, 1],
])("maps x = %d to measure %d", (x, expectedIndex) => {
  expect(findMeasureAtX(MEASURES, x)?.firstMeasureIndex).toBe(expectedIndex)
})

it("finds a triplet note despite floating-point error", async () => {
  const system = await engraveMeasures("C5:1/3 D5:1/3 E5:1/3 r:3")

  const notes = findNotesAtPosition(system, "P1", { measureIndex: 0, offsetBeats: 1 - 1 / 3 })

  expect(notes).toEqual([system.notes[2]])
})

it("finds the note nearest to a tap", async () => {
  const { notes } = await engraveMeasures("C5:1 D5:1 E5:2")

  expect(findNearestNote(notes, notes[1].x - 3, 0)?.offsetBeats).toBe(1)
})

it("repeats only the chosen note in an overlay, at the same position", async () => {
  const system = await engraveMeasures("C5:1 D5:1 E5:2")

  const overlay = createNoteOverlay(system, [system.notes[1]])!

  expect(findGlyphs({ ...system, drawings: [overlay] }, "noteheadBlack")).toEqual([
    findGlyphs(system, "noteheadBlack")[1],
  ])
})
