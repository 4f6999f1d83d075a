import { range } from "es-toolkit/math"

import type { Clef, PartMeasure, Staff } from "@/music/notation/notation"
import { STEPS, type Pitch } from "@/music/notation/pitch"

import type { PartSource } from "../types"
import { STAFF_HEIGHT, STAFF_SPACE } from "../units"

export const TAB_LINE_SPACING = 14
export const STEP_HEIGHT = STAFF_SPACE / 2

/** Diatonic steps above C0 of the pitch that each clef marks. */
const CLEF_STEP_NUMBERS = { G: 32, F: 24, C: 28 }
export const TREBLE_TOP_LINE_STEP_NUMBER = 38

export function getPartMeasure(part: PartSource, measureIndex: number): PartMeasure {
  const measure = part.measures.at(measureIndex)
  if (measure === undefined) {
    throw new RangeError(`Part ${part.id} has no measure at measureIndex ${measureIndex}`)
  }
  return measure
}

export function isTabStaff(staff: Staff): boolean {
  return staff.clef.sign === "TAB"
}

/** A standard staff with fewer than five lines is centred in the height of five. */
export function getStaffHeight(staff: Staff): number {
  return isTabStaff(staff) ? Math.max(staff.lineCount - 1, 1) * TAB_LINE_SPACING : STAFF_HEIGHT
}

function getBottomLineY(lineCount: number): number {
  return STAFF_HEIGHT - Math.max(0, Math.floor((5 - lineCount) / 2)) * STAFF_SPACE
}

export function listStaffLineYs(staff: Staff): number[] {
  return range(staff.lineCount).map((lineIndex) =>
    isTabStaff(staff)
      ? lineIndex * TAB_LINE_SPACING
      : getBottomLineY(staff.lineCount) - lineIndex * STAFF_SPACE
  )
}

export function getClefY(clef: Clef, lineCount: number): number {
  return getBottomLineY(lineCount) - (clef.line - 1) * STAFF_SPACE
}

/** A clef without a pitch positions notes as the treble clef does. */
export function getPitchY(pitch: Omit<Pitch, "alter">, clef: Clef, lineCount: number): number {
  const stepNumber = pitch.octave * 7 + STEPS.indexOf(pitch.step)
  if (clef.sign === "G" || clef.sign === "F" || clef.sign === "C") {
    const clefStepNumber = CLEF_STEP_NUMBERS[clef.sign] + 7 * clef.octaveChange
    return getClefY(clef, lineCount) - (stepNumber - clefStepNumber) * STEP_HEIGHT
  }
  const trebleY = (TREBLE_TOP_LINE_STEP_NUMBER - stepNumber) * STEP_HEIGHT
  if (lineCount !== 1) return trebleY + getBottomLineY(lineCount) - STAFF_HEIGHT
  // Exporters write a single line as E4, B4 or F5; the nearest of them is taken as the line.
  const halfHeight = STAFF_HEIGHT / 2
  return halfHeight + trebleY - Math.round(trebleY / halfHeight) * halfHeight
}
