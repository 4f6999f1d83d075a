import { once } from "es-toolkit/function"

import type { Unsubscribe } from "@/lib/emitter"
import { toNumber } from "@/music/notation/fraction"
import type { Pulse } from "@/music/timeline/types"
import type { AudioGraphContext } from "@/services/audio-graph"
import type { Services } from "@/services/services"

import { type AudioLease, getAudioArbiter } from "./audio-arbiter"
import type { Arrangement } from "./note-window"
import { getAudioTimeAt, getPositionAt, type Playhead } from "./playhead"
import { getSpan, loadTracks, resolveStart } from "./run-plan"
import { getSampleCache } from "./sample-cache"
import { createScheduler, loadInitialSamples, type Scheduler, TICK_INTERVAL_MS } from "./scheduler"
import { createWoodblockTrack } from "./tracks"
import type {
  PlayOptions,
  Transport,
  TransportOptions,
  TransportStopReason,
} from "./transport-types"

/** Time for the first notes to reach the audio thread. */
const START_DELAY_SEC = 0.06

export function createTransport(services: Services, options: TransportOptions): Transport {
  const { timeline, a4Hz, tailSec = 0, onStop } = options
  const manifests = services.audioOutput.getSampleManifests()
  const sampleCache = getSampleCache(services)
  const loadTracksOnce = once(() => loadTracks(manifests, options))
  const span = {
    startBeats: toNumber(getSpan(options).startBeats),
    endBeats: toNumber(getSpan(options).endBeats),
  }
  const loop = options.isLooping === true && span.endBeats > span.startBeats ? span : undefined

  let { bpm, isMuted = false } = options
  let pausedBeats = span.startBeats
  let run: { context: AudioGraphContext; scheduler: Scheduler; isActive: boolean } | undefined
  let cleanups: Unsubscribe[] = []

  function pausePlayback(): void {
    if (run?.isActive) {
      const playhead = run.scheduler.getPlayhead()
      const timeSec = Math.max(run.context.currentTime, playhead.startTimeSec)
      pausedBeats = getPositionAt(playhead, timeSec).beats
      run.scheduler.stopVoices()
      run.isActive = false
    }
    cleanups.forEach((cleanUp) => cleanUp())
    cleanups = []
  }

  function stopPlayback(reason: TransportStopReason): void {
    if (reason === "interrupted" || reason === "backgrounded") run?.scheduler.cancelVoices()
    pausePlayback()
    onStop(reason)
  }

  function handleTick(): void {
    if (!run?.isActive) return
    if (!isMuted) run.scheduler.scheduleNotes()
    const endTimeSec = getAudioTimeAt(run.scheduler.getPlayhead(), span.endBeats, 0) + tailSec
    if (loop !== undefined || run.context.currentTime < endTimeSec) return
    // Deactivating the run first leaves the last notes to decay.
    run.isActive = false
    pausedBeats = span.endBeats
    stopPlayback("ended")
  }

  function acquireResources(): AudioLease {
    const lease = getAudioArbiter(services).acquireExclusive(stopPlayback)
    const unsubscribe = services.appLifecycle.subscribe((isForeground) => {
      if (!isForeground) stopPlayback("backgrounded")
    })
    cleanups.push(lease.release, unsubscribe, services.device.keepScreenAwake())
    return lease
  }

  async function loadArrangement(playhead: Playhead, countInPulses: Pulse[]): Promise<Arrangement> {
    const arrangement = {
      tracks: isMuted ? [] : await loadTracksOnce(),
      countIn: createWoodblockTrack(manifests, isMuted ? [] : countInPulses),
      startBeats: playhead.startBeats,
      span,
    }
    await loadInitialSamples(sampleCache, arrangement, playhead)
    return arrangement
  }

  async function startPlayback(playOptions: PlayOptions = {}): Promise<boolean> {
    pausePlayback()
    const { startBeats, countInPulses } = resolveStart(options, playOptions, pausedBeats)
    pausedBeats = startBeats
    const lease = acquireResources()
    const createPlayhead = (startTimeSec: number): Playhead => ({
      tempoMap: timeline.tempoMap,
      bpm,
      startBeats,
      startTimeSec,
      loop,
    })

    const [output, arrangement] = await Promise.allSettled([
      lease.context,
      loadArrangement(createPlayhead(0), countInPulses),
    ])
    if (!lease.isActive()) return false
    if (output.status === "rejected" || arrangement.status === "rejected") {
      stopPlayback(output.status === "rejected" ? "output_unavailable" : "sample_unavailable")
      return false
    }

    const context = output.value
    const firstBeats = Math.min(
      startBeats,
      ...countInPulses.map((pulse) => toNumber(pulse.onsetBeats))
    )
    const countInSec = -getAudioTimeAt(createPlayhead(0), firstBeats, 0)
    const scheduler = createScheduler({
      context,
      sampleCache,
      arrangement: arrangement.value,
      playhead: createPlayhead(context.currentTime + START_DELAY_SEC + countInSec),
      a4Hz,
      onLoadError: () => {
        if (lease.isActive() && !isMuted) stopPlayback("sample_unavailable")
      },
    })
    run = { context, scheduler, isActive: true }
    cleanups.push(services.clock.setInterval(handleTick, TICK_INTERVAL_MS))
    handleTick()
    return true
  }

  return {
    play: startPlayback,
    pause: pausePlayback,
    setTempo: (nextBpm) => {
      if (nextBpm === bpm) return
      bpm = nextBpm
      if (run?.isActive) run.scheduler.setTempo(bpm)
      handleTick()
    },
    mute: () => {
      isMuted = true
      run?.scheduler.stopVoices()
    },
    getAudioTimeSec: () => run?.context.currentTime ?? 0,
    getPositionAt: (audioTimeSec) =>
      run?.isActive
        ? getPositionAt(run.scheduler.getPlayhead(), audioTimeSec)
        : { beats: pausedBeats, loopIndex: 0 },
    getAudioTimeAt: (beats, loopIndex = 0) => {
      if (run === undefined) throw new Error("getAudioTimeAt requires a completed call of play")
      return getAudioTimeAt(run.scheduler.getPlayhead(), beats, loopIndex)
    },
  }
}
