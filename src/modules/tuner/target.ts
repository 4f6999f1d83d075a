import type { TunerSettings } from "@/modules/settings/tuner-settings"
import { convertPitchToMidi, type Pitch, spellMidiPitch } from "@/music/notation/pitch"

import { parsePitchName } from "./tunings"

export const IN_TUNE_CENTS = 5

const A4_MIDI = 69
const C4_MIDI = 60

/** The pitch that the needle measures against. */
export interface Target {
  /** Sounding pitch. */
  midiPitch: number
  /** Concert or written, as the settings say. */
  displayedPitch: Pitch
  stringIndex?: number
}

type Intonation = "flat" | "inTune" | "sharp"

/** Names the black keys C♯, E♭, F♯, G♯ and B♭. */
function spellChromaticPitch(midiPitch: number): Pitch {
  const flatPitch = spellMidiPitch(midiPitch, "flat")
  return flatPitch.step === "E" || flatPitch.step === "B" ? flatPitch : spellMidiPitch(midiPitch)
}

/** Returns the sounding note of a written C. */
export function getInstrumentKey(transposeSemitones: number): Pitch {
  return spellChromaticPitch(C4_MIDI - transposeSemitones)
}

function getChromaticTarget(settings: TunerSettings, midiPitch: number): Target {
  const semitones = settings.transposed ? settings.transposeSemitones : 0
  return { midiPitch, displayedPitch: spellChromaticPitch(midiPitch + semitones) }
}

export function getStringTargets({ stringSet }: TunerSettings): Target[] {
  return stringSet.map(parsePitchName).map((displayedPitch, stringIndex) => ({
    midiPitch: convertPitchToMidi(displayedPitch),
    displayedPitch,
    stringIndex,
  }))
}

/** Returns the locked string, or else concert A4. */
export function getReferenceTarget(settings: TunerSettings, lockedStringIndex?: number): Target {
  if (lockedStringIndex === undefined) return getChromaticTarget(settings, A4_MIDI)
  return getStringTargets(settings)[lockedStringIndex]
}

/** Returns the locked string, or the one nearest to the integer `midiPitch`, or else that pitch. */
export function findTarget(
  settings: TunerSettings,
  midiPitch: number,
  lockedStringIndex?: number
): Target {
  const targets = getStringTargets(settings)
  if (targets.length === 0) return getChromaticTarget(settings, midiPitch)
  const distances = targets.map((target) => Math.abs(target.midiPitch - midiPitch))
  return targets[lockedStringIndex ?? distances.indexOf(Math.min(...distances))]
}

export function getIntonation(cents: number): Intonation {
  if (Math.abs(cents) <= IN_TUNE_CENTS) return "inTune"
  return cents < 0 ? "flat" : "sharp"
}
