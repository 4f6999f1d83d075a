import { round } from "es-toolkit/math"

import { toNumber } from "../../notation/fraction"
import type { TempoMark } from "../../notation/notation"
import { getNoteValueBeats, NOTE_VALUES } from "../../notation/note-value"
import {
  collapseWhitespace,
  findChildren,
  getChildText,
  parseEnum,
  parseNumber,
  type XmlElement,
} from "../xml"
import { isPrinted } from "./common-attributes"
import { MAX_DOT_COUNT } from "./duration"
import type { PartTempoMark } from "./reader-state"

const MIN_BPM = 1
const MAX_BPM = 2000
/** Words that every player needs, although the file has them in its top part only. */
const TEMPO_WORDS_PATTERN =
  /^((molto|poco|un poco|più|piu|meno) )?(a tempo|tempo|adagi|allegr|andant|grave|larg[oh]|lento|moderato|prest[oi]|vivace|vivo|mosso|accel|rall|rit\b|ritard|riten)/i

/**
 * Reads the tempo of one direction. <sound> takes precedence over the printed metronome mark.
 * With `isHeading`, `text` counts as tempo words in any language.
 */
export function readTempoMark(
  elements: readonly XmlElement[],
  sound: XmlElement | undefined,
  text: string,
  isHeading: boolean
): Omit<PartTempoMark, "offsetBeats"> | undefined {
  const metronomeElement = elements.find(({ name }) => name === "metronome")
  const metronome = metronomeElement && readMetronome(metronomeElement)
  const soundBpm = normalizeBpm(parseDecimal(sound?.attributes.tempo))
  const bpm = soundBpm ?? normalizeBpm(metronome && getMetronomeBpm(metronome))
  const hasTempoWords = (isHeading && text !== "") || TEMPO_WORDS_PATTERN.test(text)
  if (bpm === undefined && metronome === undefined && !hasTempoWords) return undefined
  return {
    bpm,
    isFromSound: soundBpm !== undefined,
    text: text || undefined,
    metronome: metronomeElement && isPrinted(metronomeElement) ? metronome : undefined,
  }
}

function readMetronome(element: XmlElement): TempoMark["metronome"] {
  const value = parseEnum(getChildText(element, "beat-unit"), NOTE_VALUES)
  const perMinute = collapseWhitespace(getChildText(element, "per-minute"))
  if (value === undefined || perMinute === "") return undefined
  return {
    value,
    dotCount: Math.min(findChildren(element, "beat-unit-dot").length, MAX_DOT_COUNT),
    perMinute,
  }
}

/** A mark such as "c. 60" or "60-66" counts as its first number. */
function getMetronomeBpm({
  value,
  dotCount,
  perMinute,
}: NonNullable<TempoMark["metronome"]>): number {
  const unitsPerMinute = parseDecimal(/\d+([.,]\d+)?/.exec(perMinute)?.[0]) ?? 0
  return unitsPerMinute * toNumber(getNoteValueBeats(value, dotCount))
}

/** Exporters that format numbers in the user's locale write a decimal comma. */
function parseDecimal(text: string | undefined): number | undefined {
  return parseNumber(text?.replace(",", "."))
}

/** Keeps two decimals: some exporters store tempo per second, and write 92 as 91.9998. */
function normalizeBpm(bpm: number | undefined): number | undefined {
  return bpm !== undefined && bpm >= MIN_BPM && bpm <= MAX_BPM ? round(bpm, 2) : undefined
}
