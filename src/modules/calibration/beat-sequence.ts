import { range } from "es-toolkit/math"
import { attemptAsync } from "es-toolkit/util"

import type { Unsubscribe } from "@/lib/emitter"
import { getAudioArbiter } from "@/playback/audio-arbiter"
import { renderClick } from "@/playback/click-sounds"
import { createPcmBuffer } from "@/playback/pcm-buffer"
import { createSampler } from "@/playback/sampler"
import type { AudioGraphContext } from "@/services/audio-graph"
import type { Services } from "@/services/services"

import { BEAT_INTERVAL_MS, REQUIRED_TAP_COUNT } from "./tap-offsets"

/** Lets an idle Bluetooth link wake up, and the user's hand reach its position. */
const LEAD_IN_MS = 1600
const BEAT_COUNT = 2 * REQUIRED_TAP_COUNT
const DURATION_MS = LEAD_IN_MS + BEAT_COUNT * BEAT_INTERVAL_MS

/** "interrupted": a call, other playback, another audio output or a move to the background. */
export type SequenceStopReason = "ended" | "interrupted" | "output_unavailable"

interface SequenceOptions {
  isAudible: boolean
  /** Called when the sequence stops by itself. */
  onStop: (reason: SequenceStopReason) => void
}

export interface BeatSequence {
  /** Audio-clock time since the first beat: negative before it, undefined until the clock runs. */
  getTimeMs: () => number | undefined
  stop: () => void
}

function scheduleClicks(context: AudioGraphContext, firstBeatSec: number): Unsubscribe {
  const sampler = createSampler(context)
  const buffer = createPcmBuffer(context, renderClick("woodblock", true, context.sampleRate))
  for (const beatIndex of range(BEAT_COUNT)) {
    sampler.startVoice({
      buffer,
      playbackRate: 1,
      gain: 1,
      startTimeSec: firstBeatSec + (beatIndex * BEAT_INTERVAL_MS) / 1000,
      endTimeSec: Infinity,
      releaseSec: 0,
    })
  }
  return sampler.cancelVoices
}

/** Starts evenly spaced beats on the audio clock, which the game also judges and draws by. */
export function startBeatSequence(services: Services, options: SequenceOptions): BeatSequence {
  const { appLifecycle, audioRoute, clock, device } = services
  const interruptSequence = (): void => endSequence("interrupted")
  const lease = getAudioArbiter(services).acquireExclusive(interruptSequence)
  const cleanups = [
    lease.release,
    device.keepScreenAwake(),
    audioRoute.subscribe(interruptSequence),
    appLifecycle.subscribe((isForeground) => {
      if (!isForeground) interruptSequence()
    }),
  ]
  let getTimeMs: BeatSequence["getTimeMs"] | undefined

  function stopSequence(): void {
    for (const cleanUp of cleanups.splice(0)) cleanUp()
  }

  function endSequence(reason: SequenceStopReason): void {
    stopSequence()
    options.onStop(reason)
  }

  async function startBeats(): Promise<void> {
    const [, context] = await attemptAsync(() => lease.context)
    if (!lease.isActive()) return
    if (context === null) return endSequence("output_unavailable")
    const firstBeatSec = context.currentTime + LEAD_IN_MS / 1000
    getTimeMs = () => (context.currentTime - firstBeatSec) * 1000
    if (options.isAudible) cleanups.push(scheduleClicks(context, firstBeatSec))
    cleanups.push(clock.setTimeout(() => endSequence("ended"), DURATION_MS))
  }

  void startBeats()
  return { getTimeMs: () => getTimeMs?.(), stop: stopSequence }
}
