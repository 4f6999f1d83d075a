/** Mono samples in [-1, 1] that follow the previous buffer's. Any length and sample rate. */
export interface InputBuffer {
  samples: Float32Array
  sampleRateHz: number
}

export function getBufferDurationMs({ samples, sampleRateHz }: InputBuffer): number {
  return (samples.length * 1000) / sampleRateHz
}
