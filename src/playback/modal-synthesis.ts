/** One exponentially decaying sinusoid of a struck object. */
export interface VibrationMode {
  frequencyHz: number
  amplitude: number
  /** The time in which the amplitude falls to 1/e. */
  decaySec: number
}

interface StrikeOptions {
  durationSec: number
  peak: number
  sampleRateHz: number
}

const FADE_OUT_RATIO = 0.25

function addMode(samples: Float32Array, mode: VibrationMode, sampleRateHz: number): void {
  const angleStep = (2 * Math.PI * mode.frequencyHz) / sampleRateHz
  if (angleStep >= Math.PI) return
  // A two-pole resonator avoids a sine and an exponential per frame, which are slow without a JIT.
  const radius = Math.exp(-1 / (mode.decaySec * sampleRateHz))
  const feedback = 2 * radius * Math.cos(angleStep)
  let previousValue = 0
  let value = mode.amplitude * radius * Math.sin(angleStep)
  for (let frameIndex = 0; frameIndex < samples.length; frameIndex++) {
    samples[frameIndex] += value
    const nextValue = feedback * value - radius * radius * previousValue
    previousValue = value
    value = nextValue
  }
}

/** Renders `modes` struck together at frame 0, scaled to `peak` and faded to silence at the end. */
export function renderStrike(
  modes: readonly VibrationMode[],
  { durationSec, peak, sampleRateHz }: StrikeOptions
): Float32Array {
  const samples = new Float32Array(Math.round(durationSec * sampleRateHz))
  for (const mode of modes) addMode(samples, mode, sampleRateHz)
  const gain = peak / samples.reduce((maximum, value) => Math.max(maximum, Math.abs(value)), 0)
  const fadeFrameCount = samples.length * FADE_OUT_RATIO
  return samples.map(
    (value, frameIndex) =>
      value * gain * Math.min(1, (samples.length - 1 - frameIndex) / fadeFrameCount)
  )
}
