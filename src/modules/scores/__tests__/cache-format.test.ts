import { readFileSync } from "node:fs"

import { buildNotation } from "@dev/fixtures/musicxml"

import { decodeOutline, decodePart, encodeOutline, encodePart } from "../cache-format"

async function encodeStudy() {
  const measures = Array.from({ length: 19 }, (_, index) => `${"CDEFGAB"[index % 7]}4:4`)
  const notation = await buildNotation({ parts: [{ name: "二胡\u2028", measures }] })
  const [part] = notation.parts
  return { notation, part, text: await encodePart(part, async () => {}) }
}

it("decodes the measures that it encoded", async () => {
  const { part, text } = await encodeStudy()

  expect(decodePart(text)?.measures.toArray()).toEqual(part.measures)
})

it("decodes the outline that it encoded", async () => {
  const { notation } = await encodeStudy()

  expect(decodeOutline(encodeOutline(notation))?.measures).toEqual(notation.measures)
})

it.each([-1, 19])("has no measure at index %i", async (measureIndex) => {
  const { text } = await encodeStudy()

  expect(decodePart(text)?.measures.at(measureIndex)).toBeUndefined()
})

it.each<[string, (text: string) => string]>([
  ["empty", () => ""],
  ["one character short", (text) => text.slice(0, -1)],
  ["one line short", (text) => text.slice(0, text.lastIndexOf("\n"))],
  ["of another version", (text) => text.replace(/"version":\d+/, '"version":0')],
])("rejects a file that is %s", async (_, corruptText) => {
  const { text } = await encodeStudy()

  expect(decodePart(corruptText(text))).toBeUndefined()
})

it("parses a line only when one of its measures is read", async () => {
  const { text } = await encodeStudy()
  const onCorruption = jest.fn()

  decodePart(text.replace(/]$/, "?"), onCorruption)?.measures.at(0)

  expect(onCorruption).not.toHaveBeenCalled()
})

it("reports a corrupt line and reads it as empty measures", async () => {
  const { text } = await encodeStudy()
  const onCorruption = jest.fn()

  const measure = decodePart(text.replace(/]$/, "?"), onCorruption)?.measures.at(18)

  expect(measure?.voices).toEqual([])
  expect(onCorruption).toHaveBeenCalledTimes(1)
})

it("reads a part file of version 1", () => {
  const text = readFileSync(`${__dirname}/fixtures/part-v1.jsonl`, "utf8")

  const [chord] = decodePart(text)?.measures.at(0)?.voices[0].chords ?? []

  expect(chord.durationBeats).toEqual({ num: 4, den: 1 })
})
