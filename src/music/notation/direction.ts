import type { Placement } from "./chord"
import type { Fraction } from "./fraction"

export interface DirectionPosition {
  offsetBeats: Fraction
  staffIndex: number
  placement?: Placement
}

/** A line is stored as one segment in every measure that it crosses. */
export interface LineSegment {
  /** Shared by the segments of one line, and unique in the part. */
  id: number
  endOffsetBeats: Fraction
  isFirstSegment: boolean
  isLastSegment: boolean
}

export type LineContent =
  | { kind: "hairpin"; type: "crescendo" | "diminuendo" }
  /** `octaveCount` is 1 for 8va (notes are drawn an octave below `pitch`), -1 for 8vb, 2 for 15ma. */
  | { kind: "octave-shift"; octaveCount: number }
  | { kind: "pedal" }
  /** The wavy line that extends a trill. */
  | { kind: "trill" }
  /** Extends words such as "cresc.". */
  | { kind: "dashes" }

type PointContent =
  /** `text` holds only the letters p, m, f, r, s, z and n. */
  | { kind: "dynamic"; text: string }
  | { kind: "words"; text: string; isItalic?: boolean; isBold?: boolean }
  /** `text` is ready to print, such as "F♯m7/A". */
  | { kind: "chord-symbol"; text: string }

/** A mark that belongs to a time in one part, rather than to a chord. */
export type Direction = DirectionPosition & (PointContent | (LineContent & LineSegment))
