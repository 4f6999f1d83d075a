import { router, useIsFocused } from "expo-router"
import { usePreventRemove } from "expo-router/react-navigation"
import { useEffect, useEffectEvent } from "react"
import { useStore } from "zustand"

import type { MicrophoneCapture } from "@/components/microphone/capture-store"
import { useMicrophone } from "@/components/microphone/use-microphone"
import { useDeferredTriggers } from "@/modules/focus-mode/use-deferred-triggers"
import { markScorePlayed } from "@/modules/scores/repository"
import { useServices } from "@/services/context"

import { useGameActivity } from "./game-activity"
import type { RunPlan } from "./run-plan"
import type { Run } from "./run-state"
import { type Game, getGameStore } from "./store"

/** Returns the game's functions, without subscribing to its state. */
export function useGameActions(): Omit<Game, "run"> {
  return getGameStore(useServices()).getInitialState()
}

/** Opens a run of `plan` for the calling screen, and starts it once the microphone is open. */
export function useRun(plan: RunPlan): { run: Run | undefined; capture: MicrophoneCapture } {
  const services = useServices()
  const { openRun, play, pause, processBuffer } = useGameActions()
  const run = useStore(getGameStore(services), (game) =>
    game.run?.plan === plan ? game.run : undefined
  )
  const capture = useMicrophone(processBuffer)
  const isListening = useIsFocused() && capture.status === "capturing"
  const phase = run?.phase

  useGameActivity()
  useDeferredTriggers()
  useEffect(() => openRun(plan), [openRun, plan])

  // The microphone also reopens on return from the audio test, which is when that run goes on.
  const playUnlessPaused = useEffectEvent(() => {
    if (phase !== "paused") play()
  })
  useEffect(() => {
    if (isListening) playUnlessPaused()
    else pause()
  }, [isListening, pause])

  useEffect(() => {
    if (phase === "calibrating") router.navigate("/settings/audio-latency?origin=game")
    if (phase === "playing") void markScorePlayed(services, plan.setup.scoreId)
  }, [phase, services, plan])

  // The close button, a swipe or Android's back button would otherwise discard a scored run unasked.
  const hasProgress = run?.unscoredReason === undefined && (run?.judgments.length ?? 0) > 0
  usePreventRemove(phase === "playing" && hasProgress, pause)

  return { run, capture }
}
