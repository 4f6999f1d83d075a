import { findParabolaVertex } from "./parabola"
import { ANALYSIS_RATE_HZ } from "./signal-history"

/** From below the lowest piano key to above the highest. */
export const MIN_FREQUENCY_HZ = 25
export const MAX_FREQUENCY_HZ = 4600

const MAX_PEAK_COUNT = 24
/** A Hann window's side lobes reach 0.027 of their peak, and must not count as peaks. */
const MIN_RELATIVE_MAGNITUDE = 0.03
/** A Hann window's main lobe is almost exactly a parabola when raised to this power. */
const INTERPOLATION_EXPONENT = 0.23

const NOISE_RADIUS_BINS = 24
/** Below the median, because the harmonics of a low note fill most bins. */
const NOISE_QUANTILE = 0.3
/** About one peak in a spectrum of pure noise reaches the first prominence, and none the second. */
const MIN_PEAK_PROMINENCE = 5
const MIN_TONE_PROMINENCE = 12

/** One sinusoid in a sound. */
export interface SpectralPeak {
  bin: number
  frequencyHz: number
  magnitude: number
}

/** Returns the fractional bin of the peak at `bin`: the vertex of a parabola through three bins. */
function interpolateBin(spectrum: Float32Array, bin: number): number {
  const left = spectrum[bin - 1] ** INTERPOLATION_EXPONENT
  const center = spectrum[bin] ** INTERPOLATION_EXPONENT
  const right = spectrum[bin + 1] ** INTERPOLATION_EXPONENT
  return bin + findParabolaVertex(left, center, right)
}

/** Returns the strongest local maxima of `spectrum`, strongest first. */
export function findPeaks(spectrum: Float32Array): SpectralPeak[] {
  const binWidthHz = ANALYSIS_RATE_HZ / 2 / spectrum.length
  const startBin = Math.ceil(MIN_FREQUENCY_HZ / binWidthHz)
  const endBin = Math.ceil(MAX_FREQUENCY_HZ / binWidthHz)
  const peakBins: number[] = []
  let maxMagnitude = 0
  for (let bin = startBin; bin < endBin; bin++) {
    const magnitude = spectrum[bin]
    if (magnitude <= spectrum[bin - 1] || magnitude < spectrum[bin + 1]) continue
    peakBins.push(bin)
    if (magnitude > maxMagnitude) maxMagnitude = magnitude
  }
  return peakBins
    .filter((bin) => spectrum[bin] > MIN_RELATIVE_MAGNITUDE * maxMagnitude)
    .sort((first, second) => spectrum[second] - spectrum[first])
    .slice(0, MAX_PEAK_COUNT)
    .map((bin) => ({
      bin,
      frequencyHz: interpolateBin(spectrum, bin) * binWidthHz,
      magnitude: spectrum[bin],
    }))
}

/** Returns the ratio of a peak's magnitude to the noise in the bins around it. */
function calculateProminence({ bin, magnitude }: SpectralPeak, spectrum: Float32Array): number {
  const neighbors = spectrum.slice(Math.max(0, bin - NOISE_RADIUS_BINS), bin + NOISE_RADIUS_BINS)
  return magnitude / neighbors.sort()[Math.floor(neighbors.length * NOISE_QUANTILE)]
}

/** Returns the peaks that stand above the noise around them, or none if the sound is only noise. */
export function findTonalPeaks(spectrum: Float32Array): SpectralPeak[] {
  const peaks = findPeaks(spectrum)
  const prominences = peaks.map((peak) => calculateProminence(peak, spectrum))
  if (Math.max(...prominences) < MIN_TONE_PROMINENCE) return []
  return peaks.filter((_, peakIndex) => prominences[peakIndex] >= MIN_PEAK_PROMINENCE)
}
