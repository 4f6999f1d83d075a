import { clamp } from "es-toolkit/math"

import type { Note } from "@/music/notation/chord"
import { toNumber } from "@/music/notation/fraction"
import type { Staff } from "@/music/notation/notation"
import { convertPitchToMidi, type Pitch } from "@/music/notation/pitch"

import { createGlyphRun, createNumeralRun, getGlyph } from "../fonts/glyphs"
import { getPitchY, STEP_HEIGHT, TAB_LINE_SPACING } from "./staff-geometry"
import type { HeadPlan, StaffPlan } from "./types"

const FRET_NUMBER_SCALE = 1.15
const GUITAR_TUNING_MIDI = [40, 45, 50, 55, 59, 64]

/** Applies the clef and any 8va line in force at `offsetBeats`. */
export function getDisplayedPitchY(pitch: Pitch, plan: StaffPlan, offsetBeats: number): number {
  let { clef } = plan.staff
  for (const change of plan.clefChanges) {
    if (toNumber(change.offsetBeats) <= offsetBeats) clef = change.clef
  }
  let octaveCount = 0
  for (const direction of plan.directions) {
    if (
      direction.kind === "octave-shift" &&
      toNumber(direction.offsetBeats) <= offsetBeats &&
      offsetBeats < toNumber(direction.endOffsetBeats)
    ) {
      octaveCount = direction.octaveCount
    }
  }
  return getPitchY(pitch, clef, plan.staff.lineCount) + octaveCount * 7 * STEP_HEIGHT
}

/** Where the file names no string, takes the highest free one that can play the note. */
function findTabPosition(
  note: Note,
  staff: Staff,
  usedStringNumbers: ReadonlySet<number | undefined>
): { stringNumber: number; fret: number } {
  const midiPitch = convertPitchToMidi(note.pitch) + staff.transposeSemitones
  const frets = (staff.tuning?.map(convertPitchToMidi) ?? GUITAR_TUNING_MIDI)
    .map((openPitch) => midiPitch - openPitch - (staff.capoFret ?? 0))
    .reverse()
  const freeIndex = frets.findIndex((fret, index) => fret >= 0 && !usedStringNumbers.has(index + 1))
  const stringNumber = note.stringNumber ?? (freeIndex === -1 ? frets.length : freeIndex + 1)
  return { stringNumber, fret: note.fret ?? frets.at(stringNumber - 1) ?? -1 }
}

function planTabHeads(notes: readonly Note[], staff: Staff, scale: number): HeadPlan[] {
  const usedStringNumbers = new Set(notes.map((note) => note.stringNumber))
  return [...notes]
    .sort((first, second) => convertPitchToMidi(second.pitch) - convertPitchToMidi(first.pitch))
    .map((note) => {
      const { stringNumber, fret } = findTabPosition(note, staff, usedStringNumbers)
      usedStringNumbers.add(stringNumber)
      const fretNumber =
        note.notehead === "x" || fret < 0
          ? createGlyphRun([getGlyph("noteheadXBlack", 0.8)])
          : createNumeralRun("fingering", String(fret), FRET_NUMBER_SCALE * scale)
      const y = clamp(stringNumber - 1, 0, staff.lineCount) * TAB_LINE_SPACING
      return { note, y, fretNumber }
    })
}

/** Returns the heads from the top down. Hidden ones remain only where the stem has no other. */
export function planHeads(
  notes: readonly Note[],
  plan: StaffPlan,
  offsetBeats: number,
  scale: number
): HeadPlan[] {
  const visibleNotes = notes.filter((note) => note.notehead !== "none")
  const drawnNotes = visibleNotes.length > 0 ? visibleNotes : notes
  const heads = plan.isTab
    ? planTabHeads(drawnNotes, plan.staff, scale)
    : drawnNotes.map((note) => ({ note, y: getDisplayedPitchY(note.pitch, plan, offsetBeats) }))
  return heads.length > 1 ? heads.sort((first, second) => first.y - second.y) : heads
}
