import { getFormatters } from "@/localization/formatters"
import { i18n } from "@/localization/i18n"
import { createGameResult } from "@dev/fixtures/game-result"

import type { GameResult } from "../../game-result"
import { buildCardContent } from "../card-content"

function buildContent(overrides: Partial<GameResult>, isDateShown = false) {
  const options = { isDateShown, t: i18n.t, formatters: getFormatters("en-GB") }
  return buildCardContent(createGameResult(overrides), options)
}

it("summarises a result as plain text with no date", () => {
  expect(buildContent({}).summary).toBe("Sordino\nMinuet in G\nViolin · 96 BPM\n87% ★★★★☆")
})

it("ends the summary with the date when it is shown", () => {
  const playedAt = new Date(2026, 2, 11, 18, 30).toISOString()

  expect(buildContent({ playedAt }, true).summary).toMatch(/\n11 Mar 2026, 18:30$/)
})

it("discloses a run in which pitch was not judged", () => {
  expect(buildContent({ rhythmOnly: true }).details).toBe("Violin · 96 BPM · Rhythm only")
})

it.each([
  { title: "a".repeat(60), expectedLine: "a".repeat(60) },
  { title: "曲".repeat(200), expectedLine: `${"曲".repeat(20)}…` },
  { title: "👩‍🎤".repeat(6), expectedLine: `${"👩‍🎤".repeat(5)}…` },
])("limits the summary's title to whole graphemes in 60 bytes (%#)", ({ title, expectedLine }) => {
  expect(buildContent({ title }).summary.split("\n")[1]).toBe(expectedLine)
})

it.each([
  [1, "Warming up!"],
  [5, "Virtuoso!"],
])("gives %i stars the sticker %s", (stars, expectedText) => {
  expect(buildContent({ stars }).stickerText).toBe(expectedText)
})
