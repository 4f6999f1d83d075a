import { buildDirectionXml, buildNotation, buildNoteXml } from "@dev/fixtures/musicxml"

import { toNumber } from "../../notation/fraction"
import { deriveSoundingNotes } from "../sounding-notes"
import { buildTimeline } from "../timeline"

const buildDynamic = (name: string) => buildDirectionXml(`<dynamics><${name}/></dynamics>`)
const buildLine = (name: string, type: string) => buildDirectionXml(`<${name} type="${type}"/>`)
const buildMarkedNote = (name: string) =>
  buildNoteXml("C4", 1, `<notations><articulations><${name}/></articulations></notations>`)
const GRACE_NOTES = buildNoteXml("D4", 0, "<grace/>") + buildNoteXml("E4", 0, "<grace/>")

async function deriveNotes(measures: string[], scorePartXml?: string) {
  const notation = await buildNotation({ parts: [{ measures, scorePartXml }] })
  return deriveSoundingNotes(buildTimeline(notation), notation.parts[0])
}

it.each([
  ["a dynamic", [80, 48, 48], [`C4:2 ${buildDynamic("p")} C4:2`, "C4:4"]],
  [
    "a hairpin across a barline",
    [48, 72, 96],
    [
      `${buildDynamic("p")}${buildLine("wedge", "crescendo")} C4:4`,
      `C4:4 ${buildLine("wedge", "stop")}`,
      `${buildDynamic("f")} C4:4`,
    ],
  ],
  [
    "a hairpin written before its dynamic",
    [48, 56, 64],
    [
      `${buildLine("wedge", "crescendo")}${buildDynamic("p")} C4:1 C4:1 ${buildLine("wedge", "stop")} C4:2`,
    ],
  ],
  ["a forte-piano", [104, 48], [`${buildDynamic("fp")} C4:2 C4:2`]],
  ["an accent", [94, 80], [`${buildMarkedNote("accent")} C4:1`]],
])("plays %s with velocities %j", async (_, expected, measures) => {
  expect((await deriveNotes(measures)).map((note) => note.velocity)).toEqual(expected)
})

it.each([
  ["staccato", [0.5], buildMarkedNote("staccato")],
  ["two voices", [1, 4], "E4:1 backup:1 C4:4"],
  [
    "the sustain pedal",
    [2, 1, 1],
    `${buildLine("pedal", "start")} C4:1 E4:1 ${buildLine("pedal", "stop")} G4:1`,
  ],
])("plays %s with durations %j", async (_, expected, measure) => {
  expect((await deriveNotes([measure])).map((note) => toNumber(note.durationBeats))).toEqual(
    expected
  )
})

it.each([
  ["before the beat", [0.75, 0.875, 1], `r:1 ${GRACE_NOTES} C4:1`],
  ["no earlier than the start of the piece", [0, 0, 0.125], `${GRACE_NOTES} C4:1`],
])("plays grace notes %s", async (_, expected, measure) => {
  expect((await deriveNotes([measure])).map((note) => toNumber(note.onsetBeats))).toEqual(expected)
})

it.each([
  [
    "its one-based <midi-unpitched>",
    81,
    '<midi-instrument id="I"><midi-unpitched>82</midi-unpitched></midi-instrument>',
  ],
  ["its staff position", 36, ""],
])("takes the sound of an unpitched note from %s", async (_, midiPitch, scorePartXml) => {
  const note =
    "<note><unpitched><display-step>F</display-step><display-octave>4</display-octave></unpitched></note>"

  expect(await deriveNotes([note], scorePartXml)).toMatchObject([{ midiPitch, isPercussion: true }])
})
