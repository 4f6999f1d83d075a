import type { Page } from "@playwright/test"

import { captureScreen } from "../support/capture-screen"
import { completeFocusSetup, getButton, GUIDE_STEP_COUNT, startPractice } from "../support/practice"
import { importSampleScore } from "../support/scores"
import { test } from "../support/test"

const SMALL_PHONE = { width: 320, height: 568 }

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
  await page.setViewportSize(SMALL_PHONE)
  await captureScreen(page, "practice-small")

  await startPractice(page, 0)
  await getButton(page, "Stop").click()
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

  await getButton(page, "Stop practice").click()
  await captureScreen(page, "practice-summary")
})

test("practice failures", async ({ page }) => {
  await page.goto("/")
  await completeFocusSetup(page)
  await startPractice(page, 2)
  await page.evaluate(() => window.preview.setSwitches({ focusTrigger: "fails" }))
  await getButton(page, "Stop").click()
  await getButton(page, "Done").click()
  await page.getByRole("heading", { name: "Do Not Disturb may still be on" }).waitFor()
  await captureScreen(page, "practice-stop-failed")

  await getButton(page, "I have turned it off").click()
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

  await getButton(page, "Previous month").click()
  await getButton(page, "Edit").click()
  await captureScreen(page, "log-editing")

  await page.getByRole("button", { name: /^Delete Practice/ }).click()
  await captureScreen(page, "log-delete")

  await getButton(page, "Cancel").click()
  await page.getByRole("radio", { name: "No practice logged" }).first().click()
  await captureScreen(page, "log-day-without-entries")

  await getButton(page, "Next month").click()
  await page.setViewportSize(SMALL_PHONE)
  await captureScreen(page, "log-small")
})

for (const platform of ["ios", "android"]) {
  test(`focus setup on ${platform}`, async ({ page }) => {
    await page.goto(`/focus-setup?os=${platform}`)
    for (let stepNumber = 1; stepNumber <= GUIDE_STEP_COUNT; stepNumber++) {
      if (stepNumber > 1) await getButton(page, "Next").click()
      await page.getByText(`Step ${stepNumber} of`).waitFor()
      await captureScreen(page, `focus-setup-${platform}-${stepNumber}`)
    }

    await getButton(page, "Test").click()
    await page.getByText("It worked.").first().waitFor()
    await page.evaluate(() => window.preview.setSwitches({ focusTrigger: "fails" }))
    await page.getByText("Stop", { exact: true }).waitFor()
    await captureScreen(page, `focus-setup-${platform}-test`)

    await getButton(page, "Back").click()
    await page.setViewportSize(SMALL_PHONE)
    await captureScreen(page, `focus-setup-${platform}-small`)
  })
}
