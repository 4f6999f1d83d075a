import { findLanguage, type LanguageCode } from "./languages"

export interface AppLocale {
  languageCode: LanguageCode
  /** The BCP 47 tag for dates and numbers: the language with the user's region, when known. */
  tag: string
}

const LANGUAGE_TAG_PATTERN = /^([a-z]+)(?:-([A-Z][a-z]{3}))?(?:-([A-Z]{2}|\d{3}))?/

/** Close relatives, and the obsolete codes that older Android versions report. */
const LANGUAGE_ALIASES: Partial<Record<string, LanguageCode>> = {
  in: "id",
  iw: "he",
  nn: "nb",
  no: "nb",
  yue: "zh-Hant",
}

const TRADITIONAL_CHINESE_REGIONS = ["HK", "MO", "TW"]

function matchLanguage(language: string, script: string, region: string): LanguageCode | undefined {
  if (language !== "zh") return LANGUAGE_ALIASES[language] ?? findLanguage(language)?.code
  const isTraditional =
    script === "" ? TRADITIONAL_CHINESE_REGIONS.includes(region) : script === "Hant"
  return isTraditional ? "zh-Hant" : "zh-Hans"
}

function matchLocale(deviceTag: string): AppLocale | undefined {
  const [, language = "", script = "", region = ""] = LANGUAGE_TAG_PATTERN.exec(deviceTag) ?? []
  if (language === "pt") {
    const languageCode = region === "" || region === "BR" ? "pt-BR" : "pt-PT"
    return { languageCode, tag: languageCode }
  }
  const languageCode = matchLanguage(language, script, region)
  if (languageCode === undefined) return undefined
  return { languageCode, tag: region === "" ? languageCode : `${languageCode}-${region}` }
}

/** `languageSetting` is a language code; any other value follows `deviceTags`, then English. */
export function resolveLocale(languageSetting: string, deviceTags: readonly string[]): AppLocale {
  const deviceLocales = deviceTags.map(matchLocale).filter((locale) => locale !== undefined)
  const languageCode =
    findLanguage(languageSetting)?.code ?? deviceLocales.at(0)?.languageCode ?? "en"
  const deviceLocale = deviceLocales.find((locale) => locale.languageCode === languageCode)
  return deviceLocale ?? { languageCode, tag: languageCode }
}
