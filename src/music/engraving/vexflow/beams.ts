import { partition } from "es-toolkit/array"
import { Beam, type StaveNote } from "vexflow/core"

import { getFlagCount, getOuterHeadY, isRest } from "../plan/chords"
import type { ChordPlan } from "../plan/types"
import { MIDDLE_LINE_Y, STAFF_SPACE, STEM_LENGTH } from "../units"
import type { FormattedNotes } from "./notes"

const MAX_RISE = 1.25 * STAFF_SPACE
const MAX_SLOPE = 0.2

const MAX_STEM_SHORTENING = 7.5
const TREMOLO_STROKE_HEIGHT = 6

function listBeamNotes(group: readonly ChordPlan[], notes: FormattedNotes): StaveNote[] {
  return group.flatMap((plan) => notes.get(plan)?.note ?? [])
}

/** Applies the file's secondary beam breaks and hook directions. */
export function createBeam(group: readonly ChordPlan[], notes: FormattedNotes): Beam {
  const beam = new Beam(listBeamNotes(group, notes))
  const scale = group[0].staff.isTab ? 0.8 : Math.max(...group.map((plan) => plan.scale))
  beam.renderOptions.beamWidth *= scale
  beam.renderOptions.partialBeamLength *= scale
  const breakIndexes: number[] = []
  group.forEach(({ chord: { beams } }, index) => {
    if (beams?.includes("forward hook")) beam.setPartialBeamSideAt(index, "R")
    if (beams?.includes("backward hook")) beam.setPartialBeamSideAt(index, "L")
    if (beams?.[1] === "end") breakIndexes.push(index)
  })
  return beam.breakSecondaryAt(breakIndexes)
}

/** A stem that leaves the staff is shortened, and one from ledger lines reaches its middle line. */
export function adjustStemLength(plan: ChordPlan, note: StaveNote): void {
  const stem = note.checkStem()
  if (plan.staff.isTab) {
    stem.setExtension(plan.chord.value === "half" ? -23 : -MAX_STEM_SHORTENING - 2)
  } else if (isRest(plan)) {
    stem.setExtension(stem.getExtension() - STAFF_SPACE)
  } else if (plan.chord.tremolo) {
    const strokeCount = Math.min(plan.chord.tremolo.strokeCount, 5) + getFlagCount(plan.chord)
    stem.setExtension(stem.getExtension() + Math.max(0, strokeCount - 2.5) * TREMOLO_STROKE_HEIGHT)
  } else if (plan.scale === 1 && !note.hasFlag()) {
    const outwardDistance = (getOuterHeadY(plan, plan.stemSide) - MIDDLE_LINE_Y) * plan.stemSide
    if (outwardDistance < -STEM_LENGTH + STAFF_SPACE) return
    const maxShortening = note.getBeamCount() > 1 ? 2.5 : MAX_STEM_SHORTENING
    const shortening = Math.max(plan.beam ? 2.5 : 0, outwardDistance / 4 + 1.25)
    stem.setExtension(stem.getExtension() - Math.min(shortening, maxShortening))
  }
}

/** A beam follows its outer notes by half their interval, and is level over a concave group. */
function getBeamSlope(notes: readonly StaveNote[]): number {
  const direction = notes[0].getStemDirection()
  const heights = notes.map((note) => Math.max(...note.getYs().map((y) => -y * direction)))
  const firstHeight = heights[0]
  const lastHeight = heights[heights.length - 1]
  if (heights.slice(1, -1).some((height) => height > Math.max(firstHeight, lastHeight))) return 0
  const width = notes[notes.length - 1].getStemX() - notes[0].getStemX()
  const rise = Math.min(Math.abs(lastHeight - firstHeight) / 2, MAX_RISE)
  const steepness = Math.min(rise / Math.max(width, 1), MAX_SLOPE)
  return Math.sign(firstHeight - lastHeight) * direction * steepness
}

/** Ends every stem midway between the heads above the beam and those below it. */
function centreStemTips(beam: Beam, upNotes: StaveNote[], downNotes: StaveNote[]): void {
  const upperY = Math.max(...downNotes.flatMap((note) => note.getYs()))
  const lowerY = Math.min(...upNotes.flatMap((note) => note.getYs()))
  const depth = beam.renderOptions.beamWidth * (1.5 * beam.getBeamCount() - 0.5)
  const tipY = (upperY + lowerY) / 2 - (beam.getStemDirection() * depth) / 2
  for (const note of beam.getNotes()) {
    const stem = note.checkStem()
    const distance = (note.getStemExtents().topY - tipY) * note.getStemDirection()
    stem.setExtension(stem.getExtension() + distance)
  }
}

/** Fixes the slope and the stem lengths. The notes of `group` must have their final positions. */
export function formatBeam(beam: Beam, group: readonly ChordPlan[], notes: FormattedNotes): void {
  const stemmedNotes = listBeamNotes(group, notes).filter((note) => !note.isRest())
  const [upNotes, downNotes] = partition(stemmedNotes, (note) => note.getStemDirection() > 0)
  const isCentred = upNotes.length > 0 && downNotes.length > 0
  if (isCentred) centreStemTips(beam, upNotes, downNotes)
  const slope = isCentred ? 0 : getBeamSlope(stemmedNotes)
  beam.renderOptions.minSlope = slope
  beam.renderOptions.maxSlope = slope
  beam.postFormat()
}
