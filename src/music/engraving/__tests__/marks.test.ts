import fc from "fast-check"

import { buildDirectionXml, buildNoteXml } from "@dev/fixtures/musicxml"

import {
  engraveMeasures,
  engraveParts,
  findCurves,
  findGlyphs,
  listGlyphYs,
  listShapes,
  listTexts,
  repeatMeasure,
} from "./fixtures"

const TUPLET_SCALE = 0.8
const TUPLET_HOOK_PATH = "v6.6h1.3v-6.6z"
const HALF_LINE_OF_NOTES = "C5:1/8 ".repeat(16)

function buildSyllableXml(name: string, text: string) {
  return buildNoteXml(name, 1, `<lyric><text>${text}</text></lyric>`)
}

function buildSlurredNoteXml(name: string, durationBeats: number, type: string) {
  return buildNoteXml(name, durationBeats, `<notations><slur type="${type}"/></notations>`)
}

function buildTupletNoteXml(actual: number, normal: number, tupletXml = "") {
  const ratioXml = `<time-modification><actual-notes>${actual}</actual-notes><normal-notes>${normal}</normal-notes></time-modification>`
  const [type, beats] = actual === 3 ? ["quarter", 1] : ["eighth", 0.5]
  return buildNoteXml(
    "G4",
    (beats * normal) / actual,
    `<type>${type}</type>${ratioXml}<notations>${tupletXml}</notations>`
  )
}

describe("tuplets", () => {
  it.each([
    ["tuplet3", "C5:1/3 ".repeat(3)],
    ["tuplet5", "C5:1/5 ".repeat(5)],
    ["tuplet7", "C5:1/7 ".repeat(7)],
  ] as const)("numbers a group with %s", async (glyphName, notes) => {
    const system = await engraveMeasures(`${notes} r:3`)

    expect(findGlyphs(system, glyphName, TUPLET_SCALE)).toHaveLength(1)
  })

  it("brackets a beamed group", async () => {
    const system = await engraveMeasures("C5:1/3 C5:1/3 C5:1/3 r:3")

    const hooks = listShapes(system).filter(({ path }) => path === TUPLET_HOOK_PATH)
    expect(hooks).toHaveLength(2)
  })

  it("stacks an outer tuplet beyond the one nested in it", async () => {
    const innerStartXml =
      '<tuplet number="2" type="start"><tuplet-actual><tuplet-number>3</tuplet-number></tuplet-actual><tuplet-normal><tuplet-number>2</tuplet-number></tuplet-normal></tuplet>'

    const system = await engraveMeasures(
      [
        buildTupletNoteXml(3, 2, '<tuplet number="1" type="start"/>'),
        buildTupletNoteXml(9, 4, innerStartXml),
        buildTupletNoteXml(9, 4),
        buildTupletNoteXml(9, 4, '<tuplet number="2" type="stop"/>'),
        buildTupletNoteXml(3, 2, '<tuplet number="1" type="stop"/>'),
        "r:2",
      ].join(" ")
    )

    const [innerY, outerY] = listGlyphYs(system, "tuplet3", TUPLET_SCALE)
    expect(innerY - outerY).toBeGreaterThan(12)
  })
})

describe("ties and slurs", () => {
  it("ties each note of a chord", async () => {
    expect(findCurves(await engraveMeasures("C4+E4+G4:4~", "C4+E4+G4:4"))).toHaveLength(3)
  })

  it("draws a tie on both sides of a system break", async () => {
    const systems = await engraveParts([
      `${HALF_LINE_OF_NOTES} G4:2~`,
      `G4:2 ${HALF_LINE_OF_NOTES}`,
    ])

    expect(systems.map((system) => findCurves(system).length)).toEqual([1, 1])
  })

  it("continues a slur through a system that has neither of its ends", async () => {
    const systems = await engraveParts([
      HALF_LINE_OF_NOTES + buildSlurredNoteXml("C5", 2, "start"),
      `${HALF_LINE_OF_NOTES} C5:2`,
      HALF_LINE_OF_NOTES + buildSlurredNoteXml("C5", 2, "stop"),
    ])

    expect(systems.map((system) => findCurves(system).length)).toEqual([1, 1, 1])
  })

  it("ends a slur between a note and its accent", async () => {
    const accentXml =
      '<notations><slur type="start"/><articulations><accent/></articulations></notations>'

    const system = await engraveMeasures(
      buildNoteXml("F5", 2, accentXml) + buildSlurredNoteXml("F5", 2, "stop")
    )

    expect(listGlyphYs(system, "articAccentAbove")[0]).toBeLessThan(findCurves(system)[0].y)
  })

  it("puts a slur below notes whose stems point up", async () => {
    const system = await engraveMeasures(
      buildSlurredNoteXml("E4", 2, "start") + buildSlurredNoteXml("F4", 2, "stop")
    )

    expect(findCurves(system)[0].y).toBeGreaterThan(45)
  })
})

