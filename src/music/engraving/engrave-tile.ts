import { drawMusic, drawNotes } from "./draw/music"
import { createEngravedSystem } from "./draw/output"
import { createStaffFrames, drawSignatures, drawStaffLines } from "./draw/staves"
import { drawSystemMarks } from "./draw/system-marks"
import type { SystemFrame } from "./draw/types"
import { planOpeningSignatures } from "./plan/signatures"
import type { MeasurePlan } from "./plan/types"
import { positionMeasures, type SpacedMeasure } from "./spacing/position-measures"
import type { VerticalLayout } from "./spacing/staff-distances"
import type { EngravedSystem, ScoreSource } from "./types"
import { createNotes } from "./vexflow/notes"

/** What the tiles and headers of one continuous line share. */
export interface LineSettings extends VerticalLayout {
  score: ScoreSource
  stretch: number
  pathScale: number
}

/** How far words can run on into the next tile. */
const TEXT_OVERFLOW_WIDTH = 200
const HEADER_END_PADDING = 7

/**
 * Engraves `ownMeasures` with the whole of every slur and tie that starts in them.
 * `followingMeasures` holds the notes on which those end.
 */
export function engraveTile(
  { score, stretch, pathScale, staffTops, height }: LineSettings,
  ownMeasures: readonly SpacedMeasure[],
  followingMeasures: readonly SpacedMeasure[]
): EngravedSystem {
  const positioned = positionMeasures([...ownMeasures, ...followingMeasures], 0, stretch)
  const measures = positioned.slice(0, ownMeasures.length)
  const lastMeasure = measures[measures.length - 1]
  const width = lastMeasure.x + lastMeasure.width
  const canvasWidth = Math.max(
    width + TEXT_OVERFLOW_WIDTH,
    positioned[positioned.length - 1].contentRight
  )
  const staves = createStaffFrames(measures[0].plan.staves, canvasWidth)
  const frame: SystemFrame = {
    score,
    measures,
    staves,
    chords: new Map(),
    left: 0,
    right: width,
    isTile: true,
  }
  const notes = createNotes(positioned.map((measure) => measure.plan))
  drawNotes(frame, positioned.slice(ownMeasures.length), notes)
  for (const { canvas } of staves) canvas.discardOutput()
  drawMusic(frame, notes, () => staffTops)
  drawSystemMarks(frame)
  const range = { ...lastMeasure, firstMeasureIndex: measures[0].firstMeasureIndex }
  return createEngravedSystem(frame, range, { width, height, pathScale })
}

export function engraveHeader(
  { score, pathScale, staffTops, height }: LineSettings,
  plan: MeasurePlan
): EngravedSystem {
  const signatures = planOpeningSignatures(score.parts, plan.firstMeasureIndex, true)
  const width = signatures.width + HEADER_END_PADDING
  const staves = createStaffFrames(plan.staves, width)
  const frame: SystemFrame = {
    score,
    measures: [],
    staves,
    chords: new Map(),
    left: 0,
    right: width,
    isTile: true,
  }
  staves.forEach(({ canvas }, staffIndex) => {
    canvas.top = staffTops[staffIndex]
  })
  drawStaffLines(frame)
  drawSignatures(frame, signatures, 0)
  return createEngravedSystem(frame, plan, { width, height, pathScale })
}
