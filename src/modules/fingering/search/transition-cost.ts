import type { Candidate, HandFrame } from "../types"

const STRING_CROSSING_COST = 0.2
const SHIFT_COST = 1.8
const SHIFT_SEMITONE_COST = 0.15
/** A scale shifts up onto the first finger, and down from it. Added for each finger beyond it. */
const SCALE_SHIFT_FINGER_COST = 0.8
const LEAP_SHIFT_FINGER_COST = 0.2
const MAX_SCALE_INTERVAL_SEMITONES = 3
/** One finger plays two successive notes at different heights. */
const SLIDE_COST = 1
/** An open string or a rest gives the hand time to move. */
const FREE_HAND_FACTOR = 0.6
/** Opening or closing an extension on one string, unless the hand pivots on the first finger. */
const POSTURE_CHANGE_COST = 1.2
/** The hand forms anew for a chord of this size, so a short move with it is no shift. */
const FULL_CHORD_SIZE = 3
const FULL_CHORD_FREE_SEMITONES = 2

/** Returns the cost of playing `next` after `previous`, which left the hand in `frame`. */
export function getTransitionCost(
  previous: Candidate,
  frame: HandFrame | undefined,
  next: Candidate,
  isAfterRest: boolean
): number {
  const upwardCount = next.minStringIndex - previous.maxStringIndex
  const downwardCount = previous.minStringIndex - next.maxStringIndex
  const crossingCost = STRING_CROSSING_COST * Math.max(0, upwardCount, downwardCount)
  if (frame === undefined || next.frame === undefined) return crossingCost

  const shiftSemitones = Math.abs(next.frame.semitones - frame.semitones)
  if (previous.stops.length >= FULL_CHORD_SIZE || next.stops.length >= FULL_CHORD_SIZE) {
    return (
      crossingCost + SHIFT_SEMITONE_COST * Math.max(0, shiftSemitones - FULL_CHORD_FREE_SEMITONES)
    )
  }

  const shiftCost = shiftSemitones === 0 ? 0 : SHIFT_COST + SHIFT_SEMITONE_COST * shiftSemitones
  if (isAfterRest || previous.frame === undefined)
    return crossingCost + FREE_HAND_FACTOR * shiftCost

  const { finger: previousFinger, semitones: previousSemitones } = previous.leadStop
  const { finger, semitones } = next.leadStop
  const isSlide = finger === previousFinger && semitones !== previousSemitones
  const cost = crossingCost + shiftCost + (isSlide ? SLIDE_COST : 0)
  if (shiftSemitones === 0) {
    const isEasyChange = finger === 1 || previousFinger === 1 || crossingCost > 0
    return frame === next.frame || isEasyChange ? cost : cost + POSTURE_CHANGE_COST
  }
  const upperFinger = next.frame.semitones > frame.semitones ? finger : previousFinger
  if (upperFinger <= 1) return cost
  const intervalSemitones = Math.abs(
    next.leadStop.note.midiPitch - previous.leadStop.note.midiPitch
  )
  const isLeap = intervalSemitones > MAX_SCALE_INTERVAL_SEMITONES
  return cost + (upperFinger - 1) * (isLeap ? LEAP_SHIFT_FINGER_COST : SCALE_SHIFT_FINGER_COST)
}
