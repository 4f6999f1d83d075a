import type { Notation, PartInfo, PartMeasure } from "@/music/notation/notation"

/** What the engraver reads. A Notation is one, and so is a store that loads measures on access. */
export interface ScoreSource extends Pick<Notation, "measures" | "partGroups"> {
  parts: readonly PartSource[]
}

export interface PartSource extends PartInfo {
  measures: { at(measureIndex: number): PartMeasure | undefined }
}

/** A point in the written score; `offsetBeats` counts quarter notes from the measure's start. */
export interface ScorePosition {
  measureIndex: number
  offsetBeats: number
}

/** Both indexes are inclusive. */
export interface MeasureRange {
  firstMeasureIndex: number
  lastMeasureIndex: number
}

/** In engraved output, pixels from the top left corner of the system. */
export interface Box {
  x: number
  y: number
  width: number
  height: number
}

/** One SVG view at its box. Each path is filled (non-zero rule) and has no stroke. */
export interface Drawing extends Box {
  viewBox: string
  /** Path data by paint role, in paint order. A role with nothing to draw has an empty string. */
  paths: { staffLines: string; symbols: string }
}

export type TextFace = "regular" | "italic" | "semibold"

/**
 * One line of Source Serif 4, in the colour of `symbols`. `height` is the font's natural line
 * height. `width` is an upper estimate for scripts that the font lacks, hence `align`.
 */
export interface TextItem extends Box {
  text: string
  face: TextFace
  fontSize: number
  align: "left" | "center" | "right"
}

/** From the top line to the bottom line of one staff. */
interface StaffBox extends Box {
  partId: string
  staffIndex: number
}

/** The centre of the noteheads that start at `offsetBeats`. */
interface TimeAnchor {
  offsetBeats: number
  x: number
}

/** The horizontal extent of a measure, or of the measures of one multi-measure rest. */
export interface MeasureSpan extends MeasureRange {
  x: number
  width: number
  /** In time order. The last one is at the measure's duration, where the next measure starts. */
  anchors: TimeAnchor[]
}

/** Barline to barline, from the top line of the first staff to the bottom line of the last. */
export interface MeasureBox extends MeasureSpan, Box {}

/** A drawn note or chord; the box surrounds its heads. Rests, grace and cue notes have none. */
export interface EngravedNote extends ScorePosition, Box {
  partId: string
  staffIndex: number
  /** Heads, accidentals, dots, stem and flag in path units, for createNoteOverlay. */
  outline: Box & { path: string }
}

/** One line of music, or one tile of a continuous line. */
export interface EngravedSystem extends MeasureRange {
  width: number
  height: number
  /** Pixels per path unit. A staff space is 10 path units. */
  pathScale: number
  /** Usually one. A tall system is split, as Android rasterises each SVG view whole. */
  drawings: Drawing[]
  texts: TextItem[]
  staves: StaffBox[]
  measures: MeasureBox[]
  notes: EngravedNote[]
}

export interface WrappedLayoutOptions {
  /** The parts to show. They appear in score order. */
  partIds: readonly string[]
  width: number
  /** 1 is the default staff size, with 6.6 px between staff lines. */
  scale: number
}

/** A list row: one system, or a section whose line breaks have not been computed yet. */
export interface SystemRow extends MeasureRange {
  kind: "system" | "pending"
  key: string
  estimatedHeight: number
}

export interface WrappedLayout {
  /** Covers the whole score. The array keeps its identity until a pending row is resolved. */
  getRows: () => readonly SystemRow[]
  /** Calls `listener` whenever getRows changes. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void
  /** Replaces a pending row with its system rows. Call it when that row mounts. */
  resolveRow: (row: SystemRow) => void
  /** Returns the index in getRows of the system with `measureIndex`, resolving only its section. */
  findRowIndex: (measureIndex: number) => number
  /** Engraves a system row. The most recent results are cached. */
  getSystem: (row: MeasureRange) => EngravedSystem
}

export interface ContinuousLayoutOptions {
  partId: string
  /** The preferred width of a tile, normally the screen's. Tiles hold whole measures. */
  tileWidth: number
  scale: number
}

export interface Tile extends MeasureRange {
  /** From the start of the line. */
  x: number
  width: number
}

export interface ContinuousLayout {
  width: number
  /** Shared by every tile and header, as are the positions of the staves. */
  height: number
  tiles: readonly Tile[]
  /** With x from the start of the line. They need no engraving, so they can drive scrolling. */
  measures: readonly MeasureSpan[]
  /** Coordinates count from the tile's x. Slurs and words can overflow it, so do not clip it. */
  getTile: (tileIndex: number) => EngravedSystem
  /** The clef, key and metre in force at `measureIndex`. Tiles show only changes to them. */
  getHeader: (measureIndex: number) => EngravedSystem
}
