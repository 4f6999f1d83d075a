import { useStore } from "zustand"

import type { OutputType } from "@/services/audio-route"
import { useServices } from "@/services/context"
import { useOutputType } from "@/services/use-output-type"

import { getSettingsStore, type Settings } from "./store"

/**
 * Returns how far drawing must lag the audio clock for a note to be visible when it is audible. Sound
 * arrives `audioLatencyMs` after it is rendered, and a frame `visualLatencyMs` after it is drawn.
 */
export function getCursorDelayMs(
  settings: Pick<Settings, "audioLatencyMs" | "visualLatencyMs">,
  outputType: OutputType
): number {
  return (settings.audioLatencyMs[outputType] ?? 0) - settings.visualLatencyMs
}

/** `getCursorDelayMs` for the current audio output. */
export function useCursorDelayMs(): number {
  const services = useServices()
  const outputType = useOutputType()
  return useStore(getSettingsStore(services), (settings) => getCursorDelayMs(settings, outputType))
}
