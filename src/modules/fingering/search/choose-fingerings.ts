import { uniqBy } from "es-toolkit/array"
import { memoize } from "es-toolkit/function"

import { getMidiRange } from "../instruments"
import type {
  Candidate,
  Fingering,
  FingeringRequest,
  HandFrame,
  RequestedNote,
  StringInstrument,
} from "../types"
import { listCandidates } from "./candidates"
import { createFingerOptionLookup } from "./finger-options"
import { getTransitionCost } from "./transition-cost"

const BEAM_WIDTH = 8
/** About one long shift: a path that trails the best by more is unlikely to overtake it. */
const BEAM_MARGIN = 3.5
/** Only this many of the best paths may shift. The others are kept for the frame they are in. */
const SHIFTING_PATH_COUNT = 2

/** The cheapest sequence of candidates that ends with `candidate`, as a linked list. */
interface Path {
  requestIndex: number
  candidate: Candidate
  frame: HandFrame | undefined
  cost: number
  previous: Path | undefined
}

function getNotesKey(notes: readonly RequestedNote[]): string {
  let key = ""
  for (const { midiPitch, pitch, stringNumber, fret, finger } of notes) {
    key += midiPitch + pitch.step
    if ((stringNumber ?? fret ?? finger) !== undefined) key += `(${stringNumber},${fret},${finger})`
  }
  return key
}

/** `paths` must be sorted by cost, and not empty. */
function extendBestPath(
  paths: readonly Path[],
  candidate: Candidate,
  requestIndex: number,
  isAfterRest: boolean
): Path {
  let previous = paths[0]
  let minCost = Infinity
  for (let index = 0; index < paths.length && paths[index].cost < minCost; index++) {
    const path = paths[index]
    if (index >= SHIFTING_PATH_COUNT && path.frame !== candidate.frame) continue
    const cost = path.cost + getTransitionCost(path.candidate, path.frame, candidate, isAfterRest)
    if (cost < minCost) {
      minCost = cost
      previous = path
    }
  }
  return {
    requestIndex,
    candidate,
    frame: candidate.frame,
    cost: minCost + candidate.cost,
    previous,
  }
}

/** Open strings leave the hand where it is, so the best path in each frame continues. */
function extendWithOpenStrings(
  paths: readonly Path[],
  candidate: Candidate,
  requestIndex: number
): Path[] {
  return uniqBy(paths, (path) => path.frame).map((previous) => {
    const { frame } = previous
    const transitionCost = getTransitionCost(previous.candidate, frame, candidate, false)
    const cost = previous.cost + transitionCost + candidate.cost + (frame?.cost ?? 0)
    return { requestIndex, candidate, frame, cost, previous }
  })
}

/** Inserts `path` into the sorted `beam`, unless it is too costly to keep. */
function insertPath(beam: Path[], path: Path): void {
  if (beam.length > 0 && path.cost > beam[0].cost + BEAM_MARGIN) return
  let index = beam.length
  for (; index > 0 && beam[index - 1].cost > path.cost; index--) beam[index] = beam[index - 1]
  beam[index] = path
  if (beam.length > BEAM_WIDTH) beam.pop()
}

/** `paths` and `candidates` must be sorted by cost. */
function extendPaths(
  paths: readonly Path[],
  candidates: readonly Candidate[],
  requestIndex: number,
  isAfterRest: boolean
): Path[] {
  if (paths.length === 0) {
    return candidates.map((candidate) => {
      const { frame, cost } = candidate
      return { requestIndex, candidate, frame, cost, previous: undefined }
    })
  }
  const beam: Path[] = []
  for (const candidate of candidates) {
    if (beam.length > 0 && paths[0].cost + candidate.cost > beam[0].cost + BEAM_MARGIN) break
    if (candidate.frame === undefined) {
      for (const path of extendWithOpenStrings(paths, candidate, requestIndex))
        insertPath(beam, path)
    } else {
      insertPath(beam, extendBestPath(paths, candidate, requestIndex, isAfterRest))
    }
  }
  return beam
}

/** Returns a fingering for each of `requests`, chosen by a beam search over the whole sequence. */
export function chooseFingerings(
  instrument: StringInstrument,
  requests: readonly FingeringRequest[]
): Fingering[] {
  const getFingerOptions = createFingerOptionLookup(instrument)
  const getCandidates = memoize(
    (notes: readonly RequestedNote[]) => listCandidates(instrument, notes, getFingerOptions),
    { getCacheKey: getNotesKey }
  )
  let paths: Path[] = []
  requests.forEach(({ notes, isAfterRest }, requestIndex) => {
    const candidates = getCandidates(notes)
    if (candidates.length > 0) paths = extendPaths(paths, candidates, requestIndex, isAfterRest)
  })

  const chosenPaths = new Map<number, Path>()
  for (let path = paths.at(0); path; path = path.previous) chosenPaths.set(path.requestIndex, path)

  const { min, max } = getMidiRange(instrument)
  return requests.map(({ notes }, requestIndex) => {
    const path = chosenPaths.get(requestIndex)
    if (path) return { status: "playable", notes, stops: path.candidate.stops, frame: path.frame }
    const isInRange = notes.every(({ midiPitch }) => midiPitch >= min && midiPitch <= max)
    return {
      status: isInRange ? "unplayable-chord" : "out-of-range",
      notes,
      stops: [],
      frame: undefined,
    }
  })
}
