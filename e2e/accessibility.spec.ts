import { AxeBuilder } from "@axe-core/playwright"
import { expect, type Page } from "@playwright/test"

import { visitAllScreens } from "./support/all-screens/visit-all-screens"
import { test } from "./support/ensemble"

/** HeroUI's Switch always sets this attribute. A phone ignores it when it is empty. */
const SWITCH_VALUE_TEXT_PATTERN = /^aria-allowed-attr: .*role="switch" aria-valuetext=""/

async function findSeriousViolations(axe: AxeBuilder) {
  // Legacy mode scans in the page itself instead of opening a second page for each scan.
  const { violations } = await axe.setLegacyMode().analyze()
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`))
    .filter((description) => !SWITCH_VALUE_TEXT_PATTERN.test(description))
}

async function toggleTheme(page: Page) {
  const colorScheme = (await page.locator("html.dark").count()) === 0 ? "dark" : "light"
  await page.emulateMedia({ colorScheme })
  await page.locator(`html.${colorScheme}`).waitFor({ state: "attached" })
}

test.use({ contextOptions: { reducedMotion: "reduce" } })

test("no screen has a serious axe violation in either theme", async ({ page, server }) => {
  test.slow()
  const createAxe = () => new AxeBuilder({ page }).options({ resultTypes: ["violations"] })

  await visitAllScreens(page, {
    languageCode: "en",
    ensembleUrl: server.url,
    visitScreen: async (screenName) => {
      expect.soft(await findSeriousViolations(createAxe()), screenName).toEqual([])

      // The themes differ in colours only, so the other one needs only the contrast rule.
      await toggleTheme(page)
      const contrastAxe = createAxe().withRules("color-contrast")
      expect.soft(await findSeriousViolations(contrastAxe), screenName).toEqual([])
    },
  })
})
