import type { Instrument } from "@/music/notation/instrument"
import { convertPitchToMidi, type Pitch, type Step } from "@/music/notation/pitch"

import { CELLO_FRAMES, ERHU_FRAMES, FRETTED_FRAMES, VIOLIN_FRAMES } from "./hand-frames"
import type { StringInstrument } from "./types"

export const CHART_INSTRUMENTS = ["violin", "cello", "erhu", "guitar", "ukulele"] as const
export type ChartInstrument = (typeof CHART_INSTRUMENTS)[number]

function createPitch(step: Step, octave: number): Pitch {
  return { step, alter: 0, octave }
}

export const STRING_INSTRUMENTS: Record<ChartInstrument, StringInstrument> = {
  violin: {
    strings: [createPitch("G", 3), createPitch("D", 4), createPitch("A", 4), createPitch("E", 5)],
    capoFret: 0,
    maxSemitones: 29,
    isFretted: false,
    handUnit: "step",
    frames: VIOLIN_FRAMES,
    span: { relaxed: 0.27, max: 0.37 },
    maxChordSize: 4,
    transposeSemitones: 0,
  },
  cello: {
    strings: [createPitch("C", 2), createPitch("G", 2), createPitch("D", 3), createPitch("A", 3)],
    capoFret: 0,
    maxSemitones: 27,
    isFretted: false,
    handUnit: "semitone",
    frames: CELLO_FRAMES,
    span: { relaxed: 0.2, max: 0.2 },
    maxChordSize: 4,
    transposeSemitones: 0,
  },
  erhu: {
    strings: [createPitch("D", 4), createPitch("A", 4)],
    capoFret: 0,
    maxSemitones: 29,
    isFretted: false,
    handUnit: "step",
    frames: ERHU_FRAMES,
    span: { relaxed: 0.27, max: 0.3 },
    // The bow hair runs between the strings, and touches one at a time.
    maxChordSize: 1,
    transposeSemitones: 0,
  },
  guitar: {
    strings: [
      createPitch("E", 2),
      createPitch("A", 2),
      createPitch("D", 3),
      createPitch("G", 3),
      createPitch("B", 3),
      createPitch("E", 4),
    ],
    capoFret: 0,
    maxSemitones: 22,
    isFretted: true,
    handUnit: "semitone",
    frames: FRETTED_FRAMES,
    span: { relaxed: 0.16, max: 0.21 },
    maxChordSize: 6,
    transposeSemitones: -12,
  },
  ukulele: {
    strings: [createPitch("G", 4), createPitch("C", 4), createPitch("E", 4), createPitch("A", 4)],
    capoFret: 0,
    maxSemitones: 18,
    isFretted: true,
    handUnit: "semitone",
    frames: FRETTED_FRAMES,
    span: { relaxed: 0.2, max: 0.3 },
    maxChordSize: 4,
    transposeSemitones: 0,
  },
}

/** Returns the chart that a player of `instrument` reads, if there is one. */
export function findChartInstrument(instrument: Instrument): ChartInstrument | undefined {
  if (instrument === "electric-guitar") return "guitar"
  return CHART_INSTRUMENTS.find((chartInstrument) => chartInstrument === instrument)
}

export function listOpenMidiPitches({ strings, capoFret }: StringInstrument): number[] {
  return strings.map((pitch) => convertPitchToMidi(pitch) + capoFret)
}

export function getMidiRange(instrument: StringInstrument): { min: number; max: number } {
  const openPitches = listOpenMidiPitches(instrument)
  return {
    min: Math.min(...openPitches),
    max: Math.max(...openPitches) + instrument.maxSemitones - instrument.capoFret,
  }
}

/** Returns how far from the nut a stop lies, as a fraction of the string's length. */
export function getStopDistance(semitones: number): number {
  return 1 - 2 ** (-semitones / 12)
}
