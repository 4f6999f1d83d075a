import { expect } from "@playwright/test"

import { getButton, pressButtons } from "./support/controls"
import { test } from "./support/test"

test("acceptance 8: tap tempo", async ({ page }) => {
  await page.clock.install({ time: new Date("2026-03-11T18:00:00") })
  await page.goto("/metronome")
  await getButton(page, "Tap").waitFor()
  // On a paused clock the intervals are exact, however long a click takes.
  await page.clock.pauseAt(new Date("2026-03-11T19:00:00"))

  for (let tapIndex = 0; tapIndex < 5; tapIndex++) {
    await pressButtons(page, "Tap")
    await page.clock.runFor(500)
  }

  await expect(page.getByRole("slider", { name: "Tempo" })).toHaveText("BPM120Allegro")
})

test("the dial turns by the dragged angle, wherever it is touched", async ({ page }) => {
  await page.goto("/metronome")
  await pressButtons(page, "Start")
  const dial = page.getByRole("slider", { name: "Tempo" })
  const { x, y, width } = await dial.evaluate((element) => element.getBoundingClientRect())
  const center = { x: Math.round(x + width / 2), y: Math.round(y + width / 2) }

  await page.mouse.move(center.x, center.y - 130)
  await page.mouse.down()
  await expect(dial).toHaveAttribute("aria-valuenow", "100")
  await page.mouse.move(center.x + 130, center.y, { steps: 20 })
  await page.mouse.up()

  await expect(dial).toHaveAttribute("aria-valuenow", "190")
})
