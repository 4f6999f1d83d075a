import { useStore } from "zustand"
import { createStore, type StoreApi } from "zustand/vanilla"

import type { Unsubscribe } from "@/lib/emitter"
import { useServices } from "@/services/context"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"
import { createPreferenceStore } from "@/storage/preference-store"

import { type ClickLoop, IDLE_POSITION } from "./click-loop"
import { startPlayer } from "./player"
import {
  DEFAULT_PRESET,
  getDefaultAccents,
  type Meter,
  type MetronomePreset,
  PRESET_FORMAT,
} from "./preset"
import { appendTap, calculateTapBpm } from "./tap-tempo"

/** A commit writes to storage and copies a measure of audio, so a drag's changes are throttled. */
const COMMIT_INTERVAL_MS = 150

interface MetronomeState {
  preset: MetronomePreset
  /** "failed": the output could not start, as during a call. */
  status: "stopped" | "playing" | "failed"
  loadPreset: () => Promise<void>
  updatePreset: (changes: Partial<Omit<MetronomePreset, "meter">>) => void
  /** A different meter also resets the accents. */
  selectMeter: (meter: Meter) => void
  /** `timeMs` is on `Clock.getMonotonicMs`. */
  registerTap: (timeMs: number) => void
  startMetronome: (notificationTitle: string) => void
  stopMetronome: () => void
  getPosition: ClickLoop["getPosition"]
}

function createMetronomeStore(services: Services): StoreApi<MetronomeState> {
  const presetStore = createPreferenceStore(services, PRESET_FORMAT, DEFAULT_PRESET)
  let player: ClickLoop | undefined
  let tapTimesMs: number[] = []
  let pendingPreset: MetronomePreset | undefined
  let cancelCommitTimeout: Unsubscribe | undefined

  function commitPreset(): void {
    cancelCommitTimeout?.()
    cancelCommitTimeout = undefined
    if (pendingPreset === undefined) return
    player?.playPreset(pendingPreset)
    presetStore.updateValues(pendingPreset)
    pendingPreset = undefined
    cancelCommitTimeout = services.clock.setTimeout(commitPreset, COMMIT_INTERVAL_MS)
  }

  function updatePreset(changes: Partial<MetronomePreset>): void {
    pendingPreset = { ...store.getState().preset, ...changes }
    store.setState({ preset: pendingPreset })
    if (cancelCommitTimeout === undefined) commitPreset()
  }

  function handleAbort(hasFailed: boolean): void {
    player = undefined
    store.setState({ status: hasFailed ? "failed" : "stopped" })
  }

  const store = createStore<MetronomeState>()((set, get) => ({
    preset: DEFAULT_PRESET,
    status: "stopped",
    loadPreset: async () => {
      await presetStore.loadValues()
      set({ preset: presetStore.getState() })
    },
    updatePreset,
    selectMeter: (meter) => {
      if (meter !== get().preset.meter) updatePreset({ meter, accents: getDefaultAccents(meter) })
    },
    registerTap: (timeMs) => {
      tapTimesMs = appendTap(tapTimesMs, timeMs)
      const bpm = calculateTapBpm(tapTimesMs)
      if (bpm !== undefined) updatePreset({ bpm })
    },
    startMetronome: (notificationTitle) => {
      const { preset } = get()
      player ??= startPlayer(services, { preset, notificationTitle, onAbort: handleAbort })
      set({ status: "playing" })
    },
    stopMetronome: () => {
      player?.stop()
      player = undefined
      set({ status: "stopped" })
    },
    getPosition: (delayMs) => player?.getPosition(delayMs) ?? IDLE_POSITION,
  }))

  // Android fires no timers in the background.
  services.appLifecycle.subscribe(commitPreset)

  return store
}

export const getMetronomeStore = defineSingleton(createMetronomeStore)

export function useMetronome<Value>(selectValue: (state: MetronomeState) => Value): Value {
  return useStore(getMetronomeStore(useServices()), selectValue)
}
