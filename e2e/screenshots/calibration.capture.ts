import type { Page } from "@playwright/test"

import { captureScreen } from "../support/capture-screen"
import { test } from "../support/test"
import { VIEWPORTS } from "../support/viewports"

async function startTest(page: Page) {
  await page.getByRole("button", { name: "Start" }).click()
}

test("audio latency", async ({ page }) => {
  await page.goto("/settings/audio-latency")
  await page.getByText("Wired headphones").waitFor()
  await captureScreen(page, "calibration-audio")

  await page.getByRole("tab", { name: "Clap" }).click()
  await startTest(page)
  await page.getByText("8 of 16").waitFor()
  await captureScreen(page, "calibration-claps")

  await page.getByText("All set").waitFor()
  await captureScreen(page, "calibration-saved")
})

test("audio latency before a game", async ({ page }) => {
  await page.goto("/settings/audio-latency?origin=game&headphones=bluetooth&microphone=denied")
  await page.getByText("Bluetooth headphones").waitFor()
  await captureScreen(page, "calibration-bluetooth")

  await page.setViewportSize(VIEWPORTS.small)
  await captureScreen(page, "calibration-small")

  await page.getByRole("tab", { name: "Clap" }).click()
  await captureScreen(page, "calibration-denied")
})

test("visual latency", async ({ page }) => {
  await page.goto("/settings/visual-latency")
  await page.getByText("This test has no sound.").waitFor()
  await captureScreen(page, "calibration-visual")

  await startTest(page)
  while (await page.getByText(/of 16/).isVisible()) {
    await page.mouse.down()
    await page.mouse.up()
    await page.waitForTimeout(600)
  }
  await captureScreen(page, "calibration-uneven")
})
