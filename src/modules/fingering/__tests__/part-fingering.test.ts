import { buildNoteXml } from "@dev/fixtures/musicxml"

import { fingerMeasure, formatChords, formatMelody, GUITAR_CLEF } from "./finger-music"

function buildMarkedNote(name: string, marks: Record<string, string | number>) {
  const marksXml = Object.entries(marks).map(([tag, value]) => `<${tag}>${value}</${tag}>`)
  return buildNoteXml(name, 1, `<notations><technical>${marksXml.join("")}</technical></notations>`)
}

function buildStaffDetails(childrenXml: string) {
  return `${GUITAR_CLEF}<attributes><staff-details>${childrenXml}</staff-details></attributes>`
}

describe("marks in the file", () => {
  it.each([
    [{ fingering: 1 }, "A:1"],
    [{ fingering: "2-1" }, "A:2"],
    [{ string: 3, fingering: 4 }, "D:4"],
    [{ string: 1 }, "A:3"],
    [{ fingering: 0 }, "A:3"],
    [{ fingering: 5 }, "A:3"],
  ])("plays a violin D5 marked %j as %s", async (marks, expected) => {
    expect(formatMelody(await fingerMeasure("violin", buildMarkedNote("D5", marks)))).toBe(expected)
  })

  it("continues in the position that a marked finger sets", async () => {
    const measure = `${buildMarkedNote("D5", { fingering: 1 })} E5:1 F#5:1 G5:1`

    expect(formatMelody(await fingerMeasure("violin", measure))).toBe("A:1234")
  })

  it("ignores the finger marks of another instrument", async () => {
    const measure = buildMarkedNote("D5", { fingering: 1 })

    expect(formatMelody(await fingerMeasure("violin", measure, "Piano"))).toBe("A:3")
  })

  it("follows tablature", async () => {
    const measure = buildMarkedNote("E4", { string: 3, fret: 9, fingering: 2 })

    expect(formatChords(await fingerMeasure("guitar", measure))).toEqual(["xxx9xx/xxx2xx"])
  })

  it("ignores guitar tablature on the ukulele", async () => {
    const measure = buildMarkedNote("E4", { string: 3, fret: 9 })

    expect(formatMelody(await fingerMeasure("ukulele", measure, "Guitar"))).toBe("E:0")
  })

  it("counts frets from a capo", async () => {
    const measure =
      buildStaffDetails("<capo>2</capo>") + buildMarkedNote("F#4", { string: 1, fret: 0 })

    expect(formatChords(await fingerMeasure("guitar", measure))).toEqual(["xxxxx0/xxxxx0"])
  })

  it("adopts the tuning of the tablature", async () => {
    const tuningXml = ["D2", "A2", "D3", "G3", "B3", "E4"].map(
      ([step, octave], index) =>
        `<staff-tuning line="${index + 1}"><tuning-step>${step}</tuning-step><tuning-octave>${octave}</tuning-octave></staff-tuning>`
    )
    const measure =
      buildStaffDetails(tuningXml.join("")) + buildMarkedNote("D2", { string: 6, fret: 0 })

    expect(formatChords(await fingerMeasure("guitar", measure))).toEqual(["0xxxxx/0xxxxx"])
  })
})

describe("sounding pitch", () => {
  it.each([
    ["a plain treble clef", "C4:1"],
    ["an octave clef", `${GUITAR_CLEF} C3:1`],
    [
      "a transposition",
      "<attributes><transpose><chromatic>0</chromatic><octave-change>-1</octave-change></transpose></attributes> C4:1",
    ],
  ])("plays the guitar's written middle C on the A string, given %s", async (_, measure) => {
    expect(formatMelody(await fingerMeasure("guitar", measure))).toBe("A:3")
  })

  it("keeps the octave of a guitar part that would fall below the lowest string", async () => {
    expect(formatMelody(await fingerMeasure("guitar", "E2:1 C4:1"))).toBe("E:0 B:1")
  })

  it("respells the notes of a transposing instrument", async () => {
    const measure =
      "<attributes><transpose><chromatic>-2</chromatic></transpose></attributes> Bb4:1"

    const { fingerings } = await fingerMeasure("violin", measure, "Clarinet")

    expect(fingerings[0].notes[0].pitch).toEqual({ step: "A", alter: -1, octave: 4 })
  })
})
