import type { Page } from "@playwright/test"

export const SCREENSHOT_DIRECTORY = "build/screenshots"
const TRANSITION_DURATION_MS = 400

/** Saves the page as `<name>.png` once a transition in progress has ended. */
export async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_DURATION_MS)
  await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}.png` })
}

/** Saves the page as `<name>-light.png` and `<name>-dark.png`. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme })
    await saveScreenshot(page, `${name}-${colorScheme}`)
  }
}
