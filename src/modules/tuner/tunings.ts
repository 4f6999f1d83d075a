import type { TFunction } from "i18next"

import { formatNoteWithOctave } from "@/localization/note-names"
import type { TunerInstrument, TunerSettings } from "@/modules/settings/tuner-settings"
import { type Pitch, STEPS } from "@/music/notation/pitch"

type StringSetName =
  | "standard"
  | "dropD"
  | "dadgad"
  | "openG"
  | "halfStepDown"
  | "fourStrings"
  | "fiveStrings"
  | "highG"
  | "lowG"
  | "baritone"

interface StringSet {
  name: StringSetName
  pitchNames: string[]
}

/** The first set of each instrument is its default. */
const STRING_SETS: Partial<Record<TunerInstrument, StringSet[]>> = {
  violin: [{ name: "standard", pitchNames: ["G3", "D4", "A4", "E5"] }],
  viola: [{ name: "standard", pitchNames: ["C3", "G3", "D4", "A4"] }],
  cello: [{ name: "standard", pitchNames: ["C2", "G2", "D3", "A3"] }],
  "double-bass": [{ name: "standard", pitchNames: ["E1", "A1", "D2", "G2"] }],
  erhu: [{ name: "standard", pitchNames: ["D4", "A4"] }],
  guitar: [
    { name: "standard", pitchNames: ["E2", "A2", "D3", "G3", "B3", "E4"] },
    { name: "dropD", pitchNames: ["D2", "A2", "D3", "G3", "B3", "E4"] },
    { name: "dadgad", pitchNames: ["D2", "A2", "D3", "G3", "A3", "D4"] },
    { name: "openG", pitchNames: ["D2", "G2", "D3", "G3", "B3", "D4"] },
    { name: "halfStepDown", pitchNames: ["E♭2", "A♭2", "D♭3", "G♭3", "B♭3", "E♭4"] },
  ],
  "bass-guitar": [
    { name: "fourStrings", pitchNames: ["E1", "A1", "D2", "G2"] },
    { name: "fiveStrings", pitchNames: ["B0", "E1", "A1", "D2", "G2"] },
  ],
  ukulele: [
    { name: "highG", pitchNames: ["G4", "C4", "E4", "A4"] },
    { name: "lowG", pitchNames: ["G3", "C4", "E4", "A4"] },
    { name: "baritone", pitchNames: ["D3", "G3", "B3", "E4"] },
  ],
}

/** How far the written pitch lies above the sounding one. */
const TRANSPOSE_SEMITONES: Partial<Record<TunerInstrument, number>> = {
  clarinet: 2,
  trumpet: 2,
  "tenor-saxophone": 14,
  "alto-saxophone": 9,
  horn: 7,
}

const ACCIDENTAL_ALTERS: Partial<Record<string, number>> = { "♭": -1, "♯": 1 }

export function getStringSets(instrument: TunerInstrument): StringSet[] {
  return STRING_SETS[instrument] ?? []
}

export function findStringSet({ instrument, stringSet }: TunerSettings): StringSet | undefined {
  return getStringSets(instrument).find(({ pitchNames }) => pitchNames.join() === stringSet.join())
}

export function getInstrumentDefaults(instrument: TunerInstrument): Omit<TunerSettings, "a4Hz"> {
  const transposeSemitones = TRANSPOSE_SEMITONES[instrument] ?? 0
  return {
    instrument,
    stringSet: getStringSets(instrument).at(0)?.pitchNames ?? [],
    transposed: transposeSemitones !== 0,
    transposeSemitones,
  }
}

/** Whether there is a choice of string sets or of note names. */
export function hasTuningOptions(instrument: TunerInstrument): boolean {
  return getStringSets(instrument).length > 1 || instrument in TRANSPOSE_SEMITONES
}

/** Parses an entry of `TunerSettings.stringSet`, such as "E♭2". */
export function parsePitchName(name: string): Pitch {
  const step = STEPS.find((candidate) => name.startsWith(candidate))
  if (step === undefined) throw new RangeError(`name must start with A to G, received "${name}"`)
  return { step, alter: ACCIDENTAL_ALTERS[name[1]] ?? 0, octave: Number(name.at(-1)) }
}

export function formatStringSet(stringSet: readonly string[], t: TFunction): string {
  return stringSet.map((name) => formatNoteWithOctave(parsePitchName(name), t)).join(" ")
}
