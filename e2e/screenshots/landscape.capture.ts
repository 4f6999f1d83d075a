import { captureScreen } from "../support/capture-screen"
import { getButton } from "../support/practice"
import { test } from "../support/test"

test.use({ viewport: { width: 844, height: 390 } })

test("tool screens in landscape", async ({ page }) => {
  await page.goto("/tuner")
  await getButton(page, "Chromatic").click()
  await page.getByRole("radio", { name: /^Guitar/ }).click()
  await page.getByRole("radio", { name: "Standard" }).click()

  for (const state of ["idle", "practising"]) {
    for (const name of ["Tuner", "Metronome", "Practice"]) {
      await page.getByRole("tab", { name }).click()
      await captureScreen(page, `${name.toLowerCase()}-landscape-${state}`)
    }
    if (state === "idle") await getButton(page, "Start").click()
  }
})
