import { minBy } from "es-toolkit/array"

import type { SlurEndpoint } from "@/music/notation/chord"

import type { Point } from "../canvas/outline"
import { isCrossStaff } from "../plan/beams"
import { getOuterHeadY, isRest } from "../plan/chords"
import { getPartMeasure } from "../plan/staff-geometry"
import type { PartSource } from "../types"
import { ABOVE, BELOW, convertPlacementToSide, getOuterY, type Side } from "../units"
import { drawCurve, fitCurve } from "./curves"
import type { DrawnChord, SystemFrame } from "./types"

/** The portion of a slur in one system. An undefined end lies in another system. */
export interface Slur {
  start?: DrawnChord
  end?: DrawnChord
  /** The notes of its voice that it spans. Never empty. */
  chords: DrawnChord[]
  placement: SlurEndpoint["placement"]
}

interface SlurEnds extends Omit<Slur, "chords"> {
  voiceId: string
}

/** How far back a slur is looked for that has neither end in the system. */
const LOOKBACK_MEASURE_COUNT = 6
const MAX_SLOPE = 0.55

function findContinuedSlurs(part: PartSource, measureIndex: number): Map<number, SlurEnds> {
  const slurs = new Map<number, SlurEnds>()
  for (
    let index = Math.max(0, measureIndex - LOOKBACK_MEASURE_COUNT);
    index < measureIndex;
    index++
  ) {
    for (const voice of getPartMeasure(part, index).voices) {
      for (const chord of voice.chords) {
        chord.slurs?.forEach(({ id, otherMeasureIndex, placement }) => {
          if (otherMeasureIndex >= measureIndex) slurs.set(id, { voiceId: voice.id, placement })
        })
      }
    }
  }
  return slurs
}

function listPartSlurs(frame: SystemFrame, part: PartSource): Slur[] {
  const partChords = frame.staves.flatMap(({ plan, chords }) => (plan.part === part ? chords : []))
  const slurs = findContinuedSlurs(part, frame.isTile ? 0 : frame.measures[0].firstMeasureIndex)
  for (const chord of partChords) {
    chord.plan.chord.slurs?.forEach(({ id, type, placement }) => {
      const slur = slurs.get(id) ?? { voiceId: chord.plan.voiceId, placement }
      slur[type === "start" ? "start" : "end"] = chord
      slur.placement ??= placement
      slurs.set(id, slur)
    })
  }
  return [...slurs.values()].flatMap(({ start, end, voiceId, placement }) => {
    if (frame.isTile && !(start && frame.measures.includes(start.measure))) return []
    const isSpanned = ({ plan, centreX }: DrawnChord): boolean =>
      plan.voiceId === voiceId &&
      !isRest(plan) &&
      centreX > (start?.centreX ?? -Infinity) &&
      centreX < (end?.centreX ?? Infinity)
    const chords = partChords
      .filter((chord) => chord === start || chord === end || isSpanned(chord))
      .sort((first, second) => first.centreX - second.centreX)
    return chords.length > 0 ? [{ start, end, chords, placement }] : []
  })
}

/** Returns short slurs first, so that longer ones arch over them. */
export function listSlurs(frame: SystemFrame): Slur[] {
  return frame.score.parts
    .flatMap((part) => listPartSlurs(frame, part))
    .sort((first, second) => first.chords.length - second.chords.length)
}

/** Whether the slur's shape depends on the distance between staves. */
export function isCrossStaffSlur({ chords }: Slur): boolean {
  return chords.some(
    ({ canvas, plan }) => canvas !== chords[0].canvas || isCrossStaff(plan.beam ?? [])
  )
}

function getSlurSide({ chords, placement }: Slur): Side {
  const [{ plan }] = chords
  const side = convertPlacementToSide(placement) ?? plan.voiceSide
  if (side !== undefined) return side
  const isGraceStemUp = plan.chord.grace && plan.stemSide === ABOVE && chords.length <= 4
  return isGraceStemUp || chords.every((chord) => chord.plan.stemSide === ABOVE) ? BELOW : ABOVE
}

/** `direction` is 1 where the slur leaves the chord, and -1 where it arrives. */
function getAttachment(chord: DrawnChord, slur: Slur, side: Side, direction: number): Point {
  const { plan, centreX, stemX, stemTipY } = chord
  const markEdge = chord.markEdges[side]
  if (markEdge !== undefined) return { x: centreX + direction, y: markEdge + side * 4.5 }
  const headY = getOuterHeadY(plan, side) + side * (5 * plan.scale + 4.5)
  if (!plan.hasStem || plan.stemSide !== side || plan.staff.isTab) {
    return { x: centreX + direction, y: headY }
  }
  const isBeamInside = plan.beam !== undefined && plan.beam.at(direction > 0 ? -1 : 0) !== plan
  if (isBeamInside) return { x: stemX, y: stemTipY + side * 5.5 }
  const isStemInside = (stemX - centreX) * direction > 0
  const hasMixedStems = slur.chords.some((other) => other.plan.stemSide !== side)
  if (hasMixedStems && !isStemInside) return { x: centreX + 2 * direction, y: headY }
  const hasFlagInside = direction > 0 && chord.right > stemX + 6 && plan.beam === undefined
  if (hasMixedStems && !hasFlagInside) return { x: stemX + 3.5 * direction, y: headY + side * 4 }
  return { x: stemX + 2 * direction, y: stemTipY + side * 3.5 }
}

export function drawSlur(frame: SystemFrame, slur: Slur): void {
  const { start, end, chords } = slur
  const side = getSlurSide(slur)
  const canvases = [...new Set(chords.map((chord) => chord.canvas))]
  const [canvas] = canvases
  const getEdge = (left: number, right: number): number => {
    const x = (left + right) / 2
    const nearest = canvases.length > 1 && minBy(chords, (chord) => Math.abs(chord.centreX - x))
    const source = nearest ? nearest.canvas : canvas
    return source.skyline.getEdge(side, left, right) + source.top - canvas.top
  }
  const [startPoint, endPoint] = [chords[0], chords[chords.length - 1]].map((chord, index) => {
    const { x, y } = getAttachment(chord, slur, side, index === 0 ? 1 : -1)
    return { x, y: y + chord.canvas.top - canvas.top }
  })
  if (start === undefined) {
    startPoint.x = frame.measures[0].contentLeft + 1
    startPoint.y += side * 4
  }
  if (end === undefined) {
    const lastMeasure = frame.isTile ? chords[chords.length - 1].measure : frame.measures.at(-1)
    endPoint.x = (lastMeasure?.contentRight ?? frame.right) - 1
    endPoint.y += side * 4
  }
  const maxRise = Math.max((endPoint.x - startPoint.x) * MAX_SLOPE, 14)
  startPoint.y = getOuterY(side, startPoint.y, endPoint.y - side * maxRise)
  endPoint.y = getOuterY(side, endPoint.y, startPoint.y - side * maxRise)
  drawCurve(canvas, fitCurve(startPoint, endPoint, side, getEdge))
}
