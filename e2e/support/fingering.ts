import type { Page } from "@playwright/test"

import { buildMusicXml } from "@dev/fixtures/musicxml"

import { importScoreFile } from "./scores"

/** Starts the app, imports a score with one part and opens its Fingering screen. */
export async function openFingering(page: Page, partName: string, measures: string[]) {
  await page.goto("/scores")
  await importScoreFile(
    page,
    "score.musicxml",
    buildMusicXml({ parts: [{ name: partName, measures }] })
  )
  await page.getByRole("button", { name: "Fingering" }).click()
  await page.getByRole("heading", { name: "Fingering" }).waitFor()
}

export function getFingeringChart(page: Page) {
  return page.getByRole("group", { name: "Fingering chart" })
}
