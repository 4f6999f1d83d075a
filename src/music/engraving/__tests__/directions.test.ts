import { buildDirectionXml, buildNoteXml } from "@dev/fixtures/musicxml"

import {
  engraveMeasures,
  engraveParts,
  findCurves,
  findSlopedLines,
  listGlyphYs,
  listTexts,
} from "./fixtures"

const DYNAMIC_SCALE = 0.9
const FERMATA_SCALE = 0.9

it.each([
  [2, []],
  [4, ["4×"]],
])("labels a section that is played %i times with %j", async (playCount, expectedTexts) => {
  const system = await engraveMeasures(
    `C5:4 <barline><repeat direction="backward" times="${playCount}"/></barline>`
  )

  expect(listTexts(system)).toEqual(expectedTexts)
})

it("draws a fermata above a barline", async () => {
  const system = await engraveMeasures("C5:4 <barline><fermata/></barline>")

  expect(listGlyphYs(system, "fermataAbove", FERMATA_SCALE)).toEqual([-8])
})

it("prints a tempo word once in a measure", async () => {
  const system = await engraveMeasures(
    `${buildDirectionXml("<words>Adagio</words>")} C5:2 `.repeat(2)
  )

  expect(listTexts(system)).toEqual(["Adagio"])
})

it("prints a heading that every part has once", async () => {
  const headingXml =
    '<direction directive="yes"><direction-type><words font-weight="bold">Langsam</words></direction-type></direction>'

  const [system] = await engraveParts([`${headingXml} C5:4`], [`${headingXml} C5:4`])

  expect(listTexts(system).filter((text) => text === "Langsam")).toHaveLength(1)
})

it("draws one hairpin for two that coincide", async () => {
  const buildWedgesXml = (type: string) =>
    [1, 2].map((number) => buildDirectionXml(`<wedge type="${type}" number="${number}"/>`)).join("")

  const system = await engraveMeasures(
    `${buildWedgesXml("crescendo")} C5:4 ${buildWedgesXml("stop")}`
  )

  expect(findSlopedLines(system)).toHaveLength(2)
})

it("moves a dynamic above the staff where a beam runs between the staves", async () => {
  const system = await engraveMeasures(
    "<attributes><staves>2</staves></attributes>" +
      buildDirectionXml("<dynamics><p/></dynamics>") +
      buildNoteXml("G4", 0.5, "<staff>1</staff><beam>begin</beam>") +
      buildNoteXml("G4", 0.5, "<staff>2</staff><beam>end</beam>")
  )

  expect(listGlyphYs(system, "dynamicPiano", DYNAMIC_SCALE)[0]).toBeLessThan(0)
})

it("moves the slur of a lower voice below it where the upper voice is in the way", async () => {
  const system = await engraveMeasures(
    "A4:1 A4:1 A4:1 A4:1 backup:4" +
      buildNoteXml("E4", 2, '<notations><slur type="start" placement="above"/></notations>') +
      buildNoteXml("E4", 2, '<notations><slur type="stop"/></notations>')
  )

  expect(findCurves(system)[0].y).toBeGreaterThan(40)
})
