import type { Shape } from "../canvas/outline"
import type { StaffCanvas } from "../canvas/staff-canvas"
import type { ChordPlan, StaffPlan } from "../plan/types"
import type { PositionedMeasure } from "../spacing/position-measures"
import type { ScoreSource } from "../types"
import type { Side } from "../units"

/** A system or tile while it is being drawn. */
export interface SystemFrame {
  /** Holds only the shown parts. */
  score: ScoreSource
  measures: PositionedMeasure[]
  staves: StaffFrame[]
  chords: Map<ChordPlan, DrawnChord>
  /** The ends of the staff lines. */
  left: number
  right: number
  /** A tile joins its neighbours, so nothing that started in an earlier tile is restated. */
  isTile: boolean
}

export interface StaffFrame {
  /** Of the first measure. */
  plan: StaffPlan
  canvas: StaffCanvas
  /** In time order. */
  chords: DrawnChord[]
}

export interface DrawnChord {
  plan: ChordPlan
  canvas: StaffCanvas
  measure: PositionedMeasure
  /** Of the heads on the regular side of the stem. */
  centreX: number
  /** Including accidentals, flags and dots. */
  left: number
  right: number
  stemX: number
  stemTipY: number
  /** The outermost y of the articulations on each side, where a slur ends. */
  markEdges: Partial<Record<Side, number>>
  shapes: Shape[]
}
