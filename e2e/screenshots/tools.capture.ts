import type { Page } from "@playwright/test"

import { captureScreen } from "../support/capture-screen"
import { getButton, pressButtons } from "../support/controls"
import { setSwitches } from "../support/preview"
import { test } from "../support/test"
import { VIEWPORTS } from "../support/viewports"

async function startPracticeFromTab(page: Page, tabName: string) {
  await page.getByRole("tab", { name: "Practice" }).click()
  await pressButtons(page, "Start")
  await page.getByRole("tab", { name: tabName }).click()
}

test("metronome", async ({ page }) => {
  await page.goto("/metronome")
  await getButton(page, "Tap").waitFor()
  await captureScreen(page, "metronome")

  await pressButtons(page, "Beat 4, normal")
  await pressButtons(page, "Start")
  await startPracticeFromTab(page, "Metronome")
  await captureScreen(page, "metronome-playing")

  await page.getByRole("tab", { name: "6/8" }).click()
  await captureScreen(page, "metronome-compound")

  await page.setViewportSize(VIEWPORTS.small)
  await captureScreen(page, "metronome-small")
})

test("tuner with a note", async ({ page }) => {
  await page.goto("/tuner")
  await page.getByText("Tune up").waitFor()
  await captureScreen(page, "tuner-flat")

  await pressButtons(page, "Chromatic")
  await captureScreen(page, "tuner-instruments")

  await page.getByRole("radio", { name: "Violin" }).click()
  await setSwitches(page, { input: "accurate" })
  await startPracticeFromTab(page, "Tuner")
  await page.getByRole("switch", { name: "D4 string, in tune" }).waitFor()
  await captureScreen(page, "tuner")

  await page.setViewportSize(VIEWPORTS.small)
  await captureScreen(page, "tuner-small")
})

test("tuner in silence", async ({ page }) => {
  await page.goto("/tuner?input=silence")
  await page.getByText("Play a note").waitFor()
  await captureScreen(page, "tuner-listening")

  await page.getByRole("button", { name: "440 Hz" }).click()
  await captureScreen(page, "tuner-reference-pitch")

  await pressButtons(page, "Close")
  await pressButtons(page, "Chromatic")
  await page.getByRole("radio", { name: "Alto saxophone" }).click()
  await captureScreen(page, "tuner-note-names")

  await page.getByRole("button", { name: "Instrument" }).click()
  await page.getByRole("radio", { name: /^Guitar/ }).click()
  await captureScreen(page, "tuner-string-sets")

  await page.getByRole("radio", { name: "Half step down" }).click()
  await page.getByText("Too quiet").waitFor()
  await captureScreen(page, "tuner-too-quiet")

  await page.getByRole("switch", { name: "A♭2 string" }).click()
  await page.getByRole("switch", { name: "Reference tone" }).click()
  await captureScreen(page, "tuner-reference-tone")
})

for (const microphone of ["undetermined", "denied", "missing"]) {
  test(`tuner with the microphone ${microphone}`, async ({ page }) => {
    await page.goto(`/tuner?microphone=${microphone}`)
    await page.getByRole("button", { name: /Continue|Open Settings/ }).waitFor()
    await captureScreen(page, `tuner-microphone-${microphone}`)
  })
}
