import { expect, type Page } from "@playwright/test"
import { median, range } from "es-toolkit/math"

import { fillJoinForm, hostRoom, importEnsembleScore, joinByCode, test } from "./support/ensemble"

const TRACKED_DISTANCE_PX = 100

interface CursorSample {
  epochMs: number
  distancePx: number
}

/** Records each move of the first system's cursor until it has covered TRACKED_DISTANCE_PX. */
function recordCursor(page: Page) {
  return page
    .getByTestId("staff-cursor")
    .first()
    .evaluate((cursor, trackedDistancePx) => {
      const samples: CursorSample[] = []
      return new Promise<CursorSample[]>((resolve) => {
        const readX = () => new DOMMatrix(cursor.style.transform).e
        const startX = readX()
        new MutationObserver(() => {
          const distancePx = readX() - startX
          samples.push({ epochMs: Date.now(), distancePx })
          if (distancePx > trackedDistancePx) resolve(samples)
        }).observe(cursor, { attributeFilter: ["style"] })
      })
    }, TRACKED_DISTANCE_PX)
}

function findCrossingEpochMs(samples: CursorSample[], distancePx: number) {
  const index = samples.findIndex((sample) => sample.distancePx >= distancePx)
  const [before, after] = samples.slice(index - 1)
  const ratio = (distancePx - before.distancePx) / (after.distancePx - before.distancePx)
  return before.epochMs + ratio * (after.epochMs - before.epochMs)
}

/** Returns the median time between the first and the last cursor to pass a point. */
async function measureCursorSpreadMs(pages: Page[]) {
  const recordings = await Promise.all(pages.map(recordCursor))
  return median(
    range(30, TRACKED_DISTANCE_PX, 5).map((distancePx) => {
      const timesMs = recordings.map((samples) => findCrossingEpochMs(samples, distancePx))
      return Math.max(...timesMs) - Math.min(...timesMs)
    })
  )
}

test("acceptance 10: ensemble", async ({ server, context, page: leader }) => {
  const path = await importEnsembleScore(leader, server.url)
  const typingMember = await context.newPage()
  const scanningMember = await context.newPage()
  const pages = [leader, typingMember, scanningMember]
  for (const page of pages) await page.goto(path)

  const code = await hostRoom(leader, "Conductor")
  await fillJoinForm(typingMember, "Second desk")
  await joinByCode(typingMember, code)
  await fillJoinForm(scanningMember, "Back row")
  await scanningMember.getByRole("button", { name: "Scan QR code" }).click()
  await scanningMember.getByLabel("QR code image").setInputFiles({
    name: "code.png",
    mimeType: "image/png",
    buffer: await leader.getByRole("img", { name: "QR code of the room" }).screenshot(),
  })

  await expect(typingMember.getByText("Waiting for leader")).toBeVisible()
  await expect(scanningMember.getByText("Waiting for leader")).toBeVisible()
  await expect(leader.getByText("3 of 60")).toBeVisible()
  await expect(leader.getByRole("listitem")).toContainText(["Conductor", "Second desk", "Back row"])

  await leader.getByRole("button", { name: "Start at 56 BPM" }).click()

  expect(await measureCursorSpreadMs(pages)).toBeLessThan(50)
})

test("a server that stops closes the room and exits cleanly", async ({ server, page }) => {
  await page.goto(await importEnsembleScore(page, server.url))
  await hostRoom(page, "Conductor")

  expect(await server.stop()).toBe(0)

  await expect(page.getByText("Room closed")).toBeVisible()
})
