import { convertPitchToMidi, type Pitch, STEPS } from "@/music/notation/pitch"

import { SEMITONES_PER_STEP } from "./hand-frames"

/** Counts letter names from C0. */
export function getStepIndex({ step, octave }: Pitch): number {
  return octave * STEPS.length + STEPS.indexOf(step)
}

/** Spells `midiPitch` as the transposition of `writtenPitch` by the usual interval of that size. */
export function transposeSpelling(writtenPitch: Pitch, midiPitch: number): Pitch {
  const semitones = midiPitch - convertPitchToMidi(writtenPitch)
  if (semitones === 0) return writtenPitch
  const stepIndex = getStepIndex(writtenPitch) + Math.round(semitones / SEMITONES_PER_STEP)
  const octave = Math.floor(stepIndex / STEPS.length)
  const step = STEPS[stepIndex - octave * STEPS.length]
  return { step, octave, alter: midiPitch - convertPitchToMidi({ step, octave, alter: 0 }) }
}
