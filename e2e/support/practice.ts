import type { Page } from "@playwright/test"

import { pressButtons } from "./controls"

export const GUIDE_STEP_COUNT = 6

/** Starts and ends on the Practice tab. */
export async function completeFocusSetup(page: Page) {
  await page.getByRole("button", { name: "Silence calls while you play" }).click()
  for (let stepNumber = 1; stepNumber < GUIDE_STEP_COUNT; stepNumber++) {
    await pressButtons(page, "Next")
  }
  await pressButtons(page, "Done")
}

/** Taps Start and skips `durationMin`. Call `page.clock.install()` before opening the page. */
export async function startPractice(page: Page, durationMin: number) {
  await pressButtons(page, "Start")
  await page.getByRole("timer").waitFor()
  await page.clock.fastForward(durationMin * 60_000)
}
