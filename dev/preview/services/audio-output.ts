import { once } from "es-toolkit/function"
import { Asset } from "expo-asset"

import { getBundledManifests, getSampleAsset } from "@/assets/samples/bundled-samples"
import { createEmitter } from "@/lib/emitter"
import type { AudioOutput } from "@/services/audio-output"

export interface PreviewAudioOutput extends AudioOutput {
  /** Simulates an incoming call. */
  emitInterruption: () => void
}

export function createPreviewAudioOutput(): PreviewAudioOutput {
  const getContext = once(() => new AudioContext())
  const interruptions = createEmitter()

  return {
    resumeContext: async () => {
      await getContext().resume()
      return getContext()
    },
    suspendContext: () => getContext().suspend(),
    getSampleManifests: getBundledManifests,
    decodeSample: async (sample) => {
      const response = await fetch(Asset.fromModule(getSampleAsset(sample.path)).uri)
      return getContext().decodeAudioData(await response.arrayBuffer())
    },
    // A browser keeps rendering in a hidden tab.
    enableBackgroundPlayback: async () => () => {},
    subscribeToInterruptions: interruptions.subscribe,
    emitInterruption: interruptions.emit,
  }
}
