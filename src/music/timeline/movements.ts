import type { ScoreMeasure } from "../notation/notation"
import { findJumpMark } from "./navigation-marks"

/**
 * Whether a movement starts at `measureIndex`. MusicXML has no mark for that, but the measure
 * numbers start again, from 1 or from a pickup, after a closing barline or a jump.
 */
export function isMovementStart(measures: readonly ScoreMeasure[], measureIndex: number): boolean {
  if (measureIndex === 0) return true
  const previous = measures[measureIndex - 1]
  const isClosed =
    previous.barline === "light-heavy" ||
    previous.repeatPlayCount !== undefined ||
    findJumpMark(previous) !== undefined
  const hasFirstNumber =
    measures[measureIndex].number === "1" || measures.at(measureIndex + 1)?.number === "1"
  return isClosed && hasFirstNumber && previous.number !== "0" && previous.number !== "1"
}
