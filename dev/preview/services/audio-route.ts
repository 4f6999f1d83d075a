import type { AudioRoute, OutputType } from "@/services/audio-route"

import { type PreviewStore, subscribeToSwitch } from "../store"

export function createPreviewAudioRoute(store: PreviewStore): AudioRoute {
  function getOutputType(): OutputType {
    const { headphones } = store.getState().switches
    return headphones === "off" ? "speaker" : headphones
  }

  return {
    getOutputType: async () => getOutputType(),
    subscribe: (listener) =>
      subscribeToSwitch(store, "headphones", () => listener(getOutputType())),
  }
}
