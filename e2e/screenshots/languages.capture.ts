import { test } from "../support/ensemble"
import { runTour } from "../support/tour/run-tour"

const OUTPUT_DIRECTORY = "build/screenshots/languages"
const TRANSITION_DURATION_MS = 400

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]

for (const languageCode of ["ar", "de", "th", "zh-Hant"] as const) {
  test.describe(() => {
    test.use({ locale: languageCode })

    test(`every screen in ${languageCode}`, async ({ page, server }) => {
      test.slow()
      await runTour(page, {
        languageCode,
        ensembleUrl: server.url,
        visitScreen: async (screenName) => {
          for (const viewport of VIEWPORTS) {
            await page.setViewportSize(viewport)
            await page.waitForTimeout(TRANSITION_DURATION_MS)
            await page.screenshot({
              path: `${OUTPUT_DIRECTORY}/${languageCode}-${viewport.width}-${screenName}.png`,
            })
          }
        },
      })
    })
  })
}
