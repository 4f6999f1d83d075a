import "intl-pluralrules"
import { createInstance } from "i18next"
import { initReactI18next } from "react-i18next"

import english from "./resources/en.json"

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
