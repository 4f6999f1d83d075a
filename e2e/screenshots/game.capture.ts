import type { Page } from "@playwright/test"

import { captureScreen } from "../support/capture-screen"
import { startGame, waitForResult } from "../support/game"
import { setSwitches } from "../support/preview"
import { swipeScoreRow } from "../support/scores"
import { test } from "../support/test"
import { VIEWPORTS } from "../support/viewports"

const PHRASE = [
  "D5:1 G4:.5 A4:.5 B4:.5 C5:.5",
  "D5:1 G4:1 G4:1",
  "E5:1 C5:.5 D5:.5 E5:.5 F#5:.5",
  "G5:1 G4:1 G4:1",
  "C5:1 D5:.5 C5:.5 B4:.5 A4:.5",
  "B4:1 C5:.5 B4:.5 A4:.5 G4:.5",
  "A4:1 B4:.5 A4:.5 G4:.5 F#4:.5",
  "G4:3",
]

function createMinuet(measures = [...PHRASE, ...PHRASE]) {
  return { title: "Minuet in G", tempoBpm: 96, time: "3/4", parts: [{ measures }] }
}

async function captureEachSize(page: Page, name: string) {
  await captureScreen(page, name)
  await page.setViewportSize(VIEWPORTS.landscape)
  await captureScreen(page, `${name}-landscape`)
  await page.setViewportSize(VIEWPORTS.small)
  await captureScreen(page, `${name}-small`)
  await page.setViewportSize(VIEWPORTS.portrait)
}

test("scored run", async ({ page }) => {
  await startGame(page, createMinuet())
  await page.getByRole("button", { name: "Pause" }).waitFor()
  await captureScreen(page, "game-count-in")
  await page.getByText("Good").waitFor()
  await captureEachSize(page, "game-lane")

  await page.getByRole("tab", { name: "Staff" }).click()
  await captureEachSize(page, "game-staff")

  await waitForResult(page)
  await page.waitForTimeout(1000)
  await captureEachSize(page, "result")

  const resultUrl = page.url()
  await page.goto("/scores")
  await swipeScoreRow(page, "Minuet in G")
  await page.getByText("Delete", { exact: true }).click()
  await page.getByRole("button", { name: "Delete" }).click()
  await page.getByText("Import a MusicXML or zip file").waitFor()
  await page.goto(resultUrl)
  await page.getByText("no longer in your library").waitFor()
  await captureScreen(page, "result-deleted-score")
})

test("practice-only run", async ({ page }) => {
  const chords = ["G3+D4:1 G3+D4:.5 G3+D4:.5 B3+D4:1", "C4+E4:2 B3+D4:1"]
  const measures = ["r:3", "r:3", "r:3", "r:3", "r:3", ...chords, ...chords, ...chords]
  await startGame(page, { ...createMinuet(measures), title: "Chord study" }, "headphones=off")
  await page.getByRole("button", { name: "Skip the rest" }).waitFor()
  await captureScreen(page, "game-rest")

  await page.getByRole("button", { name: "Skip the rest" }).click()
  await page.getByText("Perfect").waitFor()
  await captureScreen(page, "game-rhythm")

  await page.getByRole("button", { name: "Pause" }).click()
  await captureEachSize(page, "game-paused")

  await page.getByRole("button", { name: "Finish and see result" }).click()
  await waitForResult(page)
  await captureScreen(page, "result-unscored")

  await page.reload()
  await page.getByText("This result is gone").waitFor()
  await captureScreen(page, "result-missing")
})

test("microphone states", async ({ page }) => {
  await startGame(page, createMinuet(), "microphone=undetermined")
  for (const microphone of ["undetermined", "denied", "missing"] as const) {
    await setSwitches(page, { microphone })
    await captureScreen(page, `game-microphone-${microphone}`)
  }
})

test("passage without notes", async ({ page }) => {
  const scoreId = await startGame(page, createMinuet(["G4:3", "r:3"]))
  await page.goto(`/score/${scoreId}/game?startMeasureIndex=1`)
  await page.getByText("Nothing to play").waitFor()
  await captureScreen(page, "game-no-notes")
})
