import type { PcmBuffer } from "@/services/audio-graph"
import type { Sample } from "@/services/sample-manifest"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"

/** Decoded samples. The least recently used are evicted above MAX_CACHE_BYTES. */
export interface SampleCache {
  /** Decodes `sample` unless it is cached or already being decoded. */
  loadSample: (sample: Sample) => Promise<void>
  getBuffer: (sample: Sample) => PcmBuffer | undefined
  getSizeBytes: () => number
}

const MAX_CACHE_BYTES = 56_000_000

function createSampleCache({ audioOutput }: Services): SampleCache {
  // A Map iterates in insertion order, so its first entry is the least recently used.
  const buffers = new Map<string, PcmBuffer>()
  const pendingLoads = new Map<string, Promise<void>>()
  let sizeBytes = 0

  function getBuffer({ path }: Sample): PcmBuffer | undefined {
    const buffer = buffers.get(path)
    if (buffer === undefined) return undefined
    buffers.delete(path)
    buffers.set(path, buffer)
    return buffer
  }

  function storeBuffer(sample: Sample, buffer: PcmBuffer): void {
    buffers.set(sample.path, buffer)
    sizeBytes += buffer.length * Float32Array.BYTES_PER_ELEMENT
    for (const [path, evictedBuffer] of buffers) {
      if (sizeBytes <= MAX_CACHE_BYTES) return
      buffers.delete(path)
      sizeBytes -= evictedBuffer.length * Float32Array.BYTES_PER_ELEMENT
    }
  }

  function loadSample(sample: Sample): Promise<void> {
    if (getBuffer(sample) !== undefined) return Promise.resolve()
    const pendingLoad =
      pendingLoads.get(sample.path) ??
      audioOutput
        .decodeSample(sample)
        .then((buffer) => storeBuffer(sample, buffer))
        .finally(() => pendingLoads.delete(sample.path))
    pendingLoads.set(sample.path, pendingLoad)
    return pendingLoad
  }

  return { loadSample, getBuffer, getSizeBytes: () => sizeBytes }
}

export const getSampleCache = defineSingleton(createSampleCache)
