import { toNumber } from "@/music/notation/fraction"
import type { Instrument } from "@/music/notation/instrument"
import type { Notation } from "@/music/notation/notation"
import { isChordalPart } from "@/music/timeline/chordal"
import { deriveNoteEvents } from "@/music/timeline/note-events"
import { buildTimeline } from "@/music/timeline/timeline"

export type PitchedAttack = [onsetBeats: number, midiPitch: number]

export interface ScoreSummary {
  title: string
  tempoBpm: number
  parts: { name: string; instrument: Instrument; isChordal: boolean; notes: PitchedAttack[] }[]
}

export function summarizeScore(notation: Notation): ScoreSummary {
  const timeline = buildTimeline(notation)
  return {
    title: notation.title,
    tempoBpm: timeline.tempoMap.originalBpm,
    parts: notation.parts.map((part) => ({
      name: part.name,
      instrument: part.instrument,
      isChordal: isChordalPart(timeline, part),
      notes: deriveNoteEvents(timeline, part).flatMap(({ onsetBeats, pitches }) =>
        pitches.map((midiPitch): PitchedAttack => [toNumber(onsetBeats), midiPitch])
      ),
    })),
  }
}
