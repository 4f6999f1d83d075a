import { flattenObject } from "es-toolkit/object"

import { type LanguageCode, LANGUAGES } from "../languages"
import { TRANSLATION_LOADERS } from "../translation-loaders"

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/
/** Arabic and Hebrew spell these counts out as words. */
const SPELLED_COUNT_KEY_PATTERN = /^(ar|he):.*_(zero|one|two)$/
/** iOS is not offered in Persian, so the pictures of Shortcuts show its English labels. */
const ENGLISH_SYSTEM_LABEL_KEY_PATTERN = /^fa:focusSetup\.labels\./

function loadStrings(code: LanguageCode): Record<string, string> {
  return flattenObject(TRANSLATION_LOADERS[code]())
}

const englishStrings = loadStrings("en")

function getEnglishString(key: string) {
  return englishStrings[key.replace(PLURAL_SUFFIX_PATTERN, "_other")]
}

function listPlaceholders(text: string) {
  return [...text.matchAll(/{{.*?}}/g)].map(([placeholder]) => placeholder).sort()
}

it("has 36 languages", () => {
  expect(new Set(LANGUAGES.map(({ code }) => code)).size).toBe(36)
})

describe.each(LANGUAGES.filter(({ code }) => code !== "en"))("$code", ({ code }) => {
  const entries = Object.entries(loadStrings(code))

  it("has exactly the English keys, with each of its own plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions()
    const expectedKeys = Object.keys(englishStrings).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
    )

    expect(new Set(entries.map(([key]) => key))).toEqual(new Set(expectedKeys))
  })

  it("keeps every placeholder", () => {
    const changedEntries = entries.filter(([key, text]) => {
      const isRequired = (placeholder: string) =>
        !(SPELLED_COUNT_KEY_PATTERN.test(`${code}:${key}`) && placeholder === "{{count, number}}")
      const expected = listPlaceholders(getEnglishString(key)).filter(isRequired)
      return listPlaceholders(text).filter(isRequired).join() !== expected.join()
    })

    expect(changedEntries).toEqual([])
  })

  it("closes every bold tag", () => {
    const unbalancedEntries = entries.filter(
      ([, text]) => text.split("<b>").length !== text.split("</b>").length
    )

    expect(unbalancedEntries).toEqual([])
  })

  it("has no empty string", () => {
    expect(entries.filter(([, text]) => text === "")).toEqual([])
  })

  it("leaves no sentence in English", () => {
    const englishSentences = entries
      .filter(([key]) => !ENGLISH_SYSTEM_LABEL_KEY_PATTERN.test(`${code}:${key}`))
      .filter(([key, text]) => text === getEnglishString(key) && /\w+ \w+ \w+/.test(text))

    expect(englishSentences).toEqual([])
  })

  it("shares under 15% of its strings, such as names and units, with English", () => {
    const sharedEntries = entries.filter(([key, text]) => text === getEnglishString(key))

    expect(sharedEntries.length / entries.length).toBeLessThan(0.15)
  })
})
