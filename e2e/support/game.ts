import type { Page } from "@playwright/test"

import { buildMusicXml, type ScoreSpec } from "@dev/fixtures/musicxml"

import { pressButtons } from "./controls"
import { importScoreFile } from "./scores"

const RUN_TIMEOUT_MS = 90_000

/** Starts the app with the URL `switches`, imports `spec` and presses Play. Returns the score id. */
export async function startGame(page: Page, spec: ScoreSpec, switches = "") {
  await page.goto(`/scores?${switches}`)
  const scoreId = await importScoreFile(page, "score.musicxml", buildMusicXml(spec))
  await pressButtons(page, "Play")
  return scoreId
}

export async function waitForResult(page: Page) {
  await page.getByRole("heading", { name: "Result" }).waitFor({ timeout: RUN_TIMEOUT_MS })
}
