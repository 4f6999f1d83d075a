import type { AudioGraphContext, PcmBuffer } from "@/services/audio-graph"

/** Copies mono `samples`, which must be at the context's sample rate, into a new buffer. */
export function createPcmBuffer(context: AudioGraphContext, samples: Float32Array): PcmBuffer {
  const buffer = context.createBuffer(1, samples.length, context.sampleRate)
  buffer.getChannelData(0).set(samples)
  return buffer
}
