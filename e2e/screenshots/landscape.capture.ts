import { captureScreen } from "../support/capture-screen"
import { pressButtons } from "../support/controls"
import { test } from "../support/test"
import { VIEWPORTS } from "../support/viewports"

test.use({ viewport: VIEWPORTS.landscape })

test("tool screens in landscape", async ({ page }) => {
  await page.goto("/tuner")
  await pressButtons(page, "Chromatic")
  await page.getByRole("radio", { name: /^Guitar/ }).click()
  await page.getByRole("radio", { name: "Standard" }).click()

  for (const state of ["idle", "practising"]) {
    for (const name of ["Tuner", "Metronome", "Practice"]) {
      await page.getByRole("tab", { name }).click()
      await captureScreen(page, `${name.toLowerCase()}-landscape-${state}`)
    }
    if (state === "idle") await pressButtons(page, "Start")
  }
})
