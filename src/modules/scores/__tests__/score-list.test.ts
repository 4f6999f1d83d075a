import { getFormatters } from "@/localization/formatters"
import { i18n } from "@/localization/i18n"

import { getActivePart, type Score, type ScorePart, scoreSchema } from "../score"
import { findLastPlayedScore, searchScores, sortByRecency } from "../score-list"
import { formatSelectedParts, formatLastPlayed } from "../score-summary"
import storedScore from "./fixtures/score-v1.json"

const MINUET = scoreSchema.parse(storedScore.value)
const t = i18n.getFixedT("en")

function createParts(...overrides: Partial<ScorePart>[]): ScorePart[] {
  return overrides.map((part, index) => ({ ...MINUET.parts[0], id: `P${index + 1}`, ...part }))
}

describe("order", () => {
  const scores: Score[] = [
    { ...MINUET, id: "old", importedAt: "2026-03-02T00:00:00Z", lastPlayedAt: undefined },
    { ...MINUET, id: "played", lastPlayedAt: "2026-03-03T00:00:00Z" },
    { ...MINUET, id: "new", importedAt: "2026-03-04T00:00:00Z", lastPlayedAt: undefined },
  ]

  it("starts with the latest import or play", () => {
    expect(sortByRecency(scores).map(({ id }) => id)).toEqual(["new", "played", "old"])
  })

  it("does not count an import as the last played score", () => {
    expect(findLastPlayedScore(scores)?.id).toBe("played")
  })
})

it.each([
  ["Prélude", "PRELUDE", 1],
  ["Aloha ʻOe", "aloha 'oe", 1],
  ["茉莉花", "茉莉", 1],
  ["Minuet", "violin petzold", 1],
  ["Minuet (I)", "(i", 1],
  ["Minuet", "  ", 1],
  ["Minuet", "minuet bach", 0],
  ["Minuet", "cello", 0],
])("searching %j for %j finds %i", (title, searchText, expectedCount) => {
  expect(searchScores([{ ...MINUET, title }], searchText, t)).toHaveLength(expectedCount)
})

it.each<[string, Partial<ScorePart>[]]>([
  ["Violin", [{}, { name: "Cello", selected: false }]],
  ["Violin, Double bass", [{}, { name: "", instrument: "double-bass" }]],
  ["Violin (1), Violin (2)", [{ ordinal: 1 }, { ordinal: 2 }]],
  ["$t(tabs.log), {{names}} +1", [{ name: "$t(tabs.log)" }, { name: "{{names}}" }, {}]],
  ["Violin, Viola +2", [{}, { name: "Viola" }, {}, {}]],
])("summarises parts as %j", (expectedText, parts) => {
  expect(formatSelectedParts(createParts(...parts), t)).toBe(expectedText)
})

it.each([
  [undefined, "Not played yet"],
  ["2026-03-11T23:00", "Played today"],
  ["2026-03-10T23:59", "Played yesterday"],
  ["2026-01-02T12:00", "Played 2 Jan"],
  ["2025-12-28T12:00", "Played 28 Dec 2025"],
])("describes a last play at %s as %j", (lastPlayedAt, expectedText) => {
  const todayEpochMs = new Date("2026-03-11T00:00").getTime()

  expect(formatLastPlayed(lastPlayedAt, todayEpochMs, t, getFormatters("en-GB"))).toBe(expectedText)
})

describe("getActivePart", () => {
  it("returns the chosen part", () => {
    expect(getActivePart({ ...MINUET, activePartId: "P2", parts: createParts({}, {}) }).id).toBe(
      "P2"
    )
  })

  it("falls back to the first selected part with notes", () => {
    const parts = createParts({ selected: false }, { noteCount: 0 }, {})

    expect(getActivePart({ ...MINUET, activePartId: "P1", parts }).id).toBe("P3")
  })
})
