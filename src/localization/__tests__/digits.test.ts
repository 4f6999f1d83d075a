import { normalizeDigits } from "../digits"

it.each([
  ["Arabic-Indic", "١٢٠"],
  ["Persian", "۱۲۰"],
  ["Devanagari", "१२०"],
  ["Bengali", "১২০"],
  ["Thai", "๑๒๐"],
  ["full-width", "１２０"],
])("converts %s digits", (_script, text) => {
  expect(normalizeDigits(text)).toBe("120")
})

it("removes the spaces and direction marks of pasted text", () => {
  expect(normalizeDigits("\u200e482\u00a0719 ")).toBe("482719")
})

it("keeps other characters for validation to reject", () => {
  expect(normalizeDigits("12o")).toBe("12o")
})
