import { estimateFundamental, getHarmonicNumber } from "../detection/fundamental"
import type { Onset, RecentInput } from "../detection/input-analyzer"
import { findPeaks, findTonalPeaks, type SpectralPeak } from "../detection/spectral-peaks"
import { isInPitchRange, type NoteTarget } from "./note-target"

/** The start of a note is mostly noise and the previous note. */
const ATTACK_MS = 15
/** A sound that another attack cuts shorter than this is no note. */
const MIN_WINDOW_MS = 30
/** These fill FFTs of 1024 and 2048 samples. The long window spans a cycle of vibrato. */
const SHORT_WINDOW_MS = 93
const LONG_WINDOW_MS = 186
/** Lower than the tuner's, because the previous note is often still in the window. */
const MIN_CLARITY = 0.45

/** A smaller step is vibrato. A larger one gives a strong onset, so a weak one is a misreading. */
const MIN_SLUR_SEMITONES = 0.6
const MAX_SLUR_SEMITONES = 4.5
const SLUR_ARRIVAL_MS = 46

/** A string can be plucked again while it rings, so only this share of its old sound is removed. */
const EXPECTED_RINGING_RATIO = 0.5

/** A window just over the short one would double the cost of its FFT for little gain. */
function getWindowMs(availableMs: number): number {
  const isLong = availableMs >= (SHORT_WINDOW_MS + LONG_WINDOW_MS) / 2
  return Math.min(availableMs, isLong ? LONG_WINDOW_MS : SHORT_WINDOW_MS)
}

function detectFrequencyHz(peaks: readonly SpectralPeak[]): number | undefined {
  const fundamental = estimateFundamental(peaks)
  return fundamental && fundamental.clarity >= MIN_CLARITY ? fundamental.frequencyHz : undefined
}

/** Subtracts what sounded before the onset: the room's echo and strings that are still ringing. */
function removeRinging(
  peaks: readonly SpectralPeak[],
  previousSpectrum: Float32Array,
  expectedHz: number
): SpectralPeak[] {
  return peaks
    .map((peak) => {
      const ratio = getHarmonicNumber(peak, expectedHz) === 0 ? 1 : EXPECTED_RINGING_RATIO
      return { ...peak, magnitude: peak.magnitude - ratio * previousSpectrum[peak.bin] }
    })
    .filter((peak) => peak.magnitude > 0)
    .sort((first, second) => second.magnitude - first.magnitude)
}

function getDistanceSemitones(firstHz: number, secondHz: number): number {
  return Math.abs(12 * Math.log2(firstHz / secondHz))
}

/** Whether the pitch steps to `frequencyHz` at `timeMs`, and not only later in the window. */
function isSlur(
  input: RecentInput,
  timeMs: number,
  windowMs: number,
  frequencyHz: number
): boolean {
  const previousHz = detectFrequencyHz(
    findTonalPeaks(input.getSpectrum(timeMs - windowMs, windowMs))
  )
  if (previousHz === undefined) return false
  const stepSemitones = getDistanceSemitones(previousHz, frequencyHz)
  if (stepSemitones < MIN_SLUR_SEMITONES || stepSemitones > MAX_SLUR_SEMITONES) return false
  const initialHz = detectFrequencyHz(
    findPeaks(input.getSpectrum(timeMs + ATTACK_MS, SLUR_ARRIVAL_MS))
  )
  return initialHz !== undefined && getDistanceSemitones(initialHz, frequencyHz) < stepSemitones / 2
}

/** Whether the sound from `onset` to `noteEndMs` is a new note, in the target's pitch range if any. */
export function isTargetPlayed(
  input: RecentInput,
  { pitchRange }: NoteTarget,
  onset: Onset,
  noteEndMs: number
): boolean {
  const isCertain = onset.confidence === "certain"
  if (isCertain && pitchRange === undefined) return true

  const startMs = onset.timeMs + ATTACK_MS
  const endMs = Math.min(noteEndMs, input.getEndTimeMs())
  const windowMs = getWindowMs(endMs - startMs)
  if (windowMs < MIN_WINDOW_MS) return false

  // A short low note has no gaps between its harmonics, so only an uncertain onset must be tonal.
  const spectrum = input.getSpectrum(startMs, windowMs)
  const peaks = isCertain ? findPeaks(spectrum) : findTonalPeaks(spectrum)
  if (peaks.length === 0) return false

  const frequencyHz = detectFrequencyHz(peaks)
  if (onset.confidence === "possible") {
    return (
      frequencyHz !== undefined &&
      isInPitchRange(frequencyHz, pitchRange) &&
      isSlur(input, onset.timeMs, windowMs, frequencyHz)
    )
  }
  if (pitchRange === undefined || isInPitchRange(frequencyHz, pitchRange)) return true

  const previousSpectrum = input.getSpectrum(onset.timeMs - windowMs, windowMs)
  const addedPeaks = removeRinging(peaks, previousSpectrum, pitchRange.expectedHz)
  if (isInPitchRange(detectFrequencyHz(addedPeaks), pitchRange)) return true

  // Singers and wind players slide into a note, so its settled pitch also counts.
  if (windowMs <= SHORT_WINDOW_MS) return false
  const settledSpectrum = input.getSpectrum(endMs - SHORT_WINDOW_MS, SHORT_WINDOW_MS)
  return isInPitchRange(detectFrequencyHz(findPeaks(settledSpectrum)), pitchRange)
}
