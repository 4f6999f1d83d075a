import type { Chord, SlurEndpoint } from "../../notation/chord"
import { compareFractions, getMinFraction, ZERO } from "../../notation/fraction"
import type { ScoreMeasure } from "../../notation/notation"
import type { Checkpoint } from "../checkpoint"
import type { PartState, SpanEndpoint } from "./reader-state"

type LineEndpoint = PartState["lineEndpoints"][number]

interface Span<Endpoint> {
  id: number
  start: Endpoint
  stop: Endpoint
}

/** Writes the part's slurs and lines into its measures. An endpoint without a partner is dropped. */
export async function applySpans(
  state: PartState,
  scoreMeasures: readonly ScoreMeasure[],
  runCheckpoint: Checkpoint
): Promise<void> {
  for (const { id, start, stop } of pairEndpoints(state.slurEndpoints)) {
    const { placement } = start
    addSlurEndpoint(start.chord, {
      type: "start",
      id,
      otherMeasureIndex: stop.measureIndex,
      placement,
    })
    addSlurEndpoint(stop.chord, {
      type: "stop",
      id,
      otherMeasureIndex: start.measureIndex,
      placement,
    })
    await runCheckpoint()
  }
  for (const line of pairEndpoints(state.lineEndpoints)) {
    addLineSegments(line, state, scoreMeasures)
    await runCheckpoint()
  }
}

/**
 * Pairs `endpoints`, which are in document order. A span's start can precede the previous span's
 * stop at the same time, and a span across voices can have its stop written before its start.
 */
function* pairEndpoints<Endpoint extends SpanEndpoint>(
  endpoints: readonly Endpoint[]
): Generator<Span<Endpoint>> {
  const openStarts = new Map<string, Endpoint[]>()
  const earlyStops = new Map<string, Endpoint>()
  for (const [id, endpoint] of endpoints.entries()) {
    const { key } = endpoint
    const starts = openStarts.get(key) ?? []
    const earlyStop = earlyStops.get(key)
    if (endpoint.type === "stop") {
      const startIndex = starts.findLastIndex((start) => isEarlier(start, endpoint))
      if (startIndex === -1) earlyStops.set(key, endpoint)
      else yield { id, start: starts[startIndex], stop: endpoint }
      openStarts.set(key, starts.slice(startIndex + 1))
    } else if (earlyStop !== undefined && isEarlier(endpoint, earlyStop)) {
      yield { id, start: endpoint, stop: earlyStop }
      earlyStops.delete(key)
    } else {
      openStarts.set(key, [...starts.slice(-1), endpoint])
    }
  }
}

function isEarlier(left: SpanEndpoint, right: SpanEndpoint): boolean {
  return (left.measureIndex - right.measureIndex || left.sortOffset - right.sortOffset) < 0
}

function addSlurEndpoint(chord: Chord, endpoint: SlurEndpoint): void {
  chord.slurs = [...(chord.slurs ?? []), endpoint]
}

function addLineSegments(
  { id, start, stop }: Span<LineEndpoint>,
  { measures }: PartState,
  scoreMeasures: readonly ScoreMeasure[]
): void {
  // A line that stops on a barline ends in the measure before it.
  const lastIndex = stop.position.offsetBeats.num === 0 ? stop.measureIndex - 1 : stop.measureIndex
  for (let measureIndex = start.measureIndex; measureIndex <= lastIndex; measureIndex++) {
    const { durationBeats } = scoreMeasures[measureIndex]
    const isFirstSegment = measureIndex === start.measureIndex
    const offsetBeats = isFirstSegment
      ? getMinFraction(start.position.offsetBeats, durationBeats)
      : ZERO
    const directions = (measures[measureIndex].directions ??= [])
    const previousIndex = directions.findLastIndex(
      (direction) => compareFractions(direction.offsetBeats, offsetBeats) <= 0
    )
    directions.splice(previousIndex + 1, 0, {
      ...start.position,
      ...start.content,
      id,
      offsetBeats,
      endOffsetBeats:
        measureIndex === stop.measureIndex
          ? getMinFraction(stop.position.offsetBeats, durationBeats)
          : durationBeats,
      isFirstSegment,
      isLastSegment: measureIndex === lastIndex,
    })
  }
}
