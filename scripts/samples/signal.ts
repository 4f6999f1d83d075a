/** The output rate of current phones, whose decoder then has nothing to resample. */
export const SAMPLE_RATE_HZ = 48_000

export function convertSecToFrames(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE_HZ)
}

export function measurePeak(samples: Float32Array): number {
  return samples.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0)
}

export function measureRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((energy, value) => energy + value ** 2, 0) / samples.length)
}

/** Returns the RMS of a window of `windowSec` centred on each frame. */
export function measureEnvelope(samples: Float32Array, windowSec: number): Float32Array {
  const energies = new Float64Array(samples.length + 1)
  samples.forEach((value, frameIndex) => {
    energies[frameIndex + 1] = energies[frameIndex] + value ** 2
  })
  const radius = convertSecToFrames(windowSec / 2)
  return samples.map((_, frameIndex) => {
    const startIndex = Math.max(0, frameIndex - radius)
    const endIndex = Math.min(samples.length, frameIndex + radius)
    return Math.sqrt((energies[endIndex] - energies[startIndex]) / (endIndex - startIndex))
  })
}

export function applyFadeIn(samples: Float32Array, durationSec: number): Float32Array {
  const frameCount = convertSecToFrames(durationSec)
  return samples.map((value, frameIndex) => value * Math.min(1, frameIndex / frameCount))
}

export function applyFadeOut(samples: Float32Array, frameCount: number): Float32Array {
  return samples.map((value, frameIndex) => {
    const remainingRatio = Math.min(1, (samples.length - 1 - frameIndex) / frameCount)
    return value * Math.sin((remainingRatio * Math.PI) / 2) ** 2
  })
}
