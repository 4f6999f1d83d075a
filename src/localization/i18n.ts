import "intl-pluralrules"
import { createInstance } from "i18next"
import { initReactI18next } from "react-i18next"

import { localizeDigits } from "./digits"
import type { AppLocale } from "./resolve-locale"
import english from "./resources/en.json"
import { TRANSLATION_LOADERS } from "./translation-loaders"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english }
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native renders strings as text, so markup in a title needs no escaping.
  interpolation: { escapeValue: false },
})

i18n.services.formatter?.add("digits", (value, locale = "en") =>
  localizeDigits(String(value), locale)
)

/** Loads the translations of `locale` and unloads all others except English, the fallback. */
export async function changeLocale({ languageCode, tag }: AppLocale): Promise<void> {
  if (i18n.language === tag) return
  for (const loadedCode of Object.keys(i18n.store.data)) {
    if (loadedCode !== "en") i18n.removeResourceBundle(loadedCode, "translation")
  }
  i18n.addResourceBundle(languageCode, "translation", TRANSLATION_LOADERS[languageCode]())
  await i18n.changeLanguage(tag)
}
