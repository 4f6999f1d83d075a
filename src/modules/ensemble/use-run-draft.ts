import { useState } from "react"

import type { Score } from "@/modules/scores/score"
import { clampBpm } from "@protocol/fields"

import type { RunOptions } from "./session"

/** What the leader's next Start sends. It lasts as long as the room and does not change the score. */
export interface RunDraft extends RunOptions {
  originalBpm: number
  overrideBpm: number | undefined
  setOverrideBpm: (overrideBpm: number | undefined) => void
  setStartMeasureIndex: (startMeasureIndex: number) => void
}

export function useRunDraft({ originalTempo: originalBpm, tempoOverride }: Score): RunDraft {
  const [overrideBpm, setOverrideBpm] = useState(tempoOverride)
  const [startMeasureIndex, setStartMeasureIndex] = useState(0)
  const bpm = clampBpm(overrideBpm ?? originalBpm)
  return { bpm, startMeasureIndex, originalBpm, overrideBpm, setOverrideBpm, setStartMeasureIndex }
}
