import type { Chord, Placement } from "../../notation/chord"
import type { Direction, DirectionPosition, LineContent } from "../../notation/direction"
import type { Fraction } from "../../notation/fraction"
import type {
  ClefChange,
  NavigationMark,
  PartMeasure,
  ScoreMeasure,
  Staff,
  TempoMark,
  TimeSignature,
  Voice,
} from "../../notation/notation"
import type { DocumentPart } from "../document/part-list"
import { findElementContent } from "../document/xml-text"
import { type CachingParser, createCachingParser, type XmlElement } from "../xml"
import type { Cursor } from "./cursor"
import { parseDivisions } from "./duration"
import type { EndingMarks } from "./endings"

export const DEFAULT_TIME_SIGNATURE: TimeSignature = {
  numerator: 4,
  denominator: 4,
  symbol: "hidden",
}

const DEFAULT_STAFF: Staff = {
  clef: { sign: "G", line: 2, octaveChange: 0 },
  key: { fifths: 0 },
  lineCount: 5,
  transposeSemitones: 0,
}

/** What carries over from one measure of a part to the next. */
export interface PartState {
  part: DocumentPart
  partIndex: number
  parseFragment: CachingParser
  divisions: number
  /** Replaced, never mutated, because measures share it. */
  staves: Staff[]
  timeSignature: TimeSignature
  /** The measure opened by a repeat sign that was written on the barline before it. */
  repeatStartMeasureIndex?: number
  measures: PartMeasure[]
  slurEndpoints: (SpanEndpoint & { chord: Chord; placement?: Placement })[]
  lineEndpoints: (SpanEndpoint & { position: DirectionPosition; content: LineContent })[]
}

export interface SpanEndpoint {
  type: "start" | "stop"
  /** A start pairs only with a stop of the same key. */
  key: string
  measureIndex: number
  /** Orders endpoints in time within their measure. */
  sortOffset: number
}

export interface PartTempoMark extends TempoMark {
  /** A `bpm` from <sound> takes precedence over one from a metronome mark at the same offset. */
  isFromSound: boolean
}

/** What one part's measure says about the whole score. */
export interface MeasureMarks
  extends
    EndingMarks,
    Pick<
      ScoreMeasure,
      "barline" | "hasBarlineFermata" | "hasRepeatStart" | "repeatPlayCount" | "rehearsalMark"
    > {
  durationBeats: Fraction
  /** Present only where the metre is stated. */
  timeSignature?: TimeSignature
  tempoMarks: PartTempoMark[]
  navigationMarks: NavigationMark[]
}

/** The measure being read. */
export interface MeasureState {
  partState: PartState
  measureIndex: number
  cursor: Cursor
  marks: MeasureMarks
  startStaves: Staff[]
  voices: Voice[]
  clefChanges: ClefChange[]
  directions: Direction[]
  /** The chord that a following <chord/> note joins. */
  lastChord?: Chord
  tupletElements: Map<Chord, XmlElement[]>
}

export function createPartStates(parts: readonly DocumentPart[]): PartState[] {
  const parseFragment = createCachingParser()
  return parts.map((part, partIndex) => ({
    part,
    partIndex,
    parseFragment,
    divisions: findInitialDivisions(part),
    staves: [DEFAULT_STAFF],
    timeSignature: DEFAULT_TIME_SIGNATURE,
    measures: [],
    slurEndpoints: [],
    lineEndpoints: [],
  }))
}

/** Some exporters state <divisions> only after the first notes that count in them. */
function findInitialDivisions({ measureXmls }: DocumentPart): number {
  const measureXml = measureXmls.find((xml) => xml?.includes("<divisions")) ?? ""
  return parseDivisions(findElementContent(measureXml, "divisions")) ?? 1
}
