import { strToU8 } from "fflate"

import { buildMusicXml, buildNotation, parseMusicXml } from "@dev/fixtures/musicxml"
import { summarizeScore } from "@dev/tools/score-summary"

import { toNumber } from "../../notation/fraction"
import { ImportCancelledError } from "../import-error"
import { parseScore } from "../parse-score"

const NOTE = "<note><pitch><step>C</step><octave>4</octave></pitch><duration>4</duration></note>"

async function listNotes(xml: string) {
  const summary = await summarizeScore(await parseMusicXml(xml))
  return summary.parts.map((part) => part.notes)
}

it("reads a timewise score in which a measure omits a part", async () => {
  const xml = `<score-timewise><part-list><score-part id="A"/><score-part id="B"/></part-list>
    <measure number="1"><part id="A">${NOTE}</part></measure>
    <measure number="2"><part id="B">${NOTE}</part></measure></score-timewise>`

  expect(await listNotes(xml)).toEqual([[[0, 60]], [[4, 60]]])
})

it("ignores a measure inside a comment", async () => {
  const xml = buildMusicXml({ parts: [{ measures: ["D4:4"] }] }).replace(
    "</part>",
    `<!-- <measure>${NOTE}</measure> --></part>`
  )

  expect(await listNotes(xml)).toEqual([[[0, 62]]])
})

it("keeps the time of a note whose pitch is unreadable", async () => {
  const xml = buildMusicXml({ parts: [{ measures: ["C4:1 D4:3"] }] }).replace("<step>C", "<step>?")

  expect(await listNotes(xml)).toEqual([[[1, 62]]])
})

it("applies <divisions> to the notes before it", async () => {
  const xml = `<score-partwise><part id="A"><measure number="1">
    ${NOTE}${NOTE}<attributes><divisions>8</divisions></attributes>
  </measure></part></score-partwise>`

  const { measures } = await parseMusicXml(xml)

  expect(measures[0].durationBeats).toEqual({ num: 1, den: 1 })
})

it("rejects mismatched tags inside a measure", async () => {
  await expect(
    buildNotation({ parts: [{ measures: ["C4:4", "<note><rest></note>"] }] })
  ).rejects.toMatchObject({ code: "invalid_musicxml" })
})

it("gives each measure its longest content, or its metre when empty", async () => {
  const { measures } = await buildNotation({
    time: "3/4",
    parts: [{ measures: ["C4:1", "", "C4:2"] }, { measures: ["", "", "C4:5"] }],
  })

  expect(measures.map((measure) => toNumber(measure.durationBeats))).toEqual([1, 3, 5])
})

describe("a choice of parts", () => {
  const xml = buildMusicXml({
    parts: [
      {
        name: "Flute",
        measures: ["C5:4", '<sound tempo="72"/> C5:4 :|', "C5:4", "C5+E5:3 backup:1 C4:4"],
      },
      { name: "Cello", measures: ["C3:4", "C3:4", "C3:1", "C3:4"] },
    ],
  })

  it("returns only the chosen parts", async () => {
    expect((await parseMusicXml(xml, ["P2"])).parts).toMatchObject([{ id: "P2", name: "Cello" }])
  })

  it("keeps the tempo marks and repeats of omitted parts", async () => {
    const { measures } = await parseMusicXml(xml, ["P2"])

    expect(measures[1]).toMatchObject({ tempoMarks: [{ bpm: 72 }], repeatPlayCount: 2 })
  })

  it("keeps the measure lengths of omitted parts", async () => {
    const { measures } = await parseMusicXml(xml, ["P2"])

    expect(measures.map((measure) => toNumber(measure.durationBeats))).toEqual([4, 4, 4, 6])
  })
})

describe("long work", () => {
  const createFile = (measures: string[]) => ({
    fileName: "a.xml",
    bytes: strToU8(buildMusicXml({ parts: [{ measures }] })),
  })

  beforeEach(() => {
    let timeMs = 0
    jest.spyOn(performance, "now").mockImplementation(() => (timeMs += 20))
  })
  afterEach(() => jest.restoreAllMocks())

  it("reports progress by measure", async () => {
    const progressValues = new Set<number>()

    await parseScore(createFile(Array(4).fill("C4:4")), {
      yieldToEventLoop: async () => {},
      onProgress: (progress) => progressValues.add(progress),
    })

    expect([...progressValues]).toEqual([0, 0.25, 0.5, 0.75])
  })

  it("stops at the first yield after the signal is aborted", async () => {
    const controller = new AbortController()
    const yieldToEventLoop = jest.fn(async () => controller.abort())

    await expect(
      parseScore(createFile(["C4:4"]), { yieldToEventLoop, signal: controller.signal })
    ).rejects.toThrow(ImportCancelledError)
    expect(yieldToEventLoop).toHaveBeenCalledTimes(1)
  })

  it("keeps time across the fragments of a very long measure", async () => {
    const { measures } = await parseScore(createFile(["C4+E4:1 ".repeat(300)]), {
      yieldToEventLoop: async () => {},
    })

    expect(measures[0].durationBeats).toEqual({ num: 300, den: 1 })
  })
})
