import type { Page } from "@playwright/test"
import { strToU8, zipSync } from "fflate"

import { createGameResult } from "@dev/fixtures/game-result"
import { buildMusicXml, buildMxl } from "@dev/fixtures/musicxml"

import { captureScreen } from "../support/capture-screen"
import { getScoreRow, importScoreFile, shareFile, swipeScoreRow } from "../support/scores"
import { test } from "../support/test"

function createSpec(title: string, tempoBpm: number, partNames: string[], measureCount = 57) {
  const measures = Array.from({ length: measureCount }, () => "D4:1 E4:1 F#4:1 G4:1")
  return { title, tempoBpm, parts: partNames.map((name) => ({ name, measures })) }
}

const CANON_PARTS = ["Violin 1", "Violin 2", "Violin 3", "Violoncello", "Cembalo"]
const CANON = buildMxl({
  ...createSpec("Canon in D", 56, CANON_PARTS),
  composer: "Johann Pachelbel",
})
const LIBRARY_FILES = {
  "canon.mxl": CANON,
  "hawaii.mxl": buildMxl(createSpec("Hawaiʻi Aloha", 84, ["Ukulele"])),
  "greensleeves.mxl": buildMxl(createSpec("Greensleeves", 96, ["Guitar", "Flute"])),
  "suite.mxl": buildMxl(
    createSpec("Cello Suite No. 1 in G major, BWV 1007, Prélude", 66, ["Cello"])
  ),
  "mo-li-hua.mxl": buildMxl(createSpec("Mo Li Hua", 72, ["Erhu", "Dizi"])),
  "minuet.mxl": buildMxl(createSpec("Minuet in G", 112, ["Violin", "Cello"])),
}

function pressLastButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).last().click()
}

/** Gives the four newest scores a result and a last-played date, one day apart. */
async function addPlayHistory(page: Page) {
  await page.evaluate((result) => {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith("scores/"))
    const scores = keys.map((key) => JSON.parse(localStorage[key]).value)
    scores.sort((left, right) => right.importedAt.localeCompare(left.importedAt))
    scores.forEach((score, index) => {
      const date = new Date(Date.now() - index * 86_400_000).toISOString()
      const value = { ...score, importedAt: date, lastPlayedAt: index < 4 ? date : undefined }
      localStorage[`scores/${score.id}`] = JSON.stringify({ version: 1, value })
    })
    const results = scores
      .slice(0, 4)
      .map(({ id }, index) => ({ ...result, id, scoreId: id, stars: 5 - (index % 3) }))
    localStorage["results/2026-03"] = JSON.stringify({ version: 1, value: results })
  }, createGameResult())
  await page.reload()
}

test("empty library and samples", async ({ page }) => {
  await page.goto("/scores")
  await page.getByText("Import a MusicXML or zip file").waitFor()
  await captureScreen(page, "scores-empty")

  await pressLastButton(page, "Try a sample score")
  await page.getByRole("button", { name: "Minuet in G" }).waitFor()
  await captureScreen(page, "import-samples")
})

test("zip import and library", async ({ page }) => {
  test.slow()
  await page.goto("/scores")
  await shareFile(page, "term.zip", zipSync({ ...LIBRARY_FILES, "gavotte.musicxml": strToU8("?") }))
  await pressLastButton(page, "Select all")
  await captureScreen(page, "import-zip")

  await pressLastButton(page, "Next")
  await page.getByRole("checkbox", { name: "Violin 3" }).uncheck()
  await captureScreen(page, "import-parts")

  await pressLastButton(page, "Instrument for Violin 1")
  await captureScreen(page, "import-instrument")

  await page.getByRole("radio", { name: "Violin" }).click()
  for (let position = 1; position <= 6; position++) {
    await page.getByText(`${position} of 6`).waitFor()
    await pressLastButton(page, /^Save/)
  }
  await getScoreRow(page, "Minuet in G").waitFor()
  await addPlayHistory(page)
  await getScoreRow(page, "Minuet in G").waitFor()
  await captureScreen(page, "scores")

  await swipeScoreRow(page, "Greensleeves")
  await captureScreen(page, "scores-swiped")

  await page.getByRole("searchbox").fill("tuba")
  await captureScreen(page, "scores-no-match")

  await pressLastButton(page, "Clear search")
  await pressLastButton(page, "Options for Minuet in G")
  await captureScreen(page, "scores-menu")

  await pressLastButton(page, "Rename")
  await page.getByRole("textbox", { name: "Title" }).waitFor()
  await captureScreen(page, "scores-rename")

  await pressLastButton(page, "Save")
  await pressLastButton(page, "Options for Minuet in G")
  await pressLastButton(page, "Delete")
  await page.getByText("Delete “Minuet in G”?").waitFor()
  await captureScreen(page, "scores-delete")

  await pressLastButton(page, "Cancel")
  await pressLastButton(page, "Add a score")
  await captureScreen(page, "scores-add")
})

test("import errors and progress", async ({ page }) => {
  await page.goto("/scores")
  await shareFile(page, "Sonata in F.pdf", "%PDF-1.7")
  await page.getByText("This file could not be read as MusicXML").waitFor()
  await captureScreen(page, "import-invalid")

  await shareFile(page, "Complete works.zip", zipSync({ "all.xml": new Uint8Array(53_000_000) }))
  await page.getByText("This file is too large").waitFor()
  await captureScreen(page, "import-too-large")

  await shareFile(
    page,
    "canon.xml",
    buildMusicXml(createSpec("Perpetual Canon", 56, CANON_PARTS, 5000))
  )
  await pressLastButton(page, /^Save/)
  await captureScreen(page, "import-saving")
})

test("stored score states", async ({ page }) => {
  await page.goto("/scores")
  const scoreId = await importScoreFile(page, "canon.mxl", CANON)
  await shareFile(page, "canon.mxl", CANON)
  await page.getByText("Already in your library").waitFor()
  await captureScreen(page, "import-existing")

  await pressLastButton(page, "Parts and instruments")
  await captureScreen(page, "score-parts")

  await page.evaluate(() => void indexedDB.deleteDatabase("sordino-preview"))
  await page.goto(`/score/${scoreId}`)
  await page.getByText("This score could not be opened").waitFor()
  await captureScreen(page, "score-damaged")

  await page.goto("/score/unknown/parts")
  await page.getByText("This score is no longer in your library").waitFor()
  await captureScreen(page, "score-deleted")
})
