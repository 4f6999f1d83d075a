import type { TupletRatio } from "../../notation/chord"
import {
  compareFractions,
  createFraction,
  type Fraction,
  multiplyFractions,
  toNumber,
  ZERO,
} from "../../notation/fraction"
import { getNoteValueBeats, NOTE_VALUES, type NoteValue } from "../../notation/note-value"
import {
  findChild,
  findChildren,
  getChildNumber,
  getChildText,
  parseEnum,
  parseInteger,
  type XmlElement,
} from "../xml"

export const MAX_DOT_COUNT = 4
export const MAX_TUPLET_NUMBER = 10_000

const MAX_DIVISIONS = 2 ** 31
const MAX_DURATION_BEATS = 1024
/** <duration> and <divisions> can be decimals. */
const DECIMAL_SCALE = 1000
/** Some exporters give a tuplet's whole rounding error to its last note. */
const MAX_RELATIVE_ROUNDING_ERROR = 0.25

interface WrittenValue {
  value: NoteValue
  dotCount: number
}

interface NoteDuration extends WrittenValue {
  exactBeats: Fraction
  statedBeats: Fraction
  tupletRatio?: TupletRatio
}

export function parseDivisions(text: string): number | undefined {
  const divisions = Number(text)
  return divisions >= 1 / DECIMAL_SCALE && divisions <= MAX_DIVISIONS ? divisions : undefined
}

/** Reads a child that counts divisions. Returns undefined when it is missing or absurd. */
export function readBeats(
  parent: XmlElement,
  name: string,
  divisions: number
): Fraction | undefined {
  const divisionCount = getChildNumber(parent, name)
  if (divisionCount === undefined || Math.abs(divisionCount) > MAX_DURATION_BEATS * divisions)
    return undefined
  return createFraction(
    Math.round(divisionCount * DECIMAL_SCALE),
    Math.round(divisions * DECIMAL_SCALE)
  )
}

/** Time comes from <duration>, unless that is missing or is the rounded length of a tuplet note. */
export function readNoteDuration(
  note: XmlElement,
  divisions: number,
  isGrace: boolean
): NoteDuration {
  const tupletRatio = readTupletRatio(findChild(note, "time-modification"))
  const duration = isGrace ? ZERO : readBeats(note, "duration", divisions)
  const statedBeats = duration !== undefined && duration.num >= 0 ? duration : undefined
  const type = parseEnum(getChildText(note, "type"), NOTE_VALUES)
  const { value, dotCount } =
    type === undefined
      ? inferWrittenValue(statedBeats ?? createFraction(1), tupletRatio)
      : { value: type, dotCount: Math.min(findChildren(note, "dot").length, MAX_DOT_COUNT) }
  if (statedBeats !== undefined && (isGrace || tupletRatio === undefined)) {
    return { value, dotCount, exactBeats: statedBeats, statedBeats }
  }

  const scale = createFraction(tupletRatio?.normal ?? 1, tupletRatio?.actual ?? 1)
  const writtenBeats = multiplyFractions(getNoteValueBeats(value, dotCount), scale)
  const isWrittenExact =
    statedBeats === undefined || isRounded(statedBeats, writtenBeats, divisions, scale.den)
  return {
    value,
    dotCount,
    tupletRatio,
    exactBeats: isWrittenExact ? writtenBeats : statedBeats,
    statedBeats: statedBeats ?? writtenBeats,
  }
}

function isRounded(
  statedBeats: Fraction,
  writtenBeats: Fraction,
  divisions: number,
  noteCount: number
): boolean {
  const errorBeats = Math.abs(toNumber(statedBeats) - toNumber(writtenBeats))
  const errorDivisions = errorBeats * divisions
  return (
    errorDivisions < 1 ||
    (errorDivisions < noteCount &&
      errorBeats < MAX_RELATIVE_ROUNDING_ERROR * toNumber(writtenBeats))
  )
}

function readTupletRatio(timeModification: XmlElement | undefined): TupletRatio | undefined {
  if (timeModification === undefined) return undefined
  const actual = parseInteger(getChildText(timeModification, "actual-notes"), 1, MAX_TUPLET_NUMBER)
  const normal = parseInteger(getChildText(timeModification, "normal-notes"), 1, MAX_TUPLET_NUMBER)
  return actual === undefined || normal === undefined || actual === normal
    ? undefined
    : { actual, normal }
}

/** Returns the value, with up to two dots, that is nearest to a note without <type>. */
function inferWrittenValue(beats: Fraction, ratio: TupletRatio | undefined): WrittenValue {
  if (beats.num === 0) return { value: "eighth", dotCount: 0 }
  // The margin of 33/32 keeps a duration that was rounded down from getting a shorter value.
  const limit = multiplyFractions(
    beats,
    createFraction(33 * (ratio?.actual ?? 1), 32 * (ratio?.normal ?? 1))
  )
  const isWithinLimit = (value: NoteValue, dotCount: number): boolean =>
    compareFractions(getNoteValueBeats(value, dotCount), limit) <= 0
  const value = NOTE_VALUES.find((candidate) => isWithinLimit(candidate, 0)) ?? "1024th"
  return { value, dotCount: [2, 1].find((dotCount) => isWithinLimit(value, dotCount)) ?? 0 }
}
