import { expect } from "@playwright/test"
import { strToU8, zipSync } from "fflate"

import { buildMxl } from "@dev/fixtures/musicxml"

import { getButton, pressButtons } from "./support/controls"
import {
  getScoreRow,
  importSampleScore,
  importScoreFile,
  saveParts,
  shareFile,
  swipeScoreRow,
} from "./support/scores"
import { test } from "./support/test"

const DUET = buildMxl({
  title: "Duet",
  parts: [
    { name: "Violin", measures: ["G4:2 A4:2"] },
    { name: "Cello", measures: ["G2:4"] },
  ],
})

test("acceptance 1: first launch", async ({ page }) => {
  await page.goto("/")

  await page.getByRole("tab", { name: "Scores" }).click()

  await expect(page.getByText("Import a MusicXML or zip file")).toBeVisible()
  await expect(getButton(page, "Import")).toBeVisible()
})

test("acceptance 2: selective import", async ({ page }) => {
  await page.goto("/")
  await shareFile(
    page,
    "lesson.zip",
    zipSync({ "week 1/duet.mxl": DUET, "notes.txt": strToU8("Slowly") })
  )

  await page.getByRole("checkbox", { name: "Cello" }).uncheck()
  await saveParts(page)
  await page.goto("/scores")

  await expect(getScoreRow(page, "Duet")).toContainText("Violin")
  await expect(getScoreRow(page, "Duet")).not.toContainText("Cello")

  // A file is recognised by comparing it with the stored original, byte for byte.
  await shareFile(page, "duet.mxl", DUET)
  await expect(page.getByText("Already in your library")).toBeVisible()
})

test("imports a file from the picker", async ({ page }) => {
  await page.goto("/scores")
  const fileChooser = page.waitForEvent("filechooser")

  await pressButtons(page, "Import")
  await (await fileChooser).setFiles({ name: "duet.mxl", mimeType: "", buffer: Buffer.from(DUET) })
  await saveParts(page)

  await expect(page.getByRole("heading", { name: "Duet" })).toBeVisible()
})

test("offers the samples from the + button once the library has a score", async ({ page }) => {
  await page.goto("/scores")
  await importScoreFile(page, "duet.mxl", DUET)
  await page.getByRole("button", { name: "Back" }).click()

  await importSampleScore(page, "Amazing Grace")

  await expect(page.getByRole("heading", { name: "Amazing Grace" })).toBeVisible()
})

test("deletes a score after a swipe and a confirmation", async ({ page }) => {
  await page.goto("/scores")
  await importScoreFile(page, "duet.mxl", DUET)
  await page.goto("/scores")

  await swipeScoreRow(page, "Duet")
  await page.getByText("Delete", { exact: true }).click()
  await page.getByRole("button", { name: "Delete" }).click()

  await expect(page.getByRole("heading", { name: "Import a MusicXML or zip file" })).toBeVisible()
})

test("closes a swiped row when another is swiped", async ({ page }) => {
  await page.goto("/scores")
  await importSampleScore(page, "Minuet in G")
  await page.goto("/scores")
  await importScoreFile(page, "duet.mxl", DUET)
  await page.goto("/scores")
  await swipeScoreRow(page, "Duet")

  await swipeScoreRow(page, "Minuet in G")

  await expect(getScoreRow(page, "Duet")).toBeInViewport({ ratio: 1 })
  await expect(getScoreRow(page, "Minuet in G")).not.toBeInViewport({ ratio: 1 })
})

test("opens the instrument sheet at the current instrument", async ({ page }) => {
  await page.goto("/scores")
  await shareFile(page, "solo.mxl", buildMxl({ parts: [{ name: "Tuba", measures: ["C2:4"] }] }))

  await page.getByRole("button", { name: "Instrument for Tuba" }).click()

  await expect(page.getByRole("radio", { name: "Tuba" })).toBeInViewport()
})

test("shows a new title in the list", async ({ page }) => {
  await page.goto("/scores")
  await importScoreFile(page, "duet.mxl", DUET)
  await page.getByRole("button", { name: "Back" }).click()

  await page.getByRole("button", { name: "Options for Duet" }).click()
  await page.getByRole("button", { name: "Rename" }).click()
  await page.getByRole("textbox", { name: "Title" }).fill("Recital piece")
  await page.getByRole("button", { name: "Save" }).click()

  await expect(getScoreRow(page, "Recital piece")).toBeVisible()
})
