import { readFile } from "node:fs/promises"

import { type Page, test } from "@playwright/test"

import type { LanguageCode } from "@/localization/languages"
import { createGameResult } from "@dev/fixtures/game-result"

import { shareFile } from "../scores"
import { createDriver, type Driver } from "./driver"
import { SCREENS } from "./screens"

const SCORE_PATH = "src/assets/scores/minuet-in-g.musicxml"

interface VisitOptions {
  /** Must equal the browser context's `locale`, which the app follows. */
  languageCode: LanguageCode
  ensembleUrl: string
  visitScreen: (screenName: string) => Promise<void>
}

/** Stores a practice history, a score and a result of that score. Returns the score's id. */
async function seedData({ page, waitForText }: Driver, ensembleUrl: string) {
  await page.goto(`/?demoHistory&ensembleUrl=${encodeURIComponent(ensembleUrl)}`)
  await shareFile(page, "minuet.musicxml", await readFile(SCORE_PATH))
  await waitForText("import.partsHint")
  // The label of Save is a plural, whose key differs by language.
  await page.getByRole("button").last().click()
  await page.waitForURL(/\/score\//)
  const scoreId = new URL(page.url()).pathname.split("/")[2]
  await page.evaluate(
    (value) => localStorage.setItem("results/2026-03", value),
    JSON.stringify({ version: 1, value: [createGameResult({ scoreId })] })
  )
  return scoreId
}

/** Opens every screen in turn and calls `visitScreen` on each. */
export async function visitAllScreens(
  page: Page,
  { languageCode, ensembleUrl, visitScreen }: VisitOptions
) {
  const driver = createDriver(page, languageCode)
  const scoreId = await seedData(driver, ensembleUrl)
  await page.goto("/")
  for (const { name, steps } of SCREENS) {
    await test.step(name, async () => {
      for (const runStep of steps) await runStep(driver, scoreId)
      await visitScreen(name)
    })
  }
}
