import type { Page } from "@playwright/test"

import type { Switches } from "@dev/preview/switches"

export function setSwitches(page: Page, changes: Partial<Switches>) {
  return page.evaluate((switches) => window.preview.setSwitches(switches), changes)
}

export function runAction(page: Page, name: string, value?: string) {
  return page.evaluate((action) => window.preview.runAction(action.name, action.value), {
    name,
    value,
  })
}
