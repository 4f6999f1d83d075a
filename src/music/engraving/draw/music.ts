import { partition } from "es-toolkit/array"

import type { PositionedMeasure } from "../spacing/position-measures"
import type { FormattedNotes } from "../vexflow/notes"
import { drawBarlines } from "./barlines"
import { drawArticulations, drawOuterMarks, drawOutermostMarks } from "./chord-marks"
import { drawArpeggio, drawStemLink, drawTremolo } from "./chord-strokes"
import { drawChords, drawCrossStaffBeam, listDrawnChords, type BeamedGroup } from "./chords"
import { drawDirections } from "./directions"
import { drawGlissandos } from "./glissandos"
import { isCrossStaffSlur, listSlurs } from "./slur-spans"
import { drawSlur } from "./slurs"
import { listStaffCrossings } from "./staff-crossings"
import { drawMeasureSigns, drawStaffLines } from "./staves"
import { drawTies } from "./ties"
import { drawTrills } from "./trills"
import { drawTuplets } from "./tuplets"
import type { DrawnChord, SystemFrame } from "./types"

function listChords(frame: SystemFrame, measures: readonly PositionedMeasure[]): DrawnChord[] {
  return [...frame.chords.values()].filter((chord) => measures.includes(chord.measure))
}

/** Draws everything in `measures` that a slur has to clear. Returns the cross-staff beams. */
export function drawNotes(
  frame: SystemFrame,
  measures: readonly PositionedMeasure[],
  notes: FormattedNotes
): BeamedGroup[] {
  const crossStaffBeams = drawChords(frame, measures, notes)
  for (const chord of listChords(frame, measures)) {
    drawTremolo(chord, frame.staves[chord.plan.staff.indexInSystem].chords)
    drawArpeggio(chord)
    drawArticulations(chord)
  }
  drawTuplets(frame, measures)
  return crossStaffBeams
}

/**
 * Draws the measures of `frame` from the noteheads outwards, so that each layer clears the earlier
 * ones. `getStaffTops` is called once all that decides the distance between staves is drawn.
 */
export function drawMusic(
  frame: SystemFrame,
  notes: FormattedNotes,
  getStaffTops: () => readonly number[]
): void {
  const crossStaffBeams = drawNotes(frame, frame.measures, notes)
  const chords = listChords(frame, frame.measures)
  const [crossStaffSlurs, slurs] = partition(listSlurs(frame), isCrossStaffSlur)
  for (const measure of frame.measures) drawMeasureSigns(frame, measure)
  drawStaffLines(frame)
  drawTies(frame, chords)
  for (const slur of slurs) drawSlur(frame, slur)
  chords.forEach(drawOuterMarks)
  for (const staff of frame.staves) drawTrills(frame, staff)
  chords.forEach(drawOutermostMarks)
  const crossings = listStaffCrossings([
    ...crossStaffBeams.map(({ group }) => listDrawnChords(frame, group)),
    ...crossStaffSlurs.map((slur) => slur.chords),
    ...chords.flatMap(({ plan }) =>
      plan.stemOwner ? [listDrawnChords(frame, [plan, plan.stemOwner])] : []
    ),
  ])
  for (const staff of frame.staves) drawDirections(frame, staff, crossings)

  const staffTops = getStaffTops()
  frame.staves.forEach(({ canvas }, staffIndex) => {
    canvas.top = staffTops[staffIndex]
  })
  for (const beam of crossStaffBeams) drawCrossStaffBeam(frame, beam, notes)
  for (const chord of chords) {
    drawStemLink(frame, chord)
    drawGlissandos(frame, chord)
  }
  for (const slur of crossStaffSlurs) drawSlur(frame, slur)
  drawBarlines(frame)
}
