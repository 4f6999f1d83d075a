import { expect } from "@playwright/test"

import { getButton } from "./support/controls"
import { test } from "./support/test"
import { VIEWPORTS } from "./support/viewports"

const WHOLE_ELEMENT = { ratio: 0.99 }

test.use({ viewport: VIEWPORTS.landscape })

for (const path of ["/", "/metronome"]) {
  test(`${path} shows its dial and Start in landscape without scrolling`, async ({ page }) => {
    await page.goto(path)

    await expect(page.getByRole("slider")).toBeInViewport(WHOLE_ELEMENT)
    await expect(getButton(page, "Start")).toBeInViewport(WHOLE_ELEMENT)
  })
}

test("the tuner shows its status and meter in landscape without scrolling", async ({ page }) => {
  await page.goto("/tuner?input=silence")

  await expect(page.getByText(/Play a note|Too quiet/)).toBeInViewport(WHOLE_ELEMENT)
  await expect(page.getByText("How steady your pitch was")).toBeInViewport(WHOLE_ELEMENT)
})
