import type { Page } from "@playwright/test"

const OUTPUT_DIRECTORY = "build/screenshots"
const TRANSITION_DURATION_MS = 400

/** Saves the page as `<name>-light.png` and `<name>-dark.png`. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme })
    await page.waitForTimeout(TRANSITION_DURATION_MS)
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}.png` })
  }
}
