import type { Page } from "@playwright/test"

import { captureScreen } from "../support/capture-screen"
import { getFingeringChart, openFingering } from "../support/fingering"
import { startGame } from "../support/game"
import { importSampleScore } from "../support/scores"
import { test } from "../support/test"
import { VIEWPORTS } from "../support/viewports"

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
  for (const [name, viewport] of [
    ["small", VIEWPORTS.small],
    ["tablet", VIEWPORTS.tablet],
    ["landscape", VIEWPORTS.landscape],
    ["barre", VIEWPORTS.portrait],
  ] as const) {
    await page.setViewportSize(viewport)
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

test("fingering of a high position, right to left", async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem("preview:direction", "rtl"))
  await openFingering(page, "Erhu", ["A5:1 B5:1 C#6:1 D6:1"])
  await pressNext(page, 2)
  await captureScreen(page, "fingering-rtl-erhu")

  await page.getByRole("tab", { name: "Violin" }).click()
  await captureScreen(page, "fingering-rtl-violin")
})

for (const [name, measure, mode] of [
  ["Violin", "G4:2 G4:2", "Staff"],
  ["Erhu", "F#4:2 C#5:2", "Lane"],
  ["Guitar", "G3+B3+D4+G4+B4+G5:4", "Lane"],
]) {
  test(`fingering in the game: ${name}`, async ({ page }) => {
    await startGame(page, {
      parts: [{ name, measures: Array.from({ length: 20 }, () => measure) }],
    })
    await page.getByRole("tab", { name: mode }).click()
    await getFingeringChart(page).waitFor()
    await captureScreen(page, `fingering-game-${name.toLowerCase()}`)

    await page.getByRole("button", { name: "Pause" }).click()
    await captureScreen(page, "fingering-game-paused")
  })
}
