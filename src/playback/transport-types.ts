import type { Fraction } from "@/music/notation/fraction"
import type { PlayedSpan, Timeline } from "@/music/timeline/types"

import type { RevocationReason } from "./audio-arbiter"
import type { PlaybackPosition } from "./playhead"
import type { PlaybackPart } from "./tracks"

/** Each has a message under the translation key `playback.failure.<value>`. */
export type PlaybackFailure = "sample_unavailable" | "output_unavailable"

export type TransportStopReason = "ended" | "backgrounded" | RevocationReason | PlaybackFailure

export interface PlaybackRequest {
  timeline: Timeline
  /** Resolves with the parts that sound, if any. It is called once, by the first run with sound. */
  loadParts: () => Promise<readonly PlaybackPart[]>
  /** The effective tempo in quarter notes per minute. */
  bpm: number
  a4Hz: number
  /** Defaults to the whole timeline. */
  span?: PlayedSpan
  /** Repeats `span` without a gap until paused. */
  isLooping?: boolean
}

export interface TransportOptions extends PlaybackRequest {
  /** Sounds the woodblock on every beat of the metre. */
  hasBeatClicks?: boolean
  /** Runs the clock, count-in included, without decoding or sounding anything. */
  isMuted?: boolean
  /** How long the transport keeps running after the end of `span`. Defaults to 0. */
  tailSec?: number
  /** Called when the transport pauses itself, and never for a call of `pause`. */
  onStop: (reason: TransportStopReason) => void
}

export interface PlayOptions {
  /**
   * Defaults to the paused position or, with a count-in, the start of its measure. A position
   * outside the span starts the span from its beginning.
   */
  startBeats?: Fraction
  /** Precedes the start with one measure of woodblock beats, those of `listCountInPulses`. */
  hasCountIn?: boolean
}

/**
 * Plays a score on the audio clock. While it runs it holds the exclusive audio lease and keeps the
 * screen awake. A paused transport holds nothing, so it needs no disposal.
 *
 * Audio-clock times are when sound is rendered; output latency is the caller's to apply. The clock
 * can stall between runs, so an offset from it to another clock is valid for one run only.
 */
export interface Transport {
  /** Resolves with true once running, or false when paused or stopped first. It never rejects. */
  play: (options?: PlayOptions) => Promise<boolean>
  pause: () => void
  /** Keeps the position, and can be called while running. */
  setTempo: (bpm: number) => void
  /** Silences this transport at once and permanently. Its clock keeps running. */
  mute: () => void
  /** The audio clock's current time, or 0 before the first run. */
  getAudioTimeSec: () => number
  /** Returns the paused position, for any `audioTimeSec`, while not running. */
  getPositionAt: (audioTimeSec: number) => PlaybackPosition
  /** The inverse of `getPositionAt` for the current or latest run. It throws before the first. */
  getAudioTimeAt: (beats: number, loopIndex?: number) => number
}
