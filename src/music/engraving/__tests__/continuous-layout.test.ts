import { buildDirectionXml } from "@dev/fixtures/musicxml"

import { createContinuousLayout } from "../continuous-layout"
import { getPositionX } from "../positions"
import { buildScore, findCurves, findGlyphs, repeatMeasure } from "./fixtures"

const QUARTERS = "C5:1 D5:1 E5:1 F5:1"

/** The tile width leaves room for one measure of QUARTERS. */
async function createLine(measures: string[]) {
  return createContinuousLayout(await buildScore(measures), {
    partId: "P1",
    tileWidth: 150,
    scale: 1,
  })
}

it("joins tiles without a gap", async () => {
  const { tiles, getTile } = await createLine(repeatMeasure(QUARTERS, 3))

  expect(tiles[2].x).toBeCloseTo(getTile(0).width + getTile(1).width)
})

it("keeps the staff at one height in every tile and header", async () => {
  const { getTile, getHeader } = await createLine([QUARTERS, "C7:1 C7:1 C3:1 C3:1"])

  const systems = [getTile(0), getTile(1), getHeader(1)]

  expect(new Set(systems.map(({ staves }) => staves[0].y)).size).toBe(1)
})

it("makes the line high enough for a stack of words", async () => {
  const wordsXml = buildDirectionXml("<words>sempre molto espressivo</words>")
  const { getTile } = await createLine([QUARTERS, `${wordsXml} C5:1 `.repeat(4)])

  expect(Math.min(...getTile(1).texts.map(({ y }) => y))).toBeGreaterThanOrEqual(0)
})

it("reports the x at which a tile later draws the note", async () => {
  const { measures, tiles, getTile } = await createLine([QUARTERS, "C#5+D#5:1 D5:1 Eb5:1 F5:1"])

  const x = getPositionX(measures, { measureIndex: 1, offsetBeats: 2 })

  const note = getTile(1).notes[2]
  expect(x).toBeCloseTo(tiles[1].x + note.x + note.width / 2)
})

it("draws a tie into the next tile once, as a whole", async () => {
  const { getTile } = await createLine([`${QUARTERS}~`, "F5:1 E5:1 D5:1 C5:1"])

  expect(findCurves(getTile(0))[0].right).toBeGreaterThan(getTile(0).width)
  expect(findCurves(getTile(1))).toEqual([])
})

it("leaves the notes that a tie reaches to their own tile", async () => {
  const { getTile } = await createLine([`${QUARTERS}~`, "F5:1 E5:1 D5:1 C5:1"])

  expect(findGlyphs(getTile(0), "noteheadBlack")).toHaveLength(4)
})

it("shows the key in force in the header", async () => {
  const keyXml = "<attributes><key><fifths>3</fifths></key></attributes>"
  const { getHeader } = await createLine([QUARTERS, `${keyXml} r:4`, "r:4"])

  expect(findGlyphs(getHeader(2), "accidentalSharp")).toHaveLength(3)
})
