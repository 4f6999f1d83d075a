import { fitText } from "../text-fit"

const BOX = { width: 200, height: 66, minFontSize: 14 }

it("keeps a short title at full size", () => {
  expect(fitText("Minuet in G", 28, BOX)).toEqual({ fontSize: 28, lineCount: 1 })
})

it("wraps a CJK title with the same number of characters", () => {
  expect(fitText("曲".repeat(11), 28, BOX)).toEqual({ fontSize: 25, lineCount: 2 })
})

it("stops shrinking at the minimum size", () => {
  expect(fitText("Sonata ".repeat(40), 28, BOX)).toEqual({ fontSize: 14, lineCount: 3 })
})
