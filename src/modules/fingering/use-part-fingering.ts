import { useMemo } from "react"

import type { ScoreMusic } from "@/modules/scores/score-music"

import type { ChartInstrument } from "./instruments"
import { createPartFingering, type PartFingering } from "./part-fingering"

export function usePartFingering(
  music: ScoreMusic,
  partId: string,
  instrument: ChartInstrument
): PartFingering {
  return useMemo(
    () =>
      createPartFingering(music.getWrittenPart(partId), music.getNoteEvents(partId), instrument),
    [music, partId, instrument]
  )
}
