import { visitAllScreens } from "../support/all-screens/visit-all-screens"
import { saveScreenshot } from "../support/capture-screen"
import { test } from "../support/ensemble"
import { VIEWPORTS } from "../support/viewports"

const CAPTURED_VIEWPORTS = [VIEWPORTS.small, VIEWPORTS.portrait]

for (const languageCode of ["ar", "de", "th", "zh-Hant"] as const) {
  test.describe(() => {
    test.use({ locale: languageCode })

    test(`every screen in ${languageCode}`, async ({ page, server }) => {
      test.slow()
      await visitAllScreens(page, {
        languageCode,
        ensembleUrl: server.url,
        visitScreen: async (screenName) => {
          for (const viewport of CAPTURED_VIEWPORTS) {
            await page.setViewportSize(viewport)
            await saveScreenshot(page, `languages/${languageCode}-${viewport.width}-${screenName}`)
          }
        },
      })
    })
  })
}
