import { toNumber } from "@/music/notation/fraction"
import type { Instrument } from "@/music/notation/instrument"
import type { Notation } from "@/music/notation/notation"
import { deriveNoteEvents } from "@/music/timeline/note-events"
import { calculatePartStatistics } from "@/music/timeline/part-statistics"
import { buildTimeline } from "@/music/timeline/timeline"

export type PitchedAttack = [onsetBeats: number, midiPitch: number]

export interface ScoreSummary {
  title: string
  tempoBpm: number
  parts: { name: string; instrument: Instrument; isChordal: boolean; notes: PitchedAttack[] }[]
}

export async function summarizeScore(notation: Notation): Promise<ScoreSummary> {
  const timeline = buildTimeline(notation)
  const parts: ScoreSummary["parts"] = []
  for (const part of notation.parts) {
    const { isChordal } = await calculatePartStatistics(timeline, part)
    const notes = deriveNoteEvents(timeline, part).flatMap(({ onsetBeats, pitches }) =>
      pitches.map((midiPitch): PitchedAttack => [toNumber(onsetBeats), midiPitch])
    )
    parts.push({ name: part.name, instrument: part.instrument, isChordal, notes })
  }
  return { title: notation.title, tempoBpm: timeline.tempoMap.originalBpm, parts }
}
