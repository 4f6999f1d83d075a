import { buildDirectionXml, buildNotation } from "@dev/fixtures/musicxml"

import { listPlaybackOrder } from "../playback-order"

const buildWords = (text: string) => buildDirectionXml(`<words>${text}</words>`)
const buildRepeat = (playCount: number) =>
  `<barline><repeat direction="backward" times="${playCount}"/></barline>`
const DA_CAPO = '<sound dacapo="yes"/>'
const FINE = '<sound fine="yes"/>'
const CODA_SIGN = buildDirectionXml("<coda/>")

async function getOrder(contents: string[], numbers?: number[]) {
  const { measures } = await buildNotation({ parts: [{ measures: contents }] })
  numbers?.forEach((number, measureIndex) => (measures[measureIndex].number = String(number)))
  return listPlaybackOrder(measures).join(" ")
}

it.each([
  ["a repeat", "0 1 2 1 2 3", ["", "|:", ":|", ""]],
  ["a play count", "0 0 0 1", [buildRepeat(3), ""]],
  ["closing signs with no opening sign", "0 0 1 2 1 2", [":|", "", ":|"]],
  ["an opening sign that is never closed", "0 1", ["", "|:"]],
  ["nested repeats", "0 1 1 2 0 1 1 2", ["|:", "|: :|", ":|"]],
  ["two endings", "0 1 0 2 3", ["", "[1 ] :|", "[2 ]", ""]],
  ["an ending for two passes", "0 1 0 1 0 2", ["", "[1,2 ] :|", "[3 ]"]],
  ["endings that are never closed", "0 1 2 0 3 4", ["", "[1", ":|", "[2", ""]],
  ["a bracket closed before its repeat sign", "0 1 2 0 3", ["", "[1 ]", ":|", "[2 ]"]],
  ["a first ending with no second", "0 1 0 2", ["", "[1 ] :|", ""]],
  ["endings with no repeat sign", "0 1 2", ["", "[1 ]", "[2 ]"]],
  ["a repeat that opens in a second ending", "0 1 0 2 3 2 3", ["", "[1 ] :|", "[2 |: ]", ":|"]],
  ["repeats inside endings", "0 1 2 2 3 0 4 4 5", ["", "[1", "|: :|", " ] :|", "[2 |: :|", " ]"]],
  ["D.C. al Fine", "0 0 1 1 0", [`${FINE} :|`, `|: ${DA_CAPO} :|`]],
  ["the last ending after a D.C.", "0 1 0 2 3 0 2 3", ["", "[1 ] :|", "[2 ]", DA_CAPO]],
  ["a D.C. inside a first ending", "0 1 0 2", ["", `[1 ${DA_CAPO} ]`, "[2 ]"]],
  [
    "a D.C. inside a second ending, with a third",
    "0 1 0 2 0 3",
    ["", "[1 ] :|", `[2 ${DA_CAPO} ]`, "[3 ]"],
  ],
  [
    "D.S. al Coda with a repeated coda",
    "0 1 2 3 1 2 4 4",
    [
      "",
      '<sound segno="s"/>',
      '<sound tocoda="c"/>',
      '<sound dalsegno="s"/>',
      '<sound coda="c"/> |: :|',
    ],
  ],
  ["jumps given only as words", "0 1 0", [buildWords("Fine"), buildWords("D.C. al Fine")]],
  [
    "a coda given only as signs",
    "0 1 0 2",
    [`C4:4 ${CODA_SIGN}`, buildWords("D.C. al Coda"), CODA_SIGN],
  ],
  ["words that only mention a jump", "0 1", ["", buildWords("tacet on D.C.")]],
  ["a D.S. with no segno", "0 1", ["", '<sound dalsegno="s"/>']],
])("plays %s as %s", async (_, expected, measures) => {
  expect(await getOrder(measures)).toBe(expected)
})

it("keeps a repeat within its movement", async () => {
  const finalBarline = "<barline><bar-style>light-heavy</bar-style></barline>"

  expect(await getOrder(["", finalBarline, "", ":|"], [1, 2, 1, 2])).toBe("0 1 2 3 2 3")
})

it("goes on to the next movement after Fine", async () => {
  expect(await getOrder([FINE, DA_CAPO, "", ""], [1, 2, 1, 2])).toBe("0 1 0 2 3")
})

it("bounds repeats that would unfold to a million measures", async () => {
  const repeat = buildRepeat(100)

  const order = await getOrder(["|:", "|:", `|: ${repeat}`, repeat, repeat])

  expect(order.split(" ").length).toBeLessThan(10_100)
})
