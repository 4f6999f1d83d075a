import type { Page } from "@playwright/test"
import { get } from "es-toolkit/compat"
import { escapeRegExp } from "es-toolkit/string"

import type { LanguageCode } from "@/localization/languages"
import { TRANSLATION_LOADERS } from "@/localization/translation-loaders"
import type { Switches } from "@dev/preview/switches"

import { runAction, setSwitches } from "../preview"

type Role = Parameters<Page["getByRole"]>[0]

const PLACEHOLDER_PATTERN = /\{\{.+?\}\}/

/** Operates the app in any language: controls are named by their translation keys. */
export function createDriver(page: Page, languageCode: LanguageCode) {
  const translations = TRANSLATION_LOADERS[languageCode]()

  function getTextPattern(key: string) {
    const text = get(translations, key)
    if (typeof text !== "string") throw new RangeError(`${languageCode} has no key "${key}"`)
    // A right-to-left mark can precede the text.
    return new RegExp(`^\u200f?${text.split(PLACEHOLDER_PATTERN).map(escapeRegExp).join(".+")}`)
  }

  return {
    page,
    press: (key: string, role: Role = "button") =>
      page
        .getByRole(role, { name: getTextPattern(key) })
        .last()
        .click(),
    fillField: (key: string, text: string) =>
      page.getByRole("textbox", { name: getTextPattern(key) }).fill(text),
    waitForText: (key: string) =>
      page.getByText(getTextPattern(key)).filter({ visible: true }).first().waitFor(),
    openLink: (path: string) => page.evaluate((href) => window.preview.openLink(href), path),
    setSwitches: (changes: Partial<Switches>) => setSwitches(page, changes),
    runAction: (name: string) => runAction(page, name),
  }
}

export type Driver = ReturnType<typeof createDriver>
