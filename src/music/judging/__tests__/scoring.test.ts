import { calculateAccuracy, calculateStars, countJudgments, judgeTiming } from "../scoring"

it.each([
  [0, "perfect"],
  [50, "perfect"],
  [-50, "perfect"],
  [50.1, "good"],
  [-50.1, "good"],
  [120, "good"],
  [-120, "good"],
  [120.1, "miss"],
  [-120.1, "miss"],
])("judges a timing error of %d ms as %s", (timingErrorMs, expected) => {
  expect(judgeTiming(timingErrorMs)).toBe(expected)
})

it("counts each kind of judgment", () => {
  expect(countJudgments(["perfect", "miss", "perfect"])).toEqual({ perfect: 2, good: 0, miss: 1 })
})

it("counts a good note as half a perfect one", () => {
  expect(calculateAccuracy({ perfect: 6, good: 3, miss: 1 })).toBe(75)
})

it("gives an accuracy of 0 for no notes", () => {
  expect(calculateAccuracy({ perfect: 0, good: 0, miss: 0 })).toBe(0)
})

it.each([
  [100, 5],
  [95, 5],
  [94.9, 4],
  [85, 4],
  [84.9, 3],
  [70, 3],
  [69.9, 2],
  [50, 2],
  [49.9, 1],
  [0, 1],
])("gives an accuracy of %d %d stars", (accuracy, expected) => {
  expect(calculateStars(accuracy)).toBe(expected)
})
