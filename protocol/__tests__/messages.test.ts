import { parseClientMessage } from "../messages"

const HOST = { type: "host", nickname: "Ana", part: "Violin", bpm: 96 }

function parseHost(changes: object) {
  return parseClientMessage(JSON.stringify({ ...HOST, ...changes }))
}

it.each([
  ["16 letters", { nickname: "a".repeat(16) }],
  ["16 family emoji", { nickname: "👨‍👩‍👧‍👦".repeat(16) }],
  ["16 Thai clusters", { nickname: "น้ำ".repeat(16) }],
  ["an empty part", { part: "" }],
  ["a part of 200 Chinese characters", { part: "二胡".repeat(100) }],
  ["a fractional tempo", { bpm: 72.5 }],
])("accepts %s", (_name, changes) => {
  expect(parseHost(changes)).toEqual({ ...HOST, ...changes })
})

it.each([
  ["17 letters", { nickname: "a".repeat(17) }],
  ["a blank nickname", { nickname: "  " }],
  ["one letter with 300 accents", { nickname: `a${"\u0301".repeat(300)}` }],
  ["a tempo of zero", { bpm: 0 }],
  ["a tempo as text", { bpm: "96" }],
])("refuses %s", (_name, changes) => {
  expect(parseHost(changes)).toBeUndefined()
})

it("cuts a part name after 256 code points", () => {
  expect(parseHost({ part: "𝄞".repeat(300) })).toMatchObject({ part: "𝄞".repeat(256) })
})

it("drops unknown fields", () => {
  expect(parseHost({ title: "Canon" })).toEqual(HOST)
})

it.each([
  "",
  "{",
  "null",
  "[]",
  '{"type":"constructor"}',
  '{"type":"ping","t0":1e999}',
  '{"type":"start","startMeasureIndex":-1}',
  '{"type":"join","code":123456,"nickname":"Ana","part":""}',
  '{"type":"join","code":"12345","nickname":"Ana","part":""}',
])("refuses the frame %s", (text) => {
  expect(parseClientMessage(text)).toBeUndefined()
})
