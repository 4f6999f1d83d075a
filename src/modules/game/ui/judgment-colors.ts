import type { Judgment } from "@/music/judging/scoring"

export const JUDGMENT_TEXT_CLASS_NAMES: Record<Judgment, string> = {
  perfect: "text-success",
  good: "text-warning",
  miss: "text-danger",
}

export const JUDGMENT_FILL_CLASS_NAMES: Record<Judgment, string> = {
  perfect: "bg-success",
  good: "bg-warning",
  miss: "bg-danger",
}
