import { createNotes, judgePerformance, shiftNotes } from "./performance"

const MELODY = createNotes([67, 69, 72])
const RHYTHM_ONLY = { isRhythmOnly: true }

describe("timing", () => {
  it.each([
    [0, "perfect"],
    [-35, "perfect"],
    [35, "perfect"],
    [-85, "good"],
    [85, "good"],
    [-145, "miss"],
    [145, "miss"],
    [170, "miss"],
  ])("judges playing that is %d ms late as %s", (delayMs, expected) => {
    expect(judgePerformance(MELODY, shiftNotes(MELODY, delayMs))).toEqual([
      expected,
      expected,
      expected,
    ])
  })

  it.each([
    [200, "perfect"],
    [0, "miss"],
  ])("judges input delayed by 200 ms with audioLatencyMs %d as %s", (audioLatencyMs, expected) => {
    const judgments = judgePerformance(MELODY, shiftNotes(MELODY, 200), {}, { audioLatencyMs })

    expect(judgments).toEqual([expected, expected, expected])
  })

  it("follows sixteenths that are all late by more than half a note", () => {
    const notes = createNotes([74, 76, 77], 125)

    expect(judgePerformance(notes, shiftNotes(notes, 85))).toEqual(["good", "good", "good"])
  })

  it("gives one played onset to one of two notes", () => {
    const playedNote = { onsetMs: 380, durationMs: 300, pitches: [69] }

    expect(judgePerformance(createNotes([69, 69], 160), [playedNote])).toEqual(["good", "miss"])
  })
})

describe("pitch", () => {
  it.each([
    [0.45, "perfect"],
    [-0.45, "perfect"],
    [0.55, "miss"],
    [-0.55, "miss"],
    [7, "miss"],
    [12, "miss"],
    [-12, "miss"],
  ])("judges a note that is %d semitones off as %s", (errorSemitones, expected) => {
    expect(judgePerformance(createNotes([69]), createNotes([69 + errorSemitones]))).toEqual([
      expected,
    ])
  })

  it.each([
    [415, "perfect"],
    [440, "miss"],
  ])("judges an instrument tuned to 415 Hz with a4Hz %d as %s", (a4Hz, expected) => {
    const notes = createNotes([69])

    expect(judgePerformance(notes, notes, { a4Hz: 415 }, { a4Hz })).toEqual([expected])
  })

  it("misses only the wrong note in a fast passage", () => {
    const judgments = judgePerformance(
      createNotes([79, 77, 76, 74], 115),
      createNotes([79, 78, 76, 74], 115)
    )

    expect(judgments).toEqual(["perfect", "miss", "perfect", "perfect"])
  })

  it("judges only the onset of a chord in a melodic part", () => {
    expect(judgePerformance(createNotes([[62, 69], 71]), createNotes([60, 72]))).toEqual([
      "perfect",
      "miss",
    ])
  })

  it("judges only the onset of a note above the detectable range", () => {
    expect(judgePerformance(createNotes([112]), createNotes([112]))).toEqual(["perfect"])
  })
})

describe("articulation", () => {
  it("finds slurred semitones with vibrato", () => {
    const notes = createNotes([64, 65, 64])
    const slurredNotes = notes.map((note) => ({ ...note, isSlurred: true }))

    expect(judgePerformance(notes, slurredNotes, { vibratoCents: 30 })).toEqual([
      "perfect",
      "perfect",
      "perfect",
    ])
  })

  it("finds repeated notes", () => {
    const notes = createNotes([62, 62, 62])

    expect(judgePerformance(notes, notes)).toEqual(["perfect", "perfect", "perfect"])
  })

  it("does not take a held note with vibrato for repeated notes", () => {
    const judgments = judgePerformance(createNotes([62, 62, 62]), createNotes([62], 900), {
      vibratoCents: 30,
    })

    expect(judgments).toEqual(["perfect", "miss", "miss"])
  })

  it("ignores strings that are still ringing", () => {
    const notes = createNotes([45, 57, 64])
    const ringingNotes = notes.map((note) => ({ ...note, durationMs: 1500 }))

    expect(judgePerformance(notes, ringingNotes, { timbre: "plucked" })).toEqual([
      "perfect",
      "perfect",
      "perfect",
    ])
  })

  it("finds low notes whose fundamental is missing", () => {
    const notes = createNotes([23, 28, 29])

    expect(judgePerformance(notes, notes, { timbre: "bass" })).toEqual([
      "perfect",
      "perfect",
      "perfect",
    ])
  })

  it.each([
    [1, 60],
    [2, 60],
    [2, 90],
    [2, 150],
  ])(
    "takes a trill from %d semitones above, in notes of %d ms, as one note",
    (stepSemitones, durationMs) => {
      const trill = { onsetMs: 300, durationMs: 4 * durationMs, pitches: [72], isTrill: true }
      const upperPitch = 72 + stepSemitones
      const playedNotes = createNotes([upperPitch, 72, upperPitch, 72], durationMs).map((note) => ({
        ...note,
        isSlurred: true,
      }))

      expect(judgePerformance([trill], playedNotes)).toEqual(["perfect"])
    }
  )

  it("times a note, not the grace note before it", () => {
    const notes = createNotes([72])
    const graceNote = { onsetMs: 220, durationMs: 80, pitches: [74], isSlurred: true }

    expect(judgePerformance(notes, [graceNote, ...notes])).toEqual(["perfect"])
  })
})

describe("rhythm only", () => {
  it("accepts wrong pitches", () => {
    expect(judgePerformance(MELODY, createNotes([50, 81, 61]), {}, RHYTHM_ONLY)).toEqual([
      "perfect",
      "perfect",
      "perfect",
    ])
  })

  it("accepts claps", () => {
    expect(judgePerformance(MELODY, createNotes([[], [], []]), {}, RHYTHM_ONLY)).toEqual([
      "perfect",
      "perfect",
      "perfect",
    ])
  })

  it("does not give an omitted sixteenth the next note's onset", () => {
    const notes = createNotes([72, 74, 76, 77], 110)
    const playedNotes = [notes[0], notes[2], notes[3]]

    expect(judgePerformance(notes, playedNotes, {}, RHYTHM_ONLY)).toEqual([
      "perfect",
      "miss",
      "perfect",
      "perfect",
    ])
  })

  it("finds a single note that starts as a chord is released", () => {
    const notes = createNotes([[48, 55, 60, 64], 67])

    expect(judgePerformance(notes, notes, { timbre: "plucked" }, RHYTHM_ONLY)).toEqual([
      "perfect",
      "perfect",
    ])
  })
})

describe("input level", () => {
  it.each([0.3, 0.001])("finds notes of amplitude %d", (amplitude) => {
    const judgments = judgePerformance(MELODY, MELODY, {
      amplitude,
      noiseAmplitude: amplitude / 10,
    })

    expect(judgments).toEqual(["perfect", "perfect", "perfect"])
  })

  it.each([
    [0, false],
    [0, true],
    [0.1, false],
    [0.1, true],
  ])(
    "scores nothing in noise of amplitude %d with isRhythmOnly %s",
    (noiseAmplitude, isRhythmOnly) => {
      expect(judgePerformance(MELODY, [], { noiseAmplitude }, { isRhythmOnly })).toEqual([
        "miss",
        "miss",
        "miss",
      ])
    }
  )
})
