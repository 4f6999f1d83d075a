import { strToU8 } from "fflate"

import { buildMusicXml } from "@dev/fixtures/musicxml"
import { readInputFile, UNINTERRUPTED_TASK } from "@dev/tools/load-score"

import { findScores } from "../find-scores"

async function readHeader(xml: string) {
  const [result] = await findScores(
    { fileName: "Op. 9.MusicXML", bytes: strToU8(xml) },
    UNINTERRUPTED_TASK
  )
  if (result.kind === "error") throw new Error(result.code)
  return result.header
}

async function readParts(...parts: { name: string; scorePartXml?: string }[]) {
  const header = await readHeader(
    buildMusicXml({ parts: parts.map((part) => ({ ...part, measures: ["r:4"] })) })
  )
  return header.parts
}

const buildProgram = (program: number) =>
  `<midi-instrument id="I"><midi-program>${program}</midi-program></midi-instrument>`
const buildCredit = (text: string, fontSize: number) =>
  `<credit><credit-words font-size="${fontSize}">${text}</credit-words></credit>`

describe("title", () => {
  it.each([
    ["work and movement", "Suite", "<movement-title>Gigue</movement-title>", "Suite – Gigue"],
    ["a work repeated as its movement", "Air", "<movement-title>Air</movement-title>", "Air"],
    [
      "the title credit",
      "",
      "<credit><credit-type>title</credit-type><credit-words>Air</credit-words></credit>",
      "Air",
    ],
    ["the largest untyped credit", "", buildCredit("Bach", 14) + buildCredit("Air", 24), "Air"],
    ["the file name", "Untitled score", buildCredit("Page 1", 8), "Op. 9"],
    ["numeric text, unchanged", "007", "", "007"],
    ["markup characters, unchanged", "Q & A <1>", "", "Q & A <1>"],
  ])("comes from %s", async (_, title, extraXml, expected) => {
    const xml = buildMusicXml({ title, parts: [{ measures: ["r:4"] }] }).replace(
      "<part-list>",
      `${extraXml}<part-list>`
    )

    expect((await readHeader(xml)).title).toBe(expected)
  })
})

describe("instrument", () => {
  it.each([
    ["二胡", "erhu"],
    ["笛子", "dizi"],
    ["Di", "dizi"],
    ["长笛", "flute"],
    ["低音提琴", "double-bass"],
    ["Violino II", "violin"],
    ["Vln.1", "violin"],
    ["Vc.", "cello"],
    ["Violoncelle", "cello"],
    ["Violão", "guitar"],
    ["Flöte", "flute"],
    ["Blockflöte", "recorder"],
    ["English Horn", "oboe"],
    ["Piccolo Trumpet", "trumpet"],
    ["Bass Clarinet", "clarinet"],
    ["Contrabassoon", "bassoon"],
    ["Electric Bass", "bass-guitar"],
    ["Bass Drum", "drums"],
    ["Baritone Sax", "tenor-saxophone"],
    ["Soprano Sax", "alto-saxophone"],
    ["Harpsichord", "harpsichord"],
    ["ヴァイオリン", "violin"],
    ["Флейта", "flute"],
  ])("of a part named %s is %s", async (name, expected) => {
    expect(await readParts({ name })).toMatchObject([{ instrument: expected }])
  })

  it("prefers the sound to the name", async () => {
    const scorePartXml =
      '<score-instrument id="I"><instrument-sound>strings.erhu</instrument-sound></score-instrument>'

    expect(await readParts({ name: "Violin", scorePartXml })).toMatchObject([
      { instrument: "erhu" },
    ])
  })

  it("prefers the name to the MIDI program", async () => {
    expect(await readParts({ name: "Dizi", scorePartXml: buildProgram(74) })).toMatchObject([
      { instrument: "dizi" },
    ])
  })

  it("treats Finale's placeholder as no name", async () => {
    expect(await readParts({ name: "MusicXML Part" })).toMatchObject([{ isUnnamed: true }])
  })

  it("names an unnamed part after its one-based MIDI program", async () => {
    expect(await readParts({ name: "", scorePartXml: buildProgram(44) })).toMatchObject([
      { name: "Double Bass", isUnnamed: true },
    ])
  })

  it.each([
    ["Tenor", "voice"],
    ["Cello", "double-bass"],
  ])("of a Bass below a %s is %s", async (name, expected) => {
    const parts = await readParts({ name }, { name: "Bass" })

    expect(parts[1].instrument).toBe(expected)
  })
})

it("finds the first tempo in a later measure of a lower part", async () => {
  const xml = buildMusicXml({
    parts: [
      { measures: ["C4:4", 'C4:2 <sound tempo="60"/> C4:2'] },
      { measures: ["C4:4", '<sound tempo="94.5"/> C4:4'] },
    ],
  })

  expect((await readHeader(xml)).tempoBpm).toBe(94.5)
})

it.each([
  ["minuet-in-g", 16, 112, ["violin", "cello"]],
  ["mo-li-hua", 14, 84, ["erhu", "dizi"]],
  ["amazing-grace", 17, 80, ["flute", "guitar"]],
])("reads the sample score %s", async (name, measureCount, tempoBpm, instruments) => {
  const results = await findScores(
    await readInputFile(`src/assets/scores/${name}.musicxml`),
    UNINTERRUPTED_TASK
  )

  expect(results).toMatchObject([
    {
      header: { measureCount, tempoBpm, parts: instruments.map((instrument) => ({ instrument })) },
    },
  ])
})
