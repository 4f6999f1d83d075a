import { MAX_FREQUENCY_HZ, MIN_FREQUENCY_HZ } from "../detection/spectral-peaks"
import { convertMidiToFrequency } from "../notation/pitch"
import type { ExpectedNote } from "./expected-note"

const PITCH_TOLERANCE_SEMITONES = 0.5
const MAX_TRILL_SEMITONES = 2
/** A shorter note rings on for at least this long. */
const MIN_DURATION_MS = 60

export interface PitchOptions {
  /** Judges onsets only: Rhythm practice is on, or the part is chordal or unpitched. */
  isRhythmOnly: boolean
  a4Hz: number
}

interface PitchRange {
  expectedHz: number
  minHz: number
  maxHz: number
}

/** What the input must contain to satisfy one note, and where the notes beside it are. */
export interface NoteTarget {
  onsetMs: number
  durationMs: number
  /** Absent when only the onset is judged. */
  pitchRange: PitchRange | undefined
  previousOnsetMs: number
  nextOnsetMs: number
  /** Whether one sound can satisfy both this note and the next. */
  isNextInterchangeable: boolean
}

function getPitchRange(
  note: ExpectedNote,
  { isRhythmOnly, a4Hz }: PitchOptions
): PitchRange | undefined {
  if (isRhythmOnly || note.pitches.length !== 1) return undefined
  const [pitch] = note.pitches
  const highestPitch = note.isTrill ? pitch + MAX_TRILL_SEMITONES : pitch
  const minHz = convertMidiToFrequency(pitch - PITCH_TOLERANCE_SEMITONES, a4Hz)
  const maxHz = convertMidiToFrequency(highestPitch + PITCH_TOLERANCE_SEMITONES, a4Hz)
  const isDetectable = minHz >= MIN_FREQUENCY_HZ && maxHz <= MAX_FREQUENCY_HZ
  return isDetectable
    ? { expectedHz: convertMidiToFrequency(pitch, a4Hz), minHz, maxHz }
    : undefined
}

export function createNoteTarget(
  notes: readonly ExpectedNote[],
  noteIndex: number,
  options: PitchOptions
): NoteTarget {
  const note = notes[noteIndex]
  const nextNote = notes.at(noteIndex + 1)
  const nextOnsetMs = nextNote?.onsetMs ?? Infinity
  const pitchRange = getPitchRange(note, options)
  const nextPitchRange = nextNote && getPitchRange(nextNote, options)
  return {
    onsetMs: note.onsetMs,
    durationMs: Math.max(MIN_DURATION_MS, Math.min(note.durationMs, nextOnsetMs - note.onsetMs)),
    pitchRange,
    previousOnsetMs: noteIndex === 0 ? -Infinity : notes[noteIndex - 1].onsetMs,
    nextOnsetMs,
    isNextInterchangeable:
      nextPitchRange === undefined || isInPitchRange(nextPitchRange.expectedHz, pitchRange),
  }
}

/** Whether a detected frequency satisfies `range`. Any frequency satisfies an absent range. */
export function isInPitchRange(
  frequencyHz: number | undefined,
  range: PitchRange | undefined
): boolean {
  if (frequencyHz === undefined) return false
  return range === undefined || (frequencyHz >= range.minHz && frequencyHz <= range.maxHz)
}
