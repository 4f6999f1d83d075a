import { clamp } from "es-toolkit/math"

import {
  applyFadeIn,
  applyFadeOut,
  convertSecToFrames,
  measureEnvelope,
  measurePeak,
  SAMPLE_RATE_HZ,
} from "./signal"

const ATTACK_WINDOW_SEC = 0.02
/** Longer than a cycle of vibrato, which normalizeSustain therefore keeps. */
const SUSTAIN_WINDOW_SEC = 0.4
const MAX_ATTACK_GAIN = 6
const SUSTAINED_FADE_IN_SEC = 0.012
const STRIKE_FADE_IN_SEC = 0.0003

// Levels relative to the loudest part of a sustained note.
const ONSET_LEVEL = 0.12
const BOOSTED_ATTACK_LEVEL = 0.75
const SUSTAIN_END_LEVEL = 0.45

// Levels relative to the peak of a decaying note.
const STRIKE_LEVEL = 0.03
const SILENCE_LEVEL = 0.002

function measureSustainLevel(samples: Float32Array): number {
  return measurePeak(measureEnvelope(samples, SUSTAIN_WINDOW_SEC))
}

/** Amplifies a slow attack, which would otherwise sound after the beat. */
function boostAttack(samples: Float32Array, targetLevel: number): Float32Array {
  const envelope = measureEnvelope(samples, ATTACK_WINDOW_SEC)
  let reachedLevel = 0
  return samples.map((value, frameIndex) => {
    reachedLevel = Math.max(reachedLevel, envelope[frameIndex])
    return value * clamp(targetLevel / reachedLevel, 1, MAX_ATTACK_GAIN)
  })
}

/** Removes swells, which would repeat with the loop. */
function normalizeSustain(samples: Float32Array, targetLevel: number): Float32Array {
  const envelope = measureEnvelope(samples, SUSTAIN_WINDOW_SEC)
  return samples.map((value, frameIndex) => (value * targetLevel) / envelope[frameIndex])
}

/** Cuts a bowed, blown or sung note to its sounding part, with a fast attack and an even level. */
export function shapeSustainedNote(samples: Float32Array): Float32Array {
  const level = measureSustainLevel(samples)
  const envelope = measureEnvelope(samples, ATTACK_WINDOW_SEC)
  const startIndex = samples.findIndex(
    (value, frameIndex) => Math.min(Math.abs(value), envelope[frameIndex]) >= level * ONSET_LEVEL
  )
  const endIndex = envelope.findLastIndex((value) => value >= level * SUSTAIN_END_LEVEL)
  const boosted = boostAttack(samples.subarray(startIndex, endIndex), level * BOOSTED_ATTACK_LEVEL)
  return applyFadeIn(normalizeSustain(boosted, level), SUSTAINED_FADE_IN_SEC)
}

/** Cuts a struck or plucked note to its sounding part, and fades its last third to silence. */
export function shapeDecayingNote(samples: Float32Array): Float32Array {
  const peak = measurePeak(samples)
  const strikeIndex = samples.findIndex((value) => Math.abs(value) >= peak * STRIKE_LEVEL)
  const endIndex = samples.findLastIndex((value) => Math.abs(value) >= peak * SILENCE_LEVEL)
  const note = samples.subarray(
    Math.max(0, strikeIndex - convertSecToFrames(STRIKE_FADE_IN_SEC)),
    endIndex
  )
  return applyFadeOut(applyFadeIn(note, STRIKE_FADE_IN_SEC), note.length / 3)
}

/** Returns the time that `samples` takes to come within 6 dB of its sustained level. */
export function measureAttackMs(samples: Float32Array): number {
  const threshold = measureSustainLevel(samples) / 2
  const envelope = measureEnvelope(samples, ATTACK_WINDOW_SEC)
  return (envelope.findIndex((value) => value >= threshold) * 1000) / SAMPLE_RATE_HZ
}
