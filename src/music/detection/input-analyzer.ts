import type { InputBuffer } from "./audio-input"
import { createOnsetPicker, type OnsetConfidence } from "./onset-picker"
import {
  createOnsetStrengthMeter,
  FRAME_HOP_SIZE,
  FRAME_SIZE,
  LOOKAHEAD_FRAME_COUNT,
} from "./onset-strength"
import { createSignalHistory, SAMPLES_PER_MS } from "./signal-history"
import { calculateSpectrum } from "./spectrum"

/** The cheapest resampler whose aliasing does not change the pitch of a bright tone. */
const LOBE_COUNT = 1.5
/** A buffer that starts this much later than the previous one ended follows a gap. */
const MIN_GAP_MS = 30
const MAX_GAP_SILENCE_MS = 500
const END_SILENCE_MS = 150
/** The start of input sounds like an attack, so onsets this near to it are dropped. */
const INPUT_START_MARGIN_MS = 30
const RETAINED_ONSET_COUNT = 16

export interface Onset {
  timeMs: number
  /** From 0 (nothing new) to 1 (a sound out of silence). */
  strength: number
  confidence: OnsetConfidence
}

/** The latest second of input. Times are on the clock of appendBuffer's `startTimeMs`. */
export interface RecentInput {
  getEndTimeMs: () => number
  /** Oldest first. An onset is listed about 140 ms after its time. */
  getOnsets: () => readonly Onset[]
  getSpectrum: (startTimeMs: number, durationMs: number) => Float32Array
  /** Returns the spectrum of the last 46 ms, which is already calculated. */
  getFrameSpectrum: () => Float32Array
}

/** Called after each frame, with the onset that the frame revealed. */
type FrameListener = (onset: Onset | undefined) => void

interface InputAnalyzer extends RecentInput {
  appendBuffer: (buffer: InputBuffer, startTimeMs: number, onFrame: FrameListener) => void
  /** Appends enough silence to reveal the onsets in the last of the input. */
  endInput: () => void
}

/** Finds the onsets in timestamped buffers, and fills the gaps between buffers with silence. */
export function createInputAnalyzer(): InputAnalyzer {
  const history = createSignalHistory(FRAME_HOP_SIZE, LOBE_COUNT)
  const measureOnsetStrength = createOnsetStrengthMeter()
  const pickOnset = createOnsetPicker()
  let frameSpectrum: Float32Array = new Float32Array(FRAME_SIZE / 2)
  let onsets: Onset[] = []
  /** The time of sample 0. Every buffer sets it, so a drifting clock causes no growing error. */
  let originMs = -Infinity
  let inputStartMs = 0

  const convertIndexToMs = (sampleIndex: number): number => originMs + sampleIndex / SAMPLES_PER_MS
  const getEndTimeMs = (): number => convertIndexToMs(history.getSampleCount())

  function detectOnset(sampleCount: number): Onset | undefined {
    frameSpectrum = calculateSpectrum(history.getSamples(sampleCount - FRAME_SIZE, sampleCount))
    const picked = pickOnset(measureOnsetStrength(frameSpectrum))
    if (picked === undefined) return undefined
    const frameEndIndex = sampleCount - (LOOKAHEAD_FRAME_COUNT + picked.ageFrames) * FRAME_HOP_SIZE
    const timeMs = convertIndexToMs(frameEndIndex - FRAME_SIZE / 2)
    if (Math.abs(timeMs - inputStartMs) < INPUT_START_MARGIN_MS) return undefined
    const onset = { timeMs, strength: picked.strength, confidence: picked.confidence }
    onsets = [...onsets, onset].slice(-RETAINED_ONSET_COUNT)
    return onset
  }

  return {
    appendBuffer(buffer, startTimeMs, onFrame) {
      const processFrame = (sampleCount: number): void => onFrame(detectOnset(sampleCount))
      const gapMs = startTimeMs - getEndTimeMs()
      if (gapMs >= MIN_GAP_MS) {
        inputStartMs = startTimeMs
        const silenceMs = history.getSampleCount() === 0 ? 0 : Math.min(gapMs, MAX_GAP_SILENCE_MS)
        history.appendSilence(silenceMs, processFrame)
      }
      originMs = startTimeMs - history.getSampleCount() / SAMPLES_PER_MS
      history.appendBuffer(buffer, processFrame)
    },
    endInput: () => history.appendSilence(END_SILENCE_MS, detectOnset),
    getEndTimeMs,
    getOnsets: () => onsets,
    getSpectrum(startTimeMs, durationMs) {
      const startIndex = Math.floor((startTimeMs - originMs) * SAMPLES_PER_MS)
      const sampleCount = Math.floor(durationMs * SAMPLES_PER_MS)
      return calculateSpectrum(history.getSamples(startIndex, startIndex + sampleCount))
    },
    getFrameSpectrum: () => frameSpectrum,
  }
}
