import { addFractions, createFraction, subtractFractions, toNumber, ZERO } from "../fraction"

it("reduces a fraction to lowest terms", () => {
  expect(createFraction(-160, 480)).toEqual({ num: -1, den: 3 })
})

it("sums 21,000 septuplet notes without drift", () => {
  const total = Array(21_000).fill(createFraction(1, 7)).reduce(addFractions)

  expect(total).toEqual({ num: 3000, den: 1 })
})

it("subtracts to a negative fraction", () => {
  expect(subtractFractions(createFraction(1, 3), createFraction(1, 2))).toEqual({ num: -1, den: 6 })
})

it("stays finite when denominators have no small common multiple", () => {
  let total = ZERO
  for (let den = 1; den <= 2000; den++) total = addFractions(total, createFraction(1, den))

  expect(toNumber(total)).toBeCloseTo(8.1784, 3)
})
