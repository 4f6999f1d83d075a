import { useFocusEffect } from "expo-router"
import { useCallback, useState } from "react"
import { useStore } from "zustand"

import { useServices } from "@/services/context"

import { createScorePlayerStore, type ScorePlayer } from "./score-player"

/** Returns the calling screen's own player, which pauses when the screen is left. */
export function useScorePlayer(): ScorePlayer {
  const services = useServices()
  const [store] = useState(() => createScorePlayerStore(services))
  useFocusEffect(useCallback(() => store.getState().pause, [store]))
  return useStore(store)
}
