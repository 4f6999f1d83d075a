import PolyfilledPluralRules from "intl-pluralrules/plural-rules"

import { changeLocale, i18n } from "../i18n"
import { LANGUAGES } from "../languages"

it("holds only the active language and English", async () => {
  await changeLocale({ languageCode: "de", tag: "de-AT" })

  await changeLocale({ languageCode: "ja", tag: "ja" })

  const loadedCodes = LANGUAGES.map(({ code }) => code).filter((code) =>
    i18n.hasResourceBundle(code, "translation")
  )
  expect(loadedCodes).toEqual(["en", "ja"])
})

it("finds the translations of a tag with a script and a region", async () => {
  await changeLocale({ languageCode: "zh-Hant", tag: "zh-Hant-TW" })

  expect(i18n.t("tabs.metronome")).toBe("節拍器")
})

it.each([
  [1, "1 день"],
  [3, "3 дня"],
  [11, "11 дней"],
  [21, "21 день"],
])("picks the Russian plural form for %d", async (count, expected) => {
  await changeLocale({ languageCode: "ru", tag: "ru" })

  expect(i18n.t("log.days", { count })).toBe(expected)
})

it.each(LANGUAGES)("selects the same $code plural forms with the Hermes polyfill", ({ code }) => {
  const counts = [0, 1, 2, 3, 5, 11, 21, 22, 100, 101]
  const selectForms = (rules: Intl.PluralRules) => counts.map((count) => rules.select(count))

  expect(selectForms(new PolyfilledPluralRules(code))).toEqual(
    selectForms(new Intl.PluralRules(code))
  )
})

it("writes a printed bar number in the locale's digits", async () => {
  await changeLocale({ languageCode: "fa", tag: "fa" })

  expect(i18n.t("staff.bar", { number: "12a" })).toBe("میزان ۱۲a")
})
