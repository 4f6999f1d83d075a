import { maxBy } from "es-toolkit/array"

import type { Onset, RecentInput } from "../detection/input-analyzer"
import type { NoteTarget } from "./note-target"
import { isTargetPlayed } from "./pitch-check"
import { GOOD_WINDOW_MS, PERFECT_WINDOW_MS } from "./scoring"

/** An onset at the edge of the window must be 2.5 times as strong to outrank one on time. */
const EDGE_RANK_WEIGHT = 0.4
/** Bounds the pitch checks, which cost far more than anything else here. */
const MAX_CANDIDATE_COUNT = 2
/** One attack, such as a strum or a consonant and its vowel, can give onsets this far apart. */
const MAX_ATTACK_SPREAD_MS = 80
const SPREAD_RATIO = 0.4

/** Returns the onsets in the window of `target` that neither of its neighbours owns. */
function listCandidates(input: RecentInput, target: NoteTarget, usedOnsetMs: number): Onset[] {
  const { onsetMs, previousOnsetMs, nextOnsetMs } = target
  const earliestMs =
    usedOnsetMs + Math.min(MAX_ATTACK_SPREAD_MS, SPREAD_RATIO * (onsetMs - previousOnsetMs))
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
  return strength * (1 - (1 - EDGE_RANK_WEIGHT) * distance)
}

/** Returns when the note played at `onset` ends: after its duration, or at the next note's attack. */
function findNoteEndMs(input: RecentInput, target: NoteTarget, onset: Onset): number {
  const laterOnsets = input
    .getOnsets()
    .filter(({ timeMs, confidence }) => timeMs > onset.timeMs && confidence !== "possible")
    .filter(({ timeMs }) => Math.abs(timeMs - target.nextOnsetMs) <= GOOD_WINDOW_MS)
  const nextAttack = maxBy(laterOnsets, (later) => calculateRank(later, target.nextOnsetMs))
  return Math.min(onset.timeMs + target.durationMs, nextAttack?.timeMs ?? Infinity)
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
    .find((onset) => isTargetPlayed(input, target, onset, findNoteEndMs(input, target, onset)))
    ?.timeMs
}
