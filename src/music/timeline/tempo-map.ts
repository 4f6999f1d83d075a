import { findIntervalIndex } from "./interval-search"

const MS_PER_MINUTE = 60_000

export interface TempoChange {
  /** Quarter notes from the start of the timeline. */
  startBeats: number
  /** Quarter notes per minute, as written. */
  bpm: number
}

interface TempoSection extends TempoChange {
  /** At the original tempo. */
  startMs: number
}

export interface TempoMap {
  /** The score's first tempo mark, or DEFAULT_TEMPO_BPM. */
  originalBpm: number
  /** Sorted; the first starts at beat 0. */
  sections: TempoSection[]
}

/** `changes` must be sorted. `originalBpm` holds until the first of them. */
export function createTempoMap(originalBpm: number, changes: readonly TempoChange[]): TempoMap {
  const sections: TempoSection[] = [{ startBeats: 0, startMs: 0, bpm: originalBpm }]
  for (const change of changes) {
    const previous = sections[sections.length - 1]
    if (change.bpm === previous.bpm) continue
    sections.push({ ...change, startMs: getOriginalTimeMs(previous, change.startBeats) })
  }
  return { originalBpm, sections }
}

/**
 * Converts a timeline position to milliseconds. Every section is scaled by
 * `effectiveBpm / originalBpm`. The first and last sections extend beyond the timeline's ends.
 */
export function convertBeatsToMs(tempoMap: TempoMap, beats: number, effectiveBpm: number): number {
  const section = findSection(tempoMap, "startBeats", beats)
  return (getOriginalTimeMs(section, beats) * tempoMap.originalBpm) / effectiveBpm
}

/** The inverse of convertBeatsToMs. */
export function convertMsToBeats(tempoMap: TempoMap, timeMs: number, effectiveBpm: number): number {
  const originalTimeMs = (timeMs * effectiveBpm) / tempoMap.originalBpm
  const section = findSection(tempoMap, "startMs", originalTimeMs)
  return section.startBeats + ((originalTimeMs - section.startMs) * section.bpm) / MS_PER_MINUTE
}

/** Returns the quarter notes per minute that sound at `beats`. */
export function getBpmAt(tempoMap: TempoMap, beats: number, effectiveBpm: number): number {
  return (findSection(tempoMap, "startBeats", beats).bpm * effectiveBpm) / tempoMap.originalBpm
}

function getOriginalTimeMs(section: TempoSection, beats: number): number {
  return section.startMs + ((beats - section.startBeats) * MS_PER_MINUTE) / section.bpm
}

function findSection(
  { sections }: TempoMap,
  key: "startBeats" | "startMs",
  value: number
): TempoSection {
  return sections[findIntervalIndex(sections, (section) => section[key], value)]
}
