import { clamp } from "es-toolkit/math"

import type { Accidental } from "@/music/notation/chord"
import type { KeySignature } from "@/music/notation/notation"
import type { PitchClass, Step } from "@/music/notation/pitch"

import type { GlyphName } from "../fonts/glyphs"
import type { StaffPlan } from "./types"

const SHARP_ORDER: Step[] = ["F", "C", "G", "D", "A", "E", "B"]
const SHARPS = SHARP_ORDER.map((step) => ({ step, alter: 1 }))
const FLATS = SHARP_ORDER.map((step) => ({ step, alter: -1 })).reverse()

const ACCIDENTAL_ALTERS: Record<Accidental, number> = {
  "flat-flat": -2,
  "three-quarters-flat": -1.5,
  flat: -1,
  "quarter-flat": -0.5,
  natural: 0,
  "quarter-sharp": 0.5,
  sharp: 1,
  "three-quarters-sharp": 1.5,
  "double-sharp": 2,
}

/** In quarter tones from a double flat. */
const ALTERATION_GLYPH_NAMES: GlyphName[] = [
  "accidentalDoubleFlat",
  "accidentalThreeQuarterTonesFlatZimmermann",
  "accidentalFlat",
  "accidentalQuarterToneFlatStein",
  "accidentalNatural",
  "accidentalQuarterToneSharpStein",
  "accidentalSharp",
  "accidentalThreeQuarterTonesSharpStein",
  "accidentalDoubleSharp",
]

export function getAlterationGlyphName(alter: number): GlyphName {
  return ALTERATION_GLYPH_NAMES[Math.round((clamp(alter, -2, 2) + 2) * 2)]
}

export function getAccidentalGlyphName(accidental: Accidental): GlyphName {
  return getAlterationGlyphName(ACCIDENTAL_ALTERS[accidental])
}

export function listKeyAccidentals({ fifths, customAccidentals }: KeySignature): PitchClass[] {
  return customAccidentals ?? (fifths > 0 ? SHARPS : FLATS).slice(0, Math.abs(fifths))
}

/** Keeps the file's accidentals, and adds those without which a pitch would be misread. */
export function assignAccidentals({ staff, chords, isTab }: StaffPlan): void {
  if (isTab || staff.clef.sign === "percussion") return
  const keyAccidentals = listKeyAccidentals(staff.key)
  const printedSigns = new Map<string, { alter: number; offsetBeats: number; order: number }>()
  for (const { heads, offsetBeats, graceOrder } of chords) {
    for (const head of heads) {
      const { pitch, accidental, hasTieStop, percussionKey, notehead } = head.note
      if (percussionKey !== undefined || notehead === "none") continue
      const position = pitch.step + pitch.octave
      const sign = printedSigns.get(position)
      const impliedAlter =
        (sign ?? keyAccidentals.find(({ step }) => step === pitch.step))?.alter ?? 0
      const isRequired = pitch.alter !== impliedAlter && !hasTieStop
      const isPrintedByOtherVoice = sign?.offsetBeats === offsetBeats && sign.order === graceOrder
      if (!isRequired && (accidental === undefined || isPrintedByOtherVoice)) continue
      head.accidental = accidental
        ? getAccidentalGlyphName(accidental)
        : getAlterationGlyphName(pitch.alter)
      printedSigns.set(position, { alter: pitch.alter, offsetBeats, order: graceOrder })
    }
  }
}
