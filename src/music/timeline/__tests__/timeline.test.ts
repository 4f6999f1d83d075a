import { buildNotation } from "@dev/fixtures/musicxml"

import { toNumber, ZERO } from "../../notation/fraction"
import { findPlayedSpan } from "../played-span"
import { listCountInPulses, listPulses } from "../pulses"
import { convertBeatsToMs, convertMsToBeats } from "../tempo-map"
import { buildTimeline, findPlayedMeasure } from "../timeline"

async function createTimeline(measures: string[], time = "4/4") {
  return buildTimeline(await buildNotation({ time, parts: [{ measures }] }))
}

describe("tempo", () => {
  const SLOWING_MEASURES = ['<sound tempo="120"/> C4:4', '<sound tempo="60"/> C4:4']

  it("puts triplet eighths 166.7 ms apart at the default 120 BPM", async () => {
    const { tempoMap } = await createTimeline(["C4:4"])

    expect(convertBeatsToMs(tempoMap, 1 / 3, tempoMap.originalBpm)).toBeCloseTo(166.667, 3)
  })

  it("scales later marks by the effective tempo", async () => {
    const { tempoMap } = await createTimeline(SLOWING_MEASURES)

    expect(convertBeatsToMs(tempoMap, 5, 60)).toBe(6000)
  })

  it.each([
    [6000, 5],
    [-1000, -1],
  ])("converts %i ms back to beat %i", async (timeMs, expected) => {
    const { tempoMap } = await createTimeline(SLOWING_MEASURES)

    expect(convertMsToBeats(tempoMap, timeMs, 60)).toBe(expected)
  })

  it("restores the written tempo at the start of a repeat", async () => {
    const { tempoMap } = await createTimeline([
      '<sound tempo="120"/> C4:4',
      "|: C4:4",
      '<sound tempo="60"/> C4:4 :|',
    ])

    expect(convertBeatsToMs(tempoMap, 16, 120)).toBe(10_000)
  })
})

describe("pulses", () => {
  it.each([
    ["3/4", [0, 1, 2]],
    ["2/2", [0, 2]],
    ["6/8", [0, 1.5]],
    ["3+2+2/8", [0, 1.5, 2.5]],
  ])("of %s fall on %j", async (time, expected) => {
    const pulses = listPulses(await createTimeline([""], time))

    expect(pulses.map((pulse) => toNumber(pulse.onsetBeats))).toEqual(expected)
  })

  it("continue through a repeated pickup", async () => {
    const pulses = listPulses(await createTimeline(["C4:1", "C4:3", "C4:2 :|"], "3/4"))

    expect(pulses.map((pulse) => pulse.indexInMeasure).join("")).toBe("201201201201")
  })

  it("count in a full measure and the beats before a pickup", async () => {
    const pulses = listCountInPulses(await createTimeline(["C4:1", "C4:3"], "3/4"), ZERO)

    expect(pulses.map((pulse) => toNumber(pulse.onsetBeats))).toEqual([-5, -4, -3, -2, -1])
  })
})

describe("positions in a score played as 0 1 2 1 3 4", () => {
  const MEASURES = ["", "|:", "[1 ] :|", "[2 ]", ""]

  it("finds the written measure on the second pass", async () => {
    expect(findPlayedMeasure(await createTimeline(MEASURES), 12.5).measureIndex).toBe(1)
  })

  it.each([
    ["from a measure to the end", 1, undefined, [4, 24]],
    ["one pass of a repeated range", 1, 2, [4, 12]],
    ["both endings of a range that holds them", 1, 3, [4, 20]],
    ["a single measure", 3, 3, [16, 20]],
  ])("spans %s", async (_, startMeasureIndex, endMeasureIndex, expected) => {
    const span = findPlayedSpan(await createTimeline(MEASURES), startMeasureIndex, endMeasureIndex)

    expect([span.startBeats, span.endBeats].map(toNumber)).toEqual(expected)
  })
})
