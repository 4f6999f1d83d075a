import { i18n } from "@/localization/i18n"
import { formatNoteWithOctave } from "@/localization/note-names"
import { TUNER_INSTRUMENTS, type TunerSettings } from "@/modules/settings/tuner-settings"
import { convertPitchToMidi } from "@/music/notation/pitch"

import { createBufferAnalyzer } from "../input-analysis"
import { getInstrumentDefaults, getStringSets, parsePitchName } from "../tunings"
import { synthesizeSilence, synthesizeTone } from "./synthesize-tone"

function createAnalyzer(settings: Partial<TunerSettings> = {}) {
  const defaults = getInstrumentDefaults(settings.instrument ?? "chromatic")
  return createBufferAnalyzer({ ...defaults, a4Hz: 440, ...settings })
}

function measurePitch(pitch: number, settings: Partial<TunerSettings>, lockedStringIndex?: number) {
  const analysis = createAnalyzer(settings)(synthesizeTone(pitch, 500), lockedStringIndex)
  const measurement = analysis?.measurement
  return (
    measurement && [
      formatNoteWithOctave(measurement.target.displayedPitch, i18n.t),
      measurement.cents,
    ]
  )
}

it.each([
  [415, ["B♭4", 1]],
  [440, ["A4", 0]],
  [442, ["A4", -8]],
  [466, ["G♯4", 1]],
])("with A4 at %i Hz, reads 440 Hz as %j", (a4Hz, expectedReading) => {
  expect(measurePitch(69, { a4Hz })).toEqual(expectedReading)
})

it.each([
  ["clarinet", "B4"],
  ["trumpet", "B4"],
  ["tenor-saxophone", "B5"],
  ["alto-saxophone", "F♯5"],
  ["horn", "E5"],
  ["flute", "A4"],
  ["dizi", "A4"],
] as const)("names concert A4 on the %s %s", (instrument, expectedName) => {
  expect(measurePitch(69, { instrument })).toEqual([expectedName, 0])
})

it("names the sounding note when transposition is off", () => {
  expect(measurePitch(69, { instrument: "horn", transposed: false })).toEqual(["A4", 0])
})

it("measures a slack string against the nearest open string", () => {
  expect(measurePitch(60.5, { instrument: "violin" })).toEqual(["D4", -150])
})

it("measures against the locked string, although another is nearer", () => {
  expect(measurePitch(63, { instrument: "violin" }, 2)).toEqual(["A4", -600])
})

it.each(TUNER_INSTRUMENTS.flatMap(getStringSets))(
  "finds each string of $pitchNames",
  ({ pitchNames }) => {
    const readings = pitchNames.map((name) =>
      measurePitch(convertPitchToMidi(parsePitchName(name)) - 0.2, { stringSet: pitchNames })
    )

    expect(readings).toEqual(pitchNames.map((name) => [name, -20]))
  }
)

it.each([
  [3900, false],
  [4100, true],
])("after %i ms of silence, isTooQuiet is %s", (durationMs, isTooQuiet) => {
  expect(createAnalyzer()(synthesizeSilence(durationMs))).toMatchObject({ isTooQuiet })
})

it("shows no note for a faint hum", () => {
  const hum = synthesizeTone(43.35, 1000, { amplitude: 0.0001, noiseAmplitude: 0 })

  expect(createAnalyzer()(hum)).toMatchObject({ measurement: undefined })
})

it("does not take a tone of more than 30 s for playing", () => {
  const hum = synthesizeTone(43.35, 31_000, { timbre: "sine" })

  expect(createAnalyzer()(hum)).toMatchObject({ measurement: { cents: 35 }, isNotePlayed: false })
})
