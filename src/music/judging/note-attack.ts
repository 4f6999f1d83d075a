import { maxBy } from "es-toolkit/array"
import { inRange } from "es-toolkit/math"

import type { Onset, RecentInput } from "../detection/input-analyzer"
import type { NoteTarget } from "./note-target"
import { isTargetPlayed } from "./pitch-check"
import { GOOD_WINDOW_MS, PERFECT_WINDOW_MS } from "./scoring"

/** An onset at the edge of the window must be 2.5 times as strong to outrank one on time. */
const EDGE_RANK_WEIGHT = 0.4
/** Among onsets this strong, such as a grace note and its note, only the timing decides. */
const MAX_RANKED_STRENGTH = 0.3
/** Bounds the pitch checks, which cost far more than anything else here. */
const MAX_CANDIDATE_COUNT = 2
/** One attack, such as a strum or a consonant and its vowel, can give onsets this far apart. */
const MAX_ATTACK_SPREAD_MS = 80
/** In a fast passage the spread is limited to this share of the time between two notes. */
const MAX_ATTACK_SPREAD_RATIO = 0.4

/** An onset is a noise before the real attack when one this many times as strong follows it. */
const STRONGER_ONSET_RATIO = 2

/** Vibrato gives onsets of one strength throughout a note. A new attack stands out from them. */
const MIN_FLUCTUATION_RATIO = 1.3
const MIN_FLUCTUATION_DISTANCE_MS = 60
const MAX_FLUCTUATION_DISTANCE_MS = 400
const MIN_FLUCTUATION_COUNT = 2

/** Returns the onsets in the window of `target` that neither of its neighbours owns. */
function listCandidates(input: RecentInput, target: NoteTarget, usedOnsetMs: number): Onset[] {
  const { onsetMs, previousOnsetMs, nextOnsetMs } = target
  const earliestMs =
    usedOnsetMs +
    Math.min(MAX_ATTACK_SPREAD_MS, MAX_ATTACK_SPREAD_RATIO * (onsetMs - previousOnsetMs))
  // Otherwise an omitted note in a fast passage takes the next note's onset, and so on to its end.
  const latestMs = target.isNextInterchangeable
    ? Math.max((onsetMs + nextOnsetMs) / 2, nextOnsetMs - PERFECT_WINDOW_MS)
    : Infinity
  return input
    .getOnsets()
    .filter(({ timeMs }) => Math.abs(timeMs - onsetMs) <= GOOD_WINDOW_MS)
    .filter(({ timeMs }) => timeMs > earliestMs && timeMs <= latestMs)
}

function calculateRank({ timeMs, strength }: Onset, expectedMs: number): number {
  const distance = Math.abs(timeMs - expectedMs) / GOOD_WINDOW_MS
  return Math.min(MAX_RANKED_STRENGTH, strength) * (1 - (1 - EDGE_RANK_WEIGHT) * distance)
}

/**
 * Returns when the sound that starts at `onset` ends: after the note's duration, at the next note's
 * attack, or at a stronger onset, which is the real attack if `onset` is a noise before it.
 */
function findNoteEndMs(input: RecentInput, target: NoteTarget, onset: Onset): number {
  const laterOnsets = input
    .getOnsets()
    .filter(({ timeMs, confidence }) => timeMs > onset.timeMs && confidence !== "possible")
  const strongerOnset = laterOnsets.find(
    ({ strength }) => strength > STRONGER_ONSET_RATIO * onset.strength
  )
  const nextAttack = maxBy(
    laterOnsets.filter(({ timeMs }) => Math.abs(timeMs - target.nextOnsetMs) <= GOOD_WINDOW_MS),
    (later) => calculateRank(later, target.nextOnsetMs)
  )
  return Math.min(
    onset.timeMs + target.durationMs,
    nextAttack?.timeMs ?? Infinity,
    strongerOnset?.timeMs ?? Infinity
  )
}

/** Lowers the confidence of an onset that is like two others between the notes around it. */
function discountFluctuation(
  input: RecentInput,
  target: NoteTarget,
  onset: Onset,
  usedOnsetMs: number
): Onset {
  if (onset.confidence !== "probable") return onset
  const similarOnsets = input.getOnsets().filter(({ timeMs, strength, confidence }) => {
    const distanceMs = Math.abs(timeMs - onset.timeMs)
    return (
      confidence !== "certain" &&
      MIN_FLUCTUATION_RATIO * strength > onset.strength &&
      inRange(distanceMs, MIN_FLUCTUATION_DISTANCE_MS, MAX_FLUCTUATION_DISTANCE_MS) &&
      timeMs > usedOnsetMs + MAX_ATTACK_SPREAD_MS &&
      timeMs < target.nextOnsetMs - GOOD_WINDOW_MS
    )
  })
  return similarOnsets.length >= MIN_FLUCTUATION_COUNT
    ? { ...onset, confidence: "possible" }
    : onset
}

/** Finds the time at which `target` was played, after the onset that an earlier note has used. */
export function findAttackTimeMs(
  input: RecentInput,
  target: NoteTarget,
  usedOnsetMs: number
): number | undefined {
  return listCandidates(input, target, usedOnsetMs)
    .sort(
      (first, second) =>
        calculateRank(second, target.onsetMs) - calculateRank(first, target.onsetMs)
    )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((onset) => discountFluctuation(input, target, onset, usedOnsetMs))
    .find((onset) => isTargetPlayed(input, target, onset, findNoteEndMs(input, target, onset)))
    ?.timeMs
}
