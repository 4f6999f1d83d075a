import { range } from "es-toolkit/math"
import * as fc from "fast-check"

import { spellMidiPitch } from "@/music/notation/pitch"

import { getMidiRange, STRING_INSTRUMENTS } from "../instruments"
import { chooseFingerings } from "../search/choose-fingerings"

describe.each([
  ["violin", [55, 62, 69, 76]],
  ["cello", [36, 43, 50, 57]],
  ["erhu", [62, 69]],
  ["guitar", [40, 45, 50, 55, 59, 64]],
  ["ukulele", [67, 60, 64, 69]],
] as const)("%s", (name, openPitches) => {
  const instrument = STRING_INSTRUMENTS[name]
  const { min, max } = getMidiRange(instrument)
  const noteArbitrary = fc
    .record(
      {
        midiPitch: fc.integer({ min: min - 2, max: max + 2 }),
        accidental: fc.constantFrom("sharp", "flat"),
        stringNumber: fc.integer({ min: 1, max: 7 }),
        fret: fc.nat(24),
        finger: fc.constantFrom(0, 1, 2, 3, 4),
      },
      { requiredKeys: ["midiPitch"] }
    )
    .map((note) => ({ ...note, pitch: spellMidiPitch(note.midiPitch, note.accidental) }))
  const playableFingeringsArbitrary = fc
    .array(
      fc.record({
        notes: fc.array(noteArbitrary, { minLength: 1, maxLength: 4 }),
        isAfterRest: fc.boolean(),
      }),
      { minLength: 10 }
    )
    .map((requests) =>
      chooseFingerings(instrument, requests).filter(({ status }) => status === "playable")
    )

  it("sounds the requested pitch with every chosen string and stop", () => {
    fc.assert(
      fc.property(playableFingeringsArbitrary, (fingerings) => {
        const stops = fingerings.flatMap((fingering) => fingering.stops)
        const notes = fingerings.flatMap((fingering) => fingering.notes)

        expect(stops.map((stop) => openPitches[stop.stringIndex] + stop.semitones)).toEqual(
          notes.map((note) => note.midiPitch)
        )
      })
    )
  })

  it("puts the notes of a chord on different strings", () => {
    fc.assert(
      fc.property(playableFingeringsArbitrary, (fingerings) => {
        const stringCounts = fingerings.map(
          ({ stops }) => new Set(stops.map((stop) => stop.stringIndex)).size
        )

        expect(stringCounts).toEqual(fingerings.map(({ notes }) => notes.length))
      })
    )
  })

  it.each(["sharp", "flat"] as const)("plays its whole range, spelled with %ss", (accidental) => {
    const requests = range(min, max + 1).map((midiPitch) => ({
      notes: [{ midiPitch, pitch: spellMidiPitch(midiPitch, accidental) }],
      isAfterRest: false,
    }))

    expect(
      chooseFingerings(instrument, requests).filter(({ status }) => status !== "playable")
    ).toEqual([])
  })
})
