import type { ChartInstrument } from "../instruments"
import { fingerNotes, formatChords, formatMelody } from "./finger-music"

describe("scales", () => {
  it.each([
    ["violin", "G3 A3 B3 C4 D4 E4 F#4 G4 A4 B4 C5 D5 E5 F#5 G5", "G:0123 D:0123 A:0123 E:012"],
    ["violin", "G5 F#5 E5 D5 C5 B4 A4 G4 F#4 E4 D4 C4 B3 A3 G3", "E:210 A:3210 D:3210 G:3210"],
    ["violin", "A3 B3 C#4 D4 E4 F#4 G#4 A4 B4 C#5 D5 E5 F#5 G#5 A5", "G:123 D:0123 A:0123 E:0123"],
    ["violin", "Bb3 C4 D4 Eb4 F4 G4 A4 Bb4 C5 D5 Eb5 F5 G5 A5 Bb5", "G:23 D:0123 A:01234 E:1234"],
    ["violin", "D4 E4 F#4 G4 A4 B4 C#5 D5 E5 F#5 G5 A5 B5 C#6 D6", "D:0123 A:0123 E:0121234"],
    ["cello", "C2 D2 E2 F2 G2 A2 B2 C3 D3 E3 F3 G3 A3 B3 C4", "C:0134 G:0134 D:0124 A:012"],
    ["cello", "D2 E2 F#2 G2 A2 B2 C#3 D3 E3 F#3 G3 A3 B3 C#4 D4", "C:124 G:0124 D:0134 A:0134"],
    ["cello", "G2 A2 B2 C3 D3 E3 F#3 G3 A3 B3 C4 D4 E4 F#4 G4", "G:0134 D:0134 A:0124134"],
    ["erhu", "D4 E4 F#4 G4 A4 B4 C#5 D5 E5", "D:0123 A:01234"],
    ["erhu", "G4 A4 B4 C5 D5 E5 F#5 G5", "D:3 A:0121234"],
    ["guitar", "C3 D3 E3 F3 G3 A3 B3 C4", "A:3 D:023 G:02 B:01"],
    ["ukulele", "C4 D4 E4 F4 G4 A4 B4 C5", "C:02 E:013 A:023"],
  ] as const)("fingers on the %s: %s", async (instrument, notes, expected) => {
    expect(formatMelody(await fingerNotes(instrument, notes))).toBe(expected)
  })
})

describe.each([
  {
    instrument: "guitar",
    chords: [
      ["C", "C3+E3+G3+C4+E4", "x32010/x32010"],
      ["G", "G2+B2+D3+G3+B3+G4", "320003/210003"],
      ["D", "D3+A3+D4+F#4", "xx0232/xx0132"],
      ["Am", "A2+E3+A3+C4+E4", "x02210/x02310"],
      ["Em", "E2+B2+E3+G3+B3+E4", "022000/023000"],
      ["A", "A2+E3+A3+C#4+E4", "x02220/x01230"],
      ["B7", "B2+D#3+A3+B3+F#4", "x21202/x21304"],
      ["F", "F2+C3+F3+A3+C4+F4", "133211/134211"],
      ["Bm", "B2+F#3+B3+D4+F#4", "x24432/x13421"],
      ["Bb", "Bb2+F3+Bb3+D4+F4", "x13331/x12341"],
    ],
  },
  {
    instrument: "ukulele",
    chords: [
      ["C", "G4+C4+E4+C5", "0003/0003"],
      ["F", "A4+C4+F4+A4", "2010/2010"],
      ["G", "G4+D4+G4+B4", "0232/0132"],
      ["Am", "A4+C4+E4+A4", "2000/2000"],
      ["D7", "A4+D4+F#4+C5", "2223/1112"],
      ["Bb", "Bb4+D4+F4+Bb4", "3211/3211"],
    ],
  },
] satisfies { instrument: ChartInstrument; chords: string[][] }[])(
  "$instrument chords",
  ({ instrument, chords }) => {
    it.each(chords)("fingers %s", async (_, notes, expected) => {
      expect(formatChords(await fingerNotes(instrument, notes))).toEqual([expected])
    })

    it("keeps the same shapes in a progression", async () => {
      const progression = await fingerNotes(instrument, chords.map(([, notes]) => notes).join(" "))

      expect(formatChords(progression)).toEqual(chords.map((chord) => chord[2]))
    })
  }
)

describe("violin", () => {
  it.each([
    ["G#4", "D:3"],
    ["Ab4", "D:4"],
  ])("takes the finger for %s from its spelling", async (note, expected) => {
    expect(formatMelody(await fingerNotes("violin", note))).toBe(expected)
  })

  it("uses the fourth finger rather than cross strings for one note", async () => {
    expect(formatMelody(await fingerNotes("violin", "D5 E5 D5"))).toBe("A:343")
  })

  it("stays in third position between notes that need it", async () => {
    expect(formatMelody(await fingerNotes("violin", "D6 A5 B5 D6"))).toBe("E:4124")
  })
})

describe("notes that cannot be played", () => {
  it.each([
    ["violin", "F#3", "out-of-range"],
    ["erhu", "C4", "out-of-range"],
    ["ukulele", "E6", "out-of-range"],
    ["guitar", "C2+E3", "out-of-range"],
    ["guitar", "E2+F2", "unplayable-chord"],
    ["guitar", "F2+E5", "unplayable-chord"],
    ["violin", "G3+A3", "unplayable-chord"],
    ["erhu", "D4+A4", "unplayable-chord"],
    ["ukulele", "C4+E4+G4+C5+E5", "unplayable-chord"],
  ] as const)("reports on the %s that %s is %s", async (instrument, notes, expected) => {
    const { fingerings } = await fingerNotes(instrument, notes)

    expect(fingerings[0]).toMatchObject({ status: expected, stops: [] })
  })

  it("fingers the notes around them", async () => {
    expect(formatMelody(await fingerNotes("violin", "A3 C3 B3"))).toBe("G:12")
  })
})
