import { createEmitter } from "@/lib/emitter"
import type { AudioRoute, OutputType } from "@/services/audio-route"

export interface FakeAudioRoute extends AudioRoute {
  setOutputType: (outputType: OutputType) => void
}

export function createFakeAudioRoute(initialOutputType: OutputType = "wired"): FakeAudioRoute {
  const changes = createEmitter<OutputType>()
  let outputType = initialOutputType

  return {
    getOutputType: async () => outputType,
    subscribe: changes.subscribe,
    setOutputType: (nextOutputType) => {
      outputType = nextOutputType
      changes.emit(outputType)
    },
  }
}
