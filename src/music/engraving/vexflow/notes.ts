import {
  Accidental,
  Dot,
  Modifier,
  Parenthesis,
  type StaveNote,
  type StaveNoteStruct,
} from "vexflow/core"

import type { Note } from "@/music/notation/chord"
import { NOTE_VALUES } from "@/music/notation/note-value"
import { STEPS } from "@/music/notation/pitch"

import { getGlyph } from "../fonts/glyphs"
import { getFlagCount, getHeadWidth, isRest } from "../plan/chords"
import { STEP_HEIGHT, TREBLE_TOP_LINE_STEP_NUMBER } from "../plan/staff-geometry"
import type { ChordPlan, MeasurePlan } from "../plan/types"
import { groupSimultaneousChords } from "../plan/voice-collisions"
import { MIDDLE_LINE_Y } from "../units"
import { formatModifiers, hideNotehead, PositionedNote, PositionedSmallNote } from "./workarounds"

interface FormattedNote {
  note: StaveNote
  accidentalWidth: number
}

/** Has no entry for the chords of a TAB staff that are drawn as fret numbers only. */
export type FormattedNotes = ReadonlyMap<ChordPlan, FormattedNote>

const WHOLE_INDEX = NOTE_VALUES.indexOf("whole")

const NOTEHEAD_SUFFIXES: Record<NonNullable<Note["notehead"]>, string> = {
  x: "/x",
  "circle-x": "/cx",
  diamond: "/di",
  triangle: "/tu",
  square: "/sq",
  slash: "/s",
  none: "",
}

/** Clefs are already applied to `y`, so every key is given in the default treble clef. */
function convertYToKey(y: number): string {
  const stepNumber = TREBLE_TOP_LINE_STEP_NUMBER - Math.round(y / STEP_HEIGHT)
  const octave = Math.floor(stepNumber / 7)
  return `${STEPS[stepNumber - octave * 7]}/${octave}`
}

function getDurationCode(plan: ChordPlan): string {
  if (plan.isCentred) return "1"
  const isStemlessHead = !plan.hasStem && !isRest(plan) && getFlagCount(plan.chord) > 0
  const exponent = NOTE_VALUES.indexOf(isStemlessHead ? "quarter" : plan.chord.value) - WHOLE_INDEX
  return exponent < 0 ? `1/${2 ** -exponent}` : String(2 ** exponent)
}

function listKeys(plan: ChordPlan): string[] {
  if (isRest(plan)) return [convertYToKey(plan.restY)]
  if (plan.staff.isTab) return [convertYToKey(MIDDLE_LINE_Y)]
  return plan.heads.map(
    ({ y, note }) => convertYToKey(y) + (note.notehead ? NOTEHEAD_SUFFIXES[note.notehead] : "")
  )
}

function addHeadModifiers(note: StaveNote, plan: ChordPlan): void {
  plan.heads.forEach((head, headIndex) => {
    if (head.note.notehead === "none") hideNotehead(note, headIndex, getHeadWidth(plan))
    if (head.note.hasHeadParentheses) {
      note.addModifier(new Parenthesis(Modifier.Position.LEFT), headIndex)
      note.addModifier(new Parenthesis(Modifier.Position.RIGHT), headIndex)
    }
    if (head.accidental === undefined) return
    const accidental = new Accidental(getGlyph(head.accidental).character)
    if (head.note.hasAccidentalParentheses) accidental.setAsCautionary()
    note.addModifier(accidental, headIndex)
  })
}

function addDots(note: StaveNote, plan: ChordPlan): void {
  const isHeadless = plan.heads.at(0)?.note.notehead === "none"
  if (plan.isCentred || isHeadless) return
  for (let dotIndex = 0; dotIndex < plan.chord.dotCount; dotIndex++) {
    Dot.buildAndAttach([note], { all: true })
  }
}

function createNote(plan: ChordPlan): StaveNote {
  const { value, grace } = plan.chord
  const struct: StaveNoteStruct = {
    keys: listKeys(plan),
    duration: getDurationCode(plan),
    type: isRest(plan) ? "r" : "n",
    stemDirection: -plan.stemSide,
    whiteMensural: !isRest(plan) && (value === "long" || value === "maxima"),
  }
  const slash = grace === "acciaccatura" && plan.hasStem && (plan.beam?.[0] ?? plan) === plan
  const note =
    plan.scale === 1 ? new PositionedNote(struct) : new PositionedSmallNote({ ...struct, slash })
  note.setXShift(plan.shiftX)
  if (!plan.hasStem) note.getStem()?.setVisibility(false)
  if (!plan.staff.isTab) addHeadModifiers(note, plan)
  else if (!isRest(plan)) hideNotehead(note, 0, 0)
  addDots(note, plan)
  return note
}

/** Creates the VexFlow notes of `plans`, with their accidentals and dots arranged. */
export function createNotes(plans: readonly MeasurePlan[]): FormattedNotes {
  const formattedNotes = new Map<ChordPlan, FormattedNote>()
  for (const { chords, isTab } of plans.flatMap((plan) => plan.staves)) {
    const drawnChords = isTab ? chords.filter((plan) => plan.hasStem || isRest(plan)) : chords
    for (const group of groupSimultaneousChords(drawnChords)) {
      const notes = group.map(createNote)
      const accidentalWidth = formatModifiers(notes)
      const maxShiftX = Math.max(...group.map((plan) => plan.shiftX))
      notes.forEach((note, index) => {
        formattedNotes.set(group[index], { note, accidentalWidth })
        // The dots of all voices follow the rightmost head.
        const dotShift = maxShiftX - group[index].shiftX
        if (dotShift > 0)
          Dot.getDots(note).forEach((dot) => dot.setXShift(dot.getXShift() + dotShift))
      })
    }
  }
  return formattedNotes
}
