import type { Page } from "@playwright/test"

import { buildMusicXml, type ScoreSpec } from "@dev/fixtures/musicxml"

import { importScoreFile } from "./scores"

const RUN_TIMEOUT_MS = 90_000

/** Starts the app with the URL `switches`, imports `spec` and presses Play. Returns the score id. */
export async function startGame(page: Page, spec: ScoreSpec, switches = "") {
  await page.goto(`/scores?${switches}`)
  const scoreId = await importScoreFile(page, "score.musicxml", buildMusicXml(spec))
  await page.getByRole("button", { name: "Play", exact: true }).click()
  return scoreId
}

export async function waitForResult(page: Page) {
  await page.getByRole("heading", { name: "Result" }).waitFor({ timeout: RUN_TIMEOUT_MS })
}
