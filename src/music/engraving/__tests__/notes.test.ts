import { buildDirectionXml, buildNoteXml } from "@dev/fixtures/musicxml"

import { planMeasure } from "../plan/measure-plan"
import {
  buildScore,
  engraveMeasures,
  engraveParts,
  findGlyphs,
  listGlyphYs,
  listTexts,
} from "./fixtures"

function buildClefXml(sign: string, line: number, octaveChange = 0) {
  return `<attributes><clef><sign>${sign}</sign><line>${line}</line><clef-octave-change>${octaveChange}</clef-octave-change></clef></attributes>`
}

function buildKeyXml(fifths: number) {
  return `<attributes><key><fifths>${fifths}</fifths></key></attributes>`
}

async function planFirstMeasure(measure: string) {
  return planMeasure(await buildScore([measure]), { firstMeasureIndex: 0, lastMeasureIndex: 0 })
}

describe("pitches", () => {
  it.each([
    ["treble", buildClefXml("G", 2), 50],
    ["bass", buildClefXml("F", 4), -10],
    ["alto", buildClefXml("C", 3), 20],
    ["octave treble", buildClefXml("G", 2, -1), 15],
  ])("positions middle C in the %s clef", async (_, clefXml, expectedY) => {
    const system = await engraveMeasures(`${clefXml} C4:4`)

    expect(listGlyphYs(system, "noteheadWhole")).toEqual([expectedY])
  })

  it("follows a clef change inside the measure", async () => {
    const system = await engraveMeasures(`C4:2 ${buildClefXml("F", 4)} C4:2`)

    expect(listGlyphYs(system, "noteheadHalf")).toEqual([50, -10])
  })

  it("draws notes under an 8va line an octave lower", async () => {
    const start = buildDirectionXml('<octave-shift type="down" size="8"/>')
    const stop = buildDirectionXml('<octave-shift type="stop" size="8"/>')

    const system = await engraveMeasures(`${start} F6:2 ${stop} F6:2`)

    expect(listGlyphYs(system, "noteheadHalf")).toEqual([0, -35])
  })
})

describe("keys and accidentals", () => {
  it.each([
    ["treble sharps", buildClefXml("G", 2), 7, [0, 15, -5, 10, 25, 5, 20]],
    ["bass flats", buildClefXml("F", 4), -7, [30, 15, 35, 20, 40, 25, 45]],
    ["tenor sharps", buildClefXml("C", 4), 7, [30, 10, 25, 5, 20, 0, 15]],
  ])("orders %s", async (_, clefXml, fifths, expectedYs) => {
    const system = await engraveMeasures(`${clefXml}${buildKeyXml(fifths)} r:4`)

    expect(listGlyphYs(system, fifths > 0 ? "accidentalSharp" : "accidentalFlat")).toEqual(
      expectedYs
    )
  })

  it("derives an accidental once per measure", async () => {
    const system = await engraveMeasures("F#4:2 F#4:2", "F#4:4")

    expect(findGlyphs(system, "accidentalSharp")).toHaveLength(2)
  })

  it("derives a natural against the key", async () => {
    const system = await engraveMeasures(`${buildKeyXml(1)} F#4:2 F4:2`)

    expect(listGlyphYs(system, "accidentalNatural")).toEqual([35])
  })

  it("does not repeat an accidental on a note tied over the barline", async () => {
    const system = await engraveMeasures("F#4:4~", "F#4:4")

    expect(findGlyphs(system, "accidentalSharp")).toHaveLength(1)
  })

  it("announces a key change at the end of the previous system", async () => {
    const denseMeasure = "C5:1/8 ".repeat(16) + "C5:2"

    const [system] = await engraveParts([denseMeasure, buildKeyXml(-1) + denseMeasure])

    expect(findGlyphs(system, "accidentalFlat")[0].x * system.pathScale).toBeGreaterThan(350)
  })
})

