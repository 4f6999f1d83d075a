import { sortBy } from "es-toolkit/array"

import {
  ABOVE,
  BELOW,
  getOuterY,
  MIDDLE_LINE_Y,
  SIDES,
  STAFF_SPACE,
  STEM_LENGTH,
  THIN_LINE_WIDTH,
  getOppositeSide,
  type Side,
} from "../units"
import { getFlagCount, getHeadWidth, getOuterHeadY, isRest } from "./chords"
import { getDisplayedPitchY } from "./heads"
import { getStaffHeight } from "./staff-geometry"
import type { ChordPlan, StaffPlan } from "./types"

const REST_CLEARANCE = 3
const STEM_SEPARATION = 4
const HALF_HEAD_HEIGHT = STAFF_SPACE / 2

function isWholeRest(plan: ChordPlan): boolean {
  return plan.isCentred || plan.chord.value === "whole"
}

/** Returns how far the rest's glyph extends from `restY` towards `side`. */
function getRestReach(rest: ChordPlan, side: Side): number {
  if (isWholeRest(rest)) return side === ABOVE ? 0 : 6
  if (rest.chord.value === "half") return side === ABOVE ? 6 : 0
  const flagCount = getFlagCount(rest.chord)
  if (flagCount === 0) return 15
  return side === ABOVE
    ? 7 + Math.floor((flagCount - 1) / 2) * STAFF_SPACE
    : (1 + Math.floor(flagCount / 2)) * STAFF_SPACE
}

function getRestY(rest: ChordPlan, staff: StaffPlan): number {
  const { voiceSide, chord, offsetBeats, endBeats } = rest
  const centreY = staff.isTab ? getStaffHeight(staff.staff) / 2 : MIDDLE_LINE_Y
  const defaultY = isWholeRest(rest) && staff.staff.lineCount > 1 ? centreY - STAFF_SPACE : centreY
  if (voiceSide === undefined) {
    if (chord.restPosition === undefined || staff.isTab || rest.isCentred) return defaultY
    const writtenY = getDisplayedPitchY(chord.restPosition, staff, offsetBeats)
    return Math.round(writtenY / STAFF_SPACE) * STAFF_SPACE
  }
  const others = staff.chords.filter(
    (other) => other !== rest && other.offsetBeats < endBeats && other.endBeats > offsetBeats
  )
  // Equal rests of all voices coincide, and so read as one.
  const isShared = others.every(
    (other) =>
      isRest(other) &&
      other.offsetBeats === offsetBeats &&
      other.endBeats === endBeats &&
      other.isCentred === rest.isCentred
  )
  if (isShared) return defaultY
  const reach = getRestReach(rest, getOppositeSide(voiceSide)) + REST_CLEARANCE
  let y = defaultY + voiceSide * STAFF_SPACE
  for (const other of others) {
    if (other.offsetBeats > offsetBeats && !rest.isCentred) continue
    const otherReach =
      other.hasStem && other.stemSide === voiceSide ? STEM_LENGTH : HALF_HEAD_HEIGHT
    const edgeY = isRest(other) ? centreY : getOuterHeadY(other, voiceSide) + voiceSide * otherReach
    y = getOuterY(voiceSide, y, edgeY + voiceSide * reach)
  }
  return voiceSide * Math.ceil((voiceSide * y) / STAFF_SPACE) * STAFF_SPACE
}

export function positionRests(staff: StaffPlan): void {
  for (const plan of staff.chords) if (isRest(plan)) plan.restY = getRestY(plan, staff)
}

function getHeadStyle({ chord, scale }: ChordPlan): string {
  const isFilled = chord.value === "quarter" || getFlagCount(chord) > 0
  return [isFilled ? "filled" : chord.value, chord.dotCount, scale].join()
}

function hasAlteredUnison(first: ChordPlan, second: ChordPlan): boolean {
  return first.heads.some(({ y, note }) =>
    second.heads.some((head) => head.y === y && head.note.pitch.alter !== note.pitch.alter)
  )
}

