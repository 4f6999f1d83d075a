import { listMeasureColumns } from "../measure-columns"

it("leaves out the unplayed measures at both ends", () => {
  expect(listMeasureColumns([null, 100, null, 50, null])).toEqual([100, null, 50])
})

it("averages neighbouring measures of a long piece", () => {
  const accuracies = Array.from({ length: 128 }, (_, index) => (index % 2 === 0 ? 100 : 50))

  expect(listMeasureColumns(accuracies)).toEqual(Array(64).fill(75))
})
