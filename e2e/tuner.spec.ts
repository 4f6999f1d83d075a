import { mkdir, writeFile } from "node:fs/promises"
import path from "node:path"

import { expect } from "@playwright/test"
import { WaveFile } from "wavefile"

import { getChromiumLaunchOptions } from "./support/chromium"
import { getButton, pressButtons } from "./support/controls"
import { test } from "./support/test"

const TONE_PATH = path.resolve("build/test-audio/442-hz.wav")
const SAMPLE_RATE_HZ = 48_000
/** A whole number of periods, so that Chromium loops the file without a discontinuity. */
const TONE_DURATION_SEC = 10

const launchOptions = getChromiumLaunchOptions()

test.use({
  launchOptions: {
    ...launchOptions,
    args: [
      ...(launchOptions.args ?? []),
      "--use-fake-ui-for-media-stream",
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-audio-capture=${TONE_PATH}`,
    ],
  },
})

test.beforeAll(async () => {
  const samples = Int16Array.from(
    { length: TONE_DURATION_SEC * SAMPLE_RATE_HZ },
    (_, frameIndex) => 10_000 * Math.sin((2 * Math.PI * 442 * frameIndex) / SAMPLE_RATE_HZ)
  )
  const wav = new WaveFile()
  wav.fromScratch(1, SAMPLE_RATE_HZ, "16", samples)
  await mkdir(path.dirname(TONE_PATH), { recursive: true })
  await writeFile(TONE_PATH, wav.toBuffer())
})

test("acceptance 9: tuner reference", async ({ page }) => {
  await page.goto("/tuner?input=real")
  await expect(page.getByText(/^Tune down · .\+8 cents$/)).toBeVisible()

  await page.getByRole("button", { name: "440 Hz" }).click()
  await pressButtons(page, "Increase Reference pitch")
  await pressButtons(page, "Increase Reference pitch")
  await pressButtons(page, "Close")

  await expect(page.getByRole("img", { name: "A4" })).toBeVisible()
  await expect(page.getByText(/^In tune · \D*[0-3] cents?$/)).toBeVisible()
  await expect(page.getByText("442.0 Hz")).toBeVisible()
})

test("acceptance 12: microphone denied", async ({ page }) => {
  await page.goto("/?microphone=denied")

  await page.getByRole("tab", { name: "Tuner" }).click()

  await expect(page.getByRole("heading", { name: "Microphone access is off" })).toBeVisible()
  await expect(getButton(page, "Open Settings")).toBeVisible()
})
