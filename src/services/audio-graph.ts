// The subset of Web Audio that playback uses. react-native-audio-api, browsers and
// node-web-audio-api all satisfy it. Members use method syntax, whose parameters are bivariant.

export interface PcmBuffer {
  readonly duration: number
  readonly length: number
  readonly sampleRate: number
  getChannelData(channelIndex: number): Float32Array
}

export interface AudioGraphParam {
  value: number
  setValueAtTime(value: number, timeSec: number): unknown
  linearRampToValueAtTime(value: number, endTimeSec: number): unknown
  setTargetAtTime(value: number, startTimeSec: number, timeConstantSec: number): unknown
  cancelScheduledValues(startTimeSec: number): unknown
}

interface AudioGraphNode {
  connect(destination: AudioGraphNode): unknown
  disconnect(): void
}

export interface GainGraphNode extends AudioGraphNode {
  readonly gain: AudioGraphParam
}

export interface SourceGraphNode extends AudioGraphNode {
  buffer: PcmBuffer | null
  loop: boolean
  loopStart: number
  loopEnd: number
  readonly playbackRate: AudioGraphParam
  start(timeSec?: number, offsetSec?: number): void
  stop(timeSec?: number): void
}

export interface AudioGraphContext {
  readonly currentTime: number
  readonly sampleRate: number
  readonly destination: AudioGraphNode
  createBuffer(channelCount: number, frameCount: number, sampleRateHz: number): PcmBuffer
  createBufferSource(): SourceGraphNode
  createGain(): GainGraphNode
}
