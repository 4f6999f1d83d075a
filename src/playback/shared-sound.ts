import type { Unsubscribe } from "@/lib/emitter"
import type { AudioGraphContext } from "@/services/audio-graph"
import type { Services } from "@/services/services"

import { getAudioArbiter } from "./audio-arbiter"
import { createSampler, type Sampler, type VoiceOptions } from "./sampler"

/**
 * Plays the result of `createVoices` over whatever else is sounding, until the returned function is
 * called. `onAbort` reports that an interruption or an unavailable output ended it instead.
 */
export function startSharedSound(
  services: Services,
  createVoices: (context: AudioGraphContext) => VoiceOptions[],
  onAbort?: () => void
): Unsubscribe {
  const lease = getAudioArbiter(services).acquireShared(abortSound)
  let sampler: Sampler | undefined

  function stopSound(): void {
    sampler?.stopVoices()
    lease.release()
  }

  function abortSound(): void {
    sampler?.cancelVoices()
    lease.release()
    onAbort?.()
  }

  lease.context.then(
    (context) => {
      if (!lease.isActive()) return
      sampler = createSampler(context)
      createVoices(context).forEach(sampler.startVoice)
    },
    () => {
      if (lease.isActive()) abortSound()
    }
  )
  return stopSound
}
