import { clamp, range } from "es-toolkit/math"

import type { DiagramStyle } from "./diagram-styles"
import { getStopDistance } from "./instruments"
import type { Fingering, Stop, StringInstrument } from "./types"

/** The share of the drawn length that holds stops. Beyond it the instrument fades out. */
export const SOLID_LENGTH_RATIO = 0.88
/** A finger presses this far behind its fret, in semitones. */
const FRET_CLEARANCE = 0.4
const MIN_DOT_SIZE = 20
const MAX_DOT_SIZE = 42
const MAX_DOT_LENGTH_RATIO = 0.11
const ERHU_STRING_RATIOS = [0.5, 0.82]
const POSITION_NUMERALS = "I II III IV V VI VII VIII IX X XI XII XIII XIV".split(" ")

/** The stretch of string that a diagram shows, in semitones above the nut or capo. */
interface NeckView {
  startSemitones: number
  endSemitones: number
}

/** The diagram is laid out upright: x runs across the strings, and y towards the bridge. */
interface DiagramFrame {
  width: number
  length: number
  /** The space before the nut, for string names and the erhu's pegs. */
  headLength: number
  /** The space beside the neck, for guide labels. */
  gutterWidth: number
}

export interface DiagramGeometry extends DiagramFrame, NeckView {
  dotSize: number
  getY: (semitones: number) => number
  /** `ratio` is 0 at the neck's edge beside the first of `strings`, and 1 at the other edge. */
  getX: (ratio: number, y: number) => number
  getStringX: (stringIndex: number, y: number) => number
  getStopPoint: (stop: Pick<Stop, "stringIndex" | "semitones">) => Point
}

export interface Point {
  x: number
  y: number
}

export interface Guide {
  semitones: number
  label: string
}

/** The view depends on the hand rather than the note, so it stays still within a position. */
export function getNeckView(
  { visibleSemitones }: DiagramStyle,
  { frame, stops }: Pick<Fingering, "frame" | "stops">
): NeckView {
  const handSemitones = frame?.semitones ?? 0
  const stopSemitones = stops.map((stop) => stop.semitones).filter((semitones) => semitones > 0)
  const isNutVisible = handSemitones <= visibleSemitones / 2
  const startSemitones = isNutVisible ? 0 : Math.min(handSemitones - 1, ...stopSemitones) - 1
  return {
    startSemitones,
    endSemitones: Math.max(startSemitones + visibleSemitones, ...stopSemitones),
  }
}

export function createDiagramGeometry(
  style: DiagramStyle,
  isFretted: boolean,
  view: NeckView,
  frame: DiagramFrame
): DiagramGeometry {
  const { fingerboard, strings } = style
  const neckWidth = frame.width - frame.gutterWidth
  const startDistance = getStopDistance(view.startSemitones)
  const solidLength = (frame.length - frame.headLength) * SOLID_LENGTH_RATIO
  const stringLength = solidLength / (getStopDistance(view.endSemitones) - startDistance)

  function getY(semitones: number): number {
    return frame.headLength + (getStopDistance(semitones) - startDistance) * stringLength
  }

  function getX(ratio: number, y: number): number {
    const { nutWidth = 1, octaveWidth = 1 } = fingerboard ?? {}
    const octaveProgress =
      (y - frame.headLength) / (getY(view.startSemitones + 12) - frame.headLength)
    const widthRatio = nutWidth + (octaveWidth - nutWidth) * octaveProgress
    return frame.gutterWidth + neckWidth * (0.5 + (ratio - 0.5) * widthRatio)
  }

  function getStringX(stringIndex: number, y: number): number {
    return getX(
      fingerboard ? (stringIndex + 0.5) / strings.length : ERHU_STRING_RATIOS[stringIndex],
      y
    )
  }

  const stringSpacing = getStringX(1, frame.headLength) - getStringX(0, frame.headLength)
  return {
    ...frame,
    ...view,
    dotSize: clamp(
      Math.min(stringSpacing, frame.length * MAX_DOT_LENGTH_RATIO),
      MIN_DOT_SIZE,
      MAX_DOT_SIZE
    ),
    getY,
    getX,
    getStringX,
    getStopPoint: ({ stringIndex, semitones }) => {
      const pressedSemitones = isFretted ? semitones - FRET_CLEARANCE : semitones
      const y = semitones === 0 ? frame.headLength : getY(pressedSemitones)
      return { x: getStringX(stringIndex, y), y }
    },
  }
}

/** Lists the frets in view. Without frets: finger tapes in first position, and positions above it. */
export function listGuides(
  style: DiagramStyle,
  instrument: StringInstrument,
  { startSemitones, endSemitones }: NeckView,
  position: number
): Guide[] {
  if (instrument.isFretted) {
    const lastFret = Math.min(endSemitones, instrument.maxSemitones - instrument.capoFret)
    return range(startSemitones + 1, lastFret + 1).map((fret) => ({
      semitones: fret,
      label: String(fret),
    }))
  }
  const guides =
    position <= 1
      ? style.tapeSemitones.map((semitones, index) => ({ semitones, label: String(index + 1) }))
      : style.positionSemitones.map((semitones, index) => ({
          semitones,
          label: POSITION_NUMERALS[index],
        }))
  return guides.filter(({ semitones }) => semitones > startSemitones && semitones <= endSemitones)
}
