import soundfontManifest from "@/assets/samples/soundfont/manifest.json"
import { createEmitter } from "@/lib/emitter"
import type { AudioOutput, BackgroundPlaybackOptions } from "@/services/audio-output"
import type { Clock } from "@/services/clock"

import {
  createFakeAudioContext,
  createFakeBuffer,
  FAKE_SAMPLE_RATE_HZ,
  type StartedSource,
} from "./audio-context"

export interface FakeAudioOutput extends AudioOutput {
  /** The context's `currentTime`: it starts at 0 and follows the clock while rendering. */
  getTimeSec: () => number
  isRendering: () => boolean
  /** Every source in order of scheduling, except those stopped before their start time. */
  getStartedSources: () => StartedSource[]
  /** The sources that are sounding now or are scheduled to. */
  getActiveSources: () => StartedSource[]
  /** The options of the current `enableBackgroundPlayback` call, if any. */
  getBackgroundPlayback: () => BackgroundPlaybackOptions | undefined
  /** Simulates an incoming call, which also stops rendering until the next resume. */
  emitInterruption: () => void
  setDecodeFailing: (isFailing: boolean) => void
  /** Makes `resumeContext` reject, as it does during a call. */
  setResumeFailing: (isFailing: boolean) => void
}

export function createFakeAudioOutput(clock: Clock): FakeAudioOutput {
  const interruptions = createEmitter()
  const sources: StartedSource[] = []
  let renderedMs = 0
  let resumedAtMs: number | undefined
  let backgroundPlayback: BackgroundPlaybackOptions | undefined
  let isDecodeFailing = false
  let isResumeFailing = false

  function getTimeMs(): number {
    return renderedMs + (resumedAtMs === undefined ? 0 : clock.getMonotonicMs() - resumedAtMs)
  }

  function stopRendering(): void {
    renderedMs = getTimeMs()
    resumedAtMs = undefined
  }

  const getTimeSec = (): number => getTimeMs() / 1000
  const getStartedSources = (): StartedSource[] =>
    sources.filter((source) => source.endTimeSec > source.startTimeSec)
  const context = createFakeAudioContext(getTimeSec, (source) => sources.push(source))

  return {
    resumeContext: async () => {
      if (isResumeFailing) throw new Error("Simulated failure to resume the audio context")
      resumedAtMs ??= clock.getMonotonicMs()
      return context
    },
    suspendContext: async () => stopRendering(),
    getSampleManifests: () => ({ soundfont: soundfontManifest, recorded: {} }),
    decodeSample: async (sample) => {
      if (isDecodeFailing) throw new Error(`Simulated failure to decode ${sample.path}`)
      return createFakeBuffer(Math.round(sample.durationSec * FAKE_SAMPLE_RATE_HZ), sample.path)
    },
    enableBackgroundPlayback: async (options) => {
      backgroundPlayback = options
      return () => {
        backgroundPlayback = undefined
      }
    },
    subscribeToInterruptions: interruptions.subscribe,
    getTimeSec,
    isRendering: () => resumedAtMs !== undefined,
    getStartedSources,
    getActiveSources: () =>
      getStartedSources().filter((source) => source.endTimeSec > getTimeSec()),
    getBackgroundPlayback: () => backgroundPlayback,
    emitInterruption: () => {
      stopRendering()
      interruptions.emit()
    },
    setDecodeFailing: (isFailing) => {
      isDecodeFailing = isFailing
    },
    setResumeFailing: (isFailing) => {
      isResumeFailing = isFailing
    },
  }
}
