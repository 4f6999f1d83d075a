import { expect } from "@playwright/test"

import { decodeCard, openShareEditor, shareCard } from "./support/share"
import { test } from "./support/test"
import { VIEWPORTS } from "./support/viewports"

test("acceptance 7: share card", async ({ page }) => {
  await openShareEditor(page)
  const preview = page.getByRole("img", { name: /^Sordino/ })
  await expect(preview).toContainText("2026")

  await page.getByRole("tab", { name: "Colourful" }).click()
  await page.getByRole("switch", { name: "Show date and time" }).click()

  await expect(preview).toContainText("Bravo!")
  await expect(preview).not.toContainText("2026")
  expect(decodeCard(await shareCard(page))).toEqual({
    width: 1080,
    height: 1350,
    qrText: "Sordino\nMinuet in G\nViolin · 96 BPM\n87% ★★★★☆",
  })
})

test("a classic card with long Japanese names decodes from a small screen", async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.small)
  await openShareEditor(page, {
    title: "無伴奏ヴァイオリンのためのパルティータ第二番ニ短調よりシャコンヌ",
    partName: "第一ヴァイオリン独奏",
    rhythmOnly: true,
  })

  const { qrText } = decodeCard(await shareCard(page))

  expect(qrText?.split("\n")).toEqual([
    "Sordino",
    "無伴奏ヴァイオリンのためのパルティータ第…",
    "第一ヴァイオリン… · 96 BPM · Rhythm only",
    "87% ★★★★☆",
    expect.stringContaining("2026"),
  ])
})
