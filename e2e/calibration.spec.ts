import { expect } from "@playwright/test"

import { pressButtons } from "./support/controls"
import { startGame, waitForResult } from "./support/game"
import { test } from "./support/test"

const SOLO = { tempoBpm: 150, parts: [{ name: "Violin", measures: ["G4:1 A4:1 B4:1 C5:1"] }] }

test("the first run on Bluetooth starts with the audio test and is then scored", async ({
  page,
}) => {
  await startGame(page, SOLO, "headphones=bluetooth&input=accurate")
  await expect(page.getByText("Bluetooth delays the sound")).toBeVisible()

  await page.getByRole("tab", { name: "Clap" }).click()
  await pressButtons(page, "Start")
  await page.getByText("All set").waitFor()
  await page.getByRole("button", { name: "Back to the game" }).click()

  await waitForResult(page)
  await expect(page.getByText("100%")).toBeVisible()
})
