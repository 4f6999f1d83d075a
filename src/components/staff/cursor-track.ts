import { getPositionX } from "@/music/engraving/positions"
import type { MeasureSpan } from "@/music/engraving/types"
import { toNumber } from "@/music/notation/fraction"
import type { PlayedMeasure, Timeline } from "@/music/timeline/types"

/** The cursor's x at ascending timeline positions, as the ranges of Reanimated's `interpolate`. */
export interface CursorTrack {
  beats: number[]
  xs: number[]
}

/** A track ends this much before the next measure, so that a barline belongs to the later one. */
const END_MARGIN_BEATS = 1e-6

function createMeasureTrack(played: PlayedMeasure, span: MeasureSpan): CursorTrack {
  const { measureIndex } = played
  const endOffsetBeats = Math.max(0, toNumber(played.durationBeats) - END_MARGIN_BEATS)
  const innerOffsets = span.anchors
    .map((anchor) => anchor.offsetBeats)
    .filter((offsetBeats) => offsetBeats > 0 && offsetBeats < endOffsetBeats)
  const offsets = [0, ...innerOffsets, endOffsetBeats]
  return {
    beats: offsets.map((offsetBeats) => toNumber(played.startBeats) + offsetBeats),
    xs: offsets.map((offsetBeats) => getPositionX([span], { measureIndex, offsetBeats }) ?? span.x),
  }
}

/** Returns a track for each time that a measure of `spans` is played, in playback order. */
export function createMeasureTracks(
  timeline: Timeline,
  spans: readonly MeasureSpan[]
): CursorTrack[] {
  const spanByMeasureIndex = new Map<number, MeasureSpan>()
  for (const span of spans) {
    for (let index = span.firstMeasureIndex; index <= span.lastMeasureIndex; index++) {
      spanByMeasureIndex.set(index, span)
    }
  }
  return timeline.measures.flatMap((played) => {
    const span = spanByMeasureIndex.get(played.measureIndex)
    return span ? [createMeasureTrack(played, span)] : []
  })
}

export function joinTracks(tracks: readonly CursorTrack[]): CursorTrack {
  return { beats: tracks.flatMap((track) => track.beats), xs: tracks.flatMap((track) => track.xs) }
}

/** Returns the track that covers `positionBeats`, if any does. */
export function findTrack(
  tracks: readonly CursorTrack[],
  positionBeats: number
): CursorTrack | undefined {
  "worklet"
  return tracks.find(
    ({ beats }) => beats[0] <= positionBeats && positionBeats <= beats[beats.length - 1]
  )
}
