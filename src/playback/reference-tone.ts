import type { Unsubscribe } from "@/lib/emitter"
import type { AudioGraphContext } from "@/services/audio-graph"
import type { Services } from "@/services/services"

import { createPcmBuffer } from "./pcm-buffer"
import type { VoiceOptions } from "./sampler"
import { startSharedSound } from "./shared-sound"

/** A phone speaker reproduces little below 400 Hz, so the harmonics carry a low pitch. */
const MAX_HARMONIC_HZ = 1600
const MIN_HARMONIC_COUNT = 3
const FADE_IN_SEC = 0.02
const PEAK = 0.6

function renderPeriod(frameCount: number, harmonicCount: number): Float32Array {
  const period = new Float32Array(frameCount)
  for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
    // Schroeder phases spread the energy over the period, which is louder for the same peak.
    const phase = (Math.PI * harmonic ** 2) / harmonicCount
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      const angle = (2 * Math.PI * harmonic * frameIndex) / frameCount + phase
      period[frameIndex] += Math.sin(angle) / Math.sqrt(harmonic)
    }
  }
  return period
}

function createToneVoice(context: AudioGraphContext, frequencyHz: number): VoiceOptions {
  const { sampleRate } = context
  const harmonicCount = Math.max(MIN_HARMONIC_COUNT, Math.floor(MAX_HARMONIC_HZ / frequencyHz))
  const period = renderPeriod(Math.round(sampleRate / frequencyHz), harmonicCount)
  // The buffer has three segments of whole periods: the fade-in, the loop and interpolation padding.
  const segmentFrameCount = Math.ceil(FADE_IN_SEC * frequencyHz) * period.length
  const samples = Float32Array.from(
    { length: 3 * segmentFrameCount },
    (_, frameIndex) =>
      period[frameIndex % period.length] * Math.min(1, frameIndex / segmentFrameCount)
  )
  const segmentSec = segmentFrameCount / sampleRate
  return {
    buffer: createPcmBuffer(context, samples),
    loop: { startSec: segmentSec, endSec: 2 * segmentSec },
    // Cancels the rounding of the period to whole frames.
    playbackRate: (frequencyHz * period.length) / sampleRate,
    gain: PEAK / Math.max(...period.map(Math.abs)),
    startTimeSec: context.currentTime,
    endTimeSec: Infinity,
    releaseSec: 0,
  }
}

/**
 * Sounds a steady tone at `frequencyHz` until the returned function is called. `onAbort` reports
 * that a call or an unavailable output ended it instead. It does not stop the metronome.
 */
export function startReferenceTone(
  services: Services,
  frequencyHz: number,
  onAbort?: () => void
): Unsubscribe {
  return startSharedSound(services, (context) => [createToneVoice(context, frequencyHz)], onAbort)
}
