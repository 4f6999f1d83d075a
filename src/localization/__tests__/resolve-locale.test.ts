import { resolveLocale } from "../resolve-locale"

it.each([
  ["de-AT", "de"],
  ["es-419", "es"],
  ["zh-CN", "zh-Hans"],
  ["zh-TW", "zh-Hant"],
  ["zh-HK", "zh-Hant"],
  ["zh-Hans-HK", "zh-Hans"],
  ["zh-Hant-US", "zh-Hant"],
  ["pt", "pt-BR"],
  ["pt-AO", "pt-PT"],
  ["no-NO", "nb"],
  ["iw-IL", "he"],
  ["ar-EG-u-nu-latn", "ar"],
  ["sw-KE", "en"],
])("follows a device set to %s with %s", (deviceTag, expected) => {
  expect(resolveLocale("system", [deviceTag]).languageCode).toBe(expected)
})

it("takes the first device language that the app has", () => {
  expect(resolveLocale("system", ["ca-ES", "es-ES", "en-GB"]).languageCode).toBe("es")
})

it("prefers the chosen language to the device's", () => {
  expect(resolveLocale("ja", ["en-GB"])).toEqual({ languageCode: "ja", tag: "ja" })
})

it("formats for the region that the device gives the language", () => {
  expect(resolveLocale("en", ["de-DE", "en-GB"]).tag).toBe("en-GB")
})
