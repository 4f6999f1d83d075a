import { normalizeDigits } from "@/localization/digits"
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from "@/modules/scores/score"

type TempoInput =
  | { status: "valid"; bpm: number }
  /** "incomplete": another digit could make it valid. */
  | { status: "incomplete" | "invalid" }

export function parseTempoInput(text: string): TempoInput {
  const digits = normalizeDigits(text)
  if (!/^\d*$/.test(digits)) return { status: "invalid" }
  const bpm = Number(digits)
  if (bpm > MAX_TEMPO_BPM) return { status: "invalid" }
  return bpm < MIN_TEMPO_BPM ? { status: "incomplete" } : { status: "valid", bpm }
}
