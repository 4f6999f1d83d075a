import {
  convertFrequencyToMidi,
  convertMidiToFrequency,
  convertPitchToMidi,
  spellMidiPitch,
} from "../pitch"

it.each([
  [{ step: "C", alter: 0, octave: 4 }, 60],
  [{ step: "C", alter: -1, octave: 4 }, 59],
  [{ step: "B", alter: 2, octave: 3 }, 61],
] as const)("converts %j to MIDI pitch %i", (pitch, expected) => {
  expect(convertPitchToMidi(pitch)).toBe(expected)
})

it.each([
  [70, "sharp", { step: "A", alter: 1, octave: 4 }],
  [70, "flat", { step: "B", alter: -1, octave: 4 }],
  [23, "flat", { step: "B", alter: 0, octave: 0 }],
] as const)("spells MIDI pitch %i with a %s as %j", (midiPitch, accidental, expected) => {
  expect(spellMidiPitch(midiPitch, accidental)).toEqual(expected)
})

it("tunes a MIDI pitch to the given A4", () => {
  expect(convertMidiToFrequency(57, 442)).toBe(221)
})

it("converts a frequency to a fractional MIDI pitch", () => {
  expect(convertFrequencyToMidi(442, 440)).toBeCloseTo(69.0785, 4)
})
