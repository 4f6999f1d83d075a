import { STEPS } from "@/music/notation/pitch"

import { changeLocale, i18n } from "../i18n"
import { type LanguageCode, LANGUAGES } from "../languages"
import { formatNoteName, formatNoteWithOctave, getNoteNameParts } from "../note-names"

async function loadTranslator(languageCode: LanguageCode) {
  await changeLocale({ languageCode, tag: languageCode })
  return i18n.t
}

it.each([
  ["en", "C D E F G A B"],
  ["de", "C D E F G A H"],
  ["pl", "C D E F G A H"],
  ["fr", "Do Ré Mi Fa Sol La Si"],
  ["it", "Do Re Mi Fa Sol La Si"],
] as const)("names the natural notes in %s as %s", async (languageCode, expected) => {
  const t = await loadTranslator(languageCode)

  expect(STEPS.map((step) => formatNoteName({ step, alter: 0 }, t)).join(" ")).toBe(expected)
})

it.each([
  ["en", { name: "B", accidental: "♭" }],
  ["de", { name: "B", accidental: "" }],
  ["da", { name: "B", accidental: "♭" }],
  ["fr", { name: "Si", accidental: "♭" }],
] as const)("names B♭ in %s as %j", async (languageCode, expected) => {
  const t = await loadTranslator(languageCode)

  expect(getNoteNameParts({ step: "B", alter: -1 }, t)).toEqual(expected)
})

it.each([
  [-2, "H♭♭"],
  [1, "H♯"],
])("names B with alter %i in German as %s", async (alter, expected) => {
  expect(formatNoteName({ step: "B", alter }, await loadTranslator("de"))).toBe(expected)
})

it("puts the octave after the accidental", async () => {
  const t = await loadTranslator("fr")

  expect(formatNoteWithOctave({ step: "F", alter: 1, octave: 4 }, t)).toBe("Fa♯4")
})

it.each(LANGUAGES)("uses the $code note names in sentences too", async ({ code }) => {
  const t = await loadTranslator(code)

  expect(t("tuner.referencePitchHint")).toContain(`${t("notes.A")}4`)
  expect(t("tuner.noteNameExample", { note: "" })).toContain(t("notes.C"))
  expect(t("tuner.stringSets.highG")).toContain(t("notes.G"))
  expect(t("tuner.stringSets.lowG")).toContain(t("notes.G"))
})
