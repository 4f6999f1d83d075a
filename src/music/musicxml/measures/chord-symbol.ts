import { formatPitchClass, STEPS } from "../../notation/pitch"
import { findChild, findChildren, getChildText, parseEnum, type XmlElement } from "../xml"
import { isPrinted } from "./common-attributes"
import { readDirectionPosition } from "./direction"
import { parseAlter } from "./note"
import type { MeasureState } from "./reader-state"

const KIND_SUFFIXES = new Map(
  Object.entries({
    minor: "m",
    augmented: "+",
    diminished: "dim",
    dominant: "7",
    "major-seventh": "maj7",
    "minor-seventh": "m7",
    "diminished-seventh": "dim7",
    "augmented-seventh": "+7",
    "half-diminished": "m7♭5",
    "major-minor": "m(maj7)",
    "major-sixth": "6",
    "minor-sixth": "m6",
    "dominant-ninth": "9",
    "major-ninth": "maj9",
    "minor-ninth": "m9",
    "dominant-11th": "11",
    "major-11th": "maj11",
    "minor-11th": "m11",
    "dominant-13th": "13",
    "major-13th": "maj13",
    "minor-13th": "m13",
    "suspended-second": "sus2",
    "suspended-fourth": "sus4",
    power: "5",
  })
)

export function readHarmony(harmony: XmlElement, state: MeasureState): void {
  const text = formatChordSymbol(harmony)
  if (text === "" || !isPrinted(harmony)) return
  state.directions.push({ ...readDirectionPosition(harmony, state), kind: "chord-symbol", text })
}

function formatChordSymbol(harmony: XmlElement): string {
  const kind = findChild(harmony, "kind")
  if (kind?.text === "none") return kind.attributes.text ?? "N.C."
  const root = formatChordTone(harmony, "root")
  if (root === undefined) return ""
  const suffix = kind?.attributes.text || (KIND_SUFFIXES.get(kind?.text ?? "") ?? "")
  const degrees = findChildren(harmony, "degree").filter(isPrinted).map(formatDegree)
  const bass = formatChordTone(harmony, "bass")
  return (
    root +
    suffix +
    (degrees.length > 0 ? `(${degrees.join(",")})` : "") +
    (bass === undefined ? "" : `/${bass}`)
  )
}

function formatChordTone(harmony: XmlElement, name: "root" | "bass"): string | undefined {
  const element = findChild(harmony, name)
  const step = parseEnum(getChildText(element, `${name}-step`), STEPS)
  return (
    step && formatPitchClass({ step, alter: parseAlter(getChildText(element, `${name}-alter`)) })
  )
}

function formatDegree(degree: XmlElement): string {
  const value = getChildText(degree, "degree-value") ?? ""
  const alter = parseAlter(getChildText(degree, "degree-alter"))
  if (getChildText(degree, "degree-type") === "subtract") return `no${value}`
  if (alter === 0) return `add${value}`
  return `${alter < 0 ? "♭" : "♯"}${value}`
}