/** Returns how far right of `previous` the simultaneous chord `plan` has to be. */
function getRequiredShift(previous: ChordPlan, plan: ChordPlan): number {
  const headWidth = getHeadWidth(previous)
  const gap = getOuterHeadY(plan, ABOVE) - getOuterHeadY(previous, BELOW)
  const hasStems = previous.hasStem && plan.hasStem
  const isSameSide = previous.stemSide === plan.stemSide
  if (gap >= STAFF_SPACE) {
    // Stems in line read as one chord, which is right only for equal, unflagged values.
    const canMerge = previous.endBeats === plan.endBeats && getFlagCount(plan.chord) === 0
    const isAmbiguous = hasStems && isSameSide && gap < STEM_LENGTH && !canMerge
    return isAmbiguous ? STEM_SEPARATION : 0
  }
  const crossedGap = getOuterHeadY(previous, ABOVE) - getOuterHeadY(plan, BELOW)
  if (crossedGap > STEM_LENGTH + HALF_HEAD_HEIGHT) return 0
  const isDoubling = plan.heads.every(({ y }) => previous.heads.some((head) => head.y === y))
  const canShareHead =
    (previous.hasStem || plan.hasStem) && getHeadStyle(previous) === getHeadStyle(plan)
  if ((gap === 0 || isDoubling) && canShareHead && !hasAlteredUnison(previous, plan)) return 0
  // At the interval of a second, opposite stems line up.
  return gap > 0 && hasStems && !isSameSide ? headWidth - THIN_LINE_WIDTH : headWidth + 2
}

/** Turns the flagged stem of the outermost chord on `side` away from the voices that it would cross. */
function turnStemOutwards(chords: readonly ChordPlan[], side: Side): void {
  const [outer, neighbour] = sortBy(chords, [(plan) => -side * getOuterHeadY(plan, side)])
  const inwardSide = getOppositeSide(side)
  const hasFlag = outer.beam === undefined && getFlagCount(outer.chord) > 0
  const areStemsInward = outer.stemSide === inwardSide && neighbour.stemSide === inwardSide
  const headDistance = (getOuterHeadY(outer, inwardSide) - getOuterHeadY(neighbour, side)) * side
  if (hasFlag && areStemsInward && headDistance < STEM_LENGTH) {
    outer.stemSide = side
    outer.voiceSide = side
  }
}

function separateChords(chords: ChordPlan[]): void {
  for (const side of SIDES) turnStemOutwards(chords, side)
  chords.sort(
    (first, second) => first.stemSide - second.stemSide || first.heads[0].y - second.heads[0].y
  )
  chords.forEach((plan, index) => {
    for (const previous of chords.slice(0, index)) {
      const shift = getRequiredShift(previous, plan)
      if (shift > 0 && plan.shiftX + getHeadWidth(plan) - 2 > previous.shiftX) {
        plan.shiftX = Math.max(plan.shiftX, previous.shiftX + shift)
      }
    }
  })
}

/** Splits `chords`, which are in time order, into those that share a column. */
export function groupSimultaneousChords(chords: readonly ChordPlan[]): ChordPlan[][] {
  const groups: ChordPlan[][] = []
  let previous: ChordPlan | undefined
  for (const plan of chords) {
    if (previous?.offsetBeats === plan.offsetBeats && previous.graceOrder === plan.graceOrder) {
      groups[groups.length - 1].push(plan)
    } else groups.push([plan])
    previous = plan
  }
  return groups
}

/** Sets `shiftX` where the heads of two voices would collide or cross. */
export function separateVoices(staff: StaffPlan): void {
  if (staff.isTab) return
  const chords = staff.chords.filter(
    (plan) =>
      plan.voiceSide !== undefined && plan.heads.some(({ note }) => note.notehead !== "none")
  )
  for (const group of groupSimultaneousChords(chords)) if (group.length > 1) separateChords(group)
}
