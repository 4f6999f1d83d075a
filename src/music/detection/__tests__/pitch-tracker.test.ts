import { uniq } from "es-toolkit/array"

import { type PlayedNote, synthesizeBuffer, type SynthesisOptions } from "@dev/fixtures/synthesis"
import { trackRecording } from "@dev/tools/stream-recording"

import { convertFrequencyToMidi } from "../../notation/pitch"

function trackNotes(notes: PlayedNote[], options?: SynthesisOptions) {
  return trackRecording(synthesizeBuffer(notes, { startTimeMs: 0, durationMs: 510 }, options))
}

function trackTone(pitches: number[], options?: SynthesisOptions) {
  return trackNotes([{ onsetMs: 0, durationMs: 1000, pitches }], options)
}

function listNearestPitches(readings: ReturnType<typeof trackNotes>) {
  return uniq(
    readings.flatMap(({ frequencyHz }) =>
      frequencyHz === null ? [] : Math.round(convertFrequencyToMidi(frequencyHz, 440))
    )
  )
}

it.each([
  [22.5, 44100],
  [40.2, 48000],
  [69.08, 16000],
  [88.9, 96000],
  [107.2, 44100],
])("reads pitch %d within half a cent at %d Hz", (pitch, sampleRateHz) => {
  const { frequencyHz } = trackTone([pitch], { sampleRateHz }).at(-1)!

  expect(convertFrequencyToMidi(frequencyHz!, 440)).toBeCloseTo(pitch, 2)
})

it("reads a low string whose fundamental is missing", () => {
  expect(trackTone([28], { timbre: "bass" }).at(-1)!.frequencyHz).toBeCloseTo(41.2, 1)
})

it("reads a tone in noise that is as loud as it is", () => {
  const readings = trackTone([69], { timbre: "sine", amplitude: 0.01, noiseAmplitude: 0.012 })

  expect(readings.at(-1)!.frequencyHz).toBeCloseTo(440, 0)
})

it("gives 10 readings in half a second", () => {
  expect(trackTone([69])).toHaveLength(10)
})

it("reads G3 within 150 ms", () => {
  expect(listNearestPitches(trackTone([55]).filter(({ timeMs }) => timeMs <= 150))).toEqual([55])
})

it.each([
  [62, 69],
  [40, 45],
  [55, 59],
])("reads no other note between %d and %d", (firstPitch, secondPitch) => {
  const readings = trackNotes([
    { onsetMs: 0, durationMs: 260, pitches: [firstPitch], isSlurred: true },
    { onsetMs: 250, durationMs: 500, pitches: [secondPitch] },
  ])

  expect(listNearestPitches(readings)).toEqual([firstPitch, secondPitch])
})

it("gives no reading for two strings a fifth apart", () => {
  expect(trackTone([62, 69]).at(-1)!.frequencyHz).toBeNull()
})

it.each([0, 0.1])("gives no reading in noise of amplitude %d", (noiseAmplitude) => {
  expect(listNearestPitches(trackNotes([], { noiseAmplitude }))).toEqual([])
})

it.each([
  [0.1, -23],
  [0, -120],
])("reports a sine of amplitude %d at %d dBFS", (amplitude, expectedLevelDb) => {
  const readings = trackTone([69], { timbre: "sine", amplitude, noiseAmplitude: 0 })

  expect(readings.at(-1)!.levelDb).toBeCloseTo(expectedLevelDb, 0)
})
