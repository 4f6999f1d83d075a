import { expect, type Page } from "@playwright/test"

import { recordSourceStartTimes } from "./support/audio-sources"
import { startGame, waitForResult } from "./support/game"
import { test } from "./support/test"

const DUET = {
  tempoBpm: 150,
  parts: [
    {
      name: "Violin",
      measures: ["G4:1 A4:1 B4:1 C5:1", "D5:1 B4:1 G4:1 B4:1", "A4:1 F#4:1 D4:1 G4:1"],
    },
    { name: "Cello", measures: ["G2:4", "B2:4", "D3:4"] },
  ],
}

async function openPastResults(page: Page, scoreId: string) {
  await page.goto(`/score/${scoreId}/results`)
}

test("acceptance 5: game without headphones", async ({ page }) => {
  const readStartTimesMs = await recordSourceStartTimes(page)
  const scoreId = await startGame(page, DUET, "headphones=off")
  await expect(page.getByText("Practice only – no score")).toBeVisible()

  await waitForResult(page)

  await expect(page.getByText("Practice only – no score")).toBeVisible()
  await expect(page.getByText("No headphones were connected")).toBeVisible()
  await expect(page.getByRole("button", { name: "Share card" })).toBeHidden()
  expect(await readStartTimesMs()).toEqual([])
  await openPastResults(page, scoreId)
  await expect(page.getByText("No results yet")).toBeVisible()
})

test("acceptance 6: game with headphones", async ({ page }) => {
  const readStartTimesMs = await recordSourceStartTimes(page)
  const scoreId = await startGame(page, DUET, "input=simulated")

  await waitForResult(page)

  // Four count-in beats, then the cello's three notes.
  const startTimesMs = await readStartTimesMs()
  expect(startTimesMs.map((timeMs) => Math.round(timeMs - startTimesMs[0]))).toEqual([
    0, 400, 800, 1200, 1600, 3200, 4800,
  ])
  // The simulated player is late once and plays one wrong note: (10 + 0.5) / 12 is 87.5%.
  await expect(page.getByRole("listitem")).toHaveText(["10Perfect", "1Good", "1Miss"])
  await expect(page.getByText("87%")).toBeVisible()
  await expect(page.getByRole("img", { name: "4 of 5 stars" })).toBeVisible()
  await openPastResults(page, scoreId)
  await expect(page.getByText("87%")).toBeVisible()
})

test("accurate playing stays perfect through stalls of the page", async ({ page }) => {
  await startGame(page, DUET, "input=accurate")
  await page.getByRole("tab", { name: "Staff" }).click()

  await page.evaluate(() => {
    setInterval(() => {
      const endTimeMs = performance.now() + 700
      while (performance.now() < endTimeMs) continue
    }, 1500)
  })
  await waitForResult(page)

  await expect(page.getByText("100%")).toBeVisible()
})
