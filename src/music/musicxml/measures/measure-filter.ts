import type { Fraction } from "../../notation/fraction"
import type { PartState } from "./reader-state"

// These tests on raw text only choose which measures to parse, and err towards parsing. What a
// measure means is decided by readMeasure alone.

const TEMPO_PATTERN = /<(?:divisions|metronome|sound\s[^<>]*tempo)/
const SCORE_MARK_PATTERN =
  /<(?:divisions|time[\s>]|barline|segno|coda|rehearsal|metronome|words|sound\s[^<>]*(?:tempo|capo|segno|coda|fine|repeat))/
const TIMING_PATTERN = /<(?:duration[^<]*|chord|backup|grace|figured-bass)/g

export function canSetTempo({ part }: PartState, measureIndex: number): boolean {
  const xml = part.measureXmls[measureIndex] ?? ""
  return TEMPO_PATTERN.test(xml)
}

/** Whether the measure can hold a score-wide mark, or a length other than `knownBeats`. */
export function canAffectScore(
  state: PartState,
  measureIndex: number,
  knownBeats: Fraction
): boolean {
  const xml = state.part.measureXmls[measureIndex] ?? ""
  return (
    state.repeatStartMeasureIndex === measureIndex ||
    SCORE_MARK_PATTERN.test(xml) ||
    sumDivisions(xml) !== (knownBeats.num * state.divisions) / knownBeats.den
  )
}

/** Returns the length of the measure in divisions, or undefined when only a parse can tell. */
function sumDivisions(xml: string): number | undefined {
  let positionDivisions = 0
  let lengthDivisions = 0
  let previousToken = ""
  // The next <duration> moves forwards, backwards after <backup>, or not at all after <chord/>.
  let durationSign = 1
  for (const token of xml.match(TIMING_PATTERN) ?? []) {
    if (token === "<figured-bass") return undefined
    if (token === "<backup") durationSign = -1
    // A grace note has no <duration> for its <chord/> to cancel.
    if (token === "<chord" && previousToken !== "<grace") durationSign = 0
    if (token.startsWith("<duration")) {
      const durationDivisions = Number(token.slice("<duration>".length))
      positionDivisions = Math.max(0, positionDivisions + durationSign * durationDivisions)
      lengthDivisions = Math.max(lengthDivisions, positionDivisions)
      durationSign = 1
    }
    previousToken = token
  }
  return lengthDivisions
}