describe("beams and voices", () => {
  it("beams by beat when the file has no beams", async () => {
    const plan = await planFirstMeasure("C5:1/2 C5:1/4 C5:1/4 C5:1/2 C5:1/2 r:1/2 C5:1/2 C5:1")

    expect(plan.beams.map((beam) => beam.length)).toEqual([3, 2])
  })

  it("keeps a written beam whose states are out of order", async () => {
    const notesXml = ["begin", "end", "continue", "begin", "end"].map((state) =>
      buildNoteXml("C5", 0.5, `<beam number="1">${state}</beam>`)
    )

    const plan = await planFirstMeasure(notesXml.join(""))

    expect(plan.beams.map((beam) => beam.length)).toEqual([3, 2])
  })

  it("keeps a melody with down stems above a bass of whole notes", async () => {
    const melodyXml = buildNoteXml("E5", 2, "<stem>down</stem>").repeat(2)

    const { voices } = await planFirstMeasure(`${melodyXml} backup:4 E3:4`)

    expect(voices.map(([chord]) => chord.voiceSide)).toEqual([-1, 1])
  })

  it("points stems towards the middle line", async () => {
    const { staves } = await planFirstMeasure("A4:2 B4:2")

    expect(staves[0].chords.map((chord) => chord.stemSide)).toEqual([-1, 1])
  })

  it("points the stems of two voices apart", async () => {
    const { voices } = await planFirstMeasure("C4:2 C4:2 backup:4 E5:2 E5:2")

    expect(voices.map(([chord]) => chord.stemSide)).toEqual([1, -1])
  })

  it("sets two voices a second apart side by side", async () => {
    const { notes } = await engraveMeasures("A4:3 r:1 backup:4 G4:3 r:1")

    expect(notes[1].x - notes[0].x).toBeCloseTo(6.93)
  })

  it("lets two voices share a unison head", async () => {
    const { notes } = await engraveMeasures("A4:2 B4:2 backup:4 A4:2 G4:2")

    expect(notes[1].x).toBe(notes[0].x)
  })

  it("moves a rest clear of a note held in the other voice", async () => {
    const system = await engraveMeasures("G5:1 r:1 G5:2 backup:4 C5:4")

    expect(listGlyphYs(system, "restQuarter")).toEqual([-10])
  })
})

describe("TAB", () => {
  const buildTabXml = (detailsXml = "") =>
    `<attributes><clef><sign>TAB</sign></clef><staff-details><staff-lines>6</staff-lines>${detailsXml}</staff-details></attributes>`

  it("derives the string and fret when the file names none", async () => {
    const system = await engraveMeasures(`${buildTabXml()} D4:4`)

    expect(listGlyphYs(system, "fingering3", 1.15)).toEqual([20])
  })

  it("states the capo", async () => {
    const technicalXml =
      "<notations><technical><string>1</string><fret>0</fret></technical></notations>"

    const system = await engraveMeasures(
      buildTabXml("<capo>2</capo>") + buildNoteXml("F#4", 4, technicalXml)
    )

    expect(listTexts(system)).toEqual(["Capo 2"])
  })
})

it("turns the lower of two up stems down where their flags would cross", async () => {
  const system = await engraveMeasures(
    `${buildNoteXml("A4", 0.5, "<stem>up</stem>")} backup:0.5 ${buildNoteXml("D4", 0.5, "<stem>up</stem>")}`
  )

  expect(findGlyphs(system, "flag8thDown")).toHaveLength(1)
})

it.each([
  ["end", 0],
  ["begin", 2],
])("gives a beam that meets a %s after the barline %i flags", async (beamState, expectedCount) => {
  const system = await engraveMeasures(
    `r:3.5 ${buildNoteXml("G4", 0.5, "<beam>begin</beam>")}`,
    `${buildNoteXml("G4", 0.5, `<beam>${beamState}</beam>`)} r:3.5`
  )

  expect(findGlyphs(system, "flag8thUp")).toHaveLength(expectedCount)
})
