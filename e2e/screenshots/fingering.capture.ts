import type { Page } from "@playwright/test"

import { captureScreen } from "../support/capture-screen"
import { openFingering } from "../support/fingering"
import { importSampleScore } from "../support/scores"
import { test } from "../support/test"

async function pressNext(page: Page, count = 1) {
  for (let index = 0; index < count; index++)
    await page.getByRole("button", { name: "Next" }).click()
}

test("fingering of a melody", async ({ page }) => {
  await page.goto("/scores")
  await importSampleScore(page, "Minuet in G")
  await page.getByRole("button", { name: "Fingering" }).click()
  await pressNext(page, 3)
  for (const name of ["Violin", "Cello", "Erhu", "Guitar", "Ukulele"]) {
    await page.getByRole("tab", { name }).click()
    await captureScreen(page, `fingering-${name.toLowerCase()}`)
  }
})

test("fingering of chords", async ({ page }) => {
  await openFingering(page, "Guitar", ["C4+E4+G4+C5+E5:1 A3+E4+A4+C#5+E5+A5:1 E3+F3:1 G7:1"])
  await captureScreen(page, "fingering-chord")

  await pressNext(page)
  for (const [name, width, height] of [
    ["small", 320, 568],
    ["tablet", 820, 1180],
    ["landscape", 844, 390],
    ["barre", 390, 844],
  ] as const) {
    await page.setViewportSize({ width, height })
    await captureScreen(page, `fingering-${name}`)
  }

  await pressNext(page)
  await captureScreen(page, "fingering-unplayable")

  await pressNext(page)
  await captureScreen(page, "fingering-out-of-range")
})

test("fingering without notes", async ({ page }) => {
  const note =
    "<note><unpitched><display-step>C</display-step><display-octave>5</display-octave></unpitched><duration>40320</duration></note>"
  await openFingering(page, "Drums", [note])
  await captureScreen(page, "fingering-empty")
})
