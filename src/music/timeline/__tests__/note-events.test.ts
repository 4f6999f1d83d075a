import { buildNotation, buildNoteXml } from "@dev/fixtures/musicxml"

import { toNumber } from "../../notation/fraction"
import { deriveNoteEvents } from "../note-events"
import { calculatePartStatistics } from "../part-statistics"
import { buildTimeline } from "../timeline"

const TIE_START = buildNoteXml("C4", 1, '<tie type="start"/>')
const TIE_STOP = buildNoteXml("C4", 1, '<voice>2</voice><notations><tied type="stop"/></notations>')
const DOWN_A_NINTH =
  "<attributes><transpose><chromatic>-2</chromatic><octave-change>-1</octave-change></transpose></attributes>"

async function deriveEvents(...measures: string[]) {
  const notation = await buildNotation({ parts: [{ measures }] })
  return deriveNoteEvents(buildTimeline(notation), notation.parts[0])
}

// Each expected event is written as "pitches@onset+duration".
it.each([
  ["merges a chain of ties", ["C4:4~", "C4:4~", "C4:1 D4:3"], ["60@0+9", "62@9+3"]],
  ["merges a tie across voices and a gap", [`${TIE_START} r:1 ${TIE_STOP}`], ["60@0+3"]],
  ["attacks after a tie start with no stop", [`${TIE_START} C4:1`], ["60@0+1", "60@1+1"]],
  ["attacks a tie stop with no start", [`C4:1 ${TIE_STOP}`], ["60@0+1", "60@1+1"]],
  [
    "attacks a tie stop over 4 beats after its start",
    [`${TIE_START} r:5 ${TIE_STOP}`],
    ["60@0+1", "60@6+1"],
  ],
  [
    "attacks a tie stop again when a repeat returns to it",
    ["C4:4~", "|: C4:1 D4:3 :|"],
    ["60@0+5", "62@5+3", "60@8+1", "62@9+3"],
  ],
  ["joins voices and collapses a unison", ["G4+C4:1 backup:1 C4:2"], ["60,67@0+2"]],
  ["skips grace notes", [`${buildNoteXml("D4", 0, "<grace/>")} C4:4`], ["60@0+4"]],
  ["skips cue notes", [`${buildNoteXml("D4", 1, "<cue/>")} C4:3`], ["60@1+3"]],
  [
    "skips a cue note inside a chord",
    [`C4:1 ${buildNoteXml("E4", 1, "<cue/><chord/>")}`],
    ["60@0+1"],
  ],
  [
    "transposes from the middle of a measure on",
    [`D5:2 ${DOWN_A_NINTH} D5:2`, "D5:4"],
    ["74@0+2", "60@2+2", "60@4+4"],
  ],
])("%s", async (_, measures, expected) => {
  const events = await deriveEvents(...measures)

  expect(
    events.map(
      (event) =>
        `${event.pitches.join()}@${toNumber(event.onsetBeats)}+${toNumber(event.durationBeats)}`
    )
  ).toEqual(expected)
})

it("keeps the written position of a repeated note", async () => {
  const events = await deriveEvents("r:1 C4:3 :|")

  expect(events[1]).toMatchObject({
    onsetBeats: { num: 5 },
    measureIndex: 0,
    offsetBeats: { num: 1 },
  })
})

it("judges a note once when a TAB staff duplicates it, and keeps its fret", async () => {
  const tabStaff =
    '<attributes><staves>2</staves><clef number="2"><sign>TAB</sign></clef></attributes>'
  const tabNote = buildNoteXml(
    "C4",
    4,
    "<staff>2</staff><notations><technical><string>2</string><fret>1</fret></technical></notations>"
  )

  expect(await deriveEvents(`${tabStaff} C4:4 backup:4 ${tabNote}`)).toMatchObject([
    { pitches: [60], writtenNotes: [{ stringNumber: 2, fret: 1 }] },
  ])
})

it("judges an unpitched attack without a pitch", async () => {
  expect(await deriveEvents("<note><unpitched/><type>half</type></note>")).toMatchObject([
    { pitches: [] },
  ])
})

it("marks a trill", async () => {
  const note = buildNoteXml("C4", 4, "<notations><ornaments><trill-mark/></ornaments></notations>")

  expect(await deriveEvents(note)).toMatchObject([{ isTrill: true }])
})

it.each([
  ["one double stop in ten onsets", false, `C4+E4:1 ${"C4:1 ".repeat(9)}`],
  ["one double stop in nine onsets", true, `C4+E4:1 ${"C4:1 ".repeat(8)}`],
  ["a melody over a held note", true, "r:1 E4:1 F4:1 G4:1 backup:4 C4:4"],
])("classifies %s as chordal: %s", async (_, expected, measure) => {
  const notation = await buildNotation({ parts: [{ measures: [measure] }] })

  const statistics = await calculatePartStatistics(buildTimeline(notation), notation.parts[0])

  expect(statistics.isChordal).toBe(expected)
})
