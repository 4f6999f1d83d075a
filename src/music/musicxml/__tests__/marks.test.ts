import { buildDirectionXml, buildNotation, buildNoteXml } from "@dev/fixtures/musicxml"

const readScore = (...measures: string[]) => buildNotation({ parts: [{ measures }] })
const readMeasures = async (...measures: string[]) =>
  (await readScore(...measures)).parts[0].measures
const buildSlurNote = (type: string) =>
  buildNoteXml("C4", 2, `<notations><slur type="${type}"/></notations>`)
const BASS_CLEF = "<attributes><clef><sign>F</sign></clef></attributes>"

describe("attributes", () => {
  it("carries the key into later measures of every staff", async () => {
    const measures = await readMeasures(
      "<attributes><key><fifths>-3</fifths></key><staves>2</staves></attributes> C4:4",
      "C4:4"
    )

    expect(measures[1].staves.map((staff) => staff.key.fifths)).toEqual([-3, -3])
  })

  it("records a clef change inside a measure", async () => {
    const [measure] = await readMeasures(`C4:2 ${BASS_CLEF} C3:2`)

    expect(measure).toMatchObject({
      staves: [{ clef: { sign: "G" } }],
      clefChanges: [{ offsetBeats: { num: 2 }, clef: { sign: "F", line: 4 } }],
    })
  })

  it("moves a clef after the last note to the next measure", async () => {
    const measures = await readMeasures(`C4:4 ${BASS_CLEF}`, "C3:4")

    expect(measures).toMatchObject([
      { clefChanges: undefined },
      { staves: [{ clef: { sign: "F" } }] },
    ])
  })
})

describe("spans", () => {
  it("links the two ends of a slur", async () => {
    const measures = await readMeasures(buildSlurNote("start"), buildSlurNote("stop"))

    const slurs = measures.flatMap(({ voices }) =>
      voices[0].chords.flatMap((chord) => chord.slurs ?? [])
    )
    expect(slurs).toMatchObject([
      { type: "start", otherMeasureIndex: 1 },
      { type: "stop", otherMeasureIndex: 0 },
    ])
  })

  it("drops a slur that never stops", async () => {
    const [{ voices }] = await readMeasures(`${buildSlurNote("start")} D4:2`)

    expect(voices[0].chords[0].slurs).toBeUndefined()
  })

  it("pairs a slur whose stop is written before its start", async () => {
    const [{ voices }] = await readMeasures(
      `r:2 ${buildSlurNote("stop")} backup:4 ${buildSlurNote("start")}`
    )

    expect(voices[1].chords[0].slurs).toMatchObject([{ type: "start" }])
  })

  it("splits an 8va line into one segment for each measure", async () => {
    const measures = await readMeasures(
      `C6:1 ${buildDirectionXml('<octave-shift type="down" size="8"/>')} C6:3`,
      `C6:2 ${buildDirectionXml('<octave-shift type="stop"/>')} C5:2`
    )

    expect(measures.flatMap((measure) => measure.directions)).toMatchObject([
      { octaveCount: 1, offsetBeats: { num: 1 }, endOffsetBeats: { num: 4 }, isLastSegment: false },
      { octaveCount: 1, offsetBeats: { num: 0 }, endOffsetBeats: { num: 2 }, isLastSegment: true },
    ])
  })
})

describe("tempo marks", () => {
  const DOTTED_QUARTER_60 =
    "<metronome><beat-unit>quarter</beat-unit><beat-unit-dot/><per-minute>c. 60</per-minute></metronome>"

  it.each([
    ["a dotted metronome unit", 90, buildDirectionXml(DOTTED_QUARTER_60)],
    [
      "<sound> beside a metronome mark",
      100,
      `${buildDirectionXml(DOTTED_QUARTER_60)}<sound tempo="100"/>`,
    ],
    ["a decimal comma", 94.5, '<sound tempo="94,5"/>'],
    ["an exporter's rounding error", 92, '<sound tempo="91.9998"/>'],
    ["a tempo of 0", undefined, '<sound tempo="0"/>'],
  ])("reads %s as %s", async (_, expected, xml) => {
    const { measures } = await readScore(`${xml} C4:4`)

    expect(measures[0].tempoMarks?.[0].bpm).toBe(expected)
  })

  it("shares tempo words with every part", async () => {
    const { measures } = await readScore(`${buildDirectionXml("<words>poco rit.</words>")} C4:4`)

    expect(measures[0].tempoMarks).toMatchObject([{ text: "poco rit." }])
  })
})

it("formats a chord symbol", async () => {
  const [measure] = await readMeasures(
    "<harmony><root><root-step>F</root-step><root-alter>1</root-alter></root><kind>minor-seventh</kind><bass><bass-step>A</bass-step></bass></harmony> C4:4"
  )

  expect(measure.directions).toMatchObject([{ kind: "chord-symbol", text: "F♯m7/A" }])
})

it("reads a hyphenated syllable of a later verse", async () => {
  const [measure] = await readMeasures(
    buildNoteXml(
      "C4",
      4,
      '<lyric number="part1verse2"><syllabic>begin</syllabic><text>茉</text></lyric>'
    )
  )

  expect(measure.voices[0].chords[0].lyrics).toEqual([
    { verseIndex: 1, text: "茉", hasHyphen: true },
  ])
})

describe("words", () => {
  it.each([
    [-80, "below"],
    [20, "above"],
  ])("takes a default-y of %i as the placement %s", async (yTenths, expectedPlacement) => {
    const [measure] = await readMeasures(
      `${buildDirectionXml(`<words default-y="${yTenths}">cresc.</words>`)} C4:4`
    )

    expect(measure.directions).toMatchObject([{ placement: expectedPlacement }])
  })

  it("reads dashes as a line", async () => {
    const [start, stop] = ["start", "stop"].map((type) =>
      buildDirectionXml(`<dashes type="${type}"/>`)
    )

    const [measure] = await readMeasures(`${start} C4:3 ${stop} C4:1`)

    expect(measure.directions).toMatchObject([{ kind: "dashes", endOffsetBeats: { num: 3 } }])
  })

  it("joins different tempo words at one offset", async () => {
    const wordsXml = ["Tempo di minuetto", "Allegro", "allegro"].map((text) =>
      buildDirectionXml(`<words>${text}</words>`)
    )

    const { measures } = await readScore(`${wordsXml.join("")} C4:4`)

    expect(measures[0].tempoMarks).toMatchObject([{ text: "Tempo di minuetto Allegro" }])
  })
})
