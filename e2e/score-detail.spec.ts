import { expect, type Page } from "@playwright/test"

import { buildMusicXml, type ScoreSpec } from "@dev/fixtures/musicxml"

import { recordSourceStartTimes } from "./support/audio-sources"
import { getButton, pressButtons } from "./support/controls"
import { importScoreFile } from "./support/scores"
import { test } from "./support/test"
import { VIEWPORTS } from "./support/viewports"

const SCALE_MEASURE = "C4:1/2 D4:1/2 E4:1/2 F4:1/2 G4:1/2 A4:1/2 B4:1/2 C5:1/2"

function repeatMeasure(measureCount: number) {
  return Array.from({ length: measureCount }, () => SCALE_MEASURE)
}

async function openScore(page: Page, spec: ScoreSpec) {
  await page.goto("/scores")
  return importScoreFile(page, "study.musicxml", buildMusicXml(spec))
}

test("acceptance 3: tuplet timing", async ({ page }) => {
  const readStartTimesMs = await recordSourceStartTimes(page)
  const triplets = "C4:1/3 D4:1/3 E4:1/3 ".repeat(4)
  await openScore(page, { tempoBpm: 120, parts: [{ measures: [triplets] }] })

  await pressButtons(page, "Listen Once")

  await expect.poll(readStartTimesMs).toHaveLength(12)
  const startTimesMs = await readStartTimesMs()
  for (let index = 1; index < startTimesMs.length; index++) {
    expect(startTimesMs[index] - startTimesMs[index - 1]).toBeCloseTo(166.7, 0)
  }
})

test("acceptance 4: tempo override", async ({ page }) => {
  await openScore(page, { tempoBpm: 112, parts: [{ measures: repeatMeasure(2) }] })
  const tempoField = page.getByRole("textbox", { name: "Tempo" })

  await tempoField.fill("80")
  await tempoField.press("Enter")
  await expect(tempoField).toHaveValue("80")
  await pressButtons(page, "Restore Original")

  await expect(tempoField).toHaveValue("112")
})

test("taps on the staff select a loop, which can be cleared", async ({ page }) => {
  await openScore(page, { parts: [{ measures: repeatMeasure(12) }] })

  await pressButtons(page, "Bar 5", "Loop", "Bar 8")
  await expect(getButton(page, "Practise bars 5–8")).toBeVisible()
  await expect(page.getByTestId("measure-tint")).toHaveCount(4)

  await pressButtons(page, "Clear selection")
  await expect(page.getByTestId("measure-tint")).toHaveCount(0)
})

test("the staff scrolls back with a repeat", async ({ page }) => {
  const measures = [...repeatMeasure(99), "C4:4 :|"]
  const scoreId = await openScore(page, { tempoBpm: 120, parts: [{ measures }] })
  await page.goto(`/score/${scoreId}?startMeasureIndex=99`)
  await expect(getButton(page, "Bar 100")).toBeInViewport()

  await pressButtons(page, "Listen Once")

  await expect(getButton(page, "Bar 1")).toBeInViewport()
})

test("a reflow keeps the reading position", async ({ page }) => {
  const scoreId = await openScore(page, { parts: [{ measures: repeatMeasure(300) }] })
  await page.goto(`/score/${scoreId}?startMeasureIndex=149`)
  await pressButtons(page, "Clear selection")

  await page.setViewportSize(VIEWPORTS.landscape)

  await expect(getButton(page, "Show controls")).toBeVisible()
  await expect(getButton(page, "Bar 150")).toBeInViewport()
})

test("a score of 1,000 measures mounts only the systems near the screen", async ({ page }) => {
  const scoreId = await openScore(page, { parts: [{ measures: repeatMeasure(1000) }] })

  await page.goto(`/score/${scoreId}?startMeasureIndex=499`)

  await expect(getButton(page, "Bar 500")).toBeInViewport()
  expect(await page.getByTestId("staff").locator("svg").count()).toBeLessThan(30)
})

test("a score that the game covers mounts no further systems", async ({ page }) => {
  await openScore(page, { parts: [{ measures: repeatMeasure(1000) }] })
  await pressButtons(page, "Listen Once")
  await pressButtons(page, "Stop")

  await pressButtons(page, "Play")

  await expect(page.getByText("Perfect")).toBeVisible()
  expect(await page.getByTestId("staff").first().locator("svg").count()).toBeLessThan(30)
})
