import { noop, once } from "es-toolkit/function"

import type {
  AudioGraphContext,
  AudioGraphParam,
  PcmBuffer,
  SourceGraphNode,
} from "@/services/audio-graph"

export const FAKE_SAMPLE_RATE_HZ = 48_000

interface FakeBuffer extends PcmBuffer {
  /** Set on a decoded instrument sample, for example "soundfont/violin/67.ogg". */
  samplePath?: string
}

export interface StartedSource {
  buffer: PcmBuffer
  /** Undefined for a synthesised sound such as a click. */
  samplePath: string | undefined
  startTimeSec: number
  offsetSec: number
  /** The stop time or the end of the buffer, whichever is first. Infinity for an unstopped loop. */
  endTimeSec: number
  /** The context's `currentTime` when `start` was called. */
  scheduledAtSec: number
  playbackRate: number
  isLooping: boolean
}

export function createFakeBuffer(frameCount: number, samplePath?: string): FakeBuffer {
  return {
    samplePath,
    length: frameCount,
    duration: frameCount / FAKE_SAMPLE_RATE_HZ,
    sampleRate: FAKE_SAMPLE_RATE_HZ,
    getChannelData: once(() => new Float32Array(frameCount)),
  }
}

function createFakeParam(): AudioGraphParam {
  return {
    value: 1,
    setValueAtTime: noop,
    linearRampToValueAtTime: noop,
    setTargetAtTime: noop,
    cancelScheduledValues: noop,
  }
}

function createFakeSource(
  getTimeSec: () => number,
  onStart: (source: StartedSource) => void
): SourceGraphNode {
  let startedSource: StartedSource | undefined
  let bufferEndTimeSec = Infinity

  const node: SourceGraphNode & { buffer: FakeBuffer | null } = {
    buffer: null,
    loop: false,
    loopStart: 0,
    loopEnd: 0,
    playbackRate: createFakeParam(),
    connect: noop,
    disconnect: noop,
    start: (timeSec = 0, offsetSec = 0) => {
      const { buffer, loop: isLooping } = node
      if (buffer === null) throw new Error("start requires a buffer")
      if (startedSource !== undefined) throw new Error("start was called more than once")
      if (timeSec < 0) throw new RangeError(`timeSec must be non-negative, received ${timeSec}`)
      const startTimeSec = Math.max(timeSec, getTimeSec())
      const playbackRate = node.playbackRate.value
      if (!isLooping) bufferEndTimeSec = startTimeSec + (buffer.duration - offsetSec) / playbackRate
      startedSource = {
        buffer,
        samplePath: buffer.samplePath,
        startTimeSec,
        offsetSec,
        endTimeSec: bufferEndTimeSec,
        scheduledAtSec: getTimeSec(),
        playbackRate,
        isLooping,
      }
      onStart(startedSource)
    },
    stop: (timeSec = 0) => {
      if (startedSource === undefined) throw new Error("stop was called before start")
      if (startedSource.endTimeSec <= getTimeSec()) return
      startedSource.endTimeSec = Math.min(Math.max(timeSec, getTimeSec()), bufferEndTimeSec)
    },
  }
  return node
}

/** A context that renders nothing and reports each started source to `onStart`. */
export function createFakeAudioContext(
  getTimeSec: () => number,
  onStart: (source: StartedSource) => void
): AudioGraphContext {
  return {
    get currentTime() {
      return getTimeSec()
    },
    sampleRate: FAKE_SAMPLE_RATE_HZ,
    destination: { connect: noop, disconnect: noop },
    createBuffer: (_channelCount, frameCount) => createFakeBuffer(frameCount),
    createBufferSource: () => createFakeSource(getTimeSec, onStart),
    createGain: () => ({ gain: createFakeParam(), connect: noop, disconnect: noop }),
  }
}
