/** The phone's engine truncates times to frames; the added fraction absorbs rounding error. */
export function alignToFrame(timeSec: number, sampleRateHz: number): number {
  return (Math.round(timeSec * sampleRateHz) + 0.001) / sampleRateHz
}
