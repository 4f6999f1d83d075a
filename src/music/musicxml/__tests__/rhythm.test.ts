import { buildNotation, buildNoteXml, buildPitchXml } from "@dev/fixtures/musicxml"

const DIVISIONS = "<attributes><divisions>480</divisions></attributes>"

function buildTupletNote(
  duration: number,
  type: string,
  actual: number,
  normal: number,
  notations = ""
) {
  return `<note>${buildPitchXml("C4")}<duration>${duration}</duration><type>${type}</type>
    <time-modification><actual-notes>${actual}</actual-notes><normal-notes>${normal}</normal-notes></time-modification>
    <notations>${notations}</notations></note>`
}

const buildRest = (duration: number) => `<note><rest/><duration>${duration}</duration></note>`
const SEPTUPLET = buildTupletNote(69, "16th", 7, 4).repeat(7)

async function readVoices(measure: string) {
  const notation = await buildNotation({ parts: [{ measures: [measure] }] })
  return notation.parts[0].measures[0].voices.map((voice) => voice.chords)
}

it("restores exact onsets in a rounded septuplet", async () => {
  const [chords] = await readVoices(DIVISIONS + SEPTUPLET + buildRest(480))

  expect(chords.map(({ offsetBeats }) => `${offsetBeats.num}/${offsetBeats.den}`).join(" ")).toBe(
    "0/1 1/7 2/7 3/7 4/7 5/7 6/7 1/1"
  )
})

it.each([483, 480])(
  "returns to the barline by a backup of %i after a rounded septuplet",
  async (duration) => {
    const voices = await readVoices(
      `${DIVISIONS}${SEPTUPLET}<backup><duration>${duration}</duration></backup>${buildRest(480)}`
    )

    expect(voices[1][0].offsetBeats).toEqual({ num: 0, den: 1 })
  }
)

it("clamps a backup past the start of the measure", async () => {
  const voices = await readVoices("C4:1 backup:4 E4:1")

  expect(voices[1][0].offsetBeats).toEqual({ num: 0, den: 1 })
})

it("starts a second voice at the barline when its <backup> is missing", async () => {
  const voices = await readVoices(`C5:4 ${buildNoteXml("C3", 4, "<voice>2</voice>")}`)

  expect(voices[1][0].offsetBeats).toEqual({ num: 0, den: 1 })
})

it("times a whole rest by its duration", async () => {
  const [chords] = await readVoices(
    `${DIVISIONS}<note><rest/><duration>1440</duration><type>whole</type></note>`
  )

  expect(chords).toMatchObject([{ durationBeats: { num: 3, den: 1 }, isMeasureRest: true }])
})

it("infers written values when <type> is missing", async () => {
  const [chords] = await readVoices("C4:1.5 C4:1/3")

  expect(chords).toMatchObject([
    { value: "quarter", dotCount: 1 },
    { value: "eighth", dotCount: 0 },
  ])
})

it("groups tuplets that have no <tuplet> marks", async () => {
  const [chords] = await readVoices("C4:1/3 C4:1/3 C4:1/3 C4:2/3 C4:1/3")

  expect(chords.flatMap((chord) => chord.tuplets ?? [])).toMatchObject([
    { chordCount: 3 },
    { chordCount: 2 },
  ])
})

it("gives each level of a nested tuplet its own ratio", async () => {
  const [chords] = await readVoices(
    DIVISIONS +
      buildTupletNote(
        64,
        "16th",
        15,
        8,
        '<tuplet type="start" number="1"/><tuplet type="start" number="2"/>'
      ) +
      buildTupletNote(64, "16th", 15, 8).repeat(3) +
      buildTupletNote(64, "16th", 15, 8, '<tuplet type="stop" number="2"/>') +
      buildTupletNote(640, "half", 3, 2, '<tuplet type="stop" number="1"/>')
  )

  expect(chords[0].tuplets).toMatchObject([
    { actual: 3, normal: 2, chordCount: 6 },
    { actual: 5, normal: 4, chordCount: 5 },
  ])
})

it("does not treat a two-note tremolo as a tuplet", async () => {
  const buildTremoloNote = (type: string) =>
    buildTupletNote(480, "half", 2, 1, `<ornaments><tremolo type="${type}">2</tremolo></ornaments>`)

  const [chords] = await readVoices(
    DIVISIONS + buildTremoloNote("start") + buildTremoloNote("stop")
  )

  expect(chords.map((chord) => chord.tuplets)).toEqual([undefined, undefined])
})
