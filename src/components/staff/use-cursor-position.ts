import { useEffect, useEffectEvent } from "react"
import { type SharedValue, useFrameCallback, useSharedValue } from "react-native-reanimated"

import { useServices } from "@/services/context"

import {
  interpolatePosition,
  type PositionReader,
  type PositionSamples,
  samplePositions,
} from "./position-samples"

const RESAMPLE_INTERVAL_MS = 200

interface CursorClock {
  getBeats: PositionReader
  /** While false, no frame callback runs and the position is read once per render. */
  isRunning: boolean
  /** How far the cursor lags the clock: `useCursorDelayMs()` when there is sound. */
  delayMs: number
}

/**
 * Returns a clock's timeline position in quarter notes. It advances on the UI thread, through
 * samples that are taken from the clock several times a second, so no error accumulates.
 */
export function useCursorPosition({
  getBeats,
  isRunning,
  delayMs,
}: CursorClock): SharedValue<number> {
  const { clock } = useServices()
  const position = useSharedValue(getBeats(delayMs))
  const sharedSamples = useSharedValue<PositionSamples | undefined>(undefined)
  const getDelayedBeats = useEffectEvent((extraDelayMs: number) => getBeats(delayMs + extraDelayMs))

  // Samples are timed with Date.now(), the one clock that the JS and UI runtimes share.
  const frameCallback = useFrameCallback(() => {
    const samples = sharedSamples.get()
    if (samples) position.set(interpolatePosition(samples, Date.now()))
  }, false)

  useEffect(() => {
    if (!isRunning) return undefined
    let samples: PositionSamples | undefined
    function updateSamples(): void {
      samples = samplePositions((extraMs) => getDelayedBeats(extraMs), Date.now(), samples)
      sharedSamples.set(samples)
    }
    updateSamples()
    frameCallback.setActive(true)
    const cancelInterval = clock.setInterval(updateSamples, RESAMPLE_INTERVAL_MS)
    return () => {
      cancelInterval()
      frameCallback.setActive(false)
      sharedSamples.set(undefined)
    }
  }, [clock, frameCallback, isRunning, sharedSamples])

  useEffect(() => {
    if (!isRunning) position.set(getDelayedBeats(0))
  })

  return position
}
