import type { Chord, Note } from "@/music/notation/chord"
import type { Direction } from "@/music/notation/direction"
import type { ClefChange, ScoreMeasure, Staff } from "@/music/notation/notation"

import type { GlyphName, GlyphRun } from "../fonts/glyphs"
import type { MeasureRange, PartSource } from "../types"
import type { Side } from "../units"

/** Every engraving decision for a measure (or multi-measure rest) that does not depend on x. */
export interface MeasurePlan extends MeasureRange {
  firstMeasure: ScoreMeasure
  lastMeasure: ScoreMeasure
  durationBeats: number
  /** The staves of all shown parts, from the top. */
  staves: StaffPlan[]
  voices: ChordPlan[][]
  beams: ChordPlan[][]
  columns: Column[]
}

export interface StaffPlan {
  part: PartSource
  indexInPart: number
  indexInSystem: number
  staff: Staff
  isTab: boolean
  /** False for a TAB staff whose rhythm a standard staff of the same part shows. */
  hasRhythm: boolean
  /** In time order, without hidden chords. */
  chords: ChordPlan[]
  directions: Direction[]
  /** Includes a change at the closing barline. */
  clefChanges: ClefChange[]
}

export interface ChordPlan {
  chord: Chord
  staff: StaffPlan
  voiceId: string
  offsetBeats: number
  endBeats: number
  /** 0 for a main chord, -1 for the grace chord next to it, and so on. */
  graceOrder: number
  /** From the top. Empty for a rest. */
  heads: HeadPlan[]
  restY: number
  isCentred: boolean
  scale: number
  hasStem: boolean
  stemSide: Side
  /** Defined while another voice shares the staff. */
  voiceSide: Side | undefined
  /** Moves the chord clear of another voice. */
  shiftX: number
  beam: ChordPlan[] | undefined
  /** For heads on another staff than the rest of their chord: the plan that has the stem. */
  stemOwner: ChordPlan | undefined
}

export interface HeadPlan {
  note: Note
  y: number
  accidental?: GlyphName
  /** Replaces the notehead on a TAB staff. */
  fretNumber?: GlyphRun
}

/** The space that something needs on each side of its column's x, the left edge of a notehead. */
export interface Extent {
  left: number
  right: number
}

/** Extents compete for horizontal space only within a lane, such as one staff or one verse. */
export interface LaneExtent extends Extent {
  lane: string | number
}

/** What is vertically aligned across the staves. */
export interface Column {
  offsetBeats: number
  /** Sorts the columns of one offset: clef changes, grace chords, then main chords at 0. */
  order: number
  chords: ChordPlan[]
  clefs: { staff: StaffPlan; run: GlyphRun }[]
  /** Of everything except the chords. */
  extents: LaneExtent[]
}
