import type { Unsubscribe } from "@/lib/emitter"

export const OUTPUT_TYPES = ["speaker", "wired", "bluetooth"] as const

/** Every type except "speaker" counts as headphones. */
export type OutputType = (typeof OUTPUT_TYPES)[number]

export interface AudioRoute {
  getOutputType: () => Promise<OutputType>
  /** Reports each change of the output type. */
  subscribe: (listener: (outputType: OutputType) => void) => Unsubscribe
}
