import { captureScreen } from "../support/capture-screen"
import { test } from "../support/test"

test("settings", async ({ page }) => {
  await page.goto("/settings")
  await page.getByRole("heading", { name: "Settings" }).waitFor()
  await captureScreen(page, "settings")

  await page.getByRole("button", { name: "Default timer" }).click()
  await captureScreen(page, "settings-default-timer")

  await page.getByRole("button", { name: "Close" }).click()
  await page.getByRole("button", { name: "Beat cue" }).click()
  await captureScreen(page, "settings-beat-cue")
})

for (const pageName of ["language", "privacy", "licences"]) {
  test(`settings: ${pageName}`, async ({ page }) => {
    await page.goto(`/settings/${pageName}`)
    await page.getByRole("heading", { name: pageName }).waitFor()
    await captureScreen(page, `settings-${pageName}`)
  })
}

test("unknown link", async ({ page }) => {
  await page.goto("/unknown")
  await page.getByText("This page does not exist").waitFor()
  await captureScreen(page, "not-found")
})
