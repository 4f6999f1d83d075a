import { type SynthesisOptions, synthesizeBuffer } from "@dev/fixtures/synthesis"

/** `pitch` is a fractional MIDI pitch at A4 = 440 Hz. */
export function synthesizeTone(pitch: number, durationMs: number, options?: SynthesisOptions) {
  const note = { onsetMs: 0, durationMs: 2 * durationMs, pitches: [pitch] }
  return synthesizeBuffer(
    [note],
    { startTimeMs: 0, durationMs },
    { sampleRateHz: 11_025, ...options }
  )
}

export function synthesizeSilence(durationMs: number) {
  return synthesizeBuffer(
    [],
    { startTimeMs: 0, durationMs },
    { sampleRateHz: 11_025, noiseAmplitude: 0 }
  )
}
