import { buildNoteXml } from "@dev/fixtures/musicxml"

import {
  engraveMeasures,
  engraveParts,
  findCurves,
  findGlyphs,
  findSlopedLines,
  listGlyphYs,
  listShapes,
  listTexts,
} from "./fixtures"

const ORNAMENT_SCALE = 0.9
const ORNAMENT_ACCIDENTAL_SCALE = 0.6
const STRING_NUMBER_SCALE = 0.75

function buildMarkedNoteXml(name: string, durationBeats: number, notationsXml: string) {
  return buildNoteXml(name, durationBeats, `<notations>${notationsXml}</notations>`)
}

function engraveOrnament(ornamentsXml: string) {
  return engraveMeasures(buildMarkedNoteXml("C5", 4, `<ornaments>${ornamentsXml}</ornaments>`))
}

describe("trills and turns", () => {
  it("draws a trill's line on the baseline of its sign", async () => {
    const system = await engraveOrnament(
      '<trill-mark/><wavy-line type="start"/><wavy-line type="stop"/>'
    )

    const waveYs = new Set(listGlyphYs(system, "wiggleTrill", ORNAMENT_SCALE))
    expect([...waveYs]).toEqual([-8])
    expect(listGlyphYs(system, "ornamentTrill", ORNAMENT_SCALE)).toEqual([-8])
  })

  it("draws the accidental of a trill's upper note", async () => {
    const system = await engraveOrnament("<trill-mark/><accidental-mark>flat</accidental-mark>")

    expect(findGlyphs(system, "accidentalFlat", ORNAMENT_ACCIDENTAL_SCALE)).toHaveLength(1)
  })

  it("puts the accidental of a turn's lower note below the sign", async () => {
    const system = await engraveOrnament(
      '<turn/><accidental-mark placement="below">sharp</accidental-mark>'
    )

    const [sharpY] = listGlyphYs(system, "accidentalSharp", ORNAMENT_ACCIDENTAL_SCALE)
    expect(sharpY).toBeGreaterThan(listGlyphYs(system, "ornamentTurn", ORNAMENT_SCALE)[0])
  })

  it("puts a delayed turn after its note", async () => {
    const system = await engraveOrnament("<delayed-turn/>")

    const [turn] = findGlyphs(system, "ornamentTurn", ORNAMENT_SCALE)
    expect(turn.x - findGlyphs(system, "noteheadWhole")[0].x).toBeGreaterThan(15)
  })
})

describe("glissandos", () => {
  const startXml = buildMarkedNoteXml("E4", 2, '<glissando type="start"/>')
  const stopXml = buildMarkedNoteXml("E5", 2, '<glissando type="stop"/>')

  it("joins the two heads", async () => {
    expect(findSlopedLines(await engraveMeasures(startXml + stopXml))).toEqual([{ rise: 35 }])
  })

  it("points towards a head in the next system", async () => {
    const quarters = "C5:1 ".repeat(12)

    const [firstSystem] = await engraveParts([quarters + startXml, stopXml + quarters])

    expect(findSlopedLines(firstSystem)).toEqual([{ rise: 10 }])
  })

  it("leaves out a glissando that has no end", async () => {
    expect(findSlopedLines(await engraveMeasures(`${startXml} E5:2`))).toEqual([])
  })
})

it.each([
  ["<string>3</string>", 1],
  ["<string>3</string><fret>2</fret>", 0],
])("draws %s as %i string numbers", async (technicalXml, expectedCount) => {
  const system = await engraveMeasures(
    buildMarkedNoteXml("A4", 4, `<technical>${technicalXml}</technical>`)
  )

  expect(findGlyphs(system, "guitarString3", STRING_NUMBER_SCALE)).toHaveLength(expectedCount)
})

it("prints the plucking finger", async () => {
  const system = await engraveMeasures(
    buildMarkedNoteXml("A4", 4, "<technical><pluck>m</pluck></technical>")
  )

  expect(listTexts(system)).toEqual(["m"])
})

it("adds an arrowhead to a downward arpeggio", async () => {
  const upward = await engraveMeasures(buildMarkedNoteXml("A4", 4, "<arpeggiate/>"))
  const downward = await engraveMeasures(
    buildMarkedNoteXml("A4", 4, '<arpeggiate direction="down"/>')
  )

  expect(listShapes(downward).length - listShapes(upward).length).toBe(1)
})

it("puts a ghost note in parentheses", async () => {
  const system = await engraveMeasures(
    buildNoteXml("C5", 4, '<notehead parentheses="yes">normal</notehead>')
  )

  expect(listGlyphYs(system, "noteheadParenthesisLeft")).toEqual([15])
})

it("draws no dot for the hidden note of a chord", async () => {
  const hiddenNoteXml = buildNoteXml("C4", 3, "<chord/><notehead>none</notehead>")

  const system = await engraveMeasures(`A4:3 ${hiddenNoteXml} r:1`)

  expect(listGlyphYs(system, "augmentationDot")).toEqual([25])
})

it("keeps an accent clear of the tie from its note", async () => {
  const notationsXml = '<tied type="start"/><articulations><accent/></articulations>'

  const system = await engraveMeasures(`${buildMarkedNoteXml("E4", 2, notationsXml)} E4:2`)

  expect(listGlyphYs(system, "articAccentBelow")[0] - findCurves(system)[0].y).toBeGreaterThan(5)
})
