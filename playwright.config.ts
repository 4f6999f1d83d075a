import { defineConfig } from "@playwright/test"

import { getChromiumLaunchOptions } from "./e2e/support/chromium"

const EXPORT_PORT = 8091

// PREVIEW_URL points the tests at a running `npm run dev` instead of the exported preview.
const previewUrl = process.env.PREVIEW_URL

const exportServer = {
  command: `sirv build/preview --single --quiet --host 127.0.0.1 --port ${EXPORT_PORT}`,
  port: EXPORT_PORT,
}

export default defineConfig({
  testDir: "e2e",
  outputDir: "build/test-results",
  reporter: "list",
  // Much of the time passes in real-time playback, so two tests fit on two cores.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  webServer: previewUrl === undefined ? [exportServer] : [],
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: "tests", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "screenshots/*.capture.ts" },
    {
      name: "bench",
      testDir: "bench/preview",
      testMatch: "*.bench.ts",
      workers: 1,
      timeout: 300_000,
      use: { actionTimeout: 120_000 },
    },
  ],
})
