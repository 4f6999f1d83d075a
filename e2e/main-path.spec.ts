import { expect } from "@playwright/test"

import { recordSourceStartTimes } from "./support/audio-sources"
import { pressButtons } from "./support/controls"
import { waitForResult } from "./support/game"
import { getScoreRow, importSampleScore } from "./support/scores"
import { test } from "./support/test"

const MIN_SESSION_DURATION_MS = 60_000

test("a new user practises, imports, listens, plays and finds it all after a restart", async ({
  page,
}) => {
  const readStartTimesMs = await recordSourceStartTimes(page)
  const openTab = (name: string) => page.getByRole("tab", { name }).click()

  await test.step("start practice", async () => {
    await page.goto("/?input=accurate")
    await pressButtons(page, "Start")
    await expect(page.getByText("Focus time")).toBeVisible()
  })

  await test.step("import a sample score and listen to it", async () => {
    await importSampleScore(page, "Minuet in G")
    await pressButtons(page, "Listen Once")
    await expect.poll(async () => (await readStartTimesMs()).length).toBeGreaterThan(10)
    await pressButtons(page, "Stop")
  })

  await test.step("play it accurately", async () => {
    await pressButtons(page, "Play")
    await waitForResult(page)
    await expect(page.getByRole("img", { name: "5 of 5 stars" })).toBeVisible()
  })

  await test.step("stop practice after its first minute", async () => {
    await pressButtons(page, "Close")
    await pressButtons(page, "Back")
    await openTab("Practice")
    await page.getByText(/^01:\d\d$/).waitFor({ timeout: MIN_SESSION_DURATION_MS })
    await pressButtons(page, "Stop")
    await expect(page.getByRole("heading", { name: "Practice finished" })).toBeVisible()
  })

  await test.step("restart", async () => {
    await page.goto("/log")
    await expect(page.getByText("1 day", { exact: true })).toBeVisible()
    await expect(page.getByText("100%")).toBeVisible()
    await openTab("Scores")
    await expect(getScoreRow(page, "Minuet in G")).toContainText("Played today")
  })
})
