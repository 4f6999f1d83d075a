import type { AudioGraphContext, PcmBuffer } from "@/services/audio-graph"

import { type Arrangement, listWindowNotes, type SampledNote } from "./note-window"
import {
  changeTempo,
  getAudioTimeAt,
  getPositionAt,
  type PlaybackPosition,
  type Playhead,
} from "./playhead"
import type { SampleCache } from "./sample-cache"
import { calculatePlaybackRate } from "./sample-selection"
import { createSampler, type Sampler } from "./sampler"

interface SchedulerOptions {
  context: AudioGraphContext
  sampleCache: SampleCache
  arrangement: Arrangement
  playhead: Playhead
  a4Hz: number
  onLoadError: () => void
}

export interface Scheduler extends Pick<Sampler, "stopVoices" | "cancelVoices"> {
  /** Hands the audio engine the notes within the look-ahead. Call it every TICK_INTERVAL_MS. */
  scheduleNotes: () => void
  setTempo: (bpm: number) => void
  getPlayhead: () => Playhead
}

export const TICK_INTERVAL_MS = 50

/** Covers a tick interval and a stall of the JS thread of 300 ms. */
const MIN_LOOKAHEAD_SEC = 0.35
/** Pending voices cost CPU on the audio thread, so only sparse music is scheduled this far ahead. */
const MAX_LOOKAHEAD_SEC = 1.5
const SPARSE_VOICE_COUNT = 48
const WINDOW_SEC = 0.05
/** Samples are decoded this long before they sound, one PREFETCH_STEP_SEC of music at a time. */
const PREFETCH_SEC = 3
const PREFETCH_STEP_SEC = 1
/**
 * A tempo change applies this far ahead, so that the notes after it are rescheduled on time. The
 * value is not round, to keep the boundary from coinciding with an onset within rounding error.
 */
const TEMPO_CHANGE_DELAY_SEC = 0.050_001

const INITIAL_POSITION: PlaybackPosition = { beats: -Infinity, loopIndex: 0 }

async function loadSamples(sampleCache: SampleCache, notes: SampledNote[]): Promise<void> {
  const samples = new Set(notes.map((note) => note.sample))
  await Promise.all([...samples].map(sampleCache.loadSample))
}

/** Decodes what the count-in and the first second need. The scheduler prefetches later samples. */
export function loadInitialSamples(
  sampleCache: SampleCache,
  arrangement: Arrangement,
  playhead: Playhead
): Promise<void> {
  const end = getPositionAt(playhead, playhead.startTimeSec + PREFETCH_STEP_SEC)
  return loadSamples(sampleCache, listWindowNotes(arrangement, INITIAL_POSITION, end))
}

export function createScheduler(options: SchedulerOptions): Scheduler {
  const { context, sampleCache, arrangement, a4Hz, onLoadError } = options
  const sampler = createSampler(context)
  let { playhead } = options
  let scheduledPosition = getPositionAt(playhead, context.currentTime)
  let prefetchedPosition = scheduledPosition

  function getTimeSec({ beats, loopIndex }: PlaybackPosition): number {
    return getAudioTimeAt(playhead, beats, loopIndex)
  }

  function startNote(note: SampledNote, buffer: PcmBuffer, nowSec: number): void {
    const { sample, sampleSet, loopIndex } = note
    const endTimeSec = getAudioTimeAt(playhead, note.endBeats, loopIndex)
    // After a stall longer than the look-ahead, the missed notes must not all sound together.
    if (endTimeSec <= nowSec) return
    const isPitched = sampleSet.releaseSec !== undefined
    sampler.startVoice({
      buffer,
      loop: sample.loop,
      playbackRate: isPitched ? calculatePlaybackRate(sample, note.midiPitch, a4Hz) : 1,
      gain: note.gain,
      startTimeSec: getAudioTimeAt(playhead, note.startBeats, loopIndex),
      endTimeSec: isPitched ? endTimeSec : Infinity,
      releaseSec: sampleSet.releaseSec ?? 0,
    })
  }

  /** Returns false, having scheduled nothing, while a sample of the window is not decoded. */
  function scheduleNextWindow(nowSec: number): boolean {
    const end = getPositionAt(playhead, getTimeSec(scheduledPosition) + WINDOW_SEC)
    const notes = listWindowNotes(arrangement, scheduledPosition, end)
    const buffers = notes.map((note) => sampleCache.getBuffer(note.sample))
    if (!buffers.every((buffer) => buffer !== undefined)) {
      loadSamples(sampleCache, notes).catch(onLoadError)
      return false
    }
    notes.forEach((note, noteIndex) => startNote(note, buffers[noteIndex], nowSec))
    scheduledPosition = end
    return true
  }

  function prefetchSamples(nowSec: number): void {
    if (getTimeSec(prefetchedPosition) >= nowSec + PREFETCH_SEC) return
    const end = getPositionAt(playhead, getTimeSec(prefetchedPosition) + PREFETCH_STEP_SEC)
    const notes = listWindowNotes(arrangement, prefetchedPosition, end)
    loadSamples(sampleCache, notes).catch(onLoadError)
    prefetchedPosition = end
  }

  function isLookaheadFilled(nowSec: number): boolean {
    const isSparse = sampler.pruneVoices() < SPARSE_VOICE_COUNT
    const lookaheadSec = isSparse ? MAX_LOOKAHEAD_SEC : MIN_LOOKAHEAD_SEC
    return getTimeSec(scheduledPosition) >= nowSec + lookaheadSec
  }

  return {
    scheduleNotes: () => {
      const nowSec = context.currentTime
      while (!isLookaheadFilled(nowSec)) {
        if (!scheduleNextWindow(nowSec)) break
      }
      prefetchSamples(nowSec)
    },
    setTempo: (bpm) => {
      const changeTimeSec = context.currentTime + TEMPO_CHANGE_DELAY_SEC
      if (getTimeSec(scheduledPosition) > changeTimeSec) {
        scheduledPosition = getPositionAt(playhead, changeTimeSec)
      }
      sampler.retimeVoices(changeTimeSec, playhead.bpm / bpm)
      playhead = changeTempo(playhead, bpm, changeTimeSec)
    },
    getPlayhead: () => playhead,
    stopVoices: sampler.stopVoices,
    cancelVoices: sampler.cancelVoices,
  }
}
