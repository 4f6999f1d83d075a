import type { Page } from "@playwright/test"

const SCORE_URL_PATTERN = /\/score\/(\w+)/

/** Delivers a file to the open app, as a share from another app does. */
export async function shareFile(page: Page, fileName: string, content: Uint8Array | string) {
  await page.getByRole("heading").first().waitFor()
  await page.evaluate(
    async ({ name, base64 }) => {
      const response = await fetch(`data:application/octet-stream;base64,${base64}`)
      window.preview.shareFiles([new File([await response.blob()], name)])
    },
    { name: fileName, base64: Buffer.from(content).toString("base64") }
  )
}

/** Saves the checked parts, waits for the score to open and returns its id. */
export async function saveParts(page: Page) {
  await page.getByRole("button", { name: /^Save \d+ parts?$/ }).click()
  await page.waitForURL(SCORE_URL_PATTERN)
  return new URL(page.url()).pathname.split("/")[2]
}

/** Shares a score file, keeps all its parts and returns the id of the opened score. */
export async function importScoreFile(page: Page, fileName: string, content: Uint8Array | string) {
  await shareFile(page, fileName, content)
  return saveParts(page)
}

/** Starts on any tab, imports the sample whose title has `title` and returns its id. */
export async function importSampleScore(page: Page, title: string) {
  await page.getByRole("tab", { name: "Scores" }).click()
  const addButton = page.getByRole("button", { name: "Add a score" })
  const sampleButton = page.getByRole("button", { name: "Try a sample score" })
  await addButton.or(sampleButton).waitFor()
  if (await addButton.isVisible()) await addButton.click()
  await sampleButton.click()
  await page.getByRole("button", { name: title }).click()
  return saveParts(page)
}

export function getScoreRow(page: Page, title: string) {
  return page.getByRole("button").filter({ hasText: title })
}

/** Drags the row of a score towards the start of the line, which reveals Delete. */
export async function swipeScoreRow(page: Page, title: string) {
  const box = await getScoreRow(page, title).boundingBox()
  if (box === null) throw new Error(`No visible row has the title "${title}"`)
  const y = box.y + box.height / 2
  await page.mouse.move(box.x + 260, y)
  await page.mouse.down()
  await page.mouse.move(box.x + 100, y, { steps: 8 })
  await page.mouse.up()
}
