import { useStore } from "zustand"
import { createStore, type StoreApi } from "zustand/vanilla"

import type { Unsubscribe } from "@/lib/emitter"
import { getTunerSettingsStore, type TunerSettings } from "@/modules/settings/tuner-settings"
import { getBufferDurationMs, type InputBuffer } from "@/music/detection/audio-input"
import { convertMidiToFrequency } from "@/music/notation/pitch"
import { startReferenceTone } from "@/playback/reference-tone"
import { useServices } from "@/services/context"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"

import { createActivityLogger } from "./activity-logger"
import { createBufferAnalyzer, type InputAnalysis, type Measurement } from "./input-analysis"
import { getIntonation, getReferenceTarget } from "./target"

/** Input that is ignored after the tone: its fade, a Bluetooth speaker's latency and the echo. */
const TONE_DECAY_MS = 700
/** A note further from its string is a stopped note, which leaves that string's mark alone. */
const MAX_OPEN_STRING_CENTS = 50

const NO_INPUT: InputAnalysis = { measurement: undefined, isNotePlayed: false, isTooQuiet: false }

interface TunerState extends InputAnalysis {
  isListening: boolean
  /** Undefined while the string is chosen automatically. */
  lockedStringIndex: number | undefined
  /** By string index, whether the string was in tune when it last sounded. */
  tunedStrings: Partial<Record<number, boolean>>
  /** "failed": a call or an unavailable output ended the reference tone. */
  toneStatus: "stopped" | "playing" | "failed"
  /** Call it when capture starts, and its result when capture ends. */
  startListening: () => Unsubscribe
  processBuffer: (buffer: InputBuffer) => void
  lockString: (stringIndex: number | undefined) => void
  /** Sounds the locked string, or else A4. Input is ignored meanwhile. */
  startTone: () => void
  stopTone: () => void
}

function createTunerStore(services: Services): StoreApi<TunerState> {
  const settingsStore = getTunerSettingsStore(services)
  const activityLogger = createActivityLogger(services)
  let analyzeBuffer = createBufferAnalyzer(settingsStore.getState())
  let stopReferenceTone: Unsubscribe | undefined
  let remainingDecayMs = 0

  function resetInput(): void {
    analyzeBuffer = createBufferAnalyzer(settingsStore.getState())
    store.setState(NO_INPUT)
  }

  function stopTone(): void {
    if (stopReferenceTone !== undefined) remainingDecayMs = TONE_DECAY_MS
    stopReferenceTone?.()
    stopReferenceTone = undefined
    store.setState({ toneStatus: "stopped" })
  }

  function startTone(): void {
    const settings = settingsStore.getState()
    const { midiPitch } = getReferenceTarget(settings, store.getState().lockedStringIndex)
    const frequencyHz = convertMidiToFrequency(midiPitch, settings.a4Hz)
    stopReferenceTone?.()
    stopReferenceTone = startReferenceTone(services, frequencyHz, () => {
      stopTone()
      store.setState({ toneStatus: "failed" })
    })
    resetInput()
    store.setState({ toneStatus: "playing" })
  }

  function lockString(lockedStringIndex: number | undefined): void {
    store.setState({ lockedStringIndex })
    if (stopReferenceTone !== undefined) startTone()
  }

  function markString({ target: { stringIndex }, cents }: Measurement): void {
    if (stringIndex === undefined || Math.abs(cents) > MAX_OPEN_STRING_CENTS) return
    const isTuned = getIntonation(cents) === "inTune"
    store.setState(({ tunedStrings }) => ({
      tunedStrings: { ...tunedStrings, [stringIndex]: isTuned },
    }))
  }

  function processBuffer(buffer: InputBuffer): void {
    if (stopReferenceTone !== undefined || remainingDecayMs > 0) {
      remainingDecayMs -= getBufferDurationMs(buffer)
      return activityLogger.reportInput(false)
    }
    const analysis = analyzeBuffer(buffer, store.getState().lockedStringIndex)
    if (analysis === undefined) return
    const { measurement, isNotePlayed } = analysis
    store.setState(analysis)
    if (measurement !== undefined && isNotePlayed) markString(measurement)
    activityLogger.reportInput(isNotePlayed)
  }

  function startListening(): Unsubscribe {
    const releaseWakeLock = services.device.keepScreenAwake()
    store.setState({ isListening: true })
    return () => {
      releaseWakeLock()
      activityLogger.endActivity()
      stopTone()
      resetInput()
      store.setState({ isListening: false, tunedStrings: {} })
    }
  }

  const store = createStore<TunerState>()(() => ({
    ...NO_INPUT,
    isListening: false,
    lockedStringIndex: undefined,
    tunedStrings: {},
    toneStatus: "stopped",
    startListening,
    processBuffer,
    lockString,
    startTone,
    stopTone,
  }))

  settingsStore.subscribe(({ stringSet }, previous) => {
    store.setState({ tunedStrings: {} })
    lockString(stringSet === previous.stringSet ? store.getState().lockedStringIndex : undefined)
    resetInput()
  })

  return store
}

export const getTunerStore = defineSingleton(createTunerStore)

export function useTuner<Value>(selectValue: (state: TunerState) => Value): Value {
  return useStore(getTunerStore(useServices()), selectValue)
}

/** Returns the settings and a function that saves changes to them. */
export function useTunerSettings(): [TunerSettings, (changes: Partial<TunerSettings>) => void] {
  const settingsStore = getTunerSettingsStore(useServices())
  return [useStore(settingsStore), settingsStore.updateValues]
}
