import type { Page } from "@playwright/test"

import { buildMusicXml } from "@dev/fixtures/musicxml"
import { type ServerProcess, startServerProcess } from "@dev/testing/server-process"

import { importScoreFile } from "./scores"
import { test as baseTest } from "./test"

const MELODY = [
  "F#5:1 E5:1 D5:1 C#5:1",
  "B4:1 A4:1 B4:1 C#5:1",
  "D5:1 C#5:1 B4:1 A4:1",
  "G4:1 F#4:1 G4:1 E4:1",
]
const MEASURES = Array.from({ length: 10 }, () => MELODY).flat()

/** The parts are equal, so equal positions put each page's cursor at the same point. */
const CANON_XML = buildMusicXml({
  title: "Canon in D",
  tempoBpm: 56,
  parts: ["Violin 1", "Violin 2"].map((name) => ({ name, measures: MEASURES })),
})

/** Gives each test a server of its own on a free port, so a running `npm run dev` is unaffected. */
export const test = baseTest.extend<{ server: ServerProcess }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from it.
  server: async ({}, runTest) => {
    const server = await startServerProcess()
    await runTest(server)
    await server.stop()
  },
})

/** Imports the score and returns the path of its ensemble screen. */
export async function importEnsembleScore(page: Page, serverUrl: string) {
  await page.goto("/scores")
  const scoreId = await importScoreFile(page, "canon.musicxml", CANON_XML)
  return `/score/${scoreId}/ensemble?ensembleUrl=${encodeURIComponent(serverUrl)}`
}

/** Returns the room's code. */
export async function hostRoom(page: Page, nickname: string) {
  await page.getByLabel("Nickname").fill(nickname)
  await page.getByRole("button", { name: "Open a room" }).click()
  const groupedCode = await page.getByText(/^\d{3}\s\d{3}$/).innerText()
  return groupedCode.replace(/\s/, "")
}

export async function fillJoinForm(page: Page, nickname: string) {
  await page.getByRole("tab", { name: "Join" }).click()
  await page.getByLabel("Nickname").fill(nickname)
}

export async function joinByCode(page: Page, code: string) {
  await page.getByLabel("Room code").fill(code)
  await page.getByRole("button", { name: "Join" }).click()
}