describe("words", () => {
  it("sets a verse on one baseline", async () => {
    const { texts } = await engraveMeasures(
      buildSyllableXml("C5", "high") + buildSyllableXml("F3", "low")
    )

    expect(texts[0].y).toBe(texts[1].y)
  })

  it.each(["straightforward", "茉莉花茉莉花"])(
    "widens the spacing for the syllable %s",
    async (text) => {
      const { texts } = await engraveMeasures(buildSyllableXml("C5", text).repeat(2))

      expect(texts[1].x).toBeGreaterThan(texts[0].x + texts[0].width)
    }
  )

  it("stacks words that would overlap", async () => {
    const wordsXml = buildDirectionXml("<words>sempre molto espressivo</words>")

    const { texts } = await engraveMeasures(`${wordsXml} C5:1 ${wordsXml} C5:3`)

    expect(texts[0].y - texts[1].y).toBeGreaterThan(texts[0].fontSize)
  })

  it("wraps long words inside the system", async () => {
    const wordsXml = buildDirectionXml(`<words>${"poco a poco ".repeat(10)}</words>`)

    const { texts } = await engraveMeasures(`C5:3 ${wordsXml} C5:1`)

    expect(texts).toHaveLength(2)
    expect(texts[0].x + texts[0].width).toBeLessThanOrEqual(366)
  })

  it("draws a sharp in words from the music font", async () => {
    const system = await engraveMeasures(`${buildDirectionXml("<words>in F♯ minor</words>")} C5:4`)

    expect(listTexts(system)).toEqual(["in F", "minor"])
  })

  it("numbers every system but the first", async () => {
    const systems = await engraveParts(repeatMeasure(`${HALF_LINE_OF_NOTES} C5:2`, 3))

    expect(systems.map(listTexts)).toEqual([[], ["2"], ["3"]])
  })

  it("labels endings", async () => {
    const system = await engraveMeasures("|: C5:4", "[1 C5:4 ] :|", "[2 C5:4 ]")

    expect(listTexts(system)).toEqual(["1.", "2."])
  })
})

it("keeps any two-voice music finite and inside its system", async () => {
  const token = fc
    .tuple(
      fc.constantFrom("r", "C2", "F#3", "B4", "Bb4", "C7", "C4+D4+Eb4", "G#5+A5"),
      fc.constantFrom("1/8", "1/3", "1/2", "0.75", "1", "3", "8"),
      fc.constantFrom("", "~")
    )
    .map(([names, beats, tie]) => `${names}:${beats}${tie}`)
  const voice = fc.array(token, { minLength: 1, maxLength: 8 }).map((tokens) => tokens.join(" "))
  const measure = fc.tuple(voice, voice).map((voices) => voices.join(" backup:64 "))

  await fc.assert(
    fc.asyncProperty(fc.array(measure, { minLength: 1, maxLength: 3 }), async (measures) => {
      for (const { drawings, height } of await engraveParts(measures)) {
        const [drawing] = drawings
        expect(drawing.paths.symbols).not.toMatch(/NaN|Infinity/)
        expect(Math.min(drawing.x, drawing.y)).toBeGreaterThanOrEqual(0)
        expect(drawing.x + drawing.width).toBeLessThanOrEqual(367)
        expect(drawing.y + drawing.height).toBeLessThanOrEqual(height)
      }
    }),
    { numRuns: 40, seed: 1 }
  )
})
