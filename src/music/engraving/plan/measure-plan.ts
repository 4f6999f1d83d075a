import type { Direction } from "@/music/notation/direction"
import { toNumber, ZERO, type Fraction } from "@/music/notation/fraction"
import type { PartMeasure, Voice } from "@/music/notation/notation"
import { getFullMeasureBeats } from "@/music/notation/time-signature"

import type { MeasureRange, PartSource, ScoreSource } from "../types"
import { assignAccidentals } from "./accidentals"
import { planBeams } from "./beams"
import { planVoice } from "./chords"
import { planColumns } from "./columns"
import { isSameClef } from "./signatures"
import { getPartMeasure, isTabStaff } from "./staff-geometry"
import { assignStemSides, assignVoiceSides } from "./stems"
import type { MeasurePlan, StaffPlan } from "./types"
import { positionRests, separateVoices } from "./voice-collisions"

function createRestVoice(staffIndex: number, durationBeats: Fraction): Voice {
  const rest = { offsetBeats: ZERO, durationBeats, staffIndex, dotCount: 0, notes: [] }
  return { id: String(staffIndex), chords: [{ ...rest, value: "whole", isMeasureRest: true }] }
}

/** Fret numbers count from the capo, so the part has to say where it is. */
function addCapoWords({ staves, directions = [] }: PartMeasure): Direction[] {
  const capoFret = staves.find((staff) => staff.capoFret)?.capoFret
  const isStated = directions.some((item) => item.kind === "words" && /capo/i.test(item.text))
  if (!capoFret || isStated) return directions
  return [
    ...directions,
    { kind: "words", text: `Capo ${capoFret}`, offsetBeats: ZERO, staffIndex: 0 },
  ]
}

function createStaffPlans(part: PartSource, plan: MeasurePlan): StaffPlan[] {
  const measure = getPartMeasure(part, plan.firstMeasureIndex)
  const { staves, clefChanges } = measure
  const directions =
    plan.firstMeasureIndex === 0 ? addCapoWords(measure) : (measure.directions ?? [])
  const nextStaves = part.measures.at(plan.lastMeasureIndex + 1)?.staves
  return staves.map((staff, staffIndex) => {
    const changes = clefChanges?.filter((change) => change.staffIndex === staffIndex) ?? []
    const nextClef = nextStaves?.at(staffIndex)?.clef
    if (nextClef && !isSameClef(nextClef, changes.at(-1)?.clef ?? staff.clef)) {
      changes.push({ offsetBeats: plan.firstMeasure.durationBeats, staffIndex, clef: nextClef })
    }
    const isTab = isTabStaff(staff)
    return {
      part,
      indexInPart: staffIndex,
      indexInSystem: plan.staves.length + staffIndex,
      staff,
      isTab,
      hasRhythm: !isTab || staves.every(isTabStaff),
      chords: [],
      directions: directions.filter((direction) => direction.staffIndex === staffIndex),
      clefChanges: changes,
    }
  })
}

function addPart(plan: MeasurePlan, part: PartSource): void {
  const staves = createStaffPlans(part, plan)
  plan.staves.push(...staves)
  if (plan.lastMeasureIndex > plan.firstMeasureIndex) return

  const measure = getPartMeasure(part, plan.firstMeasureIndex)
  const writtenVoices =
    measure.voices.length > 0
      ? measure.voices
      : staves.map((staff) => createRestVoice(staff.indexInPart, plan.firstMeasure.durationBeats))
  const voices = writtenVoices.map((voice) => planVoice(voice, staves))
  const fullBeats = toNumber(getFullMeasureBeats(measure.timeSignature))
  const missingBeats = Math.max(0, fullBeats - plan.durationBeats)
  const pickupOffsetBeats = plan.firstMeasureIndex === 0 ? missingBeats : 0
  plan.voices.push(...voices)
  plan.beams.push(...planBeams(voices, measure.timeSignature, pickupOffsetBeats))

  for (const staff of staves) {
    staff.chords.sort(
      (first, second) =>
        first.offsetBeats - second.offsetBeats || first.graceOrder - second.graceOrder
    )
    assignAccidentals(staff)
    assignVoiceSides(staff)
  }
  voices.forEach(assignStemSides)
  for (const staff of staves) {
    for (const chord of staff.chords) if (chord.stemOwner) chord.stemSide = chord.stemOwner.stemSide
    positionRests(staff)
    separateVoices(staff)
  }
}

/** Plans one measure of every part, or a multi-measure rest when `range` holds several. */
export function planMeasure(score: ScoreSource, range: MeasureRange): MeasurePlan {
  const { firstMeasureIndex, lastMeasureIndex } = range
  const firstMeasure = score.measures[firstMeasureIndex]
  const plan: MeasurePlan = {
    firstMeasureIndex,
    lastMeasureIndex,
    firstMeasure,
    lastMeasure: score.measures[lastMeasureIndex],
    durationBeats: toNumber(firstMeasure.durationBeats),
    staves: [],
    voices: [],
    beams: [],
    columns: [],
  }
  for (const part of score.parts) addPart(plan, part)
  plan.columns = planColumns(plan.staves, plan.beams, plan.durationBeats)
  return plan
}

/** Whether both measures can be drawn on the same staff lines. */
export function hasSameStaves(first: MeasurePlan, second: MeasurePlan): boolean {
  return (
    first.staves.length === second.staves.length &&
    first.staves.every(({ part, staff, isTab }, index) => {
      const other = second.staves[index]
      return (
        part === other.part && isTab === other.isTab && staff.lineCount === other.staff.lineCount
      )
    })
  )
}
