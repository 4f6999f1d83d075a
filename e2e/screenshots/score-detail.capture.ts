import { buildMusicXml } from "@dev/fixtures/musicxml"

import { captureScreen } from "../support/capture-screen"
import { pressButtons } from "../support/controls"
import { importSampleScore, importScoreFile } from "../support/scores"
import { test } from "../support/test"
import { VIEWPORTS } from "../support/viewports"

test.beforeEach(({ page }) => page.goto("/scores"))

test("score detail", async ({ page }) => {
  await importSampleScore(page, "Minuet in G")
  await captureScreen(page, "score-detail")

  await pressButtons(page, "Bar 5")
  await captureScreen(page, "score-detail-start")

  await pressButtons(page, "Loop", "Bar 8")
  await captureScreen(page, "score-detail-loop")

  await pressButtons(page, "Listen Once")
  await captureScreen(page, "score-detail-listening")

  await pressButtons(page, "Stop", "Clear selection")
  await page.getByRole("textbox", { name: "Tempo" }).fill("400")
  await captureScreen(page, "score-detail-tempo-error")

  await pressButtons(page, "Hide controls")
  await captureScreen(page, "score-detail-collapsed")
})

test("score menu", async ({ page }) => {
  await importSampleScore(page, "Minuet in G")
  await pressButtons(page, "More options")
  await captureScreen(page, "score-detail-menu")

  await pressButtons(page, "Staff size")
  await captureScreen(page, "score-detail-staff-size")

  await pressButtons(page, "Close", "More options", "Past results")
  await page.getByText("No results yet").waitFor()
  await captureScreen(page, "past-results-empty")
})

test("score detail at other sizes", async ({ page }) => {
  await importSampleScore(page, "Minuet in G")
  await page.setViewportSize(VIEWPORTS.small)
  await captureScreen(page, "score-detail-small")

  await page.setViewportSize(VIEWPORTS.tablet)
  await captureScreen(page, "score-detail-tablet")

  await page.setViewportSize(VIEWPORTS.landscape)
  await captureScreen(page, "score-detail-landscape")

  await pressButtons(page, "Show controls")
  await captureScreen(page, "score-detail-landscape-controls")
})

test("score with 30 parts", async ({ page }) => {
  const parts = Array.from({ length: 30 }, (_, index) => ({
    name: `Violin ${index + 1}`,
    measures: ["G4+B4:2 A4+C5:2", "B4+D5:4"],
  }))
  const title = "Fanfare for Thirty Violins on the Opening of the New Concert Hall"
  await importScoreFile(page, "fanfare.musicxml", buildMusicXml({ title, parts }))
  await captureScreen(page, "score-detail-many-parts")

  await pressButtons(page, "Violin 1")
  await captureScreen(page, "score-detail-part-sheet")
})

test("past results", async ({ page }) => {
  const parts = [{ measures: ["G4:1 A4:1 B4:1 C5:1"] }]
  const scoreId = await importScoreFile(page, "study.musicxml", buildMusicXml({ parts }))
  await pressButtons(page, "Play")
  await page.getByRole("button", { name: "Share card" }).waitFor()

  await page.goto(`/score/${scoreId}/results`)
  await page.getByRole("button", { name: "Violin · 120 BPM" }).waitFor()
  await captureScreen(page, "past-results")
})
