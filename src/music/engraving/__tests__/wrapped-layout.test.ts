import { range } from "es-toolkit/math"

import { engraveAllSystems } from "@dev/tools/score-svg"

import { containsMeasure } from "../positions"
import { createWrappedLayout } from "../wrapped-layout"
import { buildScore, createLayout, engraveParts, repeatMeasure } from "./fixtures"

const MELODY = "D5:1 G4:1/2 A4:1/2 B4:1/2 C5:1/2 D5:1"

async function buildObservedScore(measureCount: number) {
  const score = await buildScore(repeatMeasure(MELODY, measureCount))
  const [part] = score.parts
  const readIndexes = new Set<number>()
  const readMeasure = (measureIndex: number) => {
    readIndexes.add(measureIndex)
    return part.measures.at(measureIndex)
  }
  return { score: { ...score, parts: [{ ...part, measures: { at: readMeasure } }] }, readIndexes }
}

describe("line breaking", () => {
  it("fits three simple measures on a phone's line", async () => {
    const systems = await engraveParts(repeatMeasure(MELODY, 9))

    expect(systems.map((system) => system.measures.length)).toEqual([3, 3, 3])
  })

  it("reflows to a wider screen", async () => {
    const layout = createLayout(await buildScore(repeatMeasure(MELODY, 12)), 760)

    expect(layout.getRows().map((row) => row.firstMeasureIndex)).toEqual([0, 6])
  })

  it("shows every measure once across sections", async () => {
    const systems = await engraveParts(repeatMeasure("C4:4", 80))

    const measures = systems.flatMap((system) => system.measures)
    expect(measures.map((measure) => measure.firstMeasureIndex)).toEqual(range(80))
  })

  it("justifies a system to the width", async () => {
    const [{ measures }] = await engraveParts(repeatMeasure(MELODY, 6))

    expect(measures[2].x + measures[2].width).toBeCloseTo(366)
  })

  it("leaves a short final system unjustified", async () => {
    const [{ staves }] = await engraveParts(["C4:4"])

    expect(staves[0].width).toBeLessThan(150)
  })

  it("scales down a measure that is too dense for the width", async () => {
    const [system] = await engraveParts(["C5:1/16 ".repeat(64)])

    expect(system.pathScale).toBeLessThan(0.4)
    expect(system.staves[0].width).toBeCloseTo(366)
    expect(system.notes[1].x).toBeGreaterThan(system.notes[0].x + system.notes[0].width)
  })
})

describe("layout on demand", () => {
  it("reads only the first section and the next measure to open a score", async () => {
    const { score, readIndexes } = await buildObservedScore(200)
    const layout = createLayout(score)

    layout.getSystem(layout.getRows()[0])

    expect(Math.max(...readIndexes)).toBe(24)
  })

  it("finds a far measure without reading the sections before it", async () => {
    const { score, readIndexes } = await buildObservedScore(200)
    const layout = createLayout(score)

    const rowIndex = layout.findRowIndex(150)

    expect(layout.getRows()[rowIndex].kind).toBe("system")
    expect(containsMeasure(layout.getRows()[rowIndex], 150)).toBe(true)
    expect([...readIndexes].filter((index) => index > 24 && index < 140)).toEqual([])
  })

  it("notifies subscribers once when a pending row is resolved twice", async () => {
    const layout = createLayout(await buildScore(repeatMeasure(MELODY, 48)))
    const listener = jest.fn()
    layout.subscribe(listener)
    const pendingRow = layout.getRows().at(-1)!

    layout.resolveRow(pendingRow)
    layout.resolveRow(pendingRow)

    expect(listener).toHaveBeenCalledTimes(1)
  })

  it("rejects part ids that the score lacks", async () => {
    const score = await buildScore([MELODY])

    expect(() => createWrappedLayout(score, { partIds: ["P9"], width: 366, scale: 1 })).toThrow(
      "partIds must name a part of the score, received [P9]"
    )
  })
})

describe("several parts", () => {
  it("aligns simultaneous notes across staves, whatever precedes them", async () => {
    const [{ notes }] = await engraveParts(["C5:1/3 D5:1/3 E5:1/3 F#5:3"], ["C4:1 D4:3"])

    const [upper, lower] = notes.filter((note) => note.offsetBeats === 1)
    expect(upper.x).toBe(lower.x)
  })

  it("splits a system of 30 parts into drawings of about a screen", async () => {
    const [{ drawings }] = await engraveParts(...range(30).map(() => [MELODY]))

    expect(drawings).toHaveLength(3)
    expect(Math.max(...drawings.map((drawing) => drawing.height))).toBeLessThan(700)
  })
})

describe("multi-measure rests", () => {
  async function listMeasureRanges(...partMeasures: string[][]) {
    const systems = await engraveParts(...partMeasures)
    return systems.flatMap(({ measures }) =>
      measures.map((measure) => [measure.firstMeasureIndex, measure.lastMeasureIndex])
    )
  }

  it("joins the silent measures of a single part", async () => {
    expect(await listMeasureRanges(["r:4", "r:4", "r:4", MELODY])).toEqual([
      [0, 2],
      [3, 3],
    ])
  })

  it("ends at a repeat sign", async () => {
    expect(await listMeasureRanges(["r:4", "r:4 :|", "r:4", "r:4"])).toEqual([
      [0, 1],
      [2, 3],
    ])
  })

  it("keeps measures separate when several parts are shown", async () => {
    expect(await listMeasureRanges(["r:4", "r:4"], ["r:4", "r:4"])).toEqual([
      [0, 0],
      [1, 1],
    ])
  })

  it("finds a measure in a rest that starts two sections earlier", async () => {
    const measures = [...repeatMeasure(MELODY, 30), ...repeatMeasure("r:4", 60), MELODY]
    const layout = createLayout(await buildScore(measures))

    const rowIndex = layout.findRowIndex(80)

    expect(engraveAllSystems(layout)[rowIndex].measures).toContainEqual(
      expect.objectContaining({ firstMeasureIndex: 30, lastMeasureIndex: 89 })
    )
  })
})
