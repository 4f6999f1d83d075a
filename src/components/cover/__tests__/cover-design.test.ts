import { getCoverDesign } from "../cover-design"

it("keeps the design of a title from one release to the next", () => {
  expect(getCoverDesign("Minuet in G")).toEqual({
    color: "#0879b5",
    pattern: "discs",
    glyph: "scatteredNotes",
  })
})

it("uses every colour for a numbered series of titles", () => {
  const colors = Array.from({ length: 24 }, (_, index) => getCoverDesign(`Étude ${index}`).color)

  expect(new Set(colors).size).toBe(8)
})
