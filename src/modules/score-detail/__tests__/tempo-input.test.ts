import { parseTempoInput } from "../tempo-input"

it.each([
  ["20", 20],
  ["300", 300],
  [" 96 ", 96],
  ["٨٠", 80],
  ["۱۴۶", 146],
  ["１２０", 120],
])("reads %j as %i BPM", (text, bpm) => {
  expect(parseTempoInput(text)).toEqual({ status: "valid", bpm })
})

it.each(["", "1", "19"])("treats %j as incomplete", (text) => {
  expect(parseTempoInput(text).status).toBe("incomplete")
})

it.each(["301", "-80", "1e2", "fast"])("rejects %j", (text) => {
  expect(parseTempoInput(text).status).toBe("invalid")
})
