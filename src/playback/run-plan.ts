import { getMaxFraction, toNumber, ZERO } from "@/music/notation/fraction"
import { listCountInPulses, listPulses } from "@/music/timeline/pulses"
import { findPlayedMeasure } from "@/music/timeline/timeline"
import type { PlayedSpan, Pulse } from "@/music/timeline/types"
import type { SampleManifests } from "@/services/sample-manifest"

import type { Arrangement } from "./note-window"
import { createPartTracks, createWoodblockTrack, type Track } from "./tracks"
import type { PlaybackRequest, PlayOptions, TransportOptions } from "./transport-types"

/** Leaves headroom for the woodblock. */
const PARTS_GAIN_WITH_WOODBLOCK = 0.75

export function getSpan({ span, timeline }: PlaybackRequest): PlayedSpan {
  return span ?? { startBeats: ZERO, endBeats: timeline.durationBeats }
}

export async function loadTracks(
  manifests: SampleManifests,
  options: TransportOptions
): Promise<Track[]> {
  const partTracks = createPartTracks(
    manifests,
    await options.loadParts(),
    toNumber(options.timeline.durationBeats)
  )
  if (options.hasBeatClicks !== true) return partTracks
  return [
    createWoodblockTrack(manifests, listPulses(options.timeline)),
    ...partTracks.map((track) => ({ ...track, gain: track.gain * PARTS_GAIN_WITH_WOODBLOCK })),
  ]
}

export function resolveStart(
  request: PlaybackRequest,
  { startBeats, hasCountIn = false }: PlayOptions,
  pausedBeats: number
): Pick<Arrangement, "startBeats"> & { countInPulses: Pulse[] } {
  const span = getSpan(request)
  const beats = startBeats === undefined ? pausedBeats : toNumber(startBeats)
  const isInSpan = beats >= toNumber(span.startBeats) && beats < toNumber(span.endBeats)
  if (!hasCountIn) {
    return { startBeats: isInSpan ? beats : toNumber(span.startBeats), countInPulses: [] }
  }
  const measureStart = findPlayedMeasure(request.timeline, beats).startBeats
  const start = isInSpan
    ? (startBeats ?? getMaxFraction(measureStart, span.startBeats))
    : span.startBeats
  return { startBeats: toNumber(start), countInPulses: listCountInPulses(request.timeline, start) }
}
