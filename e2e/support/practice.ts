import type { Page } from "@playwright/test"

export const GUIDE_STEP_COUNT = 6

export function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true })
}

/** Starts and ends on the Practice tab. */
export async function completeFocusSetup(page: Page) {
  await page.getByRole("button", { name: "Silence calls while you play" }).click()
  for (let stepNumber = 1; stepNumber < GUIDE_STEP_COUNT; stepNumber++) {
    await getButton(page, "Next").click()
  }
  await getButton(page, "Done").click()
}

/** Taps Start and skips `durationMin`. Call `page.clock.install()` before opening the page. */
export async function startPractice(page: Page, durationMin: number) {
  await getButton(page, "Start").click()
  await page.getByRole("timer").waitFor()
  await page.clock.fastForward(durationMin * 60_000)
}
