import type { Page } from "@playwright/test"
import jsQR from "jsqr"
import { PNG } from "pngjs"

import type { GameResult } from "@/modules/results/game-result"
import { createGameResult } from "@dev/fixtures/game-result"

import { pressButtons } from "./controls"

/** Stores a result, opens its Result screen and continues to the Share editor. */
export async function openShareEditor(page: Page, overrides: Partial<GameResult> = {}) {
  const result = createGameResult(overrides)
  await page.addInitScript(
    (value) => localStorage.setItem("results/2026-03", value),
    JSON.stringify({ version: 1, value: [result] })
  )
  await page.goto(`/result/${result.id}`)
  await page.getByRole("button", { name: "Share card" }).click()
  await page.getByRole("tab", { name: "Classic" }).waitFor()
}

/** Presses Share and returns the PNG file that reached the share sheet. It must be a new card. */
export async function shareCard(page: Page) {
  const readDataUrl = () => page.evaluate(() => window.preview.getState().lastSharedCard?.dataUrl)
  const previousDataUrl = await readDataUrl()
  await pressButtons(page, "Share")
  await page.waitForFunction(
    (dataUrl) => window.preview.getState().lastSharedCard?.dataUrl !== dataUrl,
    previousDataUrl
  )
  return Buffer.from(String(await readDataUrl()).split(",")[1], "base64")
}

export function decodeCard(file: Buffer) {
  const { data, width, height } = PNG.sync.read(file)
  return { width, height, qrText: jsQR(new Uint8ClampedArray(data), width, height)?.data }
}
