import { alignToFrame } from "@/playback/frame-alignment"
import type { AudioGraphContext, PcmBuffer, SourceGraphNode } from "@/services/audio-graph"

import { createMeasureRenderer, getDivisionFrame } from "./measure-buffer"
import { METER_DIVISIONS, type MetronomePreset } from "./preset"

/** The position while no click has sounded. */
export const IDLE_POSITION = -1

/** Longer than an output buffer, so that a start time is never in the renderer's past. */
const SCHEDULING_LEAD_SEC = 0.1
/** How long a replaced segment is kept for `getPosition`. It exceeds any output latency. */
const HISTORY_SEC = 2

/** Loops one rendered measure on the audio clock, without JS timers. */
export interface ClickLoop {
  /** Starts the loop. A later call takes over on the next beat, which keeps its time. */
  playPreset: (preset: MetronomePreset) => void
  /** Returns the fractional index in the measure of the click that was rendered `delayMs` ago. */
  getPosition: (delayMs: number) => number
  stop: () => void
}

/** A beat at `frame` on the audio clock, with its index in the measure. */
interface Beat {
  frame: number
  index: number
}

/** The span of one preset. It ends on the next segment's `firstBeat`. */
interface Segment {
  source: SourceGraphNode
  firstBeat: Beat
  /** The start of the measure that contains `firstBeat`. */
  originFrame: number
  measureFrameCount: number
  beatCount: number
  clickCount: number
}

function findNextBeat(segment: Segment, minFrame: number): Beat {
  const { firstBeat, originFrame, measureFrameCount, beatCount } = segment
  if (minFrame <= firstBeat.frame) return firstBeat
  const elapsedBeats = Math.ceil(((minFrame - originFrame) * beatCount) / measureFrameCount)
  return {
    frame: originFrame + getDivisionFrame(measureFrameCount, beatCount, elapsedBeats),
    index: elapsedBeats % beatCount,
  }
}

function createLoopSource(context: AudioGraphContext, buffer: PcmBuffer): SourceGraphNode {
  const source = context.createBufferSource()
  source.buffer = buffer
  source.loop = true
  // 0 selects the whole buffer. The phone defaults to its duration, which can truncate a frame.
  source.loopEnd = 0
  source.connect(context.destination)
  return source
}

export function createClickLoop(context: AudioGraphContext): ClickLoop {
  const { sampleRate } = context
  const renderMeasure = createMeasureRenderer(context)
  let segments: Segment[] = []

  function getClockFrame(offsetSec: number): number {
    return Math.round((context.currentTime + offsetSec) * sampleRate)
  }

  function convertFrameToSec(frame: number): number {
    return alignToFrame(frame / sampleRate, sampleRate)
  }

  function findSegmentIndex(frame: number): number {
    return segments.findLastIndex(({ firstBeat }) => firstBeat.frame <= frame)
  }

  /** Returns the beat on which the last segment ends. One that has yet to start is cancelled. */
  function endLastSegment(): Beat {
    const minFrame = getClockFrame(SCHEDULING_LEAD_SEC)
    const segment = segments.at(-1)
    if (segment === undefined) return { frame: minFrame, index: 0 }
    const beat = findNextBeat(segment, minFrame)
    const isPending = beat.frame === segment.firstBeat.frame
    if (isPending) segments.pop()
    segment.source.stop(isPending ? 0 : convertFrameToSec(beat.frame))
    return beat
  }

  function playPreset(preset: MetronomePreset): void {
    // Rendering comes before reading the clock, so that it cannot use up the scheduling lead.
    const buffer = renderMeasure(preset)
    const source = createLoopSource(context, buffer)
    const { beatCount } = METER_DIVISIONS[preset.meter]
    const { frame, index } = endLastSegment()
    const firstBeat = { frame, index: index < beatCount ? index : 0 }
    const offsetFrame = getDivisionFrame(buffer.length, beatCount, firstBeat.index)
    source.start(convertFrameToSec(frame), convertFrameToSec(offsetFrame))

    segments = segments.slice(Math.max(0, findSegmentIndex(getClockFrame(-HISTORY_SEC))))
    segments.push({
      source,
      firstBeat,
      originFrame: frame - offsetFrame,
      measureFrameCount: buffer.length,
      beatCount,
      clickCount: preset.accents.length,
    })
  }

  function getPosition(delayMs: number): number {
    const frame = getClockFrame(-delayMs / 1000)
    const segmentIndex = findSegmentIndex(frame)
    if (segmentIndex === -1) return IDLE_POSITION
    const { originFrame, measureFrameCount, clickCount } = segments[segmentIndex]
    return (((frame - originFrame) % measureFrameCount) * clickCount) / measureFrameCount
  }

  return {
    playPreset,
    getPosition,
    stop: () => segments.splice(0).forEach(({ source }) => source.stop(0)),
  }
}
