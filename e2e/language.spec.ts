import { expect, type Page } from "@playwright/test"

import { pressButtons } from "./support/controls"
import { startPractice } from "./support/practice"
import { test } from "./support/test"

const ARABIC = {
  back: "رجوع",
  practiceTab: "التمرين",
  logTab: "السجل",
}

async function getTabX(page: Page, name: string) {
  return (await page.getByRole("tab", { name }).boundingBox())!.x
}

test("choosing Arabic mirrors the layout and keeps the practice session running", async ({
  page,
}) => {
  await page.clock.install({ time: new Date("2026-03-11T18:00:00") })
  await page.goto("/")
  await startPractice(page, 10)
  await pressButtons(page, "Settings")
  await page.getByRole("button", { name: "Language" }).click()

  const reload = page.waitForEvent("load")
  await page.getByRole("radio", { name: "العربية" }).click()
  await reload
  await pressButtons(page, ARABIC.back)

  expect(await getTabX(page, ARABIC.practiceTab)).toBeGreaterThan(
    await getTabX(page, ARABIC.logTab)
  )
  await page.clock.fastForward(5 * 60_000)
  await expect(page.getByRole("timer")).toContainText(/15:\d\d/)
})
