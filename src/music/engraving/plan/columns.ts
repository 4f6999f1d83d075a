import { toNumber } from "@/music/notation/fraction"

import { measureText, TEXT_STYLES } from "../fonts/text-metrics"
import { HEAD_WIDTH } from "../units"
import { isCrossStaff } from "./beams"
import { createDynamicRun, getLyricExtent } from "./extents"
import { createClefRun } from "./signature-glyphs"
import type { ChordPlan, Column, StaffPlan } from "./types"

const CLEF_ORDER = Number.MIN_SAFE_INTEGER
const CLEF_CHANGE_SCALE = 0.75
const WORD_GAP = 2.5
const HYPHEN_GAP = 7
/** Keeps an up stem apart from the down stem that follows it on the staff above. */
const CROSS_STAFF_WIDTH = 16

type GetColumn = (offsetBeats: number, order: number) => Column

function addChords({ chords, indexInSystem }: StaffPlan, getColumn: GetColumn): void {
  for (const plan of chords) {
    const column = getColumn(plan.offsetBeats, plan.graceOrder)
    column.chords.push(plan)
    if (plan.chord.lyrics === undefined) continue
    for (const lyric of plan.chord.lyrics) {
      const { left, right } = getLyricExtent(lyric)
      const lane = `verse ${indexInSystem} ${lyric.verseIndex}`
      column.extents.push({ lane, left, right: right + (lyric.hasHyphen ? HYPHEN_GAP : WORD_GAP) })
    }
  }
}

function addClefChanges(staff: StaffPlan, getColumn: GetColumn): void {
  for (const { offsetBeats, clef } of staff.clefChanges) {
    const column = getColumn(toNumber(offsetBeats), CLEF_ORDER)
    const run = createClefRun(clef, staff.staff, CLEF_CHANGE_SCALE)
    column.clefs.push({ staff, run })
    column.extents.push({ lane: staff.indexInSystem, left: 2, right: run.width + 1 })
  }
}

function addDirections(staff: StaffPlan, durationBeats: number, getColumn: GetColumn): void {
  for (const direction of staff.directions) {
    const offsetBeats = toNumber(direction.offsetBeats)
    const lane = `${direction.kind} ${staff.indexInSystem}`
    if (direction.kind === "chord-symbol" && offsetBeats < durationBeats) {
      const right = measureText(direction.text, TEXT_STYLES.chordSymbol) + 2 * WORD_GAP
      getColumn(offsetBeats, 0).extents.push({ lane, left: 0, right })
    }
    if (
      direction.kind === "dynamic" &&
      staff.chords.some((plan) => plan.offsetBeats === offsetBeats)
    ) {
      const left = (createDynamicRun(direction.text).width - HEAD_WIDTH) / 2 + WORD_GAP
      getColumn(offsetBeats, 0).extents.push({ lane, left, right: left + HEAD_WIDTH })
    }
  }
}

/** Returns the columns of a measure from left to right. There is always one at offset 0. */
export function planColumns(
  staves: readonly StaffPlan[],
  beams: readonly ChordPlan[][],
  durationBeats: number
): Column[] {
  const columnsByOffset = new Map<number, Column[]>()
  const getColumn: GetColumn = (offsetBeats, order) => {
    const columns = columnsByOffset.get(offsetBeats) ?? []
    for (const column of columns) if (column.order === order) return column
    const column: Column = { offsetBeats, order, chords: [], clefs: [], extents: [] }
    columns.push(column)
    columnsByOffset.set(offsetBeats, columns)
    return column
  }
  getColumn(0, 0)
  for (const staff of staves) {
    addChords(staff, getColumn)
    addClefChanges(staff, getColumn)
    addDirections(staff, durationBeats, getColumn)
  }
  beams.filter(isCrossStaff).forEach((beam, beamIndex) => {
    const extent = { lane: `beam ${beamIndex}`, left: 0, right: CROSS_STAFF_WIDTH }
    for (const plan of beam) getColumn(plan.offsetBeats, plan.graceOrder).extents.push(extent)
  })
  return [...columnsByOffset.values()]
    .flat()
    .sort((first, second) => first.offsetBeats - second.offsetBeats || first.order - second.order)
}
