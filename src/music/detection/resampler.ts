import { sum } from "es-toolkit/math"

/** Each output sample uses the kernel nearest to its position between two input samples. */
const PHASE_COUNT = 64

/** Returns the output samples that `input` completes. Output sample 0 is at input sample 0. */
export type Resampler = (input: Float32Array) => Float32Array

function calculateSinc(x: number): number {
  return x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x)
}

/** Builds a Lanczos low-pass kernel of unit gain, centred `phase` after tap `tapCount / 2 - 1`. */
function createKernel(tapCount: number, lobeCount: number, phase: number): number[] {
  const radius = tapCount / 2
  const taps = Array.from({ length: tapCount }, (_, tapIndex) => {
    const distance = (tapIndex + 1 - radius - phase) / radius
    return calculateSinc(distance * lobeCount) * calculateSinc(distance)
  })
  const gain = sum(taps)
  return taps.map((tap) => tap / gain)
}

/** Creates a streaming resampler. A higher `lobeCount` rejects more aliasing and costs more. */
export function createResampler(
  inputRateHz: number,
  outputRateHz: number,
  lobeCount: number
): Resampler {
  const step = inputRateHz / outputRateHz
  const tapCount = 2 * Math.ceil(lobeCount * Math.max(step, 1))
  const kernels = Array.from({ length: PHASE_COUNT }, (_, phaseIndex) =>
    createKernel(tapCount, lobeCount, phaseIndex / PHASE_COUNT)
  )
  let remainder = new Float32Array(tapCount / 2 - 1)
  let startPosition = 0

  return (input) => {
    const samples = new Float32Array(remainder.length + input.length)
    samples.set(remainder)
    samples.set(input, remainder.length)
    const outputCount = Math.max(
      0,
      Math.floor((samples.length - tapCount - startPosition) / step) + 1
    )
    const output = new Float32Array(outputCount)
    let position = startPosition
    for (let outputIndex = 0; outputIndex < outputCount; outputIndex++) {
      // `| 0` truncates without the function call that Math.floor costs with no JIT.
      const firstIndex = position | 0
      const kernel = kernels[((position - firstIndex) * PHASE_COUNT) | 0]
      let value = 0
      for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
        value += kernel[tapIndex] * samples[firstIndex + tapIndex]
      }
      output[outputIndex] = value
      position += step
    }
    remainder = samples.slice(Math.floor(position))
    startPosition = position % 1
    return output
  }
}
