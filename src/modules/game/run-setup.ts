import type { TFunction } from "i18next"

import type { MeasureSelection } from "@/modules/score-detail/selection"
import { getPartName } from "@/modules/scores/part-name"
import { getEffectiveTempo, getSelectedParts } from "@/modules/scores/score"
import type { OpenedScore } from "@/modules/scores/ui/score-gate"
import type { NoteEvent, Timeline } from "@/music/timeline/types"
import type { PlaybackPart } from "@/playback/tracks"

/** Everything about a score that one run of the game needs. */
export interface RunSetup {
  scoreId: string
  title: string
  composer?: string
  partId: string
  partName: string
  /** The printed number of each written measure. */
  measureNumbers: readonly string[]
  timeline: Timeline
  /** Of the user's part. */
  events: readonly NoteEvent[]
  /** Resolves with the other selected parts. */
  loadAccompaniment: () => Promise<PlaybackPart[]>
  bpm: number
  isRhythmOnly: boolean
  selection: MeasureSelection
}

export function createRunSetup(
  { score, activePart, music }: OpenedScore,
  selection: MeasureSelection,
  t: TFunction
): RunSetup {
  const events = music.getNoteEvents(activePart.id)
  const isUnpitched = events.every(({ pitches }) => pitches.length === 0)
  const otherPartIds = getSelectedParts(score)
    .map(({ id }) => id)
    .filter((id) => id !== activePart.id)
  return {
    scoreId: score.id,
    title: score.title,
    composer: score.composer,
    partId: activePart.id,
    partName: getPartName(activePart, t),
    measureNumbers: music.notation.measures.map(({ number }) => number),
    timeline: music.timeline,
    events,
    loadAccompaniment: () => music.loadPlaybackParts(otherPartIds),
    bpm: getEffectiveTempo(score),
    isRhythmOnly: score.rhythmOnly || activePart.isChordal || isUnpitched,
    selection,
  }
}
