import { dropRightWhile, dropWhile } from "es-toolkit/array"

import type { TimeSignature } from "@/music/notation/notation"

import { getFlagCount, isRest } from "./chords"
import type { ChordPlan } from "./types"

const TOLERANCE_BEATS = 1e-6

export function isCrossStaff(chords: readonly ChordPlan[]): boolean {
  return chords.some((plan) => plan.staff.indexInSystem !== chords[0].staff.indexInSystem)
}

function isBeamable(plan: ChordPlan): boolean {
  return plan.hasStem && !plan.chord.isHidden && getFlagCount(plan.chord) > 0
}

/**
 * A group lasts until the next "begin" or unbeamed note, as some exporters confuse "continue" and
 * "end". A rest under a beam belongs to its group, so that the beam clears it.
 */
function groupWrittenBeams(chords: readonly ChordPlan[]): ChordPlan[][] {
  const groups: ChordPlan[][] = []
  let group: ChordPlan[] | undefined
  for (const plan of chords) {
    const { chord } = plan
    const state = chord.beams?.[0]
    if (state === "begin" || (state === "continue" && group === undefined)) {
      group = []
      groups.push(group)
    }
    if (isRest(plan)) {
      if (getFlagCount(chord) > 0 && !chord.isHidden && !plan.staff.isTab) group?.push(plan)
    } else if (state === undefined) group = undefined
    else if (isBeamable(plan)) group?.push(plan)
  }
  return groups.map((members) => dropRightWhile(dropWhile(members, isRest), isRest))
}

/** Groups adjacent beamable chords for which `getGroupIndex` is equal. */
function groupAutomatically(
  chords: readonly ChordPlan[],
  getGroupIndex: (plan: ChordPlan) => number
): ChordPlan[][] {
  const groups: ChordPlan[][] = []
  let previous: ChordPlan | undefined
  for (const plan of chords.filter(isBeamable)) {
    const isContinuation =
      previous?.endBeats === plan.offsetBeats &&
      getGroupIndex(previous) === getGroupIndex(plan) &&
      plan.chord.tuplets === undefined
    if (isContinuation) groups[groups.length - 1].push(plan)
    else groups.push([plan])
    previous = plan
  }
  return groups
}

function getBeamGroupBeats({ numerator, denominator }: TimeSignature): number {
  const isCompound = denominator >= 8 && numerator % 3 === 0
  return isCompound ? 12 / denominator : Math.max(1, 4 / denominator)
}

/**
 * Returns the beam groups of one part's measure. Without written beams it is beamed by beat,
 * unless it has lyrics: vocal music traditionally gives each syllable its own flag.
 */
export function planBeams(
  voices: readonly ChordPlan[][],
  time: TimeSignature,
  pickupOffsetBeats: number
): ChordPlan[][] {
  const isWritten = voices.some((voice) => voice.some(({ chord }) => chord.beams ?? chord.lyrics))
  const getBeatIndex = (plan: ChordPlan): number =>
    Math.floor((plan.offsetBeats + pickupOffsetBeats) / getBeamGroupBeats(time) + TOLERANCE_BEATS)
  const groups: ChordPlan[][] = []
  for (const voice of voices) {
    if (voice.length < 2) continue
    const mainChords = voice.filter((plan) => plan.graceOrder === 0)
    const graceChords = voice.filter((plan) => plan.graceOrder !== 0)
    for (const chords of [mainChords, graceChords]) {
      if (chords.length < 2) continue
      groups.push(
        ...(isWritten ? groupWrittenBeams(chords) : groupAutomatically(chords, getBeatIndex))
      )
    }
  }
  const beams = groups.filter((group) => group.length > 1)
  for (const beam of beams) for (const plan of beam) plan.beam = beam
  return beams
}
