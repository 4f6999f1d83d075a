import { estimateFundamental, getHarmonicNumber } from "../detection/fundamental"
import type { Onset, RecentInput } from "../detection/input-analyzer"
import { findPeaks, findTonalPeaks, type SpectralPeak } from "../detection/spectral-peaks"
import { isInRange, type NoteTarget } from "./note-target"

/** The start of a note is mostly noise and the previous note. */
const ATTACK_MS = 15
/** The limits of the audio in which a pitch is measured. The maximum spans a cycle of vibrato. */
const MIN_WINDOW_MS = 45
const MAX_WINDOW_MS = 185
const SETTLED_WINDOW_MS = 92
const MIN_CLARITY = 0.45

/** A smaller step is vibrato. A larger one gives a strong onset, so a weak one is a misreading. */
const MIN_SLUR_SEMITONES = 0.6
const MAX_SLUR_SEMITONES = 4.5

/** A string can be plucked again while it rings, so only this share of its old sound is removed. */
const EXPECTED_RINGING_SHARE = 0.5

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
      const share = getHarmonicNumber(peak, expectedHz) === 0 ? 1 : EXPECTED_RINGING_SHARE
      return { ...peak, magnitude: peak.magnitude - share * previousSpectrum[peak.bin] }
    })
    .filter((peak) => peak.magnitude > 0)
    .sort((first, second) => second.magnitude - first.magnitude)
}

function isSlur(previousSpectrum: Float32Array, frequencyHz: number): boolean {
  const previousHz = detectFrequencyHz(findTonalPeaks(previousSpectrum))
  if (previousHz === undefined) return false
  const stepSemitones = Math.abs(12 * Math.log2(frequencyHz / previousHz))
  return stepSemitones >= MIN_SLUR_SEMITONES && stepSemitones <= MAX_SLUR_SEMITONES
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
  const endMs = Math.min(Math.max(noteEndMs, startMs + MIN_WINDOW_MS), input.getEndTimeMs())
  const windowMs = Math.min(endMs - startMs, MAX_WINDOW_MS)
  const getPreviousSpectrum = (): Float32Array =>
    input.getSpectrum(onset.timeMs - windowMs, windowMs)

  // A short low note has no gaps between its harmonics, so only a doubtful onset must be tonal.
  const spectrum = input.getSpectrum(startMs, windowMs)
  const peaks = isCertain ? findPeaks(spectrum) : findTonalPeaks(spectrum)
  if (peaks.length === 0) return false

  const frequencyHz = detectFrequencyHz(peaks)
  if (onset.confidence === "possible") {
    return (
      frequencyHz !== undefined &&
      isInRange(frequencyHz, pitchRange) &&
      isSlur(getPreviousSpectrum(), frequencyHz)
    )
  }
  if (pitchRange === undefined || isInRange(frequencyHz, pitchRange)) return true

  const addedPeaks = removeRinging(peaks, getPreviousSpectrum(), pitchRange.expectedHz)
  if (isInRange(detectFrequencyHz(addedPeaks), pitchRange)) return true

  // Singers and wind players slide into a note, so its settled pitch also counts.
  if (windowMs < SETTLED_WINDOW_MS + ATTACK_MS) return false
  const settledSpectrum = input.getSpectrum(endMs - SETTLED_WINDOW_MS, SETTLED_WINDOW_MS)
  return isInRange(detectFrequencyHz(findPeaks(settledSpectrum)), pitchRange)
}
