import type { Chord, Note } from "@/music/notation/chord"
import { addFractions, toNumber } from "@/music/notation/fraction"
import type { Voice } from "@/music/notation/notation"
import { NOTE_VALUES } from "@/music/notation/note-value"

import { ABOVE, HEAD_WIDTH, MIDDLE_LINE_Y, SMALL_SCALE, type Side } from "../units"
import { planHeads } from "./heads"
import type { ChordPlan, StaffPlan } from "./types"

const QUARTER_INDEX = NOTE_VALUES.indexOf("quarter")
const STEMLESS_HEAD_WIDTHS: Partial<Record<Chord["value"], number>> = {
  whole: 17,
  breve: 24,
  long: 14,
  maxima: 26,
}

/** Returns 1 for an eighth, 2 for a 16th and so on; 0 for a quarter or longer. */
export function getFlagCount(chord: Chord): number {
  return Math.max(0, NOTE_VALUES.indexOf(chord.value) - QUARTER_INDEX)
}

export function getHeadWidth({ chord, scale }: ChordPlan): number {
  return (STEMLESS_HEAD_WIDTHS[chord.value] ?? HEAD_WIDTH) * scale
}

export function isRest(plan: ChordPlan): boolean {
  return plan.heads.length === 0
}

/** Returns the y of the outermost head on `side`, or of the rest. */
export function getOuterHeadY({ heads, restY }: ChordPlan, side: Side): number {
  if (heads.length === 0) return restY
  return heads[side === ABOVE ? 0 : heads.length - 1].y
}

function createChordPlan(
  chord: Chord,
  notes: readonly Note[],
  staff: StaffPlan,
  voiceId: string
): ChordPlan {
  const offsetBeats = toNumber(chord.offsetBeats)
  const scale = chord.grace || chord.isCue || chord.isSmall ? SMALL_SCALE : 1
  const isStemDrawn = staff.isTab ? staff.hasRhythm && !chord.grace : chord.stem !== "none"
  return {
    chord,
    staff,
    voiceId,
    offsetBeats,
    endBeats: toNumber(addFractions(chord.offsetBeats, chord.durationBeats)),
    graceOrder: 0,
    heads: planHeads(notes, staff, offsetBeats, scale),
    restY: MIDDLE_LINE_Y,
    isCentred: false,
    scale,
    hasStem: isStemDrawn && notes.length > 0 && !(chord.value in STEMLESS_HEAD_WIDTHS),
    stemSide: ABOVE,
    voiceSide: undefined,
    shiftX: 0,
    beam: undefined,
    stemOwner: undefined,
  }
}

/** Returns one plan per staff that `chord` has heads on. The first has the stem and the marks. */
function splitChordByStaff(chord: Chord, staves: StaffPlan[], voiceId: string): ChordPlan[] {
  const ownStaff = staves[chord.staffIndex] ?? staves[0]
  if (chord.notes.every((note) => note.staffIndex === undefined)) {
    return [createChordPlan(chord, chord.notes, ownStaff, voiceId)]
  }
  const plans = [ownStaff, ...staves.filter((staff) => staff !== ownStaff)].flatMap((staff) => {
    const notes = chord.notes.filter(
      (note) => (staves[note.staffIndex ?? -1] ?? ownStaff) === staff
    )
    return notes.length > 0 ? [createChordPlan(chord, notes, staff, voiceId)] : []
  })
  for (const plan of plans.slice(1)) {
    plan.chord = { ...chord, marks: [], lyrics: [], slurs: [], tremolo: undefined }
    plan.hasStem = false
    plan.stemOwner = plans[0]
  }
  return plans
}

/** Editors hide a note to share the head of another voice; its stem still belongs to its beam. */
function restoreBeamedStem(chord: Chord, voice: Voice): Chord {
  if (!chord.isHidden || !chord.beams || chord.notes.length === 0 || chord.stem === "none")
    return chord
  if (!voice.chords.some((other) => other.beams && !other.isHidden)) return chord
  const notes = chord.notes.map(({ pitch }): Note => ({ pitch, notehead: "none" }))
  return { ...chord, notes, dotCount: 0, isHidden: false }
}

/** Plans each chord of `voice`, and adds the visible ones to their staff's `chords`. */
export function planVoice(voice: Voice, staves: StaffPlan[]): ChordPlan[] {
  const voicePlans: ChordPlan[] = []
  let graceOrder = 0
  for (let index = voice.chords.length - 1; index >= 0; index--) {
    const chord = restoreBeamedStem(voice.chords[index], voice)
    graceOrder = chord.grace ? graceOrder - 1 : 0
    const plans = splitChordByStaff(chord, staves, voice.id)
    for (const plan of plans) {
      const isLoneWhole = voice.chords.length === 1 && chord.value === "whole"
      plan.graceOrder = graceOrder
      plan.isCentred = isRest(plan) && (chord.isMeasureRest === true || isLoneWhole)
      if (!chord.isHidden && (plan.staff.hasRhythm || !isRest(plan))) plan.staff.chords.push(plan)
    }
    voicePlans.push(plans[0])
  }
  return voicePlans.reverse()
}
