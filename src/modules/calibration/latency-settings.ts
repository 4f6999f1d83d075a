import { getSettingsStore, type Settings } from "@/modules/settings/store"
import type { OutputType } from "@/services/audio-route"
import type { Services } from "@/services/services"

/** What a latency belongs to: one audio output, or the screen. */
export type LatencyTarget = OutputType | "screen"

/** Returns undefined for an audio output that has not been calibrated. */
export function getLatencyMs(settings: Settings, target: LatencyTarget): number | undefined {
  return target === "screen" ? settings.visualLatencyMs : settings.audioLatencyMs[target]
}

export function saveLatency(services: Services, target: LatencyTarget, latencyMs: number): void {
  const { getState, updateValues } = getSettingsStore(services)
  if (target === "screen") updateValues({ visualLatencyMs: latencyMs })
  else updateValues({ audioLatencyMs: { ...getState().audioLatencyMs, [target]: latencyMs } })
}
