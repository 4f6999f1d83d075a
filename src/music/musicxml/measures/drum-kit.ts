import type { Note } from "../../notation/chord"

const SNARE_KEY = 38
const CLOSED_HI_HAT_KEY = 42

/** Bass drums, toms and snare, by their usual position on a five-line percussion staff. */
const DRUM_KEYS: Partial<Record<string, number>> = {
  E4: 35,
  F4: 36,
  G4: 41,
  A4: 43,
  C5: SNARE_KEY,
  D5: 47,
  E5: 48,
  F5: 50,
}
/** Pedal hi-hat, side stick, ride, hi-hat and crashes, which have cross noteheads. */
const CYMBAL_KEYS: Partial<Record<string, number>> = {
  D4: 44,
  C5: 37,
  F5: 51,
  G5: CLOSED_HI_HAT_KEY,
  A5: 49,
  B5: 57,
}

/** Returns the General MIDI key of an unpitched note for which the file names no sound. */
export function getDrumKitKey({ pitch, notehead }: Note): number {
  const position = `${pitch.step}${pitch.octave}`
  const isCymbal = notehead === "x" || notehead === "circle-x"
  return isCymbal
    ? (CYMBAL_KEYS[position] ?? CLOSED_HI_HAT_KEY)
    : (DRUM_KEYS[position] ?? SNARE_KEY)
}
