import type { SlurEndpoint } from "@/music/notation/chord"

import { isCrossStaff } from "../plan/beams"
import { isRest } from "../plan/chords"
import { getPartMeasure } from "../plan/staff-geometry"
import type { ChordPlan } from "../plan/types"
import type { PartSource } from "../types"
import { listDrawnChords } from "./chords"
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
  isHidden?: boolean
}

/** How far back a slur is looked for that has neither end in the system. */
const LOOKBACK_MEASURE_COUNT = 6

function findContinuedSlurs(part: PartSource, measureIndex: number): Map<number, SlurEnds> {
  const slurs = new Map<number, SlurEnds>()
  const startIndex = Math.max(0, measureIndex - LOOKBACK_MEASURE_COUNT)
  for (let index = startIndex; index < measureIndex; index++) {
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

/** An end on a hidden chord moves inwards to the nearest drawn chord of its measure. */
function addSlurEnds(
  frame: SystemFrame,
  voice: readonly ChordPlan[],
  slurs: Map<number, SlurEnds>
): void {
  voice.forEach(({ chord, voiceId }, chordIndex) => {
    chord.slurs?.forEach(({ id, type, placement }) => {
      const slur = slurs.get(id) ?? { voiceId, placement }
      const drawnChord =
        type === "start"
          ? listDrawnChords(frame, voice.slice(chordIndex)).at(0)
          : listDrawnChords(frame, voice.slice(0, chordIndex + 1)).at(-1)
      slur[type === "start" ? "start" : "end"] = drawnChord
      slur.isHidden ||= drawnChord === undefined
      slur.placement ??= placement
      slurs.set(id, slur)
    })
  })
}

function listPartSlurs(frame: SystemFrame, part: PartSource): Slur[] {
  const partChords = frame.staves.flatMap(({ plan, chords }) => (plan.part === part ? chords : []))
  const slurs = findContinuedSlurs(part, frame.measures[0].firstMeasureIndex)
  for (const { plan } of new Set([
    ...frame.measures,
    ...partChords.map((chord) => chord.measure),
  ])) {
    for (const voice of plan.voices) {
      if (voice.at(0)?.staff.part === part) addSlurEnds(frame, voice, slurs)
    }
  }
  return [...slurs.values()].flatMap(({ start, end, voiceId, placement, isHidden }) => {
    const isOfOtherTile = frame.isTile && !(start && frame.measures.includes(start.measure))
    const left = start?.centreX ?? -Infinity
    const right = end?.centreX ?? Infinity
    if (isHidden || isOfOtherTile || right <= left) return []
    const isSpanned = ({ plan, centreX }: DrawnChord): boolean =>
      centreX > left && centreX < right && plan.voiceId === voiceId && !isRest(plan)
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
