import { z } from "zod"

import { INSTRUMENTS } from "@/music/notation/instrument"
import type { StoredFormat } from "@/storage/stored-format"

export const MIN_TEMPO_BPM = 20
export const MAX_TEMPO_BPM = 300
/** Bounds each text that comes from a file, since Android cannot read a stored value over 2 MB. */
export const MAX_NAME_LENGTH = 200

export const titleSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH)

const partSchema = z.object({
  id: z.string(),
  scoreId: z.string(),
  /** Empty when the file gives none. Screens show `getPartName`. */
  name: z.string(),
  /** One-based. Present when several parts of the file have this name. */
  ordinal: z.int().positive().optional(),
  instrument: z.enum(INSTRUMENTS),
  /** Whether the user keeps this part. */
  selected: z.boolean(),
  /** Measured when the part is first selected, as is `noteCount`; false and 0 until then. */
  isChordal: z.boolean(),
  /** The number of judged attacks, repeats included. */
  noteCount: z.int().nonnegative(),
})

export const scoreSchema = z.object({
  id: z.string(),
  title: z.string(),
  composer: z.string().optional(),
  /** Relative to the document directory. */
  originalFile: z.string(),
  originalFileName: z.string(),
  originalByteCount: z.int().positive(),
  importedAt: z.iso.datetime(),
  measureCount: z.int().positive(),
  originalTempo: z.number().positive(),
  tempoOverride: z.number().min(MIN_TEMPO_BPM).max(MAX_TEMPO_BPM).optional(),
  rhythmOnly: z.boolean(),
  lastPlayedAt: z.iso.datetime().optional(),
  /** The part that the user last chose to play. Screens use `getActivePart`. */
  activePartId: z.string().optional(),
  /** Every part of the original file, in score order. */
  parts: z.array(partSchema).refine((parts) => parts.some((part) => part.selected)),
})

export type Score = z.infer<typeof scoreSchema>
export type ScorePart = z.infer<typeof partSchema>

/** What the user sees and decides about a part, on import and later. */
export type PartChoice = Pick<ScorePart, "id" | "name" | "ordinal" | "instrument" | "selected">

export const SCORE_FORMAT: StoredFormat<Score> = { name: "scores", version: 1, schema: scoreSchema }

export function getEffectiveTempo(score: Score): number {
  return score.tempoOverride ?? score.originalTempo
}

export function getSelectedParts(score: Score): ScorePart[] {
  return score.parts.filter((part) => part.selected)
}

/** Returns the chosen part while it is selected, and otherwise the first selected part that has notes. */
export function getActivePart(score: Score): ScorePart {
  const selectedParts = getSelectedParts(score)
  return (
    selectedParts.find((part) => part.id === score.activePartId) ??
    selectedParts.find((part) => part.noteCount > 0) ??
    selectedParts[0]
  )
}
