import { memoize } from "es-toolkit/function"
import { TickContext, type Beam, type Stave, type StaveNote } from "vexflow/core"

import { createLine } from "../canvas/outline"
import { isCrossStaff } from "../plan/beams"
import { getHeadWidth, getOuterHeadY, isRest } from "../plan/chords"
import type { ChordPlan } from "../plan/types"
import type { PositionedMeasure } from "../spacing/position-measures"
import { ABOVE, HEAD_WIDTH, MIDDLE_LINE_Y, THIN_LINE_WIDTH } from "../units"
import { adjustStemLength, createBeam, formatBeam } from "../vexflow/beams"
import type { FormattedNotes } from "../vexflow/notes"
import { RecordingContext } from "../vexflow/recording-context"
import { createStave } from "../vexflow/workarounds"
import type { DrawnChord, SystemFrame } from "./types"

export interface BeamedGroup {
  beam: Beam
  group: ChordPlan[]
}

const TAB_STEM_GAP = 9
const FRET_NUMBER_HALF_HEIGHT = 5.8
/** Half of the least distance between heads that have a beam between them. */
const CENTRED_BEAM_REACH = 24

function addDrawnChord(
  frame: SystemFrame,
  plan: ChordPlan,
  measure: PositionedMeasure,
  columnX: number
): DrawnChord {
  const staff = frame.staves[plan.staff.indexInSystem]
  const headWidth = plan.staff.isTab || isRest(plan) ? HEAD_WIDTH : getHeadWidth(plan)
  const left = plan.isCentred
    ? (measure.contentLeft + measure.contentRight - headWidth) / 2
    : columnX + plan.shiftX
  const centreX = left + headWidth / 2
  const chord: DrawnChord = {
    plan,
    canvas: staff.canvas,
    measure,
    centreX,
    left,
    right: left + headWidth,
    stemX: centreX,
    stemTipY: getOuterHeadY(plan, plan.stemSide),
    markEdges: {},
    shapes: [],
  }
  staff.chords.push(chord)
  frame.chords.set(plan, chord)
  return chord
}

/** The stems of a TAB staff belong to headless notes on the middle line of a stave outside it. */
function getStaveY({ plan, canvas }: DrawnChord): number {
  if (!plan.staff.isTab || isRest(plan)) return 0
  return (
    (plan.stemSide === ABOVE ? -TAB_STEM_GAP : canvas.staffHeight + TAB_STEM_GAP) - MIDDLE_LINE_Y
  )
}

function positionNote(chord: DrawnChord, note: StaveNote, stave: Stave): void {
  const { plan } = chord
  const x = plan.staff.isTab && !isRest(plan) ? chord.centreX : chord.left - plan.shiftX
  note.setTickContext(new TickContext().setX(x)).preFormat()
  note.setStave(stave)
  adjustStemLength(plan, note)
}

function recordStem(chord: DrawnChord, note: StaveNote): void {
  const segment = chord.plan.hasStem ? note.getStemSegment() : undefined
  if (segment === undefined) return
  const { x, baseY, tipY } = segment
  chord.stemX = x
  chord.stemTipY = tipY
  // The beam draws its own stems, so the chord needs a copy to be recoloured with.
  if (chord.plan.beam)
    chord.shapes.push(createLine({ x, y: baseY }, { x, y: tipY }, THIN_LINE_WIDTH))
}

function drawChord(
  chord: DrawnChord,
  note: StaveNote | undefined,
  context: RecordingContext
): void {
  const { plan, canvas } = chord
  const firstShapeIndex = canvas.symbols.length
  note?.setContext(context).draw()
  for (const { fretNumber, y } of plan.heads) {
    if (fretNumber === undefined) continue
    const isCentredGlyph = fretNumber.glyphs.some(({ glyph }) => glyph.bottom > 2)
    const baselineY = isCentredGlyph ? y : y + FRET_NUMBER_HALF_HEIGHT * plan.scale
    canvas.drawGlyphRun(fretNumber, chord.centreX - fretNumber.width / 2, baselineY)
  }
  chord.shapes = canvas.symbols.slice(firstShapeIndex)
  for (const { x, outline } of chord.shapes) {
    if (x + outline.left < chord.left) chord.left = x + outline.left
    if (x + outline.right > chord.right) chord.right = x + outline.right
  }
  if (note) recordStem(chord, note)
}

export function listDrawnChords(frame: SystemFrame, plans: readonly ChordPlan[]): DrawnChord[] {
  return plans.flatMap((plan) => frame.chords.get(plan) ?? [])
}

function reserveBeamSpace(chords: readonly DrawnChord[]): void {
  const isCentred = chords.some(({ plan }) => plan.stemSide !== chords[0].plan.stemSide)
  for (const { plan, canvas, stemTipY } of chords) {
    const centredY = getOuterHeadY(plan, plan.stemSide) + plan.stemSide * CENTRED_BEAM_REACH
    const y = isCentred ? centredY : stemTipY
    canvas.skyline.addBounds(chords[0].stemX, y, chords[chords.length - 1].stemX, y)
  }
}

/** Draws notes, rests and beams. Returns the cross-staff beams, which need the staves stacked. */
export function drawChords(
  frame: SystemFrame,
  measures: readonly PositionedMeasure[],
  notes: FormattedNotes
): BeamedGroup[] {
  const contexts = frame.staves.map(({ canvas }) => new RecordingContext(canvas))
  const getStave = memoize(createStave)
  const beams = measures
    .flatMap(({ plan }) => plan.beams)
    .map((group) => ({ group, beam: createBeam(group, notes) }))
  const chords = measures.flatMap((measure) =>
    measure.plan.columns.flatMap((column, columnIndex) =>
      column.chords.map((plan) =>
        addDrawnChord(frame, plan, measure, measure.columnXs[columnIndex])
      )
    )
  )
  for (const chord of chords) {
    const note = notes.get(chord.plan)?.note
    if (note) positionNote(chord, note, getStave(getStaveY(chord)))
  }
  for (const { beam, group } of beams) {
    if (isCrossStaff(group)) continue
    formatBeam(beam, group, notes)
    beam.setContext(contexts[group[0].staff.indexInSystem]).draw()
  }
  for (const chord of chords) {
    drawChord(chord, notes.get(chord.plan)?.note, contexts[chord.plan.staff.indexInSystem])
  }
  const crossStaffBeams = beams.filter(({ group }) => isCrossStaff(group))
  for (const { group } of crossStaffBeams) reserveBeamSpace(listDrawnChords(frame, group))
  return crossStaffBeams
}

/** Draws on the canvas of the group's first chord. */
export function drawCrossStaffBeam(
  frame: SystemFrame,
  { beam, group }: BeamedGroup,
  notes: FormattedNotes
): void {
  const chords = listDrawnChords(frame, group)
  const { canvas } = chords[0]
  const getStave = memoize(createStave)
  beam.resetLayout()
  for (const chord of chords) {
    notes.get(chord.plan)?.note.setStave(getStave(chord.canvas.top - canvas.top))
  }
  formatBeam(beam, group, notes)
  beam.setContext(new RecordingContext(canvas)).draw()
  for (const chord of chords) {
    const note = notes.get(chord.plan)?.note
    if (note === undefined || !chord.plan.hasStem) continue
    // Replaces the provisional stem, in the coordinates of the chord's own staff.
    chord.shapes.pop()
    recordStem(chord, note.setStave(getStave(0)))
  }
}
