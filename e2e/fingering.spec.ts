import { expect } from "@playwright/test"

import { getFingeringChart, openFingering } from "./support/fingering"
import { startGame } from "./support/game"
import { test } from "./support/test"

const MEASURES = ["B4:1 F#4:1 F#4:1 F#4:1", ...Array.from({ length: 20 }, () => "F#4:4")]

test("fingering: a tap on the staff selects a note", async ({ page }) => {
  await openFingering(page, "Violin", MEASURES)
  await expect(getFingeringChart(page)).toContainText("A string1st finger")

  await page
    .getByTestId("staff")
    .filter({ visible: true })
    .first()
    .click({ position: { x: 220, y: 60 } })

  await expect(getFingeringChart(page)).toContainText("D string2nd finger")
})

test("fingering: dragging the staff reaches later notes and selects none", async ({ page }) => {
  await openFingering(page, "Violin", [
    "B4:1 F#4:1 F#4:1 F#4:1",
    ...Array.from({ length: 20 }, () => "C4:1 C4:1 C4:1 C4:1"),
  ])
  const staff = page.getByTestId("staff").filter({ visible: true }).first()

  await staff.dragTo(staff, {
    sourcePosition: { x: 320, y: 60 },
    targetPosition: { x: 70, y: 60 },
    steps: 10,
  })
  await expect(getFingeringChart(page)).toContainText("A string1st finger")

  await staff.click({ position: { x: 220, y: 60 } })
  await expect(getFingeringChart(page)).toContainText("G string3rd finger")
})

test("fingering: playback moves the dot, and a pause keeps its note", async ({ page }) => {
  await openFingering(page, "Violin", MEASURES)

  await page.getByRole("button", { name: "Play from this note" }).click()
  await expect(page.getByTestId("finger-dot")).toHaveText("2")
  await page.getByRole("button", { name: "Pause" }).click()

  await expect(getFingeringChart(page)).toContainText("D string2nd finger")
})

test("fingering: the game's chart follows the notes and can be turned off", async ({ page }) => {
  await startGame(page, { parts: [{ measures: MEASURES }] })
  await expect(getFingeringChart(page)).toContainText("D string2nd finger")

  await page.getByRole("button", { name: "Pause" }).click()
  await page.getByRole("switch", { name: "Fingering chart" }).click()
  await page.getByRole("button", { name: "Resume" }).click()

  await expect(page.getByRole("button", { name: "Pause" })).toBeVisible()
  await expect(getFingeringChart(page)).toBeHidden()
})
