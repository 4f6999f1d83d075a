const A4_PITCH = 69

/** Converts a MIDI pitch, which can be fractional, to its equal-tempered frequency. */
export function convertPitchToHz(pitch: number, a4Hz: number): number {
  return a4Hz * 2 ** ((pitch - A4_PITCH) / 12)
}

/** Converts a frequency to a fractional MIDI pitch: 69.25 is 25 cents above A4. */
export function convertHzToPitch(frequencyHz: number, a4Hz: number): number {
  return A4_PITCH + 12 * Math.log2(frequencyHz / a4Hz)
}
