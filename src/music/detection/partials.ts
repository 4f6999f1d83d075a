import { ANALYSIS_RATE_HZ } from "./signal-history"

export interface SpectralPeak {
  frequencyHz: number
  magnitude: number
}

export function findPeaks(spectrum: Float32Array): SpectralPeak[] {
  const binHz = ANALYSIS_RATE_HZ / 2 / spectrum.length
  const floor = Math.max(...spectrum) * 0.03
  const peaks: SpectralPeak[] = []
  for (let bin = 2; bin < spectrum.length * 0.8; bin++) {
    const magnitude = spectrum[bin]
    if (magnitude <= floor || magnitude <= spectrum[bin - 1] || magnitude < spectrum[bin + 1])
      continue
    const left = Math.log(spectrum[bin - 1] / magnitude)
    const right = Math.log(spectrum[bin + 1] / magnitude)
    peaks.push({ frequencyHz: (bin + (left - right) / (2 * (left + right))) * binHz, magnitude })
  }
  return peaks
}

export function estimateFundamental(peaks: SpectralPeak[]): number | null {
  if (peaks.length === 0) return null
  const strongest = peaks.reduce((a, b) => (a.magnitude > b.magnitude ? a : b))
  const total = peaks.reduce((sum, peak) => sum + peak.magnitude ** 2, 0)
  for (let harmonic = 1; harmonic <= 8; harmonic++) {
    const frequencyHz = strongest.frequencyHz / harmonic
    if (frequencyHz < 27) break
    let explained = 0
    for (const peak of peaks)
      explained += peak.magnitude ** 2 * Math.cos((2 * Math.PI * peak.frequencyHz) / frequencyHz)
    if (explained > 0.8 * total) return frequencyHz
  }
  return null
}
