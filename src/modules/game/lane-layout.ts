import { uniq } from "es-toolkit/array"
import { clamp, range } from "es-toolkit/math"

import type { Box } from "@/music/engraving/types"
import type { PitchClass } from "@/music/notation/pitch"

import { findIndexAtBeats, type RunPlan } from "./run-plan"

const HIT_LINE_RATIO = 0.28
const MAX_HIT_LINE_X = 160
const MAX_ROW_HEIGHT = 56
const NOTE_HEIGHT_RANGE = { min: 24, max: 34 }
const RHYTHM_ROW_HEIGHT = 120
const RHYTHM_NOTE_HEIGHT = 56
const NOTE_GAP = 4
const MIN_NOTE_WIDTH = 4
/** The lanes scroll fast enough to give the part's short notes this width, within two limits. */
const SHORT_NOTE_WIDTH = 40
const SHORT_NOTE_PERCENTILE = 0.2
const MIN_SPEED_PER_SEC = 90
const MIN_LOOKAHEAD_SEC = 1.2

export interface LaneLayout {
  /** Surrounds the rows, which are centred in the available height. */
  rowsBox: Box
  hitLineX: number
  beatWidth: number
  noteHeight: number
  rowHeight: number
  /** The part's pitches, ascending, one for each row. Empty when a single row shows the rhythm. */
  rowPitches: number[]
  /** The centre of each row. */
  rowYs: number[]
}

interface NoteShape extends Box {
  /** Undefined when the shape shows only the rhythm. */
  writtenPitch?: PitchClass
}

function calculateBeatWidth({ notes, setup }: RunPlan, lookaheadWidth: number): number {
  const gapsBeats = notes.slice(1).map((note, index) => note.startBeats - notes[index].startBeats)
  const sortedGapsBeats = Float64Array.from(gapsBeats).sort()
  const shortGapBeats =
    sortedGapsBeats.at(Math.floor(gapsBeats.length * SHORT_NOTE_PERCENTILE)) ?? 1
  const beatsPerSec = setup.bpm / 60
  const speedPerSec = (SHORT_NOTE_WIDTH / shortGapBeats) * beatsPerSec
  return clamp(speedPerSec, MIN_SPEED_PER_SEC, lookaheadWidth / MIN_LOOKAHEAD_SEC) / beatsPerSec
}

export function createLaneLayout(plan: RunPlan, width: number, height: number): LaneLayout {
  const pitches = plan.setup.isRhythmOnly ? [] : plan.notes.flatMap((note) => note.pitches)
  const rowPitches = uniq(pitches).sort((left, right) => left - right)
  const hasPitches = rowPitches.length > 0
  const rowCount = Math.max(1, rowPitches.length)
  // The outer rows keep room for a note that is higher than its row.
  const fittedRowHeight = Math.min(
    height / rowCount,
    (height - NOTE_HEIGHT_RANGE.min) / (rowCount - 1)
  )
  const rowHeight = Math.min(fittedRowHeight, hasPitches ? MAX_ROW_HEIGHT : RHYTHM_ROW_HEIGHT)
  const hitLineX = Math.min(width * HIT_LINE_RATIO, MAX_HIT_LINE_X)
  return {
    rowsBox: { x: 0, y: (height - rowCount * rowHeight) / 2, width, height: rowCount * rowHeight },
    hitLineX,
    beatWidth: calculateBeatWidth(plan, width - hitLineX),
    noteHeight: hasPitches
      ? clamp(rowHeight - NOTE_GAP, NOTE_HEIGHT_RANGE.min, NOTE_HEIGHT_RANGE.max)
      : RHYTHM_NOTE_HEIGHT,
    rowHeight,
    rowPitches,
    rowYs: range(rowCount).map(
      (rowIndex) => height / 2 + ((rowCount - 1) / 2 - rowIndex) * rowHeight
    ),
  }
}

/** Returns one shape for each row that a note sounds in. It ends where the next note starts. */
export function listNoteShapes(layout: LaneLayout, plan: RunPlan, noteIndex: number): NoteShape[] {
  const { beatWidth, noteHeight, rowPitches, rowYs } = layout
  const { startBeats, endBeats, pitches, eventIndex } = plan.notes[noteIndex]
  const visibleEndBeats = Math.min(endBeats, plan.notes.at(noteIndex + 1)?.startBeats ?? Infinity)
  const width = Math.max(MIN_NOTE_WIDTH, (visibleEndBeats - startBeats) * beatWidth - NOTE_GAP)
  const createBox = (centerY: number): Box => ({
    x: startBeats * beatWidth,
    y: centerY - noteHeight / 2,
    width,
    height: noteHeight,
  })
  if (rowPitches.length === 0 || pitches.length === 0) return [createBox(rowYs[0])]

  const { writtenNotes } = plan.setup.events[eventIndex]
  return pitches.map((pitch, pitchIndex) => ({
    ...createBox(rowYs[rowPitches.indexOf(pitch)]),
    writtenPitch: writtenNotes[pitchIndex].pitch,
  }))
}

/** The lanes mount new views each time that they have scrolled by half their width. */
export function getPageBeats({ rowsBox, beatWidth }: LaneLayout): number {
  return rowsBox.width / 2 / beatWidth
}

/** Returns the indexes of the `items` in view during a page, and during the next one. */
export function listMountedIndexes(
  layout: LaneLayout,
  items: readonly { startBeats: number }[],
  pageIndex: number
): number[] {
  const { rowsBox, hitLineX, beatWidth } = layout
  const startBeats = pageIndex * getPageBeats(layout) - hitLineX / beatWidth
  const endBeats = startBeats + 2 * getPageBeats(layout) + rowsBox.width / beatWidth
  return range(findIndexAtBeats(items, startBeats), findIndexAtBeats(items, endBeats) + 1)
}
