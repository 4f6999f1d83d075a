import {
  type Candidate,
  type Finger,
  type HandFrame,
  NO_FINGER,
  type RequestedNote,
  type Stop,
  type StringInstrument,
} from "../types"
import { getChordCost } from "./chord-cost"
import type { FingerOption, FingerOptionLookup } from "./finger-options"
import {
  IGNORED_MARK_COST,
  listStringAssignments,
  type StringAssignment,
} from "./string-assignments"

const MAX_CANDIDATE_COUNT = 12
/** A candidate that costs this much more than the best cannot pay off by saving shifts. */
const MAX_EXTRA_COST = 5
const MAX_CHORD_VOICING_COUNT = 3
/** Favours the voicing of a chord whose highest stop is lowest. */
const VOICING_SEMITONE_COST = 0.1
const OPEN_STRING_OPTIONS: FingerOption[] = [{ finger: NO_FINGER, cost: 0 }]

interface FingerAssignment {
  fingers: Finger[]
  cost: number
}

/** Returns the cheapest choice of one of `options[index]` for each `stops[index]`. */
function assignFingers(
  stops: readonly Stop[],
  options: readonly FingerOption[][],
  isFretted: boolean
): FingerAssignment {
  let best: FingerAssignment = { fingers: [], cost: Infinity }
  const fingers: Finger[] = []

  function assignNextStop(cost: number): void {
    if (fingers.length === stops.length) {
      best = { fingers: fingers.slice(), cost }
      return
    }
    const markedFinger = stops[fingers.length].note.finger
    for (const { finger, cost: fingerCost } of options[fingers.length]) {
      const isMarkIgnored = markedFinger !== undefined && markedFinger !== finger
      const markCost = isMarkIgnored ? IGNORED_MARK_COST : 0
      const nextCost =
        cost + fingerCost + markCost + getChordCost(stops, fingers, finger, isFretted)
      if (nextCost >= best.cost) continue
      fingers.push(finger)
      assignNextStop(nextCost)
      fingers.pop()
    }
  }
  assignNextStop(0)
  return best
}

/** Returns the best candidate in each frame that reaches every stop of the assignment. */
function listAssignmentCandidates(
  { stops, markCost, maxSemitones, minStringIndex, maxStringIndex }: StringAssignment,
  getFingerOptions: FingerOptionLookup,
  isFretted: boolean
): Candidate[] {
  const stopOptions = stops.map((stop) => (stop.semitones > 0 ? getFingerOptions(stop) : undefined))
  const leadIndex = Math.max(
    0,
    stops.findLastIndex((stop) => stop.semitones > 0)
  )
  const voicingCost = stops.length > 1 ? VOICING_SEMITONE_COST * maxSemitones : 0
  const frames: Iterable<HandFrame | undefined> = stopOptions[leadIndex]?.keys() ?? [undefined]
  const candidates: Candidate[] = []
  for (const frame of frames) {
    const options = stopOptions.map((byFrame) =>
      byFrame && frame ? byFrame.get(frame) : OPEN_STRING_OPTIONS
    )
    if (!options.every((option) => option !== undefined)) continue
    const { fingers, cost } = assignFingers(stops, options, isFretted)
    if (cost === Infinity) continue
    const fingeredStops = stops.map(({ note, stringIndex, semitones }, index) => ({
      note,
      stringIndex,
      semitones,
      finger: fingers[index],
    }))
    candidates.push({
      stops: fingeredStops,
      frame,
      leadStop: fingeredStops[leadIndex],
      minStringIndex,
      maxStringIndex,
      cost: cost + markCost + voicingCost + (frame?.cost ?? 0),
    })
  }
  return candidates
}

/** Returns the cheapest ways to play `notes` together, or none when they cannot be played. */
export function listCandidates(
  instrument: StringInstrument,
  notes: readonly RequestedNote[],
  getFingerOptions: FingerOptionLookup
): Candidate[] {
  const candidates: Candidate[] = []
  let minCost = Infinity
  let voicingCount = 0
  for (const assignment of listStringAssignments(instrument, notes)) {
    if (assignment.markCost > minCost) break
    const additions = listAssignmentCandidates(assignment, getFingerOptions, instrument.isFretted)
    const cost = Math.min(...additions.map((candidate) => candidate.cost))
    candidates.push(...additions)
    minCost = Math.min(minCost, cost)
    if (cost < IGNORED_MARK_COST) voicingCount++
    if (notes.length > 1 && voicingCount === MAX_CHORD_VOICING_COUNT) break
  }
  return candidates
    .filter(({ cost }) => cost <= minCost + MAX_EXTRA_COST)
    .sort((left, right) => left.cost - right.cost)
    .slice(0, MAX_CANDIDATE_COUNT)
}
