import type { Page } from "@playwright/test"

import { captureScreen } from "../support/capture-screen"
import { getButton, pressButtons } from "../support/controls"
import { completeFocusSetup, GUIDE_STEP_COUNT, startPractice } from "../support/practice"
import { setSwitches } from "../support/preview"
import { importSampleScore } from "../support/scores"
import { test } from "../support/test"
import { VIEWPORTS } from "../support/viewports"

/** Gives the one stored score a last-played time, which otherwise takes a game. */
async function markScorePlayed(page: Page, scoreId: string) {
  await page.evaluate((id) => {
    const key = Object.keys(localStorage).find((candidate) => candidate.endsWith(id))!
    const record = JSON.parse(localStorage.getItem(key)!)
    record.value.lastPlayedAt = new Date().toISOString()
    localStorage.setItem(key, JSON.stringify(record))
  }, scoreId)
}

test.beforeEach(({ page }) => page.clock.install({ time: new Date("2026-12-25T19:00:00") }))

test("practice on a first launch", async ({ page }) => {
  await page.goto("/")
  await getButton(page, "Start").waitFor()
  await captureScreen(page, "practice-first-launch")

  await page.getByRole("tab", { name: "Log" }).click()
  await captureScreen(page, "log-empty")

  await page.getByRole("tab", { name: "Practice" }).click()
  await page.setViewportSize(VIEWPORTS.small)
  await captureScreen(page, "practice-small")

  await startPractice(page, 0)
  await pressButtons(page, "Stop")
  await captureScreen(page, "practice-too-short")
})

test("practice with a history", async ({ page }) => {
  await page.goto("/?demoHistory")
  await markScorePlayed(page, await importSampleScore(page, "Minuet"))
  await page.goto("/")
  await page.getByRole("heading", { name: "Continue" }).waitFor()
  await captureScreen(page, "practice-before-setup")

  await completeFocusSetup(page)
  await captureScreen(page, "practice")

  await startPractice(page, 24)
  await captureScreen(page, "practice-running")

  await page.getByRole("tab", { name: "Scores" }).click()
  await captureScreen(page, "practice-bar")

  await pressButtons(page, "Stop practice")
  await captureScreen(page, "practice-summary")
})

test("practice failures", async ({ page }) => {
  await page.goto("/")
  await completeFocusSetup(page)
  await startPractice(page, 2)
  await setSwitches(page, { focusTrigger: "fails" })
  await pressButtons(page, "Stop")
  await pressButtons(page, "Done")
  await page.getByRole("heading", { name: "Do Not Disturb may still be on" }).waitFor()
  await captureScreen(page, "practice-stop-failed")

  await pressButtons(page, "I have turned it off")
  await startPractice(page, 5)
  await captureScreen(page, "practice-start-failed")

  await page.goto("about:blank")
  await page.clock.setSystemTime(new Date("2026-12-25T21:00:00"))
  await page.goto("/")
  await page.getByText("Did you keep practising?").waitFor()
  await captureScreen(page, "practice-interrupted")
})

test("log", async ({ page }) => {
  await page.goto("/log?demoHistory")
  await page.getByRole("heading", { name: "Today" }).waitFor()
  await captureScreen(page, "log")

  await pressButtons(page, "Previous month")
  await pressButtons(page, "Edit")
  await captureScreen(page, "log-editing")

  await page.getByRole("button", { name: /^Delete Practice/ }).click()
  await captureScreen(page, "log-delete")

  await pressButtons(page, "Cancel")
  await page.getByRole("radio", { name: "No practice logged" }).first().click()
  await captureScreen(page, "log-day-without-entries")

  await pressButtons(page, "Next month")
  await page.setViewportSize(VIEWPORTS.small)
  await captureScreen(page, "log-small")
})

for (const platform of ["ios", "android"]) {
  test(`focus setup on ${platform}`, async ({ page }) => {
    await page.goto(`/focus-setup?os=${platform}`)
    for (let stepNumber = 1; stepNumber <= GUIDE_STEP_COUNT; stepNumber++) {
      if (stepNumber > 1) await pressButtons(page, "Next")
      await page.getByText(`Step ${stepNumber} of`).waitFor()
      await captureScreen(page, `focus-setup-${platform}-${stepNumber}`)
    }

    await pressButtons(page, "Test")
    await page.getByText("It worked.").first().waitFor()
    await setSwitches(page, { focusTrigger: "fails" })
    await page.getByText("Stop", { exact: true }).waitFor()
    await captureScreen(page, `focus-setup-${platform}-test`)

    await pressButtons(page, "Back")
    await page.setViewportSize(VIEWPORTS.small)
    await captureScreen(page, `focus-setup-${platform}-small`)
  })
}
