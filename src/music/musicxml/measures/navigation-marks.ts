import type { NavigationMark } from "../../notation/notation"
import type { XmlElement } from "../xml"

interface MarkSyntax {
  kind: NavigationMark["kind"]
  soundAttribute: string
  /** Matches words that give the instruction and nothing else. */
  textPattern?: RegExp
}

const MARK_SYNTAXES: readonly MarkSyntax[] = [
  {
    kind: "da-capo",
    soundAttribute: "dacapo",
    textPattern: /^(d\. ?c\.?|da capo|dc(?= al))(,? ?(al|alla|senza|e poi)\b.*)?\.?$/i,
  },
  {
    kind: "dal-segno",
    soundAttribute: "dalsegno",
    textPattern: /^(d\. ?s\.?|dal segno|ds(?= al))(,? ?(al|alla|senza|e poi)\b.*)?\.?$/i,
  },
  { kind: "to-coda", soundAttribute: "tocoda", textPattern: /^(to|al|alla) coda\W*$/i },
  { kind: "fine", soundAttribute: "fine", textPattern: /^\(?fine\.?\)?$/i },
  { kind: "coda", soundAttribute: "coda", textPattern: /^coda\.?$/i },
  { kind: "segno", soundAttribute: "segno" },
]

/**
 * Reads jumps and their targets from <sound>. Many exporters write none, so the printed `text`
 * and then the signs in `elements` stand in for it.
 */
export function readNavigationMarks(
  elements: readonly XmlElement[],
  sound: XmlElement | undefined,
  text: string,
  isAfterMeasureStart: boolean
): NavigationMark[] {
  const soundMarks = sound === undefined ? [] : readSoundMarks(sound, text)
  if (soundMarks.length > 0) return soundMarks

  const textKind =
    text === "" ? undefined : MARK_SYNTAXES.find(({ textPattern }) => textPattern?.test(text))?.kind
  if (textKind !== undefined) return [{ kind: textKind, text }]
  if (elements.some(({ name }) => name === "segno")) return [{ kind: "segno" }]
  if (elements.some(({ name }) => name === "coda"))
    return [{ kind: isAfterMeasureStart ? "to-coda" : "coda" }]
  return []
}

function readSoundMarks(sound: XmlElement, text: string): NavigationMark[] {
  const marks: NavigationMark[] = []
  for (const { kind, soundAttribute } of MARK_SYNTAXES) {
    const label = sound.attributes[soundAttribute]
    if (label === undefined || label === "no") continue
    const hasText = text !== "" && marks.length === 0 && kind !== "segno"
    marks.push({ kind, label, text: hasText ? text : undefined })
  }
  return marks
}
