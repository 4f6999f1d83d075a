import type { ChartInstrument } from "./instruments"

export interface FingerboardStyle {
  /** The width at the nut and at the octave, as fractions of the diagram's width. */
  nutWidth: number
  octaveWidth: number
  edgeColor: string
  centerColor: string
  inlayFrets: readonly number[]
}

interface StringStyle {
  color: string
  width: number
}

export interface DiagramStyle {
  /** The length of string that is shown at once. */
  visibleSemitones: number
  /** Absent on the erhu, whose strings are stopped in the air. */
  fingerboard?: FingerboardStyle
  strings: readonly StringStyle[]
  /** Where a teacher puts the tapes for fingers 1 to 4 in first position. */
  tapeSemitones: readonly number[]
  /** Where the first finger usually lies in positions 1, 2, 3 and so on. */
  positionSemitones: readonly number[]
}

const STEEL_COLOR = "#c9c7c4"
const BRONZE_COLOR = "#d2a869"
const NYLON_COLOR = "#f7f1e3"
/** Visible on both a light and a dark background. */
const DARK_STEEL_COLOR = "#8b8b94"

function createStrings(color: string, widths: readonly number[]): StringStyle[] {
  return widths.map((width) => ({ color, width }))
}

export const DIAGRAM_STYLES: Record<ChartInstrument, DiagramStyle> = {
  violin: {
    visibleSemitones: 11,
    fingerboard: {
      nutWidth: 0.72,
      octaveWidth: 0.94,
      edgeColor: "#261a15",
      centerColor: "#47332a",
      inlayFrets: [],
    },
    strings: createStrings(STEEL_COLOR, [3, 2.4, 1.8, 1.2]),
    tapeSemitones: [2, 4, 5, 7],
    positionSemitones: [2, 4, 5, 7, 9, 10, 12, 14, 16, 17, 19, 21, 22, 24],
  },
  cello: {
    visibleSemitones: 9,
    fingerboard: {
      nutWidth: 0.74,
      octaveWidth: 1,
      edgeColor: "#1b1a1c",
      centerColor: "#3d3a3d",
      inlayFrets: [],
    },
    strings: createStrings(STEEL_COLOR, [4.6, 3.8, 3, 2.2]),
    tapeSemitones: [2, 3, 4, 5],
    positionSemitones: [2, 4, 5, 7, 9, 10, 12, 14, 16, 17, 19, 21, 22, 24],
  },
  erhu: {
    visibleSemitones: 12,
    strings: createStrings(DARK_STEEL_COLOR, [2.6, 1.6]),
    tapeSemitones: [2, 4, 5, 7],
    positionSemitones: [2, 5, 12, 17, 24],
  },
  guitar: {
    visibleSemitones: 5,
    fingerboard: {
      nutWidth: 0.93,
      octaveWidth: 1,
      edgeColor: "#38201a",
      centerColor: "#503026",
      inlayFrets: [3, 5, 7, 9, 12, 15, 17, 19, 21],
    },
    strings: [
      ...createStrings(BRONZE_COLOR, [3.6, 3, 2.4, 1.9]),
      ...createStrings(STEEL_COLOR, [1.4, 1.1]),
    ],
    tapeSemitones: [],
    positionSemitones: [],
  },
  ukulele: {
    visibleSemitones: 7,
    fingerboard: {
      nutWidth: 0.76,
      octaveWidth: 0.9,
      edgeColor: "#6e3f1e",
      centerColor: "#8c5629",
      inlayFrets: [5, 7, 10, 12, 15],
    },
    strings: createStrings(NYLON_COLOR, [1.8, 3, 2.4, 1.6]),
    tapeSemitones: [],
    positionSemitones: [],
  },
}
