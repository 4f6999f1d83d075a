import type {
  AudioGraphContext,
  GainGraphNode,
  PcmBuffer,
  SourceGraphNode,
} from "@/services/audio-graph"
import type { SampleLoop } from "@/services/sample-manifest"

import { alignToFrame } from "./frame-alignment"

export interface VoiceOptions {
  buffer: PcmBuffer
  loop?: SampleLoop
  playbackRate: number
  gain: number
  startTimeSec: number
  /** When the release starts. Infinity plays to the end of the buffer, or until `stopVoices`. */
  endTimeSec: number
  releaseSec: number
}

export interface Sampler {
  /** Ignored while MAX_VOICE_COUNT voices are sounding or pending. */
  startVoice: (options: VoiceOptions) => void
  /** Drops the voices that have finished and returns how many are sounding or pending. */
  pruneVoices: () => number
  /** Cancels voices that start after `timeSec`; scales what is left of the others by `factor`. */
  retimeVoices: (timeSec: number, factor: number) => void
  /** Fades every voice out at once. */
  stopVoices: () => void
  /** Stops without a fade, which a context that is being suspended would play on its next resume. */
  cancelVoices: () => void
}

interface Voice extends VoiceOptions {
  source: SourceGraphNode
  amplifier: GainGraphNode
}

/** The phone's engine has no limit, and copies the buffer and runs the envelope of every voice. */
export const MAX_VOICE_COUNT = 256

/** Long enough not to click. */
const STOP_FADE_SEC = 0.03
/** A release decays by 61 dB before its source stops. */
const RELEASE_TIME_CONSTANT_COUNT = 7

function getFinishTimeSec(voice: Voice): number {
  const bufferDurationSec = voice.loop ? Infinity : voice.buffer.duration / voice.playbackRate
  return Math.min(voice.endTimeSec + voice.releaseSec, voice.startTimeSec + bufferDurationSec)
}

function scheduleRelease({ source, amplifier, endTimeSec, releaseSec }: Voice): void {
  if (endTimeSec === Infinity) return
  amplifier.gain.setTargetAtTime(0, endTimeSec, releaseSec / RELEASE_TIME_CONSTANT_COUNT)
  source.stop(endTimeSec + releaseSec)
}

export function createSampler(context: AudioGraphContext): Sampler {
  let voices: Voice[] = []

  function startVoice(options: VoiceOptions): void {
    if (voices.length >= MAX_VOICE_COUNT) return
    const source = context.createBufferSource()
    // Assigning the buffer resets `loopEnd` on the phone, so it comes first.
    source.buffer = options.buffer
    if (options.loop !== undefined) {
      source.loop = true
      source.loopStart = alignToFrame(options.loop.startSec, context.sampleRate)
      source.loopEnd = alignToFrame(options.loop.endSec, context.sampleRate)
    }
    source.playbackRate.value = options.playbackRate
    const amplifier = context.createGain()
    amplifier.gain.value = options.gain
    source.connect(amplifier)
    amplifier.connect(context.destination)
    source.start(options.startTimeSec)
    const voice = { ...options, source, amplifier }
    scheduleRelease(voice)
    voices.push(voice)
  }

  // Sources are stopped and never disconnected: the phone leaks a disconnected, unfinished source.
  function cancelVoicesAfter(timeSec: number): void {
    for (const voice of voices) {
      if (voice.startTimeSec > timeSec) voice.source.stop(0)
    }
    voices = voices.filter((voice) => voice.startTimeSec <= timeSec)
  }

  return {
    startVoice,
    pruneVoices: () => {
      const { currentTime } = context
      voices = voices.filter((voice) => getFinishTimeSec(voice) > currentTime)
      return voices.length
    },
    retimeVoices: (timeSec, factor) => {
      cancelVoicesAfter(timeSec)
      for (const voice of voices.filter(({ endTimeSec }) => endTimeSec > timeSec)) {
        voice.endTimeSec = timeSec + (voice.endTimeSec - timeSec) * factor
        voice.amplifier.gain.cancelScheduledValues(timeSec)
        scheduleRelease(voice)
      }
    },
    stopVoices: () => {
      const { currentTime } = context
      cancelVoicesAfter(currentTime)
      for (const voice of voices) {
        voice.amplifier.gain.cancelScheduledValues(currentTime)
        scheduleRelease({ ...voice, endTimeSec: currentTime, releaseSec: STOP_FADE_SEC })
      }
      voices = []
    },
    cancelVoices: () => cancelVoicesAfter(-Infinity),
  }
}
