import {
  convertBeatsToMs,
  convertMsToBeats,
  getBpmAt,
  type TempoMap,
} from "@/music/timeline/tempo-map"

/** A half-open interval of the timeline, in quarter notes. */
export interface BeatRange {
  startBeats: number
  endBeats: number
}

export interface PlaybackPosition {
  /** Quarter notes on the timeline. Below the start during a count-in; continues past the end. */
  beats: number
  /** How many times the loop has wrapped. */
  loopIndex: number
}

/** An immutable mapping between audio-clock time and timeline position. */
export interface Playhead {
  tempoMap: TempoMap
  bpm: number
  startBeats: number
  /** The audio-clock time of `startBeats`. */
  startTimeSec: number
  loop: BeatRange | undefined
}

function getScoreTimeSec({ tempoMap, bpm }: Playhead, beats: number): number {
  return convertBeatsToMs(tempoMap, beats, bpm) / 1000
}

function getDurationSec(playhead: Playhead, { startBeats, endBeats }: BeatRange): number {
  return getScoreTimeSec(playhead, endBeats) - getScoreTimeSec(playhead, startBeats)
}

/** A count-in runs at the tempo of the music that follows it, whatever precedes that in the score. */
function getCountInBeatsPerSec({ tempoMap, startBeats, bpm }: Playhead): number {
  return getBpmAt(tempoMap, startBeats, bpm) / 60
}

export function getAudioTimeAt(playhead: Playhead, beats: number, loopIndex: number): number {
  const { startBeats, startTimeSec, loop } = playhead
  if (loopIndex === 0 && beats < startBeats) {
    return startTimeSec - (startBeats - beats) / getCountInBeatsPerSec(playhead)
  }
  const loopedSec = loop === undefined ? 0 : loopIndex * getDurationSec(playhead, loop)
  return startTimeSec + loopedSec + getDurationSec(playhead, { startBeats, endBeats: beats })
}

export function getPositionAt(playhead: Playhead, audioTimeSec: number): PlaybackPosition {
  const { tempoMap, bpm, startBeats, startTimeSec, loop } = playhead
  const elapsedSec = audioTimeSec - startTimeSec
  if (elapsedSec <= 0) {
    return { beats: startBeats + elapsedSec * getCountInBeatsPerSec(playhead), loopIndex: 0 }
  }
  let scoreTimeSec = getScoreTimeSec(playhead, startBeats) + elapsedSec
  let loopIndex = 0
  if (loop !== undefined) {
    const loopDurationSec = getDurationSec(playhead, loop)
    const loopStartSec = getScoreTimeSec(playhead, loop.startBeats)
    loopIndex = Math.floor((scoreTimeSec - loopStartSec) / loopDurationSec)
    scoreTimeSec -= loopIndex * loopDurationSec
  }
  return { beats: convertMsToBeats(tempoMap, scoreTimeSec * 1000, bpm), loopIndex }
}

/** Returns a playhead at `bpm` that has the same position as `playhead` at `audioTimeSec`. */
export function changeTempo(playhead: Playhead, bpm: number, audioTimeSec: number): Playhead {
  const elapsedSec = ((audioTimeSec - playhead.startTimeSec) * playhead.bpm) / bpm
  return { ...playhead, bpm, startTimeSec: audioTimeSec - elapsedSec }
}
