import { expect, type Locator, type Page } from "@playwright/test"

import { pressButtons } from "./support/controls"
import { completeFocusSetup, startPractice } from "./support/practice"
import { test } from "./support/test"

/** Drags along the timer ring. Angles are in degrees, clockwise from 12 o'clock. */
async function dragRing(page: Page, startDegrees: number, endDegrees: number) {
  const box = (await page.getByRole("slider", { name: "Timer" }).boundingBox())!
  const stepCount = 12
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex++) {
    const degrees = startDegrees + ((endDegrees - startDegrees) * stepIndex) / stepCount
    const radians = (degrees * Math.PI) / 180
    await page.mouse.move(
      box.x + box.width * (0.5 + 0.45 * Math.sin(radians)),
      box.y + box.height * (0.5 - 0.45 * Math.cos(radians))
    )
    if (stepIndex === 0) await page.mouse.down()
  }
  await page.mouse.up()
}

function getCellColor(cell: Locator) {
  return cell.evaluate((element) => getComputedStyle(element.children[0]).backgroundColor)
}

function isDoNotDisturbOn(page: Page) {
  return page.evaluate(() => window.preview.getState().isDoNotDisturbOn)
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date("2026-03-11T18:00:00") })
  await page.goto("/")
})

test("acceptance 11: log", async ({ page }) => {
  for (let sessionIndex = 0; sessionIndex < 2; sessionIndex++) {
    await startPractice(page, 10)
    await pressButtons(page, "Stop")
    await pressButtons(page, "Done")
  }

  await page.getByRole("tab", { name: "Log" }).click()

  await expect(page.getByRole("group", { name: "This week: 20 min" })).toBeVisible()
  await expect(page.getByRole("group", { name: "Streak: 1 day" })).toBeVisible()
  const todayCell = page.getByRole("radio", { name: /^Wednesday.*11.*: 20 min$/ })
  expect(await getCellColor(todayCell)).toBe("rgb(147, 197, 253)")
})

test("dragging the ring sets the timer within its range", async ({ page }) => {
  await dragRing(page, 90, 180)
  await expect(page.getByText("120:00")).toBeVisible()

  await dragRing(page, 180, 400)
  await expect(page.getByText("240:00")).toBeVisible()

  await dragRing(page, 360, -40)
  await expect(page.getByText("05:00")).toBeVisible()

  await pressButtons(page, "Increase Timer")
  await expect(page.getByText("10:00")).toBeVisible()
})

test("practice silences the phone until it is stopped from another tab", async ({ page }) => {
  await completeFocusSetup(page)
  await startPractice(page, 2)
  await expect(page.getByText("Do Not Disturb is on")).toBeVisible()
  expect(await isDoNotDisturbOn(page)).toBe(true)

  await page.getByRole("tab", { name: "Log" }).click()
  await pressButtons(page, "Stop practice")

  await expect.poll(() => isDoNotDisturbOn(page)).toBe(false)
})

test("a timer that outlived the app can be counted to its planned end", async ({ page }) => {
  await startPractice(page, 2)
  await page.goto("about:blank")
  await page.clock.setSystemTime(new Date("2026-03-11T21:00:00"))
  await page.goto("/log")

  await pressButtons(page, "Count it")

  await expect(page.getByRole("group", { name: "This week: 1 h 00" })).toBeVisible()
})
