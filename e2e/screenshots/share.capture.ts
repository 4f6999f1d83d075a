import { mkdir, writeFile } from "node:fs/promises"

import { captureScreen, SCREENSHOT_DIRECTORY } from "../support/capture-screen"
import { openShareEditor, shareCard } from "../support/share"
import { test } from "../support/test"
import { VIEWPORTS } from "../support/viewports"

const RESULTS = {
  typical: {},
  long: {
    title:
      "Concerto for Two Violins, Strings and Continuo in D minor, BWV 1043: II. Largo ma non tanto",
    composer: "Johann Sebastian Bach, arranged for school orchestra by the music department",
    partName: "Violino concertato secondo",
    rhythmOnly: true,
    accuracy: 100,
    stars: 5,
  },
  japanese: { title: "無伴奏ヴァイオリンのためのパルティータ第二番", accuracy: 32, stars: 1 },
  arabic: { title: "لما بدا يتثنى، موشح أندلسي", composer: undefined, accuracy: 74, stars: 3 },
}

test("share editor", async ({ page }) => {
  await openShareEditor(page)
  await captureScreen(page, "share-classic")

  await page.getByRole("tab", { name: "Colourful" }).click()
  await page.getByRole("switch").click()
  await captureScreen(page, "share-colorful")

  await page.setViewportSize(VIEWPORTS.small)
  await captureScreen(page, "share-small")
})

for (const [name, overrides] of Object.entries(RESULTS)) {
  test(`shared images: ${name}`, async ({ page }) => {
    await mkdir(SCREENSHOT_DIRECTORY, { recursive: true })
    await openShareEditor(page, overrides)
    await writeFile(`${SCREENSHOT_DIRECTORY}/card-classic-${name}.png`, await shareCard(page))
    await page.getByRole("tab", { name: "Colourful" }).click()
    await writeFile(`${SCREENSHOT_DIRECTORY}/card-colorful-${name}.png`, await shareCard(page))
  })
}
