import fc from "fast-check"
import { strToU8, zipSync } from "fflate"

import {
  buildDirectionXml,
  buildMusicXml,
  buildMxl,
  buildNoteXml,
  parseMusicXml,
} from "@dev/fixtures/musicxml"
import { UNINTERRUPTED_TASK } from "@dev/tools/load-score"

import { deriveNoteEvents } from "../../timeline/note-events"
import { listPulses } from "../../timeline/pulses"
import { deriveSoundingNotes } from "../../timeline/sounding-notes"
import { buildTimeline } from "../../timeline/timeline"
import { findScores } from "../find-scores"
import { ImportError } from "../import-error"
import { parseScore } from "../parse-score"

const RUN_OPTIONS = { seed: 1685, numRuns: 150 }
const VALID_OUTCOME = /^(score|invalid_musicxml|no_musicxml|invalid_archive|file_too_large)$/

const MEASURE_TOKENS = [
  [
    "<attributes><key><fifths>2</fifths></key><staves>2</staves><clef number='2'><sign>TAB</sign></clef></attributes>",
    "<attributes><transpose><chromatic>-2</chromatic></transpose></attributes>",
    '<sound segno="a"/>',
    "|:",
    buildDirectionXml('<dynamics><p/></dynamics><wedge type="crescendo"/><pedal type="start"/>'),
    "C4:1/3 D4:1/3 E4:1/3",
    buildNoteXml("D4", 0, '<grace/><notations><slur type="start"/></notations>'),
    buildNoteXml(
      "E4",
      1,
      '<type>quarter</type><staff>2</staff><notations><slur type="stop"/></notations>'
    ),
    "backup:1",
    "C4+G4:2~",
    buildDirectionXml(
      '<wedge type="stop"/><pedal type="stop"/>',
      '<offset>5</offset><sound tempo="60"/>'
    ),
    '<sound tocoda="b"/>',
  ],
  ["[1 G4:3 ]", ":|"],
  ["[2 r:4 ]", '<sound fine="yes"/>', '<sound dalsegno="a"/>'],
  ['<sound coda="b"/>', '<sound dacapo="yes"/>'],
]
const TOKENS = MEASURE_TOKENS.flat()
const SPEC = {
  tempoBpm: 90,
  parts: [{ measures: MEASURE_TOKENS.map((tokens) => tokens.join(" ")) }],
}
const XML = buildMusicXml(SPEC)

function hasOnlyFiniteNumbers(value: unknown): boolean {
  if (typeof value === "number") return Number.isFinite(value)
  return (
    typeof value !== "object" || value === null || Object.values(value).every(hasOnlyFiniteNumbers)
  )
}

async function getImportOutcome(bytes: Uint8Array) {
  const [result] = await findScores({ fileName: "input", bytes }, UNINTERRUPTED_TASK)
  if (result.kind === "error") return result.code
  try {
    const notation = await parseScore(result, UNINTERRUPTED_TASK)
    const timeline = buildTimeline(notation)
    const notes = await Promise.all(
      notation.parts.map(async (part) => [
        deriveNoteEvents(timeline, part),
        await deriveSoundingNotes(timeline, part),
      ])
    )
    const isValid =
      timeline.measures.length > 0 &&
      hasOnlyFiniteNumbers([notation, timeline, listPulses(timeline), notes])
    return isValid ? "score" : "invalid model"
  } catch (error) {
    if (error instanceof ImportError) return error.code
    throw error
  }
}

it("imports a well-formed score whatever its values are", async () => {
  // The odd pieces are the element texts and the attribute values.
  const pieces = XML.split(/((?<=>)[^<>\s]+(?=<)|(?<==")[^"]*(?="))/)
  const edit = fc.record({
    valueIndex: fc.nat((pieces.length - 3) / 2),
    value: fc.constantFrom(
      "",
      "0",
      "-1",
      "0.0001",
      "7",
      "999983",
      "1e308",
      "NaN",
      "constructor",
      "stop"
    ),
  })
  const property = fc.asyncProperty(
    fc.array(edit, { minLength: 5, maxLength: 30 }),
    async (edits) => {
      const mutatedPieces = [...pieces]
      for (const { valueIndex, value } of edits) mutatedPieces[2 * valueIndex + 1] = value

      expect(await getImportOutcome(strToU8(mutatedPieces.join("")))).toBe("score")
    }
  )

  await fc.assert(property, RUN_OPTIONS)
})

it("ends in a score or a named error when text is deleted", async () => {
  const property = fc.asyncProperty(fc.nat(XML.length), fc.nat(400), async (startIndex, length) => {
    const bytes = strToU8(XML.slice(0, startIndex) + XML.slice(startIndex + length))

    expect(await getImportOutcome(bytes)).toMatch(VALID_OUTCOME)
  })

  await fc.assert(property, RUN_OPTIONS)
})

it.each([
  ["MusicXML", strToU8(XML)],
  ["an .mxl", buildMxl(SPEC)],
  ["a zip", zipSync({ "a.mxl": buildMxl(SPEC) }, { mtime: "2020-01-01" })],
])("ends in a score or a named error when a byte of %s changes", async (_, original) => {
  const property = fc.asyncProperty(
    fc.nat(original.length - 1),
    fc.nat(255),
    async (index, byte) => {
      const bytes = original.slice()
      bytes[index] = byte

      expect(await getImportOutcome(bytes)).toMatch(VALID_OUTCOME)
    }
  )

  await fc.assert(property, RUN_OPTIONS)
})

describe("any arrangement of notes, repeats and jumps", () => {
  const measure = fc
    .array(fc.constantFrom(...TOKENS), { maxLength: 4 })
    .map((tokens) => tokens.join(" "))
  const part = fc.record({ measures: fc.array(measure, { minLength: 1, maxLength: 6 }) })
  const score = fc.tuple(part, part).map((parts) => buildMusicXml({ parts }))

  it("has a finite timeline", async () => {
    const property = fc.asyncProperty(score, async (xml) => {
      expect(await getImportOutcome(strToU8(xml))).toBe("score")
    })

    await fc.assert(property, RUN_OPTIONS)
  })

  it("has the same measures for one part as for all", async () => {
    const property = fc.asyncProperty(score, async (xml) => {
      expect((await parseMusicXml(xml, ["P2"])).measures).toEqual(
        (await parseMusicXml(xml)).measures
      )
    })

    await fc.assert(property, RUN_OPTIONS)
  })
})
