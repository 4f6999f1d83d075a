import { memoize } from "es-toolkit/function"
import FFT from "fft.js"

/** Lengths are rounded down to a multiple of this, which bounds the number of cached windows. */
const LENGTH_STEP = 32

const getTransform = memoize((size: number) => ({
  fft: new FFT(size),
  input: new Float64Array(size),
  output: new Float64Array(2 * size),
}))

/** A Hann window, scaled so that a sinusoid's peak has the magnitude of its amplitude. */
const getWindow = memoize((length: number) =>
  Float32Array.from(
    { length },
    (_, index) => (4 / length) * Math.sin((Math.PI * (index + 0.5)) / length) ** 2
  )
)

/** Returns the magnitudes of evenly spaced frequency bins from 0 to half the sample rate. */
export function calculateSpectrum(samples: Float32Array): Float32Array {
  const sampleCount = samples.length - (samples.length % LENGTH_STEP)
  const size = 2 ** Math.ceil(Math.log2(sampleCount))
  const { fft, input, output } = getTransform(size)
  const window = getWindow(sampleCount)
  for (let index = 0; index < sampleCount; index++) input[index] = samples[index] * window[index]
  input.fill(0, sampleCount)
  fft.realTransform(output, input)

  const binCount = size / 2
  const magnitudes = new Float32Array(binCount)
  for (let bin = 0; bin < binCount; bin++) {
    const real = output[2 * bin]
    const imaginary = output[2 * bin + 1]
    magnitudes[bin] = Math.sqrt(real * real + imaginary * imaginary)
  }
  return magnitudes
}
