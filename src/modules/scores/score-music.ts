import { memoize } from "es-toolkit/function"

import type { ScoreSource } from "@/music/engraving/types"
import { type Checkpoint, createCheckpoint, type TaskOptions } from "@/music/musicxml/checkpoint"
import { parseScore } from "@/music/musicxml/parse-score"
import type { Notation, Part, PartInfo } from "@/music/notation/notation"
import { deriveNoteEvents } from "@/music/timeline/note-events"
import { deriveSoundingNotes } from "@/music/timeline/sounding-notes"
import { buildTimeline } from "@/music/timeline/timeline"
import type { NoteEvent, SoundingNote, Timeline } from "@/music/timeline/types"
import type { PlaybackPart } from "@/playback/tracks"
import type { Services } from "@/services/services"

import { type CachedNotation, writeNotationCache } from "./notation-cache"
import { readOriginalFile } from "./repository"
import { getSelectedParts, type Score } from "./score"

/** The music of a score's selected parts. Each getter derives its result once, on first use. */
export interface ScoreMusic {
  /** Its parts have the names and instruments that the user sees. */
  notation: ScoreSource
  timeline: Timeline
  /** Decodes every measure of the part. */
  getWrittenPart: (partId: string) => Part
  getNoteEvents: (partId: string) => NoteEvent[]
  /** Yields to the event loop as it works, so that a large score does not block the JS thread. */
  loadPlaybackParts: (partIds: readonly string[]) => Promise<PlaybackPart[]>
}

type PartLabel = Pick<PartInfo, "id" | "name" | "instrument">

/** Parses the selected parts from the original file and caches them again. */
export async function rebuildNotation(
  services: Services,
  score: Score,
  options: TaskOptions
): Promise<Notation> {
  const partIds = getSelectedParts(score).map((part) => part.id)
  const file = await readOriginalFile(services, score)
  const notation = await parseScore(file, { ...options, partIds })
  // A score must open on a full disk too. Without its cache it is parsed again the next time.
  await Promise.allSettled([writeNotationCache(services.fileStorage, score.id, notation, options)])
  return notation
}

/** `labels` has one entry for each of `notation.parts`, and overrides what the file says. */
export function createScoreMusic(
  notation: Notation | CachedNotation,
  labels: readonly PartLabel[],
  options: TaskOptions
): ScoreMusic {
  const timeline = buildTimeline(notation)
  const parts = notation.parts.map((part, partIndex) => ({ ...part, ...labels[partIndex] }))

  const getWrittenPart = memoize((partId: string): Part => {
    const part = parts.find(({ id }) => id === partId)
    if (part === undefined)
      throw new RangeError(`partId must be a selected part, received ${partId}`)
    const { measures } = part
    return { ...part, measures: Array.isArray(measures) ? measures : measures.toArray() }
  })

  const notesByPartId = new Map<string, SoundingNote[]>()

  async function loadPlaybackPart(
    partId: string,
    runCheckpoint: Checkpoint
  ): Promise<PlaybackPart> {
    const part = getWrittenPart(partId)
    await runCheckpoint()
    const notes =
      notesByPartId.get(partId) ?? (await deriveSoundingNotes(timeline, part, runCheckpoint))
    notesByPartId.set(partId, notes)
    return { instrument: part.instrument, notes }
  }

  async function loadPlaybackParts(partIds: readonly string[]): Promise<PlaybackPart[]> {
    const runCheckpoint = createCheckpoint(options)
    const playbackParts: PlaybackPart[] = []
    for (const partId of partIds) {
      playbackParts.push(await loadPlaybackPart(partId, runCheckpoint))
      await runCheckpoint()
    }
    return playbackParts
  }

  return {
    notation: { measures: notation.measures, partGroups: notation.partGroups, parts },
    timeline,
    getWrittenPart,
    getNoteEvents: memoize((partId: string) => deriveNoteEvents(timeline, getWrittenPart(partId))),
    loadPlaybackParts,
  }
}
