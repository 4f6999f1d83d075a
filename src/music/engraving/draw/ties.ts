import { convertPitchToMidi } from "@/music/notation/pitch"

import { getHeadWidth } from "../plan/chords"
import type { HeadPlan } from "../plan/types"
import { ABOVE, BELOW, getOppositeSide, STAFF_SPACE, type Side } from "../units"
import { drawCurve, getDefaultCurveHeight } from "./curves"
import type { DrawnChord, SystemFrame } from "./types"

interface TieEnd {
  chord: DrawnChord
  head: HeadPlan
}

const OPEN_TIE_LENGTH = 14
const MAX_TIE_HEIGHT = 10

/** Ties curve away from the other voice, from the middle of their chord, or from the stem. */
function getTieSide({ chord: { plan }, head }: TieEnd): Side {
  if (plan.voiceSide !== undefined) return plan.voiceSide
  const distanceFromMiddle = plan.heads.indexOf(head) - (plan.heads.length - 1) / 2
  if (distanceFromMiddle === 0) return getOppositeSide(plan.stemSide)
  return distanceFromMiddle < 0 ? ABOVE : BELOW
}

/** A tie can end over the head, unless another head or the stem is in the way. */
function isHeadExposed({ chord: { plan }, head }: TieEnd, side: Side, blockingStem: Side): boolean {
  const outerHead = side === ABOVE ? plan.heads[0] : plan.heads.at(-1)
  const isBlocked = plan.hasStem && plan.stemSide === side && side === blockingStem
  return head === outerHead && !isBlocked && !plan.staff.isTab
}

function getHalfHeadWidth({ chord, head }: TieEnd, displacingStem: Side): number {
  const { plan } = chord
  if (head.fretNumber) return head.fretNumber.width / 2
  const isInCluster = plan.heads.some(
    (other) => other !== head && Math.abs(other.y - head.y) < STAFF_SPACE
  )
  return getHeadWidth(plan) * (isInCluster && plan.stemSide === displacingStem ? 1.5 : 0.5)
}

function getStartX(start: TieEnd, side: Side): number {
  const { centreX, right, plan } = start.chord
  const isExposed = isHeadExposed(start, side, ABOVE)
  if (plan.chord.dotCount > 0 && !(isExposed && side === BELOW)) return right + 1.5
  return centreX + getHalfHeadWidth(start, ABOVE) + (isExposed ? -3 : 2)
}

function getEndX(end: TieEnd, side: Side): number {
  const inset = isHeadExposed(end, side, BELOW) ? 3 : -2
  return end.chord.centreX - getHalfHeadWidth(end, BELOW) + inset
}

function drawTie(anchor: TieEnd, side: Side, left: number, right: number): void {
  const isExposed = isHeadExposed(anchor, side, side)
  const y = anchor.head.y + side * (isExposed ? 7 : 3)
  const height = Math.min(0.8 * getDefaultCurveHeight(right - left), MAX_TIE_HEIGHT)
  drawCurve(anchor.chord.canvas, { start: { x: left, y }, end: { x: right, y }, side, height })
}

/** Looks for the same pitch where `start` ends, preferring its own voice. */
function findTieEnd(frame: SystemFrame, { chord, head }: TieEnd): TieEnd | undefined {
  const { plan, measure } = chord
  const isAtBarline = plan.endBeats >= measure.plan.durationBeats
  const measureIndex = measure.firstMeasureIndex + (isAtBarline ? 1 : 0)
  const offsetBeats = isAtBarline ? 0 : plan.endBeats
  const midiPitch = convertPitchToMidi(head.note.pitch)
  let match: TieEnd | undefined
  for (const staff of frame.staves) {
    if (staff.plan.part !== plan.staff.part || staff.plan.isTab !== plan.staff.isTab) continue
    for (const candidate of staff.chords) {
      if (candidate.measure.firstMeasureIndex !== measureIndex) continue
      if (candidate.plan.offsetBeats < offsetBeats || candidate.centreX <= chord.centreX) continue
      const isAdjacent = candidate.plan.offsetBeats === offsetBeats && !candidate.plan.chord.grace
      const endHead = candidate.plan.heads.find(
        ({ note }) =>
          (isAdjacent || note.hasTieStop) && convertPitchToMidi(note.pitch) === midiPitch
      )
      if (endHead === undefined) continue
      const end = { chord: candidate, head: endHead }
      if (isAdjacent && candidate.plan.voiceId === plan.voiceId) return end
      match ??= end
    }
  }
  return match
}

/** Draws the ties of `chords`. A tie across a system break is drawn as two open halves. */
export function drawTies(frame: SystemFrame, chords: readonly DrawnChord[]): void {
  const reachedHeads = new Set<HeadPlan>()
  const stops: TieEnd[] = []
  for (const chord of chords) {
    for (const head of chord.plan.heads) {
      if (head.note.hasTieStop) stops.push({ chord, head })
      if (!head.note.hasTieStart) continue
      const start = { chord, head }
      const side = getTieSide(start)
      const left = getStartX(start, side)
      const end = findTieEnd(frame, start)
      if (end) reachedHeads.add(end.head)
      const isAtBarline = chord.plan.endBeats >= chord.measure.plan.durationBeats
      const openRight = isAtBarline ? chord.measure.contentRight - 1 : left + OPEN_TIE_LENGTH
      drawTie(start, side, left, end ? getEndX(end, side) : openRight)
    }
  }
  for (const stop of stops) {
    const { plan, measure } = stop.chord
    const isDrawnByPreviousTile = frame.isTile && measure === frame.measures[0]
    if (reachedHeads.has(stop.head) || plan.offsetBeats > 0 || isDrawnByPreviousTile) continue
    const side = getTieSide(stop)
    const right = getEndX(stop, side)
    drawTie(stop, side, Math.max(measure.contentLeft + 1, right - OPEN_TIE_LENGTH), right)
  }
}
