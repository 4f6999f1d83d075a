import { beginLoop, parseSelection, selectMeasures } from "../selection"

const createRange = (firstMeasureIndex: number, lastMeasureIndex = firstMeasureIndex) => ({
  firstMeasureIndex,
  lastMeasureIndex,
})

describe("selectMeasures", () => {
  it("starts at a tapped measure", () => {
    expect(selectMeasures({}, createRange(4))).toEqual({ startMeasureIndex: 4 })
  })

  it("clears the start when its measure is tapped again", () => {
    expect(selectMeasures({ startMeasureIndex: 4 }, createRange(4))).toEqual({})
  })

  it.each([
    [4, 7],
    [7, 4],
  ])("loops between taps on measures %i and %i", (firstIndex, secondIndex) => {
    const selection = selectMeasures(beginLoop({}), createRange(firstIndex))

    expect(selectMeasures(selection, createRange(secondIndex))).toEqual({
      startMeasureIndex: 4,
      endMeasureIndex: 7,
    })
  })

  it("moves the nearer end of a complete loop", () => {
    const loop = { startMeasureIndex: 4, endMeasureIndex: 11 }

    expect(selectMeasures(loop, createRange(5))).toEqual({
      startMeasureIndex: 5,
      endMeasureIndex: 11,
    })
  })

  it("ends a loop after the last measure of a multi-measure rest", () => {
    const selection = beginLoop({ startMeasureIndex: 4 })

    expect(selectMeasures(selection, createRange(6, 9)).endMeasureIndex).toBe(9)
  })
})

describe("parseSelection", () => {
  it.each([
    [
      { startMeasureIndex: "4", endMeasureIndex: "7" },
      { startMeasureIndex: 4, endMeasureIndex: 7 },
    ],
    [{ startMeasureIndex: "4", endMeasureIndex: "2" }, { startMeasureIndex: 4 }],
    [{ startMeasureIndex: "4", endMeasureIndex: "8" }, { startMeasureIndex: 4 }],
    [{ startMeasureIndex: "-1", endMeasureIndex: "7" }, {}],
    [{ startMeasureIndex: "coda" }, {}],
  ])("reads %j in a score of 8 measures", (parameters, expectedSelection) => {
    expect(parseSelection(parameters, 8)).toEqual(expectedSelection)
  })
})
