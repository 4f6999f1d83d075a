import { ACCIDENTALS, BEAM_STATES, type Chord, CHORD_MARK_KINDS } from "../../notation/chord"
import { addFractions, createFraction, toNumber } from "../../notation/fraction"
import {
  collapseWhitespace,
  findChild,
  findChildren,
  getChildText,
  parseEnum,
  parseInteger,
  type XmlElement,
} from "../xml"
import { isPrinted, readPlacement, readSpanNumber } from "./common-attributes"
import { readDynamics } from "./dynamics"
import type { MeasureState } from "./reader-state"

const STEMS = ["up", "down", "none"] as const
const ENDPOINT_TYPES = ["start", "stop"] as const
const MAX_VERSE_COUNT = 20
/** One for the upper auxiliary note and one for the lower. */
const MAX_ORNAMENT_ACCIDENTAL_COUNT = 2
/** Sorts a grace chord before the main chord that shares its offset. */
const GRACE_SORT_OFFSET = -1e-3
const GRACE_SORT_STEP = 1e-9

/** Reads a child of <note> that describes the whole chord. */
export function readChordChild(element: XmlElement, chord: Chord): void {
  switch (element.name) {
    case "stem":
      chord.stem ??= parseEnum(element.text, STEMS)
      return
    case "beam":
      return readBeam(element, chord)
    case "lyric":
      return readLyric(element, chord)
    case "type":
      if (element.attributes.size === "cue" && chord.notes.length <= 1) chord.isSmall = true
  }
}

/** Reads a child of <notations>. */
export function readChordNotation(element: XmlElement, chord: Chord, state: MeasureState): void {
  switch (element.name) {
    case "slur":
      return readSlur(element, chord, state)
    case "tuplet":
      state.tupletElements.set(chord, [...(state.tupletElements.get(chord) ?? []), element])
      return
    case "dynamics": {
      const position = {
        offsetBeats: chord.offsetBeats,
        staffIndex: chord.staffIndex,
        placement: readPlacement(element),
      }
      return readDynamics(element, position, state)
    }
    case "articulations":
    case "ornaments":
    case "technical":
      for (const child of element.children) readChordNotation(child, chord, state)
      return
    case "tremolo":
      return readTremolo(element, chord)
    case "wavy-line":
      return readTrillLine(element, chord, state)
    case "accidental-mark":
      return readOrnamentAccidental(element, chord)
    default:
      return readMark(element, chord)
  }
}

function readBeam(element: XmlElement, chord: Chord): void {
  const beam = parseEnum(element.text, BEAM_STATES)
  const level = parseInteger(element.attributes.number, 1, 8) ?? 1
  const beams = chord.beams ?? []
  if (beam !== undefined && level === beams.length + 1) chord.beams = [...beams, beam]
}

function readLyric(element: XmlElement, chord: Chord): void {
  const text = findChildren(element, "text")
    .map((syllable) => collapseWhitespace(syllable.text))
    .filter(Boolean)
    .join("‿")
  const lyrics = chord.lyrics ?? []
  if (text === "" || !isPrinted(element) || lyrics.length === MAX_VERSE_COUNT) return
  // Sibelius numbers its verses "part1verse2".
  let verseIndex =
    (parseInteger(element.attributes.number?.match(/\d{1,3}$/)?.[0], 1, MAX_VERSE_COUNT) ?? 1) - 1
  while (lyrics.some((lyric) => lyric.verseIndex === verseIndex)) verseIndex++
  const syllabic = getChildText(element, "syllabic")
  const extend = findChild(element, "extend")
  chord.lyrics = [
    ...lyrics,
    {
      verseIndex,
      text,
      ...((syllabic === "begin" || syllabic === "middle") && { hasHyphen: true }),
      ...(extend !== undefined && extend.attributes.type !== "stop" && { hasExtender: true }),
    },
  ]
}

function readSlur(
  element: XmlElement,
  chord: Chord,
  { partState, measureIndex }: MeasureState
): void {
  const type = parseEnum(element.attributes.type, ENDPOINT_TYPES)
  if (type === undefined) return
  const { slurEndpoints } = partState
  const graceOffset = chord.grace ? GRACE_SORT_OFFSET + GRACE_SORT_STEP * slurEndpoints.length : 0
  slurEndpoints.push({
    type,
    key: String(readSpanNumber(element)),
    measureIndex,
    sortOffset: toNumber(chord.offsetBeats) + graceOffset,
    chord,
    placement: readPlacement(element),
  })
}

/** The line covers the whole duration of the chord on which it stops. */
function readTrillLine(element: XmlElement, chord: Chord, state: MeasureState): void {
  const type = parseEnum(element.attributes.type, ENDPOINT_TYPES)
  if (type === undefined) return
  const offsetBeats =
    type === "start" ? chord.offsetBeats : addFractions(chord.offsetBeats, chord.durationBeats)
  state.partState.lineEndpoints.push({
    type,
    key: `${element.name} ${readSpanNumber(element)}`,
    measureIndex: state.measureIndex,
    sortOffset: toNumber(offsetBeats),
    position: { offsetBeats, staffIndex: chord.staffIndex, placement: readPlacement(element) },
    content: { kind: "trill" },
  })
}

function readOrnamentAccidental(element: XmlElement, chord: Chord): void {
  const accidental = parseEnum(element.text, ACCIDENTALS)
  const accidentals = chord.ornamentAccidentals ?? []
  if (accidental === undefined || accidentals.length === MAX_ORNAMENT_ACCIDENTAL_COUNT) return
  chord.ornamentAccidentals = [...accidentals, { accidental, placement: readPlacement(element) }]
}

function readMark(element: XmlElement, chord: Chord): void {
  const kind = parseEnum(element.name, CHORD_MARK_KINDS)
  if (kind === undefined || chord.marks?.some((mark) => mark.kind === kind)) return
  const placement = element.attributes.type === "inverted" ? "below" : readPlacement(element)
  const isDownward = element.attributes.direction === "down" || undefined
  chord.marks = [...(chord.marks ?? []), { kind, placement, isDownward }]
}

function readTremolo(element: XmlElement, chord: Chord): void {
  if (chord.tremolo !== undefined) return
  const type = parseEnum(element.attributes.type, ENDPOINT_TYPES) ?? "single"
  chord.tremolo = { type, strokeCount: parseInteger(element.text, 1, 8) ?? 3 }
  if (type === "single" || chord.tupletRatio === undefined) return
  // Each note of a two-note tremolo has a time modification of 2:1 that is not a tuplet.
  const ratio = createFraction(chord.tupletRatio.actual, 2 * chord.tupletRatio.normal)
  chord.tupletRatio = ratio.num === ratio.den ? undefined : { actual: ratio.num, normal: ratio.den }
}
