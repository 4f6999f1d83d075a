import type { Page } from "@playwright/test"

export function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true })
}

export async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await getButton(page, name).click()
}
