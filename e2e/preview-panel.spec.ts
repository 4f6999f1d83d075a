import { expect, type Page } from "@playwright/test"

import { test } from "./support/test"

// The window is lower than the phone, so the frame is scaled.
test.use({ viewport: { width: 1280, height: 720 } })

function getApp(page: Page) {
  return page.getByTitle("Sordino", { exact: true }).contentFrame()
}

test("the preview panel changes the microphone permission of the running app", async ({ page }) => {
  await page.goto("/")
  await getApp(page).getByRole("tab", { name: "Tuner" }).click()

  await page.getByRole("radiogroup", { name: "Microphone" }).getByText("Denied").click()

  await expect(getApp(page).getByText("Microphone access is off")).toBeVisible()
})

test("the preview panel waits for a restart before it loads the demo history", async ({ page }) => {
  await page.goto("/")
  await page.getByRole("button", { name: "Restart" }).click()

  await page.getByRole("button", { name: "Load demo history" }).click()

  await expect(getApp(page).getByLabel(/^Practised on [1-7] /)).toBeVisible()
})
