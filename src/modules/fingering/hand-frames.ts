import { range } from "es-toolkit/math"

import { type HandFrame, type Reach, THUMB } from "./types"

export const SEMITONES_PER_STEP = 12 / 7

/** One finger to a letter name, then extensions, then contractions for chords. */
const STEP_REACHES: Reach[] = [
  { finger: 1, offset: 0, cost: 0 },
  { finger: 2, offset: 1, cost: 0 },
  { finger: 3, offset: 2, cost: 0 },
  { finger: 4, offset: 3, cost: 0.2 },
  { finger: 1, offset: -1, cost: 0.9 },
  { finger: 4, offset: 4, cost: 1.5 },
  { finger: 2, offset: 0, cost: 2 },
  { finger: 3, offset: 1, cost: 2 },
  { finger: 4, offset: 2, cost: 2 },
]

/** One finger to a semitone, then the backward extension, then contractions for chords. */
const CELLO_CLOSED_REACHES: Reach[] = [
  { finger: 1, offset: 0, cost: 0 },
  { finger: 2, offset: 1, cost: 0 },
  { finger: 3, offset: 2, cost: 0 },
  { finger: 4, offset: 3, cost: 0 },
  { finger: 1, offset: -1, cost: 0.4 },
  { finger: 2, offset: 0, cost: 5 },
  { finger: 3, offset: 1, cost: 5 },
]

/** The forward extension: a whole tone between the first two fingers. */
const CELLO_EXTENDED_REACHES: Reach[] = [
  { finger: 1, offset: 0, cost: 0.1 },
  { finger: 2, offset: 2, cost: 0.2 },
  { finger: 3, offset: 3, cost: 0.3 },
  { finger: 4, offset: 4, cost: 0.3 },
]

/** Above the neck, three fingers play tones or semitones and the thumb can stop a string. */
const CELLO_UPPER_REACHES: Reach[] = [
  { finger: 1, offset: 0, cost: 0 },
  { finger: 2, offset: 1, cost: 0 },
  { finger: 2, offset: 2, cost: 0 },
  { finger: 3, offset: 3, cost: 0 },
  { finger: 3, offset: 2, cost: 0.4 },
  { finger: 3, offset: 4, cost: 0.3 },
  { finger: THUMB, offset: -2, cost: 2 },
  { finger: THUMB, offset: -1, cost: 2.5 },
]

/** One finger to a fret, then contractions for chords, then stretches. */
const FRET_REACHES: Reach[] = [
  { finger: 1, offset: 0, cost: 0 },
  { finger: 2, offset: 1, cost: 0 },
  { finger: 3, offset: 2, cost: 0 },
  { finger: 4, offset: 3, cost: 0.2 },
  { finger: 2, offset: 0, cost: 0.3 },
  { finger: 3, offset: 1, cost: 0.3 },
  { finger: 3, offset: 0, cost: 0.6 },
  { finger: 4, offset: 2, cost: 0.5 },
  { finger: 4, offset: 1, cost: 0.8 },
  { finger: 2, offset: 2, cost: 1.2 },
  { finger: 3, offset: 3, cost: 1.5 },
  { finger: 4, offset: 4, cost: 1.5 },
  { finger: 1, offset: -1, cost: 1.8 },
]

/** By position, from half position. First and third are learnt before the others. */
const VIOLIN_POSITION_COSTS = [0.6, 0, 0.7, 0.45, 0.9, 0.85]

export const VIOLIN_FRAMES = range(16).map((position): HandFrame => ({
  position,
  offset: position,
  semitones: Math.max(1, Math.round(position * SEMITONES_PER_STEP)),
  cost: VIOLIN_POSITION_COSTS.at(position) ?? 0.2 * position,
  reaches: STEP_REACHES,
}))

/** Erhu positions are about a fourth apart, and start a step higher or lower with the key. */
export const ERHU_FRAMES = [
  { position: 1, offset: 1, cost: 0 },
  { position: 2, offset: 3, cost: 0.6 },
  { position: 2, offset: 4, cost: 1.1 },
  { position: 3, offset: 6, cost: 1.2 },
  { position: 3, offset: 7, cost: 1 },
  { position: 4, offset: 10, cost: 1.4 },
  { position: 5, offset: 14, cost: 1.8 },
].map((frame): HandFrame => ({
  ...frame,
  semitones: Math.round(frame.offset * SEMITONES_PER_STEP),
  reaches: STEP_REACHES,
}))

const CELLO_NECK_FRAMES = [
  { position: 0, offset: 1, cost: 0.6 },
  { position: 1, offset: 2, cost: 0 },
  { position: 2, offset: 3, cost: 0.7 },
  { position: 2, offset: 4, cost: 0.7 },
  { position: 3, offset: 5, cost: 0.7 },
  { position: 3, offset: 6, cost: 0.8 },
  { position: 4, offset: 7, cost: 0.65 },
].flatMap((frame): HandFrame[] => [
  { ...frame, semitones: frame.offset, reaches: CELLO_CLOSED_REACHES },
  { ...frame, semitones: frame.offset, reaches: CELLO_EXTENDED_REACHES },
])

const CELLO_UPPER_FRAMES = range(8, 29).map((offset): HandFrame => ({
  position: Math.round(offset / SEMITONES_PER_STEP),
  offset,
  semitones: offset,
  cost: 0.4 + 0.08 * offset,
  reaches: CELLO_UPPER_REACHES,
}))

export const CELLO_FRAMES = [...CELLO_NECK_FRAMES, ...CELLO_UPPER_FRAMES]

export const FRETTED_FRAMES = range(1, 23).map((fret): HandFrame => ({
  position: fret,
  offset: fret,
  semitones: fret,
  // Leaving first position matters more than one more fret higher up.
  cost: 0.25 * (fret - 1) ** 0.75,
  reaches: FRET_REACHES,
}))
