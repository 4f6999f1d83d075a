export const STEPS = ["C", "D", "E", "F", "G", "A", "B"] as const
export type Step = (typeof STEPS)[number]

export interface PitchClass {
  step: Step
  /** Semitones: -1 is flat, 1 is sharp. Microtones are fractional. */
  alter: number
}

/** Scientific pitch notation: middle C is C4. */
export interface Pitch extends PitchClass {
  octave: number
}

export const DEFAULT_A4_HZ = 440

const A4_MIDI = 69
const STEP_SEMITONES: Record<Step, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 }
const SHARP_STEPS: Step[] = ["C", "C", "D", "D", "E", "F", "F", "G", "G", "A", "A", "B"]
const FLAT_STEPS: Step[] = ["C", "D", "D", "E", "E", "F", "G", "G", "A", "A", "B", "B"]

/** Returns an integer: a microtone is rounded to the nearest semitone. */
export function convertPitchToMidi({ step, alter, octave }: Pitch): number {
  return (octave + 1) * 12 + STEP_SEMITONES[step] + Math.round(alter)
}

/** Spells the integer `midiPitch`, naming black keys with `accidental`. */
export function spellMidiPitch(midiPitch: number, accidental: "sharp" | "flat" = "sharp"): Pitch {
  const octave = Math.floor(midiPitch / 12) - 1
  const semitone = midiPitch - (octave + 1) * 12
  const step = (accidental === "sharp" ? SHARP_STEPS : FLAT_STEPS)[semitone]
  return { step, alter: semitone - STEP_SEMITONES[step], octave }
}

export function convertMidiToFrequency(midiPitch: number, a4Hz: number): number {
  return a4Hz * 2 ** ((midiPitch - A4_MIDI) / 12)
}

/** Returns a fractional MIDI pitch: 0.01 is one cent. */
export function convertFrequencyToMidi(frequencyHz: number, a4Hz: number): number {
  return A4_MIDI + 12 * Math.log2(frequencyHz / a4Hz)
}

/** Returns one sign for each semitone of `alter`, such as "♯" or "♭♭". */
export function formatAccidental(alter: number): string {
  const semitones = Math.round(alter)
  return (semitones < 0 ? "♭" : "♯").repeat(Math.abs(semitones))
}

/** Returns an English name such as "F♯", as chord symbols print it in every language. */
export function formatPitchClass({ step, alter }: PitchClass): string {
  return step + formatAccidental(alter)
}
