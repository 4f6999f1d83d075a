import type { AudioGraphContext } from "@/services/audio-graph"
import type { Services } from "@/services/services"

import { renderStrike, type VibrationMode } from "./modal-synthesis"
import { createPcmBuffer } from "./pcm-buffer"
import type { VoiceOptions } from "./sampler"
import { startSharedSound } from "./shared-sound"

const BELL_MODES: VibrationMode[] = [
  { frequencyHz: 659.3, amplitude: 1, decaySec: 0.45 },
  { frequencyHz: 1318.5, amplitude: 0.2, decaySec: 0.25 },
  { frequencyHz: 2637, amplitude: 0.06, decaySec: 0.08 },
]
/** A rising major triad. */
const FREQUENCY_RATIOS = [1, 5 / 4, 3 / 2]
/** Time for the first strike to reach the audio thread. */
const START_DELAY_SEC = 0.055
const STRIKE_GAIN = 0.22
const STRIKE_INTERVAL_SEC = 0.22
const STRIKE_DURATION_SEC = 1.8
const CHIME_DURATION_MS = 2500

function createChimeVoices(context: AudioGraphContext): VoiceOptions[] {
  const samples = renderStrike(BELL_MODES, {
    durationSec: STRIKE_DURATION_SEC,
    peak: 1,
    sampleRateHz: context.sampleRate,
  })
  const buffer = createPcmBuffer(context, samples)
  return FREQUENCY_RATIOS.map((playbackRate, strikeIndex) => ({
    buffer,
    playbackRate,
    gain: STRIKE_GAIN,
    startTimeSec: context.currentTime + START_DELAY_SEC + strikeIndex * STRIKE_INTERVAL_SEC,
    endTimeSec: Infinity,
    releaseSec: 0,
  }))
}

/** Plays the soft chime that ends a practice session, without stopping any other sound. */
export function playChime(services: Services): void {
  const stopChime = startSharedSound(services, createChimeVoices)
  services.clock.setTimeout(stopChime, CHIME_DURATION_MS)
}
