import { sumBy } from "es-toolkit/math"

import { drawMargin } from "./draw/margin"
import { drawMusic } from "./draw/music"
import { createEngravedSystem } from "./draw/output"
import { createStaffFrames, drawSignatures } from "./draw/staves"
import { drawSystemMarks } from "./draw/system-marks"
import type { SystemFrame } from "./draw/types"
import { joinBeamsAcrossBarlines } from "./plan/barline-beams"
import { planMargin } from "./plan/margin"
import { planMeasure } from "./plan/measure-plan"
import { listDrawnMeasures } from "./plan/multi-measure-rests"
import {
  planCourtesySignatures,
  planOpeningSignatures,
  planSignatureChanges,
} from "./plan/signatures"
import { computeGaps, findStretch, MIN_STRETCH, sumGapWidths } from "./spacing/gaps"
import { getFixedWidth, positionMeasures } from "./spacing/position-measures"
import { getSystemMargin, stackStaves } from "./spacing/staff-distances"
import type { EngravedSystem, MeasureRange, ScoreSource } from "./types"
import { ABOVE, BELOW } from "./units"
import { createNotes } from "./vexflow/notes"

/** A final system that would be stretched further keeps FINAL_SYSTEM_STRETCH and ends early. */
const MAX_FINAL_SYSTEM_STRETCH = 2.5
const FINAL_SYSTEM_STRETCH = 1.4

/** Moves the staves down until all ink is inside the system, and returns the system's height. */
function addVerticalMargins({ staves }: SystemFrame): number {
  const canvases = staves.map((staff) => staff.canvas)
  const lastCanvas = canvases[canvases.length - 1]
  const staffBottom = lastCanvas.top + lastCanvas.staffHeight
  const inkTop = Math.min(...canvases.map((canvas) => canvas.top + canvas.getOuterEdge(ABOVE)))
  const inkBottom = Math.max(...canvases.map((canvas) => canvas.top + canvas.getOuterEdge(BELOW)))
  const topMargin = getSystemMargin(-inkTop, staves.length)
  for (const canvas of canvases) canvas.top += topMargin
  return topMargin + staffBottom + getSystemMargin(inkBottom - staffBottom, staves.length)
}

/** Engraves `range` as one justified line of `widthPx`, below `maxPathScale` if it is too dense. */
export function engraveSystem(
  score: ScoreSource,
  range: MeasureRange,
  widthPx: number,
  maxPathScale: number
): EngravedSystem {
  const plans = listDrawnMeasures(score, range).map((measure) => planMeasure(score, measure))
  joinBeamsAcrossBarlines(plans)
  const notes = createNotes(plans)
  const margin = planMargin(score, plans[0].staves, range.firstMeasureIndex === 0)
  const courtesy = planCourtesySignatures(score.parts, range.lastMeasureIndex)
  const spacedMeasures = plans.map((plan, index) => ({
    plan,
    signatures: (index === 0 ? planOpeningSignatures : planSignatureChanges)(
      score.parts,
      plan.firstMeasureIndex
    ),
    gaps: computeGaps(plan, (chord) => notes.get(chord)?.accidentalWidth ?? 0),
  }))

  const gaps = spacedMeasures.flatMap((measure) => measure.gaps)
  const fixedWidth =
    margin.width +
    sumBy(spacedMeasures, ({ plan, signatures }) => getFixedWidth(plan, signatures)) +
    courtesy.width
  const width = Math.max(widthPx / maxPathScale, fixedWidth + sumGapWidths(gaps, MIN_STRETCH))
  const justifiedStretch = Math.max(MIN_STRETCH, findStretch(gaps, width - fixedWidth))
  const isRagged =
    range.lastMeasureIndex === score.measures.length - 1 &&
    justifiedStretch > MAX_FINAL_SYSTEM_STRETCH
  const stretch = isRagged ? FINAL_SYSTEM_STRETCH : justifiedStretch

  const frame: SystemFrame = {
    score,
    measures: positionMeasures(spacedMeasures, margin.width, stretch),
    staves: createStaffFrames(plans[0].staves, width),
    chords: new Map(),
    left: margin.width,
    right: fixedWidth + sumGapWidths(gaps, stretch),
    isTile: false,
  }
  drawSignatures(frame, courtesy, frame.right - courtesy.width)
  drawMusic(frame, notes, () => stackStaves(frame.staves))
  drawMargin(frame, margin)
  drawSystemMarks(frame)
  const height = addVerticalMargins(frame)
  return createEngravedSystem(frame, range, { width, height, pathScale: widthPx / width })
}
